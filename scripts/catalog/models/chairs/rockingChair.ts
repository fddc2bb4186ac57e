import {
  createBeam,
  createRod,
  createSlab,
  mirrorX,
  sampleInterval,
  sampleSuperellipse,
} from '../../geometry';
import { OAK, RUST_WOOL, STRIPED_LINEN } from '../../materials';
import { createCushion, createPillow } from '../../parts/upholstery';
import type { ModelDefinition, PartTree } from '../../types';

const SEAT_HEIGHT = 0.41;

function createSideFrame(): PartTree {
  return [
    createBeam(
      OAK,
      [
        [0.23, 0.1, -0.52],
        [0.245, 0.028, -0.24],
        [0.255, 0.016, 0.02],
        [0.265, 0.05, 0.25],
        [0.27, 0.09, 0.38],
      ],
      { widths: [0.03], heights: [0.02, 0.036, 0.022], radius: 0.009 },
    ),
    createRod(OAK, [0.263, 0.045, 0.22], [0.2, SEAT_HEIGHT - 0.02, 0.16], [0.012, 0.02, 0.015]),
    createRod(OAK, [0.245, 0.03, -0.24], [0.17, SEAT_HEIGHT - 0.02, -0.15], [0.012, 0.02, 0.015]),
    createRod(OAK, [0.235, 0.2, 0.193], [0.21, 0.2, -0.197], [0.008, 0.013, 0.008]),
    createBeam(
      OAK,
      [
        [0.225, 0.63, -0.225],
        [0.285, 0.63, -0.04],
        [0.29, 0.635, 0.19],
      ],
      { widths: [0.028, 0.044, 0.062], heights: [0.02], radius: 0.01, segmentCount: 12 },
    ),
    createRod(OAK, [0.228, SEAT_HEIGHT - 0.01, 0.11], [0.29, 0.63, 0.15], [0.009, 0.013, 0.008]),
    createRod(OAK, [0.235, SEAT_HEIGHT - 0.01, -0.03], [0.285, 0.63, -0.03], [0.009, 0.007]),
    createRod(OAK, [0.195, SEAT_HEIGHT - 0.01, -0.16], [0.255, 1, -0.325], [0.013, 0.016, 0.01]),
  ];
}

function createRockingChair(): PartTree {
  const spindles = sampleInterval(-0.7, 0.7, 6).map((offset) =>
    createRod(
      OAK,
      [0.195 * offset, SEAT_HEIGHT - 0.01, -0.215 + 0.055 * offset ** 2],
      [0.255 * offset, 1, -0.385 + 0.06 * offset ** 2],
      [0.009, 0.006],
    ),
  );
  return [
    mirrorX(createSideFrame()),
    createRod(OAK, [-0.222, 0.2, 0], [0.222, 0.2, 0], [0.008, 0.013, 0.008]),
    createSlab(OAK, sampleSuperellipse([0.53, 0.5], 3.4), 0.034, {
      position: [0, SEAT_HEIGHT, 0],
      undercut: 0.016,
      edgeRadius: 0.008,
    }),
    spindles,
    createBeam(
      OAK,
      [
        [-0.28, 1.01, -0.315],
        [-0.15, 1.018, -0.366],
        [0, 1.02, -0.387],
        [0.15, 1.018, -0.366],
        [0.28, 1.01, -0.315],
      ],
      { widths: [0.022], heights: [0.05, 0.085, 0.05], radius: 0.01 },
    ),
    createCushion(RUST_WOOL, [0.41, 0.04, 0.38], {
      position: [0, SEAT_HEIGHT + 0.022, 0.025],
      radius: 0.019,
      bulge: 0.018,
      hasPiping: false,
    }),
    createPillow(STRIPED_LINEN, [0.38, 0.3, 0.12], {
      position: [0, 0.6, -0.16],
      rotation: [-18, 0, 0],
    }),
  ];
}

export const ROCKING_CHAIR: ModelDefinition = {
  id: '59da40fa-6f8d-4e3e-88ab-3f8b4e19306c',
  slug: 'rocking-chair',
  name: 'Rocking chair',
  category: 'chairs',
  description: 'Oak, rust wool',
  createParts: createRockingChair,
};
