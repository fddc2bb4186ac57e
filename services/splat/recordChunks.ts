import type { ByteReader } from '@/types/fileStore';

import { createSplatError } from './splatErrors';

/** Decoding this many records takes a few milliseconds on Hermes. */
export const MAX_CHUNK_RECORD_COUNT = 4096;
const MAX_CHUNK_BYTE_LENGTH = 1024 * 1024;

/** Consecutive fixed-size records in a file. */
export interface RecordRange {
  byteOffset: number;
  recordByteLength: number;
  recordCount: number;
}

/** Returns exactly the requested records, 4-byte aligned. */
export async function readRecords(
  reader: ByteReader,
  range: RecordRange,
  startIndex: number,
  endIndex: number,
): Promise<Uint8Array> {
  const byteOffset = range.byteOffset + startIndex * range.recordByteLength;
  const byteLength = (endIndex - startIndex) * range.recordByteLength;
  const bytes = await reader.readBytes(byteOffset, byteLength);
  if (bytes.byteLength < byteLength) {
    throw createSplatError(
      'truncated',
      `byteOffset ${byteOffset} requires ${byteLength} bytes, got ${bytes.byteLength}`,
    );
  }
  return bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
}

/** Streams `range`. Each chunk holds the records from `startIndex` up to `endIndex`. */
export async function readRecordChunks(
  reader: ByteReader,
  range: RecordRange,
  consumeChunk: (bytes: Uint8Array, startIndex: number, endIndex: number) => Promise<void>,
): Promise<void> {
  const chunkRecordCount = Math.min(
    MAX_CHUNK_RECORD_COUNT,
    Math.ceil(MAX_CHUNK_BYTE_LENGTH / range.recordByteLength),
  );
  for (let startIndex = 0; startIndex < range.recordCount; startIndex += chunkRecordCount) {
    const endIndex = Math.min(startIndex + chunkRecordCount, range.recordCount);
    const bytes = await readRecords(reader, range, startIndex, endIndex);
    await consumeChunk(bytes, startIndex, endIndex);
  }
}
