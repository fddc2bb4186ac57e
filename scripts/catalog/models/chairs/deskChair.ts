import { Vector3 } from 'three';

import {
  createBeam,
  createBox,
  createCylinder,
  createRod,
  createSlab,
  createTube,
  deformParts,
  mirrorX,
  repeatAroundY,
  sampleRoundedRectangle,
  transformParts,
} from '../../geometry';
import { CHARCOAL_PAINT, COGNAC_LEATHER, STEEL, WALNUT } from '../../materials';
import { createCushion } from '../../parts/upholstery';
import type { ModelDefinition, PartTree, Point2, Transform } from '../../types';

function createCasterArm(): PartTree {
  return [
    createBeam(
      STEEL,
      [
        [0, 0.135, 0.02],
        [0, 0.085, 0.3],
      ],
      { widths: [0.04, 0.026], heights: [0.04, 0.02], radius: 0.009 },
    ),
    createRod(STEEL, [0, 0.035, 0.295], [0, 0.085, 0.295], [0.008]),
    mirrorX(
      createCylinder(CHARCOAL_PAINT, 0.028, 0.018, {
        position: [0.024, 0.028, 0.305],
        rotation: [0, 0, 90],
      }),
    ),
  ];
}

/** A leather pad on a plywood shell. It lies flat, and its sides curve up by `curvature`. */
function createPaddedShell(
  [width, depth]: Point2,
  curvature: number,
  transform: Transform,
): PartTree {
  const layers = [
    createBox(WALNUT, [width, 0.014, depth], { radius: 0.006, gridSpacing: 0.04 }),
    createCushion(COGNAC_LEATHER, [width - 0.035, 0.045, depth - 0.035], {
      position: [0, 0.03, 0],
      radius: 0.02,
      bulge: 0.011,
      hasPiping: false,
    }),
  ];
  const bendPoint = ({ x, y, z }: Vector3): Vector3 =>
    new Vector3(
      x * (1 - 0.14 * ((2 * z) / depth) ** 4),
      y + curvature * x * x,
      z * (1 - 0.16 * ((2 * x) / width) ** 4),
    );
  return transformParts(transform, deformParts(bendPoint, layers));
}

function createDeskChair(): PartTree {
  return [
    repeatAroundY(5, createCasterArm()),
    createCylinder(CHARCOAL_PAINT, 0.03, 0.19, { position: [0, 0.09, 0] }),
    createCylinder(STEEL, 0.018, 0.15, { position: [0, 0.27, 0] }),
    createBox(CHARCOAL_PAINT, [0.18, 0.035, 0.22], { position: [0, 0.41, 0], radius: 0.01 }),
    createPaddedShell([0.53, 0.49], 0.5, { position: [0, 0.43, 0.02] }),
    createPaddedShell([0.5, 0.36], 0.9, { position: [0, 0.73, -0.275], rotation: [80, 0, 0] }),
    createBeam(
      STEEL,
      [
        [0, 0.41, -0.08],
        [0, 0.415, -0.21],
        [0, 0.5, -0.252],
        [0, 0.74, -0.29],
      ],
      { widths: [0.01], heights: [0.07], radius: 0.004, up: [1, 0, 0] },
    ),
    mirrorX([
      createTube(
        STEEL,
        [
          [0.08, 0.41, 0],
          [0.24, 0.43, 0],
          [0.29, 0.5, 0],
          [0.295, 0.66, 0],
        ],
        [0.01],
      ),
      createSlab(WALNUT, sampleRoundedRectangle([0.27, 0.055], 0.026), 0.02, {
        position: [0.295, 0.675, 0.01],
        rotation: [0, 90, 0],
        edgeRadius: 0.007,
      }),
    ]),
  ];
}

export const DESK_CHAIR: ModelDefinition = {
  id: '0f1abee0-28d5-48e7-877b-4802bbbe2b7e',
  slug: 'desk-chair',
  name: 'Desk chair',
  category: 'chairs',
  description: 'Cognac leather, walnut, steel',
  createParts: createDeskChair,
};
