import { MathUtils } from 'three';

import { bindToJoint, transformParts } from '../geometry';
import type { PartTree } from '../types';

/** Rises from 0 to 1 at the start of a clip and returns to 0 at its end. */
export function getEnvelopeWeight(progress: number): number {
  return MathUtils.smoothstep(Math.min(progress, 1 - progress), 0, 0.22);
}

/** Binds `tree` to `Left<jointSuffix>` and its reflection in x = 0 to `Right<jointSuffix>`. */
export function bindToJointPair(jointSuffix: string, tree: PartTree): PartTree {
  return [
    bindToJoint(`Left${jointSuffix}`, tree),
    bindToJoint(`Right${jointSuffix}`, transformParts({ scale: [-1, 1, 1] }, tree)),
  ];
}
