import { createNativePhotoLibrary } from '@/native/photoLibrary';

function createMediaLibrary(isGranted: boolean) {
  return {
    requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: isGranted }),
    Asset: { create: jest.fn() },
  };
}

test('adds the file with add-only permission', async () => {
  const mediaLibrary = createMediaLibrary(true);

  await createNativePhotoLibrary(mediaLibrary).saveFile('file:///photo.jpg');

  expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(mediaLibrary.Asset.create).toHaveBeenCalledWith('file:///photo.jpg');
});

test('adds nothing when permission is denied', async () => {
  const mediaLibrary = createMediaLibrary(false);

  const result = await createNativePhotoLibrary(mediaLibrary).saveFile('file:///photo.jpg');

  expect(result).toBe('denied');
  expect(mediaLibrary.Asset.create).not.toHaveBeenCalled();
});
