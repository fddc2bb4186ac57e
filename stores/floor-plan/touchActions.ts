import { MIN_TOUCH_TARGET } from '@/config/designTokens';
import { translatePose } from '@/services/layout/itemEdits';
import type { Footprint } from '@/services/planning/footprints';
import { findFootprintAt, getRotationHandlePoint } from '@/services/planning/hitTesting';
import { getRotationTowards } from '@/services/planning/planEdits';
import { getWorldPoint, type Viewport } from '@/services/planning/viewport';
import type { PlanPoint, ScreenPoint } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { addPoints, getLength, subtractPoints } from '@/utils/planPoints';

import type { PlanContext } from './canvasStore';
import type { MeasureActions } from './measureActions';
import type { ViewportActions } from './viewportActions';

/** Receives the finger's position in world space. */
type DragHandler = (point: PlanPoint) => void;

export interface TouchActions {
  handleTap(point: ScreenPoint): void;
  /** A drag activates only after the finger has moved, but acts on what it touched first. */
  recordTouchDown(point: ScreenPoint): void;
  beginDrag(): void;
  moveDrag(point: ScreenPoint): void;
  /** Commits a moved or rotated item as one undo step. */
  endDrag(): void;
  cancelDrag(): void;
}

export function createTouchActions(
  { services, planYaw, canvasStore, layoutStore, getFootprints }: PlanContext,
  view: ViewportActions,
  measuring: MeasureActions,
): TouchActions {
  const getViewport = (): Viewport => canvasStore.getState().viewport;
  let touchDownPoint: PlanPoint = [0, 0];
  let handleDrag: DragHandler | null = null;

  function isHandleTouched(handlePoint: PlanPoint): boolean {
    const distanceMeters = getLength([touchDownPoint, handlePoint]);
    return distanceMeters * getViewport().pointsPerMeter <= MIN_TOUCH_TARGET / 2;
  }

  function selectItem(itemId: string | null): void {
    const layout = layoutStore.getState();
    if (itemId !== null && itemId !== layout.selectedItemId) {
      services.haptics.playFeedback('selection');
    }
    layout.selectItem(itemId);
  }

  /** Keeps the touched world position under the finger. */
  function dragViewport(point: PlanPoint): void {
    const center = addPoints(getViewport().center, subtractPoints(touchDownPoint, point));
    canvasStore.setState({ viewport: { ...getViewport(), center } });
  }

  function beginMove(item: PlacedItem): DragHandler {
    selectItem(item.id);
    return (point) => {
      const transform = translatePose(item.transform, subtractPoints(point, touchDownPoint));
      canvasStore.setState({ draggedItem: { ...item, transform } });
    };
  }

  function beginRotation(item: PlacedItem): DragHandler {
    let wasSnapped = true;
    return (point) => {
      const { rotationY, isSnapped } = getRotationTowards(item, point, planYaw);
      if (isSnapped && !wasSnapped) services.haptics.playFeedback('snap');
      wasSnapped = isSnapped;
      canvasStore.setState({ draggedItem: { ...item, rotationY } });
    };
  }

  /** The selection moves even from under another item. A rug moves only once it is selected. */
  function findDraggedFootprint(selection: Footprint | undefined): Footprint | undefined {
    if (selection && findFootprintAt(touchDownPoint, [selection], getViewport())) return selection;
    const footprint = findFootprintAt(touchDownPoint, getFootprints(), getViewport());
    return footprint?.isFlat ? undefined : footprint;
  }

  function beginLayoutDrag(): DragHandler {
    const { selectedItemId } = layoutStore.getState();
    const selection = getFootprints().find(({ item }) => item.id === selectedItemId);
    const hasHandle = selection !== undefined && !selection.item.isLocked;
    if (hasHandle && isHandleTouched(getRotationHandlePoint(selection, getViewport()))) {
      return beginRotation(selection.item);
    }
    const item = findDraggedFootprint(selection)?.item;
    return item && !item.isLocked ? beginMove(item) : dragViewport;
  }

  function beginMeasurementDrag(points: PlanPoint[]): DragHandler {
    const index = points.findLastIndex(isHandleTouched);
    if (index === -1) return dragViewport;
    const grabOffset = subtractPoints(points[index], touchDownPoint);
    return (point) => measuring.movePoint(index, addPoints(point, grabOffset));
  }

  function cancelDrag(): void {
    handleDrag = null;
    canvasStore.setState({ draggedItem: null });
    view.commitViewport();
  }

  return {
    handleTap(screenPoint) {
      const point = getWorldPoint(screenPoint, getViewport());
      if (canvasStore.getState().measurementPoints) measuring.addPoint(point);
      else selectItem(findFootprintAt(point, getFootprints(), getViewport())?.item.id ?? null);
    },
    recordTouchDown(screenPoint) {
      touchDownPoint = getWorldPoint(screenPoint, getViewport());
    },
    beginDrag() {
      const { measurementPoints } = canvasStore.getState();
      handleDrag = measurementPoints ? beginMeasurementDrag(measurementPoints) : beginLayoutDrag();
    },
    moveDrag: (screenPoint) => handleDrag?.(getWorldPoint(screenPoint, getViewport())),
    endDrag() {
      const { draggedItem } = canvasStore.getState();
      if (draggedItem) {
        const { id, transform, rotationY } = draggedItem;
        layoutStore.getState().updateItem(id, { transform, rotationY });
      }
      cancelDrag();
    },
    cancelDrag,
  };
}
