import type { RecordRange } from '../recordChunks';
import { createSplatError } from '../splatErrors';
import { createColumnViews } from '../splatRows';
import { type PlyElement, type PlyHeader, sumByteLengths } from './plyHeader';
import type { PlyTable } from './plyTable';

const VIEW_TYPES = [
  ['float32', Float32Array],
  ['uint32', Uint32Array],
] as const;

/** Locates an element's records. A list in it or before it would make their offsets variable. */
export function getElementRange(header: PlyHeader, element: PlyElement): RecordRange {
  const precedingElements = header.elements.slice(0, header.elements.indexOf(element));
  const listElement = [...precedingElements, element].find(
    ({ recordCount, properties }) =>
      recordCount > 0 && properties.some((property) => property.type === 'list'),
  );
  if (listElement) {
    throw createSplatError('unsupportedLayout', `element ${listElement.name} has a list property`);
  }
  return {
    byteOffset: precedingElements.reduce(
      (sum, { recordCount, properties }) => sum + recordCount * sumByteLengths(properties),
      header.byteLength,
    ),
    recordByteLength: sumByteLengths(element.properties),
    recordCount: element.recordCount,
  };
}

/** Decodes the float32, float64 or uint32 properties at `propertyIndices` of whole records. */
export function decodeBinaryTable(
  bytes: Uint8Array,
  header: PlyHeader,
  { properties }: PlyElement,
  propertyIndices: number[],
): PlyTable {
  const isLittleEndian = header.format === 'binary_little_endian';
  const recordByteLength = sumByteLengths(properties);
  const recordCount = bytes.byteLength / recordByteLength;

  // Nearly every file gives all properties of an element one type, and then needs no copy.
  for (const [type, ViewType] of VIEW_TYPES) {
    if (isLittleEndian && properties.every((property) => property.type === type)) {
      const columns = createColumnViews<ArrayLike<number>>(ViewType, bytes, propertyIndices);
      return { columns, recordCount, stride: properties.length };
    }
  }

  const dataView = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const columns = propertyIndices.map((propertyIndex) => {
    const values = new Float64Array(recordCount);
    const { type } = properties[propertyIndex];
    let byteOffset = sumByteLengths(properties.slice(0, propertyIndex));
    for (let index = 0; index < recordCount; index += 1) {
      if (type === 'float32') values[index] = dataView.getFloat32(byteOffset, isLittleEndian);
      else if (type === 'float64') values[index] = dataView.getFloat64(byteOffset, isLittleEndian);
      else values[index] = dataView.getUint32(byteOffset, isLittleEndian);
      byteOffset += recordByteLength;
    }
    return values;
  });
  return { columns, recordCount, stride: 1 };
}
