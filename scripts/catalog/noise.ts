import { MathUtils } from 'three';

import type { Point2 } from './types';

/** Maps three integers to a repeatable pseudorandom value from 0 to 1. */
export function hashIntegers(x: number, y = 0, seed = 0): number {
  let hash = Math.imul(x + 1, 0x27d4eb2d) ^ Math.imul(y + 7, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15) ^ Math.imul(seed + 3, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Value noise from -1 to 1. With integer frequencies it has period 1 in `u` and `v`. */
export function sampleNoise(u: number, v: number, frequency: Point2, seed = 0): number {
  const x = u * frequency[0];
  const y = v * frequency[1];
  const column = Math.floor(x);
  const row = Math.floor(y);
  const left = MathUtils.euclideanModulo(column, frequency[0]);
  const right = (left + 1) % frequency[0];
  const bottom = MathUtils.euclideanModulo(row, frequency[1]);
  const top = (bottom + 1) % frequency[1];
  const weight = MathUtils.smoothstep(x - column, 0, 1);
  const lower = MathUtils.lerp(
    hashIntegers(left, bottom, seed),
    hashIntegers(right, bottom, seed),
    weight,
  );
  const upper = MathUtils.lerp(
    hashIntegers(left, top, seed),
    hashIntegers(right, top, seed),
    weight,
  );
  return 2 * MathUtils.lerp(lower, upper, MathUtils.smoothstep(y - row, 0, 1)) - 1;
}

/** Four octaves of `sampleNoise`. */
export function sampleFractalNoise(u: number, v: number, frequency: Point2, seed = 0): number {
  let sum = 0;
  for (const octave of [1, 2, 4, 8]) {
    const octaveFrequency: Point2 = [frequency[0] * octave, frequency[1] * octave];
    sum += sampleNoise(u, v, octaveFrequency, seed + octave) / (2 * octave);
  }
  return sum;
}

export interface VoronoiSample {
  /** Distance to the nearest site, in cells. */
  distance: number;
  /** Zero on the border between two cells. */
  borderDistance: number;
  /** A value from 0 to 1 that is constant within a cell. */
  cellValue: number;
}

/** Voronoi noise with period 1 in `u` and `v`. */
export function sampleVoronoi(u: number, v: number, cellCount: number): VoronoiSample {
  const x = u * cellCount;
  const y = v * cellCount;
  let distance = Infinity;
  let secondDistance = Infinity;
  let cellValue = 0;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const wrappedColumn = MathUtils.euclideanModulo(column, cellCount);
      const wrappedRow = MathUtils.euclideanModulo(row, cellCount);
      const deltaX = column + hashIntegers(wrappedColumn, wrappedRow, 1) - x;
      const deltaY = row + hashIntegers(wrappedColumn, wrappedRow, 2) - y;
      const siteDistance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      secondDistance = Math.min(secondDistance, Math.max(distance, siteDistance));
      if (siteDistance < distance) {
        distance = siteDistance;
        cellValue = hashIntegers(wrappedColumn, wrappedRow, 3);
      }
    }
  }
  return { distance, borderDistance: secondDistance - distance, cellValue };
}
