import fc from 'fast-check';

import type { Gaussian } from '@/scripts/splatEncoding';
import { DepthSorter } from '@/services/splat/depthSorter';
import type { Matrix4 } from '@/types/geometry';
import { createPose, getPosition, multiplyPoses } from '@/utils/pose';
import { createGaussian, createGaussianSequence } from '../../support/splatFiles';
import {
  arbitraryGaussian,
  createSplatScene,
  PROPERTY_PARAMETERS,
  UNLIMITED_SLICER,
} from '../../support/splatSources';

/** A camera at x = -10 that looks along +X. */
const ALONG_X_MATRIX = createPose([0, 0, -10], Math.PI / 2);

async function sortGaussians(gaussians: Gaussian[], ...matrices: Matrix4[]): Promise<number[]> {
  const sorter = new DepthSorter(await createSplatScene(gaussians));
  const order = new Uint32Array(gaussians.length);
  for (const matrix of matrices) await sorter.sortSplats(matrix, order, UNLIMITED_SLICER);
  return [...order];
}

test('orders the splats in front of any camera farthest first', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(arbitraryGaussian, { minLength: 1, maxLength: 50 }),
      fc.nat(60),
      fc.nat(628),
      async (gaussians, distance, centiradians) => {
        const matrix = createPose([0, 0, -distance], centiradians / 100);
        const depths = gaussians.map(({ position }) =>
          Math.max(-getPosition(multiplyPoses(matrix, createPose(position)))[2], 0),
        );

        const order = await sortGaussians(gaussians, matrix);

        const expectedDepths = [...depths].sort((first, second) => second - first);
        expect(new Set(order).size).toBe(gaussians.length);
        expect(order.map((index) => depths[index])).toEqual(
          expectedDepths.map((depth) => expect.closeTo(depth, 2)),
        );
      },
    ),
    PROPERTY_PARAMETERS,
  ));

test('orders across batches, independently of an earlier sort', async () => {
  const gaussians = createGaussianSequence(9000);

  const order = await sortGaussians(gaussians, createPose([0, 0, -5]), ALONG_X_MATRIX);

  expect(order).toEqual([...gaussians.keys()].reverse());
});

test('orders outliers beyond the bounds', async () => {
  const outliers = [9000, 90_000, 30_000].map((x) => createGaussian({ position: [x, 0, 0] }));

  const order = await sortGaussians([...outliers, ...createGaussianSequence(1000)], ALONG_X_MATRIX);

  expect(order.slice(0, 3)).toEqual([1, 2, 0]);
});

test('emits every index when all splats share one depth', async () => {
  const order = await sortGaussians(Array(9000).fill(createGaussian()), ALONG_X_MATRIX);

  expect(new Set(order).size).toBe(9000);
});
