import { strToU8 } from 'fflate';

import { FakeFileStore } from '@/dev/FakeFileStore';
import { stageFile } from '@/dev/stageFile';
import { stageUsdzModel } from '@/services/usdz/stageUsdzModel';
import { USER_DETAIL_BY_USDZ_DEFECT } from '@/services/usdz/usdzErrors';
import type { Vector3 } from '@/types/geometry';
import type { ModelInspection } from '@/types/modelInspector';
import { createBoxUsdzBytes } from '../../support/usdzFixtures';

const INSPECTION: ModelInspection = {
  boundsMeters: [0.5, 0.4, 0.3],
  timelines: [{ name: null, durationSeconds: 2 }],
};

async function createStaging(bytes = createBoxUsdzBytes()) {
  const fileStore = new FakeFileStore();
  const fileUri = await stageFile(fileStore, 'usdz', bytes);
  const modelInspector = {
    isSupported: true,
    inspectModel: jest.fn(async () => INSPECTION),
    writeThumbnail: jest.fn((_modelUri: string, outputUri: string) =>
      fileStore.writeFile(outputUri, strToU8('PNG')),
    ),
  };
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const stageModel = () =>
    stageUsdzModel(
      { fileStore, modelInspector },
      { fileUri, extension: 'usdz', onProgress, signal: abortController.signal },
    );
  return { fileStore, fileUri, modelInspector, abortController, onProgress, stageModel };
}

describe('stageUsdzModel', () => {
  it('returns the inspected bounds and timelines with the file size', async () => {
    const bytes = createBoxUsdzBytes();
    const { stageModel, fileUri } = await createStaging(bytes);

    expect(await stageModel()).toMatchObject({
      ...INSPECTION,
      fileUri,
      fileSizeBytes: bytes.length,
      splat: null,
    });
  });

  it('writes a thumbnail', async () => {
    const { stageModel, fileStore, fileUri } = await createStaging();

    const { thumbnailUri } = await stageModel();

    expect(fileStore.listAllUris()).toEqual([fileUri, thumbnailUri]);
  });

  it('reports progress up to 1', async () => {
    const { stageModel, onProgress } = await createStaging();

    await stageModel();

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('stages without a thumbnail when writing it fails midway', async () => {
    const { stageModel, modelInspector, fileStore, fileUri } = await createStaging();
    modelInspector.writeThumbnail.mockImplementation(async (_modelUri, outputUri) => {
      await fileStore.writeFile(outputUri, strToU8('P'));
      throw new Error('Thumbnail generation failed');
    });

    expect((await stageModel()).thumbnailUri).toBeNull();
    expect(fileStore.listAllUris()).toEqual([fileUri]);
  });

  it('does not pass an invalid container to the inspector', async () => {
    const { stageModel, modelInspector } = await createStaging(strToU8('Not a model'));

    await expect(stageModel()).rejects.toMatchObject({ code: 'unreadableModel' });

    expect(modelInspector.inspectModel).not.toHaveBeenCalled();
  });

  it('names the required device where the inspector is unsupported', async () => {
    const { stageModel, modelInspector } = await createStaging();
    modelInspector.isSupported = false;

    await expect(stageModel()).rejects.toMatchObject({
      userDetail: 'Importing USDZ models needs an iPhone or iPad.',
    });
  });

  it('accepts a flat model with zero height', async () => {
    const { stageModel, modelInspector } = await createStaging();
    modelInspector.inspectModel.mockResolvedValue({ boundsMeters: [2, 0, 3], timelines: [] });

    expect((await stageModel()).boundsMeters).toEqual([2, 0, 3]);
  });

  it.each<[Vector3]>([[[0, 0, 0]], [[NaN, 1, 1]], [[-Infinity, -Infinity, -Infinity]]])(
    'rejects the bounds %p',
    async (boundsMeters) => {
      const { stageModel, modelInspector } = await createStaging();
      modelInspector.inspectModel.mockResolvedValue({ boundsMeters, timelines: [] });

      await expect(stageModel()).rejects.toMatchObject({
        userDetail: USER_DETAIL_BY_USDZ_DEFECT.noGeometry,
      });
    },
  );

  it('deletes the thumbnail when cancelled while writing it', async () => {
    const { stageModel, modelInspector, abortController, fileStore, fileUri } =
      await createStaging();
    modelInspector.writeThumbnail.mockImplementation(async (_modelUri, outputUri) => {
      abortController.abort();
      await fileStore.writeFile(outputUri, strToU8('PNG'));
    });

    await expect(stageModel()).rejects.toMatchObject({ code: 'cancelled' });

    expect(fileStore.listAllUris()).toEqual([fileUri]);
  });
});
