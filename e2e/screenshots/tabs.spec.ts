import { openSpace, placeModel, startArSession } from '../support/arActions';
import { captureScreen } from '../support/captureScreen';
import { getButton, openTab, selectOption } from '../support/controls';
import { swipeSpace } from '../support/homeActions';
import { openApp, restartApp } from '../support/preview';
import { expect, test } from '../support/test';

test('fresh install', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-empty');
  await page.getByText(/^Sweep the camera/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-quick-actions');
  await openTab(page, 'Gallery');
  await captureScreen(page, 'gallery-empty');
});

test('Pro on an unsupported device', async ({ page }) => {
  await openApp(page, { ar: 'unsupported', objectCapture: 'unsupported', ownership: 'verified' });
  await captureScreen(page, 'home-unsupported');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-pro');
});

test('Spaces with long names', async ({ page }) => {
  const spaceName = 'Grandma and Grandpa’s downstairs library';
  await openApp(page, { data: 'longNames' });
  await captureScreen(page, 'home-long-names');
  await swipeSpace(page, spaceName);
  await captureScreen(page, 'home-swipe');
  await getButton(page, `Options for ${spaceName}`).click();
  await captureScreen(page, 'home-options');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'home-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, `Options for ${spaceName}`).click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${spaceName} 2`);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'home-rename-error');
});

test('Home, Settings and Gallery with data', async ({ page }) => {
  await openApp(page, { data: 'sample', photos: 'denied' });
  await captureScreen(page, 'home');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByText(/^Roomtack \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy');

  await openTab(page, 'Gallery');
  await captureScreen(page, 'gallery');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^Video/ }).click();
  await captureScreen(page, 'gallery-select');
  await getButton(page, 'Done').click();
  await getButton(page, /^Video/).click();
  await captureScreen(page, 'viewer-video');
  await getButton(page, 'Back').click();
  await getButton(page, /^Photo, Living room/).click();
  await captureScreen(page, 'viewer-photo');
  await getButton(page, 'Save to Photos').click();
  await captureScreen(page, 'viewer-photos-denied');
});

test('a furnished Space and its recording', async ({ page }) => {
  await openApp(page, { data: 'showcase' });
  await captureScreen(page, 'home-pro');
  await openSpace(page, 'Living room');
  await expect(page.getByText(/^Relocalized/)).toBeHidden();
  await captureScreen(page, 'ar-furnished');
  await selectOption(page, 'Video');
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'ar-recording');
});

test('a draft after a kill', async ({ page }) => {
  await openApp(page);
  await startArSession(page);
  await placeModel(page, 'Armchair');
  await expect(page.getByText('Unsaved layout')).toBeAttached();
  await restartApp(page);
  await captureScreen(page, 'home-draft');
});
