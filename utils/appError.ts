export type AppErrorCode =
  | 'cancelled'
  | 'fileTooLarge'
  | 'importLimit'
  | 'insufficientStorage'
  | 'invalidName'
  | 'mapNotReady'
  | 'proRequired'
  | 'spaceLimit'
  | 'unreadableModel'
  | 'unreadableWorldMap'
  | 'unsupportedDevice';

interface AppErrorOptions extends ErrorOptions {
  userDetail?: string;
}

/** An expected failure. `message` is for developers; `userDetail` names the cause for the user. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly userDetail: string | undefined;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.userDetail = options.userDetail;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
