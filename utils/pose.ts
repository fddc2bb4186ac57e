import { mat4 } from 'gl-matrix';

import type { Matrix4, Ray, Vector3 } from '@/types/geometry';

/** Below this vertical component a ray is too close to horizontal to intersect a surface stably. */
const MIN_RAY_SLOPE = 0.02;

/** A rigid pose at `position`, turned by `yaw` radians about +Y. */
export function createPose(position: Vector3, yaw = 0): Matrix4 {
  const pose: Matrix4 = [];
  mat4.fromYRotation(pose, yaw);
  return replacePosition(pose, position);
}

export function getPosition(pose: Matrix4): Vector3 {
  return [pose[12], pose[13], pose[14]];
}

export function replacePosition(pose: Matrix4, position: Vector3): Matrix4 {
  return [...pose.slice(0, 12), ...position, 1];
}

/** The angle about +Y from world +Z to the pose's +Z axis, in radians. */
export function getYaw(pose: Matrix4): number {
  return Math.atan2(pose[8], pose[10]);
}

/** The yaw that points +Z from `position` towards `target`. */
export function getYawTowards(position: Vector3, target: Vector3): number {
  return Math.atan2(target[0] - position[0], target[2] - position[2]);
}

export function multiplyPoses(left: Matrix4, right: Matrix4): Matrix4 {
  const product: Matrix4 = [];
  mat4.multiply(product, left, right);
  return product;
}

export function invertPose(pose: Matrix4): Matrix4 {
  const inverse: Matrix4 = [];
  mat4.invert(inverse, pose);
  return inverse;
}

export function getDistance(start: Vector3, end: Vector3): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1], end[2] - start[2]);
}

/** Returns null if the ray points away from the plane at `planeY` or runs almost parallel to it. */
export function intersectHorizontalPlane(
  { origin, direction }: Ray,
  planeY: number,
): Vector3 | null {
  if (Math.abs(direction[1]) < MIN_RAY_SLOPE) return null;
  const distance = (planeY - origin[1]) / direction[1];
  if (distance <= 0) return null;
  return [origin[0] + direction[0] * distance, planeY, origin[2] + direction[2] * distance];
}
