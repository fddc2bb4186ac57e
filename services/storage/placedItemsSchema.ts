import * as v from 'valibot';

import type { Matrix4 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';

import { isFiniteNumberArray, isPositiveNumber } from './commonSchemas';

type StoredItem = Partial<Record<keyof PlacedItem, unknown>> | null;

const isString = (input: unknown): input is string => typeof input === 'string';
const isBoolean = (input: unknown): input is boolean => typeof input === 'boolean';
const isFiniteNumber = (input: unknown): input is number => Number.isFinite(input);
const isMatrix = (input: unknown): input is Matrix4 => isFiniteNumberArray(input, 16);
const isStringOrNull = (input: unknown): input is string | null =>
  input === null || isString(input);
const isMatrixOrNull = (input: unknown): input is Matrix4 | null =>
  input === null || isMatrix(input);

function readField<Value>(
  item: StoredItem,
  fieldName: keyof PlacedItem,
  isValid: (input: unknown) => input is Value,
): Value {
  const value = item?.[fieldName];
  if (!isValid(value)) throw new Error(`An item has the invalid ${fieldName} ${value}`);
  return value;
}

function parsePlacedItem(item: StoredItem): PlacedItem {
  return {
    id: readField(item, 'id', isString),
    modelId: readField(item, 'modelId', isString),
    transform: readField(item, 'transform', isMatrix),
    anchorTransform: readField(item, 'anchorTransform', isMatrixOrNull),
    scale: readField(item, 'scale', isPositiveNumber),
    heightOffset: readField(item, 'heightOffset', isFiniteNumber),
    rotationY: readField(item, 'rotationY', isFiniteNumber),
    activeClip: readField(item, 'activeClip', isStringOrNull),
    loop: readField(item, 'loop', isBoolean),
    isClipPaused: readField(item, 'isClipPaused', isBoolean),
    isLocked: readField(item, 'isLocked', isBoolean),
  };
}

/**
 * Items are most of what startup reads, and on Hermes a `v.object` per item takes longer than
 * JSON.parse. An invalid item throws, so this schema suits `v.parse` and not `v.safeParse`.
 */
export const placedItemsSchema = v.pipe(
  v.custom<StoredItem[]>(Array.isArray, 'Expected an array of items'),
  v.transform((items) => items.map(parsePlacedItem)),
);
