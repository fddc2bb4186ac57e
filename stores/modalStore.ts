import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '@/types/subscription';

/** From back to front, as AppLayers renders them. */
const MODAL_KINDS = ['sheet', 'paywall', 'dialog'] as const;

export type ModalKind = (typeof MODAL_KINDS)[number];

interface OpenModal {
  id: string;
  kind: ModalKind;
}

interface ModalState {
  /** From back to front. Only the last is exposed to screen readers and the back button. */
  openModals: OpenModal[];
  registerModal(modal: OpenModal): Unsubscribe;
}

export type ModalStore = StoreApi<ModalState>;

function compareDepth(first: OpenModal, second: OpenModal): number {
  return MODAL_KINDS.indexOf(first.kind) - MODAL_KINDS.indexOf(second.kind);
}

export function createModalStore(): ModalStore {
  return createStore((set, get) => ({
    openModals: [],
    registerModal: (modal) => {
      set({ openModals: [...get().openModals, modal].sort(compareDepth) });
      return () => set({ openModals: get().openModals.filter((other) => other !== modal) });
    },
  }));
}
