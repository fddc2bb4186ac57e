import {
  createBox,
  createRod,
  createSlab,
  mirrorX,
  mirrorZ,
  sampleInterval,
  sampleSuperellipse,
} from '../../geometry';
import { BRASS, WALNUT } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.42;
const SHELF_HEIGHT = 0.19;

function createLeg(): PartTree {
  return [
    createRod(WALNUT, [0.444, 0.04, 0.205], [0.39, HEIGHT - 0.02, 0.16], [0.013, 0.02, 0.024]),
    createRod(BRASS, [0.45, 0, 0.21], [0.443, 0.048, 0.204], [0.0115, 0.014]),
  ];
}

function createCoffeeTable(): PartTree {
  return [
    createSlab(WALNUT, sampleSuperellipse([1.2, 0.6], 3), 0.028, {
      position: [0, HEIGHT, 0],
      undercut: 0.02,
    }),
    mirrorX([
      mirrorZ(createLeg()),
      createBox(WALNUT, [0.024, 0.045, 0.32], { position: [0.394, HEIGHT - 0.05, 0] }),
      createRod(
        WALNUT,
        [0.423, SHELF_HEIGHT - 0.012, -0.187],
        [0.423, SHELF_HEIGHT - 0.012, 0.187],
        [0.011],
      ),
    ]),
    mirrorZ(createBox(WALNUT, [0.78, 0.045, 0.022], { position: [0, HEIGHT - 0.05, 0.163] })),
    sampleInterval(-0.14, 0.14, 7).map((z) =>
      createBox(WALNUT, [0.9, 0.012, 0.03], { position: [0, SHELF_HEIGHT, z] }),
    ),
  ];
}

export const COFFEE_TABLE: ModelDefinition = {
  id: 'c13c34c8-6d9a-42d2-86a0-63f28a1ff122',
  slug: 'coffee-table',
  name: 'Coffee table',
  category: 'tables',
  description: 'Walnut, brass',
  createParts: createCoffeeTable,
};
