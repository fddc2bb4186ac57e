import { AppError } from '@/utils/appError';

// Neither expo-file-system nor AsyncStorage has a code for a full disk, only the system's text.
const DISK_FULL_PATTERNS = [
  // POSIX, on both platforms.
  /ENOSPC|No space left on device/,
  // NSFileWriteOutOfSpaceError: its `description`, and the forms of its `localizedDescription`.
  /NSCocoaErrorDomain Code=640|enough space|out of space/,
  // AsyncStorage's database on Android.
  /SQLITE_FULL|database or disk is full/,
];

/** Invokes `write` synchronously, and converts a full-disk error to 'insufficientStorage'. */
export async function runDiskWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const message = String(error);
    if (!DISK_FULL_PATTERNS.some((pattern) => pattern.test(message))) throw error;
    throw new AppError('insufficientStorage', message, { cause: error });
  }
}
