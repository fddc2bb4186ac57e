import type { RelocalizationState, TrackingStatus } from '@/types/tracking';

export interface RelocalizationAttempt {
  state: RelocalizationState;
  /** ARKit can report 'normal' before it starts to relocalize, so 'normal' alone proves nothing. */
  hasSeenRelocalizing: boolean;
  /** Tracking is normal with an item anchor present, although 'relocalizing' was never reported. */
  isAwaitingConfirmation: boolean;
}

export type RelocalizationAction =
  | { type: 'begin' | 'retry' | 'cancel' | 'timeout' | 'confirm' }
  | { type: 'tracking'; status: TrackingStatus };

export const NO_ATTEMPT: RelocalizationAttempt = {
  state: 'notStarted',
  hasSeenRelocalizing: false,
  isAwaitingConfirmation: false,
};

const SUCCESSFUL_ATTEMPT: RelocalizationAttempt = { ...NO_ATTEMPT, state: 'relocalized' };

function applyTrackingStatus(
  attempt: RelocalizationAttempt,
  { state: trackingState, hasItemAnchor }: TrackingStatus,
): RelocalizationAttempt {
  if (trackingState === 'normal' && attempt.hasSeenRelocalizing) return SUCCESSFUL_ATTEMPT;

  const isLimited = trackingState === 'excessiveMotion' || trackingState === 'insufficientFeatures';
  const progressState = isLimited ? 'limited' : 'searching';
  return {
    state: attempt.state === 'failed' ? 'failed' : progressState,
    hasSeenRelocalizing: attempt.hasSeenRelocalizing || trackingState === 'relocalizing',
    isAwaitingConfirmation: trackingState === 'normal' && hasItemAnchor,
  };
}

export function reduceRelocalization(
  attempt: RelocalizationAttempt,
  action: RelocalizationAction,
): RelocalizationAttempt {
  if (action.type === 'begin') return { ...NO_ATTEMPT, state: 'searching' };
  if (action.type === 'cancel') return NO_ATTEMPT;
  if (attempt.state === 'notStarted' || attempt.state === 'relocalized') return attempt;

  switch (action.type) {
    case 'tracking':
      return applyTrackingStatus(attempt, action.status);
    case 'confirm':
      return SUCCESSFUL_ATTEMPT;
    case 'timeout':
      return { ...attempt, state: 'failed' };
    case 'retry':
      return { ...attempt, state: 'searching' };
  }
}
