import { createNativeKeyValueStore } from '@/native/keyValueStore';

function createAsyncStorage() {
  return {
    getAllKeys: jest.fn().mockResolvedValue(['key']),
    getItem: jest.fn().mockResolvedValue('value'),
    setItem: jest.fn().mockResolvedValue(undefined),
    removeItem: jest.fn().mockResolvedValue(undefined),
  };
}

it('passes each call to AsyncStorage', async () => {
  const asyncStorage = createAsyncStorage();
  const store = createNativeKeyValueStore(asyncStorage);

  await store.setItem('key', 'value');
  await store.removeItem('other');

  expect(asyncStorage.setItem).toHaveBeenCalledWith('key', 'value');
  expect(asyncStorage.removeItem).toHaveBeenCalledWith('other');
  expect(await store.getAllKeys()).toEqual(['key']);
  expect(await store.getItem('key')).toBe('value');
});

it.each([
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640',
  'Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"',
  'database or disk is full (code 13 SQLITE_FULL)',
])('rejects with insufficientStorage on "%s"', async (message) => {
  const asyncStorage = createAsyncStorage();
  asyncStorage.setItem.mockRejectedValue(new Error(message));

  await expect(
    createNativeKeyValueStore(asyncStorage).setItem('key', 'value'),
  ).rejects.toMatchObject({ code: 'insufficientStorage' });
});

it('rethrows any other error', async () => {
  const asyncStorage = createAsyncStorage();
  const error = new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=513');
  asyncStorage.setItem.mockRejectedValue(error);

  await expect(createNativeKeyValueStore(asyncStorage).setItem('key', 'value')).rejects.toBe(error);
});
