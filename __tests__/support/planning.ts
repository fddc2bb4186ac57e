import { randomUUID } from 'node:crypto';

import { glMatrix } from 'gl-matrix';

import { getCatalogEntry } from '@/dev/catalogModels';
import { createFootprint, type Footprint } from '@/services/planning/footprints';
import type { PlanPoint, Vector3 } from '@/types/geometry';
import type { Model } from '@/types/model';
import type { PlacedItem, Surface } from '@/types/space';
import { getCorners, getEdges } from '@/utils/polygons';
import { createPose } from '@/utils/pose';

import { createPlacedItem, getBuiltInModelId } from './records';

/** In meters and degrees. The floor is at y = 0. */
export interface Placement extends Partial<PlacedItem> {
  x?: number;
  y?: number;
  z?: number;
  yawDegrees?: number;
}

function createPositionedItem(modelId: string, placement: Placement): PlacedItem {
  const { x = 0, y = 0, z = 0, yawDegrees = 0, ...overrides } = placement;
  const transform = createPose([x, y, z], glMatrix.toRadian(yawDegrees));
  return createPlacedItem({ modelId, transform, ...overrides });
}

export function createCatalogItem(modelName: string, placement: Placement = {}): PlacedItem {
  return createPositionedItem(getBuiltInModelId(modelName), placement);
}

export function createCatalogFootprint(modelName: string, placement: Placement = {}): Footprint {
  const item = createCatalogItem(modelName, placement);
  return createFootprint(item, { ...getCatalogEntry(modelName), source: 'builtin', unitScale: 1 });
}

/** An imported model named "Box". `boundsMeters` is its width, height and depth. */
export function createBoxFootprint(boundsMeters: Vector3, placement: Placement = {}): Footprint {
  const model: Model = {
    id: randomUUID(),
    source: 'imported',
    kind: 'usdz',
    name: 'Box',
    filePath: 'model/box.usdz',
    thumbnailPath: null,
    boundsMeters,
    unitScale: 1,
    timelines: [],
    clips: [],
    splat: null,
    fileSizeBytes: 1,
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return createFootprint(createPositionedItem(model.id, placement), model);
}

export function createWallSurface(start: PlanPoint, end: PlanPoint, topY = 2.5): Surface {
  const liftPoint = ([x, z]: PlanPoint, y: number): Vector3 => [x, y, z];
  return {
    alignment: 'vertical',
    boundary: [
      liftPoint(start, 0),
      liftPoint(end, 0),
      liftPoint(end, topY),
      liftPoint(start, topY),
    ],
  };
}

/** A rectangle centered on the origin. */
export function createHorizontalSurface(width: number, depth: number, y = 0, yaw = 0): Surface {
  const corners = getCorners({ center: [0, 0], width, depth, yaw });
  return { alignment: 'horizontal', boundary: corners.map(([x, z]) => [x, y, z]) };
}

/** A floor centered on the origin, and its four walls. */
export function createRoomSurfaces(width: number, depth: number, yawDegrees = 0): Surface[] {
  const yaw = glMatrix.toRadian(yawDegrees);
  const edges = getEdges(getCorners({ center: [0, 0], width, depth, yaw }));
  return [
    createHorizontalSurface(width, depth, 0, yaw),
    ...edges.map((edge) => createWallSurface(...edge)),
  ];
}
