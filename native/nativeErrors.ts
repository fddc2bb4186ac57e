import { AppError, type AppErrorCode } from '@/utils/appError';

/** Expo derives a code from a Swift class name: MapNotReadyException gives ERR_MAP_NOT_READY. */
const APP_CODE_BY_NATIVE_CODE = new Map<unknown, AppErrorCode>([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_INSUFFICIENT_STORAGE', 'insufficientStorage'],
  ['ERR_MAP_NOT_READY', 'mapNotReady'],
  ['ERR_UNREADABLE_MODEL', 'unreadableModel'],
  ['ERR_UNREADABLE_WORLD_MAP', 'unreadableWorldMap'],
  ['ERR_UNSUPPORTED_DEVICE', 'unsupportedDevice'],
]);

function convertNativeError(error: unknown): unknown {
  if (!(error instanceof Error && 'code' in error)) return error;
  const appCode = APP_CODE_BY_NATIVE_CODE.get(error.code);
  return appCode ? new AppError(appCode, error.message, { cause: error }) : error;
}

/**
 * Invokes `call` synchronously and converts a rejection with a known code to an AppError. Rejects
 * with 'unsupportedDevice' when `nativeModule` is null, as it is on Android.
 */
export async function callNativeModule<Module, Result>(
  nativeModule: Module | null,
  call: (nativeModule: Module) => Promise<Result>,
): Promise<Result> {
  if (nativeModule === null) {
    throw new AppError('unsupportedDevice', 'nativeModule is not available on this platform');
  }
  try {
    return await call(nativeModule);
  } catch (error) {
    throw convertNativeError(error);
  }
}
