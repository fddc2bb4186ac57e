import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, selectOption } from '../support/controls';
import { countSplatFrames, recordGlCalls } from '../support/glCalls';
import { openLibrary, openModelDetail } from '../support/libraryActions';
import { openApp, restartApp, setScenario } from '../support/preview';
import { importSplat, openSplatViewer, placeSplat } from '../support/splatActions';
import { expect, test } from '../support/test';

const SAMPLE_NAME = 'Pagoda garden';
const SAMPLE_PATH = path.resolve(__dirname, '../../assets/splats/pagoda-garden.splat');

/** Nothing is drawn until the first sort ends, which takes long on a loaded machine. */
async function waitForSplatFrame(page: Page, previousFrameCount = 0): Promise<void> {
  await expect.poll(() => countSplatFrames(page)).toBeGreaterThan(previousFrameCount);
}

/** Software WebGL takes minutes to draw a million splats, so only the stored counts are raised. */
async function raiseStoredSplatCounts(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { keyValueStore } = window.preview.services;
    for (const key of await keyValueStore.getAllKeys()) {
      const value = (await keyValueStore.getItem(key))!
        .replace(/"splatCount":\d+/, '"splatCount":2412930')
        .replace(/"renderedSplatCount":\d+/, '"renderedSplatCount":1000000');
      await keyValueStore.setItem(key, value);
    }
  });
}

test.beforeEach(({ page }) => recordGlCalls(page));

test('Splat viewer modes', async ({ page }) => {
  await openApp(page, { view: 'table', surface: 'never' });
  await openLibrary(page);
  await openSplatViewer(page, SAMPLE_NAME);
  await getButton(page, 'Take photo').waitFor();
  await waitForSplatFrame(page);
  await captureScreen(page, 'splat-immersive');

  await selectOption(page, 'Tabletop AR');
  await captureScreen(page, 'splat-coaching');

  await setScenario(page, { surface: 'succeeds' });
  await getButton(page, 'Place scene').waitFor();
  await captureScreen(page, 'splat-placing');

  const frameCount = await countSplatFrames(page);
  await placeSplat(page);
  await waitForSplatFrame(page, frameCount);
  await captureScreen(page, 'splat-tabletop');

  await setScenario(page, { session: 'failed' });
  await getButton(page, 'Start over').waitFor();
  await captureScreen(page, 'splat-session-failed');
});

test('Splat viewer loading and blocked states', async ({ page }) => {
  await openApp(page, { ar: 'unsupported' });
  await openLibrary(page);
  await openModelDetail(page, SAMPLE_NAME);
  await page.route('**/*pagoda-garden*.splat*', () => {});
  await getButton(page, 'View scene').click();
  await captureScreen(page, 'splat-loading');

  await getButton(page, 'Close').click();
  await page.unrouteAll();
  await getButton(page, 'View scene').click();
  await selectOption(page, 'Tabletop AR');
  await captureScreen(page, 'splat-ar-unsupported');

  await page.evaluate(() => {
    WebGL2RenderingContext.prototype.getError = () => WebGL2RenderingContext.OUT_OF_MEMORY;
  });
  await getButton(page, 'Back to Immersive').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'splat-render-failed');
});

test('Splat viewer above the splat limit', async ({ page }) => {
  const name = 'Kyoto temple garden on a spring morning';
  await openApp(page);
  await importSplat(page, `${name}.splat`, readFileSync(SAMPLE_PATH));
  await raiseStoredSplatCounts(page);
  await restartApp(page);
  await openLibrary(page, 'Imported');
  await openSplatViewer(page, name);
  await page.getByText(/most visible of/).waitFor();
  await waitForSplatFrame(page);
  await captureScreen(page, 'splat-over-limit');
});
