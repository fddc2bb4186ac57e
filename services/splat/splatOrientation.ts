import { mat4, vec3 } from 'gl-matrix';

import type { Matrix4, Vector3 } from '@/types/geometry';
import type { SplatOrientation } from '@/types/model';
import type { Bounds } from '@/types/splat';

import { getBoundsCenter, mapAxes } from './splatBounds';

export const UPRIGHT_ORIENTATION: SplatOrientation = { flipCount: 0, rotationCount: 0 };

const QUARTER_TURN_RADIANS = Math.PI / 2;

export function addFlip(orientation: SplatOrientation): SplatOrientation {
  return { ...orientation, flipCount: (orientation.flipCount + 1) % 4 };
}

export function addRotation(orientation: SplatOrientation): SplatOrientation {
  return { ...orientation, rotationCount: (orientation.rotationCount + 1) % 4 };
}

/**
 * Maps file coordinates to a Y-up frame with the center of `bounds` at the origin. Most files are
 * Y-down, so upright is a half turn about Z, as in SuperSplat. One flip makes a Z-up file upright.
 */
export function createOrientationMatrix(bounds: Bounds, orientation: SplatOrientation): Matrix4 {
  const [x, y, z] = getBoundsCenter(bounds);
  const matrix: Matrix4 = [];
  mat4.fromYRotation(matrix, orientation.rotationCount * QUARTER_TURN_RADIANS);
  mat4.rotateX(matrix, matrix, -orientation.flipCount * QUARTER_TURN_RADIANS);
  mat4.rotateZ(matrix, matrix, Math.PI);
  mat4.translate(matrix, matrix, [-x, -y, -z]);
  return matrix;
}

/** Width, height and depth of `bounds` once `orientation` is applied, in file units. */
export function getOrientedSize(bounds: Bounds, orientation: SplatOrientation): Vector3 {
  const corner: Vector3 = [0, 0, 0];
  vec3.transformMat4(corner, bounds.max, createOrientationMatrix(bounds, orientation));
  return mapAxes((axis) => 2 * Math.abs(corner[axis]));
}
