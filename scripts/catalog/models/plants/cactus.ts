import {
  createCylinder,
  createLathe,
  createSphere,
  getPolarPoint,
  interpolateValues,
  repeatAroundY,
  sampleInterval,
  transformParts,
} from '../../geometry';
import { CREAM_PAINT, TERRACOTTA } from '../../materials';
import { createGlaze } from '../../materials/hardSurfaces';
import { createPlanter } from '../../parts/plants';
import type { ModelDefinition, PartTree, Point2, Transform } from '../../types';

const SKIN = createGlaze('Skin', '#5f8262', 0.6);
const RIB_COUNT = 9;
const SOIL_HEIGHT = 0.19;

/** A ribbed column with a row of areoles on each rib. */
function createColumn(radius: number, height: number, transform: Transform): PartTree {
  const sideHeight = height - radius;
  const side = sampleInterval(0, 1, Math.round(height / 0.05)).map((progress): Point2 => [
    radius * interpolateValues([0.75, 1.02, 1], progress),
    progress * sideHeight,
  ]);
  const dome = sampleInterval(0.4, Math.PI / 2, 4).map((angle): Point2 => [
    radius * Math.cos(angle),
    sideHeight + radius * Math.sin(angle),
  ]);
  const areoles = [...side.slice(1), dome[1]].map(([ribRadius, y]) =>
    createSphere(CREAM_PAINT, 0.0035, {
      position: getPolarPoint(ribRadius, 180 / RIB_COUNT, y),
      segmentCount: 4,
    }),
  );
  return transformParts(transform, [
    createLathe(SKIN, [...side, ...dome], {
      segmentCount: RIB_COUNT * 6,
      ribs: { count: RIB_COUNT, depth: 0.3 },
    }),
    repeatAroundY(RIB_COUNT, areoles),
  ]);
}

function createCactus(): PartTree {
  return [
    createCylinder(TERRACOTTA, 0.135, 0.025),
    createPlanter(TERRACOTTA, 0.22, [0.105, 0.15], { position: [0, 0.01, 0], segmentCount: 40 }),
    createColumn(0.056, 0.62, { position: [0, SOIL_HEIGHT, -0.035] }),
    createColumn(0.048, 0.4, { position: [-0.06, SOIL_HEIGHT, 0.035], rotation: [3, 0, 7] }),
    createColumn(0.045, 0.25, { position: [0.07, SOIL_HEIGHT, 0.015], rotation: [2, 0, -9] }),
  ];
}

export const CACTUS: ModelDefinition = {
  id: 'dd0bff9d-8ec4-4824-9bce-37dbbc3e452a',
  slug: 'cactus',
  name: 'Column cactus',
  category: 'plants',
  description: 'Terracotta pot',
  createParts: createCactus,
};
