import { getDistance, getPosition } from '@/utils/pose';

import {
  expectPosesInRoom,
  getPosesInRoom,
  openSpace,
  placeModel,
  saveSpace,
  startArSession,
} from './support/arActions';
import { getButton } from './support/controls';
import { performDrag, performPinch, performTwist } from './support/gestures';
import { getSceneItems, getViewportPoint, openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

test('restores a saved layout after the app is killed', async ({ page }) => {
  await openApp(page, { anchors: 'shifted' });
  await startArSession(page);
  await placeModel(page, 'Floor lamp', 0.2, 0.48);
  await placeModel(page, 'Coffee table', 0.7, 0.6);
  await placeModel(page, 'Armchair', 0.5, 0.5);
  await performTwist(page, getViewportPoint(page, 0.5, 0.4), 45);
  const expectedPoses = await getPosesInRoom(page);
  expect(expectedPoses).toHaveLength(3);
  await saveSpace(page, 'Den');

  await restartApp(page);
  await openSpace(page, 'Den');

  await expectPosesInRoom(page, expectedPoses);
});

test('edits an item with touch gestures', async ({ page }) => {
  await openApp(page);
  await startArSession(page);
  await placeModel(page, 'Armchair');
  const getChair = async () => (await getSceneItems(page))[0];
  const initialPoses = await getPosesInRoom(page);
  const center = getViewportPoint(page, 0.5, 0.4);

  await test.step('a drag moves it', async () => {
    const { screenPoint, transform } = await getChair();
    await performDrag(page, screenPoint, { ...screenPoint, x: screenPoint.x + 100 });
    const distance = getDistance(getPosition(transform), getPosition((await getChair()).transform));
    expect(distance).toBeGreaterThan(0.3);
  });

  await test.step('a twist rotates it and keeps its scale', async () => {
    await performTwist(page, center, 90);
    expect(await getChair()).toMatchObject({ scale: 1, rotationY: expect.closeTo(-1.5, 0) });
  });

  await test.step('a pinch scales it', async () => {
    await performPinch(page, center, 2);
    expect((await getChair()).scale).toBeGreaterThan(1.4);
  });

  await test.step('the slider raises it', async () => {
    await page.getByRole('slider').click();
    expect((await getChair()).heightOffset).toBeCloseTo(0.75, 1);
  });

  await test.step('each edit is one undo step', async () => {
    await getButton(page, 'Undo').click({ clickCount: 4 });
    await expectPosesInRoom(page, initialPoses);
  });
});
