import type { PlanPoint } from '@/types/geometry';
import { findMinimum } from '@/utils/arrays';
import { getLength, getSegmentYaw, type Segment } from '@/utils/planPoints';
import {
  getBoundingRectangle,
  getCorners,
  getEdges,
  type OrientedRectangle,
} from '@/utils/polygons';

import type { Footprint } from './footprints';
import type { Room } from './room';

const QUARTER_TURN_RADIANS = Math.PI / 2;
/** A segment's support for a pair of axes falls to zero at this angle from them. */
const AXIS_TOLERANCE_RADIANS = Math.PI / 36;

/** Subtracts whole quarter turns. The result is from -π/4 to π/4. */
function reduceToQuarterTurn(yaw: number): number {
  return yaw - Math.round(yaw / QUARTER_TURN_RADIANS) * QUARTER_TURN_RADIANS;
}

/** The axes that the greatest length of segments shares. A mean would let one slanted wall skew them. */
function findDominantYaw(segments: Segment[]): number | undefined {
  const lines = segments.map((segment) => ({
    yaw: getSegmentYaw(segment),
    length: getLength(segment),
  }));
  const getWeight = (angle: number): number =>
    Math.max(0, 1 - Math.abs(reduceToQuarterTurn(angle)) / AXIS_TOLERANCE_RADIANS);
  const getSharedLength = (yaw: number): number =>
    lines.reduce((sum, line) => sum + line.length * getWeight(line.yaw - yaw), 0);
  const dominantLine = findMinimum(lines, ({ yaw }) => -getSharedLength(yaw));
  return dominantLine && reduceToQuarterTurn(dominantLine.yaw);
}

/**
 * The yaw of the plan's horizontal axis. Without walls, the floor outline and the items decide
 * together, because a floor's edges may only mark where the scan stopped.
 */
export function findPlanYaw({ walls, floorPlanes }: Room, footprints: Footprint[]): number {
  const floorEdges = floorPlanes.flatMap(({ outline }) => getEdges(outline));
  const backEdges = footprints.map((footprint) => getEdges(getCorners(footprint))[0]);
  return findDominantYaw(walls) ?? findDominantYaw([...floorEdges, ...backEdges]) ?? 0;
}

function getScannedPoints({ walls, floorPlanes, raisedPlanes }: Room): PlanPoint[] {
  return [...walls, ...[...floorPlanes, ...raisedPlanes].map(({ outline }) => outline)].flat();
}

/** Returns null if nothing was scanned. */
export function getScanBounds(room: Room, planYaw: number): OrientedRectangle | null {
  const points = getScannedPoints(room);
  return points.length === 0 ? null : getBoundingRectangle(points, planYaw);
}

/** Bounds the scan and the items. Returns null if there are neither. */
export function getPlanBounds(
  room: Room,
  footprints: Footprint[],
  planYaw: number,
): OrientedRectangle | null {
  const points = [...getScannedPoints(room), ...footprints.flatMap(getCorners)];
  return points.length === 0 ? null : getBoundingRectangle(points, planYaw);
}
