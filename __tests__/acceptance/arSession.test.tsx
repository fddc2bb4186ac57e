import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { getPosition } from '@/utils/pose';
import {
  FLOOR_POINTS,
  openSpace,
  pickModel,
  pinchScene,
  placeModel,
  renderAppWithSpace,
  renderSessionWithItem,
  saveSpace,
  startArSession,
  tapScene,
} from '../support/arActions';
import { getPosesInRoom, matchNumbers } from '../support/poses';
import { seedSpace } from '../support/records';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { readStoredRecords, startServices } from '../support/storage';
import { pressButton, queryButton } from '../support/userActions';

test('denied camera access shows the gate with a Settings button and no camera view', async () => {
  const { permissions } = await renderApp();
  permissions.statuses.camera = 'denied';

  await pressButton('New AR session');
  await pressButton('Open Settings');

  expect(permissions.openSettingsCount).toBe(1);
  expect(screen.queryByTestId('ar-view')).toBeNull();
});

test('a tap on a surface places the picked chair there, with haptic feedback', async () => {
  const { arEngine, haptics } = await renderApp();
  await startArSession();

  await pickModel('Dining chair');
  await tapScene({ x: 120, y: 560 });

  const [chair] = arEngine.getItems();
  const { x, y } = arEngine.camera.projectPoint(getPosition(chair.transform));
  expect([x, y]).toEqual(matchNumbers([120, 560]));
  expect(haptics.playedKinds).toEqual(['placement']);
});

test('a pinch beyond the maximum stops at 10× and shows the bounds × 10', async () => {
  const { arEngine } = await renderSessionWithItem('Armchair');

  await pinchScene(4, 25);

  const [{ scale, boundsMeters }] = arEngine.getItems();
  const [width, height, depth] = boundsMeters.map((meters) => Math.round(meters * 10 * 100));
  expect(scale).toBe(10);
  expect(screen.getByText(`${width} × ${depth} × ${height} cm`)).toBeOnTheScreen();
});

test('a saved Space returns its 3 items to their poses after the app is killed', async () => {
  const services = await renderSessionWithItem('Armchair');
  await placeModel('Floor lamp', FLOOR_POINTS[1]);
  await placeModel('Coffee table', FLOOR_POINTS[2]);
  const expectedPoses = getPosesInRoom(services.arEngine);
  await saveSpace('Den');

  await restartApp(services);
  await openSpace('Den');

  expect(screen.getByText('Relocalized: 3 items back in place')).toBeOnTheScreen();
  expect(getPosesInRoom(services.arEngine)).toEqual(expectedPoses.map(matchNumbers));
});

test('saving a third Space without Pro opens the Paywall and creates no Space', async () => {
  const services = await startServices(createFakeServices());
  await seedSpace(services, 'Den');
  await seedSpace(services, 'Study');
  await renderSessionWithItem('Armchair', services);

  await saveSpace('Attic');

  expect(screen.getByRole('heading', { name: 'Roomtack Pro' })).toBeOnTheScreen();
  expect((await readStoredRecords(services)).spaces).toHaveLength(2);
});

test('a room that does not relocalize offers its options after 60 s', async () => {
  const { arEngine } = await renderAppWithSpace('Den');
  arEngine.setScenario({ canRelocalize: false });
  await pressButton('Open Den');

  await advanceTime(59_000);
  expect(queryButton('Retry')).toBeNull();
  await advanceTime(1000);

  for (const name of ['Retry', 'Open without restoring', 'Back']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
