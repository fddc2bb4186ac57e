import { STORAGE_RESERVE_BYTES } from '@/config/limits';
import { seedCapture, seedDraft, seedImport, seedSpace } from '../../support/records';
import { startServices } from '../../support/storage';

describe('getUsage', () => {
  it('sums file sizes by kind, with drafts as Spaces', async () => {
    const services = await startServices();
    await Promise.all([
      seedSpace(services, 'Den'),
      seedDraft(services),
      seedImport(services, 'Vase'),
      seedCapture(services),
    ]);
    for (const uri of services.fileStore.listAllUris()) {
      await services.fileStore.writeFile(uri, new Uint8Array(100));
    }

    expect(await services.storage.getUsage()).toEqual({
      spaceBytes: 400,
      modelBytes: 200,
      captureBytes: 100,
    });
  });
});

describe('requireAvailableBytes', () => {
  it('resolves if STORAGE_RESERVE_BYTES remain', async () => {
    const { fileStore, storage } = await startServices();
    fileStore.availableBytes = STORAGE_RESERVE_BYTES + 500;

    await expect(storage.requireAvailableBytes(500)).resolves.toBeUndefined();
  });

  it('rejects with insufficientStorage if less remains', async () => {
    const { fileStore, storage } = await startServices();
    fileStore.availableBytes = STORAGE_RESERVE_BYTES + 500;

    await expect(storage.requireAvailableBytes(501)).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
  });
});
