import {
  createBoxLayer,
  createBoxUsdzBytes,
  createZipBytes,
} from '@/__tests__/support/usdzFixtures';

import { placeModel, startArSession } from '../support/arActions';
import { captureScreen } from '../support/captureScreen';
import { getButton, selectOption } from '../support/controls';
import {
  importFiles,
  openLibrary,
  openModelDetail,
  readCatalogFile,
} from '../support/libraryActions';
import { openApp, setScenario } from '../support/preview';
import { test } from '../support/test';

test('Library tab on a fresh install', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await captureScreen(page, 'library-built-in');
  await page.getByRole('searchbox').fill('submarine');
  await captureScreen(page, 'library-no-matches');
  await selectOption(page, 'Imported');
  await captureScreen(page, 'library-imported-empty');
  await selectOption(page, 'Captured');
  await captureScreen(page, 'library-captured-empty');
  await selectOption(page, 'Built-in');
  await openModelDetail(page, 'Armchair');
  await captureScreen(page, 'library-detail');
});

test('imported models with long names', async ({ page }) => {
  await openApp(page, { data: 'longNames' });
  await openLibrary(page, 'Imported');
  await captureScreen(page, 'library-imported');
  await openModelDetail(page, 'studio_lamp_final_v12_retopo_4k_textures');
  await captureScreen(page, 'library-detail-imported');
  await page.getByText('File size').scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-detail-actions');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'library-rename');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete model').click();
  await captureScreen(page, 'library-delete');
});

test('captured models', async ({ page }) => {
  await openApp(page, { data: 'pro' });
  await openLibrary(page, 'Captured');
  await captureScreen(page, 'library-captured');
});

test('unsupported device', async ({ page }) => {
  await openApp(page, { ar: 'unsupported', objectCapture: 'unsupported' });
  await openLibrary(page, 'Captured');
  await captureScreen(page, 'library-captured-unsupported');
  await selectOption(page, 'Built-in');
  await openModelDetail(page, 'Three-seat sofa');
  await captureScreen(page, 'library-detail-unsupported');
});

test('splat scene', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await selectOption(page, 'Scenes');
  await getButton(page, /, Splat$/).click();
  await captureScreen(page, 'library-detail-splat');
});

test('import progress', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await page.evaluate(() => {
    window.preview.services.modelInspector.writeThumbnail = () => new Promise(() => {});
  });
  await importFiles(page, {
    'Mid-century sideboard from the Sunday market.usdz': createBoxUsdzBytes(),
    'Crate.usdz': createBoxUsdzBytes(),
  });
  await page.getByText('75%').waitFor();
  await captureScreen(page, 'library-import-progress');
});

test('size correction and import results', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await importFiles(page, {
    'Kitchen chair.usdz': readCatalogFile('dining-chair'),
    'Crate.usdz': createBoxUsdzBytes([60, 45, 40]),
    'Sideboard.usdz': createZipBytes({ 'box.usda': createBoxLayer() }, 6),
  });
  await getButton(page, 'Save size').waitFor();
  await captureScreen(page, 'library-size-correction');
  await page.getByRole('textbox', { name: 'real height' }).fill('1,200');
  await getButton(page, 'Save size').click();
  await captureScreen(page, 'library-size-error');
  await selectOption(page, /^Centimeters/);
  await getButton(page, 'Save size').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'library-import-results');
});

test('clip editor', async ({ page }) => {
  await openApp(page);
  await openLibrary(page);
  await importFiles(page, { 'Robot.usdz': readCatalogFile('toy-robot') });
  await getButton(page, 'Done').click();
  await openModelDetail(page, 'Robot');
  await captureScreen(page, 'library-detail-animated');
  await getButton(page, 'Split into clips').click();
  await getButton(page, 'Split clip 1').click();
  await captureScreen(page, 'library-clip-editor');
  await page.getByRole('textbox', { name: 'End of clip 1' }).fill('99');
  await getButton(page, 'Save clips').click();
  await captureScreen(page, 'library-clip-error');
});

test('tray and Animation panel', async ({ page }) => {
  await openApp(page);
  await startArSession(page);
  await getButton(page, 'Open Library').click();
  await captureScreen(page, 'library-tray');
  await selectOption(page, 'Figures');
  await captureScreen(page, 'library-tray-figures');
  await getButton(page, 'Close').click();
  await placeModel(page, 'Toy robot');
  await getButton(page, 'Animation').click();
  await captureScreen(page, 'library-animation-locked');
  await setScenario(page, { ownership: 'verified' });
  await selectOption(page, 'Dance');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'library-animation');
});
