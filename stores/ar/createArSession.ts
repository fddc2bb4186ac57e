import { resolveSessionSource, type SessionSource } from '@/services/ar/sessionSource';
import type { TwoFingerTracker } from '@/services/ar/twoFingerTracker';
import { createLayoutStore, type LayoutStore } from '@/stores/layoutStore';
import type { PaywallState } from '@/stores/paywallStore';
import type { ToastState } from '@/stores/toastStore';
import type { ViewSize } from '@/types/geometry';
import type { RootStackParamList } from '@/types/navigation';
import type { AppServices } from '@/types/services/appServices';
import type { Unsubscribe } from '@/types/subscription';
import { describeError } from '@/utils/errorMessages';

import { type AlignmentActions, createAlignmentActions } from './alignmentActions';
import { createDraftWriter } from './draftWriter';
import { createItemActions, type ItemActions } from './itemActions';
import { observeScene } from './observeScene';
import { createSaveActions, type SaveActions } from './saveActions';
import { createSessionStore, type SessionContext, type SessionStore } from './sessionStore';
import { createToolActions, type ToolActions } from './toolActions';
import { createTouchActions, type TouchActions } from './touchActions';
import { createTrackingActions, type TrackingActions } from './trackingActions';
import { createTwoFingerActions } from './twoFingerActions';

/** The state and actions of one visit to the AR screen. */
export interface ArSession {
  source: SessionSource;
  sessionStore: SessionStore;
  layoutStore: LayoutStore;
  tracking: TrackingActions;
  tools: ToolActions;
  items: ItemActions;
  alignment: AlignmentActions;
  touches: TouchActions;
  twoFingers: TwoFingerTracker;
  saving: SaveActions;
  /** Starts the engine, and returns the function that stops it. */
  startSession(): Unsubscribe;
}

interface ArSessionOptions extends Pick<ToastState, 'showToast'>, Pick<PaywallState, 'requestPro'> {
  services: AppServices;
  params: RootStackParamList['ArSession'];
  viewSize: ViewSize;
  isMotionReduced: boolean;
}

export function createArSession(options: ArSessionOptions): ArSession {
  const { services, params, viewSize, isMotionReduced, showToast, requestPro } = options;
  const source = resolveSessionSource(services, params);
  const sessionStore = createSessionStore(source, viewSize);
  const layoutStore = createLayoutStore({
    createId: services.createId,
    getModel: services.models.getModel,
  });
  layoutStore.getState().loadItems(source.items);
  if (source.draftId !== null) layoutStore.getState().markUnsaved();

  function reportError(error: unknown): void {
    // Engine calls that are in flight when a run ends reject as a matter of course.
    const { phase } = sessionStore.getState();
    if (phase !== 'failed' && phase !== 'stopped') showToast(describeError(error).title, 'warning');
  }

  const context: SessionContext = {
    services,
    source,
    sessionStore,
    layoutStore,
    showToast,
    reportError,
  };
  const draftWriter = createDraftWriter(context);
  const tracking = createTrackingActions(context, draftWriter);
  const tools = createToolActions(context);
  const items = createItemActions(context);
  const alignment = createAlignmentActions(context, draftWriter);

  function startSession(): Unsubscribe {
    const subscriptions = [
      ...observeScene(context, !isMotionReduced),
      ...tracking.observeEngine(),
      ...items.observeItems(),
      ...draftWriter.observeEdits(),
      alignment.observePhase(),
    ];
    void tracking.startRun(source.anchoring);
    if (source.modelId !== null) tools.pickModel(source.modelId);

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      tracking.stopRun();
      void draftWriter.flushDraft();
    };
  }

  return {
    source,
    sessionStore,
    layoutStore,
    tracking,
    tools,
    items,
    alignment,
    touches: createTouchActions(context, tools, alignment),
    twoFingers: createTwoFingerActions(context, items, alignment),
    saving: createSaveActions(context, draftWriter, requestPro),
    startSession,
  };
}
