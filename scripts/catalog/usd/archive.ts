import { strToU8, type Zippable, zipSync } from 'fflate';

export interface ArchiveEntry {
  filePath: string;
  data: Uint8Array;
}

const DATA_ALIGNMENT_BYTES = 64;
const LOCAL_HEADER_BYTES = 30;
const EXTRA_FIELD_HEADER_BYTES = 4;
const PADDING_FIELD_ID = 0x1986;

// ZIP stores local time, so a date built from local fields is identical in every time zone.
const MODIFICATION_TIME = new Date(2020, 0, 1, 12);

/** Writes a USDZ container: an uncompressed ZIP with aligned data. The root layer comes first. */
export function createUsdzArchive(entries: ArchiveEntry[]): Uint8Array {
  const files: Zippable = {};
  let byteOffset = 0;
  for (const { filePath, data } of entries) {
    byteOffset += LOCAL_HEADER_BYTES + strToU8(filePath).length + EXTRA_FIELD_HEADER_BYTES;
    const dataOffset = Math.ceil(byteOffset / DATA_ALIGNMENT_BYTES) * DATA_ALIGNMENT_BYTES;
    files[filePath] = [
      data,
      { extra: { [PADDING_FIELD_ID]: new Uint8Array(dataOffset - byteOffset) } },
    ];
    byteOffset = dataOffset + data.length;
  }
  return zipSync(files, { level: 0, mtime: MODIFICATION_TIME });
}
