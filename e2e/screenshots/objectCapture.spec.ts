import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { scanFirstPass, setCapturePaused } from '../support/objectCaptureActions';
import { openApp, restartApp, setScenario } from '../support/preview';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { ownership: 'verified' });
  await getButton(page, 'Scan an object').click();
});

test('scanning an object', async ({ page }) => {
  await captureScreen(page, 'scan-tips');
  await getButton(page, 'Start scanning').click();
  await captureScreen(page, 'scan-aiming');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'scan-bounding-box');
  await getButton(page, 'Start capture').click();
  await page.waitForFunction(() => {
    const { objectCapture } = window.preview.services;
    objectCapture.updateStatus({ feedback: ['movingTooFast'] });
    objectCapture.isPaused = objectCapture.status!.imageCount >= 14;
    return objectCapture.isPaused;
  });
  await captureScreen(page, 'scan-capturing');
  await setCapturePaused(page, false);
  await page.getByText('Move more slowly').waitFor({ state: 'hidden' });
  await captureScreen(page, 'scan-pass-complete');

  await getButton(page, 'Finish').click();
  await page.getByText(/^[3-9]\d%$/).waitFor();
  await setCapturePaused(page, true);
  await captureScreen(page, 'scan-processing');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'scan-discard');
  await getButton(page, 'Keep going').click();
  await setCapturePaused(page, false);
  await getButton(page, 'Add to Captured').waitFor();
  await captureScreen(page, 'scan-naming');
  await restartApp(page);
  await captureScreen(page, 'scan-interrupted');
});

test('scan failures', async ({ page }) => {
  await setScenario(page, { captureOutcome: 'reconstructionFailure' });
  await scanFirstPass(page);
  await getButton(page, 'Finish').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'scan-failed');
  await setScenario(page, { storage: 'full' });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'scan-low-storage');
});
