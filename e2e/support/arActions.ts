import type { Page } from '@playwright/test';

import { getPoseInRoom } from '@/dev/ar/SimulatedScene';
import type { Matrix4 } from '@/types/geometry';

import { getButton } from './controls';
import { getSceneItems, getViewportPoint } from './preview';
import { expect } from './test';

/** From Home. Returns once the room is mapped. */
export async function startArSession(page: Page): Promise<void> {
  await getButton(page, 'New AR session').click();
  await expect(page.getByText('Ready to save')).toBeVisible();
}

/** From Home. Returns once the items are back. */
export async function openSpace(page: Page, name: string): Promise<void> {
  await getButton(page, `Open ${name}`).click();
  await expect(getButton(page, 'Open Library')).toBeVisible();
}

/** The floor fills the view below a `yFraction` of 0.46, and panels cover it below about 0.62. */
export async function tapScene(page: Page, xFraction: number, yFraction: number): Promise<void> {
  const { x, y } = getViewportPoint(page, xFraction, yFraction);
  await page.touchscreen.tap(x, y);
}

export async function pickModel(
  page: Page,
  modelName: string,
  source: 'Built-in' | 'Imported' | 'Captured' = 'Built-in',
): Promise<void> {
  if (await getButton(page, 'Done').isVisible()) await getButton(page, 'Done').click();
  await getButton(page, 'Open Library').click();
  const tray = page.getByRole('dialog', { name: 'Library' });
  if (source === 'Built-in') await tray.getByRole('searchbox').fill(modelName);
  else await tray.getByRole('radio', { name: source }).click();
  await tray.getByRole('button', { name: new RegExp(`^${modelName},`) }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(getButton(page, 'Place')).toBeVisible();
}

/** Places a built-in model and leaves it selected. */
export async function placeModel(
  page: Page,
  modelName: string,
  xFraction = 0.5,
  yFraction = 0.55,
): Promise<void> {
  await pickModel(page, modelName);
  await tapScene(page, xFraction, yFraction);
  await expect(getButton(page, 'Duplicate')).toBeVisible();
}

export async function saveSpace(page: Page, name: string): Promise<void> {
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, /^Save (Space|as new)$/).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function updateSpace(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getButton(page, 'Update').click();
  await expect(getButton(page, 'Update')).toBeHidden();
}

export async function leaveArSession(page: Page): Promise<void> {
  await getButton(page, 'Leave AR').click();
}

export async function getPosesInRoom(page: Page): Promise<Matrix4[]> {
  const roomPose = await page.evaluate(() => window.preview.services.arEngine.camera.roomPose);
  return (await getSceneItems(page)).map((item) => getPoseInRoom(item, roomPose));
}

export async function expectPosesInRoom(page: Page, expectedPoses: Matrix4[]): Promise<void> {
  await expect
    .poll(() => getPosesInRoom(page))
    .toEqual(expectedPoses.map((pose) => pose.map((value) => expect.closeTo(value, 4))));
}
