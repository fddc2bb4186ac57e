import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import type { Matrix4, Vector3 } from '@/types/geometry';
import { getDistance, getPosition } from '@/utils/pose';

import {
  expectPosesInRoom,
  getPosesInRoom,
  leaveArSession,
  openSpace,
  placeModel,
  startArSession,
  updateSpace,
} from './support/arActions';
import { getButton, selectOption } from './support/controls';
import { performDrag, performPinch, performTwist } from './support/gestures';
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
import {
  getSceneItems,
  getViewportPoint,
  openApp,
  restartApp,
  setScenario,
} from './support/preview';
import { expect, test } from './support/test';

const COFFEE_TABLE_WIDTH_METERS = 1.2;

function getPairDistances(poses: Matrix4[]): number[] {
  const positions = poses.map(getPosition);
  return positions.flatMap((first) => positions.map((second) => getDistance(first, second)));
}

test('places a layout by hand in a room that never relocalizes', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { data: 'oneSpace', relocalization: 'never' });
  await getButton(page, 'Open Living room').click();
  // The timeout starts only once the world map has loaded.
  await expect(async () => {
    await page.clock.fastForward(RELOCALIZATION_TIMEOUT_MS);
    expect(await getButton(page, 'Place layout by hand').isVisible()).toBe(true);
  }).toPass();
  await getButton(page, 'Place layout by hand').click();
  await expect.poll(() => getSceneItems(page)).not.toEqual([]);
  const initialPoses = await getPosesInRoom(page);

  await performDrag(page, getViewportPoint(page, 0.5, 0.5), getViewportPoint(page, 0.3, 0.55));
  await performTwist(page, getViewportPoint(page, 0.5, 0.4), 40);
  await getButton(page, 'Place layout here').click();

  const alignedPoses = await getPosesInRoom(page);
  expect(alignedPoses).not.toEqual(initialPoses);
  expect(getPairDistances(alignedPoses)).toEqual(
    getPairDistances(initialPoses).map((distance) => expect.closeTo(distance, 4)),
  );

  await updateSpace(page);
  await restartApp(page);
  await setScenario(page, { relocalization: 'succeeds' });
  await openSpace(page, 'Living room');
  await expectPosesInRoom(page, alignedPoses);
});

test('measures the distance between two points on the floor', async ({ page }) => {
  await openApp(page);
  await startArSession(page);
  const positions: Vector3[] = [
    [-0.3, -1.45, -2.4],
    [0.6, -1.45, -3.6],
  ];

  await getButton(page, 'Measure').click();
  for (const position of positions) {
    const { x, y } = await page.evaluate(
      (point) => window.preview.services.arEngine.camera.projectPoint(point),
      position,
    );
    await page.touchscreen.tap(x, y);
  }

  await expect(page.getByText('1.5 m', { exact: true })).toBeVisible();
});

test('edits an item through the item list', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  await openSpace(page, 'Living room');
  const [sofa] = await getSceneItems(page);

  await getButton(page, 'Items').click();
  await selectOption(page, /^Three-seat sofa,/);
  await getButton(page, 'Move right').click();
  await getButton(page, 'Turn clockwise').click();

  const [editedSofa] = await getSceneItems(page);
  expect(getPosition(editedSofa.transform)[0]).toBeCloseTo(getPosition(sofa.transform)[0] + 0.05);
  expect(editedSofa.rotationY).toBeCloseTo(sofa.rotationY - Math.PI / 12);
});

test('continues unsaved edits after the app is killed', async ({ page }) => {
  await openApp(page, { anchors: 'shifted' });
  await startArSession(page);
  await placeModel(page, 'Armchair');
  const expectedPoses = await getPosesInRoom(page);
  // Home stays mounted under the AR screen, and lists the draft once it is stored.
  await expect(page.getByText('Unsaved layout')).toBeAttached();

  await restartApp(page);
  await getButton(page, 'Continue').click();

  await expectPosesInRoom(page, expectedPoses);
});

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
