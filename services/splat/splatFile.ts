import type { FileStore } from '@/types/fileStore';
import type { SplatSource } from '@/types/splat';

import { openDotSplatSource } from './dotSplatSource';
import { openPlySource } from './ply/plySource';
import { openCacheSource } from './splatCache';
import { createSplatError } from './splatErrors';

const OPENER_BY_FORMAT = { ply: openPlySource, splat: openDotSplatSource, cache: openCacheSource };

export interface SplatFile {
  uri: string;
  format: keyof typeof OPENER_BY_FORMAT;
}

/** Keeps the file open until `consumeSource` settles. */
export async function readSplatFile<Result>(
  fileStore: Pick<FileStore, 'openReader'>,
  { uri, format }: SplatFile,
  consumeSource: (source: SplatSource, fileSizeBytes: number) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStore.openReader(uri);
  try {
    if (reader.sizeBytes === 0) throw createSplatError('empty', 'sizeBytes is 0');
    return await consumeSource(await OPENER_BY_FORMAT[format](reader), reader.sizeBytes);
  } finally {
    reader.close();
  }
}
