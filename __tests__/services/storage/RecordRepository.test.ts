import { FakeKeyValueStore } from '@/dev/FakeKeyValueStore';
import type { Space } from '@/types/space';
import {
  createPlacedItem,
  seedCapture,
  seedDraft,
  seedImport,
  seedSpace,
  stageScan,
} from '../../support/records';
import {
  getReferencedUris,
  restartServices,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;
let den: Space;
let denKey: string;

beforeEach(async () => {
  services = await startServices();
  den = await seedSpace(services, 'Den');
  denKey = `space:${den.id}:1`;
});

function serializeRecord(record: unknown, schemaVersion = 1): string {
  return JSON.stringify({ schemaVersion, record });
}

describe('revisions', () => {
  it('replaces the key on each write', async () => {
    await services.spaces.renameSpace(den.id, 'Study');

    expect(await services.keyValueStore.getAllKeys()).toEqual([`space:${den.id}:2`]);
  });

  it('loads the numerically highest revision', async () => {
    await services.keyValueStore.setItem(
      `space:${den.id}:10`,
      serializeRecord({ ...den, name: 'Ten' }),
    );
    await services.keyValueStore.setItem(
      `space:${den.id}:9`,
      serializeRecord({ ...den, name: 'Nine' }),
    );

    expect((await restartServices(services)).spaces.getSpace(den.id)?.name).toBe('Ten');
  });

  it('skips a listed revision that has no value', async () => {
    jest
      .spyOn(services.keyValueStore, 'getAllKeys')
      .mockResolvedValue([denKey, `space:${den.id}:2`]);

    expect((await restartServices(services)).spaces.getSpaces()).toEqual([den]);
  });

  it('does not let a later write persist a rejected one', async () => {
    services.keyValueStore.isDiskFull = true;
    await Promise.allSettled([services.spaces.renameSpace(den.id, 'Study')]);
    services.keyValueStore.isDiskFull = false;

    await services.settings.updateSettings({ units: 'imperial' });

    expect((await restartServices(services)).spaces.getSpaces()).toEqual([den]);
  });

  it('keeps a record that was written again after an unfinished delete', async () => {
    const { id } = await seedDraft(services);
    services.fileStore.faults.scheduleFault('failure', 2);
    await services.drafts.deleteDraft(id);

    const draft = await seedDraft(services, { id });

    expect((await restartServices(services)).drafts.getDrafts()).toEqual([draft]);
  });
});

describe.each<[string, () => string]>([
  ['malformed JSON', () => serializeRecord(den).slice(0, -5)],
  ['an invalid field', () => serializeRecord({ ...den, items: [{}] })],
  ['a path outside the data directory', () => serializeRecord({ ...den, worldMapPath: '../map' })],
  ['a newer schemaVersion', () => serializeRecord(den, 2)],
])('a record with %s', (_description, createValue) => {
  beforeEach(() => services.keyValueStore.setItem(denKey, createValue()));

  it('is counted as unreadable', async () => {
    expect((await restartServices(services)).storage.unreadableRecordCount).toBe(1);
  });

  it('does not prevent other records from loading', async () => {
    const study = await seedSpace(services, 'Study');

    expect((await restartServices(services)).spaces.getSpaces()).toEqual([study]);
  });

  it('keeps its value and files, even with a journal entry', async () => {
    await services.fileStore.createEmptyFile(`journal/space/${den.id}_1.write`);
    const initialUris = services.fileStore.listAllUris();

    await restartServices(services);

    expect(await services.keyValueStore.getItem(denKey)).toBe(createValue());
    expect(services.fileStore.listAllUris()).toEqual(initialUris);
  });
});

describe('startup', () => {
  it('counts a record whose read rejects as unreadable', async () => {
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('Read failed'));

    expect((await restartServices(services)).storage.unreadableRecordCount).toBe(1);
  });

  it('rejects if the keys cannot be listed', async () => {
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('Read failed'));

    await expect(restartServices(services)).rejects.toThrow('Read failed');
  });

  it('deletes no file when all keys are lost', async () => {
    await seedImport(services, 'Vase');
    await seedCapture(services);

    await restartServices({ ...services, keyValueStore: new FakeKeyValueStore() });

    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('deletes only the new files when all keys are lost after an interrupted update', async () => {
    const scan = await stageScan(services.fileStore);
    // The journal entry and both moves precede the write of the key.
    services.fileStore.faults.scheduleFault('kill', 4);
    await Promise.allSettled([services.spaces.updateSpace(den.id, { ...den, scan })]);
    services.fileStore.faults.clearFault();

    await restartServices({ ...services, keyValueStore: new FakeKeyValueStore() });

    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('deletes files that were staged but never stored', async () => {
    await stageScan(services.fileStore);

    await restartServices(services);

    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('ignores the keys of other libraries', async () => {
    await services.keyValueStore.setItem('navigationState', '{');

    expect((await restartServices(services)).storage.unreadableRecordCount).toBe(0);
  });
});

describe('validation on write', () => {
  it.each([
    { rotationY: NaN },
    { heightOffset: Infinity },
    { scale: 0 },
    { transform: new Array<number>(16).fill(NaN) },
    { anchorTransform: [1, 0, 0] },
  ])('refuses an item with %p', async (overrides) => {
    const result = services.spaces.updateItems(den.id, [createPlacedItem(overrides)]);

    await expect(result).rejects.toThrow();
    expect((await restartServices(services)).spaces.getSpaces()).toEqual([den]);
  });
});
