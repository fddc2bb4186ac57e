import { translatePosition } from '@/services/layout/itemEdits';
import type { PlanPoint, Ray, Vector3 } from '@/types/geometry';
import { intersectHorizontalPlane } from '@/utils/pose';

/** Flatter rays are tilted down to this, so that a touch above the horizon still drags. */
const MIN_DESCENT_RADIANS = 0.1;

/** Where a drag holds an item. */
export interface Grab {
  /** The height of the horizontal plane that the touch moves on. */
  planeY: number;
  /** The height of the item's surface, which a drag never changes. */
  surfaceY: number;
  /** From the touch on that plane to the item. */
  offset: PlanPoint;
}

function limitRaySlope({ origin, direction }: Ray): Ray {
  const descent = Math.max(-Math.asin(direction[1]), MIN_DESCENT_RADIANS);
  const heading = Math.atan2(direction[0], direction[2]);
  const horizontalLength = Math.cos(descent);
  return {
    origin,
    direction: [
      Math.sin(heading) * horizontalLength,
      -Math.sin(descent),
      Math.cos(heading) * horizontalLength,
    ],
  };
}

/** The height of the ray once it has traveled as far horizontally as `position` is away. */
function getRayHeightAt({ origin, direction }: Ray, position: Vector3): number {
  const horizontalDistance = Math.hypot(position[0] - origin[0], position[2] - origin[2]);
  return origin[1] + Math.tan(Math.asin(direction[1])) * horizontalDistance;
}

/**
 * The plane passes through the item at the touched height. On the surface itself, a touch on the
 * top of a tall item would land far behind it, and the item would outrun the finger.
 */
export function createGrab(touchRay: Ray, position: Vector3): Grab | null {
  const ray = limitRaySlope(touchRay);
  const [x, surfaceY, z] = position;
  const planeY = Math.max(surfaceY, getRayHeightAt(ray, position));
  const touch = intersectHorizontalPlane(ray, planeY);
  return touch && { planeY, surfaceY, offset: [x - touch[0], z - touch[2]] };
}

export function getDraggedPosition(grab: Grab, touchRay: Ray): Vector3 | null {
  const touch = intersectHorizontalPlane(limitRaySlope(touchRay), grab.planeY);
  return touch && translatePosition([touch[0], grab.surfaceY, touch[2]], grab.offset);
}
