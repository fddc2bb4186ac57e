import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { decode as decodeJpeg } from 'jpeg-js';

import { leaveArSession, placeModel, saveSpace, startArSession } from './support/arActions';
import { getButton, openTab, selectOption } from './support/controls';
import { openApp, restartApp, setScenario } from './support/preview';
import { expect, test } from './support/test';

/** The armchair's fabric is the only teal in the simulated room. */
function countTealPixels(jpegBytes: Uint8Array): number {
  const { data } = decodeJpeg(jpegBytes);
  let pixelCount = 0;
  for (let byteOffset = 0; byteOffset < data.length; byteOffset += 4) {
    const [red, green, blue] = data.subarray(byteOffset, byteOffset + 3);
    if (green > red + 40 && Math.abs(green - blue) < 20) pixelCount += 1;
  }
  return pixelCount;
}

async function recordForTwoSeconds(page: Page): Promise<void> {
  await selectOption(page, 'Video');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d) \/ 3:00/);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { microphone: 'granted' });
  await startArSession(page);
});

test('a shared photo shows the placed model', async ({ page }) => {
  await placeModel(page, 'Armchair');
  await getButton(page, 'Done').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Photo saved to Gallery')).toBeVisible();
  await saveSpace(page, 'Den');
  await leaveArSession(page);
  await openTab(page, 'Gallery');
  await getButton(page, /^Photo, Den/).click();

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const jpegBytes = await readFile(await (await pendingDownload).path());
  expect(countTealPixels(jpegBytes)).toBeGreaterThan(1000);
});

test('a recorded video plays after a restart', async ({ page }) => {
  await recordForTwoSeconds(page);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByText('Video saved to Gallery')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Gallery');
  await getButton(page, /^Video/).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('leaving the session keeps the recording', async ({ page }) => {
  await recordForTwoSeconds(page);

  await leaveArSession(page);
  await openTab(page, 'Gallery');

  await expect(getButton(page, /^Video/)).toBeVisible();
});

test('an interruption keeps the recording', async ({ page }) => {
  await recordForTwoSeconds(page);

  await setScenario(page, { session: 'interrupted' });

  await expect(page.getByText('Video saved to Gallery')).toBeVisible();
});

test('a denied microphone records without sound', async ({ page }) => {
  await setScenario(page, { microphone: 'denied' });

  await recordForTwoSeconds(page);

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Recording without sound/);
});

test('a photo on a full disk shows "Not enough storage"', async ({ page }) => {
  await setScenario(page, { storage: 'full' });

  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('alertdialog', { name: 'Not enough storage' })).toBeVisible();
});
