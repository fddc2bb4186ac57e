import {
  createRod,
  createSlab,
  createTube,
  getPolarPoint,
  repeatAroundY,
  sampleInterval,
  sampleSuperellipse,
} from '../../geometry';
import { BRASS, TEAL_WOOL, WALNUT } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

const SEAT_HEIGHT = 0.66;

function createCounterStool(): PartTree {
  const footrestPath = sampleInterval(0, 360, 41).map((angle) => getPolarPoint(0.195, angle, 0.24));
  return [
    repeatAroundY(
      4,
      createRod(
        WALNUT,
        getPolarPoint(0.245, 45, 0),
        getPolarPoint(0.125, 45, SEAT_HEIGHT - 0.06),
        [0.012, 0.019, 0.018],
      ),
    ),
    createTube(BRASS, footrestPath, [0.008], { segmentCount: 40 }),
    createSlab(WALNUT, sampleSuperellipse([0.37, 0.37]), 0.032, {
      position: [0, SEAT_HEIGHT - 0.042, 0],
      undercut: 0.018,
    }),
    createSlab(TEAL_WOOL, sampleSuperellipse([0.36, 0.36]), 0.056, {
      position: [0, SEAT_HEIGHT, 0],
      edgeRadius: 0.03,
    }),
  ];
}

export const COUNTER_STOOL: ModelDefinition = {
  id: 'a352fe50-7203-439b-a753-e043fdc5721e',
  slug: 'counter-stool',
  name: 'Counter stool',
  category: 'chairs',
  description: 'Walnut, teal wool, brass',
  createParts: createCounterStool,
};
