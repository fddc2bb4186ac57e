import { MathUtils } from 'three';

import { TAU } from '../../geometry';
import { getEnvelopeWeight } from '../../parts/rigging';
import type { Joint, Pose, Rig } from '../../types';

const HIP_HEIGHT = 0.125;
const LEG_SEGMENT_LENGTH = 0.05;

/** Left is +X. */
function createLimbJoints(side: 'Left' | 'Right'): Joint[] {
  const sign = side === 'Left' ? 1 : -1;
  return [
    { name: `${side}Shoulder`, parentName: 'Torso', position: [sign * 0.073, 0.222, 0] },
    { name: `${side}Elbow`, parentName: `${side}Shoulder`, position: [sign * 0.081, 0.175, 0] },
    { name: `${side}Hip`, parentName: 'Pelvis', position: [sign * 0.03, HIP_HEIGHT, 0] },
    {
      name: `${side}Knee`,
      parentName: `${side}Hip`,
      position: [sign * 0.03, HIP_HEIGHT - LEG_SEGMENT_LENGTH, 0],
    },
    {
      name: `${side}Ankle`,
      parentName: `${side}Knee`,
      position: [sign * 0.03, HIP_HEIGHT - 2 * LEG_SEGMENT_LENGTH, 0],
    },
  ];
}

/** Two-bone inverse kinematics. Offsets are the ankle's, relative to the pelvis; the sole stays level. */
function solveLegPose(side: 'Left' | 'Right', upwardOffset: number, forwardOffset: number): Pose {
  const verticalReach = 2 * LEG_SEGMENT_LENGTH - upwardOffset;
  const extension = Math.min(
    1,
    Math.hypot(verticalReach, forwardOffset) / (2 * LEG_SEGMENT_LENGTH),
  );
  const swing = MathUtils.radToDeg(Math.atan2(forwardOffset, verticalReach));
  const bend = MathUtils.radToDeg(Math.acos(extension));
  return {
    [`${side}Hip`]: { rotation: [-swing - bend, 0, 0] },
    [`${side}Knee`]: { rotation: [2 * bend, 0, 0] },
    [`${side}Ankle`]: { rotation: [swing - bend, 0, 0] },
  };
}

function getWavePose(progress: number): Pose {
  const weight = getEnvelopeWeight(progress);
  return {
    Torso: { rotation: [0, 0, -4 * weight] },
    Head: { rotation: [-5 * weight, 0, -8 * weight] },
    RightShoulder: { rotation: [0, 20 * weight, -100 * weight] },
    RightElbow: { rotation: [0, 0, weight * (-42 + 28 * Math.sin(4 * TAU * progress))] },
  };
}

function getWalkPose(progress: number): Pose {
  const stride = Math.sin(TAU * progress);
  const lift = 0.016 * Math.cos(TAU * progress);
  const crouch = 0.002 + 0.005 * stride ** 2;
  return {
    Pelvis: { position: [0, -crouch, 0] },
    Torso: { rotation: [3, 7 * stride, 0] },
    Head: { rotation: [0, -7 * stride, 0] },
    LeftShoulder: { rotation: [30 * stride, 0, 0] },
    RightShoulder: { rotation: [-30 * stride, 0, 0] },
    LeftElbow: { rotation: [-30, 0, 0] },
    RightElbow: { rotation: [-30, 0, 0] },
    ...solveLegPose('Left', crouch + Math.max(0, lift), 0.033 * stride),
    ...solveLegPose('Right', crouch + Math.max(0, -lift), -0.033 * stride),
  };
}

function getDancePose(progress: number): Pose {
  const sway = Math.sin(2 * TAU * progress);
  const crouch = 0.013 + 0.01 * Math.cos(4 * TAU * progress);
  return {
    Pelvis: { position: [0, -crouch, 0], rotation: [0, 24 * Math.sin(TAU * progress), 0] },
    Torso: { rotation: [0, 0, 9 * sway] },
    Head: { rotation: [0, 18 * sway, -8 * sway] },
    LeftShoulder: { rotation: [0, 0, 72 + 22 * sway] },
    RightShoulder: { rotation: [0, 0, -72 + 22 * sway] },
    LeftElbow: { rotation: [0, 0, 62 * sway] },
    RightElbow: { rotation: [0, 0, 62 * sway] },
    ...solveLegPose('Left', crouch, 0),
    ...solveLegPose('Right', crouch, 0),
  };
}

export const TOY_ROBOT_RIG: Rig = {
  joints: [
    { name: 'Pelvis', parentName: null, position: [0, HIP_HEIGHT, 0] },
    { name: 'Torso', parentName: 'Pelvis', position: [0, 0.145, 0] },
    { name: 'Head', parentName: 'Torso', position: [0, 0.25, 0] },
    ...createLimbJoints('Left'),
    ...createLimbJoints('Right'),
  ],
  clips: [
    { name: 'Wave', durationSeconds: 2.4, getPose: getWavePose },
    { name: 'Walk', durationSeconds: 1.2, getPose: getWalkPose },
    { name: 'Dance', durationSeconds: 2.4, getPose: getDancePose },
  ],
};
