import { createNanoEvents } from 'nanoevents';

import { PRO_PRODUCT_ID } from '@/config/product';
import type {
  BillingEvents,
  BillingModule,
  StoreResponseRecord,
  TransactionRecord,
} from '@/modules/billing/BillingModule';
import { createNativeBilling } from '@/native/billing';

const TRANSACTION: TransactionRecord = {
  id: '42',
  productId: PRO_PRODUCT_ID,
  isVerified: true,
  isRevoked: false,
};
const REVOKED_TRANSACTION = { ...TRANSACTION, isRevoked: true };
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, isVerified: false };
const VERIFICATION_FAILURE = {
  status: 'failed',
  message: "The App Store couldn't verify this purchase.",
};

interface StoreScript {
  response?: Partial<StoreResponseRecord>;
  storedTransaction?: TransactionRecord | null;
}

function createScriptedBilling({ response, storedTransaction = null }: StoreScript = {}) {
  const emitter = createNanoEvents<BillingEvents>();
  const fullResponse = { status: 'success', message: '', transaction: null, ...response };
  const nativeModule = {
    getDisplayPrice: jest.fn().mockResolvedValue('14,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue(fullResponse),
    syncTransactions: jest.fn().mockResolvedValue(fullResponse),
    getTransaction: jest.fn().mockResolvedValue(storedTransaction),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    addListener: (eventName: keyof BillingEvents, listener: () => void) => ({
      remove: emitter.on(eventName, listener),
    }),
  };
  const billing = createNativeBilling(nativeModule as unknown as BillingModule);
  const listener = jest.fn();
  const unsubscribe = billing.addEntitlementListener(listener);

  async function emitUpdate(transaction: TransactionRecord) {
    emitter.emit('onTransactionUpdate', transaction);
    await new Promise((resolve) => setImmediate(resolve));
  }

  return { billing, nativeModule, listener, unsubscribe, emitUpdate };
}

describe('getPrice', () => {
  it("returns the store's price for PRO_PRODUCT_ID", async () => {
    const { billing, nativeModule } = createScriptedBilling();

    expect(await billing.getPrice()).toEqual({ status: 'success', displayPrice: '14,99 €' });
    expect(nativeModule.getDisplayPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  it('is unavailable for an unknown product', async () => {
    const { billing, nativeModule } = createScriptedBilling();
    nativeModule.getDisplayPrice.mockResolvedValue(null);

    expect(await billing.getPrice()).toEqual({ status: 'unavailable' });
  });

  it('is unavailable when the module rejects', async () => {
    const { billing, nativeModule } = createScriptedBilling();
    nativeModule.getDisplayPrice.mockRejectedValue(new Error('networkError'));

    expect(await billing.getPrice()).toEqual({ status: 'unavailable' });
  });
});

describe('buy', () => {
  it('returns a verified transaction without finishing it', async () => {
    const { billing, nativeModule } = createScriptedBilling({
      response: { transaction: TRANSACTION },
    });

    expect(await billing.buy()).toEqual({ status: 'success', transactionId: '42' });
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('fails for an unverified transaction', async () => {
    const { billing } = createScriptedBilling({
      response: { transaction: UNVERIFIED_TRANSACTION },
    });

    expect(await billing.buy()).toEqual(VERIFICATION_FAILURE);
  });

  it.each([
    { status: 'cancelled' },
    { status: 'pending' },
    { status: 'unavailable' },
    { status: 'failed', message: 'Purchases are not allowed' },
  ] as const)('passes on the status $status', async (response) => {
    expect(await createScriptedBilling({ response }).billing.buy()).toEqual(response);
  });
});

describe('restore', () => {
  it.each([
    ['a verified', TRANSACTION, { status: 'success', transactionId: '42' }],
    ['no', null, { status: 'nothingToRestore' }],
    ['a revoked', REVOKED_TRANSACTION, { status: 'nothingToRestore' }],
    ['an unverified', UNVERIFIED_TRANSACTION, VERIFICATION_FAILURE],
  ])('reports %s transaction', async (_description, storedTransaction, expectedResult) => {
    const { billing } = createScriptedBilling({ storedTransaction });

    expect(await billing.restore()).toEqual(expectedResult);
  });

  it.each([
    { status: 'cancelled' },
    { status: 'unavailable' },
    { status: 'failed', message: 'Sign-in failed' },
  ] as const)('passes on the sync status $status', async (response) => {
    expect(await createScriptedBilling({ response }).billing.restore()).toEqual(response);
  });

  it('uses a verified transaction on the device when the sync is unavailable', async () => {
    const { billing } = createScriptedBilling({
      response: { status: 'unavailable' },
      storedTransaction: TRANSACTION,
    });

    expect(await billing.restore()).toEqual({ status: 'success', transactionId: '42' });
  });
});

describe('currentEntitlement', () => {
  it.each([
    [{ status: 'verified', transactionId: '42' }, TRANSACTION],
    [{ status: 'revoked' }, REVOKED_TRANSACTION],
    [{ status: 'unverified' }, UNVERIFIED_TRANSACTION],
    [{ status: 'none' }, null],
  ])(
    'reports %j without prompting for the account',
    async (expectedEntitlement, storedTransaction) => {
      const { billing, nativeModule } = createScriptedBilling({ storedTransaction });

      expect(await billing.currentEntitlement()).toEqual(expectedEntitlement);
      expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
    },
  );
});

describe('addEntitlementListener', () => {
  it('reports an approval without finishing it', async () => {
    const { nativeModule, listener, emitUpdate } = createScriptedBilling();

    await emitUpdate(TRANSACTION);

    expect(listener).toHaveBeenCalledWith({ status: 'verified', transactionId: '42' });
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('reports and finishes a refund while the stored transaction is stale', async () => {
    const { nativeModule, listener, emitUpdate } = createScriptedBilling({
      storedTransaction: TRANSACTION,
    });

    await emitUpdate(REVOKED_TRANSACTION);

    expect(listener).toHaveBeenCalledWith({ status: 'revoked' });
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('42');
  });

  it('stays verified when another transaction than the entitling one is revoked', async () => {
    const { listener, emitUpdate } = createScriptedBilling({
      storedTransaction: { ...TRANSACTION, id: '43' },
    });

    await emitUpdate(REVOKED_TRANSACTION);

    expect(listener).toHaveBeenCalledWith({ status: 'verified', transactionId: '43' });
  });

  it('ignores other products', async () => {
    const { listener, emitUpdate } = createScriptedBilling();

    await emitUpdate({ ...TRANSACTION, productId: 'com.roomtack.app.other' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops after unsubscribing', async () => {
    const { listener, unsubscribe, emitUpdate } = createScriptedBilling();

    unsubscribe();
    await emitUpdate(TRANSACTION);

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each(['getPrice', 'buy', 'restore', 'currentEntitlement'] as const)(
  '%s is unavailable without a native module',
  async (methodName) => {
    expect(await createNativeBilling(null)[methodName]()).toEqual({ status: 'unavailable' });
  },
);
