import type { ScanFeedback } from '@/types/objectCapture';
import type { UserMessage } from '@/utils/errorMessages';

import { hasPassEnded, hasReachedImageLimit, type ScanProgress } from './scanProgress';

/** One entry per pass. */
const PASS_GUIDANCE: { active: UserMessage; complete: UserMessage }[] = [
  {
    active: { title: 'Walk slowly around it', detail: 'Keep going until the ring is full.' },
    complete: {
      title: 'First circle done',
      detail: 'Go around again from lower down for better sides, or finish now.',
    },
  },
  {
    active: { title: 'Now from lower down', detail: 'Hold the camera level with its base.' },
    complete: {
      title: 'Second circle done',
      detail: 'One more from above fills in the top, or finish now.',
    },
  },
  {
    active: { title: 'Now from above', detail: 'Tilt the camera down at its top.' },
    complete: { title: 'Every side is covered', detail: 'Finish to build your model.' },
  },
];

/** In priority order: conditions that stop the scan precede those that only lower its quality. */
const FEEDBACK_MESSAGES: [ScanFeedback, string][] = [
  ['environmentTooDark', 'Too dark. Turn on more light'],
  ['outOfFieldOfView', 'Point at the object'],
  ['movingTooFast', 'Move more slowly'],
  ['objectTooClose', 'Step back a little'],
  ['objectTooFar', 'Move closer'],
  ['objectNotDetected', 'No object found. Fit the box by hand'],
  ['environmentLowLight', 'More light would help'],
];

function getPassGuidance(progress: ScanProgress): UserMessage {
  if (hasReachedImageLimit(progress)) {
    return { title: 'Photo limit reached', detail: 'Finish to build your model.' };
  }
  const { active, complete } = PASS_GUIDANCE[progress.passNumber - 1];
  return progress.isPassComplete ? complete : active;
}

export function getScanGuidance(progress: ScanProgress): UserMessage {
  switch (progress.state) {
    case 'initializing':
      return { title: 'Starting the camera', detail: 'Face the object you want to scan.' };
    case 'ready':
      return { title: 'Aim at your object', detail: 'Put the dot on it, then continue.' };
    case 'detecting':
      return { title: 'Check the box', detail: 'Drag its sides until the object fits.' };
    case 'capturing':
      return getPassGuidance(progress);
    case 'finishing':
    case 'completed':
      return { title: 'Saving the photos', detail: 'This takes a moment.' };
  }
}

export function getFeedbackMessage(progress: ScanProgress): string | null {
  if (hasPassEnded(progress) || progress.state === 'finishing') return null;
  return FEEDBACK_MESSAGES.find(([feedback]) => progress.feedback.includes(feedback))?.[1] ?? null;
}
