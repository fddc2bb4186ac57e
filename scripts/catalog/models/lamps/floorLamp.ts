import {
  createCylinder,
  createRod,
  createSphere,
  repeatAroundY,
  transformParts,
} from '../../geometry';
import { BRASS, WALNUT } from '../../materials';
import { createLampshade } from '../../parts/lighting';
import type { ModelDefinition, PartTree } from '../../types';

const HUB_HEIGHT = 1.12;

function createLeg(): PartTree {
  return [
    createRod(WALNUT, [0, 0.05, 0.318], [0, HUB_HEIGHT, 0.03], [0.011, 0.017, 0.015]),
    createRod(BRASS, [0, 0, 0.331], [0, 0.07, 0.313], [0.01, 0.0125]),
    createRod(BRASS, [0, 0.62, 0], [0, 0.62, 0.165], [0.004]),
  ];
}

function createFloorLamp(): PartTree {
  return [
    transformParts({ rotation: [0, 45, 0] }, repeatAroundY(3, createLeg())),
    createSphere(BRASS, 0.014, { position: [0, 0.62, 0] }),
    createCylinder(BRASS, 0.052, 0.035, { position: [0, HUB_HEIGHT - 0.015, 0] }),
    createCylinder(BRASS, 0.01, 0.12, { position: [0, HUB_HEIGHT, 0] }),
    createLampshade({ bottomRadius: 0.25, topRadius: 0.21, height: 0.32, baseHeight: 1.22 }),
  ];
}

export const FLOOR_LAMP: ModelDefinition = {
  id: '3e0791f1-ceba-44b8-8ecd-0b5c08334322',
  slug: 'floor-lamp',
  name: 'Floor lamp',
  category: 'lamps',
  description: 'Walnut, brass, linen',
  createParts: createFloorLamp,
};
