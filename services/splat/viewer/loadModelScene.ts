import { MAX_RENDERED_SPLAT_COUNT } from '@/config/limits';
import type { FileStore } from '@/types/fileStore';
import type { Model } from '@/types/model';
import type { SplatScene } from '@/types/splat';

import { createSplatError } from '../splatErrors';
import { readSplatFile, type SplatFile } from '../splatFile';
import { readSplatScene } from '../splatScene';
import { throttleProgress } from '../throttleProgress';
import { createTimeSlicer, LOADING_SLICE_DURATION_MS } from '../timeSlicer';

/** A built-in scene needs no cache: a .splat file already has the cache's rows. */
async function findSceneFile(fileStore: FileStore, model: Model): Promise<SplatFile> {
  if (model.source === 'builtin') {
    return { uri: await fileStore.getAssetUri(model.modelAsset), format: 'splat' };
  }
  if (!model.splat || !(await fileStore.hasFile(model.splat.cachePath))) {
    throw createSplatError('unreadableCache', `model ${model.id} has no cache file`);
  }
  return { uri: fileStore.getUri(model.splat.cachePath), format: 'cache' };
}

export async function loadModelScene(
  fileStore: FileStore,
  model: Model,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<SplatScene> {
  return readSplatFile(fileStore, await findSceneFile(fileStore, model), (source) =>
    readSplatScene(source, {
      maxCount: MAX_RENDERED_SPLAT_COUNT,
      slicer: createTimeSlicer(LOADING_SLICE_DURATION_MS, signal),
      onProgress: throttleProgress(onProgress),
    }),
  );
}
