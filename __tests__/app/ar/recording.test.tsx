import { screen } from '@testing-library/react-native';

import {
  performAction,
  placeModel,
  readStoredRecords,
  saveSpace,
  startArSession,
} from '@/__tests__/support/arActions';
import { advanceTime, renderApp } from '@/__tests__/support/renderApp';
import { pressButton, pressControl } from '@/__tests__/support/userActions';
import type { FakeServices } from '@/dev/createFakeServices';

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
