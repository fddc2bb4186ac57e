import { createStore, type StoreApi } from 'zustand';

import type { Footprint } from '@/services/planning/footprints';
import type { Room } from '@/services/planning/room';
import { MIN_POINTS_PER_METER, type Viewport } from '@/services/planning/viewport';
import type { LayoutStore } from '@/stores/layoutStore';
import type { PlanPoint } from '@/types/geometry';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem } from '@/types/space';
import type { Segment } from '@/utils/planPoints';

export interface CanvasState {
  /** Follows the fingers. Its size is zero until the canvas is laid out. */
  viewport: Viewport;
  /** The viewport that the drawing was rendered for. A gesture only transforms that drawing. */
  renderedViewport: Viewport;
  /** The same object as `viewport` until the user pans or zooms away from the whole plan. */
  fittedViewport: Viewport;
  /** The selected item during a move or a rotation, before the edit is committed. */
  draggedItem: PlacedItem | null;
  /** Up to two points in world space, or null while the Measure tool is off. */
  measurementPoints: PlanPoint[] | null;
}

export type CanvasStore = StoreApi<CanvasState>;

/** What every group of floor plan actions works with. */
export interface PlanContext {
  services: AppServices;
  room: Room;
  /** The world yaw of the plan's horizontal axis. Edits do not change it. */
  planYaw: number;
  layoutStore: LayoutStore;
  canvasStore: CanvasStore;
  getFootprints(): Footprint[];
}

export function createCanvasStore(planYaw: number): CanvasStore {
  const viewport: Viewport = {
    center: [0, 0],
    yaw: planYaw,
    pointsPerMeter: MIN_POINTS_PER_METER,
    width: 0,
    height: 0,
  };
  return createStore<CanvasState>(() => ({
    viewport,
    renderedViewport: viewport,
    fittedViewport: viewport,
    draggedItem: null,
    measurementPoints: null,
  }));
}

/** Until the second point is set, the line ends at the center of the canvas. */
export function getMeasurementLine({ measurementPoints, viewport }: CanvasState): Segment | null {
  if (measurementPoints === null || measurementPoints.length === 0) return null;
  const [start, end = viewport.center] = measurementPoints;
  return [start, end];
}
