import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/createFakeServices';
import { placeModel, saveSpace, startArSession } from '../../support/arActions';
import { advanceTime, renderApp } from '../../support/renderApp';
import { readStoredRecords } from '../../support/storage';
import { performAction, pressButton, pressControl } from '../../support/userActions';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await startArSession();
  await pressControl('radio', 'Video');
});

it('stays in Video mode after an item is edited', async () => {
  await placeModel('Armchair');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

it('links an interrupted recording to the Space that was saved during it', async () => {
  await pressButton('Start recording');
  await advanceTime(2000);
  await saveSpace('Den');

  await performAction(() => services.arEngine.setInterrupted(true));

  const { spaces, captures } = await readStoredRecords(services);
  expect(captures).toMatchObject([{ type: 'video', spaceId: spaces[0].id }]);
});
