import { getPosition } from '@/utils/pose';

import { getButton, getPosesInRoom, leaveArSession, openSpace } from './support/arActions';
import { performDrag, performPinch } from './support/gestures';
import {
  decodePictures,
  getElementPoint,
  getPlanPicture,
  openPlan,
  openSharedDocument,
  replaceStoredSpace,
  tapElement,
} from './support/planActions';
import { createGridItems } from './support/planLayouts';
import { openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

const COFFEE_TABLE_WIDTH_METERS = 1.2;

test('shows an item that was dragged on the plan at its new position in AR', async ({ page }) => {
  await openApp(page, { data: 'oneSpace', anchors: 'shifted' });
  await openSpace(page, 'Living room');
  const originalPositions = (await getPosesInRoom(page)).map(getPosition);
  await leaveArSession(page);
  await openPlan(page, 'Living room');

  const table = getPlanPicture(page, 'coffee-table');
  const start = await getElementPoint(table);
  const { width } = (await table.boundingBox())!;
  await performDrag(page, start, { x: start.x + width, y: start.y });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await restartApp(page);
  await openSpace(page, 'Living room');

  const offsets = (await getPosesInRoom(page)).flatMap((pose, index) =>
    getPosition(pose).map((value, axis) => value - originalPositions[index][axis]),
  );
  expect(offsets.filter((offset) => Math.abs(offset) > 0.01)).toEqual([
    expect.closeTo(COFFEE_TABLE_WIDTH_METERS, 1),
  ]);
});

test('measures an item on the plan after a pinch', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  await openPlan(page, 'Living room');
  const table = getPlanPicture(page, 'coffee-table');
  const initialWidth = (await table.boundingBox())!.width;
  await performPinch(page, await getElementPoint(table), 3);
  expect((await table.boundingBox())!.width).toBeGreaterThan(1.5 * initialWidth);

  await page.getByRole('switch', { name: 'Measure' }).click();
  await tapElement(table, 0.02, 0.5);
  await tapElement(table, 0.98, 0.5);

  await expect(page.getByRole('heading', { name: `${COFFEE_TABLE_WIDTH_METERS} m` })).toBeVisible();
});

test('shares a PDF whose pictures decode and whose sections each fit one page', async ({
  page,
}) => {
  await openApp(page, { data: 'oneSpace' });
  await replaceStoredSpace(page, { name: 'Living room', items: createGridItems(40) });
  await openPlan(page, 'Living room');

  const documentPage = await openSharedDocument(page);

  const pictures = documentPage.locator('img, image');
  await expect(pictures).toHaveCount(80);
  await decodePictures(pictures);
  const pdfSource = (await documentPage.pdf({ format: 'Letter' })).toString('latin1');
  expect(pdfSource.match(/\/Type \/Page\b/g)).toHaveLength(
    await documentPage.locator('section').count(),
  );
});
