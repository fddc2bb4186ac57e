import type { TrackingStatus } from '@/types/tracking';
import type { UserMessage } from '@/utils/errorMessages';

/** A well-lit room is 1000. Below this, ARKit finds few features. */
const DARK_ROOM_LUMENS = 250;

export type TrackingProblem =
  'insufficientLight' | 'excessiveMotion' | 'insufficientFeatures' | 'positionLost';

export const ADVICE_BY_PROBLEM: Record<TrackingProblem, UserMessage> = {
  insufficientLight: { title: 'Turn on more light', detail: "It's too dark to see the room." },
  excessiveMotion: { title: 'Move more slowly', detail: "The camera can't keep up." },
  insufficientFeatures: {
    title: 'Point at more detail',
    detail: 'Aim at a rug, a corner or some furniture.',
  },
  positionLost: {
    title: 'Point back at where you were',
    detail: 'Your items return once the room is recognized.',
  },
};

export function getTrackingProblem(status: TrackingStatus): TrackingProblem | null {
  if (status.state === 'normal') return null;
  if (status.state === 'excessiveMotion') return 'excessiveMotion';
  if (status.ambientLumens !== null && status.ambientLumens < DARK_ROOM_LUMENS)
    return 'insufficientLight';
  return status.state === 'insufficientFeatures' ? 'insufficientFeatures' : null;
}
