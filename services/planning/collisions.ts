import { findClosestPoint, getLength, type Segment } from '@/utils/planPoints';
import { getIntervalPenetration, getPenetration, type Interval } from '@/utils/polygons';

import type { Collider, Footprint } from './footprints';

// Items that penetrate each other by no more than this count as touching.
const HORIZONTAL_TOLERANCE_METERS = 0.02;
const VERTICAL_TOLERANCE_METERS = 0.05;
/** Limits both tolerances to this fraction of the smaller item, so that miniatures can overlap. */
const MAX_TOLERANCE_RATIO = 0.25;
/** A detected wall can be several centimeters from the real one. */
const WALL_TOLERANCE_METERS = 0.05;

/** A lower bound of the distance between two items. A drag computes it for every item. */
export function getBoundingCircleGap(first: Footprint, second: Footprint): number {
  const offsetX = second.center[0] - first.center[0];
  const offsetZ = second.center[1] - first.center[1];
  const centerDistance = Math.sqrt(offsetX * offsetX + offsetZ * offsetZ);
  return centerDistance - first.boundingRadius - second.boundingRadius;
}

export function areBoundingCirclesIntersecting(first: Footprint, second: Footprint): boolean {
  return getBoundingCircleGap(first, second) <= 0;
}

/** False for a rug, and for a missing model, whose size is unknown. */
export function isObstacle({ model, isFlat }: Footprint): boolean {
  return model !== undefined && !isFlat;
}

function getHorizontalTolerance(first: Footprint, second: Footprint): number {
  const shortestSide = Math.min(first.width, first.depth, second.width, second.depth);
  return Math.min(HORIZONTAL_TOLERANCE_METERS, MAX_TOLERANCE_RATIO * shortestSide);
}

function getVerticalTolerance(first: Footprint, second: Footprint): number {
  const getHeight = ([bottomY, topY]: Interval): number => topY - bottomY;
  const lowestHeight = Math.min(getHeight(first.heightRange), getHeight(second.heightRange));
  return Math.min(VERTICAL_TOLERANCE_METERS, MAX_TOLERANCE_RATIO * lowestHeight);
}

/** The pairs of colliders that overlap when seen from above, whatever their heights. */
export function findStackedColliders(first: Footprint, second: Footprint): [Collider, Collider][] {
  if (!areBoundingCirclesIntersecting(first, second)) return [];
  const tolerance = getHorizontalTolerance(first, second);
  return first.colliders.flatMap((collider) =>
    second.colliders
      .filter((other) => getPenetration(collider.outline, other.outline) > tolerance)
      .map((other): [Collider, Collider] => [collider, other]),
  );
}

export function areAtSameHeight(first: Footprint, second: Footprint): boolean {
  const penetration = getIntervalPenetration(first.heightRange, second.heightRange);
  return penetration > getVerticalTolerance(first, second);
}

export function areOverlapping(first: Footprint, second: Footprint): boolean {
  if (!areBoundingCirclesIntersecting(first, second)) return false;
  if (!isObstacle(first) || !isObstacle(second)) return false;
  const tolerance = getVerticalTolerance(first, second);
  return findStackedColliders(first, second).some(
    ([collider, other]) =>
      getIntervalPenetration(collider.heightRange, other.heightRange) > tolerance,
  );
}

/** A wall counts from floor to ceiling, since a scan rarely covers its full height. */
export function isCrossingWall(footprint: Footprint, wall: Segment): boolean {
  const { model, center, colliders } = footprint;
  const centerDistance = getLength([center, findClosestPoint(center, wall)]);
  if (!model || centerDistance > footprint.boundingRadius) return false;
  return colliders.some(({ outline }) => getPenetration(outline, wall) > WALL_TOLERANCE_METERS);
}

/** The items that overlap another item or cross a wall, in their original order. */
export function findConflictingFootprints(footprints: Footprint[], walls: Segment[]): Footprint[] {
  const overlapping = new Set<Footprint>();
  // Sweeps along X, so that each item is compared only with those whose X range reaches its own.
  const getMinX = ({ center, boundingRadius }: Footprint): number => center[0] - boundingRadius;
  let candidates: Footprint[] = [];
  for (const footprint of [...footprints].sort(
    (first, second) => getMinX(first) - getMinX(second),
  )) {
    const minX = getMinX(footprint);
    candidates = candidates.filter(
      ({ center, boundingRadius }) => center[0] + boundingRadius >= minX,
    );
    for (const other of candidates) {
      if (overlapping.has(footprint) && overlapping.has(other)) continue;
      if (areOverlapping(footprint, other)) overlapping.add(footprint).add(other);
    }
    candidates.push(footprint);
  }
  return footprints.filter(
    (footprint) =>
      overlapping.has(footprint) || walls.some((wall) => isCrossingWall(footprint, wall)),
  );
}
