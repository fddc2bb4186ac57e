import { createBox, createLathe, createRod, filletCorners, mirrorX, mirrorZ } from '../../geometry';
import { COGNAC_LEATHER, OAK } from '../../materials';
import { createCushion } from '../../parts/upholstery';
import type { ModelDefinition, PartTree } from '../../types';

const SEAT_WIDTH = 0.78;

function createSofaHalf(): PartTree {
  const bolsterProfile = filletCorners(
    [
      [0, -0.25],
      [0.08, -0.25],
      [0.08, 0.25],
      [0, 0.25],
    ],
    0.03,
  );
  return [
    mirrorZ(createRod(OAK, [0.82, 0, 0.36], [0.8, 0.21, 0.34], [0.014, 0.026])),
    createCushion(COGNAC_LEATHER, [0.48, 0.1, 0.84], {
      position: [SEAT_WIDTH + 0.05, 0.44, 0],
      rotation: [0, 0, 90],
      radius: 0.028,
      bulge: 0.008,
    }),
    createCushion(COGNAC_LEATHER, [SEAT_WIDTH, 0.13, 0.38], {
      position: [SEAT_WIDTH / 2, 0.615, -0.24],
      rotation: [79, 0, 0],
      bulge: 0.03,
      buttonCounts: [3, 2],
    }),
    createCushion(COGNAC_LEATHER, [SEAT_WIDTH, 0.14, 0.68], {
      position: [SEAT_WIDTH / 2, 0.36, 0.095],
      bulge: 0.028,
    }),
    createLathe(COGNAC_LEATHER, bolsterProfile, {
      position: [0.69, 0.515, 0.12],
      rotation: [90, 0, 0],
      segmentCount: 24,
    }),
  ];
}

function createLeatherSofa(): PartTree {
  return [
    mirrorX(createSofaHalf()),
    createBox(COGNAC_LEATHER, [2 * SEAT_WIDTH + 0.04, 0.09, 0.82], {
      position: [0, 0.247, 0],
      radius: 0.02,
    }),
    createBox(COGNAC_LEATHER, [2 * SEAT_WIDTH + 0.04, 0.478, 0.1], {
      position: [0, 0.44, -0.368],
      radius: 0.028,
    }),
  ];
}

export const LEATHER_SOFA: ModelDefinition = {
  id: 'ff4d2cff-0818-4978-8db7-9feb0dc0d4bc',
  slug: 'leather-sofa',
  name: 'Leather sofa',
  category: 'sofas',
  description: 'Cognac leather, oak',
  createParts: createLeatherSofa,
};
