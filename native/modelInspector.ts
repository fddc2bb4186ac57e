import type { ModelInspectorModule } from '@/modules/ar-session/ModelInspectorModule';
import type { ModelInspector } from '@/types/modelInspector';

import { callNativeModule } from './nativeErrors';

/** Sharp in the model detail view, which shows the largest picture. */
export const THUMBNAIL_SIZE_PIXELS = 768;

export function createNativeModelInspector(
  nativeModule: ModelInspectorModule | null,
): ModelInspector {
  return {
    isSupported: nativeModule !== null,
    inspectModel: (modelUri) =>
      callNativeModule(nativeModule, (module) => module.inspectModel(modelUri)),
    writeThumbnail: (modelUri, outputUri) =>
      callNativeModule(nativeModule, (module) =>
        module.writeThumbnail(modelUri, outputUri, THUMBNAIL_SIZE_PIXELS),
      ),
  };
}
