import { createBox, createRod, getPolarPoint, repeatAroundY, sampleInterval } from '../../geometry';
import { OCHRE_CERAMIC, WALNUT } from '../../materials';
import { createBandedLeaf } from '../../materials/foliage';
import { hashIntegers } from '../../noise';
import { createLeaf, createPlanter, LEAF_DIVERGENCE_DEGREES } from '../../parts/plants';
import type { ModelDefinition, PartTree } from '../../types';

const LEAF = createBandedLeaf('Leaf', '#3a613f', '#7fa06b', '#c9c562');
const LEAF_COUNT = 17;
const STAND_HEIGHT = 0.17;
const POT_HEIGHT = 0.24;

function createStand(): PartTree {
  return repeatAroundY(4, [
    createRod(WALNUT, [0, 0, 0.15], [0, 0.32, 0.143], [0.009, 0.014, 0.011]),
    createBox(WALNUT, [0.016, 0.03, 0.14], { position: [0, STAND_HEIGHT - 0.015, 0.078] }),
  ]);
}

/** Leaves get shorter and lean further from the center outward. */
function createBlade(progress: number, index: number): PartTree {
  const angleDegrees = index * LEAF_DIVERGENCE_DEGREES;
  return createLeaf(LEAF, {
    length: 0.66 - 0.33 * progress + 0.08 * hashIntegers(index),
    width: 0.078,
    outline: [0.4, 0.75, 1, 0.95, 0.6, 0],
    bend: 0.1 + 0.2 * progress,
    fold: 0.45,
    ripple: 0.006,
    position: getPolarPoint(0.02 + 0.06 * progress, angleDegrees, STAND_HEIGHT + POT_HEIGHT - 0.04),
    rotation: [-88 + 10 * progress, angleDegrees, 70 * (hashIntegers(index, 1) - 0.5)],
  });
}

function createSnakePlant(): PartTree {
  return [
    createStand(),
    createPlanter(OCHRE_CERAMIC, POT_HEIGHT, [0.125, 0.132], { position: [0, STAND_HEIGHT, 0] }),
    sampleInterval(0, 1, LEAF_COUNT).map(createBlade),
  ];
}

export const SNAKE_PLANT: ModelDefinition = {
  id: '5e6dfdd7-c962-4168-a2e2-bfe345c73520',
  slug: 'snake-plant',
  name: 'Snake plant',
  category: 'plants',
  description: 'Ochre pot, walnut stand',
  createParts: createSnakePlant,
};
