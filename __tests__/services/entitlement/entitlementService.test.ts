import type { StoreEntitlement } from '@/types/billing';
import { seedPro, seedSpace } from '../../support/records';
import {
  restartServices,
  setDiskFull,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await startServices();
});

afterEach(() => jest.useRealTimers());

async function observeStore({ entitlement }: TestServices): Promise<void> {
  entitlement.observeStore();
  await jest.runAllTimersAsync();
}

describe('buyPro', () => {
  it('unlocks the Pro features and lifts the limits', async () => {
    await services.entitlement.buyPro();

    expect(services.entitlement.hasProFeatures()).toBe(true);
    expect(services.entitlement.hasFreeLimits()).toBe(false);
  });

  it.each(['cancelled', 'failed', 'pending', 'unavailable'] as const)(
    'returns %s without activating Pro',
    async (status) => {
      services.billing.purchaseStatus = status;

      expect(await services.entitlement.buyPro()).toMatchObject({ status });
      expect(services.entitlement.hasProFeatures()).toBe(false);
    },
  );

  it('stores the entitlement before it finishes the transaction', async () => {
    let keysAtFinish: string[] = [];
    jest.spyOn(services.billing, 'finishTransaction').mockImplementation(async () => {
      keysAtFinish = await services.keyValueStore.getAllKeys();
    });

    await services.entitlement.buyPro();

    expect(keysAtFinish).toEqual(['entitlement:current:1']);
  });

  it('activates Pro on a full disk', async () => {
    setDiskFull(services, true);

    await services.entitlement.buyPro();

    expect(services.entitlement.hasProFeatures()).toBe(true);
  });

  it('leaves the transaction unfinished on a full disk', async () => {
    setDiskFull(services, true);

    await services.entitlement.buyPro();

    expect(services.billing.finishedTransactionIds).toEqual([]);
  });
});

describe('restorePro', () => {
  it('activates Pro for an account that owns it', async () => {
    services.billing.ownership = 'verified';

    await services.entitlement.restorePro();

    expect(services.entitlement.hasProFeatures()).toBe(true);
  });

  it('returns nothingToRestore for an account that does not', async () => {
    expect(await services.entitlement.restorePro()).toEqual({ status: 'nothingToRestore' });
    expect(services.entitlement.hasProFeatures()).toBe(false);
  });
});

describe('startup', () => {
  it('restores Pro without a query to the store', async () => {
    await seedPro(services);
    const querySpy = jest.spyOn(services.billing, 'currentEntitlement');

    const restarted = await restartServices(services);

    expect(restarted.entitlement.hasProFeatures()).toBe(true);
    expect(querySpy).not.toHaveBeenCalled();
  });
});

describe('observeStore', () => {
  it('activates a purchase that was never stored', async () => {
    services.billing.ownership = 'verified';

    await observeStore(services);

    expect(services.entitlement.hasProFeatures()).toBe(true);
  });

  it('activates Pro on an Ask to Buy approval', async () => {
    await observeStore(services);

    services.billing.emitOwnershipChange('verified');
    await jest.runAllTimersAsync();

    expect(services.entitlement.hasProFeatures()).toBe(true);
  });

  it('ignores changes after it is unsubscribed', async () => {
    const unsubscribe = services.entitlement.observeStore();
    await jest.runAllTimersAsync();

    unsubscribe();
    services.billing.emitOwnershipChange('verified');
    await jest.runAllTimersAsync();

    expect(services.entitlement.hasProFeatures()).toBe(false);
  });

  it.each(['none', 'unavailable'] as const)('changes nothing on the status %s', async (status) => {
    await seedPro(services);
    const initialEntitlement = services.entitlement.getEntitlement();
    jest.spyOn(services.billing, 'currentEntitlement').mockResolvedValue({ status });

    await observeStore(services);

    expect(services.entitlement.getEntitlement()).toBe(initialEntitlement);
  });

  it.each(['revoked', 'unverified'] as const)(
    'keeps isPro but applies the free limits on the status %s',
    async (status) => {
      await seedPro(services);
      services.billing.ownership = status;

      await observeStore(services);

      const { entitlement } = await restartServices(services);
      expect(entitlement.getEntitlement().isPro).toBe(true);
      expect(entitlement.hasFreeLimits()).toBe(true);
    },
  );

  it('keeps Spaces above the limit after a revocation, and refuses new ones', async () => {
    await seedPro(services);
    for (const name of ['Den', 'Study', 'Hall']) await seedSpace(services, name);
    services.billing.ownership = 'revoked';

    await observeStore(services);

    await expect(seedSpace(services, 'Attic')).rejects.toMatchObject({ code: 'spaceLimit' });
    expect(services.spaces.getSpaces()).toHaveLength(3);
  });

  it('lifts the limits when a purchase verifies again', async () => {
    await seedPro(services);
    services.billing.ownership = 'unverified';
    await observeStore(services);

    services.billing.emitOwnershipChange('verified');
    await jest.runAllTimersAsync();

    expect(services.entitlement.hasFreeLimits()).toBe(false);
  });

  it('ignores a revocation that was queried before a new purchase', async () => {
    const delayedResponse = new Promise<StoreEntitlement>((resolve) => {
      setTimeout(() => resolve({ status: 'revoked' }), 1000);
    });
    jest.spyOn(services.billing, 'currentEntitlement').mockReturnValue(delayedResponse);
    services.entitlement.observeStore();

    await seedPro(services);
    await jest.runAllTimersAsync();

    expect(services.entitlement.hasFreeLimits()).toBe(false);
  });
});
