import { FREE_IMPORT_LIMIT, FREE_SPACE_LIMIT, MAX_IMPORT_BYTES } from '@/config/limits';

import { AppError, type AppErrorCode } from './appError';
import { formatByteCount } from './formatting';

export interface UserMessage {
  title: string;
  detail: string;
}

export const MESSAGE_BY_ERROR_CODE: Record<AppErrorCode, UserMessage> = {
  cancelled: { title: 'Canceled', detail: 'Nothing was added.' },
  fileTooLarge: {
    title: 'This file is too large',
    detail: `Roomtack imports files up to ${formatByteCount(MAX_IMPORT_BYTES)}.`,
  },
  importLimit: {
    title: 'Your free imports are used up',
    detail: `Delete one of your ${FREE_IMPORT_LIMIT} imported models, or get Pro.`,
  },
  insufficientStorage: {
    title: 'Not enough storage',
    detail: 'Free up some storage on this device, then try again.',
  },
  invalidName: { title: "That name won't work", detail: 'Try another one.' },
  mapNotReady: {
    title: 'Scan more of the room',
    detail: 'Point the camera at the walls and furniture around you, then save again.',
  },
  proRequired: { title: 'This needs Roomtack Pro', detail: 'You can get it in Settings.' },
  spaceLimit: {
    title: 'Your free Spaces are used up',
    detail: `Delete one of your ${FREE_SPACE_LIMIT} Spaces, or get Pro.`,
  },
  unreadableModel: {
    title: "Couldn't read this model",
    detail: 'The file may be damaged. Export it again and retry.',
  },
  unreadableWorldMap: {
    title: "Couldn't read this room's scan",
    detail: 'Your layout is safe. Place it by hand, then update the Space.',
  },
  unsupportedDevice: {
    title: "This device can't run AR",
    detail: 'AR needs an iPhone or iPad with iOS 18 or later.',
  },
};

const UNEXPECTED_ERROR_MESSAGE: UserMessage = {
  title: "That didn't work",
  detail: 'Nothing was lost. Please try again.',
};

export function describeError(error: unknown): UserMessage {
  if (!(error instanceof AppError)) return UNEXPECTED_ERROR_MESSAGE;
  const { title, detail } = MESSAGE_BY_ERROR_CODE[error.code];
  return { title, detail: error.userDetail ?? detail };
}
