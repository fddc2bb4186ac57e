import type { FileStore } from '@/types/fileStore';

/** For callers that hold the FileStore interface rather than a FakeFileStore. */
export async function writeFileBytes(
  fileStore: FileStore,
  temporaryUri: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileStore.openWriter(temporaryUri);
  await writer.appendBytes(bytes).finally(() => writer.close());
}
