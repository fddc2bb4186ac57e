// The zip records that a USDZ package uses. All integers are little-endian.
import type { ByteReader } from '@/types/fileStore';

import { type ByteRange, decodeLatin1, readByteRange } from './byteRanges';
import { createUsdzError } from './usdzErrors';

const SIGNATURE_BYTES = 4;
const LOCAL_HEADER = { signature: 0x04034b50, byteLength: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteLength: 46 };
const END_RECORD = { signature: 0x06054b50, byteLength: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const STORED_COMPRESSION_METHOD = 0;

/** Bounds the memory that a check needs. It holds about 4,000 entries; real files have dozens. */
const MAX_DIRECTORY_READ_BYTES = 512 * 1024;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  localHeaderOffset: number;
  storedByteLength: number;
}

async function checkZipSignature(reader: ByteReader): Promise<void> {
  const byteLength = Math.min(SIGNATURE_BYTES, reader.sizeBytes);
  const head = await readByteRange(reader, { byteOffset: 0, byteLength });
  if (byteLength < SIGNATURE_BYTES || head.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw createUsdzError('notUsdz', 'No local header signature at byteOffset 0');
  }
}

/** The end record precedes a comment of unknown length, so it is searched for backwards. */
async function findDirectoryRange(reader: ByteReader): Promise<ByteRange> {
  const tailLength = Math.min(END_RECORD.byteLength + MAX_COMMENT_BYTES, reader.sizeBytes);
  const tailOffset = reader.sizeBytes - tailLength;
  const tail = await readByteRange(reader, { byteOffset: tailOffset, byteLength: tailLength });

  for (let offset = tailLength - END_RECORD.byteLength; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const byteLength = tail.getUint32(offset + 12, true);
    const byteOffset = tail.getUint32(offset + 16, true);
    // Entry data can contain the signature by chance; a true end record follows its directory.
    if (byteOffset + byteLength <= tailOffset + offset) return { byteOffset, byteLength };
  }
  throw createUsdzError('incomplete', `No end record in the last ${tailLength} bytes`);
}

function parseDirectory(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + DIRECTORY_HEADER.byteLength <= directory.byteLength) {
    if (directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw createUsdzError('corrupt', `No directory header signature for entry ${entries.length}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteLength;
    const nameLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    entries.push({
      name: decodeLatin1(directory, { byteOffset: nameOffset, byteLength: nameLength }),
      isCompressed: directory.getUint16(offset + 10, true) !== STORED_COMPRESSION_METHOD,
      storedByteLength: directory.getUint32(offset + 20, true),
      localHeaderOffset: directory.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries;
}

/** Lists the entries in the first MAX_DIRECTORY_READ_BYTES of the central directory. */
export async function readZipEntries(reader: ByteReader): Promise<ZipEntry[]> {
  await checkZipSignature(reader);
  const directoryRange = await findDirectoryRange(reader);
  const directory = await readByteRange(reader, {
    byteOffset: directoryRange.byteOffset,
    byteLength: Math.min(directoryRange.byteLength, MAX_DIRECTORY_READ_BYTES),
  });
  const entries = parseDirectory(directory);

  for (const { name, localHeaderOffset, storedByteLength } of entries) {
    if (localHeaderOffset + storedByteLength > directoryRange.byteOffset) {
      throw createUsdzError(
        'corrupt',
        `Entry "${name}" overlaps the directory at byteOffset ${directoryRange.byteOffset}`,
      );
    }
  }
  return entries;
}

export async function readEntryDataRange(reader: ByteReader, entry: ZipEntry): Promise<ByteRange> {
  const header = await readByteRange(reader, {
    byteOffset: entry.localHeaderOffset,
    byteLength: LOCAL_HEADER.byteLength,
  });
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return {
    byteOffset: entry.localHeaderOffset + LOCAL_HEADER.byteLength + nameLength + extraLength,
    byteLength: entry.storedByteLength,
  };
}
