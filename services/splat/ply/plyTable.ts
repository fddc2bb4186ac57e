import { createSplatError } from '../splatErrors';
import type { PlyElement, PlyProperty } from './plyHeader';

/** The nth requested property of a record is `columns[n][recordIndex * stride]`. */
export interface PlyTable {
  columns: ArrayLike<number>[];
  recordCount: number;
  stride: number;
}

export const FLOAT_TYPES: PlyProperty['type'][] = ['float32', 'float64'];

export function hasProperty(element: PlyElement, name: string): boolean {
  return element.properties.some((property) => property.name === name);
}

/** Throws if a property is missing or has a type outside `allowedTypes`. */
export function findPropertyIndices(
  element: PlyElement,
  names: string[],
  allowedTypes: PlyProperty['type'][],
): number[] {
  return names.map((name) => {
    const index = element.properties.findIndex((property) => property.name === name);
    if (index < 0 || !allowedTypes.includes(element.properties[index].type)) {
      throw createSplatError(
        'unsupportedLayout',
        `element ${element.name} requires property ${name} of type ${allowedTypes.join(' or ')}`,
      );
    }
    return index;
  });
}
