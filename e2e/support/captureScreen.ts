import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Covers animations that JavaScript drives, which `document.getAnimations` does not list. */
const SCRIPTED_ANIMATION_DURATION_MS = 400;

function isPageSettled(): boolean {
  const hasLoadingImage = [...document.images].some(
    (image) =>
      !image.complete && image.checkVisibility() && image.getBoundingClientRect().top < innerHeight,
  );
  const hasFiniteAnimation = document
    .getAnimations()
    .some(
      ({ playState, effect }) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    );
  if (hasLoadingImage || hasFiniteAnimation) return false;
  return window.preview.services.arViewport.drawFinalFrame();
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode analyzes in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Writes screenshots/<project>/<name>.png, and soft-fails on serious accessibility violations. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SCRIPTED_ANIMATION_DURATION_MS);
  await page.waitForFunction(isPageSettled);
  const filePath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  await page.screenshot({ path: filePath });
  expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
