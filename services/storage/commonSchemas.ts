import * as v from 'valibot';

import type { Vector3 } from '@/types/geometry';

export function isPositiveNumber(input: unknown): input is number {
  return typeof input === 'number' && Number.isFinite(input) && input > 0;
}

// One check per array rather than a schema per element, because coordinates are most of the data.
export function isFiniteNumberArray(input: unknown, length: number): input is number[] {
  return Array.isArray(input) && input.length === length && input.every(Number.isFinite);
}

/** Ids are part of keys and file names, so they contain none of their separators. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]+$/));
export const pathSchema = v.pipe(v.string(), v.regex(/^[a-z]+\/\w[\w.-]*$/));
export const nameSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const positiveNumberSchema = v.pipe(v.number(), v.check<number>(isPositiveNumber));
export const vector3Schema = v.custom<Vector3>(
  (input) => isFiniteNumberArray(input, 3),
  'Expected an array of 3 finite numbers',
);
