import { MathUtils, Vector3 } from 'three';

import { createBox, deformParts } from '../geometry';
import { WHITE_LINEN } from '../materials';
import { sampleNoise } from '../noise';
import type { Material, PartTree } from '../types';
import { createPillow } from './upholstery';

/** The flat region that cloth lies on before it bends down over the sides and the foot. */
interface ClothSupport {
  halfWidth: number;
  footZ: number;
  height: number;
}

export interface BeddingOptions {
  mattressWidth: number;
  /** The height of the top of the mattress. */
  mattressHeight: number;
  duvetMaterial: Material;
  blanketMaterial: Material;
  cushionMaterial: Material;
}

const MATTRESS_LENGTH = 2;
const MATTRESS_THICKNESS = 0.22;
const BEND_RADIUS = 0.08;
const MAX_BEND_ANGLE = 1.5;

/** Depends only on the flat position, so stacked layers of cloth stay parallel. */
function getWrinkleHeight(x: number, z: number, overhang: number): number {
  const loft = 0.014 * (1 + sampleNoise(x, z, [3, 3]));
  const creases = 0.008 * sampleNoise(0.4 * (x + z), 0.5 * (z - 0.5 * x), [4, 16], 1);
  const folds = 0.016 * (1 + Math.sin(19 * (Math.abs(x) - z) + 2 * sampleNoise(x, z, [3, 3], 2)));
  return loft + creases + folds * MathUtils.smoothstep(overhang, 0.06, 0.3);
}

function drapePoint({ x, y, z }: Vector3, { halfWidth, footZ, height }: ClothSupport): Vector3 {
  const edgePoint = new Vector3(MathUtils.clamp(x, -halfWidth, halfWidth), 0, Math.min(z, footZ));
  const outward = new Vector3(x, 0, z).sub(edgePoint);
  // The 3-norm keeps the corners from hanging much lower than the sides.
  const overhang = Math.cbrt(Math.abs(outward.x) ** 3 + outward.z ** 3);
  const angle = Math.min(overhang / BEND_RADIUS, MAX_BEND_ANGLE);
  const hangingLength = overhang - angle * BEND_RADIUS;
  const radius = BEND_RADIUS + y + getWrinkleHeight(x, z, overhang);
  return edgePoint
    .add(outward.setLength(radius * Math.sin(angle) + hangingLength * Math.cos(angle)))
    .setY(height - BEND_RADIUS + radius * Math.cos(angle) - hangingLength * Math.sin(angle));
}

function createCovers({
  mattressWidth,
  mattressHeight,
  duvetMaterial,
  blanketMaterial,
}: BeddingOptions): PartTree {
  const support = {
    halfWidth: mattressWidth / 2 - 0.065,
    footZ: MATTRESS_LENGTH / 2 - 0.065,
    height: mattressHeight,
  };
  const width = mattressWidth + 0.3;
  const duvet = createBox(duvetMaterial, [width, 0.04, 1.5], {
    position: [0, 0.018, 0.4],
    radius: 0.011,
    gridSpacing: 0.058,
  });
  const turnedDownEdge = createBox(WHITE_LINEN, [width, 0.06, 0.34], {
    position: [0, 0.048, -0.23],
    radius: 0.03,
    gridSpacing: 0.058,
  });
  const blanket = createBox(blanketMaterial, [width + 0.14, 0.016, 0.52], {
    position: [0, 0.052, 0.58],
    radius: 0.008,
    gridSpacing: 0.05,
  });
  return deformParts((point) => drapePoint(point, support), [duvet, turnedDownEdge, blanket]);
}

/** A mattress with covers and pillows, centered on the Y axis, with its head toward -Z. */
export function createBedding(options: BeddingOptions): PartTree {
  const { mattressWidth, mattressHeight, cushionMaterial } = options;
  const pillowOffsets = mattressWidth > 1.2 ? [-0.235 * mattressWidth, 0.235 * mattressWidth] : [0];
  return [
    createBox(WHITE_LINEN, [mattressWidth, MATTRESS_THICKNESS, MATTRESS_LENGTH], {
      position: [0, mattressHeight - MATTRESS_THICKNESS / 2, 0],
      radius: 0.06,
    }),
    createCovers(options),
    pillowOffsets.map((x) => [
      createPillow(WHITE_LINEN, [0.7, 0.48, 0.2], {
        position: [x, mattressHeight + 0.17, -0.8],
        rotation: [-48, 0, 0],
      }),
      createPillow(cushionMaterial, [0.48, 0.34, 0.15], {
        position: [0.88 * x, mattressHeight + 0.16, -0.58],
        rotation: [-38, -10 * x, 0],
      }),
    ]),
  ];
}
