import type { ByteReader } from '@/types/fileStore';
import type { RowConsumer, SplatSource } from '@/types/splat';

import { MAX_CHUNK_RECORD_COUNT, readRecordChunks } from '../recordChunks';
import { ROW_BYTE_LENGTH } from '../splatRows';
import { readAsciiTables } from './plyAscii';
import { decodeBinaryTable, getElementRange } from './plyBinary';
import type { PlyElement, PlyHeader } from './plyHeader';
import { encodeRows, REQUIRED_PROPERTY_NAMES } from './plyRowEncoder';
import { findPropertyIndices, FLOAT_TYPES, hasProperty, type PlyTable } from './plyTable';

/** Opens the layout of 3D Gaussian Splatting, or of 2DGS, which has no scale_2. */
export function openStandardPly(
  reader: ByteReader,
  header: PlyHeader,
  vertices: PlyElement,
): SplatSource {
  const names = REQUIRED_PROPERTY_NAMES.concat(hasProperty(vertices, 'scale_2') ? 'scale_2' : []);
  const propertyIndices = findPropertyIndices(vertices, names, FLOAT_TYPES);

  async function readRows(consumeRows: RowConsumer): Promise<void> {
    const rowBuffer = new Uint8Array(MAX_CHUNK_RECORD_COUNT * ROW_BYTE_LENGTH);
    const consumeTable = (table: PlyTable, progress: number): Promise<void> =>
      consumeRows(encodeRows(table, rowBuffer), progress);

    if (header.format === 'ascii') {
      await readAsciiTables(reader, header, vertices, propertyIndices, consumeTable);
      return;
    }
    await readRecordChunks(reader, getElementRange(header, vertices), (bytes, _, endIndex) =>
      consumeTable(
        decodeBinaryTable(bytes, header, vertices, propertyIndices),
        endIndex / vertices.recordCount,
      ),
    );
  }

  return { declaredCount: vertices.recordCount, scaleEncoding: 'logarithmic', readRows };
}
