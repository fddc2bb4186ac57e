import type { Page } from '@playwright/test';

import { getButton, selectOption } from './controls';
import { importFiles, openLibrary, openModelDetail } from './libraryActions';
import { getViewportPoint } from './preview';

/** From the Library tab, with the model's source selected. */
export async function openSplatViewer(page: Page, modelName: string): Promise<void> {
  await openModelDetail(page, modelName);
  await getButton(page, 'View scene').click();
}

/** From Home. Leaves the Library's Imported list showing. */
export async function importSplat(page: Page, fileName: string, bytes: Uint8Array): Promise<void> {
  await openLibrary(page, 'Imported');
  await importFiles(page, { [fileName]: bytes });
  await page.getByText('Added to your Library').waitFor();
  await getButton(page, 'Done').click();
}

export async function startTabletop(page: Page): Promise<void> {
  await selectOption(page, 'Tabletop AR');
  await page.getByText('Tap a surface to place it').waitFor();
}

export async function placeSplat(
  page: Page,
  point = getViewportPoint(page, 0.5, 0.55),
): Promise<void> {
  await page.touchscreen.tap(point.x, point.y);
  await getButton(page, 'Take photo').waitFor();
}
