import { createRange, mirrorX } from '../../geometry';
import { OAK, SAGE_PAINT } from '../../materials';
import {
  createCarcass,
  createFrontPanel,
  createKnob,
  createLegFrame,
  PANEL_THICKNESS,
} from '../../parts/casework';
import type { ModelDefinition, PartTree } from '../../types';

const LEG_HEIGHT = 0.18;
const DRAWER_HEIGHT = 0.18;
const DRAWER_COUNT = 4;

function createDrawer(index: number): PartTree {
  const y = LEG_HEIGHT + PANEL_THICKNESS + (index + 0.5) * DRAWER_HEIGHT;
  const isSplit = index === DRAWER_COUNT - 1;
  return [
    isSplit
      ? mirrorX(createFrontPanel(SAGE_PAINT, [0.43, DRAWER_HEIGHT], [0.215, y, 0.215]))
      : createFrontPanel(SAGE_PAINT, [0.86, DRAWER_HEIGHT], [0, y, 0.215]),
    mirrorX(createKnob(OAK, [0.215, y, 0.225])),
  ];
}

function createDresser(): PartTree {
  return [
    createLegFrame(OAK, [0.76, LEG_HEIGHT, 0.35]),
    createCarcass(OAK, [0.9, DRAWER_COUNT * DRAWER_HEIGHT + 2 * PANEL_THICKNESS, 0.46], LEG_HEIGHT),
    createRange(DRAWER_COUNT).map(createDrawer),
  ];
}

export const DRESSER: ModelDefinition = {
  id: 'fd27945d-4788-4856-a81a-95de377983be',
  slug: 'dresser',
  name: 'Dresser',
  category: 'storage',
  description: 'Oak, sage lacquer',
  createParts: createDresser,
};
