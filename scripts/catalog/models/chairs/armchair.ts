import {
  createBeam,
  createBox,
  createRod,
  mirrorX,
  sampleInterval,
  transformParts,
} from '../../geometry';
import { TEAL_WOOL, WALNUT } from '../../materials';
import { createCushion } from '../../parts/upholstery';
import type { ModelDefinition, PartTree } from '../../types';

function createSideFrame(): PartTree {
  return [
    createRod(WALNUT, [0.335, 0, 0.35], [0.325, 0.56, 0.28], [0.012, 0.022, 0.015]),
    createRod(WALNUT, [0.335, 0, -0.39], [0.325, 0.535, -0.2], [0.012, 0.022, 0.015]),
    createBeam(
      WALNUT,
      [
        [0.325, 0.295, 0.305],
        [0.325, 0.255, -0.29],
      ],
      { widths: [0.024], heights: [0.05], radius: 0.008 },
    ),
    createBeam(
      WALNUT,
      [
        [0.31, 0.525, -0.36],
        [0.328, 0.548, -0.1],
        [0.332, 0.568, 0.2],
        [0.332, 0.562, 0.36],
      ],
      {
        widths: [0.04, 0.052, 0.068, 0.078, 0.058],
        heights: [0.028, 0.026, 0.022],
        radius: 0.012,
      },
    ),
  ];
}

function createBackrest(): PartTree {
  return transformParts({ position: [0, 0.26, -0.275], rotation: [-16, 0, 0] }, [
    mirrorX(createRod(WALNUT, [0.292, -0.02, 0], [0.292, 0.52, 0], [0.016, 0.019, 0.013])),
    createBox(WALNUT, [0.58, 0.05, 0.02], { position: [0, 0.475, 0], radius: 0.008 }),
    sampleInterval(-0.2, 0.2, 5).map((x) => createRod(WALNUT, [x, 0, 0], [x, 0.46, 0], [0.008])),
    createCushion(TEAL_WOOL, [0.58, 0.11, 0.46], {
      position: [0, 0.365, 0.08],
      rotation: [90, 0, 0],
      bulge: 0.026,
      buttonCounts: [3, 1],
    }),
  ]);
}

function createArmchair(): PartTree {
  return [
    mirrorX(createSideFrame()),
    createBox(WALNUT, [0.65, 0.05, 0.026], { position: [0, 0.295, 0.312], radius: 0.008 }),
    createBox(WALNUT, [0.65, 0.05, 0.03], { position: [0, 0.255, -0.285], radius: 0.008 }),
    createCushion(TEAL_WOOL, [0.6, 0.12, 0.6], {
      position: [0, 0.36, 0.045],
      rotation: [-4, 0, 0],
      bulge: 0.024,
    }),
    createBackrest(),
  ];
}

export const ARMCHAIR: ModelDefinition = {
  id: '1a34c57e-0957-4d7b-97df-209fc242f367',
  slug: 'armchair',
  name: 'Armchair',
  category: 'chairs',
  description: 'Walnut, teal wool',
  createParts: createArmchair,
};
