import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { openApp, setScenario } from '../support/preview';
import { test } from '../support/test';

test('Paywall', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Get Pro').click();
  await captureScreen(page, 'paywall');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'paywall-nothing-to-restore');
  await getButton(page, 'OK').click();
  for (const store of ['failed', 'pending'] as const) {
    await setScenario(page, { store });
    await getButton(page, /^Buy/).click();
    await captureScreen(page, `paywall-${store}`);
  }
  await getButton(page, 'Close').click();

  await setScenario(page, { store: 'unavailable' });
  await getButton(page, 'Scan an object').click();
  await captureScreen(page, 'paywall-unavailable');
  await setScenario(page, { store: 'success', storeSpeed: 'slow' });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'paywall-loading');
});
