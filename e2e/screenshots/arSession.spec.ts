import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';

import {
  leaveArSession,
  openSpace,
  pickModel,
  placeModel,
  tapScene,
  updateSpace,
} from '../support/arActions';
import { captureScreen } from '../support/captureScreen';
import { getButton, selectOption } from '../support/controls';
import { openApp, setScenario } from '../support/preview';
import { test } from '../support/test';

test('camera gate and coaching', async ({ page }) => {
  await openApp(page, { camera: 'undetermined', prompt: 'denied', surface: 'never' });
  await getButton(page, 'New AR session').click();
  await captureScreen(page, 'ar-camera-prompt');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'ar-camera-denied');
  await setScenario(page, { camera: 'granted' });
  await captureScreen(page, 'ar-coaching');
  await setScenario(page, { surface: 'succeeds', mapping: 'limited', tracking: 'dark' });
  await getButton(page, 'Open Library').waitFor();
  await captureScreen(page, 'ar-too-dark');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'ar-save-unmapped');
});

test('leaving before the room is mapped', async ({ page }) => {
  await openApp(page, { mapping: 'limited' });
  await getButton(page, 'New AR session').click();
  await placeModel(page, 'Armchair', 0.5, 0.55);
  await leaveArSession(page);
  await captureScreen(page, 'ar-leave-unmapped');
});

test('unsupported device', async ({ page }) => {
  await openApp(page, { ar: 'unsupported' });
  await page.getByRole('tab', { name: 'AR', exact: true }).click();
  await captureScreen(page, 'ar-unsupported');
});

test('long names and a missing model file', async ({ page }) => {
  const spaceName = 'Grandma and Grandpa’s downstairs library';
  await openApp(page, { data: 'longNames' });
  await openSpace(page, spaceName);
  await pickModel(page, 'Mid-century chair from the Sunday market', 'Imported');
  await tapScene(page, 0.6, 0.58);
  await getButton(page, 'Dismiss').click();
  await captureScreen(page, 'ar-long-names');
  await updateSpace(page);
  await leaveArSession(page);
  await page.evaluate(async () => {
    const { fileStore } = window.preview.services;
    for (const { path } of await fileStore.listFiles('model')) await fileStore.deleteFile(path);
  });
  await openSpace(page, spaceName);
  await captureScreen(page, 'ar-unrestored-items');
});

test('placing and editing', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New AR session').click();
  await pickModel(page, 'Armchair');
  await captureScreen(page, 'ar-placing');
  await getButton(page, 'Place').click();
  await captureScreen(page, 'ar-selected');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Scene presets').click();
  await selectOption(page, 'Half');
  await captureScreen(page, 'ar-presets');
  await getButton(page, 'Close presets').click();
  await placeModel(page, 'Toy robot', 0.5, 0.5);
  await captureScreen(page, 'ar-overlap');
  await leaveArSession(page);
  await captureScreen(page, 'ar-leave-prompt');
  await getButton(page, 'Save and leave').click();
  await captureScreen(page, 'ar-save-new');
});

test('planning tools', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  await openSpace(page, 'Living room');
  await captureScreen(page, 'ar-restored');
  await getButton(page, 'Measure').click();
  await tapScene(page, 0.15, 0.55);
  await tapScene(page, 0.85, 0.48);
  await captureScreen(page, 'ar-measure');
  await getButton(page, 'Done').click();
  await getButton(page, 'Items').click();
  await page.getByRole('switch', { name: 'Lock Three-seat sofa' }).click();
  await selectOption(page, /^Coffee table,/);
  await captureScreen(page, 'ar-item-list');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'ar-save-update');
});

test('relocalization and recovery', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { data: 'oneSpace', relocalization: 'never' });
  await getButton(page, 'Open Living room').click();
  await captureScreen(page, 'ar-relocalize');
  await page.clock.fastForward(RELOCALIZATION_TIMEOUT_MS);
  await captureScreen(page, 'ar-relocalize-timeout');
  await getButton(page, 'Place layout by hand').click();
  await getButton(page, 'Place layout here').waitFor();
  await captureScreen(page, 'ar-align');
  await getButton(page, 'Place layout here').click();
  await setScenario(page, { tracking: 'lost' });
  await captureScreen(page, 'ar-position-lost');
  await setScenario(page, { session: 'interrupted' });
  await captureScreen(page, 'ar-interrupted');
  await setScenario(page, { session: 'running', tracking: 'fast' });
  await captureScreen(page, 'ar-resuming');
  await setScenario(page, { session: 'failed' });
  await captureScreen(page, 'ar-failed');
});
