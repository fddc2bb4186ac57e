import type { PlanPoint } from '@/types/geometry';

import { findMinimum } from './arrays';
import {
  addPoints,
  findClosestPoint,
  getLength,
  getNormal,
  rotatePoint,
  type Segment,
} from './planPoints';

/** The vertices of a convex polygon, in either winding order. A segment counts as one. */
export type Polygon = PlanPoint[];

export type Interval = [minimum: number, maximum: number];

/** `width` runs along +X and `depth` along +Z before the rotation by `yaw`. */
export interface OrientedRectangle {
  center: PlanPoint;
  width: number;
  depth: number;
  yaw: number;
}

/** Maps fractions of the width and depth, from the back left corner, to a position. */
export function getRectanglePoint(
  { center, width, depth, yaw }: OrientedRectangle,
  [xFraction, zFraction]: PlanPoint,
): PlanPoint {
  return addPoints(
    center,
    rotatePoint([(xFraction - 0.5) * width, (zFraction - 0.5) * depth], yaw),
  );
}

/** Back left, back right, front right, front left. */
export function getCorners(rectangle: OrientedRectangle): Polygon {
  const getCorner = (x: number, z: number): PlanPoint => getRectanglePoint(rectangle, [x, z]);
  return [getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1)];
}

export function getEdges(polygon: Polygon): Segment[] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length]]);
}

export function getArea(polygon: Polygon): number {
  const crossProducts = getEdges(polygon).map(([[x1, z1], [x2, z2]]) => x1 * z2 - x2 * z1);
  return Math.abs(crossProducts.reduce((sum, value) => sum + value, 0)) / 2;
}

/** The innermost loop of every overlap test, so the dot product is written out. */
export function projectOntoAxis(points: PlanPoint[], axis: PlanPoint): Interval {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const point of points) {
    const position = point[0] * axis[0] + point[1] * axis[1];
    if (position < minimum) minimum = position;
    if (position > maximum) maximum = position;
  }
  return [minimum, maximum];
}

/** The smallest rectangle at `yaw` around one or more points. */
export function getBoundingRectangle(points: PlanPoint[], yaw: number): OrientedRectangle {
  const [minX, maxX] = projectOntoAxis(points, rotatePoint([1, 0], yaw));
  const [minZ, maxZ] = projectOntoAxis(points, rotatePoint([0, 1], yaw));
  const center = rotatePoint([(minX + maxX) / 2, (minZ + maxZ) / 2], yaw);
  return { center, width: maxX - minX, depth: maxZ - minZ, yaw };
}

/** The shortest move that separates two intervals. Negative if there is a gap between them. */
export function getIntervalPenetration(first: Interval, second: Interval): number {
  return Math.min(first[1] - second[0], second[1] - first[0]);
}

/**
 * The shortest move that separates two polygons, by the separating axis theorem. If they are apart
 * the result is negative, and only its sign has a meaning.
 */
export function getPenetration(first: Polygon, second: Polygon): number {
  let minPenetration = Infinity;
  for (const edge of [...getEdges(first), ...getEdges(second)]) {
    const axis = getNormal(edge);
    const penetration = getIntervalPenetration(
      projectOntoAxis(first, axis),
      projectOntoAxis(second, axis),
    );
    if (penetration < 0) return penetration;
    minPenetration = Math.min(minPenetration, penetration);
  }
  return minPenetration;
}

export function containsPoint(polygon: Polygon, point: PlanPoint): boolean {
  return getPenetration(polygon, [point]) >= 0;
}

/** `segments` must not be empty. */
export function findShortestSegment(segments: Segment[]): Segment {
  return findMinimum(segments, getLength)!;
}

function connectVerticesToEdges(source: Polygon, target: Polygon): Segment[] {
  return getEdges(target).flatMap((edge) =>
    source.map((vertex): Segment => [vertex, findClosestPoint(vertex, edge)]),
  );
}

/** The shortest segment between two polygons that do not intersect. */
export function findGap(first: Polygon, second: Polygon): Segment {
  return findShortestSegment([
    ...connectVerticesToEdges(first, second),
    ...connectVerticesToEdges(second, first),
  ]);
}
