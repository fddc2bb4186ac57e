import type { PlanPoint } from '@/types/geometry';
import {
  addPoints,
  getLength,
  getMidpoint,
  getNormal,
  offsetSegment,
  rotatePoint,
  type Segment,
} from '@/utils/planPoints';
import { getRectanglePoint } from '@/utils/polygons';
import { formatLength } from '@/utils/units';

import { type Fit, hasConflict } from '../fit';
import type { Footprint } from '../footprints';
import { getRotationHandlePoint } from '../hitTesting';
import { projectPoint } from '../viewport';
import { drawBounds, drawConflictTint } from './drawItems';
import {
  drawBadge,
  drawCircle,
  type DrawingOptions,
  drawLines,
  drawPolygon,
  estimateTextWidth,
  projectPoints,
  type Shape,
} from './shapes';

const HANDLE_RADIUS = 12;
const ENDPOINT_RADIUS = 6;
const CLEARANCE_DOT_RADIUS = 2.5;
const CROSSHAIR_RADIUS = 12;
const MEASUREMENT_LABEL_GAP = 16;

/** The circular arrow on the rotation handle, around its center. */
const ARROW_ARC = Array.from({ length: 15 }, (_, index) => rotatePoint([0, -5], index * 0.35));
const ARROW_HEAD: PlanPoint[] = [
  [0, -8.2],
  [4.2, -5],
  [0, -1.8],
];

function drawRotationHandle(footprint: Footprint, options: DrawingOptions): Shape[] {
  const { accent, badge, badgeText } = options.colors;
  const frontCenter = projectPoint(getRectanglePoint(footprint, [0.5, 1]), options);
  const center = projectPoint(getRotationHandlePoint(footprint, options), options);
  const translateToHandle = (point: PlanPoint): PlanPoint => addPoints(point, center);
  return [
    drawLines([[frontCenter, center]], { stroke: accent, strokeWidth: 1.5 }),
    drawCircle(center, HANDLE_RADIUS, { fill: badge, stroke: badgeText, strokeWidth: 1.5 }),
    drawLines([ARROW_ARC.map(translateToHandle)], { stroke: badgeText, strokeWidth: 1.6 }),
    drawPolygon(ARROW_HEAD.map(translateToHandle), { fill: badgeText }),
  ];
}

function drawClearance({ clearance }: Fit, options: DrawingOptions): Shape[] {
  if (clearance === null || getLength(clearance.gap) === 0) return [];
  const { accent } = options.colors;
  const ends = projectPoints(clearance.gap, options);
  return [
    drawLines([ends], { stroke: accent, strokeWidth: 1.5, strokeDasharray: '3 3' }),
    ...ends.map((end) => drawCircle(end, CLEARANCE_DOT_RADIUS, { fill: accent })),
  ];
}

export function drawSelection(footprint: Footprint, fit: Fit, options: DrawingOptions): Shape[] {
  return [
    ...drawClearance(fit, options),
    drawBounds(footprint, options, { stroke: options.colors.accent, strokeWidth: 2 }),
    ...(footprint.item.isLocked ? [] : drawRotationHandle(footprint, options)),
  ];
}

export function drawConflicts(footprint: Footprint, fit: Fit, options: DrawingOptions): Shape[] {
  if (!hasConflict(fit)) return [];
  return [...fit.overlappedFootprints, footprint].flatMap((tintedFootprint) =>
    drawConflictTint(tintedFootprint, options),
  );
}

/** `line` is in world space. The label sits beside the line, clear of a finger on either end. */
export function drawMeasurement(line: Segment, options: DrawingOptions): Shape[] {
  const { accent, badge, badgeText } = options.colors;
  const [start, end] = projectPoints(line, options);
  const label = formatLength(getLength(line), options.units);
  const [normalX, normalY] = getNormal([start, end]);
  const labelDistance = MEASUREMENT_LABEL_GAP + (Math.abs(normalX) * estimateTextWidth(label)) / 2;
  const labelLine = offsetSegment([start, end], normalY > 0 ? -labelDistance : labelDistance);
  const endpointStyle = { fill: badgeText, stroke: badge, strokeWidth: 3 };
  return [
    drawLines([[start, end]], { stroke: accent, strokeWidth: 2 }),
    ...[start, end].map((point) => drawCircle(point, ENDPOINT_RADIUS, endpointStyle)),
    ...drawBadge(label, getMidpoint(labelLine), badge, badgeText),
  ];
}

/** `point` is in world space. A contrasting outline keeps the cross visible over furniture. */
export function drawCrosshair(point: PlanPoint, options: DrawingOptions): Shape[] {
  const center = projectPoint(point, options);
  const arms = [0, 1, 2, 3].map((quarterTurns) => [
    center,
    addPoints(center, rotatePoint([CROSSHAIR_RADIUS, 0], (quarterTurns * Math.PI) / 2)),
  ]);
  return [
    drawLines(arms, { stroke: options.colors.background, strokeWidth: 5 }),
    drawLines(arms, { stroke: options.colors.accent, strokeWidth: 2 }),
  ];
}
