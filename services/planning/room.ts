import type { PlacedItem, Surface } from '@/types/space';
import { projectToPlan, type Segment } from '@/utils/planPoints';
import { getArea, type Polygon } from '@/utils/polygons';
import { getPosition } from '@/utils/pose';

import { extractWalls } from './walls';

/** Smaller planes are noise or seats. */
const MIN_PLANE_AREA_SQUARE_METERS = 0.15;
/** A reflection in a glossy floor can produce a small plane below it. */
const MIN_FLOOR_AREA_SQUARE_METERS = 0.5;
const FLOOR_HEIGHT_TOLERANCE_METERS = 0.15;
/** The world origin is where the phone was held when the session started. */
const DEFAULT_FLOOR_Y = -1.4;

export interface HorizontalPlane {
  outline: Polygon;
  y: number;
}

/** A scan without its noise, in world space. */
export interface Room {
  floorY: number;
  floorPlanes: HorizontalPlane[];
  /** Tabletops and the like, from the lowest to the highest. */
  raisedPlanes: HorizontalPlane[];
  walls: Segment[];
}

function extractHorizontalPlanes(surfaces: Surface[]): HorizontalPlane[] {
  return surfaces
    .filter(({ alignment, boundary }) => alignment === 'horizontal' && boundary.length >= 3)
    .map(({ boundary }) => ({ outline: boundary.map(projectToPlan), y: boundary[0][1] }))
    .filter(({ outline }) => getArea(outline) >= MIN_PLANE_AREA_SQUARE_METERS)
    .sort((first, second) => first.y - second.y);
}

function findFloorY(planes: HorizontalPlane[], items: PlacedItem[]): number {
  const floor = planes.find(({ outline }) => getArea(outline) >= MIN_FLOOR_AREA_SQUARE_METERS);
  if (floor) return floor.y;
  const heights = [
    ...planes.map(({ y }) => y),
    ...items.map(({ transform }) => getPosition(transform)[1]),
  ];
  return heights.length > 0 ? Math.min(...heights) : DEFAULT_FLOOR_Y;
}

/** `items` give the floor's height when no floor was scanned. */
export function extractRoom(surfaces: Surface[], items: PlacedItem[]): Room {
  const planes = extractHorizontalPlanes(surfaces);
  const floorY = findFloorY(planes, items);
  return {
    floorY,
    floorPlanes: planes.filter(({ y }) => Math.abs(y - floorY) <= FLOOR_HEIGHT_TOLERANCE_METERS),
    raisedPlanes: planes.filter(({ y }) => y - floorY > FLOOR_HEIGHT_TOLERANCE_METERS),
    walls: extractWalls(surfaces, floorY),
  };
}

export function hasOutlines({ floorPlanes, raisedPlanes, walls }: Room): boolean {
  return floorPlanes.length + raisedPlanes.length + walls.length > 0;
}

/** The note that accompanies the drawing. */
export function describeScan(room: Room): string {
  return hasOutlines(room)
    ? 'Outlines show only what was scanned.'
    : 'No walls or floor were scanned. Update this Space in AR to add them.';
}
