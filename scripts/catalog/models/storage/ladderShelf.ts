import { MathUtils } from 'three';

import { type BeamOptions, createBeam, createBox, mirrorX } from '../../geometry';
import { CREAM_CERAMIC, SEAGRASS, TEAL_CERAMIC, WALNUT } from '../../materials';
import { createBookRow, createBookStack, createVase } from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 1.75;
const BASE_DEPTH = 0.46;
const TOP_DEPTH = 0.14;
const SHELF_HEIGHTS = [0.22, 0.62, 1.02, 1.42];

function createShelf(height: number): PartTree {
  const depth = MathUtils.lerp(BASE_DEPTH, TOP_DEPTH, height / HEIGHT) + 0.03;
  return [
    createBox(WALNUT, [0.66, 0.022, depth], { position: [0, height - 0.011, depth / 2 - 0.01] }),
    createBox(WALNUT, [0.66, 0.05, 0.014], { position: [0, height + 0.022, 0] }),
  ];
}

function createLadderShelf(): PartTree {
  const section = {
    widths: [0.036],
    heights: [0.024],
    radius: 0.007,
    up: [1, 0, 0],
  } satisfies BeamOptions;
  return [
    mirrorX([
      createBeam(
        WALNUT,
        [
          [0.34, 0, 0],
          [0.34, HEIGHT, 0],
        ],
        section,
      ),
      createBeam(
        WALNUT,
        [
          [0.34, 0.002, BASE_DEPTH],
          [0.34, HEIGHT, TOP_DEPTH],
        ],
        section,
      ),
      createBox(WALNUT, [0.02, 0.036, TOP_DEPTH], {
        position: [0.34, HEIGHT - 0.015, TOP_DEPTH / 2],
      }),
    ]),
    SHELF_HEIGHTS.map(createShelf),
    createBox(SEAGRASS, [0.3, 0.2, 0.28], {
      position: [-0.14, SHELF_HEIGHTS[0] + 0.1, 0.22],
      radius: 0.025,
    }),
    createBookStack(3, [0.18, SHELF_HEIGHTS[0], 0.27], 1),
    createBookRow(10, [-0.32, SHELF_HEIGHTS[1], 0.17], 2),
    createVase(CREAM_CERAMIC, 'globe', 0.18, { position: [-0.17, SHELF_HEIGHTS[2], 0.14] }),
    createBookRow(6, [0.1, SHELF_HEIGHTS[2], 0.13], 6),
    createVase(TEAL_CERAMIC, 'bottle', 0.27, { position: [-0.12, SHELF_HEIGHTS[3], 0.11] }),
    createVase(CREAM_CERAMIC, 'flared', 0.16, { position: [0.05, SHELF_HEIGHTS[3], 0.12] }),
  ];
}

export const LADDER_SHELF: ModelDefinition = {
  id: 'e9c115b8-5cbe-4d7b-9a9e-c393aa7b6242',
  slug: 'ladder-shelf',
  name: 'Ladder shelf',
  category: 'storage',
  description: 'Walnut',
  createParts: createLadderShelf,
};
