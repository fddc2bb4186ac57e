import {
  BYTE_OFFSETS,
  createColumnViews,
  FLOAT_OFFSETS,
  MAX_FLOAT32,
  ROW_WORD_LENGTH,
} from '../splatRows';
import type { PlyTable } from './plyTable';

/** The columns that encodeRows reads, in order. scale_2 follows them, except in a 2DGS file. */
export const REQUIRED_PROPERTY_NAMES = [
  ...['x', 'y', 'z'],
  ...['f_dc_0', 'f_dc_1', 'f_dc_2', 'opacity'],
  ...['rot_0', 'rot_1', 'rot_2', 'rot_3'],
  ...['scale_0', 'scale_1'],
];

/**
 * Writes the valid records to `rowBuffer` and returns the part that it filled. Every call and
 * operator costs an interpreter time, so the loop calls no helper, and the scales stay logarithmic.
 */
export function encodeRows(
  { columns, recordCount, stride }: PlyTable,
  rowBuffer: Uint8Array,
): Uint8Array {
  const [inX, inY, inZ, inRed, inGreen, inBlue, inOpacity, inQw, inQx, inQy, inQz] = columns;
  const [inScaleX, inScaleY, inScaleZ] = columns.slice(11);
  const floatColumns = createColumnViews(Float32Array, rowBuffer, FLOAT_OFFSETS);
  const byteColumns = createColumnViews(Uint8ClampedArray, rowBuffer, BYTE_OFFSETS);
  const [outX, outY, outZ, outScaleX, outScaleY, outScaleZ] = floatColumns;
  const [outRed, outGreen, outBlue, outOpacity, outQw, outQx, outQy, outQz] = byteColumns;
  const { exp, sqrt } = Math;
  // The range of a byte times the degree-0 spherical harmonic.
  const colorScale = 255 / (2 * sqrt(Math.PI));
  const endOffset = recordCount * stride;
  let wordOffset = 0;

  for (let offset = 0; offset < endOffset; offset += stride) {
    const x = inX[offset];
    const y = inY[offset];
    const z = inZ[offset];
    const scaleX = inScaleX[offset];
    const scaleY = inScaleY[offset];
    const scaleZ = inScaleZ ? inScaleZ[offset] : -Infinity;
    const red = inRed[offset];
    const green = inGreen[offset];
    const blue = inBlue[offset];
    const opacity = 255 / (1 + exp(-inOpacity[offset]));
    const qw = inQw[offset];
    const qx = inQx[offset];
    const qy = inQy[offset];
    const qz = inQz[offset];
    const quaternionLength = sqrt(qw * qw + qx * qx + qy * qy + qz * qz);

    // NaN propagates through a sum and fails the comparison. A log scale of -Infinity passes.
    const fieldSum = x + y + z + red + green + blue + opacity + quaternionLength;
    const isValid = fieldSum * fieldSum + scaleX + scaleY + scaleZ < MAX_FLOAT32;
    if (!isValid) continue;

    outX[wordOffset] = x;
    outY[wordOffset] = y;
    outZ[wordOffset] = z;
    outScaleX[wordOffset] = scaleX;
    outScaleY[wordOffset] = scaleY;
    outScaleZ[wordOffset] = scaleZ;
    const byteOffset = wordOffset * 4;
    outRed[byteOffset] = 127.5 + red * colorScale;
    outGreen[byteOffset] = 127.5 + green * colorScale;
    outBlue[byteOffset] = 127.5 + blue * colorScale;
    outOpacity[byteOffset] = opacity;
    const quaternionScale = 128 / (quaternionLength || 1);
    outQw[byteOffset] = 128 + qw * quaternionScale;
    outQx[byteOffset] = 128 + qx * quaternionScale;
    outQy[byteOffset] = 128 + qy * quaternionScale;
    outQz[byteOffset] = 128 + qz * quaternionScale;
    wordOffset += ROW_WORD_LENGTH;
  }
  return rowBuffer.subarray(0, wordOffset * 4);
}
