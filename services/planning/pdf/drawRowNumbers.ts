import type { PlanPoint } from '@/types/geometry';
import { containsPoint, getRectanglePoint } from '@/utils/polygons';

import { areBoundingCirclesIntersecting } from '../collisions';
import { drawBadge, type DrawingOptions, type Shape } from '../drawing/shapes';
import { type Footprint, sortByDrawingOrder } from '../footprints';
import { projectPoint } from '../viewport';
import type { ScheduleRow } from './itemSchedule';

/** Fractions of an item's width and depth, in order of preference. The centre holds its label. */
const BADGE_POSITIONS: PlanPoint[] = [
  [0.16, 0.16],
  [0.84, 0.16],
  [0.16, 0.84],
  [0.84, 0.84],
  [0.5, 0.06],
  [0.5, 0.94],
  [0.06, 0.5],
  [0.94, 0.5],
];

/** A point of the item that no item in `coveringFootprints` hides, if there is one. */
function findBadgePoint(footprint: Footprint, coveringFootprints: Footprint[]): PlanPoint {
  const colliders = coveringFootprints
    .filter((other) => areBoundingCirclesIntersecting(footprint, other))
    .flatMap((other) => other.colliders);
  const isVisible = (point: PlanPoint): boolean =>
    !colliders.some(({ outline }) => containsPoint(outline, point));
  const points = BADGE_POSITIONS.map((position) => getRectanglePoint(footprint, position));
  return points.find(isVisible) ?? points[0];
}

/** Marks each item with the number of its row in the list. */
export function drawRowNumbers(rows: ScheduleRow[], options: DrawingOptions): Shape[] {
  const { badge, badgeText } = options.colors;
  const sorted = sortByDrawingOrder(rows.flatMap((row) => row.footprints));
  return rows.flatMap(({ rowNumber, footprints }) =>
    footprints.flatMap((footprint) => {
      const point = findBadgePoint(footprint, sorted.slice(sorted.indexOf(footprint) + 1));
      return drawBadge(String(rowNumber), projectPoint(point, options), badge, badgeText);
    }),
  );
}
