import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Space } from '@/types/space';

import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { performDrag } from '../support/gestures';
import {
  getElementPoint,
  getPlanPicture,
  openPlan,
  openSharedDocument,
  replaceStoredSpace,
  tapElement,
} from '../support/planActions';
import {
  createCatalogItems,
  createFurnishedRoomItems,
  createRoomItem,
  PARTIAL_SCAN_SURFACES,
  ROOM_SURFACES,
} from '../support/planLayouts';
import { openApp } from '../support/preview';
import { test } from '../support/test';

const LONG_NAME = 'Grandma and Grandpa’s downstairs library';

async function openLayout(page: Page, space: Pick<Space, 'name' | 'items' | 'surfaces'>) {
  await replaceStoredSpace(page, space);
  await openPlan(page, space.name);
}

async function capturePdf(page: Page, name: string) {
  const documentPage = await openSharedDocument(page);
  const path = `screenshots/${test.info().project.name}/${name}.pdf`;
  await documentPage.pdf({ path, format: 'A4' });
  await documentPage.close();
}

test('floor plan of a furnished room', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  const items = createFurnishedRoomItems();
  await openLayout(page, { name: 'Living room', items, surfaces: ROOM_SURFACES });
  await captureScreen(page, 'plan-furnished');
  await capturePdf(page, 'plan-furnished');

  const armchair = getPlanPicture(page, 'armchair');
  await tapElement(armchair);
  await captureScreen(page, 'plan-selected');

  const tableEdge = await getElementPoint(getPlanPicture(page, 'coffee-table'), 0, 0.8);
  await performDrag(page, await getElementPoint(armchair), tableEdge);
  await captureScreen(page, 'plan-overlap');

  await getButton(page, 'Nudge').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'plan-nudge');

  await getButton(page, 'Show whole plan').click();
  await page.getByRole('switch', { name: 'Measure' }).click();
  await captureScreen(page, 'plan-measure-start');

  await tapElement(getPlanPicture(page, 'dining-table'), 1, 0);
  await tapElement(getPlanPicture(page, 'sideboard'), 0, 1);
  await captureScreen(page, 'plan-measured');

  await getButton(page, 'Done').click();
  await getButton(page, `${items.length} items`).click();
  await captureScreen(page, 'plan-item-list');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'plan-leave-prompt');
});

test('floor plan without items or surfaces', async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  await openLayout(page, { name: 'Living room', items: [], surfaces: ROOM_SURFACES });
  await captureScreen(page, 'plan-no-items');

  const items = createFurnishedRoomItems().slice(0, 6);
  await openLayout(page, { name: 'Living room', items, surfaces: [] });
  await captureScreen(page, 'plan-no-surfaces');

  await openLayout(page, { name: 'Living room', items: [], surfaces: [] });
  await captureScreen(page, 'plan-empty');
});

test('floor plan of a partial scan with imported and missing models', async ({ page }) => {
  await openApp(page, { data: 'longNames' });
  const keys = await page.evaluate(() => window.preview.services.keyValueStore.getAllKeys());
  const importIds = keys.filter((key) => key.startsWith('model:')).map((key) => key.split(':')[1]);
  const items = [
    ...createCatalogItems([['Corner sofa', -0.4, -2.35]]),
    createRoomItem(importIds[0], -1.2, -0.8, 30),
    { ...createRoomItem(importIds[1], 0.6, -1.4), scale: 1.5 },
    createRoomItem(randomUUID(), -1.3, 0.9),
  ];
  await openLayout(page, { name: LONG_NAME, items, surfaces: PARTIAL_SCAN_SURFACES });
  await captureScreen(page, 'plan-partial-scan');
  await capturePdf(page, 'plan-partial-scan');

  await getButton(page, '4 items').click();
  await getButton(page, /^Mid-century chair/).click();
  await getButton(page, 'Lock').click();
  await captureScreen(page, 'plan-locked-import');

  await getButton(page, 'Done').click();
  await getButton(page, '4 items').click();
  await getButton(page, /^Missing model/).click();
  await captureScreen(page, 'plan-missing-model');
});
