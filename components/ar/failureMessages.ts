import type { FailureReason } from '@/services/ar/sessionReducer';
import { MESSAGE_BY_ERROR_CODE, type UserMessage } from '@/utils/errorMessages';

export const MESSAGE_BY_FAILURE_REASON: Record<FailureReason, UserMessage> = {
  unsupportedDevice: MESSAGE_BY_ERROR_CODE.unsupportedDevice,
  unreadableWorldMap: MESSAGE_BY_ERROR_CODE.unreadableWorldMap,
  cameraUnauthorized: { title: 'Camera access is off', detail: 'Turn on Camera in Settings.' },
  sessionError: { title: 'The camera stopped', detail: 'Nothing was lost.' },
};

export const INTERRUPTION_MESSAGE: UserMessage = {
  title: 'AR is paused',
  detail: 'It continues when the camera is back.',
};
