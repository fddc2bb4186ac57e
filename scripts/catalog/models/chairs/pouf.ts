import {
  createCylinder,
  createLathe,
  createTube,
  getPolarPoint,
  projectUvs,
  sampleInterval,
  sampleSpline,
} from '../../geometry';
import { BLUSH_LINEN, BRASS } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

function createPouf(): PartTree {
  const seamPath = sampleInterval(0, 360, 57).map((angle) => getPolarPoint(0.251, angle, 0.405));
  const ribbedSide = sampleSpline(
    [
      [0.22, 0.05],
      [0.258, 0.075],
      [0.268, 0.22],
      [0.262, 0.37],
      [0.245, 0.405],
    ],
    12,
  );
  const top = sampleSpline(
    [
      [0.22, 0.39],
      [0.25, 0.405],
      [0.2, 0.428],
      [0.1, 0.438],
      [0, 0.44],
    ],
    12,
  );
  return [
    createCylinder(BRASS, 0.232, 0.06, { segmentCount: 56 }),
    createLathe(BLUSH_LINEN, ribbedSide, { segmentCount: 144, ribs: { count: 24, depth: 0.07 } }),
    projectUvs(({ x, z }) => [x, z], createLathe(BLUSH_LINEN, top, { segmentCount: 56 })),
    createTube(BLUSH_LINEN, seamPath, [0.006], { segmentCount: 56, sideCount: 8 }),
  ];
}

export const POUF: ModelDefinition = {
  id: '2fc13ef2-081d-4606-ae8d-34479feed44a',
  slug: 'pouf',
  name: 'Pouf',
  category: 'chairs',
  description: 'Blush linen, brass',
  createParts: createPouf,
};
