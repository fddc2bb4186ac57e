/**
 * SuperSplat's compressed PLY. A vertex is four words of normalized integers. They interpolate
 * between the limits in the "chunk" record that each run of 256 vertices shares.
 */
import type { ByteReader } from '@/types/fileStore';
import type { RowConsumer, SplatSource } from '@/types/splat';

import { readRecordChunks, readRecords } from '../recordChunks';
import { createSplatError } from '../splatErrors';
import {
  COLOR_BYTE_OFFSET,
  dropInvalidRows,
  getClampedView,
  getFloatView,
  ROTATION_BYTE_OFFSET,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
  SCALE_WORD_OFFSET,
} from '../splatRows';
import { decodeBinaryTable, getElementRange } from './plyBinary';
import type { PlyElement, PlyHeader } from './plyHeader';
import { findPropertyIndices, FLOAT_TYPES, hasProperty, type PlyTable } from './plyTable';

const VERTICES_PER_LIMIT_RECORD = 256;
const PACKED_NAMES = ['packed_position', 'packed_scale', 'packed_color', 'packed_rotation'];
const POSITION_LIMIT_NAMES = ['min_x', 'min_y', 'min_z', 'max_x', 'max_y', 'max_z'];
const SCALE_LIMIT_NAMES = POSITION_LIMIT_NAMES.map((name) => name.replace('_', '_scale_'));
const COLOR_LIMIT_NAMES = ['min_r', 'min_g', 'min_b', 'max_r', 'max_g', 'max_b'];
/** Older files store no color limits. */
const DEFAULT_COLOR_LIMITS = [0, 0, 0, 1, 1, 1];

/** Each field holds three minimums, then three maximums. */
interface Limits {
  position: number[];
  scale: number[];
  color: number[];
}

export function openCompressedPly(
  reader: ByteReader,
  header: PlyHeader,
  vertices: PlyElement,
): SplatSource {
  const limitElement = findLimitElement(header, vertices.recordCount);
  const colorLimitNames = hasProperty(limitElement, 'min_r') ? COLOR_LIMIT_NAMES : [];
  const limitNames = [...POSITION_LIMIT_NAMES, ...SCALE_LIMIT_NAMES, ...colorLimitNames];
  const limitIndices = findPropertyIndices(limitElement, limitNames, FLOAT_TYPES);
  const limitRange = getElementRange(header, limitElement);
  const packedIndices = findPropertyIndices(vertices, PACKED_NAMES, ['uint32']);
  const vertexRange = getElementRange(header, vertices);

  async function readLimits(startVertexIndex: number, endVertexIndex: number): Promise<Limits[]> {
    const startIndex = Math.floor(startVertexIndex / VERTICES_PER_LIMIT_RECORD);
    const endIndex = Math.ceil(endVertexIndex / VERTICES_PER_LIMIT_RECORD);
    const bytes = await readRecords(reader, limitRange, startIndex, endIndex);
    return parseLimits(decodeBinaryTable(bytes, header, limitElement, limitIndices));
  }

  function readRows(consumeRows: RowConsumer): Promise<void> {
    return readRecordChunks(reader, vertexRange, async (bytes, startIndex, endIndex) => {
      const table = decodeBinaryTable(bytes, header, vertices, packedIndices);
      const limits = await readLimits(startIndex, endIndex);
      const rows = unpackRows(table, limits, startIndex % VERTICES_PER_LIMIT_RECORD);
      await consumeRows(dropInvalidRows(rows), endIndex / vertices.recordCount);
    });
  }

  return { declaredCount: vertices.recordCount, scaleEncoding: 'logarithmic', readRows };
}

function findLimitElement(header: PlyHeader, vertexCount: number): PlyElement {
  const element = header.elements.find(({ name }) => name === 'chunk');
  const requiredCount = Math.ceil(vertexCount / VERTICES_PER_LIMIT_RECORD);
  if (header.format === 'ascii' || !element || element.recordCount < requiredCount) {
    throw createSplatError(
      'damaged',
      `vertexCount ${vertexCount} requires ${requiredCount} binary chunk records`,
    );
  }
  return element;
}

function parseLimits({ columns, recordCount, stride }: PlyTable): Limits[] {
  return Array.from({ length: recordCount }, (_, recordIndex) => {
    const record = columns.map((column) => column[recordIndex * stride]);
    return {
      position: record.slice(0, 6),
      scale: record.slice(6, 12),
      color: record.length > 12 ? record.slice(12) : DEFAULT_COLOR_LIMITS,
    };
  });
}

/** `runOffset` is the first vertex's index within the run that `limits[0]` covers. */
function unpackRows(table: PlyTable, limits: Limits[], runOffset: number): Uint8Array {
  const { recordCount, stride } = table;
  const [positionColumn, scaleColumn, colorColumn, rotationColumn] = table.columns;
  const rows = new Uint8Array(recordCount * ROW_BYTE_LENGTH);
  const floats = getFloatView(rows);
  const bytes = getClampedView(rows);
  for (let index = 0; index < recordCount; index += 1) {
    const limitIndex = Math.floor((runOffset + index) / VERTICES_PER_LIMIT_RECORD);
    const { position, scale, color } = limits[limitIndex];
    const offset = index * stride;
    const wordOffset = index * ROW_WORD_LENGTH;
    const byteOffset = index * ROW_BYTE_LENGTH;
    unpackVector(positionColumn[offset], position, floats, wordOffset);
    unpackVector(scaleColumn[offset], scale, floats, wordOffset + SCALE_WORD_OFFSET);
    unpackColor(colorColumn[offset], color, bytes, byteOffset + COLOR_BYTE_OFFSET);
    unpackRotation(rotationColumn[offset], bytes, byteOffset + ROTATION_BYTE_OFFSET);
  }
  return rows;
}

function interpolateLimits(limits: number[], axis: number, fraction: number): number {
  return limits[axis] * (1 - fraction) + limits[axis + 3] * fraction;
}

/** From the high bits: x in 11, y in 10 and z in 11. */
function unpackVector(word: number, limits: number[], output: Float32Array, offset: number): void {
  output[offset] = interpolateLimits(limits, 0, (word >>> 21) / 2047);
  output[offset + 1] = interpolateLimits(limits, 1, ((word >>> 11) & 1023) / 1023);
  output[offset + 2] = interpolateLimits(limits, 2, (word & 2047) / 2047);
}

/** From the high bits: red, green, blue and opacity in 8 each. */
function unpackColor(
  word: number,
  limits: number[],
  output: Uint8ClampedArray,
  offset: number,
): void {
  output[offset] = 255 * interpolateLimits(limits, 0, (word >>> 24) / 255);
  output[offset + 1] = 255 * interpolateLimits(limits, 1, ((word >>> 16) & 255) / 255);
  output[offset + 2] = 255 * interpolateLimits(limits, 2, ((word >>> 8) & 255) / 255);
  output[offset + 3] = word & 255;
}

/** From the high bits: the largest component's index in 2, then the other three in 10 each. */
function unpackRotation(word: number, output: Uint8ClampedArray, offset: number): void {
  const largestIndex = word >>> 30;
  let bitOffset = 20;
  let squareSum = 0;
  for (let index = 0; index < 4; index += 1) {
    if (index === largestIndex) continue;
    const component = (((word >>> bitOffset) & 1023) / 1023 - 0.5) * Math.SQRT2;
    output[offset + index] = 128 + 128 * component;
    squareSum += component * component;
    bitOffset -= 10;
  }
  output[offset + largestIndex] = 128 + 128 * Math.sqrt(Math.max(1 - squareSum, 0));
}
