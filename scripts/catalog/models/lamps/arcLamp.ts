import {
  createCylinder,
  createRod,
  createSlab,
  createTube,
  sampleInterval,
  sampleSuperellipse,
} from '../../geometry';
import { BRASS, MARBLE } from '../../materials';
import { createDomeShade } from '../../parts/lighting';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

const ARC_RADIUS = 0.68;
const ARC_CENTER_HEIGHT = 1.38;

function createArcLamp(): PartTree {
  const arcPath = sampleInterval(Math.PI, 0.62, 12).map((angle): Point3 => [
    ARC_RADIUS * Math.cos(angle),
    ARC_CENTER_HEIGHT + ARC_RADIUS * Math.sin(angle),
    0,
  ]);
  return [
    createSlab(MARBLE, sampleSuperellipse([0.4, 0.4]), 0.07, {
      position: [-ARC_RADIUS, 0.07, 0],
      edgeRadius: 0.008,
    }),
    createCylinder(BRASS, 0.035, 0.02, { position: [-ARC_RADIUS, 0.07, 0] }),
    createRod(BRASS, [-ARC_RADIUS, 0.07, 0], [-ARC_RADIUS, ARC_CENTER_HEIGHT + 0.01, 0], [0.016]),
    createTube(BRASS, arcPath, [0.012], { segmentCount: 40 }),
    createDomeShade(BRASS, 0.21, { position: arcPath[arcPath.length - 1] }),
  ];
}

export const ARC_LAMP: ModelDefinition = {
  id: '6678d13e-33f1-4c71-ae25-3d43d303b7da',
  slug: 'arc-lamp',
  name: 'Arc lamp',
  category: 'lamps',
  description: 'Brass, marble',
  createParts: createArcLamp,
};
