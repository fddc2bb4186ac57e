import { createBox, createRod, mirrorX } from '../../geometry';
import { OAT_LINEN, RUST_WOOL, SAGE_WOOL, WALNUT } from '../../materials';
import { createBedding } from '../../parts/bedding';
import { createCanePanel } from '../../parts/casework';
import type { ModelDefinition, PartTree } from '../../types';

function createDoubleBed(): PartTree {
  return [
    createBox(WALNUT, [1.5, 0.11, 2.08], { position: [0, 0.255, 0], radius: 0.016 }),
    mirrorX([
      createRod(WALNUT, [0.7, 0, 0.98], [0.67, 0.22, 0.95], [0.018, 0.032]),
      createRod(WALNUT, [0.76, 0, -1.03], [0.76, 1.16, -1.03], [0.018, 0.028, 0.02]),
      createCanePanel(WALNUT, [0.745, 0.68], [0.3725, 0.78, -1.03]),
    ]),
    createBedding({
      mattressWidth: 1.4,
      mattressHeight: 0.5,
      duvetMaterial: OAT_LINEN,
      blanketMaterial: RUST_WOOL,
      cushionMaterial: SAGE_WOOL,
    }),
  ];
}

export const DOUBLE_BED: ModelDefinition = {
  id: '8ad5600f-720c-47c3-b09d-dfce5007b122',
  slug: 'double-bed',
  name: 'Double bed',
  category: 'beds',
  description: 'Walnut, cane, oat linen',
  createParts: createDoubleBed,
};
