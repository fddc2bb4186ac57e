import { createRowSource, encodeDotSplat, type Gaussian } from '@/scripts/splatEncoding';
import { writeSplatCache } from '@/services/splat/splatCache';
import { createGaussian, createGaussianSequence } from '../../support/splatFiles';
import { decodeFile, matchRefusal } from '../../support/splatSources';

/** A cache that users have on their phones. These bytes must stay readable. */
const VERSION_1_CACHE = Buffer.from(
  [
    '52544753 01000000 01000000 00000000', // "RTGS", version 1, logarithmic, zero
    '0000803f 00000040 00004040', // position
    '00000000 00000000 000080ff', // scale
    'ff0033cc c0c040c0', // color and opacity, rotation
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

async function writeCache(gaussians: Gaussian[], maxCount: number) {
  const parts: Uint8Array[] = [];
  const writer = { appendBytes: async (bytes: Uint8Array) => void parts.push(bytes), close() {} };
  const source = createRowSource(encodeDotSplat(gaussians));
  const counts = await writeSplatCache(source, writer, maxCount, async () => {});
  const cachedGaussians = await decodeFile(new Uint8Array(Buffer.concat(parts)), 'cache');
  return { counts, xValues: cachedGaussians.map(({ position }) => position[0]) };
}

test('reads a version 1 cache', async () => {
  expect(await decodeFile(new Uint8Array(VERSION_1_CACHE), 'cache')).toEqual([
    {
      position: [1, 2, 3],
      scale: [1, 1, 0],
      color: [1, 0, 0.2],
      opacity: 0.8,
      rotation: [0.5, 0.5, -0.5, 0.5],
    },
  ]);
});

test.each([
  ['signature', 0],
  ['version', 4],
  ['scale encoding', 8],
])('refuses an unknown %s', async (_, byteOffset) => {
  const bytes = new Uint8Array(VERSION_1_CACHE);
  bytes[byteOffset] = 9;

  await expect(decodeFile(bytes, 'cache')).rejects.toMatchObject(matchRefusal('stored copy'));
});

test('keeps every splat at maxCount', async () => {
  expect((await writeCache(createGaussianSequence(3), 3)).xValues).toEqual([0, 1, 2]);
});

describe('above maxCount', () => {
  test('reports both counts', async () => {
    const { counts } = await writeCache(createGaussianSequence(10), 4);

    expect(counts).toEqual({ splatCount: 10, renderedSplatCount: 4 });
  });

  test('ranks by opacity times area, so a flat splat outranks a small or faint one', async () => {
    const gaussians = [
      createGaussian({ position: [0, 0, 0], scale: [0.01, 0.01, 0.01] }),
      createGaussian({ position: [1, 0, 0], scale: [0.1, 0.1, 0] }),
      createGaussian({ position: [2, 0, 0], opacity: 0.02 }),
      createGaussian({ position: [3, 0, 0] }),
      createGaussian({ position: [4, 0, 0], opacity: 0 }),
    ];

    expect((await writeCache(gaussians, 2)).xValues).toEqual([1, 3]);
  });

  test('samples equally visible splats evenly', async () => {
    expect((await writeCache(createGaussianSequence(9), 3)).xValues).toEqual([2, 5, 8]);
  });
});
