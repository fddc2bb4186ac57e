import fc from 'fast-check';

import type { StorageFault } from '@/dev/storage/FaultInjector';
import { seedPro } from '../../support/records';
import {
  getReferencedUris,
  getUserRecords,
  restartServices,
  startServices,
  type TestServices,
} from '../../support/storage';
import { OPERATION_FACTORIES, readStorageSummary } from '../../support/storageModel';

const SEED = 20260301;
const SEQUENCE_COUNT = 1000;

const faultArbitrary = fc.tuple(
  fc.constantFrom<StorageFault>('failure', 'diskFull', 'kill'),
  fc.integer({ min: 1, max: 14 }),
);

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATION_FACTORIES)),
  targetIndex: fc.nat(5),
  // Values cross AsyncStorage's inline limit within this range.
  armchairCount: fc.nat(4),
  operationFault: fc.option(faultArbitrary, { freq: 3 }),
  restartFault: fc.option(faultArbitrary, { freq: 3 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function restartWithFault(
  services: TestServices,
  fault: Step['restartFault'],
): Promise<TestServices> {
  const { faults } = services.fileStore;
  faults.clearFault();
  if (fault) faults.scheduleFault(...fault);
  const restarted = await restartServices(services);
  const { isKilled } = faults;
  faults.clearFault();
  return isKilled ? restartServices(restarted) : restarted;
}

/** Returns the services to continue with, which are new after a kill. */
async function runStep(services: TestServices, step: Step, label: string): Promise<TestServices> {
  const { faults } = services.fileStore;
  const initialSummary = await readStorageSummary(services);
  const operation = OPERATION_FACTORIES[step.operationName](initialSummary, { ...step, label });
  if (!operation) return services;

  if (step.operationFault) faults.scheduleFault(...step.operationFault);
  const [result] = await Promise.allSettled([operation.run(services)]);

  if (faults.isKilled) {
    const restarted = await restartWithFault(services, step.restartFault);
    expect([initialSummary, operation.expectedSummary]).toContainEqual(
      await readStorageSummary(restarted),
    );
    return restarted;
  }

  faults.clearFault();
  const isRejected = result.status === 'rejected';
  if (isRejected) expect(result.reason).toMatchObject({ code: 'insufficientStorage' });
  expect(await readStorageSummary(services)).toEqual(
    isRejected ? initialSummary : operation.expectedSummary,
  );
  return services;
}

async function runSequence(steps: Step[]): Promise<void> {
  let services = await startServices();
  await seedPro(services);
  for (const [stepIndex, step] of steps.entries()) {
    services = await runStep(services, step, `step ${String(stepIndex).padStart(2, '0')}`);
  }
  const acknowledgedRecords = getUserRecords(services);

  const restarted = await restartServices(services);

  expect(getUserRecords(restarted)).toEqual(acknowledgedRecords);
  expect(restarted.fileStore.listAllUris()).toEqual(getReferencedUris(restarted));
  // One key per record, and one for the entitlement.
  const expectedKeyCount = Object.values(acknowledgedRecords).flat().length + 1;
  expect(await restarted.keyValueStore.getAllKeys()).toHaveLength(expectedKeyCount);
}

it(`keeps exactly the acknowledged records and their files in ${SEQUENCE_COUNT} random sequences with faults`, async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
  });
});
