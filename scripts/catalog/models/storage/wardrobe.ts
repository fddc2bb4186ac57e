import { createRod, mirrorX } from '../../geometry';
import { BRASS, OAK } from '../../materials';
import {
  createCanePanel,
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
} from '../../parts/casework';
import type { ModelDefinition, PartTree } from '../../types';

const LEG_HEIGHT = 0.17;
const FRONT_Z = 0.275;

function createDoor(): PartTree {
  return [
    createCanePanel(OAK, [0.524, 1.474], [0.265, 1.19, FRONT_Z]),
    createRod(BRASS, [0.028, 1, FRONT_Z + 0.035], [0.028, 1.26, FRONT_Z + 0.035], [0.007]),
    [1.04, 1.22].map((y) =>
      createRod(BRASS, [0.028, y, FRONT_Z], [0.028, y, FRONT_Z + 0.035], [0.005]),
    ),
  ];
}

function createWardrobe(): PartTree {
  return [
    createLegFrame(OAK, [0.94, LEG_HEIGHT, 0.46], 0.027),
    createCarcass(OAK, [1.1, 1.78, 0.58], LEG_HEIGHT),
    mirrorX([
      createDoor(),
      createFrontPanel(OAK, [0.53, 0.26], [0.265, 0.32, FRONT_Z]),
      createKnob(BRASS, [0.265, 0.32, FRONT_Z + 0.01]),
    ]),
  ];
}

export const WARDROBE: ModelDefinition = {
  id: '5ba5918e-9da7-4562-bfbd-7a8a8ea71270',
  slug: 'wardrobe',
  name: 'Wardrobe',
  category: 'storage',
  description: 'Oak, cane, brass',
  createParts: createWardrobe,
};
