import type { ByteReader } from '@/types/fileStore';

import { createUsdzError } from './usdzErrors';

export interface ByteRange {
  byteOffset: number;
  byteLength: number;
}

/** Rejects with 'unreadableModel' if the range ends after the file. */
export async function readByteRange(
  reader: ByteReader,
  { byteOffset, byteLength }: ByteRange,
): Promise<DataView> {
  if (byteOffset + byteLength > reader.sizeBytes) {
    throw createUsdzError(
      'corrupt',
      `byteOffset ${byteOffset} + byteLength ${byteLength} exceeds sizeBytes ${reader.sizeBytes}`,
    );
  }
  const bytes = await reader.readBytes(byteOffset, byteLength);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Decodes one character per byte, and stops at the end of `view`. */
export function decodeLatin1(view: DataView, { byteOffset, byteLength }: ByteRange): string {
  const endOffset = Math.min(byteOffset + byteLength, view.byteLength);
  let text = '';
  for (let offset = byteOffset; offset < endOffset; offset += 1) {
    text += String.fromCharCode(view.getUint8(offset));
  }
  return text;
}
