import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { ScreenPoint } from '@/types/geometry';
import type { Space } from '@/types/space';

import { getButton } from './controls';
import { restartApp } from './preview';

/** Waits for HTML or SVG images, and rejects if one cannot be decoded. */
export async function decodePictures(pictures: Locator): Promise<void> {
  await pictures.evaluateAll((images: HTMLImageElement[]) =>
    Promise.all(images.map((image) => image.decode())),
  );
}

/** From Home. */
export async function openPlan(page: Page, spaceName: string): Promise<void> {
  await getButton(page, `Plan of ${spaceName}`).click();
  await getButton(page, 'Zoom in').waitFor();
  await decodePictures(page.locator('image'));
}

/** Overwrites fields of a stored Space, and relaunches the app on Home. */
export async function replaceStoredSpace(
  page: Page,
  changes: Pick<Space, 'name'> & Partial<Space>,
): Promise<void> {
  await page.evaluate(async (fields) => {
    const { keyValueStore } = window.preview.services;
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith('space:'));
    for (const key of keys) {
      const value = JSON.parse((await keyValueStore.getItem(key))!);
      if (value.record.name === fields.name) Object.assign(value.record, fields);
      await keyValueStore.setItem(key, JSON.stringify(value));
    }
  }, changes);
  await restartApp(page);
}

/** The first picture of the built-in model whose asset files start with `slug`. */
export function getPlanPicture(page: Page, slug: string): Locator {
  return page.locator(`image[href*="${slug}-top"]`).first();
}

/** Converts fractions of the element's box to a point on the page. */
export async function getElementPoint(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
): Promise<ScreenPoint> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * xFraction, y: y + height * yFraction };
}

export async function tapElement(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
): Promise<void> {
  const { x, y } = await getElementPoint(locator, xFraction, yFraction);
  await locator.page().touchscreen.tap(x, y);
}

/** Shares the plan, and opens the HTML that the app gave to the PDF writer in a new page. */
export async function openSharedDocument(page: Page): Promise<Page> {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share as PDF').click();
  const html = await readFile(await (await downloadPromise).path(), 'utf8');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}
