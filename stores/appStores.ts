import type { AppServices } from '@/types/services/appServices';

import { createDialogStore, type DialogStore } from './dialogStore';
import { createImportStore, type ImportStore } from './importStore';
import { createModalStore, type ModalStore } from './modalStore';
import { createPaywallStore, type PaywallStore } from './paywallStore';
import { createToastStore, type ToastStore } from './toastStore';

/** The stores that outlive a screen. */
export interface AppStores {
  dialogStore: DialogStore;
  importStore: ImportStore;
  modalStore: ModalStore;
  paywallStore: PaywallStore;
  toastStore: ToastStore;
}

export function createAppStores(services: AppServices): AppStores {
  return {
    dialogStore: createDialogStore(),
    importStore: createImportStore(services),
    modalStore: createModalStore(),
    paywallStore: createPaywallStore(services.entitlement),
    toastStore: createToastStore(),
  };
}
