import { Box3, type BufferAttribute, Vector3 } from 'three';

import { flattenParts, transformParts } from './geometry';
import type { AssembledModel, ModelDefinition, Part, Rig } from './types';

export function computeBounds(parts: Part[]): Box3 {
  const bounds = new Box3();
  for (const { geometry } of parts) {
    bounds.union(
      new Box3().setFromBufferAttribute(geometry.attributes.position as BufferAttribute),
    );
  }
  return bounds;
}

function translateRig(rig: Rig, offset: Vector3): Rig {
  const joints = rig.joints.map((joint) => ({
    ...joint,
    position: new Vector3(...joint.position).add(offset).toArray(),
  }));
  return { ...rig, joints };
}

/** Creates the parts and moves the pivot to the bottom center. Bounds are rounded to 1 mm. */
export function assembleModel({
  createParts,
  rig,
}: Pick<ModelDefinition, 'createParts' | 'rig'>): AssembledModel {
  const parts = flattenParts(createParts());
  const bounds = computeBounds(parts);
  const offset = bounds.getCenter(new Vector3()).setY(bounds.min.y).negate();
  const [width, height, depth] = bounds
    .getSize(new Vector3())
    .toArray()
    .map((length) => Number(length.toFixed(3)));
  return {
    parts: transformParts({ position: offset.toArray() }, parts),
    boundsMeters: [width, height, depth],
    rig: rig && translateRig(rig, offset),
  };
}
