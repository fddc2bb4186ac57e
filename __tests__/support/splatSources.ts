import fc from 'fast-check';

import { FakeFileStore } from '@/dev/FakeFileStore';
import { stageFile } from '@/dev/stageFile';
import { createRowSource, encodeDotSplat, type Gaussian } from '@/scripts/splatEncoding';
import { readSplatFile, type SplatFile } from '@/services/splat/splatFile';
import { readSplatScene } from '@/services/splat/splatScene';
import { createTimeSlicer } from '@/services/splat/timeSlicer';
import type { Vector3 } from '@/types/geometry';
import type { ScaleEncoding, SplatScene } from '@/types/splat';

export const PROPERTY_PARAMETERS = { seed: 20270109, numRuns: 200 };
export const UNLIMITED_SLICER = createTimeSlicer(Infinity, new AbortController().signal);

function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
}

function createVectorArbitrary(min: number, max: number): fc.Arbitrary<Vector3> {
  return fc.tuple(
    createNumberArbitrary(min, max),
    createNumberArbitrary(min, max),
    createNumberArbitrary(min, max),
  );
}

const arbitraryRotation = fc
  .tuple(createNumberArbitrary(0.01, 1), createVectorArbitrary(-1, 1))
  .map(([w, [x, y, z]]): Gaussian['rotation'] => {
    const length = Math.hypot(w, x, y, z);
    return [w / length, x / length, y / length, z / length];
  });

export const arbitraryGaussian: fc.Arbitrary<Gaussian> = fc.record({
  position: createVectorArbitrary(-10, 10),
  scale: createVectorArbitrary(0.001, 1),
  rotation: arbitraryRotation,
  color: createVectorArbitrary(0, 1),
  opacity: createNumberArbitrary(0, 1),
});

export const arbitraryGaussians = fc.array(arbitraryGaussian, { minLength: 1, maxLength: 8 });

/** Follows the documented row layout, and shares no code with the app. */
function decodeRow(row: Buffer, scaleEncoding: ScaleEncoding): Gaussian {
  const readScale = (offset: number) =>
    scaleEncoding === 'linear' ? row.readFloatLE(offset) : Math.exp(row.readFloatLE(offset));
  const readComponent = (offset: number) => (row[offset] - 128) / 128;
  return {
    position: [row.readFloatLE(0), row.readFloatLE(4), row.readFloatLE(8)],
    scale: [readScale(12), readScale(16), readScale(20)],
    color: [row[24] / 255, row[25] / 255, row[26] / 255],
    opacity: row[27] / 255,
    rotation: [readComponent(28), readComponent(29), readComponent(30), readComponent(31)],
  };
}

export async function decodeFile(
  bytes: Uint8Array,
  format: SplatFile['format'],
): Promise<Gaussian[]> {
  const fileStore = new FakeFileStore();
  const uri = await stageFile(fileStore, format, bytes);
  const gaussians: Gaussian[] = [];
  await readSplatFile(fileStore, { uri, format }, (source) =>
    source.readRows(async (rows) => {
      for (let offset = 0; offset < rows.length; offset += 32) {
        gaussians.push(
          decodeRow(Buffer.from(rows.subarray(offset, offset + 32)), source.scaleEncoding),
        );
      }
    }),
  );
  return gaussians;
}

export function createSplatScene(
  gaussians: Gaussian[],
  maxCount = gaussians.length,
): Promise<SplatScene> {
  return readSplatScene(createRowSource(encodeDotSplat(gaussians)), {
    maxCount,
    slicer: UNLIMITED_SLICER,
  });
}

/** The default tolerance is one step of a quaternion byte. */
export function expectGaussians(
  actual: Gaussian[],
  expected: Gaussian[],
  tolerance = 1 / 128,
): void {
  const flattenValues = (gaussians: Gaussian[]) =>
    gaussians.flatMap(({ position, scale, rotation, color, opacity }) =>
      [position, scale, rotation, color, opacity].flat(),
    );
  const expectedValues = flattenValues(expected);
  const maxError = flattenValues(actual).reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - expectedValues[index])),
    0,
  );
  expect(actual.length).toBe(expected.length);
  expect(maxError).toBeLessThanOrEqual(tolerance);
}

export function matchRefusal(expectedDetail: string) {
  return { code: 'unreadableModel', userDetail: expect.stringContaining(expectedDetail) };
}
