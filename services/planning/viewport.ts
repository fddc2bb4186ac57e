import type { PlanPoint, ScreenPoint, ViewSize } from '@/types/geometry';
import { clampNumber } from '@/utils/numbers';
import { addPoints, rotatePoint, scalePoint, subtractPoints } from '@/utils/planPoints';
import type { OrientedRectangle } from '@/utils/polygons';
import { getViewCenter } from '@/utils/viewCenter';

export const MIN_POINTS_PER_METER = 5;
const MAX_POINTS_PER_METER = 1000;
/** The width and depth that an empty plan shows. */
const EMPTY_PLAN_SIZE_METERS = 4;
/** Keeps a single small item from filling the view. */
const MIN_FITTED_SIZE_METERS = 1.5;

/** Maps world space to drawing space, which is in points with +x right and +y down. */
export interface Projection {
  /** The world yaw of the drawing's +x axis. */
  yaw: number;
  pointsPerMeter: number;
}

/** The visible part of the drawing. */
export interface Viewport extends Projection, ViewSize {
  /** In world space. */
  center: PlanPoint;
}

/** In drawing space. */
export type ViewBox = [left: number, top: number, width: number, height: number];

export function projectPoint(point: PlanPoint, { yaw, pointsPerMeter }: Projection): PlanPoint {
  return scalePoint(rotatePoint(point, -yaw), pointsPerMeter);
}

export function getViewBox(viewport: Viewport): ViewBox {
  const { center, width, height } = viewport;
  const [centerX, centerY] = projectPoint(center, viewport);
  return [centerX - width / 2, centerY - height / 2, width, height];
}

export function getWorldPoint({ x, y }: ScreenPoint, viewport: Viewport): PlanPoint {
  const [left, top] = getViewBox(viewport);
  return rotatePoint(scalePoint([left + x, top + y], 1 / viewport.pointsPerMeter), viewport.yaw);
}

/** Moves the drawing by `offset`. */
export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  const { x, y } = getViewCenter(viewport);
  return { ...viewport, center: getWorldPoint({ x: x - offset.x, y: y - offset.y }, viewport) };
}

function clampZoom(pointsPerMeter: number): number {
  return clampNumber(pointsPerMeter, MIN_POINTS_PER_METER, MAX_POINTS_PER_METER);
}

/** The world position under `focalPoint` stays there. */
export function zoomViewport(viewport: Viewport, ratio: number, focalPoint: ScreenPoint): Viewport {
  const zoomed = { ...viewport, pointsPerMeter: clampZoom(viewport.pointsPerMeter * ratio) };
  const drift = subtractPoints(
    getWorldPoint(focalPoint, viewport),
    getWorldPoint(focalPoint, zoomed),
  );
  return { ...zoomed, center: addPoints(viewport.center, drift) };
}

/** Shows all of `bounds`, with at least `margin` points on each side. */
export function fitViewport(
  { yaw, width, height }: Pick<Viewport, 'yaw' | 'width' | 'height'>,
  bounds: OrientedRectangle | null,
  margin: ScreenPoint,
): Viewport {
  const getFittedSize = (sizeMeters = EMPTY_PLAN_SIZE_METERS): number =>
    Math.max(sizeMeters, MIN_FITTED_SIZE_METERS);
  const pointsPerMeter = clampZoom(
    Math.min(
      (width - 2 * margin.x) / getFittedSize(bounds?.width),
      (height - 2 * margin.y) / getFittedSize(bounds?.depth),
    ),
  );
  return { yaw, width, height, pointsPerMeter, center: bounds?.center ?? [0, 0] };
}

/** `point` is in world space. */
export function isPointVisible(point: PlanPoint, viewport: Viewport): boolean {
  const [x, y] = projectPoint(subtractPoints(point, viewport.center), viewport);
  return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
}
