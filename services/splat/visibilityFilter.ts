/** Selects a large file's most visible splats in two passes, in memory that its size cannot grow. */
import type { ScaleEncoding, SplatSource } from '@/types/splat';

import {
  countRows,
  getFloatView,
  OPACITY_BYTE_OFFSET,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
  SCALE_WORD_OFFSET,
  selectRows,
} from './splatRows';

/** Bins are 1/64 of an octave wide, and cover visibilities from 2^-64 to 2^64. */
const BINS_PER_OCTAVE = 64;
const BIN_COUNT = 128 * BINS_PER_OCTAVE;

export type RowFilter = (rows: Uint8Array) => Uint8Array;

/**
 * Reads `source` once. Applied to each chunk of a second read, the returned filter keeps the
 * `maxCount` most visible rows in file order.
 */
export async function createVisibilityFilter(
  source: SplatSource,
  maxCount: number,
  reportProgress: (progress: number) => Promise<void>,
): Promise<RowFilter> {
  const histogram = new Uint32Array(BIN_COUNT);
  await source.readRows((rows, progress) => {
    const bins = computeVisibilityBins(rows, source.scaleEncoding);
    const rowCount = bins.length;
    for (let index = 0; index < rowCount; index += 1) histogram[bins[index]] += 1;
    return reportProgress(progress);
  });

  const { thresholdBin, tieQuota } = findThreshold(histogram, maxCount);
  const tieCount = histogram[thresholdBin];
  let tieAccumulator = 0;

  // Spreads the quota evenly over the threshold bin: files are often in spatial order.
  function acceptTie(): boolean {
    tieAccumulator += tieQuota;
    if (tieAccumulator < tieCount) return false;
    tieAccumulator -= tieCount;
    return true;
  }

  return (rows) => {
    const keptIndices: number[] = [];
    computeVisibilityBins(rows, source.scaleEncoding).forEach((bin, index) => {
      if (bin > thresholdBin || (bin === thresholdBin && acceptTie())) keptIndices.push(index);
    });
    return selectRows(rows, keptIndices);
  };
}

/** `maxCount` covers every bin above `thresholdBin`, and `tieQuota` rows of that bin. */
function findThreshold(
  histogram: Uint32Array,
  maxCount: number,
): { thresholdBin: number; tieQuota: number } {
  let thresholdBin = BIN_COUNT - 1;
  let tieQuota = maxCount;
  while (thresholdBin > 0 && histogram[thresholdBin] <= tieQuota) {
    tieQuota -= histogram[thresholdBin];
    thresholdBin -= 1;
  }
  return { thresholdBin, tieQuota };
}

/** Visibility is opacity times cross-section area. Volume would rank flat splats last. */
function computeVisibilityBins(rows: Uint8Array, scaleEncoding: ScaleEncoding): Uint16Array {
  const { exp, log2 } = Math;
  const isLogarithmic = scaleEncoding === 'logarithmic';
  const floats = getFloatView(rows);
  const rowCount = countRows(rows);
  const bins = new Uint16Array(rowCount);
  for (let index = 0; index < rowCount; index += 1) {
    const offset = index * ROW_WORD_LENGTH + SCALE_WORD_OFFSET;
    const scaleX = isLogarithmic ? exp(floats[offset]) : floats[offset];
    const scaleY = isLogarithmic ? exp(floats[offset + 1]) : floats[offset + 1];
    const scaleZ = isLogarithmic ? exp(floats[offset + 2]) : floats[offset + 2];
    const area = scaleX * scaleY + scaleY * scaleZ + scaleZ * scaleX;
    const visibility = area * rows[index * ROW_BYTE_LENGTH + OPACITY_BYTE_OFFSET];
    const bin = BIN_COUNT / 2 + BINS_PER_OCTAVE * log2(visibility);
    if (bin > 0) bins[index] = bin < BIN_COUNT ? bin : BIN_COUNT - 1;
  }
  return bins;
}
