import { createBeam, createBox, createSlab, mirrorX, sampleRoundedRectangle } from '../../geometry';
import { BRASS, CREAM_PAINT, SAGE_PAINT, WALNUT } from '../../materials';
import {
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
  PANEL_THICKNESS,
} from '../../parts/casework';
import { createBookStack } from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.75;
const LEG_HEIGHT = 0.62;

function createWritingDesk(): PartTree {
  const drawerY = (HEIGHT + LEG_HEIGHT) / 2;
  return [
    createLegFrame(WALNUT, [1.08, LEG_HEIGHT, 0.46], 0.024),
    createCarcass(WALNUT, [1.3, HEIGHT - LEG_HEIGHT, 0.6], LEG_HEIGHT),
    createBox(WALNUT, [1.29, 0.07, 0.018], { position: [0, HEIGHT + 0.03, -0.289] }),
    createSlab(SAGE_PAINT, sampleRoundedRectangle([0.62, 0.36], 0.03), 0.003, {
      position: [0, HEIGHT + 0.003, 0.07],
    }),
    mirrorX([
      createBeam(
        WALNUT,
        [
          [0.638, HEIGHT + 0.03, -0.29],
          [0.638, HEIGHT + 0.003, 0.1],
        ],
        { widths: [0.018], heights: [0.07, 0.016], radius: 0.006 },
      ),
      createBox(WALNUT, [0.018, 0.1, 0.58], { position: [0.22, drawerY, 0] }),
      createFrontPanel(CREAM_PAINT, [0.4, 0.09], [0.43, drawerY, 0.286]),
      createKnob(BRASS, [0.43, drawerY, 0.295]),
    ]),
    createBookStack(1, [0, LEG_HEIGHT + PANEL_THICKNESS, 0.18], 0),
  ];
}

export const WRITING_DESK: ModelDefinition = {
  id: '5cf83612-ca60-470a-83a6-291fdee2dfc6',
  slug: 'writing-desk',
  name: 'Writing desk',
  category: 'tables',
  description: 'Walnut, cream lacquer, brass',
  createParts: createWritingDesk,
};
