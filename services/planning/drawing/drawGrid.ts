import type { PlanPoint } from '@/types/geometry';
import type { UnitSystem } from '@/types/settings';
import type { Segment } from '@/utils/planPoints';
import { getCorners } from '@/utils/polygons';
import { formatLength, METERS_PER_INCH } from '@/utils/units';

import type { ViewBox } from '../viewport';
import { type DrawingOptions, drawLines, drawPolygon, drawText, type Shape } from './shapes';

const GRID_STEPS_METERS: Record<UnitSystem, number[]> = {
  metric: [0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5],
  imperial: [1, 3, 6, 12, 24, 60, 120, 240].map((inches) => inches * METERS_PER_INCH),
};
const MIN_GRID_STEP_POINTS = 14;
const SCALE_BAR_THICKNESS = 4;
const SCALE_BAR_LABEL_OFFSET = 13;

/** The smallest round length that makes a legible grid square, in meters. */
export function getGridStep({ units, pointsPerMeter }: DrawingOptions): number {
  const steps = GRID_STEPS_METERS[units];
  return steps.find((step) => step * pointsPerMeter >= MIN_GRID_STEP_POINTS) ?? Math.max(...steps);
}

/** `origin` is a point in drawing space where two grid lines cross. */
export function drawGrid(
  [left, top, width, height]: ViewBox,
  origin: PlanPoint,
  options: DrawingOptions,
): Shape {
  const step = getGridStep(options) * options.pointsPerMeter;
  function getPositions(start: number, length: number, originPosition: number): number[] {
    const first = originPosition + Math.ceil((start - originPosition) / step) * step;
    return Array.from({ length: Math.ceil(length / step) }, (_, index) => first + index * step);
  }
  const columns = getPositions(left, width, origin[0]).map((x): Segment => [
    [x, top],
    [x, top + height],
  ]);
  const rows = getPositions(top, height, origin[1]).map((y): Segment => [
    [left, y],
    [left + width, y],
  ]);
  return drawLines([...columns, ...rows], { stroke: options.colors.grid, strokeWidth: 0.75 });
}

/** Two grid squares long. `[right, bottom]` is its corner in drawing space. */
export function drawScaleBar([right, bottom]: PlanPoint, options: DrawingOptions): Shape[] {
  const { colors, units, pointsPerMeter } = options;
  const stepMeters = getGridStep(options);
  const width = stepMeters * pointsPerMeter;
  const halves = [colors.background, colors.text].map((fill, index) => {
    const center: PlanPoint = [right - (index + 0.5) * width, bottom - SCALE_BAR_THICKNESS / 2];
    const corners = getCorners({ center, width, depth: SCALE_BAR_THICKNESS, yaw: 0 });
    return drawPolygon(corners, { fill, stroke: colors.text });
  });
  const labelCenter: PlanPoint = [right - width, bottom - SCALE_BAR_LABEL_OFFSET];
  return [...halves, drawText(formatLength(2 * stepMeters, units), labelCenter, colors.text)];
}
