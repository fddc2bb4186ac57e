/** A .splat file has no header: it is the rows of splatRows.ts, with linear scales. */
import type { ByteReader } from '@/types/fileStore';
import type { SplatSource } from '@/types/splat';

import { hasPlySignature } from './ply/plyHeader';
import { readRecordChunks, readRecords } from './recordChunks';
import { createSplatError } from './splatErrors';
import { countRows, dropInvalidRows, ROTATION_BYTE_OFFSET, ROW_BYTE_LENGTH } from './splatRows';

const PROBE_ROW_COUNT = 1024;
/** Quantizing a unit quaternion to bytes changes its length by less than 0.016. */
const QUATERNION_LENGTH_TOLERANCE = 0.03;
/** About 7% of random rows hold a unit quaternion. */
const MIN_UNIT_QUATERNION_FRACTION = 0.5;

export async function openDotSplatSource(reader: ByteReader): Promise<SplatSource> {
  const recordCount = Math.floor(reader.sizeBytes / ROW_BYTE_LENGTH);
  const range = { byteOffset: 0, recordByteLength: ROW_BYTE_LENGTH, recordCount };
  requireSplatContent(await readRecords(reader, range, 0, Math.min(recordCount, PROBE_ROW_COUNT)));
  if (reader.sizeBytes % ROW_BYTE_LENGTH !== 0) {
    throw createSplatError(
      'truncated',
      `sizeBytes ${reader.sizeBytes} is not a multiple of ${ROW_BYTE_LENGTH}`,
    );
  }
  return {
    declaredCount: recordCount,
    scaleEncoding: 'linear',
    readRows: (consumeRows) =>
      readRecordChunks(reader, range, (rows, _, endIndex) =>
        consumeRows(dropInvalidRows(rows), endIndex / recordCount),
      ),
  };
}

/** Without a signature, unit quaternions are what tells the format from other bytes. */
function requireSplatContent(rows: Uint8Array): void {
  if (hasPlySignature(rows)) throw createSplatError('plyNamedSplat', 'file starts with "ply"');
  if (rows.every((byte) => byte < 128)) throw createSplatError('notSplat', 'file is ASCII text');
  let unitCount = 0;
  for (let offset = ROTATION_BYTE_OFFSET; offset < rows.length; offset += ROW_BYTE_LENGTH) {
    const components = [0, 1, 2, 3].map((index) => (rows[offset + index] - 128) / 128);
    if (Math.abs(Math.hypot(...components) - 1) <= QUATERNION_LENGTH_TOLERANCE) unitCount += 1;
  }
  if (unitCount < countRows(rows) * MIN_UNIT_QUATERNION_FRACTION) {
    throw createSplatError(
      'notSplat',
      `${unitCount} of ${countRows(rows)} probed rows hold a unit quaternion`,
    );
  }
}
