import type { ByteReader, FileStore } from '@/types/fileStore';

import { checkRootLayer } from './rootLayer';
import { createUsdzError } from './usdzErrors';
import { readEntryDataRange, readZipEntries } from './zipArchive';

const LAYER_NAME_PATTERN = /\.usd[ac]?$/i;

async function checkPackage(reader: ByteReader): Promise<void> {
  if (reader.sizeBytes === 0) throw createUsdzError('empty', 'sizeBytes is 0');

  const entries = await readZipEntries(reader);
  const layers = entries.filter((entry) => LAYER_NAME_PATTERN.test(entry.name));
  if (layers.length === 0) {
    throw createUsdzError('notUsdz', `None of ${entries.length} entries is a USD layer`);
  }

  const compressedEntry = entries.find((entry) => entry.isCompressed);
  if (compressedEntry) {
    throw createUsdzError('compressed', `Entry "${compressedEntry.name}" is compressed`);
  }

  const rootLayer = layers.find((layer) => layer.localHeaderOffset === 0);
  if (!rootLayer) throw createUsdzError('notUsdz', 'The entry at byteOffset 0 is not a USD layer');
  await checkRootLayer(reader, await readEntryDataRange(reader, rootLayer));
}

/**
 * Rejects with 'unreadableModel' unless the file is a complete, uncompressed zip archive whose
 * first entry is a USD layer. It reads under 1 MB, whatever the file's size.
 */
export async function validateUsdzFile(
  fileStore: Pick<FileStore, 'openReader'>,
  fileUri: string,
): Promise<{ fileSizeBytes: number }> {
  const reader = await fileStore.openReader(fileUri);
  try {
    await checkPackage(reader);
    return { fileSizeBytes: reader.sizeBytes };
  } finally {
    reader.close();
  }
}
