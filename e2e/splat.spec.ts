import type { Page } from '@playwright/test';

import { createGaussian, encodePly } from '@/__tests__/support/splatFiles';
import { encodeDotSplat } from '@/scripts/splatEncoding';
import type { Vector3 } from '@/types/geometry';

import { type ColorRegion, findColorRegion, findScreenRegion } from './support/colorRegions';
import { getButton } from './support/controls';
import { performDrag, performPinch, performTwist } from './support/gestures';
import {
  countGlCalls,
  countSplatFrames,
  findUnsupportedCalls,
  getGlCalls,
  recordGlCalls,
} from './support/glCalls';
import { openApp } from './support/preview';
import { importSplat, openSplatViewer, placeSplat, startTabletop } from './support/splatActions';
import { expect, test } from './support/test';

const RED: Vector3 = [1, 0, 0];
const MAGENTA: Vector3 = [1, 0, 1];
const GREEN: Vector3 = [0, 1, 0];
const YELLOW: Vector3 = [1, 1, 0];
const SCREEN_CENTER = { x: 196, y: 426 };
const FLOOR_POINT = { x: 196, y: 600 };
const IDLE_DURATION_MS = 1000;

/**
 * Upright, it shows a horizontal green bar on top, a red ball in front of a larger magenta one,
 * and a yellow bar below that rises to the right. In file order, magenta would cover red.
 */
const KNOWN_SCENE = [
  createGaussian({ color: RED, position: [0, 0, 0.05], scale: [0.15, 0.15, 0.15] }),
  createGaussian({ color: MAGENTA, position: [0, 0, -0.05], scale: [0.3, 0.3, 0.3] }),
  createGaussian({ color: GREEN, position: [0, -1, 0], scale: [0.4, 0.08, 0.08] }),
  createGaussian({
    color: YELLOW,
    position: [0, 1, 0],
    scale: [0.3, 0.06, 0.06],
    rotation: [Math.cos(Math.PI / 8), 0, 0, Math.sin(Math.PI / 8)],
  }),
];
const FILE_BY_NAME = {
  'Known.ply': encodePly(KNOWN_SCENE),
  'Known.splat': encodeDotSplat(KNOWN_SCENE),
};

function pollRegion(page: Page, color: Vector3, property: keyof ColorRegion) {
  return expect.poll(async () => (await findScreenRegion(page, color))[property]);
}

async function openKnownScene(page: Page, fileName: keyof typeof FILE_BY_NAME = 'Known.ply') {
  await recordGlCalls(page);
  await openApp(page);
  await importSplat(page, fileName, FILE_BY_NAME[fileName]);
  await openSplatViewer(page, 'Known');
  await getButton(page, 'Zoom out').click();
  await pollRegion(page, RED, 'pixelCount').toBeGreaterThan(500);
}

async function placeKnownScene(page: Page): Promise<void> {
  await openKnownScene(page);
  await startTabletop(page);
  await placeSplat(page, FLOOR_POINT);
  await pollRegion(page, GREEN, 'pixelCount').toBeGreaterThan(100);
}

async function captureAndReadPhoto(page: Page): Promise<Uint8Array> {
  await getButton(page, 'Take photo').click();
  await page.getByText('Photo saved to Gallery').waitFor();
  const base64 = await page.evaluate(async () => {
    const { fileStore } = window.preview.services;
    const [{ path }] = await fileStore.listFiles('capture');
    return fileStore.readBase64(fileStore.getUri(path));
  });
  return Buffer.from(base64, 'base64');
}

// Without inertia and the pop-in, a frame is final as soon as it is drawn.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const fileName of ['Known.ply', 'Known.splat'] as const) {
  test(`renders ${fileName} upright, with each Gaussian's color and shape`, async ({ page }) => {
    await openKnownScene(page, fileName);

    const ball = await findScreenRegion(page, RED);
    const horizontalBar = await findScreenRegion(page, GREEN);
    const diagonalBar = await findScreenRegion(page, YELLOW);

    expect(ball.deviationX / ball.deviationY).toBeCloseTo(1, 1);
    expect(horizontalBar.deviationX / horizontalBar.deviationY).toBeGreaterThan(4);
    expect(diagonalBar.correlation).toBeLessThan(-0.85);
    expect(horizontalBar.y).toBeLessThan(ball.y - 100);
    expect(diagonalBar.y).toBeGreaterThan(ball.y + 100);
  });
}

test('reverses the occlusion order after a half turn', async ({ page }) => {
  await openKnownScene(page);

  await getButton(page, 'Rotate 90°').click();
  await getButton(page, 'Rotate 90°').click();

  await pollRegion(page, RED, 'pixelCount').toBe(0);
  await pollRegion(page, MAGENTA, 'pixelCount').toBeGreaterThan(2000);
});

test('orbits on a drag', async ({ page }) => {
  await openKnownScene(page);
  const { deviationX } = await findScreenRegion(page, GREEN);

  await performDrag(page, { x: 80, y: 426 }, { x: 270, y: 426 });

  await pollRegion(page, GREEN, 'deviationX').toBeLessThan(deviationX / 2);
});

test('zooms on a pinch', async ({ page }) => {
  await openKnownScene(page);
  const { deviationX } = await findScreenRegion(page, RED);

  await performPinch(page, SCREEN_CENTER, 2.5);

  await pollRegion(page, RED, 'deviationX').toBeGreaterThan(deviationX * 1.5);
});

test('walks forward while the stick is held up', async ({ page }) => {
  await openKnownScene(page);
  const { deviationX } = await findScreenRegion(page, RED);

  await page
    .getByRole('group', { name: 'Walk' })
    .click({ position: { x: 46, y: 10 }, delay: 1500 });

  await pollRegion(page, RED, 'deviationX').toBeGreaterThan(deviationX * 1.05);
});

test('stores an Immersive photo that shows the scene', async ({ page }) => {
  await openKnownScene(page);

  const photo = await captureAndReadPhoto(page);

  expect(findColorRegion(photo, RED).pixelCount).toBeGreaterThan(500);
});

test('stands the scene on the tapped point in Tabletop AR', async ({ page }) => {
  await placeKnownScene(page);

  const lowestSplat = await findScreenRegion(page, YELLOW);

  expect(Math.hypot(lowestSplat.x - FLOOR_POINT.x, lowestSplat.y - FLOOR_POINT.y)).toBeLessThan(6);
});

test('moves the placed scene on a drag', async ({ page }) => {
  await placeKnownScene(page);

  await performDrag(page, FLOOR_POINT, { ...FLOOR_POINT, x: 316 });

  await pollRegion(page, YELLOW, 'x').toBeGreaterThan(280);
});

test('rotates the placed scene on a twist', async ({ page }) => {
  await placeKnownScene(page);
  const { deviationX } = await findScreenRegion(page, GREEN);

  await performTwist(page, SCREEN_CENTER, 95);

  await pollRegion(page, GREEN, 'deviationX').toBeLessThan(deviationX / 2);
});

test('composites the scene into a Tabletop AR photo', async ({ page }) => {
  await placeKnownScene(page);

  const photo = await captureAndReadPhoto(page);

  expect(findColorRegion(photo, GREEN).pixelCount).toBeGreaterThan(100);
});

test('draws no frame while the view is unchanged', async ({ page }) => {
  await placeKnownScene(page);

  await expect(async () => {
    const drawCount = await countSplatFrames(page);
    await page.waitForTimeout(IDLE_DURATION_MS);
    expect(await countSplatFrames(page)).toBe(drawCount);
  }).toPass({ timeout: 20 * IDLE_DURATION_MS });
});

test('deletes its buffers, programs and splat texture on exit', async ({ page }) => {
  await openKnownScene(page);

  await getButton(page, 'Close').click();

  await expect.poll(() => countGlCalls(page, 'deleteTexture')).toBeGreaterThan(0);
  expect(await countGlCalls(page, 'deleteBuffer')).toBe(await countGlCalls(page, 'createBuffer'));
  expect(await countGlCalls(page, 'deleteProgram')).toBe(await countGlCalls(page, 'createProgram'));
});

test('makes no WebGL call that expo-gl lacks on the phone', async ({ page }) => {
  await placeKnownScene(page);
  await getButton(page, 'Rotate 90°').click();
  await captureAndReadPhoto(page);
  await getButton(page, 'Close').click();

  const calls = await getGlCalls(page);

  expect(calls.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['texImage2D', 'bufferSubData', 'drawElementsInstanced']),
  );
  expect(findUnsupportedCalls(calls)).toEqual([]);
});
