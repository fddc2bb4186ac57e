import quickselect from 'quickselect';

import type { Vector3 } from '@/types/geometry';
import type { Bounds, PositionColumns, SplatScene } from '@/types/splat';

import type { TimeSlicer } from './timeSlicer';

/** One selection over this many values takes about 10 ms on Hermes. */
const MAX_SAMPLE_COUNT = 32_768;

/**
 * Scans of objects span up to about 4 interquartile ranges. Outdoor scans, whose sky and horizon
 * are more than 1% of their splats, span hundreds.
 */
const BACKDROP_EXTENT_RATIO = 12;
/** Tukey's fences, in interquartile ranges beyond the quartiles. */
const SUBJECT_FENCE_RATIO = 1.5;

export function mapAxes(getValue: (axis: number) => number): Vector3 {
  return [getValue(0), getValue(1), getValue(2)];
}

export function getBoundsSize({ min, max }: Bounds): Vector3 {
  return mapAxes((axis) => max[axis] - min[axis]);
}

export function getBoundsCenter({ min, max }: Bounds): Vector3 {
  return mapAxes((axis) => (min[axis] + max[axis]) / 2);
}

/** Half the diagonal. A single point counts as radius 1, so that it can be framed. */
export function getBoundsRadius(bounds: Bounds): number {
  return Math.hypot(...getBoundsSize(bounds)) / 2 || 1;
}

export async function computeSceneBounds(
  positions: PositionColumns,
  slicer: TimeSlicer,
): Promise<Pick<SplatScene, 'bounds' | 'subjectBounds'>> {
  const bounds = await computeQuantileBounds(positions, 0.01, slicer);
  const quartiles = await computeQuantileBounds(positions, 0.25, slicer);
  const interquartileRange = Math.max(...getBoundsSize(quartiles));
  const hasBackdrop =
    interquartileRange > 0 &&
    Math.max(...getBoundsSize(bounds)) > BACKDROP_EXTENT_RATIO * interquartileRange;
  if (!hasBackdrop) return { bounds, subjectBounds: bounds };

  // The fences alone would reach far below the ground, and the scene would hover over the table.
  const limits = await computeQuantileBounds(positions, 0.05, slicer);
  const margin = SUBJECT_FENCE_RATIO * interquartileRange;
  const min = mapAxes((axis) => Math.max(quartiles.min[axis] - margin, limits.min[axis]));
  const max = mapAxes((axis) => Math.min(quartiles.max[axis] + margin, limits.max[axis]));
  return { bounds, subjectBounds: { min, max } };
}

/** The box that leaves out `tailFraction` of the positions at both ends of each axis. */
export async function computeQuantileBounds(
  positions: PositionColumns,
  tailFraction: number,
  slicer: TimeSlicer,
): Promise<Bounds> {
  const bounds: Bounds = { min: [0, 0, 0], max: [0, 0, 0] };
  for (const [axis, column] of positions.entries()) {
    await slicer.yieldIfDue();
    const sample = sampleEvenly(column);
    await slicer.yieldIfDue();
    bounds.min[axis] = computeQuantile(sample, tailFraction);
    await slicer.yieldIfDue();
    bounds.max[axis] = computeQuantile(sample, 1 - tailFraction);
  }
  return bounds;
}

function sampleEvenly(values: Float32Array): number[] {
  const sampleCount = Math.min(values.length, MAX_SAMPLE_COUNT);
  const stride = values.length / sampleCount;
  const sample: number[] = [];
  for (let index = 0; index < sampleCount; index += 1) {
    sample.push(values[Math.floor(index * stride)]);
  }
  return sample;
}

/** Interpolates linearly between the two closest ranks. Reorders `values`. */
function computeQuantile(values: number[], fraction: number): number {
  const rank = fraction * (values.length - 1);
  const lowerRank = Math.floor(rank);
  const upperRank = Math.ceil(rank);
  quickselect(values, lowerRank);
  quickselect(values, upperRank, upperRank);
  return values[lowerRank] + (values[upperRank] - values[lowerRank]) * (rank - lowerRank);
}
