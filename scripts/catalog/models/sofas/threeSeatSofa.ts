import { createBox, createRod, mirrorX, mirrorZ } from '../../geometry';
import { OCHRE_WOOL, RUST_WOOL, WALNUT, WHITE_LINEN } from '../../materials';
import { createCushion, createPillow } from '../../parts/upholstery';
import type { ModelDefinition, PartTree } from '../../types';

const SEAT_WIDTH = 0.63;

function createBase(): PartTree {
  return [
    createBox(WALNUT, [2.08, 0.04, 0.8], { position: [0, 0.18, 0], radius: 0.01 }),
    mirrorX(mirrorZ(createRod(WALNUT, [0.98, 0, 0.36], [0.94, 0.175, 0.32], [0.014, 0.027]))),
    createBox(RUST_WOOL, [2.06, 0.11, 0.82], { position: [0, 0.255, 0], radius: 0.025 }),
  ];
}

function createThreeSeatSofa(): PartTree {
  return [
    createBase(),
    createBox(RUST_WOOL, [2.04, 0.52, 0.12], {
      position: [0, 0.47, -0.375],
      rotation: [-7, 0, 0],
      radius: 0.04,
    }),
    mirrorX(
      createCushion(RUST_WOOL, [0.41, 0.12, 0.84], {
        position: [1.015, 0.405, 0],
        rotation: [0, 0, -94],
        bulge: 0.008,
      }),
    ),
    [-SEAT_WIDTH, 0, SEAT_WIDTH].map((x) => [
      createCushion(RUST_WOOL, [SEAT_WIDTH, 0.13, 0.66], {
        position: [x, 0.372, 0.105],
        bulge: 0.026,
      }),
      createCushion(RUST_WOOL, [SEAT_WIDTH, 0.13, 0.42], {
        position: [x, 0.63, -0.25],
        rotation: [77, 0, 0],
        radius: 0.045,
        bulge: 0.04,
      }),
    ]),
    createPillow(WHITE_LINEN, [0.43, 0.43, 0.16], {
      position: [-0.74, 0.63, -0.03],
      rotation: [-22, 30, 0],
    }),
    createPillow(OCHRE_WOOL, [0.4, 0.4, 0.15], {
      position: [0.72, 0.62, -0.04],
      rotation: [-22, -18, 0],
    }),
  ];
}

export const THREE_SEAT_SOFA: ModelDefinition = {
  id: '6653ab83-0cb3-422c-b82f-5d219a87a277',
  slug: 'three-seat-sofa',
  name: 'Three-seat sofa',
  category: 'sofas',
  description: 'Rust wool, walnut',
  createParts: createThreeSeatSofa,
};
