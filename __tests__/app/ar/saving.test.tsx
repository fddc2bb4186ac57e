import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import {
  dragScene,
  FLOOR_POINTS,
  leaveArSession,
  openSpace,
  placeModel,
  renderSessionWithItem,
  saveSpace,
  twistScene,
  updateSpace,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { seedSpace } from '../../support/records';
import { restartApp } from '../../support/renderApp';
import { readStoredRecords, setDiskFull, startServices } from '../../support/storage';
import {
  performAction,
  pressButton,
  pressButtonTwice,
  queryButton,
} from '../../support/userActions';

describe('Save sheet', () => {
  it('asks for a name', async () => {
    await renderSessionWithItem();
    await saveSpace('  ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('refuses a taken name for "Save as new"', async () => {
    await renderSessionWithItem();
    await saveSpace('Den');
    await saveSpace('den', 'Save as new');
    expect(screen.getByText('You already have a Space with this name.')).toBeOnTheScreen();
  });

  it('asks to scan more of the room while mapping is limited', async () => {
    const services = createFakeServices();
    services.arEngine.setScenario({ mappingStatus: 'limited' });
    await renderSessionWithItem('Armchair', services);

    await saveSpace('Den');

    expect(screen.getByText('Scan more of the room')).toBeOnTheScreen();
    expect((await readStoredRecords(services)).spaces).toEqual([]);
  });

  it('keeps the typed name when it is closed and opened again', async () => {
    await renderSessionWithItem();
    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Attic');

    await pressButton('Close');
    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });

  it('creates one Space for a double tap', async () => {
    const services = await renderSessionWithItem();
    await pressButton('Save');
    await pressButton('Office');

    await pressButtonTwice('Save Space');

    expect(queryButton('OK')).toBeNull();
    expect((await readStoredRecords(services)).spaces).toHaveLength(1);
  });

  it('saves after an interruption while the name is typed', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pressButton('Save');

    await performAction(() => arEngine.setInterrupted(true));
    await performAction(() => arEngine.setInterrupted(false));
    await pressButton('Bedroom');
    await pressButton('Save Space');

    expect(screen.getByText('Saved “Bedroom”')).toBeOnTheScreen();
  });

  it('saves although mapping becomes limited while the name is typed', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pressButton('Save');

    await performAction(() => arEngine.setScenario({ mappingStatus: 'limited' }));
    await pressButton('Bedroom');
    await pressButton('Save Space');

    expect(screen.getByText('Saved “Bedroom”')).toBeOnTheScreen();
  });

  it('leaves the first Space as it was on "Save as new"', async () => {
    const services = await renderSessionWithItem();
    await saveSpace('Den');
    const [originalSpace] = (await readStoredRecords(services)).spaces;

    await pressButton('Duplicate');
    await saveSpace('Den for two', 'Save as new');

    const { spaces } = await readStoredRecords(services);
    expect(spaces).toContainEqual(originalSpace);
    expect(spaces.find(({ name }) => name === 'Den for two')?.items).toHaveLength(2);
  });

  it('shows "Not enough storage" on a full disk, and saves once there is room', async () => {
    const services = await renderSessionWithItem();
    setDiskFull(services, true);

    await saveSpace('Den');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(services.fileStore.listAllUris()).toEqual([]);

    setDiskFull(services, false);
    await pressButton('OK');
    await pressButton('Save Space');
    expect((await readStoredRecords(services)).spaces).toMatchObject([{ name: 'Den' }]);
  });

  it('completes the third save after a purchase, with the layout intact', async () => {
    const services = await startServices(createFakeServices());
    await seedSpace(services, 'Den');
    await seedSpace(services, 'Study');
    await renderSessionWithItem('Armchair', services);
    const expectedPoses = getPosesInRoom(services.arEngine);

    await saveSpace('Attic');
    await pressButton(/^Buy/);
    await screen.findByText('Saved “Attic”');

    await restartApp(services);
    await openSpace('Attic');
    expect(getPosesInRoom(services.arEngine)).toEqual(expectedPoses.map(matchNumbers));
  });

  it('links a photo to the Space that its session is later saved as', async () => {
    const services = await renderSessionWithItem();
    await pressButton('Done');
    await pressButton('Take photo');

    await saveSpace('Den');

    const { spaces, captures } = await readStoredRecords(services);
    expect(captures).toMatchObject([{ spaceId: spaces[0].id }]);
  });
});

it('keeps every pose through three cycles of rotate, move, save and reopen', async () => {
  const services = await renderSessionWithItem('Armchair');
  const { arEngine } = services;
  arEngine.setScenario({ hasAnchorShift: true });
  await placeModel('Floor lamp', FLOOR_POINTS[1]);
  await saveSpace('Den');

  for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) {
    const previousPoses = getPosesInRoom(arEngine);
    const point = arEngine.getItemScreenPoint(arEngine.getItems()[0].itemId);
    await dragScene(point, { x: point.x + 25, y: point.y + 15 });
    await twistScene(0.7);
    const expectedPoses = getPosesInRoom(arEngine);
    expect(expectedPoses).not.toEqual(previousPoses.map(matchNumbers));
    await updateSpace();

    await restartApp(services);
    await openSpace('Den');

    expect(getPosesInRoom(arEngine)).toEqual(expectedPoses.map(matchNumbers));
  }
});

describe('leaving with unsaved work', () => {
  it('stays in the session on "Keep editing"', async () => {
    const { arEngine } = await renderSessionWithItem();
    await leaveArSession();
    await pressButton('Keep editing');
    expect(arEngine.getItems()).toHaveLength(1);
  });

  it('saves and then leaves', async () => {
    await renderSessionWithItem();
    await leaveArSession();

    await pressButton('Save and leave');
    await pressButton('Office');
    await pressButton('Save Space');

    expect(screen.getByRole('button', { name: 'Open Office' })).toBeOnTheScreen();
  });

  it('prompts on the back gesture', async () => {
    await renderSessionWithItem();

    // react-native-screens sends this when it cancels a swipe on a screen that prevents removal.
    await performAction(() =>
      fireEvent(screen.getByTestId('ar-view'), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      }),
    );

    expect(screen.getByText('Save before leaving?')).toBeOnTheScreen();
  });

  it('does not prompt after a save', async () => {
    await renderSessionWithItem();
    await saveSpace('Den');
    await leaveArSession();
    expect(screen.queryByTestId('ar-view')).toBeNull();
  });
});
