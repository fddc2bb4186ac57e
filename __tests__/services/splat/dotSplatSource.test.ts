import fc from 'fast-check';

import { createRandomGenerator } from '@/scripts/seededRandom';
import { encodeDotSplat } from '@/scripts/splatEncoding';
import {
  createGaussian,
  createGaussianSequence,
  encodePly,
  encodeText,
} from '../../support/splatFiles';
import {
  arbitraryGaussians,
  decodeFile,
  expectGaussians,
  matchRefusal,
  PROPERTY_PARAMETERS,
} from '../../support/splatSources';

test('decodes any splats, and drops an invalid row at any index', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryGaussians,
      fc.nat(8),
      fc.constantFrom(
        createGaussian({ position: [0, NaN, 0] }),
        createGaussian({ position: [-Infinity, 0, 0] }),
        createGaussian({ scale: [1, 1, NaN] }),
      ),
      async (gaussians, index, invalidGaussian) => {
        const bytes = encodeDotSplat([
          ...gaussians.slice(0, index),
          invalidGaussian,
          ...gaussians.slice(index),
        ]);

        expectGaussians(await decodeFile(bytes, 'splat'), gaussians);
      },
    ),
    PROPERTY_PARAMETERS,
  ));

test('decodes across chunk boundaries', async () => {
  const gaussians = createGaussianSequence(9000);

  expectGaussians(await decodeFile(encodeDotSplat(gaussians), 'splat'), gaussians);
});

test.each([
  ['a partial last row', encodeDotSplat(createGaussianSequence(3)).slice(0, -5), 'incomplete'],
  ['a renamed PLY file', encodePly(createGaussianSequence(3)), 'Rename it to end in .ply'],
  ['text', encodeText('Lamp, rug, sofa\n'.repeat(64)), "isn't a splat file"],
  ['zeros', new Uint8Array(3200), "isn't a splat file"],
  ['less than one row', new Uint8Array(7), "isn't a splat file"],
])('refuses %s', async (_, bytes, expectedDetail) => {
  await expect(decodeFile(bytes, 'splat')).rejects.toMatchObject(matchRefusal(expectedDetail));
});

test('refuses random bytes, which is how compressed files read', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 1_000_000 }), async (seed) => {
      const getRandom = createRandomGenerator(seed);
      const bytes = Uint8Array.from({ length: 3200 }, () => getRandom(0, 256));

      await expect(decodeFile(bytes, 'splat')).rejects.toMatchObject(
        matchRefusal("isn't a splat file"),
      );
    }),
    PROPERTY_PARAMETERS,
  ));
