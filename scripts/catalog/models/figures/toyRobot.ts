import {
  bindToJoint,
  createBox,
  createCylinder,
  createRod,
  createSlab,
  createSphere,
  createTube,
  mirrorX,
  sampleInterval,
  sampleRoundedRectangle,
} from '../../geometry';
import {
  BRASS,
  CHARCOAL_PAINT,
  CREAM_PAINT,
  OCHRE_PAINT,
  OPAL_GLASS,
  RUST_PAINT,
  STEEL,
  TEAL_PAINT,
} from '../../materials';
import { bindToJointPair } from '../../parts/rigging';
import type { ModelDefinition, PartTree, Point3 } from '../../types';
import { TOY_ROBOT_RIG } from './toyRobotRig';

const FACING_FRONT: Point3 = [90, 0, 0];

function createHead(): PartTree {
  return [
    createCylinder(STEEL, 0.016, 0.024, { position: [0, 0.236, 0] }),
    createBox(TEAL_PAINT, [0.098, 0.072, 0.074], { position: [0, 0.289, 0], radius: 0.018 }),
    createSlab(CREAM_PAINT, sampleRoundedRectangle([0.076, 0.05], 0.014, 5), 0.006, {
      position: [0, 0.289, 0.04],
      rotation: FACING_FRONT,
      edgeRadius: 0.002,
    }),
    mirrorX([
      createCylinder(BRASS, 0.0125, 0.004, {
        position: [0.019, 0.296, 0.039],
        rotation: FACING_FRONT,
      }),
      createCylinder(OPAL_GLASS, 0.01, 0.002, {
        position: [0.019, 0.296, 0.042],
        rotation: FACING_FRONT,
      }),
      createSphere(CHARCOAL_PAINT, 0.0062, {
        position: [0.0185, 0.296, 0.044],
        scale: [1, 1, 0.4],
      }),
      createCylinder(RUST_PAINT, 0.014, 0.01, {
        position: [0.048, 0.289, 0],
        rotation: [0, 0, -90],
      }),
    ]),
    createTube(
      RUST_PAINT,
      [
        [-0.012, 0.277, 0.04],
        [-0.006, 0.273, 0.04],
        [0.006, 0.273, 0.04],
        [0.012, 0.277, 0.04],
      ],
      [0.0018],
      { segmentCount: 9, sideCount: 6 },
    ),
    createRod(BRASS, [0, 0.322, 0], [0, 0.348, 0], [0.004, 0.002]),
    createSphere(RUST_PAINT, 0.008, { position: [0, 0.352, 0] }),
  ];
}

function createWindingKey(): PartTree {
  return [
    createRod(BRASS, [0, 0.195, -0.035], [0, 0.195, -0.062], [0.004]),
    [0.184, 0.206].map((y) =>
      createCylinder(BRASS, 0.012, 0.004, { position: [0.002, y, -0.062], rotation: [0, 0, 90] }),
    ),
  ];
}

function createTorso(): PartTree {
  return [
    createBox(TEAL_PAINT, [0.118, 0.098, 0.08], { position: [0, 0.194, 0], radius: 0.016 }),
    createSlab(CREAM_PAINT, sampleRoundedRectangle([0.08, 0.062], 0.008, 5), 0.005, {
      position: [0, 0.195, 0.043],
      rotation: FACING_FRONT,
      edgeRadius: 0.002,
    }),
    createCylinder(BRASS, 0.014, 0.004, {
      position: [-0.018, 0.205, 0.042],
      rotation: FACING_FRONT,
    }),
    createRod(CHARCOAL_PAINT, [-0.02, 0.203, 0.0465], [-0.011, 0.213, 0.0465], [0.0015]),
    [0.197, 0.205, 0.213].map((y) =>
      createBox(CHARCOAL_PAINT, [0.027, 0.003, 0.002], { position: [0.018, y, 0.043], radius: 0 }),
    ),
    [RUST_PAINT, OCHRE_PAINT, TEAL_PAINT].map((material, index) =>
      createCylinder(material, 0.0065, 0.006, {
        position: [0.022 * (index - 1), 0.177, 0.042],
        rotation: FACING_FRONT,
      }),
    ),
    createWindingKey(),
  ];
}

function createArms(): PartTree {
  const clawPath = sampleInterval(-2.4, 2.4, 9).map((angle): Point3 => [
    0.085 + 0.012 * Math.sin(angle),
    0.119 + 0.012 * Math.cos(angle),
    0,
  ]);
  return [
    bindToJointPair('Shoulder', [
      createSphere(RUST_PAINT, 0.017, { position: [0.073, 0.222, 0], segmentCount: 16 }),
      createRod(STEEL, [0.073, 0.222, 0], [0.081, 0.175, 0], [0.008]),
    ]),
    bindToJointPair('Elbow', [
      createSphere(BRASS, 0.0115, { position: [0.081, 0.175, 0] }),
      createRod(TEAL_PAINT, [0.081, 0.17, 0], [0.085, 0.133, 0], [0.011, 0.015]),
      createTube(BRASS, clawPath, [0.0045], { segmentCount: 12, sideCount: 8 }),
    ]),
  ];
}

function createLegs(): PartTree {
  return [
    bindToJointPair('Hip', createRod(STEEL, [0.03, 0.128, 0], [0.03, 0.075, 0], [0.0125])),
    bindToJointPair('Knee', [
      createSphere(BRASS, 0.016, { position: [0.03, 0.075, 0] }),
      createRod(TEAL_PAINT, [0.03, 0.069, 0], [0.03, 0.022, 0], [0.016, 0.02]),
    ]),
    bindToJointPair('Ankle', [
      createBox(RUST_PAINT, [0.048, 0.026, 0.072], {
        position: [0.031, 0.015, 0.01],
        radius: 0.012,
      }),
      createSlab(CREAM_PAINT, sampleRoundedRectangle([0.051, 0.075], 0.013, 5), 0.008, {
        position: [0.031, 0.008, 0.01],
        edgeRadius: 0.002,
      }),
    ]),
  ];
}

function createToyRobot(): PartTree {
  return [
    bindToJoint(
      'Pelvis',
      createBox(OCHRE_PAINT, [0.096, 0.038, 0.06], { position: [0, 0.134, 0], radius: 0.012 }),
    ),
    bindToJoint('Torso', createTorso()),
    bindToJoint('Head', createHead()),
    createArms(),
    createLegs(),
  ];
}

export const TOY_ROBOT: ModelDefinition = {
  id: '67e58338-12c8-45b7-a9c7-0989940b5fa8',
  slug: 'toy-robot',
  name: 'Toy robot',
  category: 'figures',
  description: 'Enamelled tin, brass',
  createParts: createToyRobot,
  rig: TOY_ROBOT_RIG,
};
