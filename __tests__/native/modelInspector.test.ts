import type { ModelInspectorModule } from '@/modules/ar-session/ModelInspectorModule';
import { createNativeModelInspector, THUMBNAIL_SIZE_PIXELS } from '@/native/modelInspector';

import { createNativeError } from '../support/scriptedArSession';

const MODEL_URI = 'file:///tmp/model.usdz';
const OUTPUT_URI = 'file:///tmp/thumbnail.png';

function createInspector(nativeFunctions: Partial<ModelInspectorModule>) {
  return createNativeModelInspector(nativeFunctions as ModelInspectorModule);
}

it('returns the native inspection', async () => {
  const inspection = { boundsMeters: [1, 0, 2], timelines: [{ name: null, durationSeconds: 3 }] };
  const inspectModel = jest.fn().mockResolvedValue(inspection);

  expect(await createInspector({ inspectModel }).inspectModel(MODEL_URI)).toEqual(inspection);
  expect(inspectModel).toHaveBeenCalledWith(MODEL_URI);
});

it('rejects with unreadableModel when RealityKit cannot load the file', async () => {
  const inspectModel = jest.fn().mockRejectedValue(createNativeError('ERR_UNREADABLE_MODEL'));

  const result = createInspector({ inspectModel }).inspectModel(MODEL_URI);

  await expect(result).rejects.toMatchObject({ code: 'unreadableModel' });
});

it('requests a thumbnail of THUMBNAIL_SIZE_PIXELS', async () => {
  const writeThumbnail = jest.fn();

  await createInspector({ writeThumbnail }).writeThumbnail(MODEL_URI, OUTPUT_URI);

  expect(writeThumbnail).toHaveBeenCalledWith(MODEL_URI, OUTPUT_URI, THUMBNAIL_SIZE_PIXELS);
});

it('is supported only with the native module', () => {
  expect(createInspector({}).isSupported).toBe(true);
  expect(createNativeModelInspector(null).isSupported).toBe(false);
});

it.each(['inspectModel', 'writeThumbnail'] as const)(
  'rejects %s with unsupportedDevice without the native module',
  async (functionName) => {
    const result = createNativeModelInspector(null)[functionName](MODEL_URI, OUTPUT_URI);

    await expect(result).rejects.toMatchObject({ code: 'unsupportedDevice' });
  },
);
