import { Vector3 } from 'three';

import {
  addBackFaces,
  createCurve,
  createRange,
  createTube,
  type Grid,
  mirrorX,
  sampleInterval,
  transformParts,
  triangulateGrids,
} from '../../geometry';
import { SEAGRASS } from '../../materials';
import { createVeinedLeaf } from '../../materials/foliage';
import { hashIntegers } from '../../noise';
import { bendBlade, createPlanter, LEAF_DIVERGENCE_DEGREES } from '../../parts/plants';
import type { Material, ModelDefinition, PartTree } from '../../types';

const LEAF = createVeinedLeaf('Leaf', '#3b6a41', '#86b063', 0);
const STEM: Material = { name: 'Stem', color: '#628a42', roughness: 0.5 };
const LEAF_COUNT = 12;
const LOBE_COUNT = 6;
const POT_HEIGHT = 0.3;

/** The right edge of a heart-shaped blade, from the stem to the tip. */
const BLADE_EDGE = createCurve([
  [0.03, 0, -0.17],
  [0.27, 0, -0.24],
  [0.47, 0, 0],
  [0.47, 0, 0.32],
  [0.27, 0, 0.63],
  [0, 0, 0.85],
]);

/** A strip from the midrib to the edge. It narrows outward, which opens the slits. */
function createLobe(lobeIndex: number): Grid {
  const outwardSamples = [0, 0.3, 0.45, 0.7, 0.9, 1];
  const slitWidths = [0, 0, 0.17, 0.15, 0.13, 0.2];
  const getEdgeProgress = (rowIndex: number, columnIndex: number): number => {
    const start = lobeIndex <= 1 ? 0 : slitWidths[rowIndex];
    const end = lobeIndex === 0 || lobeIndex === LOBE_COUNT - 1 ? 1 : 1 - slitWidths[rowIndex];
    return (lobeIndex + [start, 0.5, end][columnIndex]) / LOBE_COUNT;
  };
  const rows = outwardSamples.map((outward, rowIndex) =>
    createRange(3).map((columnIndex) => {
      const progress = getEdgeProgress(rowIndex, columnIndex);
      const point = new Vector3(0, 0, 0.58 * progress ** 2).lerp(
        BLADE_EDGE.getPoint(progress),
        outward,
      );
      return bendBlade(point.setY(0.22 * point.x - 0.7 * point.x ** 2), 1.5);
    }),
  );
  // The half-lobe offset in V puts a lateral vein along the center of each lobe.
  return {
    rows,
    getUv: (rowIndex, columnIndex) => [
      0.5 + outwardSamples[rowIndex] / 2,
      getEdgeProgress(rowIndex, columnIndex) - 0.5 / LOBE_COUNT,
    ],
  };
}

/** Leaves get lower and reach further from the center outward. */
function createStemWithLeaf(progress: number, index: number): PartTree {
  const reach = 0.08 + 0.17 * progress ** 0.5;
  const height = 1.02 - 0.46 * progress;
  const size = 0.37 - 0.1 * progress + 0.04 * hashIntegers(index);
  const halfBlade = {
    geometry: triangulateGrids(createRange(LOBE_COUNT).map(createLobe)),
    material: LEAF,
  };
  return transformParts({ rotation: [0, 20 + index * LEAF_DIVERGENCE_DEGREES, 0] }, [
    createTube(
      STEM,
      [
        [0, POT_HEIGHT - 0.04, 0.03],
        [0, 0.35 * POT_HEIGHT + 0.65 * height, 0.45 * reach],
        [0, height - 0.003, reach],
      ],
      [0.008, 0.004],
      { segmentCount: 8, sideCount: 6 },
    ),
    transformParts(
      {
        position: [0, height, reach],
        rotation: [34 - 22 * progress, 0, 36 * (hashIntegers(index, 1) - 0.5)],
        scale: [size, size, size],
      },
      addBackFaces(mirrorX(halfBlade)),
    ),
  ]);
}

function createMonstera(): PartTree {
  return [
    createPlanter(SEAGRASS, POT_HEIGHT, [0.13, 0.18, 0.16]),
    sampleInterval(0, 1, LEAF_COUNT).map(createStemWithLeaf),
  ];
}

export const MONSTERA: ModelDefinition = {
  id: '8d6533b9-5e4b-4da5-a11f-3d69a72491ff',
  slug: 'monstera',
  name: 'Monstera',
  category: 'plants',
  description: 'Seagrass basket',
  createParts: createMonstera,
};
