import type { Vector3 } from '@/types/geometry';
import type { PlatformServices } from '@/types/platformServices';
import type { StagedModel, StagingRequest } from '@/types/stagedModel';
import { AppError } from '@/utils/appError';
import { throwIfCancelled } from '@/utils/cancellation';

import { createUsdzError } from './usdzErrors';
import { validateUsdzFile } from './validateUsdzFile';

type UsdzStagingServices = Pick<PlatformServices, 'fileStore' | 'modelInspector'>;

/** The native steps report no progress of their own; loading takes most of the time. */
const PROGRESS_AFTER_STEP = { validation: 0.15, inspection: 0.75, thumbnail: 1 };

function checkBounds(boundsMeters: Vector3): void {
  const areSidesValid = boundsMeters.every((side) => Number.isFinite(side) && side >= 0);
  if (!areSidesValid || Math.max(...boundsMeters) === 0) {
    throw createUsdzError('noGeometry', `boundsMeters [${boundsMeters.join(', ')}] is empty`);
  }
}

/** Returns null on failure: a model without a thumbnail can still be placed. */
async function createThumbnail(
  { fileStore, modelInspector }: UsdzStagingServices,
  fileUri: string,
): Promise<string | null> {
  const thumbnailUri = fileStore.createTemporaryUri('png');
  try {
    await modelInspector.writeThumbnail(fileUri, thumbnailUri);
    return thumbnailUri;
  } catch {
    await fileStore.deleteTemporaryEntry(thumbnailUri);
    return null;
  }
}

/** Validates and loads a USDZ file. Rejects with 'unreadableModel' or 'cancelled'. */
export async function stageUsdzModel(
  services: UsdzStagingServices,
  { fileUri, onProgress, signal }: StagingRequest,
): Promise<StagedModel> {
  const { fileStore, modelInspector } = services;
  if (!modelInspector.isSupported) {
    throw new AppError('unreadableModel', 'modelInspector.isSupported is false', {
      userDetail: 'Importing USDZ models needs an iPhone or iPad.',
    });
  }

  const { fileSizeBytes } = await validateUsdzFile(fileStore, fileUri);
  throwIfCancelled(signal);
  onProgress(PROGRESS_AFTER_STEP.validation);

  const { boundsMeters, timelines } = await modelInspector.inspectModel(fileUri);
  throwIfCancelled(signal);
  checkBounds(boundsMeters);
  onProgress(PROGRESS_AFTER_STEP.inspection);

  const thumbnailUri = await createThumbnail(services, fileUri);
  if (signal.aborted && thumbnailUri !== null) await fileStore.deleteTemporaryEntry(thumbnailUri);
  throwIfCancelled(signal);
  onProgress(PROGRESS_AFTER_STEP.thumbnail);

  return {
    fileUri,
    extension: 'usdz',
    fileSizeBytes,
    thumbnailUri,
    boundsMeters,
    timelines,
    splat: null,
  };
}
