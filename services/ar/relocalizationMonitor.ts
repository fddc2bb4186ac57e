import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import type { ArEngineEvents } from '@/types/arEngine';
import type { TrackingStatus } from '@/types/tracking';

import {
  NO_ATTEMPT,
  reduceRelocalization,
  type RelocalizationAction,
} from './relocalizationReducer';

/** A fast relocalization may skip 'relocalizing'; normal tracking for this long also counts. */
export const CONFIRMATION_DELAY_MS = 2000;

export interface RelocalizationMonitor {
  beginAttempt(): void;
  retryAttempt(): void;
  cancelAttempt(): void;
  reportTrackingStatus(status: TrackingStatus): void;
}

type TimerId = ReturnType<typeof setTimeout>;

/** Derives an engine's `relocState` events from raw tracking states, and owns their timers. */
export function createRelocalizationMonitor(
  onStateChange: ArEngineEvents['relocState'],
): RelocalizationMonitor {
  let attempt = NO_ATTEMPT;
  let timeoutTimerId: TimerId | undefined;
  let confirmationTimerId: TimerId | undefined;

  function dispatchAction(action: RelocalizationAction): void {
    const previousAttempt = attempt;
    attempt = reduceRelocalization(attempt, action);
    const { state, isAwaitingConfirmation } = attempt;

    const isSearching = state === 'searching' || state === 'limited';
    const isRestart = action.type === 'begin' || action.type === 'retry';
    if (!isSearching || isRestart) clearTimeout(timeoutTimerId);
    if (isSearching && isRestart) {
      timeoutTimerId = setTimeout(
        () => dispatchAction({ type: 'timeout' }),
        RELOCALIZATION_TIMEOUT_MS,
      );
    }

    if (!isAwaitingConfirmation) clearTimeout(confirmationTimerId);
    if (isAwaitingConfirmation && !previousAttempt.isAwaitingConfirmation) {
      confirmationTimerId = setTimeout(
        () => dispatchAction({ type: 'confirm' }),
        CONFIRMATION_DELAY_MS,
      );
    }

    if (state !== previousAttempt.state && state !== 'notStarted') onStateChange(state);
  }

  return {
    beginAttempt: () => dispatchAction({ type: 'begin' }),
    retryAttempt: () => dispatchAction({ type: 'retry' }),
    cancelAttempt: () => dispatchAction({ type: 'cancel' }),
    reportTrackingStatus: (status) => dispatchAction({ type: 'tracking', status }),
  };
}
