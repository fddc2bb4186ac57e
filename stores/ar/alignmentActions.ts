import { type Alignment, alignItems, getBottomCenter } from '@/services/layout/alignment';
import { translatePosition } from '@/services/layout/itemEdits';
import type { NudgeDirection } from '@/services/layout/nudgeOffset';
import type { Vector3 } from '@/types/geometry';
import type { Unsubscribe } from '@/types/subscription';
import { getPosition } from '@/utils/pose';

import { getViewCenter } from '@/utils/viewCenter';
import type { DraftWriter } from './draftWriter';
import { findNudgeOffset } from './engineQueries';
import { dispatchSessionEvent, type SessionContext } from './sessionStore';

/** "Place layout by hand". The layout store keeps the earlier poses until `confirmAlignment`. */
export interface AlignmentActions {
  observePhase(): Unsubscribe;
  updateAlignment(getChanges: (alignment: Alignment) => Partial<Alignment>): void;
  nudgeLayout(direction: NudgeDirection): void;
  rotateLayout(angle: number): void;
  confirmAlignment(): void;
}

export function createAlignmentActions(
  context: SessionContext,
  draftWriter: DraftWriter,
): AlignmentActions {
  const { services, sessionStore, layoutStore, reportError } = context;

  async function findInitialPosition(): Promise<Vector3> {
    const { x, y } = getViewCenter(sessionStore.getState().viewSize);
    const hit = await services.arEngine.hitTest(x, y);
    if (hit) return hit.position;
    const surfaces = await services.arEngine.getSurfaces();
    const surface = surfaces.find(({ alignment }) => alignment === 'horizontal');
    return surface ? getBottomCenter(surface.boundary) : [0, 0, 0];
  }

  async function beginAlignment(): Promise<void> {
    const position = await findInitialPosition();
    const { phase, unrestoredItems } = sessionStore.getState();
    if (phase !== 'aligning') return;
    const { items, selectItem } = layoutStore.getState();
    const pivot = getBottomCenter(
      [...items, ...unrestoredItems].map((item) => getPosition(item.transform)),
    );
    selectItem(null);
    sessionStore.setState({ alignment: { pivot, position, rotationY: 0 } });
  }

  function updateAlignment(getChanges: (alignment: Alignment) => Partial<Alignment>): void {
    sessionStore.setState(({ alignment }) => ({
      alignment: alignment && { ...alignment, ...getChanges(alignment) },
    }));
  }

  async function nudgeLayout(direction: NudgeDirection): Promise<void> {
    const offset = await findNudgeOffset(context, direction);
    updateAlignment(({ position }) => ({ position: translatePosition(position, offset) }));
  }

  function confirmAlignment(): void {
    const { alignment, unrestoredItems } = sessionStore.getState();
    if (!alignment) return;
    // Clearing the alignment empties the scene, so each item is placed again with a new anchor.
    sessionStore.setState({
      alignment: null,
      unrestoredItems: alignItems(unrestoredItems, alignment),
    });
    layoutStore.getState().rewriteHistory((items) => alignItems(items, alignment));
    layoutStore.getState().markUnsaved();
    draftWriter.invalidateScan();
    dispatchSessionEvent(sessionStore, { type: 'layoutAnchored' });
    services.haptics.playFeedback('placement');
  }

  return {
    observePhase: () =>
      sessionStore.subscribe(({ phase }, previous) => {
        if (phase === 'aligning' && previous.phase !== phase) beginAlignment().catch(reportError);
      }),
    updateAlignment,
    nudgeLayout: (direction) => void nudgeLayout(direction).catch(reportError),
    rotateLayout: (angle) => updateAlignment(({ rotationY }) => ({ rotationY: rotationY + angle })),
    confirmAlignment,
  };
}
