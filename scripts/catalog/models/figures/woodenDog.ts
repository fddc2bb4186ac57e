import {
  bindToJoint,
  createCylinder,
  createLathe,
  createRod,
  createSphere,
  createTube,
  mirrorX,
  projectUvs,
  sampleSpline,
} from '../../geometry';
import { BRASS, CHARCOAL_PAINT, OAK, TEAK, TEAL_PAINT, WALNUT } from '../../materials';
import { bindToJointPair } from '../../parts/rigging';
import type { ModelDefinition, PartTree } from '../../types';
import { HIP_HEIGHT, LEG_SPACING, PAW_RADIUS, WOODEN_DOG_RIG } from './woodenDogRig';

function createBody(): PartTree {
  const profile = sampleSpline(
    [
      [0, -0.032],
      [0.024, -0.022],
      [0.033, 0.005],
      [0.033, 0.055],
      [0.04, 0.12],
      [0.03, 0.157],
      [0, 0.17],
    ],
    24,
  );
  return [
    createLathe(TEAK, profile, { position: [0, 0.096, 0], rotation: [90, 0, 0], segmentCount: 28 }),
    createRod(TEAK, [0, 0.105, 0.132], [0, 0.17, 0.159], [0.025, 0.02]),
    createCylinder(TEAL_PAINT, 0.026, 0.01, {
      position: [0, 0.135, 0.1445],
      rotation: [22, 0, 0],
      segmentCount: 24,
    }),
    createSphere(BRASS, 0.007, { position: [0, 0.121, 0.171], scale: [1, 1, 0.4] }),
  ];
}

function createHead(): PartTree {
  const muzzleProfile = sampleSpline(
    [
      [0.025, 0],
      [0.021, 0.028],
      [0.015, 0.05],
      [0, 0.057],
    ],
    10,
  );
  return [
    createSphere(TEAK, 0.035, {
      position: [0, 0.18, 0.165],
      rotation: [90, 0, 0],
      segmentCount: 28,
    }),
    createLathe(OAK, muzzleProfile, {
      position: [0, 0.174, 0.178],
      rotation: [96, 0, 0],
      segmentCount: 24,
    }),
    createSphere(CHARCOAL_PAINT, 0.009, { position: [0, 0.174, 0.234] }),
    mirrorX(createSphere(CHARCOAL_PAINT, 0.0045, { position: [0.016, 0.197, 0.19] })),
  ];
}

function createLeg(z: number): PartTree {
  return [
    createSphere(TEAK, 0.023, {
      position: [0.035, HIP_HEIGHT, z],
      scale: [0.7, 1, 1],
      segmentCount: 18,
    }),
    createRod(TEAK, [0.038, PAW_RADIUS, z], [0.036, HIP_HEIGHT, z], [0.0105, 0.0145]),
    createSphere(OAK, PAW_RADIUS, { position: [0.038, PAW_RADIUS, z], segmentCount: 18 }),
    createSphere(BRASS, 0.005, { position: [0.051, HIP_HEIGHT, z], scale: [0.4, 1, 1] }),
  ];
}

function createWoodenDog(): PartTree {
  const earProfile = sampleSpline(
    [
      [0, -0.06],
      [0.016, -0.052],
      [0.02, -0.034],
      [0.012, -0.002],
      [0, 0.007],
    ],
    12,
  );
  const parts = [
    bindToJoint('Body', createBody()),
    bindToJoint('Head', createHead()),
    bindToJoint(
      'Tail',
      createTube(
        WALNUT,
        [
          [0, 0.11, -0.012],
          [0, 0.138, -0.042],
          [0, 0.178, -0.05],
        ],
        [0.009, 0.007, 0.003],
      ),
    ),
    bindToJointPair(
      'Ear',
      createLathe(WALNUT, earProfile, {
        position: [0.032, 0.2, 0.158],
        rotation: [0, 0, 15],
        scale: [0.35, 1, 1],
        segmentCount: 16,
      }),
    ),
    bindToJointPair('FrontLeg', createLeg(LEG_SPACING)),
    bindToJointPair('RearLeg', createLeg(0)),
  ];
  // A planar projection gives the straight grain of a figure turned from solid wood.
  return projectUvs(({ x, y, z }) => [3 * z, 3 * y + x], parts);
}

export const WOODEN_DOG: ModelDefinition = {
  id: '992bcb18-fae8-4bf8-bbd1-3a148767446f',
  slug: 'wooden-dog',
  name: 'Wooden dog',
  category: 'figures',
  description: 'Teak, oak, walnut',
  createParts: createWoodenDog,
  rig: WOODEN_DOG_RIG,
};
