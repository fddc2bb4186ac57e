import type { Ray, Vector3 } from '@/types/geometry';
import type { Surface } from '@/types/space';
import { intersectHorizontalPlane } from '@/utils/pose';

/** A horizontal rectangle in room space, whose origin is the center of the floor. In meters. */
export interface RoomRectangle {
  minX: number;
  maxX: number;
  minZ: number;
  maxZ: number;
  y: number;
}

export const FLOOR: RoomRectangle = { minX: -2.3, maxX: 2.3, minZ: -2.8, maxZ: 2.8, y: 0 };
export const TABLETOP: RoomRectangle = { minX: 0.6, maxX: 2, minZ: 1, maxZ: 1.9, y: 0.74 };
export const CEILING_HEIGHT_METERS = 2.8;

function getCorners({ minX, maxX, minZ, maxZ, y }: RoomRectangle): Vector3[] {
  return [
    [minX, y, minZ],
    [minX, y, maxZ],
    [maxX, y, maxZ],
    [maxX, y, minZ],
  ];
}

function containsPoint({ minX, maxX, minZ, maxZ }: RoomRectangle, [x, , z]: Vector3): boolean {
  return x >= minX && x <= maxX && z >= minZ && z <= maxZ;
}

function createWall(start: Vector3, end: Vector3): Surface {
  const topCorners = [end, start].map(([x, , z]): Vector3 => [x, CEILING_HEIGHT_METERS, z]);
  return { alignment: 'vertical', boundary: [start, end, ...topCorners] };
}

/** The floor, the tabletop and four walls, in room space. */
export function getRoomSurfaces(): Surface[] {
  const floorCorners = getCorners(FLOOR);
  return [
    { alignment: 'horizontal', boundary: floorCorners },
    { alignment: 'horizontal', boundary: getCorners(TABLETOP) },
    ...floorCorners.map((corner, index) => createWall(corner, floorCorners[(index + 1) % 4])),
  ];
}

/** The nearest intersection with the tabletop or the floor. Ray and result are in room space. */
export function intersectRoom(ray: Ray): Vector3 | null {
  for (const rectangle of [TABLETOP, FLOOR]) {
    const point = intersectHorizontalPlane(ray, rectangle.y);
    if (point !== null && containsPoint(rectangle, point)) return point;
  }
  return null;
}
