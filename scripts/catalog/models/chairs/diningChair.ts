import { Vector3 } from 'three';

import { createBeam, createBox, createRod, createTube, deformParts, mirrorX } from '../../geometry';
import { OAK, PAPER_CORD } from '../../materials';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

const SEAT_HEIGHT = 0.45;

function createSideFrame(): PartTree {
  return [
    createRod(OAK, [0.235, 0, 0.215], [0.222, SEAT_HEIGHT + 0.008, 0.2], [0.013, 0.019, 0.02]),
    createTube(
      OAK,
      [
        [0.2, 0, -0.25],
        [0.195, 0.25, -0.205],
        [0.195, 0.48, -0.19],
        [0.205, 0.75, -0.215],
      ],
      [0.013, 0.02, 0.019, 0.012],
      { sideCount: 14 },
    ),
    createRod(OAK, [0.228, 0.24, 0.205], [0.195, 0.24, -0.205], [0.008, 0.012, 0.008]),
  ];
}

function createDiningChair(): PartTree {
  const seat = createBox(PAPER_CORD, [0.435, 0.038, 0.42], {
    position: [0, SEAT_HEIGHT - 0.019, 0.005],
    radius: 0.018,
    gridSpacing: 0.06,
  });
  const backrestPath: Point3[] = [
    [-0.255, 0.735, -0.1],
    [-0.2, 0.74, -0.205],
    [0, 0.745, -0.275],
    [0.2, 0.74, -0.205],
    [0.255, 0.735, -0.1],
  ];
  return [
    mirrorX(createSideFrame()),
    createRod(OAK, [-0.225, 0.31, 0.205], [0.225, 0.31, 0.205], [0.008, 0.012, 0.008]),
    createRod(OAK, [-0.195, 0.31, -0.2], [0.195, 0.31, -0.2], [0.008, 0.012, 0.008]),
    // The seat widens toward the front.
    deformParts(({ x, y, z }) => new Vector3(x * (1 + 0.33 * z), y, z), seat),
    createBeam(OAK, backrestPath, {
      widths: [0.026, 0.02, 0.026],
      heights: [0.03, 0.08, 0.105, 0.08, 0.03],
      radius: 0.011,
      segmentCount: 32,
    }),
  ];
}

export const DINING_CHAIR: ModelDefinition = {
  id: 'f7fde071-ca63-408b-a3f3-6c5b4203734a',
  slug: 'dining-chair',
  name: 'Dining chair',
  category: 'chairs',
  description: 'Oak, woven paper cord',
  createParts: createDiningChair,
};
