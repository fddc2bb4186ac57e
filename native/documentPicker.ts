import type * as ExpoDocumentPicker from 'expo-document-picker';

import type { DocumentPicker, ExternalFile } from '@/types/externalFiles';

import { runDiskWrite } from './diskFullErrors';
import { createExternalFileUri, type ExternalFileDependencies } from './externalFiles';

export function createNativeDocumentPicker(
  picker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>,
  { File, fileStore }: ExternalFileDependencies,
): DocumentPicker {
  async function transferAsset(
    asset: ExpoDocumentPicker.DocumentPickerAsset,
    uri: string,
  ): Promise<ExternalFile> {
    const source = new File(asset.uri);
    const destination = new File(uri);
    // Android returns the user's own document, which must stay; iOS returns a copy made for the app.
    if (asset.uri.startsWith('content:')) await source.copy(destination);
    else await source.move(destination);
    return { uri, fileName: asset.name, sizeBytes: destination.size };
  }

  return {
    async pickFiles() {
      // The filter takes MIME types, and .splat has none, so the import checks the extension.
      const result = await picker.getDocumentAsync({
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: false,
      });
      if (result.canceled) return [];

      const uris = result.assets.map((asset) => createExternalFileUri(fileStore, asset.name));
      const files: ExternalFile[] = [];
      try {
        for (const [index, asset] of result.assets.entries()) {
          files.push(await runDiskWrite(() => transferAsset(asset, uris[index])));
        }
        return files;
      } catch (error) {
        await Promise.all(uris.map((uri) => fileStore.deleteTemporaryEntry(uri)));
        throw error;
      }
    },
  };
}
