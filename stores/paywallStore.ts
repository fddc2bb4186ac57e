import { createStore, type StoreApi } from 'zustand';

import type { PaywallReason } from '@/types/entitlement';
import type { EntitlementService } from '@/types/services/entitlementService';

export interface PaywallState {
  /** Null while the Paywall is closed. */
  reason: PaywallReason | null;
  /** Opens the Paywall. Resolves when it closes, with whether Pro is now active. */
  requestPro(reason: PaywallReason): Promise<boolean>;
  closePaywall(): void;
}

export type PaywallStore = StoreApi<PaywallState>;

export function createPaywallStore(entitlement: EntitlementService): PaywallStore {
  const pendingResolvers: ((isUnlocked: boolean) => void)[] = [];

  return createStore((set) => ({
    reason: null,
    requestPro: (reason) => {
      set({ reason });
      return new Promise((resolve) => pendingResolvers.push(resolve));
    },
    closePaywall: () => {
      set({ reason: null });
      for (const resolve of pendingResolvers.splice(0)) resolve(!entitlement.hasFreeLimits());
    },
  }));
}
