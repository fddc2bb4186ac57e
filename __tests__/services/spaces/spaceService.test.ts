import type { Surface } from '@/types/space';
import {
  createPlacedItem,
  seedCapture,
  seedDraft,
  seedPro,
  seedSpace,
  stageScan,
} from '../../support/records';
import {
  getReferencedUris,
  restartServices,
  setDiskFull,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-01T10:00:00Z') });
  services = await startServices();
});

afterEach(() => jest.useRealTimers());

function getSpaceNames(): string[] {
  return services.spaces.getSpaces().map((space) => space.name);
}

describe('createSpace', () => {
  it('stores the name, items and surfaces across a restart', async () => {
    const items = [createPlacedItem({ scale: 1.5, rotationY: 0.3 }), createPlacedItem()];
    const surfaces: Surface[] = [{ alignment: 'vertical', boundary: [[1, 2, 3]] }];
    const { id } = await seedSpace(services, 'Den', items, surfaces);

    const restarted = await restartServices(services);

    expect(restarted.spaces.getSpace(id)).toMatchObject({ name: 'Den', items, surfaces });
  });

  it('names the files after the id, whatever the name is', async () => {
    const space = await seedSpace(services, '../Den');

    expect(space.worldMapPath).toBe(`space/${space.id}_1.worldmap`);
    expect(space.thumbnailPath).toBe(`space/${space.id}_1.jpg`);
  });

  it('rejects with insufficientStorage on a full disk and leaves nothing behind', async () => {
    const scan = await stageScan(services.fileStore);
    setDiskFull(services, true);

    const result = services.spaces.createSpace({ name: 'Den', items: [], scan });

    await expect(result).rejects.toMatchObject({ code: 'insufficientStorage' });
    expect(services.fileStore.listAllUris()).toEqual([]);
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('creates one Space on a double tap', async () => {
    const content = { name: 'Den', items: [], scan: await stageScan(services.fileStore) };

    await Promise.allSettled([
      services.spaces.createSpace(content),
      services.spaces.createSpace(content),
    ]);

    expect(getSpaceNames()).toEqual(['Den']);
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('makes as many writes with 50 stored Spaces as with none', async () => {
    const { faults } = services.fileStore;
    await seedPro(services);
    const writeCounts = new Set<number>();

    for (let index = 0; index <= 50; index += 1) {
      const initialWriteCount = faults.writeCount;
      await seedSpace(services, `Room ${index}`);
      writeCounts.add(faults.writeCount - initialWriteCount);
    }

    expect(writeCounts.size).toBe(1);
  });
});

describe('FREE_SPACE_LIMIT', () => {
  beforeEach(() => seedSpace(services, 'Den'));

  it('rejects a third Space and deletes its staged scan', async () => {
    await seedSpace(services, 'Study');

    await expect(seedSpace(services, 'Hall')).rejects.toMatchObject({ code: 'spaceLimit' });
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('gives the last slot to one of two concurrent saves', async () => {
    await Promise.allSettled([seedSpace(services, 'Study'), seedSpace(services, 'Hall')]);

    expect(getSpaceNames()).toEqual(['Study', 'Den']);
  });

  it('frees a slot on delete', async () => {
    const { id } = await seedSpace(services, 'Study');

    await services.spaces.deleteSpace(id);

    expect(services.spaces.canCreateSpace()).toBe(true);
  });

  it('does not count drafts', async () => {
    await seedDraft(services);

    expect(services.spaces.canCreateSpace()).toBe(true);
  });

  it('does not block an update', async () => {
    const { id } = await seedSpace(services, 'Study');
    const scan = await stageScan(services.fileStore);

    const space = await services.spaces.updateSpace(id, { name: 'Study', items: [], scan });

    expect(space.items).toEqual([]);
  });

  it('does not apply to Pro', async () => {
    await seedSpace(services, 'Study');
    await seedPro(services);

    await seedSpace(services, 'Hall');

    expect(getSpaceNames()).toHaveLength(3);
  });
});

describe('updates', () => {
  it('updateSpace replaces the files of the scan', async () => {
    const original = await seedSpace(services, 'Den');
    const scan = await stageScan(services.fileStore);

    const updated = await services.spaces.updateSpace(original.id, { ...original, scan });

    expect(updated.worldMapPath).not.toBe(original.worldMapPath);
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('updateSpace sets lastOpenedAt', async () => {
    const original = await seedSpace(services, 'Den');
    const scan = await stageScan(services.fileStore);

    const updated = await services.spaces.updateSpace(original.id, { ...original, scan });

    expect(updated.lastOpenedAt).toBe(updated.updatedAt);
  });

  it('updateSpace does not recreate a deleted Space', async () => {
    const space = await seedSpace(services, 'Den');
    const scan = await stageScan(services.fileStore);
    await services.spaces.deleteSpace(space.id);

    await expect(services.spaces.updateSpace(space.id, { ...space, scan })).rejects.toThrow(
      space.id,
    );
    expect(services.fileStore.listAllUris()).toEqual([]);
  });

  it('updateItems changes only items and updatedAt', async () => {
    const original = await seedSpace(services, 'Den');
    jest.setSystemTime(new Date('2026-03-02T08:00:00Z'));

    const updated = await services.spaces.updateItems(original.id, []);

    expect(updated).toEqual({ ...original, items: [], updatedAt: '2026-03-02T08:00:00.000Z' });
  });

  it('applies both of two concurrent changes', async () => {
    const { id } = await seedSpace(services, 'Den');

    await Promise.all([
      services.spaces.renameSpace(id, 'Study'),
      services.spaces.updateItems(id, []),
    ]);

    expect(services.spaces.getSpace(id)).toMatchObject({ name: 'Study', items: [] });
  });
});

describe('deleteSpace', () => {
  it('removes the key and the files on a full disk', async () => {
    const { id } = await seedSpace(services, 'Den');
    setDiskFull(services, true);

    await services.spaces.deleteSpace(id);

    expect(services.fileStore.listAllUris()).toEqual([]);
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('resolves both calls of a double tap', async () => {
    const { id } = await seedSpace(services, 'Den');

    await Promise.all([services.spaces.deleteSpace(id), services.spaces.deleteSpace(id)]);

    expect(getSpaceNames()).toEqual([]);
  });

  it('keeps the captures of the Space', async () => {
    const { id } = await seedSpace(services, 'Den');
    const capture = await seedCapture(services, { spaceId: id });

    await services.spaces.deleteSpace(id);

    expect(services.captures.getCaptures()).toEqual([capture]);
  });
});

describe('getSpaces', () => {
  it('lists the most recently opened or saved Space first', async () => {
    const den = await seedSpace(services, 'Den');
    jest.advanceTimersByTime(1000);
    await seedSpace(services, 'Study');
    expect(getSpaceNames()).toEqual(['Study', 'Den']);

    jest.advanceTimersByTime(1000);
    await services.spaces.markOpened(den.id);

    expect(getSpaceNames()).toEqual(['Den', 'Study']);
  });

  it('returns the same array until a change', async () => {
    await seedSpace(services, 'Den');

    expect(services.spaces.getSpaces()).toBe(services.spaces.getSpaces());
  });

  it('includes a change by the time that subscribers are notified', async () => {
    const observedNames = [getSpaceNames()];
    services.spaces.subscribe(() => observedNames.push(getSpaceNames()));

    await seedSpace(services, 'Den');

    expect(observedNames).toEqual([[], ['Den']]);
  });
});
