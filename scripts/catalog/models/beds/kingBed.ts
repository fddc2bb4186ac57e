import { createBox, createRod, mirrorX, mirrorZ, sampleInterval } from '../../geometry';
import { BLUSH_LINEN, BRASS, OCHRE_WOOL, TEAL_WOOL, WHITE_LINEN } from '../../materials';
import { createBedding } from '../../parts/bedding';
import type { ModelDefinition, PartTree } from '../../types';

const CHANNEL_COUNT = 9;

function createKingBed(): PartTree {
  return [
    createBox(TEAL_WOOL, [1.92, 0.24, 2.1], { position: [0, 0.22, 0], radius: 0.05 }),
    mirrorX(mirrorZ(createRod(BRASS, [0.87, 0, 0.96], [0.86, 0.11, 0.95], [0.016, 0.026]))),
    sampleInterval(-0.92, 0.92, CHANNEL_COUNT).map((x) => {
      const height = 1.16 - 0.16 * x * x;
      return createBox(TEAL_WOOL, [0.24, height, 0.14], {
        position: [x, 0.1 + height / 2, -1.07],
        radius: 0.068,
      });
    }),
    createBedding({
      mattressWidth: 1.8,
      mattressHeight: 0.53,
      duvetMaterial: WHITE_LINEN,
      blanketMaterial: OCHRE_WOOL,
      cushionMaterial: BLUSH_LINEN,
    }),
  ];
}

export const KING_BED: ModelDefinition = {
  id: '53c9d9d5-f055-4765-95ad-0301fca7d120',
  slug: 'king-bed',
  name: 'King bed',
  category: 'beds',
  description: 'Teal wool, white linen',
  createParts: createKingBed,
};
