import { MAX_RENDERED_SPLAT_COUNT } from '@/config/limits';
import { createImportLimitError } from '@/services/models/importLimit';
import { ROW_BYTE_LENGTH } from '@/services/splat/splatRows';
import { stageSplatModel } from '@/services/splat/stageSplatModel';
import { stageUsdzModel } from '@/services/usdz/stageUsdzModel';
import type { ExternalFile } from '@/types/externalFiles';
import type { UserModel } from '@/types/model';
import type { AppServices } from '@/types/services/appServices';
import type { StagedModel, StagingRequest } from '@/types/stagedModel';
import { throwIfCancelled } from '@/utils/cancellation';
import { getModelName } from '@/utils/modelFileNames';

import { checkImportableFile } from './checkImportableFile';

export interface ImportOptions extends Pick<StagingRequest, 'onProgress' | 'signal'> {
  /** Called at the free limit. The import continues if a slot is available once it resolves. */
  requestUpgrade(): Promise<unknown>;
}

// The file is already on the device and is moved, so an import writes only its derived files.
const MAX_THUMBNAIL_BYTES = 1_000_000;
const MAX_SPLAT_CACHE_BYTES = MAX_RENDERED_SPLAT_COUNT * ROW_BYTE_LENGTH;

async function stageModel(services: AppServices, request: StagingRequest): Promise<StagedModel> {
  const isUsdz = request.extension === 'usdz';
  const cacheBytes = isUsdz ? 0 : MAX_SPLAT_CACHE_BYTES;
  await services.storage.requireAvailableBytes(MAX_THUMBNAIL_BYTES + cacheBytes);
  return isUsdz ? stageUsdzModel(services, request) : stageSplatModel(services.fileStore, request);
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
    if (!models.canImportModel()) throw createImportLimitError();

    const request = { fileUri: file.uri, extension, onProgress, signal };
    const stagedModel = await stageModel(services, request);
    return await models.addModel(getModelName(file.fileName), 'imported', stagedModel);
  } catch (error) {
    await fileStore.deleteTemporaryEntry(file.uri);
    throw error;
  }
}
