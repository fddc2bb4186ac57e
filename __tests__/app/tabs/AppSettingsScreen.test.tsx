import { screen } from '@testing-library/react-native';

import { DARK_PALETTE } from '@/config/designTokens';
import { stageFile } from '@/dev/stageFile';
import { seedImport, seedPro, seedSpace } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { startServices, type TestServices } from '../../support/storage';
import { pressControl } from '../../support/userActions';

async function openSettings(services?: TestServices) {
  await renderApp(services);
  await pressControl('tab', 'Settings');
}

test('shows the free slots in use', async () => {
  const services = await startServices();
  await seedSpace(services, 'Den');
  await seedImport(services, 'Vase');
  await seedImport(services, 'Bust');

  await openSettings(services);

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('reports a purchase that the store has revoked', async () => {
  const services = await startServices();
  await seedPro(services);
  services.billing.ownership = 'revoked';

  await openSettings(services);

  expect(screen.getByText("Pro couldn't be verified")).toBeOnTheScreen();
});

test('selects the units of the device region by default', async () => {
  const services = await startServices();
  services.device.regionUnits = 'imperial';

  await openSettings(services);

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('applies the chosen units to the Library', async () => {
  await openSettings();

  await pressControl('radio', 'Imperial');
  await pressControl('tab', 'Library');

  expect(screen.getByRole('button', { name: /^Armchair, .* in$/ })).toBeOnTheScreen();
});

test('applies the dark appearance', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_PALETTE.text,
  });
});

test('totals the stored files', async () => {
  const services = await startServices();
  const fileUri = await stageFile(services.fileStore, 'jpg', new Uint8Array(2_500_000));
  await services.captures.addCapture({
    type: 'photo',
    fileUri,
    posterUri: null,
    durationSec: null,
    spaceId: null,
  });

  await openSettings(services);

  expect(screen.getByText('2.5 MB on this device')).toBeOnTheScreen();
});
