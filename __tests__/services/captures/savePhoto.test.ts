import { savePhoto } from '@/services/captures/savePhoto';
import { startServices } from '../../support/storage';

test('refuses a photo when storage is low', async () => {
  const services = await startServices();
  services.fileStore.availableBytes = 1_000_000;

  await expect(savePhoto(services, jest.fn(), null)).rejects.toMatchObject({
    code: 'insufficientStorage',
  });
});

test('deletes the partial file when writePhoto rejects', async () => {
  const services = await startServices();
  async function writePartialPhoto(outputUri: string) {
    await services.fileStore.writeFile(outputUri, new Uint8Array(8));
    throw new Error('write failed');
  }

  await expect(savePhoto(services, writePartialPhoto, null)).rejects.toThrow('write failed');

  expect(services.fileStore.listAllUris()).toEqual([]);
});
