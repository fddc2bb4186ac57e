import type { Page } from '@playwright/test';

import type { SampleDataName } from '@/dev/preview/sampleContent';
import type { Scenario } from '@/dev/preview/scenario';
import type { ScreenPoint } from '@/types/geometry';

/** Covers rendering the sample data with software WebGL. */
const LAUNCH_TIMEOUT_MS = 180_000;

async function waitForHome(page: Page): Promise<void> {
  await page.getByText('Roomtack', { exact: true }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Launches the app and waits for Home. Camera access is granted unless `scenario` sets it. */
export async function openApp(
  page: Page,
  scenario: Scenario & { data?: SampleDataName } = {},
): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ camera: 'granted', ...scenario })}`);
  await waitForHome(page);
}

/** Kills the app and launches it on the same storage, with the scenario that `openApp` got. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForHome(page);
}

export async function setScenario(page: Page, scenario: Scenario): Promise<void> {
  await page.evaluate((changes) => window.preview.setScenario(changes), scenario);
}

/** The items in the AR scene, in placement order. `screenPoint` is the center of an item's box. */
export function getSceneItems(page: Page) {
  return page.evaluate(() => {
    const { arEngine } = window.preview.services;
    return arEngine.getItems().map(({ playback, ...item }) => ({
      ...item,
      screenPoint: arEngine.getItemScreenPoint(item.itemId),
      isSelected: arEngine.scene.selectedItemId === item.itemId,
      clipName: playback?.clip.name ?? null,
      clipState: playback?.state ?? null,
    }));
  });
}

/** Converts fractions of the viewport to points, so that a test suits every phone size. */
export function getViewportPoint(page: Page, xFraction: number, yFraction: number): ScreenPoint {
  const { width, height } = page.viewportSize()!;
  return { x: Math.round(width * xFraction), y: Math.round(height * yFraction) };
}
