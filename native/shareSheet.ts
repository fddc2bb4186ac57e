import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';

import type { ShareSheet } from '@/types/fileExport';
import type { FileStore } from '@/types/fileStore';
import { createSafeFileName } from '@/utils/safeFileName';

import { runDiskWrite } from './diskFullErrors';

interface ShareSheetDependencies extends Pick<typeof ExpoFileSystem, 'File'> {
  fileStore: Pick<FileStore, 'createTemporaryDirectory'>;
}

export function createNativeShareSheet(
  sharing: Pick<typeof ExpoSharing, 'shareAsync'>,
  { File, fileStore }: ShareSheetDependencies,
): ShareSheet {
  return {
    async shareFile(uri, displayName, extension) {
      // Stored files are named by id. The recipient may still be reading the named copy when the
      // sheet closes, so it stays until the next launch empties the temporary directory.
      const directoryUri = await fileStore.createTemporaryDirectory();
      const namedCopy = new File(directoryUri, createSafeFileName(displayName, extension));
      await runDiskWrite(() => new File(uri).copy(namedCopy));
      await sharing.shareAsync(namedCopy.uri);
    },
  };
}
