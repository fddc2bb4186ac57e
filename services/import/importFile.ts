import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { stageUsdzModel } from '@/services/usdz/stageUsdzModel';
import type { ExternalFile } from '@/types/externalFiles';
import type { UserModel } from '@/types/model';
import type { AppServices } from '@/types/services/appServices';
import type { StagedModel, StagingRequest } from '@/types/stagedModel';
import { AppError } from '@/utils/appError';
import { throwIfCancelled } from '@/utils/cancellation';
import { getModelName } from '@/utils/modelFileNames';

import { checkImportableFile } from './checkImportableFile';

export interface ImportOptions extends Pick<StagingRequest, 'onProgress' | 'signal'> {
  /** Called at the free limit. The import continues if a slot is available once it resolves. */
  requestUpgrade(): Promise<unknown>;
}

// The file is already on the device and is moved, so an import writes only its derived files.
const MAX_THUMBNAIL_BYTES = 1_000_000;
const MAX_SPLAT_CACHE_BYTES = 32_000_000;

async function stageModel(
  services: AppServices,
  request: StagingRequest,
  sizeBytes: number,
): Promise<StagedModel> {
  const isUsdz = request.extension === 'usdz';
  const cacheBytes = isUsdz ? 0 : Math.min(sizeBytes, MAX_SPLAT_CACHE_BYTES);
  await services.storage.requireAvailableBytes(MAX_THUMBNAIL_BYTES + cacheBytes);
  return stageUsdzModel(services, request);
}

/** Takes over `file`: it becomes an imported model, or it is deleted and the call rejects. */
export async function importFile(
  services: AppServices,
  file: ExternalFile,
  { onProgress, signal, requestUpgrade }: ImportOptions,
): Promise<UserModel> {
  const { models, fileStore } = services;
  try {
    throwIfCancelled(signal);
    const extension = checkImportableFile(file);

    if (!models.canImportModel()) await requestUpgrade();
    if (!models.canImportModel()) {
      throw new AppError('importLimit', `FREE_IMPORT_LIMIT ${FREE_IMPORT_LIMIT} is reached`);
    }

    const request = { fileUri: file.uri, extension, onProgress, signal };
    const stagedModel = await stageModel(services, request, file.sizeBytes);
    return await models.addModel(getModelName(file.fileName), 'imported', stagedModel);
  } catch (error) {
    await fileStore.deleteTemporaryEntry(file.uri);
    throw error;
  }
}
