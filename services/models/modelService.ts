import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import { BUILT_IN_SPLATS } from '@/data/splatCatalog';
import { createCachedGetter, sortNewestFirst } from '@/services/storage/selectors';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { AnimationClip, BuiltInModel, Model, UserModel } from '@/types/model';
import type { EntitlementService } from '@/types/services/entitlementService';
import type { ModelService } from '@/types/services/modelService';
import type { StagedModel } from '@/types/stagedModel';
import { AppError } from '@/utils/appError';
import { createUniqueName, getNameLengthError, normalizeName } from '@/utils/names';

import { countImportedModels, createImportLimitError } from './importLimit';
import { updateClipReferences } from './clipReferences';
import { countPlacements } from './placements';
import { createUserModel } from './userModel';

const DEFAULT_MODEL_NAME = 'Untitled model';

const BUILT_IN_MODELS = [...BUILT_IN_FURNITURE, ...BUILT_IN_SPLATS].map((entry): BuiltInModel => ({
  ...entry,
  source: 'builtin',
  unitScale: 1,
}));
const BUILT_IN_MODEL_BY_ID = new Map(BUILT_IN_MODELS.map((model) => [model.id, model]));

export function createModelService(
  { repositories: { models, spaces, drafts }, fileStore, runMutation, createId }: ServiceContext,
  entitlement: EntitlementService,
): ModelService {
  function getModel(modelId: string): Model | undefined {
    return BUILT_IN_MODEL_BY_ID.get(modelId) ?? models.getRecord(modelId);
  }

  async function getModelUri(modelId: string): Promise<string | null> {
    const model = getModel(modelId);
    if (!model) return null;
    if (model.source === 'builtin') return fileStore.getAssetUri(model.modelAsset);
    return (await fileStore.hasFile(model.filePath)) ? fileStore.getUri(model.filePath) : null;
  }

  function canImportModel(): boolean {
    const importCount = countImportedModels(models.getRecords());
    return !entitlement.hasFreeLimits() || importCount < FREE_IMPORT_LIMIT;
  }

  function getUniqueName(name: string, modelId: string): string {
    const otherModels = models.getRecords().filter((model) => model.id !== modelId);
    const existingNames = [...BUILT_IN_MODELS, ...otherModels].map((model) => model.name);
    return createUniqueName(normalizeName(name) || DEFAULT_MODEL_NAME, existingNames);
  }

  function writeNewModel(
    name: string,
    source: UserModel['source'],
    staged: StagedModel,
  ): Promise<UserModel> {
    if (source === 'captured' && !entitlement.hasProFeatures()) {
      throw new AppError('proRequired', 'source "captured" requires Pro');
    }
    if (source === 'imported' && !canImportModel()) throw createImportLimitError();
    const id = createId();
    return models.writeRecord(id, (attachFile) =>
      createUserModel({ id, name: getUniqueName(name, id), source }, staged, attachFile),
    );
  }

  function writeChanges(modelId: string, changes: Partial<UserModel>): Promise<UserModel> {
    return models.writeRecord(modelId, () => ({ ...models.requireRecord(modelId), ...changes }));
  }

  function writeName(modelId: string, name: string): Promise<UserModel> {
    const userDetail = getNameLengthError(name);
    if (userDetail !== null) {
      throw new AppError('invalidName', `name "${name}" has an invalid length`, { userDetail });
    }
    return writeChanges(modelId, { name: getUniqueName(name, modelId) });
  }

  async function writeClips(modelId: string, clips: AnimationClip[]): Promise<UserModel> {
    const previousModel = models.requireRecord(modelId);
    const model = await writeChanges(modelId, { clips });
    await updateClipReferences(spaces, previousModel, clips);
    await updateClipReferences(drafts, previousModel, clips);
    return model;
  }

  return {
    subscribe: models.subscribe,
    getModels: createCachedGetter(models, () => [
      ...BUILT_IN_MODELS,
      ...sortNewestFirst(models.getRecords(), (model) => model.createdAt),
    ]),
    getModel,
    getModelUri,
    getUsage: (modelId) => countPlacements(modelId, spaces.getRecords(), drafts.getRecords()),
    canImportModel,

    addModel: (name, source, staged) =>
      runMutation(
        () => writeNewModel(name, source, staged),
        [staged.fileUri, staged.thumbnailUri, staged.splat?.cacheUri],
      ),
    renameModel: (modelId, name) => runMutation(() => writeName(modelId, name)),
    setUnitScale: (modelId, unitScale) => runMutation(() => writeChanges(modelId, { unitScale })),
    setClips: (modelId, clips) => runMutation(() => writeClips(modelId, clips)),
    deleteModel: (modelId) => runMutation(() => models.deleteRecords([modelId])),
  };
}
