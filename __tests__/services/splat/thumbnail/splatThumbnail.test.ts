import { PNG } from 'pngjs';

import type { Gaussian } from '@/scripts/splatEncoding';
import { renderSplatThumbnail } from '@/services/splat/thumbnail/splatThumbnail';
import { createGaussian } from '../../../support/splatFiles';
import { createSplatScene, UNLIMITED_SLICER } from '../../../support/splatSources';

/** Framed in 100 pixels, these two land at y = 7 and y = 93. */
const FRAMING_GAUSSIANS = [
  createGaussian({ position: [0, -1, 0], color: [0, 1, 0] }),
  createGaussian({ position: [0, 1, 0], color: [0, 0, 1] }),
];

async function renderPixels(...gaussians: Gaussian[]) {
  const scene = await createSplatScene([...FRAMING_GAUSSIANS, ...gaussians]);
  const { data, width } = PNG.sync.read(
    Buffer.concat(await renderSplatThumbnail(scene, UNLIMITED_SLICER, 100)),
  );
  return (x: number, y: number) => {
    const [red, green, blue, alpha] = data.subarray((y * width + x) * 4);
    return { red, green, blue, alpha };
  };
}

test('draws a Y-down scene upright', async () => {
  const getPixel = await renderPixels();

  expect(getPixel(50, 7)).toMatchObject({ green: 255, blue: 0 });
  expect(getPixel(50, 93)).toMatchObject({ green: 0, blue: 255 });
});

test('leaves the background transparent', async () => {
  const getPixel = await renderPixels();

  expect(getPixel(5, 50).alpha).toBe(0);
});

test('draws a near splat over a far one', async () => {
  const getPixel = await renderPixels(
    createGaussian({ position: [0, 0, 0.01], color: [1, 0, 0] }),
    createGaussian({ position: [0, 0, -0.01], color: [0, 1, 1] }),
  );

  expect(getPixel(50, 50).red).toBeGreaterThan(240);
});

test("stretches a splat along its rotation's axis", async () => {
  const getPixel = await renderPixels(
    createGaussian({ scale: [0.02, 0.5, 0.02], rotation: [Math.SQRT1_2, 0, 0, Math.SQRT1_2] }),
  );

  expect(getPixel(58, 49).alpha).toBeGreaterThan(150);
  expect(getPixel(50, 58).alpha).toBe(0);
});
