import { screen } from '@testing-library/react-native';

import { MAPPED_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import type { FakeServices } from '@/dev/createFakeServices';
import {
  dragScene,
  FLOOR_POINTS,
  leaveArSession,
  openSpace,
  placeModel,
  renderSessionWithItem,
  restartAndContinueDraft,
  saveSpace,
  updateSpace,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { createPlacedItem, seedDraft, seedSpace } from '../../support/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { readStoredRecords, startServices, type TestServices } from '../../support/storage';
import { performAction, pressButton } from '../../support/userActions';

describe('a draft of 1 item whose Space was saved with 3 items since', () => {
  let services: TestServices;

  beforeEach(async () => {
    jest.useFakeTimers();
    services = await startServices();
    const { id: spaceId } = await seedSpace(services, 'Den');
    await seedDraft(services, { spaceId });
    jest.advanceTimersByTime(1000);
    const newerItems = [createPlacedItem(), createPlacedItem(), createPlacedItem()];
    await services.spaces.updateItems(spaceId, newerItems);
    await renderApp(services);
  });

  async function readStoredItemCount(): Promise<number> {
    return (await readStoredRecords(services)).spaces[0].items.length;
  }

  it('is labeled as older on Home', () => {
    expect(screen.getByText('1 item · From before your last save')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 3],
    ['Replace', 1],
  ])('asks on Update, and "%s" stores an item count of %d', async (buttonName, expectedCount) => {
    await restartAndContinueDraft(services);

    await updateSpace();
    await pressButton(buttonName);

    expect(await readStoredItemCount()).toBe(expectedCount);
  });

  it('still asks after another edit and a kill', async () => {
    await restartAndContinueDraft(services);
    await placeModel('Floor lamp');
    await restartAndContinueDraft(services);

    await updateSpace();

    expect(screen.getByText('Replace the newer layout?')).toBeOnTheScreen();
  });
});

describe('a draft of a Space that has no world map of its own', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderSessionWithItem();
    services.arEngine.setScenario({ hasAnchorShift: true });
    await saveSpace('Den');
  });

  /** An interruption writes the draft at once, when no world map can be captured. */
  async function interruptAndContinueDraft(): Promise<void> {
    await performAction(() => services.arEngine.setInterrupted(true));
    await restartAndContinueDraft(services);
  }

  it("relocalizes with the Space's map after a save", async () => {
    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);
    const expectedPoses = getPosesInRoom(services.arEngine);

    await interruptAndContinueDraft();

    expect(getPosesInRoom(services.arEngine)).toEqual(expectedPoses.map(matchNumbers));
  });

  it("relocalizes with the Space's map after the Space was reopened", async () => {
    await leaveArSession();
    await openSpace('Den');
    await placeModel('Floor lamp', FLOOR_POINTS[1]);
    const expectedPoses = getPosesInRoom(services.arEngine);

    await interruptAndContinueDraft();

    expect(getPosesInRoom(services.arEngine)).toEqual(expectedPoses.map(matchNumbers));
  });

  it("does not use the Space's map after an alignment by hand", async () => {
    await performAction(() => services.arEngine.failSession());
    await pressButton('Place layout by hand');
    await advanceTime(MAPPED_DELAY_MS);
    await pressButton('Place layout here');

    await interruptAndContinueDraft();

    expect(screen.getByText('Line up your layout')).toBeOnTheScreen();
  });
});
