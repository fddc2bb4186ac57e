import type { StorageFault } from '@/dev/storage/FaultInjector';
import {
  createPlacedItem,
  seedCapture,
  seedDraft,
  seedImport,
  seedPro,
  seedSpace,
  stageScan,
} from '../../support/records';
import {
  getReferencedUris,
  getUserRecords,
  restartServices,
  startServices,
} from '../../support/storage';
import { readStorageSummary } from '../../support/storageModel';

// A staged USDZ contains its creation time, and the tests compare file contents across scenarios.
jest.useFakeTimers();

async function createScenario() {
  const services = await startServices();
  await seedPro(services);
  const model = await seedImport(services, 'Vase');
  const createItems = (length: number) =>
    Array.from({ length }, () => createPlacedItem({ modelId: model.id }));
  // The first value is above AsyncStorage's inline limit, and the second is below it.
  const space = await seedSpace(services, 'Den', createItems(6));
  await seedSpace(services, 'Study', createItems(1));
  const draft = await seedDraft(services, { items: createItems(1) });
  const capture = await seedCapture(services, { type: 'video' });
  return { services, model, space, draft, capture };
}

type Mutation = (scenario: Awaited<ReturnType<typeof createScenario>>) => Promise<unknown>;

const MUTATIONS: Record<string, Mutation> = {
  createSpace: ({ services }) => seedSpace(services, 'Hall'),
  async updateSpace({ services, space }) {
    const scan = await stageScan(services.fileStore);
    await services.spaces.updateSpace(space.id, { name: 'Den', items: [], scan });
  },
  renameSpace: ({ services, space }) => services.spaces.renameSpace(space.id, 'Lounge'),
  deleteSpace: ({ services, space }) => services.spaces.deleteSpace(space.id),
  saveDraft: ({ services, draft }) => seedDraft(services, { id: draft.id, items: [] }),
  addModel: ({ services }) => seedImport(services, 'Lamp'),
  deleteModel: ({ services, model }) => services.models.deleteModel(model.id),
  addCapture: ({ services }) => seedCapture(services),
  deleteCaptures: ({ services, capture }) => services.captures.deleteCaptures([capture.id]),
};

/** Runs the mutation in a new scenario for each of its writes, with the fault at that write. */
async function runWithFaultAtEachWrite(mutate: Mutation, fault: StorageFault) {
  const runs = [];
  for (let writeNumber = 1; ; writeNumber += 1) {
    const scenario = await createScenario();
    const { services } = scenario;
    const initialRecords = getUserRecords(services);
    services.fileStore.faults.scheduleFault(fault, writeNumber);
    const [result] = await Promise.allSettled([mutate(scenario)]);
    if (!services.fileStore.faults.hasFaultOccurred) return runs;
    services.fileStore.faults.clearFault();
    runs.push({ initialRecords, result, restarted: await restartServices(services) });
  }
}

async function runWithoutFault(mutate: Mutation) {
  const scenario = await createScenario();
  const initialSummary = await readStorageSummary(scenario.services);
  await mutate(scenario);
  return { initialSummary, finalSummary: await readStorageSummary(scenario.services) };
}

describe.each(Object.entries(MUTATIONS))('%s', (_name, mutate) => {
  beforeEach(() => expect.hasAssertions());

  it.each<StorageFault>(['failure', 'diskFull'])(
    'either rejects and changes nothing, or resolves and persists, after a %s at any write',
    async (fault) => {
      const { finalSummary } = await runWithoutFault(mutate);

      for (const { initialRecords, result, restarted } of await runWithFaultAtEachWrite(
        mutate,
        fault,
      )) {
        if (result.status === 'rejected') expect(getUserRecords(restarted)).toEqual(initialRecords);
        else expect(await readStorageSummary(restarted)).toEqual(finalSummary);
      }
    },
  );

  it('applies completely or not at all after a kill at any write', async () => {
    const { initialSummary, finalSummary } = await runWithoutFault(mutate);

    for (const { restarted } of await runWithFaultAtEachWrite(mutate, 'kill')) {
      expect([initialSummary, finalSummary]).toContainEqual(await readStorageSummary(restarted));
    }
  });

  it.each<StorageFault>(['failure', 'diskFull', 'kill'])(
    'leaves exactly the referenced files after a %s at any write',
    async (fault) => {
      for (const { restarted } of await runWithFaultAtEachWrite(mutate, fault)) {
        expect(restarted.fileStore.listAllUris()).toEqual(getReferencedUris(restarted));
      }
    },
  );
});
