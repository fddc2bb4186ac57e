import type { PositionColumns, SplatScene, SplatSource } from '@/types/splat';

import { computeSceneBounds } from './splatBounds';
import {
  countRows,
  getFloatView,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
  selectRows,
  SPLATS_PER_TEXTURE_ROW,
} from './splatRows';
import type { TimeSlicer } from './timeSlicer';

export interface SceneReadOptions {
  /** A source with more splats is sampled evenly. */
  maxCount: number;
  slicer: TimeSlicer;
  onProgress?(fraction: number): void;
}

export async function readSplatScene(
  source: SplatSource,
  { maxCount, slicer, onProgress }: SceneReadOptions,
): Promise<SplatScene> {
  const sampleStride = Math.ceil(source.declaredCount / maxCount);
  const capacity = Math.ceil(source.declaredCount / sampleStride);
  const textureRowCount = Math.ceil(capacity / SPLATS_PER_TEXTURE_ROW);
  const rows = new Uint8Array(textureRowCount * SPLATS_PER_TEXTURE_ROW * ROW_BYTE_LENGTH);
  const columns = createPositionColumns(capacity);
  let sourceIndex = 0;
  let splatCount = 0;

  await source.readRows((chunk, progress) => {
    const sampledRows = sampleRows(chunk, splatCount * sampleStride - sourceIndex, sampleStride);
    rows.set(sampledRows, splatCount * ROW_BYTE_LENGTH);
    copyPositions(sampledRows, columns, splatCount);
    sourceIndex += countRows(chunk);
    splatCount += countRows(sampledRows);
    onProgress?.(progress);
    return slicer.yieldIfDue();
  });

  const positions = truncatePositionColumns(columns, splatCount);
  const sceneBounds = await computeSceneBounds(positions, slicer);
  return { splatCount, scaleEncoding: source.scaleEncoding, rows, positions, ...sceneBounds };
}

export function createPositionColumns(count: number): PositionColumns {
  return [new Float32Array(count), new Float32Array(count), new Float32Array(count)];
}

export function truncatePositionColumns(
  [x, y, z]: PositionColumns,
  count: number,
): PositionColumns {
  return [x.subarray(0, count), y.subarray(0, count), z.subarray(0, count)];
}

function sampleRows(rows: Uint8Array, startIndex: number, stride: number): Uint8Array {
  if (stride === 1) return rows;
  const rowCount = countRows(rows);
  const indices: number[] = [];
  for (let index = startIndex; index < rowCount; index += stride) indices.push(index);
  return selectRows(rows, indices);
}

function copyPositions(rows: Uint8Array, [x, y, z]: PositionColumns, startIndex: number): void {
  const floats = getFloatView(rows);
  const floatCount = floats.length;
  let index = startIndex;
  for (let offset = 0; offset < floatCount; offset += ROW_WORD_LENGTH) {
    x[index] = floats[offset];
    y[index] = floats[offset + 1];
    z[index] = floats[offset + 2];
    index += 1;
  }
}
