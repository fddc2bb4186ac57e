import type { PlanPoint, Vector3 } from '@/types/geometry';

import { clampNumber } from './numbers';

export type Segment = [start: PlanPoint, end: PlanPoint];

export function projectToPlan([x, , z]: Vector3): PlanPoint {
  return [x, z];
}

export function addPoints(first: PlanPoint, second: PlanPoint): PlanPoint {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractPoints(first: PlanPoint, second: PlanPoint): PlanPoint {
  return [first[0] - second[0], first[1] - second[1]];
}

export function scalePoint([x, z]: PlanPoint, factor: number): PlanPoint {
  return [x * factor, z * factor];
}

/** `yaw` is in radians about the origin, counterclockwise seen from above. */
export function rotatePoint([x, z]: PlanPoint, yaw: number): PlanPoint {
  const cosine = Math.cos(yaw);
  const sine = Math.sin(yaw);
  return [x * cosine + z * sine, z * cosine - x * sine];
}

export function getDotProduct(first: PlanPoint, second: PlanPoint): number {
  return first[0] * second[0] + first[1] * second[1];
}

export function getLength([start, end]: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function getMidpoint([start, end]: Segment): PlanPoint {
  return scalePoint(addPoints(start, end), 0.5);
}

/** The yaw that points +X along `segment`. */
export function getSegmentYaw([start, end]: Segment): number {
  return Math.atan2(start[1] - end[1], end[0] - start[0]);
}

/** A unit vector; +X for a segment of zero length. */
export function getDirection(segment: Segment): PlanPoint {
  return rotatePoint([1, 0], getSegmentYaw(segment));
}

/** A unit vector perpendicular to `segment`; +Z for a segment along +X. */
export function getNormal(segment: Segment): PlanPoint {
  return rotatePoint([0, 1], getSegmentYaw(segment));
}

/** The distance from the line through `segment`, positive on the side of its normal. */
export function getSignedDistance(point: PlanPoint, segment: Segment): number {
  return getDotProduct(subtractPoints(point, segment[0]), getNormal(segment));
}

/** Moves `segment` by `distance` along its normal. */
export function offsetSegment(segment: Segment, distance: number): Segment {
  const offset = scalePoint(getNormal(segment), distance);
  return [addPoints(segment[0], offset), addPoints(segment[1], offset)];
}

export function findClosestPoint(point: PlanPoint, [start, end]: Segment): PlanPoint {
  const span = subtractPoints(end, start);
  const squaredLength = getDotProduct(span, span);
  if (squaredLength === 0) return start;
  const fraction = getDotProduct(subtractPoints(point, start), span) / squaredLength;
  return addPoints(start, scalePoint(span, clampNumber(fraction, 0, 1)));
}

/** The smaller angle between the lines through two segments, from 0 to π/2. */
export function getAngleBetween(first: Segment, second: Segment): number {
  return Math.asin(Math.abs(Math.sin(getSegmentYaw(first) - getSegmentYaw(second))));
}

/** The intersection of the lines through two segments, which must not be parallel. */
export function intersectLines(first: Segment, second: Segment): PlanPoint {
  const [start, end] = first;
  const startDistance = getSignedDistance(start, second);
  const fraction = startDistance / (startDistance - getSignedDistance(end, second));
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}
