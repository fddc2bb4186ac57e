import { Vector3 } from 'three';

import { createQuaternion } from '../geometry';
import type { Joint, Point3, Pose, Rig } from '../types';
import {
  formatPrim,
  formatTokens,
  formatTuple,
  indentLines,
  POSITION_DECIMALS,
  ROOT_PRIM_NAME,
} from './syntax';
import { createTimeline } from './timeline';

export const SKEL_ROOT_NAME = 'Rig';
export const SKELETON_PATH = `/${ROOT_PRIM_NAME}/${SKEL_ROOT_NAME}/Skeleton`;

const QUATERNION_DECIMALS = 5;

export function getJointIndex(rig: Rig, jointName: string | undefined): number {
  const jointIndex = rig.joints.findIndex(({ name }) => name === jointName);
  if (jointIndex === -1) throw new Error(`jointName ${jointName} is not in rig.joints`);
  return jointIndex;
}

function getParent(rig: Rig, { parentName }: Joint): Joint | null {
  return parentName === null ? null : rig.joints[getJointIndex(rig, parentName)];
}

function getJointPath(rig: Rig, joint: Joint): string {
  const parent = getParent(rig, joint);
  return parent ? `${getJointPath(rig, parent)}/${joint.name}` : joint.name;
}

function getLocalTranslation(rig: Rig, joint: Joint, pose: Pose): Point3 {
  return new Vector3(...joint.position)
    .sub(new Vector3().fromArray(getParent(rig, joint)?.position ?? [0, 0, 0]))
    .add(new Vector3().fromArray(pose[joint.name]?.position ?? [0, 0, 0]))
    .toArray();
}

function formatTranslationMatrix(translation: Point3): string {
  return `((1,0,0,0),(0,1,0,0),(0,0,1,0),${formatTuple([...translation, 1], POSITION_DECIMALS)})`;
}

/** Continuous Euler angles give continuous quaternion signs, which interpolation requires. */
function formatRotation(joint: Joint, pose: Pose): string {
  const { w, x, y, z } = createQuaternion(pose[joint.name]?.rotation);
  return formatTuple([w, x, y, z], QUATERNION_DECIMALS);
}

export function formatSkeleton(rig: Rig): string[] {
  const { joints } = rig;
  const { poses } = createTimeline(rig.clips);
  const formatTimeSamples = (
    attribute: string,
    formatValue: (joint: Joint, pose: Pose) => string,
  ): string[] => [
    `${attribute}.timeSamples = {`,
    ...indentLines(
      poses.map(
        (pose, frame) => `${frame}: [${joints.map((joint) => formatValue(joint, pose)).join()}],`,
      ),
    ),
    '}',
  ];
  const jointsAttribute = `uniform token[] joints = ${formatTokens(joints.map((joint) => getJointPath(rig, joint)))}`;
  const bindTransforms = joints.map(({ position }) => formatTranslationMatrix(position));
  const restTransforms = joints.map((joint) =>
    formatTranslationMatrix(getLocalTranslation(rig, joint, {})),
  );
  const body = [
    jointsAttribute,
    `uniform matrix4d[] bindTransforms = [${bindTransforms.join()}]`,
    `uniform matrix4d[] restTransforms = [${restTransforms.join()}]`,
    `rel skel:animationSource = <${SKELETON_PATH}/Animation>`,
    ...formatPrim('SkelAnimation', 'Animation', [
      jointsAttribute,
      ...formatTimeSamples('quatf[] rotations', formatRotation),
      ...formatTimeSamples('float3[] translations', (joint, pose) =>
        formatTuple(getLocalTranslation(rig, joint, pose), POSITION_DECIMALS),
      ),
      ...formatTimeSamples('half3[] scales', () => '(1,1,1)'),
    ]),
  ];
  return formatPrim('Skeleton', 'Skeleton', body, ['prepend apiSchemas = ["SkelBindingAPI"]']);
}
