import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import { BUILT_IN_SPLATS } from '@/data/splatCatalog';
import {
  createPlacedItem,
  seedDraft,
  seedImport,
  seedPro,
  seedSpace,
  stageModel,
  stageSplat,
} from '../../support/records';
import {
  getReferencedUris,
  getUserRecords,
  restartServices,
  setDiskFull,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

describe('getModels', () => {
  it('lists the catalogs in order, then user models from the newest', async () => {
    await seedImport(services, 'First');
    await seedImport(services, 'Second');
    const catalogNames = [...BUILT_IN_FURNITURE, ...BUILT_IN_SPLATS].map((entry) => entry.name);

    expect(services.models.getModels().map((model) => model.name)).toEqual([
      ...catalogNames,
      'Second',
      'First',
    ]);
  });
});

describe('getModelUri', () => {
  it('resolves with the asset URI of a built-in model', async () => {
    const [{ id, modelAsset }] = BUILT_IN_FURNITURE;

    expect(await services.models.getModelUri(id)).toBe(
      await services.fileStore.getAssetUri(modelAsset),
    );
  });

  it('resolves with the URI of an imported file', async () => {
    const { id, filePath } = await seedImport(services, 'Vase');

    expect(await services.models.getModelUri(id)).toBe(services.fileStore.getUri(filePath));
  });

  it('resolves with null if the file is missing', async () => {
    const { id, filePath } = await seedImport(services, 'Vase');
    await services.fileStore.deleteFile(filePath);

    expect(await services.models.getModelUri(id)).toBeNull();
  });

  it('resolves with null for an unknown id', async () => {
    expect(await services.models.getModelUri('unknown')).toBeNull();
  });
});

describe('addModel', () => {
  it.each([
    ['vase', 'vase (2)'],
    ['Armchair', 'Armchair (2)'],
    ['x'.repeat(50), 'x'.repeat(40)],
    [' ', 'Untitled model'],
  ])('stores the name "%s" as "%s"', async (name, expectedName) => {
    await seedImport(services, 'Vase');

    expect((await seedImport(services, name)).name).toBe(expectedName);
  });

  it('creates a uniquely named clip for each timeline', async () => {
    const timelines = [
      { name: null, durationSeconds: 4 },
      { name: 'Animation', durationSeconds: 2 },
    ];

    expect((await seedImport(services, 'Robot', { timelines })).clips).toEqual([
      { name: 'Animation', timelineName: null, startSeconds: 0, endSeconds: 4 },
      { name: 'Animation (2)', timelineName: 'Animation', startSeconds: 0, endSeconds: 2 },
    ]);
  });

  it('stores a splat scene with its cache', async () => {
    const model = await services.models.addModel(
      'Garden',
      'imported',
      await stageSplat(services.fileStore),
    );

    expect(model).toMatchObject({
      kind: 'splat',
      splat: { cachePath: `model/${model.id}_1.cache` },
    });
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('rejects a captured model with proRequired for a free user', async () => {
    const result = services.models.addModel(
      'Shoe',
      'captured',
      await stageModel(services.fileStore),
    );

    await expect(result).rejects.toMatchObject({ code: 'proRequired' });
  });
});

describe('FREE_IMPORT_LIMIT, with one slot left', () => {
  beforeEach(async () => {
    for (let count = 1; count < FREE_IMPORT_LIMIT; count += 1) await seedImport(services, 'Vase');
  });

  it('rejects an import above the limit and deletes its staged files', async () => {
    await seedImport(services, 'Fifth');

    const result = services.models.addModel(
      'Sixth',
      'imported',
      await stageSplat(services.fileStore),
    );

    await expect(result).rejects.toMatchObject({ code: 'importLimit' });
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('gives the slot to one of two concurrent imports', async () => {
    await Promise.allSettled([seedImport(services, 'Fifth'), seedImport(services, 'Sixth')]);

    expect(getUserRecords(services).models).toHaveLength(FREE_IMPORT_LIMIT);
  });

  it('counts a splat scene', async () => {
    await services.models.addModel('Garden', 'imported', await stageSplat(services.fileStore));

    expect(services.models.canImportModel()).toBe(false);
  });

  it('does not count a captured model after a revocation', async () => {
    services.entitlement.observeStore();
    await seedPro(services);
    services.billing.emitOwnershipChange('revoked');

    await services.models.addModel('Shoe', 'captured', await stageModel(services.fileStore));

    expect(services.entitlement.hasFreeLimits()).toBe(true);
    expect(services.models.canImportModel()).toBe(true);
  });

  it('frees a slot on delete', async () => {
    const { id } = await seedImport(services, 'Fifth');

    await services.models.deleteModel(id);

    expect(services.models.canImportModel()).toBe(true);
  });

  it('does not apply to Pro', async () => {
    await seedImport(services, 'Fifth');

    await seedPro(services);

    expect(services.models.canImportModel()).toBe(true);
  });
});

describe('edits', () => {
  it.each([
    [' Vase ', 'Vase (2)'],
    ['LAMP', 'LAMP'],
  ])('renameModel stores "%s" as "%s"', async (name, expectedName) => {
    await seedImport(services, 'Vase');
    const { id } = await seedImport(services, 'Lamp');

    expect((await services.models.renameModel(id, name)).name).toBe(expectedName);
  });

  it('renameModel rejects an empty name with invalidName', async () => {
    const { id } = await seedImport(services, 'Lamp');

    await expect(services.models.renameModel(id, '')).rejects.toMatchObject({
      code: 'invalidName',
    });
  });

  it('setUnitScale changes only unitScale', async () => {
    const model = await seedImport(services, 'Lamp');

    expect(await services.models.setUnitScale(model.id, 0.01)).toEqual({
      ...model,
      unitScale: 0.01,
    });
  });

  it.each([0, -1, NaN, Infinity])('setUnitScale refuses %p', async (unitScale) => {
    const { id } = await seedImport(services, 'Lamp');

    await expect(services.models.setUnitScale(id, unitScale)).rejects.toThrow('Invalid');
  });

  it('setClips changes only clips', async () => {
    const model = await seedImport(services, 'Robot');
    const clips = [{ name: 'Wave', timelineName: null, startSeconds: 1, endSeconds: 2 }];

    expect(await services.models.setClips(model.id, clips)).toEqual({ ...model, clips });
  });
});

describe('setClips for a model whose clip is active in a Space', () => {
  function createClip(name: string, startSeconds: number, endSeconds: number) {
    return { name, timelineName: null, startSeconds, endSeconds };
  }
  const idleClip = createClip('Idle', 0, 2);

  it.each([
    ['a rename', [idleClip, createClip('Greet', 2, 6)], 'Greet'],
    ['a split', [idleClip, createClip('Raise', 2, 3), createClip('Shake', 3, 6)], 'Shake'],
    ['a new range', [createClip('Idle', 2, 6), createClip('Wave', 0, 2)], 'Wave'],
  ])('keeps the item animated after %s', async (_, clips, expectedClipName) => {
    const { id: modelId } = await seedImport(services, 'Robot');
    await services.models.setClips(modelId, [idleClip, createClip('Wave', 2, 6)]);
    await seedSpace(services, 'Den', [createPlacedItem({ modelId, activeClip: 'Wave' })]);

    await services.models.setClips(modelId, clips);

    const [space] = (await restartServices(services)).spaces.getSpaces();
    expect(space.items).toMatchObject([{ activeClip: expectedClipName }]);
  });
});

describe('a model that is placed in two Spaces and a draft', () => {
  const armchair = createPlacedItem();
  let modelId: string;

  beforeEach(async () => {
    modelId = (await seedImport(services, 'Vase')).id;
    const createVase = () => createPlacedItem({ modelId });
    await seedSpace(services, 'Den', [createVase(), armchair, createVase()]);
    await seedSpace(services, 'Study', [createVase()]);
    await seedDraft(services, { items: [createVase()] });
  });

  function getAllItems({ spaces, drafts }: TestServices) {
    return [...spaces.getSpaces(), ...drafts.getDrafts()].flatMap((layout) => layout.items);
  }

  it('getUsage counts the placements in Spaces', () => {
    expect(services.models.getUsage(modelId)).toEqual({
      placementCount: 3,
      spaceCount: 2,
      isInDraft: true,
    });
  });

  it('deleteModel removes its placements and no others', async () => {
    await services.models.deleteModel(modelId);

    expect(getAllItems(await restartServices(services))).toEqual([armchair]);
  });

  it('deleteModel removes the placements on a full disk', async () => {
    setDiskFull(services, true);

    await services.models.deleteModel(modelId);

    expect(getAllItems(services)).toEqual([armchair]);
    expect(getAllItems(await restartServices(services))).toEqual([armchair]);
  });

  it('deleteModel ignores a built-in model', async () => {
    await services.models.deleteModel(armchair.modelId);

    expect(getAllItems(services)).toContainEqual(armchair);
  });
});

describe('a splat scene with a stored orientation', () => {
  it('deleteModel removes its orientation and no others', async () => {
    const staged = await stageSplat(services.fileStore);
    const { id } = await services.models.addModel('Garden', 'imported', staged);
    const orientation = { flipCount: 1, rotationCount: 0 };
    await services.settings.updateSettings({
      splatOrientations: { [id]: orientation, other: orientation },
    });

    await services.models.deleteModel(id);

    expect(services.settings.getSettings().splatOrientations).toEqual({ other: orientation });
  });
});
