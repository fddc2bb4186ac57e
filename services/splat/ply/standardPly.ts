import type { ByteReader } from '@/types/fileStore';
import type { RowConsumer, SplatSource } from '@/types/splat';

import { MAX_CHUNK_RECORD_COUNT, readRecordChunks } from '../recordChunks';
import {
  getClampedView,
  getFloatView,
  MAX_FLOAT32,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
} from '../splatRows';
import { readAsciiTables } from './plyAscii';
import { decodeBinaryTable, getElementRange } from './plyBinary';
import type { PlyElement, PlyHeader } from './plyHeader';
import { findPropertyIndices, FLOAT_TYPES, hasProperty, type PlyTable } from './plyTable';

/** In the order in which encodeRows reads its columns. */
const REQUIRED_PROPERTY_NAMES = [
  ...['x', 'y', 'z'],
  ...['f_dc_0', 'f_dc_1', 'f_dc_2', 'opacity'],
  ...['rot_0', 'rot_1', 'rot_2', 'rot_3'],
  ...['scale_0', 'scale_1'],
];

/** The degree-0 spherical harmonic, 1 / (2 * sqrt(pi)), times the range of a byte. */
const COLOR_BYTES_PER_COEFFICIENT = 0.28209479177387814 * 255;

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

/**
 * Writes the valid records to `rowBuffer` and returns the part that it filled. Hermes does not
 * inline calls, so this loop is one function, and the scales stay logarithmic for the shader.
 */
function encodeRows({ values, stride, columns }: PlyTable, rowBuffer: Uint8Array): Uint8Array {
  const { exp, sqrt } = Math;
  const [xColumn, yColumn, zColumn, redColumn, greenColumn, blueColumn, opacityColumn] = columns;
  const [qwColumn, qxColumn, qyColumn, qzColumn] = columns.slice(7);
  const [scaleXColumn, scaleYColumn, scaleZColumn] = columns.slice(11);
  const isFlat = scaleZColumn === undefined;
  const floats = getFloatView(rowBuffer);
  const bytes = getClampedView(rowBuffer);
  const valueCount = values.length;
  let wordOffset = 0;

  for (let offset = 0; offset < valueCount; offset += stride) {
    const x = values[offset + xColumn];
    const y = values[offset + yColumn];
    const z = values[offset + zColumn];
    const scaleX = values[offset + scaleXColumn];
    const scaleY = values[offset + scaleYColumn];
    const scaleZ = isFlat ? -Infinity : values[offset + scaleZColumn];
    const red = values[offset + redColumn];
    const green = values[offset + greenColumn];
    const blue = values[offset + blueColumn];
    const opacity = 255 / (1 + exp(-values[offset + opacityColumn]));
    const qw = values[offset + qwColumn];
    const qx = values[offset + qxColumn];
    const qy = values[offset + qyColumn];
    const qz = values[offset + qzColumn];
    const quaternionLength = sqrt(qw * qw + qx * qx + qy * qy + qz * qz);

    // NaN propagates through a sum and fails the comparison. A log scale of -Infinity passes.
    const isValid =
      x * x + y * y + z * z + quaternionLength + red + green + blue + opacity < MAX_FLOAT32 &&
      scaleX + scaleY + scaleZ < MAX_FLOAT32;
    if (!isValid) continue;

    floats[wordOffset] = x;
    floats[wordOffset + 1] = y;
    floats[wordOffset + 2] = z;
    floats[wordOffset + 3] = scaleX;
    floats[wordOffset + 4] = scaleY;
    floats[wordOffset + 5] = scaleZ;
    const byteOffset = wordOffset * 4;
    bytes[byteOffset + 24] = 127.5 + red * COLOR_BYTES_PER_COEFFICIENT;
    bytes[byteOffset + 25] = 127.5 + green * COLOR_BYTES_PER_COEFFICIENT;
    bytes[byteOffset + 26] = 127.5 + blue * COLOR_BYTES_PER_COEFFICIENT;
    bytes[byteOffset + 27] = opacity;
    const quaternionScale = 128 / (quaternionLength || 1);
    bytes[byteOffset + 28] = 128 + qw * quaternionScale;
    bytes[byteOffset + 29] = 128 + qx * quaternionScale;
    bytes[byteOffset + 30] = 128 + qy * quaternionScale;
    bytes[byteOffset + 31] = 128 + qz * quaternionScale;
    wordOffset += ROW_WORD_LENGTH;
  }
  return rowBuffer.subarray(0, wordOffset * 4);
}
