import { createCylinder, createLathe, sampleSpline } from '../../geometry';
import { BRASS, TEAL_CERAMIC } from '../../materials';
import { createLampshade } from '../../parts/lighting';
import type { ModelDefinition, PartTree } from '../../types';

function createTableLamp(): PartTree {
  const baseProfile = sampleSpline(
    [
      [0.05, 0.012],
      [0.098, 0.07],
      [0.102, 0.14],
      [0.05, 0.21],
      [0.026, 0.26],
    ],
    20,
  );
  return [
    createCylinder(BRASS, 0.058, 0.014),
    createLathe(TEAL_CERAMIC, baseProfile, { segmentCount: 40 }),
    createCylinder(BRASS, 0.029, 0.01, { position: [0, 0.257, 0] }),
    createCylinder(BRASS, 0.009, 0.04, { position: [0, 0.26, 0] }),
    createLampshade({
      bottomRadius: 0.19,
      topRadius: 0.09,
      height: 0.19,
      baseHeight: 0.295,
      pleatCount: 40,
    }),
  ];
}

export const TABLE_LAMP: ModelDefinition = {
  id: 'eb3627e4-0a78-4526-8eb2-f7db0188bc3b',
  slug: 'table-lamp',
  name: 'Table lamp',
  category: 'lamps',
  description: 'Teal ceramic, pleated linen',
  createParts: createTableLamp,
};
