import { createBox, mirrorX } from '../../geometry';
import { BRASS, CREAM_CERAMIC, OAK, TEAL_CERAMIC, TERRACOTTA } from '../../materials';
import {
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
  PANEL_THICKNESS,
} from '../../parts/casework';
import {
  createBookRow,
  createBookStack,
  createVase,
  STACKED_BOOK_THICKNESS,
} from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

const LEG_HEIGHT = 0.16;
const SHELF_HEIGHTS = [0.62, 1.01, 1.4];

function createShelfContents(): PartTree {
  const [lower, middle, upper] = SHELF_HEIGHTS;
  return [
    createBookRow(11, [-0.425, lower, 0.06], 0),
    createVase(CREAM_CERAMIC, 'globe', 0.19, { position: [0.19, lower, 0.05] }),
    createVase(TERRACOTTA, 'flared', 0.25, { position: [-0.28, middle, 0.06] }),
    createBookRow(13, [-0.02, middle, 0.06], 3),
    createBookRow(7, [-0.425, upper, 0.06], 5),
    createBookStack(2, [0.14, upper, 0.06], 2),
    createVase(TEAL_CERAMIC, 'bowl', 0.06, {
      position: [0.14, upper + 2 * STACKED_BOOK_THICKNESS, 0.06],
    }),
  ];
}

function createBookcase(): PartTree {
  return [
    createLegFrame(OAK, [0.76, LEG_HEIGHT, 0.25]),
    createCarcass(OAK, [0.9, 1.64, 0.34], LEG_HEIGHT),
    SHELF_HEIGHTS.map((height) =>
      createBox(OAK, [0.87, PANEL_THICKNESS, 0.325], {
        position: [0, height - PANEL_THICKNESS / 2, 0.004],
      }),
    ),
    mirrorX([
      createFrontPanel(OAK, [0.43, 0.42], [0.215, 0.39, 0.155]),
      createKnob(BRASS, [0.04, 0.5, 0.165]),
    ]),
    createShelfContents(),
  ];
}

export const BOOKCASE: ModelDefinition = {
  id: '32c7945b-fb64-4728-9791-94434c52a643',
  slug: 'bookcase',
  name: 'Bookcase',
  category: 'storage',
  description: 'Oak, brass',
  createParts: createBookcase,
};
