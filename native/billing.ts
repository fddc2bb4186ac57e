import { PRO_PRODUCT_ID } from '@/config/product';
import type { BillingModule, TransactionRecord } from '@/modules/billing/BillingModule';
import type {
  Billing,
  PriceResult,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from '@/types/billing';

import { callNativeModule } from './nativeErrors';

const UNAVAILABLE = { status: 'unavailable' } as const;
const VERIFICATION_FAILURE = {
  status: 'failed',
  message: "The App Store couldn't verify this purchase.",
} as const;

function convertTransaction(transaction: TransactionRecord | null): StoreEntitlement {
  if (!transaction) return { status: 'none' };
  if (!transaction.isVerified) return { status: 'unverified' };
  if (transaction.isRevoked) return { status: 'revoked' };
  return { status: 'verified', transactionId: transaction.id };
}

async function getPrice(nativeModule: BillingModule): Promise<PriceResult> {
  const displayPrice = await nativeModule.getDisplayPrice(PRO_PRODUCT_ID);
  return displayPrice ? { status: 'success', displayPrice } : UNAVAILABLE;
}

async function getEntitlement(nativeModule: BillingModule): Promise<StoreEntitlement> {
  return convertTransaction(await nativeModule.getTransaction(PRO_PRODUCT_ID));
}

async function buyPro(nativeModule: BillingModule): Promise<PurchaseResult> {
  const { status, message, transaction } = await nativeModule.purchaseProduct(PRO_PRODUCT_ID);
  if (status === 'failed') return { status, message };
  if (status !== 'success') return { status };

  const entitlement = convertTransaction(transaction);
  if (entitlement.status !== 'verified') return VERIFICATION_FAILURE;
  return { status, transactionId: entitlement.transactionId };
}

async function restorePro(nativeModule: BillingModule): Promise<RestoreResult> {
  const { status, message } = await nativeModule.syncTransactions();
  // The device can hold a verified transaction even when the sync did not succeed.
  const entitlement = await getEntitlement(nativeModule);
  if (entitlement.status === 'verified') {
    return { status: 'success', transactionId: entitlement.transactionId };
  }
  if (status === 'failed') return { status, message };
  if (status === 'cancelled' || status === 'unavailable') return { status };
  return entitlement.status === 'unverified'
    ? VERIFICATION_FAILURE
    : { status: 'nothingToRestore' };
}

/** With a null `nativeModule`, every call reports 'unavailable'. */
export function createNativeBilling(nativeModule: BillingModule | null): Billing {
  function callStore<Result>(
    call: (module: BillingModule) => Promise<Result>,
  ): Promise<Result | typeof UNAVAILABLE> {
    return callNativeModule(nativeModule, call).catch(() => UNAVAILABLE);
  }

  async function finishTransaction(transactionId: string): Promise<void> {
    await callStore((module) => module.finishTransaction(transactionId));
  }

  async function resolveTransactionUpdate(
    transaction: TransactionRecord,
  ): Promise<StoreEntitlement> {
    const update = convertTransaction(transaction);
    if (update.status === 'verified') return update;
    // A refund has no content to store first, and stays in the history after it is finished.
    if (update.status === 'revoked') await finishTransaction(transaction.id);
    // Another transaction, such as a second purchase, can still entitle the account.
    const entitlement = await callStore(getEntitlement);
    const hasOtherTransaction =
      entitlement.status === 'verified' && entitlement.transactionId !== transaction.id;
    return hasOtherTransaction ? entitlement : update;
  }

  return {
    getPrice: () => callStore(getPrice),
    buy: () => callStore(buyPro),
    restore: () => callStore(restorePro),
    currentEntitlement: () => callStore(getEntitlement),
    finishTransaction,
    addEntitlementListener(listener) {
      const subscription = nativeModule?.addListener('onTransactionUpdate', (transaction) => {
        if (transaction.productId !== PRO_PRODUCT_ID) return;
        void resolveTransactionUpdate(transaction).then(listener);
      });
      return () => subscription?.remove();
    },
  };
}
