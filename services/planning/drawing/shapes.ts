// The plan is computed as a list of shapes in drawing space. The screen and the PDF only render it.
import type { PlanColors } from '@/config/planColors';
import type { AssetModule } from '@/types/catalog';
import type { PlanPoint } from '@/types/geometry';
import type { UnitSystem } from '@/types/settings';

import { type Projection, projectPoint } from '../viewport';

export const FONT_SIZE = 11;
/** From the middle of a capital letter down to the baseline. */
export const BASELINE_OFFSET = 4;
/** An average for FONT_SIZE, since SVG text cannot be measured before it is drawn. */
export const CHARACTER_WIDTH = 6.2;
const BADGE_RADIUS = 9;

export interface DrawingOptions extends Projection {
  colors: PlanColors;
  units: UnitSystem;
}

/** SVG presentation attributes. A path has no fill by default. */
export interface PathStyle {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface PathShape {
  kind: 'path';
  pathData: string;
  style: PathStyle;
}

/** Centered on the origin of `transform`. */
export interface TextShape {
  kind: 'text';
  text: string;
  transform: string;
  color: string;
}

/** `transform` maps a square of PICTURE_SIZE, with its corner at the origin, onto the item. */
interface PictureShape {
  kind: 'picture';
  modelId: string;
  asset: AssetModule;
  transform: string;
}

export const PICTURE_SIZE = 100;

export type Shape = PathShape | TextShape | PictureShape;

function formatPoint([x, y]: PlanPoint): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** `yaw` is counterclockwise, whereas SVG rotates clockwise. */
export function formatTransform(position: PlanPoint, yaw: number): string {
  return `translate(${formatPoint(position)}) rotate(${((-yaw * 180) / Math.PI).toFixed(2)})`;
}

export function projectPoints(points: PlanPoint[], projection: Projection): PlanPoint[] {
  return points.map((point) => projectPoint(point, projection));
}

function formatPolyline(points: PlanPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function drawLines(polylines: PlanPoint[][], style: PathStyle): PathShape {
  return { kind: 'path', pathData: polylines.map(formatPolyline).join(''), style };
}

export function drawPolygon(points: PlanPoint[], style: PathStyle): PathShape {
  return { kind: 'path', pathData: `${formatPolyline(points)}Z`, style };
}

/** Two half circles joined by horizontal sides of `sideLength`. */
function drawCapsule(
  [x, y]: PlanPoint,
  radius: number,
  sideLength: number,
  style: PathStyle,
): PathShape {
  const start = formatPoint([x - sideLength / 2, y - radius]);
  const formatHalf = (sign: number): string =>
    `h${(sign * sideLength).toFixed(2)}a${radius} ${radius} 0 0 1 0 ${sign * 2 * radius}`;
  return { kind: 'path', pathData: `M${start}${formatHalf(1)}${formatHalf(-1)}Z`, style };
}

export function drawCircle(center: PlanPoint, radius: number, style: PathStyle): PathShape {
  return drawCapsule(center, radius, 0, style);
}

export function drawText(text: string, center: PlanPoint, color: string, yaw = 0): TextShape {
  return { kind: 'text', text, transform: formatTransform(center, yaw), color };
}

export function estimateTextWidth(text: string): number {
  return [...text].length * CHARACTER_WIDTH;
}

export function drawBadge(text: string, center: PlanPoint, fill: string, color: string): Shape[] {
  const sideLength = estimateTextWidth(text) - CHARACTER_WIDTH;
  return [drawCapsule(center, BADGE_RADIUS, sideLength, { fill }), drawText(text, center, color)];
}
