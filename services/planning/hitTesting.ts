import type { PlanPoint } from '@/types/geometry';
import { findMinimum } from '@/utils/arrays';
import {
  addPoints,
  findClosestPoint,
  getLength,
  rotatePoint,
  subtractPoints,
} from '@/utils/planPoints';
import { containsPoint, findGap, getEdges } from '@/utils/polygons';

import { type Footprint, sortByDrawingOrder } from './footprints';
import type { Room } from './room';
import type { Projection } from './viewport';

/** How far a touch may be from an outline and still select it or snap to it. */
const TOUCH_TOLERANCE_POINTS = 12;
const ROTATION_HANDLE_OFFSET_POINTS = 32;

function getNearbyFootprints(
  point: PlanPoint,
  footprints: Footprint[],
  tolerance: number,
): Footprint[] {
  return footprints.filter(
    (footprint) => getLength([point, footprint.center]) <= footprint.boundingRadius + tolerance,
  );
}

function getDistanceToFootprint(point: PlanPoint, { colliders }: Footprint): number {
  const distances = colliders.map(({ outline }) =>
    containsPoint(outline, point) ? 0 : getLength(findGap(outline, [point])),
  );
  return Math.min(...distances);
}

/** The topmost item at or near `point`. Any other item within reach takes precedence over a rug. */
export function findFootprintAt(
  point: PlanPoint,
  footprints: Footprint[],
  { pointsPerMeter }: Projection,
): Footprint | undefined {
  const tolerance = TOUCH_TOLERANCE_POINTS / pointsPerMeter;
  const getDistance = (footprint: Footprint): number => getDistanceToFootprint(point, footprint);
  const candidates = sortByDrawingOrder(getNearbyFootprints(point, footprints, tolerance))
    .filter((footprint) => getDistance(footprint) <= tolerance)
    .reverse();
  const uprightCandidates = candidates.filter(({ isFlat }) => !isFlat);
  return findMinimum(uprightCandidates, getDistance) ?? findMinimum(candidates, getDistance);
}

/** In front of the item, in world space. */
export function getRotationHandlePoint(
  { center, depth, yaw }: Footprint,
  { pointsPerMeter }: Projection,
): PlanPoint {
  const distance = depth / 2 + ROTATION_HANDLE_OFFSET_POINTS / pointsPerMeter;
  return addPoints(center, rotatePoint([0, distance], yaw));
}

/** Makes the line from `origin` to `point` horizontal or vertical on the plan, if it nearly is. */
export function snapToAxes(point: PlanPoint, origin: PlanPoint, projection: Projection): PlanPoint {
  const tolerance = TOUCH_TOLERANCE_POINTS / projection.pointsPerMeter;
  const [x, y] = rotatePoint(subtractPoints(point, origin), -projection.yaw);
  if (Math.min(Math.abs(x), Math.abs(y)) > tolerance) return point;
  const offset: PlanPoint = Math.abs(x) > Math.abs(y) ? [x, 0] : [0, y];
  return addPoints(origin, rotatePoint(offset, projection.yaw));
}

/** Moves `point` to a nearby wall end, or else to the nearest edge of a wall, tabletop or item. */
export function snapToOutlines(
  point: PlanPoint,
  { walls, raisedPlanes }: Room,
  footprints: Footprint[],
  { pointsPerMeter }: Projection,
): PlanPoint {
  const tolerance = TOUCH_TOLERANCE_POINTS / pointsPerMeter;
  const getDistance = (target: PlanPoint): number => getLength([point, target]);
  const findNearest = (targets: PlanPoint[]): PlanPoint | undefined =>
    findMinimum(
      targets.filter((target) => getDistance(target) <= tolerance),
      getDistance,
    );
  const nearbyFootprints = getNearbyFootprints(point, footprints, tolerance);
  const shapes = [...raisedPlanes, ...nearbyFootprints.flatMap(({ colliders }) => colliders)];
  const edges = [...walls, ...shapes.flatMap(({ outline }) => getEdges(outline))];
  const edgePoints = edges.map((edge) => findClosestPoint(point, edge));
  return findNearest(walls.flat()) ?? findNearest(edgePoints) ?? point;
}
