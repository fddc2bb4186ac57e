import type { PlanPoint } from '@/types/geometry';
import type { Surface } from '@/types/space';
import { findMinimum } from '@/utils/arrays';
import {
  addPoints,
  findClosestPoint,
  getAngleBetween,
  getDirection,
  getDotProduct,
  getLength,
  getSignedDistance,
  intersectLines,
  projectToPlan,
  scalePoint,
  type Segment,
} from '@/utils/planPoints';
import { getIntervalPenetration, projectOntoAxis } from '@/utils/polygons';

// ARKit also reports the sides of furniture as vertical planes. They are lower or shorter than this.
const MIN_WALL_TOP_METERS = 1.2;
const MIN_WALL_LENGTH_METERS = 0.5;

// One wall often arrives as several planes that differ by up to these amounts.
const MAX_MERGE_ANGLE_RADIANS = Math.PI / 18;
const MAX_MERGE_OFFSET_METERS = 0.12;
const MAX_MERGE_GAP_METERS = 0.3;

// Planes rarely end exactly in a corner. Walls that nearly meet are extended or cut to meet.
export const MIN_CORNER_ANGLE_RADIANS = Math.PI / 6;
const MAX_CORNER_GAP_METERS = 0.3;

function findFarthestPoint(points: PlanPoint[], origin: PlanPoint): PlanPoint {
  return findMinimum(points, (point) => -getLength([origin, point])) ?? origin;
}

/** Seen from above, the boundary of a vertical plane lies on one line. */
function getBaseline({ boundary }: Surface): Segment {
  const points = boundary.map(projectToPlan);
  const start = findFarthestPoint(points, points[0]);
  return [start, findFarthestPoint(points, start)];
}

function isSameWall(wall: Segment, fragment: Segment): boolean {
  const direction = getDirection(wall);
  const overlap = getIntervalPenetration(
    projectOntoAxis(wall, direction),
    projectOntoAxis(fragment, direction),
  );
  return (
    overlap >= -MAX_MERGE_GAP_METERS &&
    getAngleBetween(wall, fragment) <= MAX_MERGE_ANGLE_RADIANS &&
    fragment.every((point) => Math.abs(getSignedDistance(point, wall)) <= MAX_MERGE_OFFSET_METERS)
  );
}

/** Lengthens `wall` along its own line until it spans `fragment`. */
function extendWall(wall: Segment, fragment: Segment): Segment {
  const direction = getDirection(wall);
  const [minimum, maximum] = projectOntoAxis([...wall, ...fragment], direction);
  const getPointAt = (position: number): PlanPoint =>
    addPoints(wall[0], scalePoint(direction, position - getDotProduct(wall[0], direction)));
  return [getPointAt(minimum), getPointAt(maximum)];
}

function mergeFragments(fragments: Segment[]): Segment[] {
  const walls: Segment[] = [];
  // The longest fragment of a wall has the most reliable direction.
  const longestFirst = [...fragments].sort((first, second) => getLength(second) - getLength(first));
  for (const fragment of longestFirst) {
    const index = walls.findIndex((wall) => isSameWall(wall, fragment));
    if (index === -1) walls.push(fragment);
    else walls[index] = extendWall(walls[index], fragment);
  }
  // An extended wall can reach one that it did not reach before.
  return walls.length < fragments.length ? mergeFragments(walls) : walls;
}

function closeCorners(wall: Segment, walls: Segment[]): Segment {
  const corners = walls
    .filter((other) => getAngleBetween(wall, other) >= MIN_CORNER_ANGLE_RADIANS)
    .flatMap((other) => {
      const corner = intersectLines(wall, other);
      const gap = getLength([corner, findClosestPoint(corner, other)]);
      return gap <= MAX_CORNER_GAP_METERS ? [corner] : [];
    });
  // The second limit keeps both ends of a short wall from moving to one corner.
  const maxGap = Math.min(MAX_CORNER_GAP_METERS, getLength(wall) / 3);
  const snapToCorner = (end: PlanPoint): PlanPoint =>
    corners.find((corner) => getLength([end, corner]) <= maxGap) ?? end;
  return [snapToCorner(wall[0]), snapToCorner(wall[1])];
}

/** The faces of the scanned walls, seen from above. */
export function extractWalls(surfaces: Surface[], floorY: number): Segment[] {
  const fragments = surfaces
    .filter(({ alignment }) => alignment === 'vertical')
    .filter(({ boundary }) => boundary.some(([, y]) => y >= floorY + MIN_WALL_TOP_METERS))
    .map(getBaseline);
  const walls = mergeFragments(fragments).filter(
    (wall) => getLength(wall) >= MIN_WALL_LENGTH_METERS,
  );
  return walls.map((wall) => closeCorners(wall, walls));
}
