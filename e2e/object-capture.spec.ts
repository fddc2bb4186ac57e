import type { Page } from '@playwright/test';

import {
  expectPosesInRoom,
  getPosesInRoom,
  openSpace,
  pickModel,
  saveSpace,
  startArSession,
  tapScene,
} from './support/arActions';
import { getButton, openTab } from './support/controls';
import { scanFirstPass, setCapturePaused } from './support/objectCaptureActions';
import { getSceneItems, openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

function listFileUris(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.services.fileStore.listAllUris());
}

test('a captured model places, saves and restores', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Scan an object').click();
  await getButton(page, /^Buy/).click();
  await scanFirstPass(page);
  await getButton(page, 'Finish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Blue vase');
  await getButton(page, 'Add to Captured').click();
  await expect(getButton(page, /^Blue vase,/)).toBeVisible();

  await openTab(page, 'Home');
  await startArSession(page);
  await pickModel(page, 'Blue vase', 'Captured');
  await tapScene(page, 0.5, 0.55);
  await expect.poll(() => getSceneItems(page)).toHaveLength(1);
  const [{ boundsMeters }] = await getSceneItems(page);
  const expectedPoses = await getPosesInRoom(page);
  await saveSpace(page, 'Hall');

  await restartApp(page);
  await openSpace(page, 'Hall');

  await expectPosesInRoom(page, expectedPoses);
  expect(await getSceneItems(page)).toMatchObject([{ boundsMeters }]);
});

test.describe('during processing', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { ownership: 'verified' });
    await getButton(page, 'Scan an object').click();
    await scanFirstPass(page);
    await getButton(page, 'Finish').click();
    await expect(getButton(page, 'Cancel')).toBeVisible();
    await setCapturePaused(page, true);
    expect(await listFileUris(page)).not.toEqual([]);
  });

  test('cancelling discards the files', async ({ page }) => {
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'New AR session')).toBeVisible();
    await expect.poll(() => listFileUris(page)).toEqual([]);
  });

  test('a kill discards the files', async ({ page }) => {
    await restartApp(page);

    await expect(page.getByText("Your scan wasn't saved")).toBeVisible();
    expect(await listFileUris(page)).toEqual([]);
  });
});
