import { callNativeModule } from '@/native/nativeErrors';

import { createNativeError } from '../support/scriptedArSession';

it.each([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_INSUFFICIENT_STORAGE', 'insufficientStorage'],
  ['ERR_MAP_NOT_READY', 'mapNotReady'],
  ['ERR_UNREADABLE_MODEL', 'unreadableModel'],
  ['ERR_UNREADABLE_WORLD_MAP', 'unreadableWorldMap'],
  ['ERR_UNSUPPORTED_DEVICE', 'unsupportedDevice'],
])('converts %s to the AppError %s', async (nativeCode, appCode) => {
  const nativeError = createNativeError(nativeCode);

  const result = callNativeModule({}, () => Promise.reject(nativeError));

  await expect(result).rejects.toMatchObject({
    name: 'AppError',
    code: appCode,
    cause: nativeError,
  });
});

it('rethrows an error with an unknown code', async () => {
  const nativeError = createNativeError('ERR_INVALID_STATE');

  await expect(callNativeModule({}, () => Promise.reject(nativeError))).rejects.toBe(nativeError);
});

it('rejects with unsupportedDevice for a null module', async () => {
  await expect(callNativeModule(null, jest.fn())).rejects.toMatchObject({
    code: 'unsupportedDevice',
  });
});
