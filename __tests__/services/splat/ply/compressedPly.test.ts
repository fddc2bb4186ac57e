import fc from 'fast-check';

import type { Gaussian } from '@/scripts/splatEncoding';
import { createElement, createGaussian, encodePlyElements } from '../../../support/splatFiles';
import {
  arbitraryGaussians,
  decodeFile,
  expectGaussians,
  matchRefusal,
  PROPERTY_PARAMETERS,
} from '../../../support/splatSources';

function createLimits(
  suffixes: string[],
  minimum: number,
  maximum: number,
): Record<string, number> {
  return Object.fromEntries(
    suffixes.flatMap((suffix) => [
      [`min_${suffix}`, minimum],
      [`max_${suffix}`, maximum],
    ]),
  );
}

const GEOMETRY_LIMITS = {
  ...createLimits(['x', 'y', 'z'], -10, 10),
  ...createLimits(['scale_x', 'scale_y', 'scale_z'], -7, 0),
};

/** The first fraction takes the highest bits. */
function packFractions(fractions: number[], bitCounts: number[]): number {
  return fractions.reduce((word, fraction, index) => {
    const valueCount = 2 ** bitCounts[index];
    return word * valueCount + Math.round(fraction * (valueCount - 1));
  }, 0);
}

function findLargestIndex(rotation: number[]): number {
  const magnitudes = rotation.map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes));
}

/** The format stores the sign of the quaternion that makes its largest component positive. */
function canonicalizeRotation(gaussian: Gaussian): Gaussian {
  const [w, x, y, z] = gaussian.rotation;
  const sign = Math.sign(gaussian.rotation[findLargestIndex(gaussian.rotation)]);
  return { ...gaussian, rotation: [sign * w, sign * x, sign * y, sign * z] };
}

function packGaussian({ position, scale, rotation, color, opacity }: Gaussian, maxColor = 1) {
  const largestIndex = findLargestIndex(rotation);
  const rotationFractions = rotation
    .filter((_, index) => index !== largestIndex)
    .map((component) => component / Math.SQRT2 + 0.5);
  return {
    packed_position: packFractions(
      position.map((value) => (value + 10) / 20),
      [11, 10, 11],
    ),
    packed_rotation: packFractions([largestIndex / 3, ...rotationFractions], [2, 10, 10, 10]),
    packed_scale: packFractions(
      scale.map((value) => (Math.log(value) + 7) / 7),
      [11, 10, 11],
    ),
    packed_color: packFractions([...color.map((value) => value / maxColor), opacity], [8, 8, 8, 8]),
  };
}

function decodeCompressed(limits: Record<string, number>[], vertices: Record<string, number>[]) {
  const elements = [createElement('chunk', limits), createElement('vertex', vertices, 'uint')];
  return decodeFile(encodePlyElements(elements), 'ply');
}

test.each([
  ['without color limits', GEOMETRY_LIMITS, 1],
  ['with color limits', { ...GEOMETRY_LIMITS, ...createLimits(['r', 'g', 'b'], 0, 2) }, 2],
])('decodes any splats %s', (_, limits, maxColor) =>
  fc.assert(
    fc.asyncProperty(arbitraryGaussians, async (gaussians) => {
      const expectedGaussians = gaussians.map(canonicalizeRotation);
      const vertices = expectedGaussians.map((gaussian) => packGaussian(gaussian, maxColor));

      expectGaussians(await decodeCompressed([limits], vertices), expectedGaussians, 0.01);
    }),
    PROPERTY_PARAMETERS,
  ),
);

test('applies each chunk record to its own 256 vertices', async () => {
  const limits = Array.from({ length: 20 }, (_, x) => ({ ...GEOMETRY_LIMITS, min_x: x, max_x: x }));
  const vertices = Array(5000).fill(packGaussian(createGaussian()));

  const gaussians = await decodeCompressed(limits, vertices);

  expect(gaussians.map(({ position }) => position[0])).toEqual(
    vertices.map((_, index) => Math.floor(index / 256)),
  );
});

test('drops the vertices of a chunk record that holds NaN', async () => {
  const limits = [{ ...GEOMETRY_LIMITS, min_y: NaN }, GEOMETRY_LIMITS];

  expect(
    await decodeCompressed(limits, Array(260).fill(packGaussian(createGaussian()))),
  ).toHaveLength(4);
});

test('refuses a file with too few chunk records', async () => {
  const vertices = Array(257).fill(packGaussian(createGaussian()));

  await expect(decodeCompressed([GEOMETRY_LIMITS], vertices)).rejects.toMatchObject(
    matchRefusal('damaged'),
  );
});
