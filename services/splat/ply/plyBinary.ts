import type { RecordRange } from '../recordChunks';
import { createSplatError } from '../splatErrors';
import { getFloatView, getWordView } from '../splatRows';
import { type PlyElement, type PlyHeader, type PlyProperty, sumByteLengths } from './plyHeader';
import { createDenseTable, type PlyTable } from './plyTable';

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
  const directView = isLittleEndian ? getDirectView(bytes, properties) : null;
  if (directView) {
    return { values: directView, recordCount, stride: properties.length, columns: propertyIndices };
  }

  const table = createDenseTable(recordCount, propertyIndices.length);
  const dataView = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  propertyIndices.forEach((propertyIndex, column) => {
    const { values, stride } = table;
    const { type } = properties[propertyIndex];
    let byteOffset = sumByteLengths(properties.slice(0, propertyIndex));
    for (let index = column; index < values.length; index += stride) {
      if (type === 'float32') values[index] = dataView.getFloat32(byteOffset, isLittleEndian);
      else if (type === 'float64') values[index] = dataView.getFloat64(byteOffset, isLittleEndian);
      else values[index] = dataView.getUint32(byteOffset, isLittleEndian);
      byteOffset += recordByteLength;
    }
  });
  return table;
}

/** Nearly every file gives all properties of an element one type, and then needs no copy. */
function getDirectView(bytes: Uint8Array, properties: PlyProperty[]): PlyTable['values'] | null {
  if (properties.every(({ type }) => type === 'float32')) return getFloatView(bytes);
  if (properties.every(({ type }) => type === 'uint32')) return getWordView(bytes);
  return null;
}
