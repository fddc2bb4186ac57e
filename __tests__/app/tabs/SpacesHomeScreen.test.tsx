import { fireEvent, screen } from '@testing-library/react-native';

import { createPlacedItem, seedDraft, seedPro, seedSpace } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { setDiskFull, startServices } from '../../support/storage';
import { pressButton, pressButtonTwice } from '../../support/userActions';

async function renderHome(...spaceNames: string[]) {
  const services = await startServices();
  for (const name of spaceNames) {
    await seedSpace(services, name, [createPlacedItem(), createPlacedItem()]);
  }
  await renderApp(services);
  return services;
}

async function renameSpace(currentName: string, newName: string) {
  await pressButton(`Options for ${currentName}`);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), newName);
  await pressButton('Save');
}

test('shows the item count and time of a Space', async () => {
  await renderHome('Den');

  expect(screen.getByText('2 items · Saved just now')).toBeOnTheScreen();
});

test('renames a Space', async () => {
  await renderHome('Den');

  await renameSpace('Den', 'Study');

  expect(screen.getByRole('button', { name: 'Open Study' })).toBeOnTheScreen();
});

test('refuses the name of another Space', async () => {
  await renderHome('Den', 'Study');

  await renameSpace('Den', 'study');

  expect(screen.getByRole('alert')).toHaveTextContent(/already/);
});

test('keeps the typed name when the disk is full', async () => {
  const services = await renderHome('Den');
  setDiskFull(services, true);

  await renameSpace('Den', 'Study');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  await pressButton('OK');

  expect(screen.getByDisplayValue('Study')).toBeOnTheScreen();
});

test('deletes a Space after confirmation', async () => {
  await renderHome('Den');

  await pressButton('Options for Den');
  await pressButton('Delete');
  await pressButton('Delete Space');

  expect(screen.getByText('No Spaces yet — start an AR session and save it')).toBeOnTheScreen();
});

test('keeps a Space when the deletion is cancelled', async () => {
  await renderHome('Den');

  await pressButton('Options for Den');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Open Den' })).toBeOnTheScreen();
});

test('replaces the session card on a device without AR support', async () => {
  const services = await startServices();
  services.arEngine.setScenario({ isSupported: false });

  await renderApp(services);

  expect(screen.getByText("This device can't run AR")).toBeOnTheScreen();
  expect(screen.queryByText('New AR session')).toBeNull();
});

test('replaces the upgrade link with the Pro badge', async () => {
  const services = await startServices();
  await seedPro(services);

  await renderApp(services);

  expect(screen.getByText('Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Get Pro')).toBeNull();
});

test('discards a draft and keeps its Space', async () => {
  const services = await startServices();
  const space = await seedSpace(services, 'Den');
  await seedDraft(services, { spaceId: space.id });
  await renderApp(services);

  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(screen.queryByText('Unsaved changes to Den')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Den' })).toBeOnTheScreen();
});

test('asks once for a double tap on Discard', async () => {
  const services = await startServices();
  await seedDraft(services);
  await renderApp(services);

  await pressButtonTwice('Discard');
  await pressButton('Discard changes');

  expect(screen.queryByText('Discard these changes?')).toBeNull();
});

test('reports an unreadable record', async () => {
  const services = await startServices();
  await services.keyValueStore.setItem(`space:${services.createId()}:1`, '{"schemaVersion":');

  await renderApp(services);

  expect(screen.getByText("1 saved item couldn't be opened")).toBeOnTheScreen();
});

test('hides the tip once it is dismissed', async () => {
  await renderHome();

  await pressButton('Dismiss');

  expect(screen.queryByText('Scan before you save')).toBeNull();
});
