import { createSlab, sampleRoundedRectangle } from '../../geometry';
import { OAK } from '../../materials';
import { createLegFrame } from '../../parts/casework';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.75;
const TOP_THICKNESS = 0.034;

function createDiningTable(): PartTree {
  return [
    createSlab(OAK, sampleRoundedRectangle([1.8, 0.9], 0.11), TOP_THICKNESS, {
      position: [0, HEIGHT, 0],
      undercut: 0.02,
    }),
    createLegFrame(OAK, [1.48, HEIGHT - TOP_THICKNESS, 0.68], 0.036),
  ];
}

export const DINING_TABLE: ModelDefinition = {
  id: '841adc78-cd3a-43ae-8c09-4796d8e227f2',
  slug: 'dining-table',
  name: 'Dining table',
  category: 'tables',
  description: 'Solid oak, seats six',
  createParts: createDiningTable,
};
