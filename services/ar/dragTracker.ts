import type { ArEngine } from '@/types/arEngine';
import type { ScreenPoint, Vector3 } from '@/types/geometry';

import { createGrab, getDraggedPosition, type Grab } from './dragGeometry';

/** An item, or a whole layout. */
export interface DragTarget {
  position: Vector3;
  previewPosition(position: Vector3): void;
  commitPosition(position: Vector3): void;
}

export interface DragTracker {
  moveTouch(point: ScreenPoint): void;
  /** Commits the position of the last point, once its query has returned. */
  endDrag(): Promise<void>;
}

interface DragOptions {
  engine: Pick<ArEngine, 'getScreenRay'>;
  startPoint: ScreenPoint;
  findTarget(): Promise<DragTarget | null>;
  onError(error: unknown): void;
}

/** Follows one drag with at most one native query in flight. The latest point wins. */
export function startDrag({ engine, startPoint, findTarget, onError }: DragOptions): DragTracker {
  let target: DragTarget | null = null;
  let grab: Grab | null = null;
  let pendingPoint: ScreenPoint | null = null;
  let lastPosition: Vector3 | null = null;

  async function grabTarget(): Promise<void> {
    target = await findTarget();
    if (!target) return;
    const ray = await engine.getScreenRay(startPoint.x, startPoint.y);
    grab = ray && createGrab(ray, target.position);
  }

  async function previewPendingPoint(): Promise<void> {
    const point = pendingPoint;
    pendingPoint = null;
    if (!point || !target || !grab) return;
    const ray = await engine.getScreenRay(point.x, point.y);
    const position = ray && getDraggedPosition(grab, ray);
    if (!position) return;
    lastPosition = position;
    target.previewPosition(position);
  }

  let queryChain = grabTarget().catch(onError);

  return {
    moveTouch(point) {
      if (!pendingPoint) queryChain = queryChain.then(previewPendingPoint).catch(onError);
      pendingPoint = point;
    },
    async endDrag() {
      await queryChain;
      if (lastPosition) target?.commitPosition(lastPosition);
    },
  };
}
