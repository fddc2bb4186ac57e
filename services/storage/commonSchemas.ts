import * as v from 'valibot';

import type { Matrix4, Vector3 } from '@/types/geometry';

// One check per array rather than a schema per element, because matrices are most of the data.
function createNumberArraySchema<Numbers>(length: number): v.GenericSchema<Numbers> {
  return v.custom<Numbers>(
    (input) => Array.isArray(input) && input.length === length && input.every(Number.isFinite),
    `Expected an array of ${length} finite numbers`,
  );
}

/** Ids are part of keys and file names, so they contain none of their separators. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]+$/));
export const pathSchema = v.pipe(v.string(), v.regex(/^[a-z]+\/\w[\w.-]*$/));
export const nameSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const vector3Schema = createNumberArraySchema<Vector3>(3);
export const matrix4Schema = createNumberArraySchema<Matrix4>(16);

export const placedItemSchema = v.object({
  id: v.string(),
  modelId: v.string(),
  transform: matrix4Schema,
  anchorTransform: v.nullable(matrix4Schema),
  scale: positiveNumberSchema,
  heightOffset: finiteNumberSchema,
  rotationY: finiteNumberSchema,
  activeClip: v.nullable(v.string()),
  loop: v.boolean(),
  isClipPaused: v.boolean(),
  isLocked: v.boolean(),
});
