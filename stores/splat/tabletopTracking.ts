import { reduceSession, type SessionEvent } from '@/services/ar/sessionReducer';
import type { ArEngine } from '@/types/arEngine';
import type { Unsubscribe } from '@/types/subscription';

import type { TabletopStore } from './tabletopStore';

function dispatchEvent(store: TabletopStore, event: SessionEvent): void {
  store.setState(({ status }) => ({ status: reduceSession(status, event) }));
}

/** Starts the engine from a new world origin, so the scene must be placed again. */
export async function startTabletopRun(arEngine: ArEngine, store: TabletopStore): Promise<void> {
  store.setState({ camera: null, position: null });
  dispatchEvent(store, { type: 'runStarted', anchoring: 'anchored' });
  try {
    await Promise.all([arEngine.start(), arEngine.setCameraEventsEnabled(true)]);
  } catch {
    dispatchEvent(store, { type: 'runFailed', reason: 'sessionError' });
  }
}

export function observeTabletopTracking(arEngine: ArEngine, store: TabletopStore): Unsubscribe {
  /** With nothing placed, a new run is quicker than a relocalization and cannot time out. */
  function resumeAfterInterruption(): void {
    if (!store.getState().position) void startTabletopRun(arEngine, store);
  }

  const subscriptions = [
    arEngine.addListener('cameraPose', (camera) => store.setState({ camera })),
    arEngine.addListener('planeFound', () => dispatchEvent(store, { type: 'planeFound' })),
    arEngine.addListener('trackingStatus', (status) => {
      dispatchEvent(store, { type: 'trackingChanged', status });
    }),
    arEngine.addListener('interrupted', (isInterrupted) => {
      dispatchEvent(store, { type: 'interruptionChanged', isInterrupted });
      // A new run must follow the relocalization attempt that the engine begins after this event.
      if (!isInterrupted) void Promise.resolve().then(resumeAfterInterruption);
    }),
    arEngine.addListener('relocState', (state) => {
      if (store.getState().status.phase !== 'relocalizing') return;
      if (state === 'relocalized') dispatchEvent(store, { type: 'layoutAnchored' });
      if (state === 'failed') void startTabletopRun(arEngine, store);
    }),
    arEngine.addListener('sessionFailed', () => {
      dispatchEvent(store, { type: 'runFailed', reason: 'sessionError' });
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
