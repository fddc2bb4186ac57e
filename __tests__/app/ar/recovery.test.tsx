import { screen } from '@testing-library/react-native';

import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import { MAPPED_DELAY_MS, RELOCALIZATION_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { getPosition, getYaw } from '@/utils/pose';
import {
  dragScene,
  FLOOR_POINTS,
  openSpace,
  renderAppWithSpace,
  renderSessionWithItem,
  saveSpace,
  startArSession,
  tapScene,
  twistScene,
  updateSpace,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { createPlacedItem } from '../../support/records';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import { readStoredRecords } from '../../support/storage';
import { performAction, pressButton, queryButton } from '../../support/userActions';

async function renderTimedOutSpace() {
  const services = await renderAppWithSpace('Den');
  services.arEngine.setScenario({ canRelocalize: false });
  await pressButton('Open Den');
  await advanceTime(RELOCALIZATION_TIMEOUT_MS);
  return services;
}

async function openSpaceWithMissingModels() {
  const missingItems = [1, 2].map(() => createPlacedItem({ modelId: 'missing-model' }));
  const services = await renderAppWithSpace('Den', [createPlacedItem(), ...missingItems]);
  await openSpace('Den');
  return { services, missingItems };
}

async function beginAlignment(): Promise<void> {
  await pressButton('Place layout by hand');
  await advanceTime(MAPPED_DELAY_MS);
}

describe('opening a Space', () => {
  it('shows the thumbnail while it searches', async () => {
    await renderAppWithSpace('Den');

    await pressButton('Open Den');

    expect(screen.getByText('Move slowly around the room')).toBeOnTheScreen();
    expect(screen.getByLabelText('The room when it was saved')).toBeOnTheScreen();
    expect(screen.getByText('Searching')).toBeOnTheScreen();
  });

  it('shows no items while tracking is limited', async () => {
    const { arEngine } = await renderAppWithSpace('Den');

    await pressButton('Open Den');
    await advanceTime(RELOCALIZATION_DELAY_MS - 1);

    expect(screen.getByText('Limited tracking')).toBeOnTheScreen();
    expect(arEngine.getItems()).toEqual([]);
  });

  it('reports items whose model is missing', async () => {
    const { services } = await openSpaceWithMissingModels();

    expect(screen.getByText('2 items could not be restored')).toBeOnTheScreen();
    expect(services.arEngine.getItems()).toHaveLength(1);
  });

  it('shows no success toast when items are missing', async () => {
    await openSpaceWithMissingModels();

    expect(screen.queryByText(/^Relocalized/)).toBeNull();
  });

  it('keeps the records of unrestored items on Update', async () => {
    const { services, missingItems } = await openSpaceWithMissingModels();

    await updateSpace();
    const [{ items }] = (await readStoredRecords(services)).spaces;
    expect(items.slice(1)).toEqual(missingItems);
  });

  it('searches for another 60 s on Retry', async () => {
    await renderTimedOutSpace();

    await pressButton('Retry');
    expect(screen.getByText('Searching')).toBeOnTheScreen();
    await advanceTime(RELOCALIZATION_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('cannot change the Space after "Open without restoring"', async () => {
    const services = await renderTimedOutSpace();
    const expectedRecords = await readStoredRecords(services);

    await pressButton('Open without restoring');
    await advanceTime(MAPPED_DELAY_MS);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save as new' })).toBeOnTheScreen();
    expect(queryButton('Update')).toBeNull();
    expect(services.arEngine.getItems()).toEqual([]);
    expect(await readStoredRecords(services)).toEqual(expectedRecords);
  });
});

describe('"Place layout by hand"', () => {
  it('moves the layout with a tap and a drag', async () => {
    const { arEngine } = await renderTimedOutSpace();
    await beginAlignment();

    await tapScene(FLOOR_POINTS[0]);
    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);

    const expectedPosition = arEngine.camera.findSurfacePosition(FLOOR_POINTS[2])!;
    expect(getPosition(arEngine.getItems()[0].transform)).toEqual(matchNumbers(expectedPosition));
  });

  it('turns the layout with a twist and with a button', async () => {
    const { arEngine } = await renderTimedOutSpace();
    await beginAlignment();

    await twistScene(Math.PI / 6);
    await pressButton('Turn clockwise');

    expect(getYaw(arEngine.getItems()[0].transform)).toBeCloseTo((-35 * Math.PI) / 180);
  });

  it('leaves the Space untouched until Update', async () => {
    const services = await renderTimedOutSpace();
    const expectedSpaces = (await readStoredRecords(services)).spaces;

    await beginAlignment();
    await pressButton('Place layout here');

    expect((await readStoredRecords(services)).spaces).toEqual(expectedSpaces);
  });

  it('restores the aligned poses after Update', async () => {
    const services = await renderTimedOutSpace();
    await beginAlignment();
    await pressButton('Move left');
    const expectedPoses = getPosesInRoom(services.arEngine);
    await pressButton('Place layout here');
    await updateSpace();

    services.arEngine.setScenario({ canRelocalize: true, hasAnchorShift: true });
    await restartApp(services);
    await openSpace('Den');

    expect(getPosesInRoom(services.arEngine)).toEqual([matchNumbers(expectedPoses[0])]);
  });

  it('rescues a Space whose world map is unreadable', async () => {
    const services = await renderAppWithSpace('Den');
    const [{ worldMapPath }] = (await readStoredRecords(services)).spaces;
    await services.fileStore.deleteFile(worldMapPath);

    await pressButton('Open Den');
    expect(screen.getByText("Couldn't read this room's scan")).toBeOnTheScreen();
    await beginAlignment();

    expect(services.arEngine.getItems()).toHaveLength(1);
  });

  it('rescues unsaved items when tracking never resumes', async () => {
    const { arEngine } = await renderSessionWithItem();
    arEngine.setScenario({ canRelocalize: false });
    await performAction(() => arEngine.setInterrupted(true));
    await performAction(() => arEngine.setInterrupted(false));
    await advanceTime(RELOCALIZATION_TIMEOUT_MS);
    expect(queryButton('Open without restoring')).toBeNull();

    await beginAlignment();

    expect(arEngine.getItems()).toHaveLength(1);
  });

  it('rescues unsaved items when the position is lost without an interruption', async () => {
    const { arEngine } = await renderSessionWithItem();
    await performAction(() => arEngine.setScenario({ trackingProblem: 'lost' }));
    expect(screen.getByText('Point back at where you were')).toBeOnTheScreen();

    await pressButton('Place layout by hand');
    await performAction(() => arEngine.setScenario({ trackingProblem: 'none' }));
    await advanceTime(MAPPED_DELAY_MS);
    await pressButton('Place layout here');

    expect(arEngine.getItems()).toHaveLength(1);
  });

  it('rescues unsaved items and their history after a session failure', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pressButton('Duplicate');
    await performAction(() => arEngine.failSession());

    await beginAlignment();
    await pressButton('Place layout here');
    const [expectedPose] = getPosesInRoom(arEngine);
    await pressButton('Undo');

    expect(getPosesInRoom(arEngine)).toEqual([matchNumbers(expectedPose)]);
  });
});

it('keeps the deletion of the last item unsaved after "Scan the room again"', async () => {
  const { arEngine } = await renderSessionWithItem();
  await saveSpace('Den');
  await pressButton('Delete');
  await performAction(() => arEngine.failSession());

  await pressButton('Scan the room again');
  await advanceTime(MAPPED_DELAY_MS);

  expect(screen.getByText('Ready to save')).toBeOnTheScreen();
});

describe('an interruption', () => {
  it('pauses the session, which resumes with its items after relocalization', async () => {
    const { arEngine } = await renderSessionWithItem();
    const expectedPoses = getPosesInRoom(arEngine);

    await performAction(() => arEngine.setInterrupted(true));
    expect(screen.getByText('AR is paused')).toBeOnTheScreen();
    await performAction(() => arEngine.setInterrupted(false));
    expect(screen.getByText('Move slowly around the room')).toBeOnTheScreen();
    await advanceTime(RELOCALIZATION_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(getPosesInRoom(arEngine)).toEqual(expectedPoses);
  });

  it('restarts an empty session instead of waiting for its room', async () => {
    const { arEngine } = await renderApp();
    arEngine.setScenario({ canRelocalize: false });
    await startArSession();

    await performAction(() => arEngine.setInterrupted(true));
    await performAction(() => arEngine.setInterrupted(false));
    await advanceTime(MAPPED_DELAY_MS);

    expect(screen.getByText('Ready to save')).toBeOnTheScreen();
  });
});
