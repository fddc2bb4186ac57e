import type { ByteReader } from '@/types/fileStore';

import { createSplatError } from '../splatErrors';

const MAX_HEADER_BYTE_LENGTH = 128 * 1024;
export const LINE_FEED = 0x0a;

const PLY_FORMATS = ['ascii', 'binary_little_endian', 'binary_big_endian'] as const;

const SCALAR_TYPES = [
  { name: 'int8', alias: 'char', byteLength: 1 },
  { name: 'uint8', alias: 'uchar', byteLength: 1 },
  { name: 'int16', alias: 'short', byteLength: 2 },
  { name: 'uint16', alias: 'ushort', byteLength: 2 },
  { name: 'int32', alias: 'int', byteLength: 4 },
  { name: 'uint32', alias: 'uint', byteLength: 4 },
  { name: 'float32', alias: 'float', byteLength: 4 },
  { name: 'float64', alias: 'double', byteLength: 8 },
] as const;

export type PlyFormat = (typeof PLY_FORMATS)[number];
type PlyScalarType = (typeof SCALAR_TYPES)[number]['name'];

export interface PlyProperty {
  name: string;
  type: PlyScalarType | 'list';
  /** For a list, the size of its length prefix. */
  byteLength: number;
}

export interface PlyElement {
  name: string;
  recordCount: number;
  properties: PlyProperty[];
}

export interface PlyHeader {
  format: PlyFormat;
  elements: PlyElement[];
  byteLength: number;
}

export function hasPlySignature(bytes: Uint8Array): boolean {
  return /^ply\s/.test(new TextDecoder().decode(bytes.subarray(0, 8)));
}

export function sumByteLengths(properties: PlyProperty[]): number {
  return properties.reduce((sum, property) => sum + property.byteLength, 0);
}

/** Rejects a file that is too short for its header's counts, before anything is allocated. */
export async function readPlyHeader(reader: ByteReader): Promise<PlyHeader> {
  const bytes = await reader.readBytes(0, Math.min(reader.sizeBytes, MAX_HEADER_BYTE_LENGTH));
  if (!hasPlySignature(bytes)) throw createSplatError('notPly', 'signature "ply" is missing');
  const header = parsePlyHeader(bytes);
  const requiredByteCount = getMinimumFileSize(header);
  if (requiredByteCount > reader.sizeBytes) {
    throw createSplatError(
      'truncated',
      `element counts require ${requiredByteCount} bytes, got ${reader.sizeBytes}`,
    );
  }
  return header;
}

function getMinimumFileSize({ format, elements, byteLength }: PlyHeader): number {
  const isAscii = format === 'ascii';
  // An ASCII value takes a digit and a separator; the last separator is optional.
  return elements.reduce(
    (sum, { recordCount, properties }) =>
      sum + recordCount * (isAscii ? properties.length * 2 : sumByteLengths(properties)),
    isAscii ? byteLength - 1 : byteLength,
  );
}

function parsePlyHeader(bytes: Uint8Array): PlyHeader {
  const { lines, byteLength } = splitHeaderLines(bytes);
  const elements: PlyElement[] = [];
  let format: PlyFormat | undefined;
  for (const line of lines) {
    const [keyword, ...operands] = line.split(/\s+/);
    if (keyword === 'format') format = PLY_FORMATS.find((name) => name === operands[0]);
    if (keyword === 'element') elements.push(parseElement(operands));
    if (keyword === 'property') {
      if (elements.length === 0) throw createSplatError('damaged', `"${line}" has no element`);
      elements[elements.length - 1].properties.push(parseProperty(operands));
    }
  }
  if (!format) throw createSplatError('damaged', `format must be ${PLY_FORMATS.join(' or ')}`);
  return { format, elements, byteLength };
}

function splitHeaderLines(bytes: Uint8Array): { lines: string[]; byteLength: number } {
  const decoder = new TextDecoder();
  const lines: string[] = [];
  let lineOffset = 0;
  for (;;) {
    const lineFeedOffset = bytes.indexOf(LINE_FEED, lineOffset);
    if (lineFeedOffset < 0) {
      throw createSplatError('truncated', `no end_header in the first ${bytes.length} bytes`);
    }
    const line = decoder.decode(bytes.subarray(lineOffset, lineFeedOffset)).trim();
    lineOffset = lineFeedOffset + 1;
    if (line === 'end_header') return { lines, byteLength: lineOffset };
    lines.push(line);
  }
}

function parseElement([name, countText]: string[]): PlyElement {
  if (!/^\d{1,15}$/.test(countText)) {
    throw createSplatError('damaged', `element ${name} has the invalid count "${countText}"`);
  }
  return { name, recordCount: Number(countText), properties: [] };
}

function parseProperty(operands: string[]): PlyProperty {
  const isList = operands[0] === 'list';
  const typeName = operands[isList ? 1 : 0];
  const name = operands[isList ? 3 : 1];
  const scalarType = SCALAR_TYPES.find((type) => type.name === typeName || type.alias === typeName);
  if (!scalarType || !name) {
    throw createSplatError('unsupportedLayout', `property "${operands.join(' ')}" is invalid`);
  }
  return { name, type: isList ? 'list' : scalarType.name, byteLength: scalarType.byteLength };
}
