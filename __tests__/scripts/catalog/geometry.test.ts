import { Vector3 } from 'three';

import {
  addBackFaces,
  createBeam,
  createBox,
  createCylinder,
  createRod,
  createSlab,
  createTube,
  flattenParts,
  getIndices,
  getPositions,
  mirrorX,
  sampleRoundedRectangle,
} from '@/scripts/catalog/geometry';
import { BRASS } from '@/scripts/catalog/materials';
import type { PartTree, Point3 } from '@/scripts/catalog/types';

const START: Point3 = [0, 0, 0];
const END: Point3 = [1, 0, 0];
const UNIT_AREA_RADIUS = Math.sqrt(1 / Math.PI);

/** Positive for a closed surface whose triangles face outward. */
function computeSignedVolume(tree: PartTree): number {
  let volume = 0;
  for (const { geometry } of flattenParts(tree)) {
    const positions = getPositions(geometry);
    const corners = getIndices(geometry).map((index) => positions[index]);
    for (let offset = 0; offset < corners.length; offset += 3) {
      const [first, second, third] = corners.slice(offset, offset + 3);
      volume += new Vector3().crossVectors(first, second).dot(third) / 6;
    }
  }
  return volume;
}

describe('geometry', () => {
  it.each([
    { shape: 'box', tree: createBox(BRASS, [1, 1, 1]) },
    { shape: 'cylinder', tree: createCylinder(BRASS, UNIT_AREA_RADIUS, 1) },
    { shape: 'rod', tree: createRod(BRASS, START, END, [UNIT_AREA_RADIUS]) },
    { shape: 'tube', tree: createTube(BRASS, [START, END], [UNIT_AREA_RADIUS]) },
    { shape: 'slab', tree: createSlab(BRASS, sampleRoundedRectangle([1, 1], 0.05), 1) },
    {
      shape: 'beam',
      tree: createBeam(BRASS, [START, END], { widths: [1], heights: [1], radius: 0.01 }),
    },
  ])('encloses a unit $shape with outward-facing triangles', ({ tree }) => {
    expect(Math.abs(computeSignedVolume(tree) - 1)).toBeLessThan(0.1);
  });

  it('keeps mirrored triangles facing outward', () => {
    const cube = createBox(BRASS, [1, 1, 1], { position: [2, 0, 0] });

    expect(computeSignedVolume(mirrorX(cube))).toBeCloseTo(2);
  });

  it('adds back faces with the opposite winding', () => {
    expect(computeSignedVolume(addBackFaces(createBox(BRASS, [1, 1, 1])))).toBeCloseTo(0);
  });
});
