import type * as ExpoMediaLibrary from 'expo-media-library';

import type { PhotoLibrary } from '@/types/fileExport';

const IS_ADD_ONLY = true;

export function createNativePhotoLibrary(
  mediaLibrary: Pick<typeof ExpoMediaLibrary, 'Asset' | 'requestPermissionsAsync'>,
): PhotoLibrary {
  return {
    async saveFile(uri) {
      const { granted } = await mediaLibrary.requestPermissionsAsync(IS_ADD_ONLY);
      if (!granted) return 'denied';
      await mediaLibrary.Asset.create(uri);
      return 'saved';
    },
  };
}
