import { createCylinder, createRod, mirrorZ, transformParts } from '../../geometry';
import { BRASS, OAK, RUST_PAINT } from '../../materials';
import { createDomeShade } from '../../parts/lighting';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

const BASE_HINGE: Point3 = [0.02, 0.045, 0];
const MIDDLE_HINGE: Point3 = [0.11, 0.29, 0];
const SHADE_HINGE: Point3 = [-0.11, 0.46, 0];

function createHinge([x, y]: Point3): PartTree {
  return createCylinder(BRASS, 0.015, 0.04, { position: [x, y, -0.02], rotation: [90, 0, 0] });
}

function createDeskLamp(): PartTree {
  const arms = [
    createRod(OAK, BASE_HINGE, MIDDLE_HINGE, [0.0065]),
    createRod(OAK, MIDDLE_HINGE, SHADE_HINGE, [0.0065]),
  ];
  return [
    createCylinder(RUST_PAINT, 0.085, 0.02, { position: [0.02, 0, 0] }),
    createCylinder(BRASS, 0.014, 0.025, { position: [0.02, 0.018, 0] }),
    mirrorZ(transformParts({ position: [0, 0, 0.01] }, arms)),
    [BASE_HINGE, MIDDLE_HINGE, SHADE_HINGE].map(createHinge),
    transformParts({ position: SHADE_HINGE, rotation: [0, 0, -24] }, [
      createCylinder(RUST_PAINT, 0.028, 0.065, { position: [-0.038, -0.04, 0], segmentCount: 32 }),
      createDomeShade(RUST_PAINT, 0.085, { position: [-0.038, -0.03, 0] }),
    ]),
  ];
}

export const DESK_LAMP: ModelDefinition = {
  id: 'c088f03b-597c-4117-a8f8-49313ade03bd',
  slug: 'desk-lamp',
  name: 'Desk lamp',
  category: 'lamps',
  description: 'Rust enamel, oak, brass',
  createParts: createDeskLamp,
};
