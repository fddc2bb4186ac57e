/**
 * The stored cache file: a header of four little-endian uint32 (signature, version, scale
 * encoding, zero), then the rows of splatRows.ts. Every release must open every earlier version.
 */
import type { ByteReader, ByteWriter } from '@/types/fileStore';
import type { ScaleEncoding, SplatSource } from '@/types/splat';

import { readRecordChunks } from './recordChunks';
import { createSplatError } from './splatErrors';
import { countRows, getWordView, ROW_BYTE_LENGTH } from './splatRows';
import { createVisibilityFilter } from './visibilityFilter';

/** The bytes "RTGS". */
const SIGNATURE = 0x53475452;
const VERSION = 1;
const HEADER_BYTE_LENGTH = 16;
/** The header stores an index into this list. */
const SCALE_ENCODINGS: ScaleEncoding[] = ['linear', 'logarithmic'];

export interface CacheCounts {
  /** Valid splats in the source. */
  splatCount: number;
  /** Splats in the cache. */
  renderedSplatCount: number;
}

/** Writes the valid rows of `source`, or the `maxCount` most visible ones if there are more. */
export async function writeSplatCache(
  source: SplatSource,
  writer: ByteWriter,
  maxCount: number,
  reportProgress: (progress: number) => Promise<void>,
): Promise<CacheCounts> {
  const filterRows =
    source.declaredCount > maxCount
      ? await createVisibilityFilter(source, maxCount, (progress) => reportProgress(progress / 2))
      : null;

  const encodingIndex = SCALE_ENCODINGS.indexOf(source.scaleEncoding);
  const header = Uint32Array.of(SIGNATURE, VERSION, encodingIndex, 0);
  await writer.appendBytes(new Uint8Array(header.buffer));

  const counts = { splatCount: 0, renderedSplatCount: 0 };
  await source.readRows(async (rows, progress) => {
    const keptRows = filterRows ? filterRows(rows) : rows;
    counts.splatCount += countRows(rows);
    counts.renderedSplatCount += countRows(keptRows);
    if (keptRows.length > 0) await writer.appendBytes(keptRows);
    await reportProgress(filterRows ? (1 + progress) / 2 : progress);
  });
  if (counts.splatCount === 0) {
    throw createSplatError('empty', `none of ${source.declaredCount} rows is valid`);
  }
  return counts;
}

export async function openCacheSource(reader: ByteReader): Promise<SplatSource> {
  const recordCount = (reader.sizeBytes - HEADER_BYTE_LENGTH) / ROW_BYTE_LENGTH;
  if (!Number.isInteger(recordCount) || recordCount < 1) {
    throw createSplatError('unreadableCache', `sizeBytes ${reader.sizeBytes} holds no whole rows`);
  }
  const headerBytes = new Uint8Array(await reader.readBytes(0, HEADER_BYTE_LENGTH));
  const [signature, version, encodingIndex] = getWordView(headerBytes);
  const scaleEncoding = SCALE_ENCODINGS[encodingIndex];
  if (signature !== SIGNATURE || version !== VERSION || !scaleEncoding) {
    throw createSplatError(
      'unreadableCache',
      `unsupported signature ${signature}, version ${version} or encoding ${encodingIndex}`,
    );
  }
  const range = { byteOffset: HEADER_BYTE_LENGTH, recordByteLength: ROW_BYTE_LENGTH, recordCount };
  return {
    declaredCount: recordCount,
    scaleEncoding,
    readRows: (consumeRows) =>
      readRecordChunks(reader, range, (rows, _, endIndex) =>
        consumeRows(rows, endIndex / recordCount),
      ),
  };
}
