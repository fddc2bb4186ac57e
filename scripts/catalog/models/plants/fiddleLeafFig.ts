import { MathUtils } from 'three';

import { createCurve, createTube, sampleInterval } from '../../geometry';
import { BARK, CREAM_CERAMIC } from '../../materials';
import { createVeinedLeaf } from '../../materials/foliage';
import { hashIntegers } from '../../noise';
import { createLeaf, createPlanter, LEAF_DIVERGENCE_DEGREES } from '../../parts/plants';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

const MATURE_LEAF = createVeinedLeaf('MatureLeaf', '#436f3c', '#a9bf68');
const YOUNG_LEAF = createVeinedLeaf('YoungLeaf', '#608c47', '#bfd07a');
const LEAF_OUTLINE = [0, 0.56, 0.62, 0.8, 1, 0.88, 0];

/** Leaves spiral up the branch from `startProgress`, and stand more upright toward its tip. */
function createBranch(path: Point3[], leafCount: number, startProgress: number): PartTree {
  const curve = createCurve(path);
  const leaves = sampleInterval(0, 1, leafCount).map((progress, index) => {
    const variation = hashIntegers(index, leafCount);
    const length = 0.29 + 0.07 * variation - 0.08 * progress ** 3;
    return createLeaf(progress + 0.5 * variation > 0.9 ? YOUNG_LEAF : MATURE_LEAF, {
      length,
      width: 0.72 * length,
      outline: LEAF_OUTLINE,
      bend: 0.7 + 0.5 * variation,
      ripple: 0.011,
      position: curve.getPoint(MathUtils.lerp(startProgress, 1, progress)).toArray(),
      rotation: [
        -34 - 32 * progress - 26 * variation,
        index * LEAF_DIVERGENCE_DEGREES,
        40 * (hashIntegers(index) - 0.5),
      ],
    });
  });
  return [createTube(BARK, path, [0.016, 0.012, 0.006]), leaves];
}

function createFiddleLeafFig(): PartTree {
  return [
    createPlanter(CREAM_CERAMIC, 0.36, [0.135, 0.185, 0.185], {
      segmentCount: 112,
      ribs: { count: 28, depth: 0.04 },
    }),
    createBranch(
      [
        [0, 0.3, 0],
        [0.02, 0.65, 0],
        [-0.02, 1, -0.02],
        [0.01, 1.4, 0],
      ],
      20,
      0.42,
    ),
    createBranch(
      [
        [0.015, 0.55, 0],
        [0.12, 0.75, 0],
        [0.2, 0.92, -0.01],
        [0.23, 1.1, -0.02],
      ],
      9,
      0.45,
    ),
    createBranch(
      [
        [0.01, 0.48, 0],
        [-0.1, 0.66, 0.04],
        [-0.17, 0.8, 0.07],
        [-0.2, 0.96, 0.08],
      ],
      8,
      0.5,
    ),
  ];
}

export const FIDDLE_LEAF_FIG: ModelDefinition = {
  id: '949b62c7-0546-4609-acdb-d3539508bf7f',
  slug: 'fiddle-leaf-fig',
  name: 'Fiddle-leaf fig',
  category: 'plants',
  description: 'Fluted stoneware pot',
  createParts: createFiddleLeafFig,
};
