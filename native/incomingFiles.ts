import type { Linking } from 'react-native';

import type { ExternalFile, IncomingFiles } from '@/types/externalFiles';

import { createExternalFileUri, type ExternalFileDependencies } from './externalFiles';

/** iOS copies a document into the app's Inbox directory. Any other URL is not the app's to move. */
const INBOX_URL_PATTERN = /^file:\/\/.*Inbox\/[^/]+$/;

export function createNativeIncomingFiles(
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>,
  { File, fileStore }: ExternalFileDependencies,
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

      const subscription = linking.addEventListener('url', ({ url }) => void handleUrl(url));
      if (!hasRequestedInitialUrl) {
        hasRequestedInitialUrl = true;
        void linking.getInitialURL().then(handleUrl);
      }
      return () => subscription.remove();
    },
  };
}
