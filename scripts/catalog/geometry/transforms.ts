import { Euler, Float32BufferAttribute, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import type { Part, PartTree, Point2, Point3, Transform } from '../types';
import { deformGeometry, getPositions, reverseWinding } from './meshing';
import { createRange } from './sampling';

export function flattenParts(tree: PartTree): Part[] {
  return Array.isArray(tree) ? tree.flatMap(flattenParts) : [tree];
}

export function createQuaternion(rotationDegrees: Point3 = [0, 0, 0]): Quaternion {
  const [x, y, z] = rotationDegrees.map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(x, y, z, 'YXZ'));
}

export function transformParts(
  { position = [0, 0, 0], rotation, scale = [1, 1, 1] }: Transform,
  tree: PartTree,
): Part[] {
  const matrix = new Matrix4().compose(
    new Vector3(...position),
    createQuaternion(rotation),
    new Vector3(...scale),
  );
  const isReflection = matrix.determinant() < 0;
  return flattenParts(tree).map((part) => {
    const geometry = isReflection ? reverseWinding(part.geometry) : part.geometry.clone();
    return { ...part, geometry: geometry.applyMatrix4(matrix) };
  });
}

/** Returns `tree` and its reflection in the plane x = 0. */
export function mirrorX(tree: PartTree): PartTree {
  return [tree, transformParts({ scale: [-1, 1, 1] }, tree)];
}

/** Returns `tree` and its reflection in the plane z = 0. */
export function mirrorZ(tree: PartTree): PartTree {
  return [tree, transformParts({ scale: [1, 1, -1] }, tree)];
}

/** Returns `count` copies of `tree`, evenly rotated about the Y axis. */
export function repeatAroundY(count: number, tree: PartTree): PartTree {
  return createRange(count).map((index) =>
    transformParts({ rotation: [0, (360 * index) / count, 0] }, tree),
  );
}

/** RealityKit ignores `doubleSided`, so an open surface needs a second set of triangles. */
export function addBackFaces(tree: PartTree): PartTree {
  return flattenParts(tree).map((part) => [
    part,
    { ...part, geometry: deformGeometry(reverseWinding(part.geometry), (position) => position) },
  ]);
}

export function deformParts(mapPosition: (position: Vector3) => Vector3, tree: PartTree): PartTree {
  return flattenParts(tree).map((part) => ({
    ...part,
    geometry: deformGeometry(part.geometry, mapPosition),
  }));
}

/** Replaces the UVs with a projection of the vertex positions. */
export function projectUvs(getUv: (position: Vector3) => Point2, tree: PartTree): PartTree {
  return flattenParts(tree).map((part) => {
    const uvs = new Float32BufferAttribute(getPositions(part.geometry).flatMap(getUv), 2);
    return { ...part, geometry: part.geometry.clone().setAttribute('uv', uvs) };
  });
}

export function bindToJoint(jointName: string, tree: PartTree): PartTree {
  return flattenParts(tree).map((part) => ({ ...part, jointName }));
}
