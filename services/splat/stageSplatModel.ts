import { MAX_RENDERED_SPLAT_COUNT } from '@/config/limits';
import type { ByteWriter, FileStore } from '@/types/fileStore';
import type { StagedModel, StagingRequest } from '@/types/stagedModel';

import { getBoundsCenter, getBoundsSize } from './splatBounds';
import { type CacheCounts, writeSplatCache } from './splatCache';
import { readSplatFile } from './splatFile';
import { readSplatScene } from './splatScene';
import { throttleProgress } from './throttleProgress';
import { MAX_THUMBNAIL_SPLAT_COUNT, renderSplatThumbnail } from './thumbnail/splatThumbnail';
import { createTimeSlicer, LOADING_SLICE_DURATION_MS, type TimeSlicer } from './timeSlicer';

export type SplatFileStore = Pick<
  FileStore,
  'createTemporaryUri' | 'deleteTemporaryEntry' | 'openReader' | 'openWriter'
>;

const PROGRESS_AFTER_CACHE = 0.8;
const PROGRESS_AFTER_BOUNDS = 0.9;

/** Converts a .ply or .splat file to a cache, and measures and draws the scene from that cache. */
export async function stageSplatModel(
  fileStore: SplatFileStore,
  request: StagingRequest,
): Promise<StagedModel> {
  const slicer = createTimeSlicer(LOADING_SLICE_DURATION_MS, request.signal);
  const cacheUri = fileStore.createTemporaryUri('bin');
  const thumbnailUri = fileStore.createTemporaryUri('png');
  try {
    const { fileSizeBytes, ...counts } = await convertToCache(fileStore, request, cacheUri, slicer);
    const scene = await readSplatFile(fileStore, { uri: cacheUri, format: 'cache' }, (source) =>
      readSplatScene(source, { maxCount: MAX_THUMBNAIL_SPLAT_COUNT, slicer }),
    );
    request.onProgress(PROGRESS_AFTER_BOUNDS);
    const pngParts = await renderSplatThumbnail(scene, slicer);
    await writeFile(fileStore, thumbnailUri, async (writer) => {
      for (const part of pngParts) await writer.appendBytes(part);
    });
    request.onProgress(1);
    return {
      fileUri: request.fileUri,
      extension: request.extension,
      fileSizeBytes,
      thumbnailUri,
      boundsMeters: getBoundsSize(scene.bounds),
      timelines: [],
      splat: { cacheUri, ...counts, center: getBoundsCenter(scene.bounds) },
    };
  } catch (error) {
    await fileStore.deleteTemporaryEntry(cacheUri);
    await fileStore.deleteTemporaryEntry(thumbnailUri);
    throw error;
  }
}

function convertToCache(
  fileStore: SplatFileStore,
  request: StagingRequest,
  cacheUri: string,
  slicer: TimeSlicer,
): Promise<CacheCounts & { fileSizeBytes: number }> {
  const reportProgress = throttleProgress(request.onProgress);
  const format = request.extension === 'ply' ? 'ply' : 'splat';
  return readSplatFile(fileStore, { uri: request.fileUri, format }, async (source, sizeBytes) => {
    const counts = await writeFile(fileStore, cacheUri, (writer) =>
      writeSplatCache(source, writer, MAX_RENDERED_SPLAT_COUNT, (progress) => {
        reportProgress(progress * PROGRESS_AFTER_CACHE);
        return slicer.yieldIfDue();
      }),
    );
    return { ...counts, fileSizeBytes: sizeBytes };
  });
}

async function writeFile<Result>(
  fileStore: SplatFileStore,
  uri: string,
  writeContent: (writer: ByteWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await fileStore.openWriter(uri);
  try {
    return await writeContent(writer);
  } finally {
    writer.close();
  }
}
