import { createSplatError } from '../splatErrors';
import type { PlyElement, PlyProperty } from './plyHeader';

/** The nth requested property of a record is `values[recordIndex * stride + columns[n]]`. */
export interface PlyTable {
  values: Float32Array | Float64Array | Uint32Array;
  recordCount: number;
  stride: number;
  columns: number[];
}

export const FLOAT_TYPES: PlyProperty['type'][] = ['float32', 'float64'];

export function createDenseTable(recordCount: number, columnCount: number): PlyTable {
  return {
    values: new Float64Array(recordCount * columnCount),
    recordCount,
    stride: columnCount,
    columns: Array.from({ length: columnCount }, (_, column) => column),
  };
}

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
