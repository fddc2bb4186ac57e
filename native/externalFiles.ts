import type { File } from 'expo-file-system';

import type { FileStore } from '@/types/fileStore';
import { getModelFileExtension } from '@/utils/modelFileNames';

export interface ExternalFileDependencies {
  /** expo-file-system's class. */
  File: typeof File;
  fileStore: Pick<FileStore, 'createTemporaryUri' | 'deleteTemporaryEntry'>;
}

/**
 * The destination for a file from another app. The temporary directory is emptied at startup, so a
 * kill leaves nothing behind. The extension is in lower case, because loaders dispatch on it.
 */
export function createExternalFileUri(
  fileStore: Pick<FileStore, 'createTemporaryUri'>,
  fileName: string,
): string {
  return fileStore.createTemporaryUri(getModelFileExtension(fileName) ?? 'bin');
}
