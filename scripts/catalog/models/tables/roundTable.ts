import {
  createCylinder,
  createLathe,
  createRod,
  createSlab,
  repeatAroundY,
  sampleSuperellipse,
} from '../../geometry';
import { BRASS, MARBLE, WALNUT } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.75;
const TOP_THICKNESS = 0.028;

function createRoundTable(): PartTree {
  const pedestalHeight = HEIGHT - TOP_THICKNESS;
  return [
    createSlab(MARBLE, sampleSuperellipse([1.1, 1.1]), TOP_THICKNESS, {
      position: [0, HEIGHT, 0],
      edgeRadius: 0.009,
    }),
    createLathe(WALNUT, [
      [0.25, 0.01],
      [0.16, pedestalHeight],
    ]),
    repeatAroundY(
      32,
      createRod(WALNUT, [0, 0.016, 0.25], [0, pedestalHeight, 0.16], [0.023, 0.015]),
    ),
    createCylinder(BRASS, 0.28, 0.02),
  ];
}

export const ROUND_TABLE: ModelDefinition = {
  id: '0f092fc6-2af9-467a-b81f-ccd6dd5dd086',
  slug: 'round-table',
  name: 'Round table',
  category: 'tables',
  description: 'Marble, fluted walnut',
  createParts: createRoundTable,
};
