import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import { FILE_SIGNATURES } from '@/dev/fileSignatures';
import type { FileStore } from '@/types/fileStore';
import type { ModelInspector } from '@/types/modelInspector';

import type { ArMedia } from './arMedia';

/** Takes a built-in model's bounds from the catalog and any other model's from `modelInspector`. */
export function createFakeArMedia(fileStore: FileStore, modelInspector: ModelInspector): ArMedia {
  return {
    async loadModelBounds(modelUri) {
      for (const { modelAsset, boundsMeters } of BUILT_IN_FURNITURE) {
        if ((await fileStore.getAssetUri(modelAsset)) === modelUri) return boundsMeters;
      }
      return (await modelInspector.inspectModel(modelUri)).boundsMeters;
    },
    encodePhoto: async () => FILE_SIGNATURES.jpeg,
    startRecording: () => async () => FILE_SIGNATURES.mp4,
  };
}
