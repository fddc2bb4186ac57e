import { MathUtils } from 'three';

import { TAU } from '../../geometry';
import { getEnvelopeWeight } from '../../parts/rigging';
import type { Joint, Pose, Rig, Transform } from '../../types';

export const HIP_HEIGHT = 0.085;
export const PAW_RADIUS = 0.016;
/** The distance along Z between the rear and front leg joints. */
export const LEG_SPACING = 0.13;

const LEG_LENGTH = HIP_HEIGHT - PAW_RADIUS;

/** Left is +X. */
function createSideJoints(side: 'Left' | 'Right'): Joint[] {
  const sign = side === 'Left' ? 1 : -1;
  return [
    { name: `${side}Ear`, parentName: 'Head', position: [sign * 0.033, 0.198, 0.158] },
    {
      name: `${side}FrontLeg`,
      parentName: 'Body',
      position: [sign * 0.035, HIP_HEIGHT, LEG_SPACING],
    },
    { name: `${side}RearLeg`, parentName: 'Body', position: [sign * 0.035, HIP_HEIGHT, 0] },
  ];
}

function getWagPose(progress: number): Pose {
  const tilt = Math.sin(TAU * progress);
  return {
    Head: { rotation: [0, 10 * tilt, 16 * tilt] },
    LeftEar: { rotation: [0, 0, 18 * tilt ** 2] },
    RightEar: { rotation: [0, 0, -18 * tilt ** 2] },
    Tail: { rotation: [0, 0, 40 * Math.sin(5 * TAU * progress)] },
  };
}

function getWalkPose(progress: number): Pose {
  const swing = 26 * Math.sin(TAU * progress);
  const bounce = Math.sin(2 * TAU * progress);
  return {
    Body: { position: [0, LEG_LENGTH * (Math.cos(MathUtils.degToRad(swing)) - 1), 0] },
    Head: { rotation: [4 * bounce, 0, 0] },
    LeftEar: { rotation: [12 * bounce, 0, 0] },
    RightEar: { rotation: [12 * bounce, 0, 0] },
    Tail: { rotation: [0, 0, swing] },
    LeftFrontLeg: { rotation: [swing, 0, 0] },
    RightFrontLeg: { rotation: [-swing, 0, 0] },
    LeftRearLeg: { rotation: [-swing, 0, 0] },
    RightRearLeg: { rotation: [swing, 0, 0] },
  };
}

/** Lowers the leg joints by the given meters. The legs swing forward to keep the paws on the floor. */
function solveCrouchPose(rearDrop: number, frontDrop: number): Pose {
  const pitch = MathUtils.radToDeg(Math.asin((frontDrop - rearDrop) / LEG_SPACING));
  const [rearLeg, frontLeg] = [rearDrop, frontDrop].map((drop): Transform => ({
    rotation: [-pitch - MathUtils.radToDeg(Math.acos(1 - drop / LEG_LENGTH)), 0, 0],
  }));
  return {
    Body: { position: [0, -rearDrop, 0], rotation: [pitch, 0, 0] },
    Head: { rotation: [-0.7 * pitch, 0, 0] },
    LeftFrontLeg: frontLeg,
    RightFrontLeg: frontLeg,
    LeftRearLeg: rearLeg,
    RightRearLeg: rearLeg,
  };
}

function getSitPose(progress: number): Pose {
  return {
    ...solveCrouchPose(0.054 * getEnvelopeWeight(progress) ** 2, 0),
    Tail: getWagPose(progress).Tail,
  };
}

function getBowPose(progress: number): Pose {
  return {
    ...solveCrouchPose(0, 0.046 * getEnvelopeWeight(progress) ** 2),
    Tail: getWagPose(progress).Tail,
  };
}

export const WOODEN_DOG_RIG: Rig = {
  joints: [
    { name: 'Body', parentName: null, position: [0, HIP_HEIGHT, 0] },
    { name: 'Head', parentName: 'Body', position: [0, 0.16, 0.155] },
    { name: 'Tail', parentName: 'Body', position: [0, 0.115, -0.016] },
    ...createSideJoints('Left'),
    ...createSideJoints('Right'),
  ],
  clips: [
    { name: 'Wag', durationSeconds: 2, getPose: getWagPose },
    { name: 'Walk', durationSeconds: 0.8, getPose: getWalkPose },
    { name: 'Sit', durationSeconds: 2.8, getPose: getSitPose },
    { name: 'Bow', durationSeconds: 2.4, getPose: getBowPose },
  ],
};
