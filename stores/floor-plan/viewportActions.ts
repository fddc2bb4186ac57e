import { getPlanBounds } from '@/services/planning/planBounds';
import {
  fitViewport,
  isPointVisible,
  panViewport,
  type Viewport,
  zoomViewport,
} from '@/services/planning/viewport';
import { getSelectedItem } from '@/stores/layoutStore';
import type { ScreenPoint } from '@/types/geometry';
import { projectToPlan } from '@/utils/planPoints';
import { getPosition } from '@/utils/pose';

import { getViewCenter } from '@/utils/viewCenter';
import type { PlanContext } from './canvasStore';

/** Room for the dimension lines, and above and below them for the canvas's controls. */
export const FIT_MARGIN: ScreenPoint = { x: 42, y: 88 };
/** On a short canvas the controls sit beside the dimension labels, so that the plan stays legible. */
const MAX_FIT_MARGIN_FRACTION = 0.2;

export interface ViewportActions {
  setCanvasSize(width: number, height: number): void;
  fitPlan(): void;
  /** Moves the drawing without rendering it again. `commitViewport` must follow. */
  previewPan(offset: ScreenPoint): void;
  /** Scales the drawing without rendering it again. `commitViewport` must follow. */
  previewZoom(ratio: number, focalPoint: ScreenPoint): void;
  commitViewport(): void;
  panPlan(offset: ScreenPoint): void;
  zoomPlan(ratio: number): void;
  /** Centers the selected item if it is outside the canvas. */
  revealSelection(): void;
}

export function createViewportActions(context: PlanContext): ViewportActions {
  const { room, planYaw, canvasStore, layoutStore, getFootprints } = context;
  const getViewport = (): Viewport => canvasStore.getState().viewport;

  function renderViewport(viewport: Viewport): void {
    canvasStore.setState({ viewport, renderedViewport: viewport });
  }

  function fitPlanInto(width: number, height: number): void {
    const bounds = getPlanBounds(room, getFootprints(), planYaw);
    const margin = { ...FIT_MARGIN, y: Math.min(FIT_MARGIN.y, height * MAX_FIT_MARGIN_FRACTION) };
    const viewport = fitViewport({ yaw: planYaw, width, height }, bounds, margin);
    canvasStore.setState({ viewport, renderedViewport: viewport, fittedViewport: viewport });
  }

  return {
    setCanvasSize(width, height) {
      const viewport = getViewport();
      if (width !== viewport.width || height !== viewport.height) fitPlanInto(width, height);
    },
    fitPlan: () => fitPlanInto(getViewport().width, getViewport().height),
    previewPan: (offset) => canvasStore.setState({ viewport: panViewport(getViewport(), offset) }),
    previewZoom: (ratio, focalPoint) =>
      canvasStore.setState({ viewport: zoomViewport(getViewport(), ratio, focalPoint) }),
    commitViewport: () => renderViewport(getViewport()),
    panPlan: (offset) => renderViewport(panViewport(getViewport(), offset)),
    zoomPlan: (ratio) =>
      renderViewport(zoomViewport(getViewport(), ratio, getViewCenter(getViewport()))),
    revealSelection() {
      const item = getSelectedItem(layoutStore.getState());
      if (!item) return;
      const center = projectToPlan(getPosition(item.transform));
      if (!isPointVisible(center, getViewport())) renderViewport({ ...getViewport(), center });
    },
  };
}
