import { PRO_PRODUCT_ID } from '@/config/product';
import { SINGLETON_ID } from '@/services/storage/recordKind';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { Billing, StoreEntitlement } from '@/types/billing';
import type { Entitlement } from '@/types/entitlement';
import type { EntitlementService } from '@/types/services/entitlementService';

const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  transactionId: null,
  verifiedAt: null,
  hasFailedVerification: false,
};

export function createEntitlementService(
  { repositories: { entitlement: repository }, runMutation }: ServiceContext,
  billing: Billing,
): EntitlementService {
  function getEntitlement(): Entitlement {
    return repository.getRecord(SINGLETON_ID) ?? FREE_ENTITLEMENT;
  }

  async function activatePro(transactionId: string): Promise<void> {
    const verifiedAt = new Date().toISOString();
    const isStored = await runMutation(() =>
      repository.applyRecord(SINGLETON_ID, {
        ...FREE_ENTITLEMENT,
        isPro: true,
        transactionId,
        verifiedAt,
      }),
    );
    // The store delivers an unfinished transaction again at the next launch.
    if (isStored) await billing.finishTransaction(transactionId);
  }

  async function recordFailedVerification(): Promise<void> {
    const entitlement = getEntitlement();
    if (!entitlement.isPro || entitlement.hasFailedVerification) return;
    await repository.applyRecord(SINGLETON_ID, { ...entitlement, hasFailedVerification: true });
  }

  /** A failure is ignored if the entitlement has changed since `entitlementAtQuery`. */
  async function handleStoreEntitlement(
    storeEntitlement: StoreEntitlement,
    entitlementAtQuery?: Entitlement,
  ): Promise<void> {
    if (storeEntitlement.status === 'verified') {
      await activatePro(storeEntitlement.transactionId);
    } else if (storeEntitlement.status === 'revoked' || storeEntitlement.status === 'unverified') {
      await runMutation(async () => {
        const isStale = entitlementAtQuery && entitlementAtQuery !== getEntitlement();
        if (!isStale) await recordFailedVerification();
      });
    }
  }

  async function queryStore(): Promise<void> {
    const entitlementAtQuery = getEntitlement();
    await handleStoreEntitlement(await billing.currentEntitlement(), entitlementAtQuery);
  }

  return {
    subscribe: repository.subscribe,
    getEntitlement,
    hasProFeatures: () => getEntitlement().isPro,
    hasFreeLimits: () => !getEntitlement().isPro || getEntitlement().hasFailedVerification,

    async buyPro() {
      const result = await billing.buy();
      if (result.status === 'success') await activatePro(result.transactionId);
      return result;
    },

    async restorePro() {
      const result = await billing.restore();
      if (result.status === 'success') await activatePro(result.transactionId);
      return result;
    },

    observeStore() {
      void queryStore();
      return billing.addEntitlementListener((change) => void handleStoreEntitlement(change));
    },
  };
}
