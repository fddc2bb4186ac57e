import type { ByteReader } from '@/types/fileStore';

import { createSplatError } from '../splatErrors';
import { LINE_FEED, type PlyElement, type PlyHeader } from './plyHeader';
import type { PlyTable } from './plyTable';

/** Text parses far more slowly than binary, so its chunks are smaller. Also the longest line. */
const CHUNK_BYTE_LENGTH = 32 * 1024;

/** Streams the properties at `propertyIndices` of an element that has one record a line. */
export async function readAsciiTables(
  reader: ByteReader,
  header: PlyHeader,
  element: PlyElement,
  propertyIndices: number[],
  consumeTable: (table: PlyTable, progress: number) => Promise<void>,
): Promise<void> {
  const startLineIndex = header.elements
    .slice(0, header.elements.indexOf(element))
    .reduce((sum, { recordCount }) => sum + recordCount, 0);
  const endLineIndex = startLineIndex + element.recordCount;

  let byteOffset = header.byteLength;
  let lineIndex = 0;
  while (lineIndex < endLineIndex) {
    const { lines, byteLength } = await readLines(reader, byteOffset);
    const records = lines.slice(Math.max(startLineIndex - lineIndex, 0), endLineIndex - lineIndex);
    byteOffset += byteLength;
    lineIndex += lines.length;
    if (byteOffset >= reader.sizeBytes && lineIndex < endLineIndex) {
      throw createSplatError('truncated', `expected ${endLineIndex} lines, got ${lineIndex}`);
    }
    const table = parseRecords(records, element.properties.length, propertyIndices);
    await consumeTable(table, Math.min(lineIndex / endLineIndex, 1));
  }
}

/** Returns the whole, non-blank lines of one chunk, and the bytes that they span. */
async function readLines(
  reader: ByteReader,
  byteOffset: number,
): Promise<{ lines: string[]; byteLength: number }> {
  const bytes = await reader.readBytes(byteOffset, CHUNK_BYTE_LENGTH);
  const isLastChunk = byteOffset + bytes.length >= reader.sizeBytes;
  const byteLength = isLastChunk ? bytes.length : bytes.lastIndexOf(LINE_FEED) + 1;
  if (byteLength === 0 && !isLastChunk) {
    throw createSplatError('damaged', `line at byteOffset ${byteOffset} has no line feed`);
  }
  const lines = new TextDecoder()
    .decode(bytes.subarray(0, byteLength))
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return { lines, byteLength };
}

function parseRecords(lines: string[], propertyCount: number, propertyIndices: number[]): PlyTable {
  const records = lines.map((line) => {
    const tokens = line.match(/\S+/g) ?? [];
    if (tokens.length !== propertyCount) {
      throw createSplatError('damaged', `expected ${propertyCount} values, got ${tokens.length}`);
    }
    return tokens;
  });
  const columns = propertyIndices.map((index) =>
    records.map((tokens) => parseNumber(tokens[index])),
  );
  return { columns, recordCount: records.length, stride: 1 };
}

/** Also accepts the spellings of non-finite values that C and NumPy print. */
function parseNumber(token: string): number {
  const value = Number(token);
  if (!Number.isNaN(value) || /^[+-]?nan/i.test(token)) return value;
  if (/^[+-]?inf(inity)?$/i.test(token)) return token.startsWith('-') ? -Infinity : Infinity;
  throw createSplatError('damaged', `value "${token}" is not a number`);
}
