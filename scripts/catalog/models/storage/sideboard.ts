import { mirrorX } from '../../geometry';
import { BRASS, WALNUT } from '../../materials';
import {
  createCanePanel,
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
} from '../../parts/casework';
import type { ModelDefinition, PartTree } from '../../types';

const LEG_HEIGHT = 0.22;
const BODY_HEIGHT = 0.52;
const FRONT_Z = 0.21;

function createSideboard(): PartTree {
  const centerY = LEG_HEIGHT + BODY_HEIGHT / 2;
  return [
    createLegFrame(WALNUT, [1.34, LEG_HEIGHT, 0.33], 0.024),
    createCarcass(WALNUT, [1.6, BODY_HEIGHT, 0.45], LEG_HEIGHT),
    mirrorX([
      createCanePanel(WALNUT, [0.513, 0.473], [0.52, centerY, FRONT_Z]),
      createKnob(BRASS, [0.288, centerY, FRONT_Z + 0.01]),
    ]),
    [centerY - 0.16, centerY, centerY + 0.16].map((y) => [
      createFrontPanel(WALNUT, [0.52, 0.16], [0, y, FRONT_Z]),
      createKnob(BRASS, [0, y, FRONT_Z + 0.01]),
    ]),
  ];
}

export const SIDEBOARD: ModelDefinition = {
  id: 'fd0ceb91-a992-4cb7-996b-65bf4236024e',
  slug: 'sideboard',
  name: 'Sideboard',
  category: 'storage',
  description: 'Walnut, cane, brass',
  createParts: createSideboard,
};
