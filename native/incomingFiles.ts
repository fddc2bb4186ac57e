import type { Directory } from 'expo-file-system';
import type { Linking } from 'react-native';

import type { ExternalFile, IncomingFiles } from '@/types/externalFiles';

import { createExternalFileUri, type ExternalFileDependencies } from './externalFiles';

/** iOS copies a document into the app's Inbox directory. Any other URL is not the app's to move. */
const INBOX_URL_PATTERN = /^file:\/\/.*Inbox\/[^/]+$/;

export function createNativeIncomingFiles(
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>,
  { File, fileStore }: ExternalFileDependencies,
  inboxDirectory: Pick<Directory, 'exists' | 'list'>,
): IncomingFiles {
  let hasRequestedInitialUrl = false;

  async function receiveFile(url: string | null): Promise<ExternalFile | null> {
    if (url === null || !INBOX_URL_PATTERN.test(url)) return null;
    const source = new File(url);
    // The initial URL is reported again after a JavaScript reload, when its file has been moved.
    if (!source.exists) return null;

    const file = { fileName: source.name, sizeBytes: source.size };
    const uri = createExternalFileUri(fileStore, file.fileName);
    try {
      await source.move(new File(uri));
      return { ...file, uri };
    } catch {
      // The listener has no error channel. The import reports a full disk and deletes the file.
      return { ...file, uri: url };
    }
  }

  return {
    addListener(listener) {
      async function handleUrl(url: string | null): Promise<void> {
        const file = await receiveFile(url);
        if (file) listener(file);
      }

      async function handleLaunchFiles(): Promise<void> {
        await handleUrl(await linking.getInitialURL());
        // A file is still in the Inbox if the app was killed before it could receive it.
        const remainingEntries = inboxDirectory.exists ? inboxDirectory.list() : [];
        for (const { uri } of remainingEntries) await handleUrl(uri);
      }

      const subscription = linking.addEventListener('url', ({ url }) => void handleUrl(url));
      if (!hasRequestedInitialUrl) {
        hasRequestedInitialUrl = true;
        void handleLaunchFiles();
      }
      return () => subscription.remove();
    },
  };
}
