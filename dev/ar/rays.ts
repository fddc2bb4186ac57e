import { vec3 } from 'gl-matrix';

import type { Matrix4, Ray, Vector3 } from '@/types/geometry';

export function transformPoint(matrix: Matrix4, point: Vector3): Vector3 {
  const result: Vector3 = [0, 0, 0];
  vec3.transformMat4(result, point, matrix);
  return result;
}

export function createRay(origin: Vector3, target: Vector3): Ray {
  const direction: Vector3 = [0, 0, 0];
  vec3.normalize(direction, vec3.subtract(direction, target, origin));
  return { origin, direction };
}

export function transformRay(pose: Matrix4, { origin, direction }: Ray): Ray {
  const target: Vector3 = [0, 0, 0];
  vec3.add(target, origin, direction);
  return createRay(transformPoint(pose, origin), transformPoint(pose, target));
}

/** The distance to a box whose bottom center is the origin, or Infinity if the ray misses it. */
export function getDistanceToBox({ origin, direction }: Ray, size: Vector3): number {
  const minCorner = [-size[0] / 2, 0, -size[2] / 2];
  let entryDistance = 0;
  let exitDistance = Infinity;
  for (const axis of [0, 1, 2]) {
    const slabDistances = [minCorner[axis], minCorner[axis] + size[axis]].map(
      (bound) => (bound - origin[axis]) / direction[axis],
    );
    entryDistance = Math.max(entryDistance, Math.min(...slabDistances));
    exitDistance = Math.min(exitDistance, Math.max(...slabDistances));
  }
  return entryDistance <= exitDistance ? entryDistance : Infinity;
}
