import { getButton } from './support/controls';
import { swipeSpace } from './support/homeActions';
import { openApp, restartApp } from './support/preview';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: 'oneSpace' });
  await swipeSpace(page, 'Living room');
});

test('renames a Space from its swipe action', async ({ page }) => {
  await page.getByText('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Den');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Open Den')).toBeVisible();

  await restartApp(page);

  await expect(getButton(page, 'Open Den')).toBeVisible();
});

test('deletes a Space from its swipe action', async ({ page }) => {
  await page.getByText('Delete').click();
  await getButton(page, 'Delete Space').click();

  await expect(page.getByText('No Spaces yet — start an AR session and save it')).toBeVisible();
});
