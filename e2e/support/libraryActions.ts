import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { getButton, openTab, selectOption } from './controls';

export function readCatalogFile(slug: string): Uint8Array {
  return readFileSync(path.resolve(__dirname, `../../assets/models/${slug}.usdz`));
}

export async function openLibrary(page: Page, sourceLabel = 'Built-in'): Promise<void> {
  await openTab(page, 'Library');
  await selectOption(page, sourceLabel);
}

/** From the Library tab, with the model's source selected. */
export async function openModelDetail(page: Page, modelName: string): Promise<void> {
  await page.getByRole('searchbox').fill(modelName);
  await getButton(page, new RegExp(`^${modelName},`)).click();
}

/** From the Library tab or the tray. Returns once the files are chosen. */
export async function importFiles(
  page: Page,
  contentByFileName: Record<string, Uint8Array>,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  const files = Object.entries(contentByFileName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await fileChooser).setFiles(files);
}

/** Returns once the room is mapped and the new item is selected. */
export async function placeModelFromDetail(page: Page): Promise<void> {
  await getButton(page, 'Place in AR').click();
  await page.getByText('Ready to save').waitFor();
  await getButton(page, 'Place').click();
  await getButton(page, 'Duplicate').waitFor();
}
