import type { FileStore } from '@/types/fileStore';

/** Writes a temporary file and returns its URI. */
export async function stageFile(
  fileStore: FileStore,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const uri = fileStore.createTemporaryUri(extension);
  const writer = await fileStore.openWriter(uri);
  await writer.appendBytes(bytes);
  writer.close();
  return uri;
}
