import { screen } from '@testing-library/react-native';

import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { createCubeUsdz } from '@/dev/createCubeUsdz';
import { createFakeServices } from '@/dev/createFakeServices';

import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

it('Restore activates Pro and lifts the limits after a reinstall', async () => {
  const { billing } = await renderApp();
  await pressButton('Get Pro');
  await pressButton(/^Buy/);
  screen.unmount();
  // The first launch is offline, because the startup query would otherwise restore Pro by itself.
  billing.isAvailable = false;
  const { documentPicker } = await renderApp(createFakeServices({ billing }));
  billing.isAvailable = true;
  await pressControl('tab', 'Settings');
  expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();

  await pressButton('Restore purchases');

  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  documentPicker.nextFiles = Array.from({ length: FREE_IMPORT_LIMIT + 1 }, (_, index) => ({
    fileName: `Cube ${index}.usdz`,
    bytes: createCubeUsdz(),
  }));
  await pressControl('tab', 'Home');
  await pressButton('Import a model');
  expect(await screen.findByText('Added to your Library')).toBeOnTheScreen();
});
