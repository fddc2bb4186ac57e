import type { UnitSystem } from '@/types/settings';
import { findMinimum } from '@/utils/arrays';
import { formatCount } from '@/utils/formatting';
import { findClosestPoint, getLength, type Segment } from '@/utils/planPoints';
import { findGap, findShortestSegment, getPenetration, type Polygon } from '@/utils/polygons';
import { formatLength } from '@/utils/units';

import {
  areAtSameHeight,
  areOverlapping,
  findStackedColliders,
  getBoundingCircleGap,
  isCrossingWall,
  isObstacle,
} from './collisions';
import type { Footprint } from './footprints';

/** A smaller clearance is reported as contact. */
const MIN_CLEARANCE_METERS = 0.01;

interface Clearance {
  /** Null for a wall. */
  neighbor: Footprint | null;
  /** The shortest horizontal segment to the neighbor. Its length is zero if they touch. */
  gap: Segment;
}

export interface Fit {
  overlappedFootprints: Footprint[];
  isCrossingWall: boolean;
  /** Null if the item has a conflict or no neighbor. */
  clearance: Clearance | null;
}

export function hasConflict(fit: Omit<Fit, 'clearance'>): boolean {
  return fit.overlappedFootprints.length > 0 || fit.isCrossingWall;
}

function findGapToOutlines({ center, colliders }: Footprint, outlines: Polygon[]): Segment {
  const gaps = colliders.flatMap((collider) =>
    outlines.map((outline): Segment => {
      const isTouching = getPenetration(collider.outline, outline) >= 0;
      return isTouching ? [center, center] : findGap(collider.outline, outline);
    }),
  );
  return findShortestSegment(gaps);
}

/** Neighbors stand side by side: neither is on, under or tucked into the other. */
function areNeighbors(first: Footprint, second: Footprint): boolean {
  return (
    isObstacle(first) &&
    isObstacle(second) &&
    areAtSameHeight(first, second) &&
    findStackedColliders(first, second).length === 0
  );
}

/** The walls that can be nearest to some point within the footprint's bounding circle. */
function findCandidateWalls({ center, boundingRadius }: Footprint, walls: Segment[]): Segment[] {
  const distances = walls.map((wall) => getLength([center, findClosestPoint(center, wall)]));
  const maxDistance = Math.min(...distances) + 2 * boundingRadius;
  return walls.filter((_, index) => distances[index] <= maxDistance);
}

function findClearance(target: Footprint, others: Footprint[], walls: Segment[]): Clearance | null {
  const clearances = findCandidateWalls(target, walls).map((wall): Clearance => ({
    neighbor: null,
    gap: findGapToOutlines(target, [wall]),
  }));
  // The gap between bounding circles is a lower bound, which spares most of the exact tests.
  const candidates = others
    .map((neighbor) => ({ neighbor, lowerBound: getBoundingCircleGap(target, neighbor) }))
    .sort((first, second) => first.lowerBound - second.lowerBound);

  for (const { neighbor, lowerBound } of candidates) {
    if (clearances.some(({ gap }) => getLength(gap) <= lowerBound)) break;
    if (!areNeighbors(target, neighbor)) continue;
    const outlines = neighbor.colliders.map(({ outline }) => outline);
    clearances.push({ neighbor, gap: findGapToOutlines(target, outlines) });
  }
  return findMinimum(clearances, ({ gap }) => getLength(gap)) ?? null;
}

/** `footprints` may include the target's own item, at any pose. */
export function checkFit(target: Footprint, footprints: Footprint[], walls: Segment[]): Fit {
  const others = footprints.filter(({ item }) => item.id !== target.item.id);
  const conflicts = {
    overlappedFootprints: others.filter((other) => areOverlapping(target, other)),
    isCrossingWall: walls.some((wall) => isCrossingWall(target, wall)),
  };
  const hasClearance = target.model !== undefined && !hasConflict(conflicts);
  return { ...conflicts, clearance: hasClearance ? findClearance(target, others, walls) : null };
}

function describeClearance({ neighbor, gap }: Clearance, units: UnitSystem): string {
  const neighborName = neighbor?.name ?? 'the wall';
  if (getLength(gap) < MIN_CLEARANCE_METERS) return `Right against ${neighborName}`;
  return `${formatLength(getLength(gap), units)} from ${neighborName}`;
}

/** Returns null if there is nothing to report. */
export function describeFit(fit: Fit, units: UnitSystem): string | null {
  const overlapCount = fit.overlappedFootprints.length;
  if (overlapCount > 0) {
    const names =
      overlapCount === 1 ? fit.overlappedFootprints[0].name : formatCount(overlapCount, 'item');
    return fit.isCrossingWall ? `Crosses a wall and overlaps ${names}` : `Overlaps ${names}`;
  }
  if (fit.isCrossingWall) return 'Crosses a wall';
  return fit.clearance && describeClearance(fit.clearance, units);
}
