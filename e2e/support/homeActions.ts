import type { Page } from '@playwright/test';

import { getButton } from './controls';
import { performDrag } from './gestures';

/** Reveals the Rename and Delete actions of a Space on Home. */
export async function swipeSpace(page: Page, name: string): Promise<void> {
  const card = getButton(page, `Open ${name}`);
  await card.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await card.boundingBox())!;
  const centerY = y + height / 2;
  await performDrag(page, { x: x + width - 20, y: centerY }, { x: x + 60, y: centerY });
}
