import {
  expectPosesInRoom,
  getPosesInRoom,
  openSpace,
  placeModel,
  saveSpace,
  startArSession,
} from './support/arActions';
import { getButton, openTab } from './support/controls';
import { openApp, restartApp, setScenario } from './support/preview';
import { expect, test } from './support/test';

test('a purchase at the third save completes that save with the layout intact', async ({
  page,
}) => {
  await openApp(page);
  await startArSession(page);
  await placeModel(page, 'Armchair');
  await saveSpace(page, 'Den');
  await getButton(page, 'Done').click();
  await placeModel(page, 'Floor lamp', 0.2, 0.48);
  await saveSpace(page, 'Study');
  await getButton(page, 'Done').click();
  await placeModel(page, 'Coffee table', 0.8, 0.6);
  const expectedPoses = await getPosesInRoom(page);
  expect(expectedPoses).toHaveLength(3);

  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Attic');
  await getButton(page, 'Save as new').click();
  await expect(page.getByText("You've used your 2 free Spaces.")).toBeVisible();
  await getButton(page, /^Buy/).click();
  await expect(page.getByRole('textbox', { name: 'Name', includeHidden: true })).toHaveCount(0);

  await restartApp(page);
  await openSpace(page, 'Attic');
  await expectPosesInRoom(page, expectedPoses);
});

test('Pro stays active after a restart while the store is unavailable', async ({ page }) => {
  await openApp(page, { store: 'unavailable' });
  await setScenario(page, { store: 'success' });
  await getButton(page, 'Get Pro').click();
  await getButton(page, /^Buy/).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await restartApp(page);
  await openTab(page, 'Settings');

  await expect(page.getByText('Pro is active')).toBeVisible();
});

test('the Paywall closes when a pending purchase is approved', async ({ page }) => {
  await openApp(page, { store: 'pending' });
  await openTab(page, 'Settings');
  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, /^Buy/).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await setScenario(page, { ownership: 'verified' });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Pro is active')).toBeVisible();
});
