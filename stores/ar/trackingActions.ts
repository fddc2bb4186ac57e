import type { FailureReason, LayoutAnchoring, SessionEvent } from '@/services/ar/sessionReducer';
import { restoreItemPoses } from '@/services/layout/anchorPoses';
import type { Unsubscribe } from '@/types/subscription';
import { hasErrorCode } from '@/utils/appError';
import { formatCount } from '@/utils/formatting';

import type { DraftWriter } from './draftWriter';
import { loadLayoutModels } from './sceneModels';
import { dispatchSessionEvent, type SessionContext } from './sessionStore';

/** A run lasts from one start of the engine, with a new world origin, to the next. */
export interface TrackingActions {
  observeEngine(): Unsubscribe[];
  startRun(anchoring: LayoutAnchoring): Promise<void>;
  stopRun(): void;
  retryRelocalization(): void;
  /** Starts an empty session. The Space or draft that was being opened stays as it is. */
  openWithoutRestoring(): void;
  /** Starts a new run in which the user positions the layout, if there is one. */
  restartWithAlignment(): void;
}

function getFailureReason(error: unknown): FailureReason {
  if (hasErrorCode(error, 'unsupportedDevice')) return 'unsupportedDevice';
  return hasErrorCode(error, 'unreadableWorldMap') ? 'unreadableWorldMap' : 'sessionError';
}

export function createTrackingActions(
  context: SessionContext,
  draftWriter: DraftWriter,
): TrackingActions {
  const { services, source, sessionStore, layoutStore, showToast, reportError } = context;
  const { arEngine, haptics } = services;
  const dispatchEvent = (event: SessionEvent): void => dispatchSessionEvent(sessionStore, event);
  let currentRunId = 0;

  async function startRun(anchoring: LayoutAnchoring): Promise<void> {
    currentRunId += 1;
    const runId = currentRunId;
    dispatchEvent({ type: 'runStarted', anchoring });
    sessionStore.setState(({ tool }) => ({
      alignment: null,
      tool: tool.name === 'place' ? tool : { name: 'select' },
    }));
    try {
      await Promise.all([arEngine.start(), loadLayoutModels(context)]);
      if (runId === currentRunId && anchoring === 'awaitingWorldMap' && source.worldMapUri) {
        await arEngine.loadWorldMap(source.worldMapUri);
      }
    } catch (error) {
      if (runId !== currentRunId) return;
      dispatchEvent({ type: 'runFailed', reason: getFailureReason(error) });
    }
  }

  async function restoreLayout(): Promise<void> {
    const restoredAnchors = await arEngine.getItemPoses();
    const { relocalizationState, unrestoredItems, spaceId } = sessionStore.getState();
    if (relocalizationState !== 'relocalized') return;

    const { items, rewriteHistory } = layoutStore.getState();
    const restoredItems = restoreItemPoses([...items, ...unrestoredItems], restoredAnchors);
    // Nothing can be edited before the restore, so the current revision is the only one.
    rewriteHistory(() => restoredItems.slice(0, items.length));
    sessionStore.setState({ unrestoredItems: restoredItems.slice(items.length) });
    draftWriter.recordSpaceAnchors(restoredItems);
    dispatchEvent({ type: 'layoutAnchored' });
    haptics.playFeedback('success');
    // The toast would cover the banner that reports unrestored items.
    if (unrestoredItems.length === 0) {
      showToast(`Relocalized: ${formatCount(items.length, 'item')} back in place`, 'success');
    }
    // On a full disk only the "last opened" time is lost, which needs no message.
    if (spaceId !== null) await services.spaces.markOpened(spaceId).catch(() => undefined);
  }

  function completeRelocalization(): void {
    const { phase, anchoring } = sessionStore.getState();
    if (phase !== 'relocalizing') return;
    if (anchoring === 'anchored') dispatchEvent({ type: 'layoutAnchored' });
    else restoreLayout().catch(reportError);
  }

  function needsWorldSpace(): boolean {
    const { phase, spaceId } = sessionStore.getState();
    const { items, undoStack, redoStack } = layoutStore.getState();
    const isLayoutUnused = items.length + undoStack.length + redoStack.length === 0;
    return phase === 'relocalizing' && (spaceId !== null || !isLayoutUnused);
  }

  /** With nothing anchored, a new run is quicker than a relocalization and cannot time out. */
  function resumeAfterInterruption(): void {
    const { phase, anchoring } = sessionStore.getState();
    if (phase !== 'failed' && !needsWorldSpace()) void startRun(anchoring);
  }

  return {
    observeEngine: () => [
      arEngine.addListener('planeFound', () => dispatchEvent({ type: 'planeFound' })),
      arEngine.addListener('mappingStatus', (status) => {
        dispatchEvent({ type: 'mappingChanged', status });
      }),
      arEngine.addListener('trackingStatus', (status) => {
        dispatchEvent({ type: 'trackingChanged', status });
      }),
      arEngine.addListener('relocState', (state) => {
        dispatchEvent({ type: 'relocalizationChanged', state });
        if (state === 'relocalized') completeRelocalization();
      }),
      arEngine.addListener('interrupted', (isInterrupted) => {
        dispatchEvent({ type: 'interruptionChanged', isInterrupted });
        // The engine begins to relocalize after this event, which a new run must then cancel.
        if (!isInterrupted) void Promise.resolve().then(resumeAfterInterruption);
      }),
      arEngine.addListener('sessionFailed', ({ isCameraUnauthorized }) => {
        const reason = isCameraUnauthorized ? 'cameraUnauthorized' : 'sessionError';
        dispatchEvent({ type: 'runFailed', reason });
      }),
    ],
    startRun,
    stopRun() {
      currentRunId += 1;
      dispatchEvent({ type: 'runStopped' });
      arEngine.stopSession().catch(reportError);
    },
    retryRelocalization() {
      if (sessionStore.getState().phase === 'failed') void startRun('awaitingWorldMap');
      else arEngine.retryRelocalization();
    },
    openWithoutRestoring() {
      draftWriter.beginNewDraft();
      layoutStore.getState().loadItems([]);
      sessionStore.setState({ spaceId: null, unrestoredItems: [] });
      void startRun('anchored');
    },
    restartWithAlignment() {
      const { items, clearHistory } = layoutStore.getState();
      // With no items to align, the poses in the history cannot follow into the new world space.
      if (items.length === 0) clearHistory();
      void startRun(items.length === 0 ? 'anchored' : 'awaitingAlignment');
    },
  };
}
