import { screen } from '@testing-library/react-native';

import { leaveArSession, openSpace } from '../support/arActions';
import { openLibrary, pressModelCard } from '../support/libraryActions';
import { createPlacedItem, seedImport, seedSpace } from '../support/records';
import { renderApp, restartApp } from '../support/renderApp';
import { startServices } from '../support/storage';
import { pressButton } from '../support/userActions';

const SPACE_NAMES = ['Den', 'Study'];

it('states 2 placements, and restores both Spaces without the deleted model', async () => {
  const services = await startServices();
  const { id: modelId } = await seedImport(services, 'Vase');
  const armchair = createPlacedItem();
  for (const name of SPACE_NAMES) {
    await seedSpace(services, name, [armchair, createPlacedItem({ modelId })]);
  }
  await renderApp(services);
  await openLibrary('Imported');
  await pressModelCard('Vase');

  await pressButton('Delete model');
  expect(screen.getByText(/2 placements in 2 Spaces/)).toBeOnTheScreen();
  await pressButton('Delete');
  await restartApp(services);

  for (const name of SPACE_NAMES) {
    await openSpace(name);
    expect(services.arEngine.getItems().map(({ itemId }) => itemId)).toEqual([armchair.id]);
    expect(screen.queryByText(/could not be restored/)).toBeNull();
    await leaveArSession();
  }
});
