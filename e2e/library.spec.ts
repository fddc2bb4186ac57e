import { createBoxUsdzBytes } from '@/__tests__/support/usdzFixtures';

import {
  expectPosesInRoom,
  getPosesInRoom,
  openSpace,
  placeModel,
  saveSpace,
  startArSession,
} from './support/arActions';
import { getButton, selectOption } from './support/controls';
import {
  importFiles,
  openLibrary,
  openModelDetail,
  placeModelFromDetail,
  readCatalogFile,
} from './support/libraryActions';
import { getSceneItems, openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

test('imports, places, saves and restores a USDZ', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await importFiles(page, { 'Crate.USDZ': createBoxUsdzBytes([0.5, 0.4, 0.3]) });
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Crate, 50 × 30 × 40 cm')).toBeVisible();

  await openModelDetail(page, 'Crate');
  await placeModelFromDetail(page);
  await saveSpace(page, 'Den');
  const expectedPoses = await getPosesInRoom(page);

  await restartApp(page);
  await openSpace(page, 'Den');

  await expectPosesInRoom(page, expectedPoses);
  await getButton(page, 'Items').click();
  await expect(page.getByRole('radio', { name: 'Crate, 50 × 30 × 40 cm' })).toBeVisible();
});

test('corrects an implausible size in both the label and the scene', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await importFiles(page, { 'Crate.usdz': createBoxUsdzBytes([100, 170, 60]) });
  await expect(page.getByText('100 × 60 × 170 m. That looks too large')).toBeVisible();

  await page.getByRole('textbox', { name: 'real height' }).fill('0,85 m');
  await getButton(page, 'Save size').click();
  await getButton(page, 'Done').click();
  await openModelDetail(page, 'Crate');
  await placeModelFromDetail(page);

  await expect(page.getByText('50 × 30 × 85 cm').filter({ visible: true })).toBeVisible();
  expect(await getSceneItems(page)).toMatchObject([{ unitScale: expect.closeTo(0.005, 6) }]);
});

test('names the cause for a truncated file and imports the other one', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  const bytes = readCatalogFile('dining-chair');

  await importFiles(page, { 'Broken.usdz': bytes.subarray(0, 9000), 'Chair.usdz': bytes });

  const results = page.getByRole('dialog', { name: 'Added 1 of 2' });
  await expect(results).toContainText("Couldn't read this model");
  await expect(results).toContainText('The file is incomplete.');
});

test('switches and pauses the clips of a built-in model', async ({ page }) => {
  await openApp(page, { ownership: 'verified' });
  await startArSession(page);
  await placeModel(page, 'Toy robot');
  await getButton(page, 'Animation').click();

  for (const clipName of ['Walk', 'Dance']) {
    await selectOption(page, clipName);
    await expect
      .poll(() => getSceneItems(page))
      .toMatchObject([{ clipName, clipState: 'playing' }]);
  }
  await getButton(page, 'Pause').click();

  await expect.poll(() => getSceneItems(page)).toMatchObject([{ clipState: 'paused' }]);
});

test("splits an import's timeline and plays the new clip", async ({ page }) => {
  await openApp(page, { ownership: 'verified' });
  await openLibrary(page);
  await importFiles(page, { 'Robot.usdz': readCatalogFile('toy-robot') });
  await getButton(page, 'Done').click();
  await openModelDetail(page, 'Robot');

  await getButton(page, 'Split into clips').click();
  await getButton(page, 'Split clip 1').click();
  await page.getByRole('textbox', { name: 'Name of clip 2' }).fill('Finale');
  await getButton(page, 'Save clips').click();
  await placeModelFromDetail(page);
  await getButton(page, 'Animation').click();
  await selectOption(page, 'Finale');

  await expect.poll(() => getSceneItems(page)).toMatchObject([{ clipName: 'Finale' }]);
});
