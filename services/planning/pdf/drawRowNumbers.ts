import type { PlanPoint } from '@/types/geometry';
import { getLength } from '@/utils/planPoints';
import { containsPoint, getRectanglePoint } from '@/utils/polygons';

import { areBoundingCirclesIntersecting } from '../collisions';
import { drawBadge, type DrawingOptions, type Shape } from '../drawing/shapes';
import { type Footprint, sortByDrawingOrder } from '../footprints';
import { projectPoint } from '../viewport';
import type { ScheduleRow } from './itemSchedule';

const MIN_BADGE_SPACING_POINTS = 25;

/** Fractions of an item's width and depth, in order of preference. The center holds its label. */
const BADGE_POSITIONS: PlanPoint[] = [
  [0.16, 0.16],
  [0.84, 0.16],
  [0.16, 0.84],
  [0.84, 0.84],
  [0.5, 0],
  [0.5, 1],
  [0, 0.5],
  [1, 0.5],
  [1, 1],
];

/** The item's badge positions in world space. Those that a higher item hides come last. */
function getCandidatePoints(footprint: Footprint, sortedFootprints: Footprint[]): PlanPoint[] {
  const higherColliders = sortedFootprints
    .slice(sortedFootprints.indexOf(footprint) + 1)
    .filter((other) => areBoundingCirclesIntersecting(footprint, other))
    .flatMap((other) => other.colliders);
  const isHidden = (point: PlanPoint): boolean =>
    higherColliders.some(({ outline }) => containsPoint(outline, point));
  const points = BADGE_POSITIONS.map((position) => getRectanglePoint(footprint, position));
  return [...points.filter((point) => !isHidden(point)), ...points.filter(isHidden)];
}

/** Marks each item with the number of its row in the list, clear of other marks where possible. */
export function drawRowNumbers(rows: ScheduleRow[], options: DrawingOptions): Shape[] {
  const { badge, badgeText } = options.colors;
  const sortedFootprints = sortByDrawingOrder(rows.flatMap((row) => row.footprints));
  const minSpacingMeters = MIN_BADGE_SPACING_POINTS / options.pointsPerMeter;
  const usedPoints: PlanPoint[] = [];
  const isFree = (point: PlanPoint): boolean =>
    usedPoints.every((usedPoint) => getLength([point, usedPoint]) >= minSpacingMeters);

  return rows.flatMap(({ rowNumber, footprints }) =>
    footprints.flatMap((footprint) => {
      const candidates = getCandidatePoints(footprint, sortedFootprints);
      const point = candidates.find(isFree) ?? candidates[0];
      usedPoints.push(point);
      return drawBadge(String(rowNumber), projectPoint(point, options), badge, badgeText);
    }),
  );
}
