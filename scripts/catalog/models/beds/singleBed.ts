import {
  createBox,
  createRod,
  createSphere,
  createTube,
  mirrorX,
  sampleInterval,
} from '../../geometry';
import { BLUE_WOOL, OAK, OCHRE_WOOL, STRIPED_LINEN } from '../../materials';
import { createBedding } from '../../parts/bedding';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

/** An arched rail on spindles between two posts. */
function createSpindleBoard(height: number, z: number): PartTree {
  const getRailPoint = (x: number): Point3 => [x, height - 0.4 * x * x, z];
  return [
    mirrorX([
      createRod(OAK, [0.48, 0, z], [0.48, height - 0.04, z], [0.017, 0.026, 0.018]),
      createSphere(OAK, 0.028, { position: [0.48, height - 0.025, z], segmentCount: 14 }),
    ]),
    createTube(OAK, sampleInterval(-0.48, 0.48, 5).map(getRailPoint), [0.017]),
    sampleInterval(-0.375, 0.375, 8).map((x) =>
      createRod(OAK, [x, 0.28, z], getRailPoint(x), [0.011, 0.008]),
    ),
    createBox(OAK, [0.96, 0.1, 0.028], { position: [0, 0.25, z] }),
  ];
}

function createSingleBed(): PartTree {
  return [
    createBox(OAK, [0.97, 0.09, 2.16], { position: [0, 0.25, 0.05], radius: 0.008 }),
    createSpindleBoard(1.08, -1.03),
    createSpindleBoard(0.72, 1.13),
    createBedding({
      mattressWidth: 0.9,
      mattressHeight: 0.49,
      duvetMaterial: BLUE_WOOL,
      blanketMaterial: STRIPED_LINEN,
      cushionMaterial: OCHRE_WOOL,
    }),
  ];
}

export const SINGLE_BED: ModelDefinition = {
  id: '695a1d91-b52e-4f86-8b19-a84259213446',
  slug: 'single-bed',
  name: 'Single bed',
  category: 'beds',
  description: 'Oak, blue wool',
  createParts: createSingleBed,
};
