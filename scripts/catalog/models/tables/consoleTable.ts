import { createRod, createSlab, mirrorX, mirrorZ, sampleRoundedRectangle } from '../../geometry';
import { BRASS, MARBLE, TEAK, TEAL_CERAMIC } from '../../materials';
import { createBookStack, createVase } from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.8;
const SHELF_HEIGHT = 0.22;

function createConsoleTable(): PartTree {
  const outline = sampleRoundedRectangle([1.2, 0.36], 0.175, 12);
  return [
    createSlab(MARBLE, outline, 0.022, { position: [0, HEIGHT, 0] }),
    createSlab(TEAK, sampleRoundedRectangle([1.17, 0.33], 0.16, 12), 0.06, {
      position: [0, HEIGHT - 0.022, 0],
    }),
    createSlab(TEAK, outline, 0.024, { position: [0, SHELF_HEIGHT, 0] }),
    mirrorX(mirrorZ(createRod(BRASS, [0.46, 0, 0.14], [0.46, HEIGHT - 0.04, 0.14], [0.0125]))),
    createBookStack(3, [-0.2, SHELF_HEIGHT, 0.02], 0),
    createVase(TEAL_CERAMIC, 'globe', 0.2, { position: [0.16, SHELF_HEIGHT, 0] }),
  ];
}

export const CONSOLE_TABLE: ModelDefinition = {
  id: '969dd38d-23c0-4952-a061-ca7bc4a9bd1d',
  slug: 'console-table',
  name: 'Console table',
  category: 'tables',
  description: 'Marble, teak, brass',
  createParts: createConsoleTable,
};
