import type { Page } from '@playwright/test';

import { getButton } from './controls';
import { expect } from './test';

/** From the tips. */
export async function scanFirstPass(page: Page): Promise<void> {
  await getButton(page, 'Start scanning').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start capture').click();
  await expect(getButton(page, 'Next circle')).toBeVisible();
}

export async function setCapturePaused(page: Page, isPaused: boolean): Promise<void> {
  await page.evaluate((value) => {
    window.preview.services.objectCapture.isPaused = value;
  }, isPaused);
}
