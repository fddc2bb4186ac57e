import { MAX_HEIGHT_OFFSET_METERS } from '@/config/limits';
import { addStep } from '@/services/layout/itemEdits';
import type { PlanPoint } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { containsPoint } from '@/utils/polygons';
import { getPosition, getYaw, getYawTowards, replacePosition } from '@/utils/pose';

import { isObstacle } from './collisions';
import type { Footprint } from './footprints';
import type { Room } from './room';

const SNAP_STEP_RADIANS = Math.PI / 4;
const SNAP_TOLERANCE_RADIANS = Math.PI / 36;
/** An item this close to its support already rests on it. */
const RESTING_TOLERANCE_METERS = 0.05;

/** The `rotationY` at which the item is square to the plan. */
function getSquaredRotation({ transform }: PlacedItem, planYaw: number): number {
  return planYaw - getYaw(transform);
}

/** The `rotationY` one `step` on, rounded so that steps reach the plan's axes. */
export function getSteppedRotation(item: PlacedItem, step: number, planYaw: number): number {
  const squaredRotation = getSquaredRotation(item, planYaw);
  return squaredRotation + addStep(item.rotationY - squaredRotation, step);
}

/** Faces the item towards `[x, z]`, snapping to the plan's axes and diagonals. */
export function getRotationTowards(
  item: PlacedItem,
  [x, z]: PlanPoint,
  planYaw: number,
): { rotationY: number; isSnapped: boolean } {
  const angle = getYawTowards(getPosition(item.transform), [x, 0, z]) - planYaw;
  const snappedAngle = Math.round(angle / SNAP_STEP_RADIANS) * SNAP_STEP_RADIANS;
  const isSnapped = Math.abs(angle - snappedAngle) <= SNAP_TOLERANCE_RADIANS;
  const rotationY = getSquaredRotation(item, planYaw) + (isSnapped ? snappedAngle : angle);
  return { rotationY, isSnapped };
}

export interface RestingEdit {
  direction: 'up' | 'down';
  changes: Pick<PlacedItem, 'transform' | 'heightOffset'>;
}

/** The top of each larger item that the target's center is above, inside or below. */
function getSupportHeights(target: Footprint, footprints: Footprint[]): number[] {
  return footprints
    .filter((other) => isObstacle(other) && other.width * other.depth > target.width * target.depth)
    .flatMap(({ colliders }) => colliders)
    .filter(({ outline }) => containsPoint(outline, target.center))
    .map(({ heightRange }) => heightRange[1]);
}

/**
 * Stands the item on the highest surface or larger item at its center. A plan has no height axis,
 * so this is how a lamp gets onto a table and off it. Returns null if the item is there already.
 */
export function findRestingEdit(
  target: Footprint,
  footprints: Footprint[],
  { floorY, raisedPlanes }: Room,
): RestingEdit | null {
  const planesAtCenter = raisedPlanes.filter(({ outline }) =>
    containsPoint(outline, target.center),
  );
  const surfaceY = Math.max(floorY, ...planesAtCenter.map(({ y }) => y));
  const offsets = getSupportHeights(target, footprints).map((topY) => topY - surfaceY);
  const heightOffset = Math.max(0, ...offsets.filter((y) => y <= MAX_HEIGHT_OFFSET_METERS));
  const rise = surfaceY + heightOffset - target.heightRange[0];
  if (Math.abs(rise) <= RESTING_TOLERANCE_METERS) return null;

  const [x, z] = target.center;
  const transform = replacePosition(target.item.transform, [x, surfaceY, z]);
  return { direction: rise > 0 ? 'up' : 'down', changes: { transform, heightOffset } };
}
