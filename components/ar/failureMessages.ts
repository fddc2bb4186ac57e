import type { FailureReason } from '@/services/ar/sessionReducer';
import { AppError } from '@/utils/appError';
import { describeError, type UserMessage } from '@/utils/errorMessages';

export const MESSAGE_BY_FAILURE_REASON: Record<FailureReason, UserMessage> = {
  unsupportedDevice: describeError(new AppError('unsupportedDevice', 'start() rejected')),
  unreadableWorldMap: describeError(new AppError('unreadableWorldMap', 'loadWorldMap() rejected')),
  cameraUnauthorized: { title: 'Camera access is off', detail: 'Turn on Camera in Settings.' },
  sessionError: { title: 'The camera stopped', detail: 'Nothing was lost.' },
};
