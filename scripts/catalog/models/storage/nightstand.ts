import { createBox } from '../../geometry';
import { BRASS, CREAM_PAINT, TEAK } from '../../materials';
import {
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
  PANEL_THICKNESS,
} from '../../parts/casework';
import { createBookStack } from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

const LEG_HEIGHT = 0.24;

function createNightstand(): PartTree {
  return [
    createLegFrame(TEAK, [0.35, LEG_HEIGHT, 0.28], 0.018),
    createCarcass(TEAK, [0.46, 0.31, 0.38], LEG_HEIGHT),
    createBox(TEAK, [0.43, 0.014, 0.36], { position: [0, 0.403, 0.005] }),
    createFrontPanel(CREAM_PAINT, [0.42, 0.12], [0, 0.47, 0.176]),
    createKnob(BRASS, [0, 0.47, 0.186]),
    createBookStack(2, [-0.04, LEG_HEIGHT + PANEL_THICKNESS, 0.07], 2),
  ];
}

export const NIGHTSTAND: ModelDefinition = {
  id: '1d8031e3-85af-452d-9730-644b2b022746',
  slug: 'nightstand',
  name: 'Nightstand',
  category: 'storage',
  description: 'Teak, cream lacquer, brass',
  createParts: createNightstand,
};
