import type { Page } from '@playwright/test';

import { createCubeUsdz } from '@/dev/createCubeUsdz';

import { placeModel, startArSession } from './support/arActions';
import { getSceneItems, openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

async function dragSelectedItem(page: Page, modifierKey: 'Shift' | 'Alt'): Promise<void> {
  const [{ screenPoint }] = await getSceneItems(page);
  await page.keyboard.down(modifierKey);
  await page.mouse.move(screenPoint.x, screenPoint.y);
  await page.mouse.down();
  await page.mouse.move(screenPoint.x + 120, screenPoint.y, { steps: 20 });
  await page.mouse.up();
  await page.keyboard.up(modifierKey);
}

test.use({ isMobile: false });

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('a panel option reaches the app and the URL', async ({ page }) => {
    const phone = page.frameLocator('iframe');
    await page.goto('/');
    await expect(phone.getByText('New AR session')).toBeVisible();

    await page.getByLabel('AR support').selectOption('unsupported');

    await expect(phone.getByText("This device can't run AR")).toBeVisible();
    await expect(page).toHaveURL('/?ar=unsupported');
  });

  test('"Open in Roomtack" passes a file to the app', async ({ page }) => {
    const phone = page.frameLocator('iframe');
    await page.goto('/');
    await expect(phone.getByText('New AR session')).toBeVisible();

    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Open in Roomtack' }).click();
    await (
      await fileChooser
    ).setFiles({
      name: 'Crate.usdz',
      mimeType: 'model/vnd.usdz+zip',
      buffer: Buffer.from(createCubeUsdz()),
    });

    await expect(phone.getByText('Crate').first()).toBeVisible();
  });
});

test.describe('with a selected item', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await startArSession(page);
    await placeModel(page, 'Dining chair');
  });

  test('a Shift-drag rotates it', async ({ page }) => {
    await dragSelectedItem(page, 'Shift');

    const [item] = await getSceneItems(page);
    expect(item.rotationY).toBeGreaterThan(1);
    expect(item.scale).toBe(1);
  });

  test('an Alt-drag scales it', async ({ page }) => {
    await dragSelectedItem(page, 'Alt');

    const [item] = await getSceneItems(page);
    expect(item.scale).toBeGreaterThan(1.2);
    expect(item.rotationY).toBe(0);
  });
});

test('the data parameter applies to one launch only', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  const getStoredUris = () => page.evaluate(() => window.preview.services.fileStore.listAllUris());
  const expectedUris = await getStoredUris();

  await restartApp(page);

  await expect(page.getByText('Living room')).toBeVisible();
  expect(await getStoredUris()).toEqual(expectedUris);
});
