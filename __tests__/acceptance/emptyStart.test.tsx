import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressControl, queryButton } from '../support/userActions';

test('a fresh install has no Spaces and only built-in models', async () => {
  await renderApp();
  expect(screen.getByText('No Spaces yet — start an AR session and save it')).toBeOnTheScreen();

  await pressControl('tab', 'Library');
  expect(screen.getByRole('button', { name: /^Armchair,/ })).toBeOnTheScreen();

  await pressControl('radio', 'Imported');
  expect(screen.getByText('Import a USDZ from Files')).toBeOnTheScreen();

  await pressControl('radio', 'Captured');
  expect(queryButton(/ × /)).toBeNull();
});
