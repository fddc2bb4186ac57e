import { randomUUID } from 'node:crypto';

import { glMatrix } from 'gl-matrix';

import manifest from '@/data/furnitureManifest.json';
import { createItem } from '@/services/layout/itemEdits';
import type { Vector3 } from '@/types/geometry';
import type { PlacedItem, Surface } from '@/types/space';
import { rotatePoint } from '@/utils/planPoints';
import { createPose } from '@/utils/pose';

// Layouts are written in room space. A real session's world space is never square to the room.
const ROOM_YAW = 0.4;
const FLOOR_Y = -1.45;

type Placement = [modelName: string, x: number, z: number, yawDegrees?: number, y?: number];

function getWorldPosition(x: number, y: number, z: number): Vector3 {
  const [worldX, worldZ] = rotatePoint([x, z], ROOM_YAW);
  return [worldX, FLOOR_Y + y, worldZ];
}

export function createRoomItem(modelId: string, x: number, z: number, yawDegrees = 0, y = 0) {
  const pose = createPose(getWorldPosition(x, y, z), ROOM_YAW + glMatrix.toRadian(yawDegrees));
  return createItem(randomUUID(), modelId, pose);
}

export function createCatalogItems(placements: Placement[]): PlacedItem[] {
  return placements.map(([modelName, ...pose]) => {
    const entry = manifest.find(({ name }) => name === modelName);
    if (!entry) throw new Error(`The catalog has no model named "${modelName}"`);
    return createRoomItem(entry.id, ...pose);
  });
}

/** `coordinates` alternates x and z. */
function createHorizontalPlane(y: number, coordinates: number[]): Surface {
  const boundary = Array.from({ length: coordinates.length / 2 }, (_, index) =>
    getWorldPosition(coordinates[2 * index], y, coordinates[2 * index + 1]),
  );
  return { alignment: 'horizontal', boundary };
}

function createVerticalPlane(x1: number, z1: number, x2: number, z2: number, topY = 2.2): Surface {
  const boundary = [
    getWorldPosition(x1, 0.3, z1),
    getWorldPosition(x2, 0.3, z2),
    getWorldPosition(x2, topY, z2),
    getWorldPosition(x1, topY, z1),
  ];
  return { alignment: 'vertical', boundary };
}

/** A 5 × 6.4 m room with a doorway and a counter, in fragments as ARKit reports them. */
export const ROOM_SURFACES: Surface[] = [
  createHorizontalPlane(0, [-2.5, -3.2, 2.5, -3.2, 2.5, 3.2, -2.5, 3.2]),
  createHorizontalPlane(0.9, [1.1, 2.6, 2.5, 2.6, 2.5, 3.2, 1.1, 3.2]),
  createVerticalPlane(1.1, 2.6, 2.5, 2.6, 0.9),
  createVerticalPlane(-2.35, -3.2, 0.9, -3.2),
  createVerticalPlane(1.05, -3.23, 2.4, -3.18),
  createVerticalPlane(-2.5, -3.1, -2.5, 3.05),
  createVerticalPlane(-2.4, 3.2, 2.55, 3.2),
  createVerticalPlane(2.5, -3.05, 2.5, 0.6),
  createVerticalPlane(2.5, 1.5, 2.5, 3.1),
];

/** A quick scan: two overlapping patches of floor, a table and no walls. */
export const PARTIAL_SCAN_SURFACES: Surface[] = [
  createHorizontalPlane(0, [-2.3, -2.8, -1.8, -3.2, 1.4, -3.2, 1.9, -2.3, 1.6, -0.2, -2, 0.1]),
  createHorizontalPlane(0.02, [-0.6, -0.8, 1.5, -0.9, 2.1, 0.6, 1.4, 1.6, -0.2, 1.2]),
  createHorizontalPlane(0.74, [0.1, 0.2, 1.4, 0.15, 1.5, 0.8, 1.3, 0.95, 0.15, 0.9]),
];

export function createFurnishedRoomItems(): PlacedItem[] {
  return createCatalogItems([
    ['Three-seat sofa', -0.3, -2.7],
    ['Wool rug', -0.3, -1.55],
    ['Coffee table', -0.3, -1.45],
    ['Armchair', -1.75, -1.15, 105],
    ['Tub chair', 1.05, -1.05, -115],
    ['Floor lamp', -1.95, -2.75],
    ['Side table', 1.15, -2.8],
    ['Table lamp', 1.15, -2.8, 0, 0.5],
    ['Monstera', 2, -2.7],
    ['Sideboard', 2.25, -0.75, -90],
    ['Dining table', -0.7, 1.55],
    ['Dining chair', -1.08, 1.02],
    ['Dining chair', -0.32, 1.02],
    ['Dining chair', -1.08, 2.08, 180],
    ['Dining chair', -0.32, 2.08, 180],
    ['Vase trio', -0.7, 1.55, 0, 0.75],
    ['Fiddle-leaf fig', -2, 2.72],
  ]);
}

/** Every built-in model in turn, on a grid. */
export function createGridItems(itemCount: number): PlacedItem[] {
  const columnCount = Math.ceil(Math.sqrt(itemCount));
  return Array.from({ length: itemCount }, (_, index) => {
    const { id } = manifest[index % manifest.length];
    return createRoomItem(id, 3 * (index % columnCount), 3 * Math.floor(index / columnCount));
  });
}
