import { createBox, createRod, mirrorX } from '../../geometry';
import { BLUSH_LINEN, OAK, SAGE_WOOL, STRIPED_LINEN, WHITE_LINEN } from '../../materials';
import { createCushion, createPillow } from '../../parts/upholstery';
import type { ModelDefinition, PartTree } from '../../types';

const MODULE_WIDTH = 0.76;
const SEAT_BACK_Z = -0.3;

function createFoot(x: number, z: number): PartTree {
  return createRod(OAK, [x, 0, z], [x, 0.11, z], [0.02, 0.03]);
}

function createSeatModule(x: number, depth: number): PartTree {
  const z = SEAT_BACK_Z + depth / 2;
  return [
    createBox(SAGE_WOOL, [MODULE_WIDTH, 0.18, depth], { position: [x, 0.19, z], radius: 0.025 }),
    createCushion(SAGE_WOOL, [MODULE_WIDTH, 0.16, depth], {
      position: [x, 0.355, z + 0.015],
      radius: 0.055,
      bulge: 0.03,
      hasPiping: false,
    }),
    createCushion(SAGE_WOOL, [MODULE_WIDTH, 0.15, 0.43], {
      position: [x, 0.635, -0.22],
      rotation: [78, 0, 0],
      radius: 0.06,
      bulge: 0.05,
      hasPiping: false,
    }),
  ];
}

function createCornerSofa(): PartTree {
  return [
    createSeatModule(-MODULE_WIDTH, 1.42),
    createSeatModule(0, 0.78),
    createSeatModule(MODULE_WIDTH, 0.78),
    createBox(SAGE_WOOL, [3 * MODULE_WIDTH + 0.04, 0.62, 0.17], {
      position: [0, 0.41, -0.38],
      radius: 0.045,
    }),
    mirrorX([
      createBox(SAGE_WOOL, [0.2, 0.5, 0.95], { position: [1.235, 0.35, 0.008], radius: 0.055 }),
      createFoot(1.235, 0.4),
      createFoot(1.235, -0.39),
    ]),
    [createFoot(-1.07, 1.04), createFoot(-0.45, 1.04), createFoot(0, 0.4), createFoot(0, -0.39)],
    createPillow(STRIPED_LINEN, [0.46, 0.46, 0.17], {
      position: [-0.88, 0.65, 0.02],
      rotation: [-24, 16, 0],
    }),
    createPillow(BLUSH_LINEN, [0.46, 0.3, 0.14], {
      position: [-0.58, 0.59, 0.1],
      rotation: [-26, -6, 0],
    }),
    createPillow(WHITE_LINEN, [0.44, 0.44, 0.17], {
      position: [0.86, 0.645, 0.02],
      rotation: [-24, -14, 0],
    }),
  ];
}

export const CORNER_SOFA: ModelDefinition = {
  id: '6ed6a534-8e39-43ea-ae8d-fba4647ade25',
  slug: 'corner-sofa',
  name: 'Corner sofa',
  category: 'sofas',
  description: 'Sage wool, oak',
  createParts: createCornerSofa,
};
