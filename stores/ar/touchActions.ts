import { type DragTarget, type DragTracker, startDrag } from '@/services/ar/dragTracker';
import { findItem, getSelectedItem } from '@/stores/layoutStore';
import type { ScreenPoint } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { getPosition, replacePosition } from '@/utils/pose';

import type { AlignmentActions } from './alignmentActions';
import { applyAnchorDrift, findSurfacePosition } from './engineQueries';
import type { SessionContext } from './sessionStore';
import type { ToolActions } from './toolActions';

/** One-finger gestures on the camera view. */
export interface TouchActions {
  handleTap(point: ScreenPoint): void;
  /** A drag is recognized only after some movement, but grabs what was under this point. */
  recordTouchDown(point: ScreenPoint): void;
  beginDrag(): void;
  moveDrag(point: ScreenPoint): void;
  endDrag(): void;
}

export function createTouchActions(
  context: SessionContext,
  toolActions: ToolActions,
  { updateAlignment }: AlignmentActions,
): TouchActions {
  const { services, sessionStore, layoutStore, showToast, reportError } = context;
  const { arEngine, haptics } = services;
  let touchDownPoint: ScreenPoint = { x: 0, y: 0 };
  let dragTracker: DragTracker | null = null;

  function selectItem(itemId: string | null): void {
    const layout = layoutStore.getState();
    if (itemId !== null && itemId !== layout.selectedItemId) haptics.playFeedback('selection');
    sessionStore.setState({ tool: { name: 'select' } });
    layout.selectItem(itemId);
  }

  async function handleTap(point: ScreenPoint): Promise<void> {
    const { phase, tool } = sessionStore.getState();
    if (phase === 'aligning') {
      const position = await findSurfacePosition(context, point);
      if (position) updateAlignment(() => ({ position }));
    }
    if (phase !== 'editing') return;
    if (tool.name === 'place') toolActions.placeModel(point);
    else if (tool.name === 'measure') toolActions.setMeasurementEndpoint(point);
    else selectItem(await arEngine.findItemAtPoint(point.x, point.y));
  }

  /** A drag that misses moves the selected item, so a small one need not be hit exactly. */
  async function findDraggedItem(point: ScreenPoint): Promise<PlacedItem | undefined> {
    const touchedItemId = await arEngine.findItemAtPoint(point.x, point.y);
    const layout = layoutStore.getState();
    const candidates = [findItem(layout, touchedItemId), getSelectedItem(layout)];
    const item = candidates.find((candidate) => candidate?.isLocked === false);
    if (!item) {
      if (candidates.some(Boolean)) showToast('Unlock this item to move it');
      return undefined;
    }
    await applyAnchorDrift(context, item.id);
    selectItem(item.id);
    return getSelectedItem(layoutStore.getState());
  }

  function createItemTarget({ id, transform }: PlacedItem): DragTarget {
    return {
      position: getPosition(transform),
      previewPosition(position) {
        arEngine.update(id, { transform: replacePosition(transform, position) }).catch(reportError);
      },
      commitPosition(position) {
        layoutStore.getState().updateItem(id, { transform: replacePosition(transform, position) });
      },
    };
  }

  async function findDragTarget(point: ScreenPoint): Promise<DragTarget | null> {
    const { phase, tool, alignment } = sessionStore.getState();
    if (alignment) {
      const moveLayout: DragTarget['commitPosition'] = (position) =>
        updateAlignment(() => ({ position }));
      const { position } = alignment;
      return { position, previewPosition: moveLayout, commitPosition: moveLayout };
    }
    if (phase !== 'editing' || tool.name === 'place' || tool.name === 'measure') return null;
    const item = await findDraggedItem(point);
    return item ? createItemTarget(item) : null;
  }

  return {
    handleTap: (point) => void handleTap(point).catch(reportError),
    recordTouchDown(point) {
      touchDownPoint = point;
    },
    beginDrag() {
      const startPoint = touchDownPoint;
      const findTarget = (): Promise<DragTarget | null> => findDragTarget(startPoint);
      dragTracker = startDrag({ engine: arEngine, startPoint, findTarget, onError: reportError });
    },
    moveDrag: (point) => dragTracker?.moveTouch(point),
    endDrag() {
      void dragTracker?.endDrag();
      dragTracker = null;
    },
  };
}
