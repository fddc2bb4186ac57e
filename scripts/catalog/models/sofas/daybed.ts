import { createBeam, createBox, createCurve, createRod } from '../../geometry';
import { BLUE_WOOL, OAK, OAT_LINEN, STRIPED_LINEN } from '../../materials';
import { createLegFrame } from '../../parts/casework';
import { createCushion, createPillow } from '../../parts/upholstery';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

function createDaybed(): PartTree {
  const railPath: Point3[] = [
    [-0.97, 0.62, 0.3],
    [-0.97, 0.66, -0.2],
    [-0.82, 0.69, -0.39],
    [0, 0.7, -0.4],
    [0.82, 0.69, -0.39],
    [0.97, 0.66, -0.2],
    [0.97, 0.62, 0.3],
  ];
  const spindles = createCurve(railPath)
    .getSpacedPoints(26)
    .map(({ x, y, z }) => createRod(OAK, [0.96 * x, 0.27, 0.9 * z], [x, y, z], [0.011, 0.008]));
  return [
    createLegFrame(OAK, [1.72, 0.24, 0.62], 0.028),
    createBox(OAK, [1.98, 0.045, 0.82], { position: [0, 0.26, 0], radius: 0.016 }),
    spindles,
    createBeam(OAK, railPath, {
      widths: [0.045],
      heights: [0.028],
      radius: 0.013,
      segmentCount: 48,
    }),
    createCushion(BLUE_WOOL, [1.8, 0.14, 0.72], { position: [0, 0.355, 0.04], radius: 0.045 }),
    createPillow(OAT_LINEN, [0.6, 0.44, 0.18], {
      position: [-0.53, 0.63, -0.22],
      rotation: [-18, 6, 0],
    }),
    createPillow(OAT_LINEN, [0.6, 0.44, 0.18], {
      position: [0.53, 0.63, -0.22],
      rotation: [-18, -6, 0],
    }),
    createPillow(STRIPED_LINEN, [0.56, 0.42, 0.17], {
      position: [0, 0.62, -0.16],
      rotation: [-24, 0, 0],
    }),
  ];
}

export const DAYBED: ModelDefinition = {
  id: 'e11f97d9-b006-4443-9f71-b583108d8580',
  slug: 'daybed',
  name: 'Daybed',
  category: 'sofas',
  description: 'Oak, blue wool',
  createParts: createDaybed,
};
