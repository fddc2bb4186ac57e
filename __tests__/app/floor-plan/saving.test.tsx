import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { DRAFT_DEBOUNCE_MS } from '@/stores/draftScheduler';
import { createPose, getPosition, multiplyPoses } from '@/utils/pose';
import {
  leaveArSession,
  openSpace,
  renderSessionWithItem,
  saveSpace,
} from '../../support/arActions';
import { dragPlan, layOutCanvas, openPlan, renderPlan, savePlan } from '../../support/planActions';
import { createCatalogItem } from '../../support/planning';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { createPlacedItem, seedDraft, seedSpace } from '../../support/records';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import {
  readStoredRecords,
  setDiskFull,
  startServices,
  type TestServices,
} from '../../support/storage';
import { performAction, pressButton } from '../../support/userActions';

let services: TestServices;

async function readStoredX(): Promise<number> {
  const { spaces } = await readStoredRecords(services);
  return getPosition(spaces[0].items[0].transform)[0];
}

function isPlanOpen(): boolean {
  return screen.queryByLabelText('Floor plan') !== null;
}

async function continueDraft(): Promise<void> {
  await pressButton('Continue');
  await layOutCanvas();
}

it('shows a plan edit at the next relocalization, even when the anchors shift', async () => {
  const { arEngine } = await renderSessionWithItem();
  const [originalPose] = getPosesInRoom(arEngine);
  await saveSpace('Den');
  await leaveArSession();
  await openPlan();
  for (const name of ['1 item', /^Armchair/, 'Nudge', 'Move right', 'Save', 'Back']) {
    await pressButton(name);
  }

  arEngine.setScenario({ hasAnchorShift: true });
  await openSpace('Den');

  const expectedPose = multiplyPoses(createPose([0.05, 0, 0]), originalPose);
  expect(getPosesInRoom(arEngine)).toEqual([matchNumbers(expectedPose)]);
});

it('keeps the record of an item whose model is missing', async () => {
  const missingItem = createPlacedItem({ modelId: randomUUID() });
  services = await renderPlan([missingItem, createCatalogItem('Armchair', { x: 1 })]);

  await dragPlan([1, 0], [1, 1]);

  expect(await savePlan(services)).toContainEqual(missingItem);
});

describe('with an unsaved edit', () => {
  beforeEach(async () => {
    services = await renderPlan([createCatalogItem('Armchair')]);
    await dragPlan([0, 0], [1, 0]);
  });

  it.each([
    ['Save and leave', 1],
    ['Discard changes', 0],
  ])('leaves without a draft on "%s"', async (buttonName, expectedX) => {
    await advanceTime(DRAFT_DEBOUNCE_MS);

    await pressButton('Back');
    await pressButton(buttonName);

    expect(isPlanOpen()).toBe(false);
    expect(await readStoredX()).toBeCloseTo(expectedX);
    expect((await readStoredRecords(services)).drafts).toEqual([]);
  });

  it('stays on "Keep editing"', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(isPlanOpen()).toBe(true);
  });

  it('stays and keeps the edit when the disk is full', async () => {
    setDiskFull(services, true);
    await pressButton('Back');
    await pressButton('Save and leave');
    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();

    await pressButton('OK');
    setDiskFull(services, false);
    await pressButton('Save');

    expect(await readStoredX()).toBeCloseTo(1);
  });

  it('writes a draft and leaves the Space untouched', async () => {
    await advanceTime(DRAFT_DEBOUNCE_MS);

    expect((await readStoredRecords(services)).drafts).toMatchObject([{ editor: 'floorPlan' }]);
    expect(await readStoredX()).toBe(0);
  });

  it('writes the draft at once when the app enters the background', async () => {
    await performAction(() => services.device.setInForeground(false));

    expect((await readStoredRecords(services)).drafts).toHaveLength(1);
  });

  it('continues the draft after a kill, and deletes it on save', async () => {
    await advanceTime(DRAFT_DEBOUNCE_MS);
    await restartApp(services);

    await continueDraft();
    await pressButton('Save');

    expect(await readStoredX()).toBeCloseTo(1);
    expect((await readStoredRecords(services)).drafts).toEqual([]);
  });
});

describe('a draft whose Space was scanned again', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    services = await startServices();
    const item = createPlacedItem({ anchorTransform: createPose([0, 0, 0]) });
    const { id: spaceId } = await seedSpace(services, 'Den', [item]);
    const items = [{ ...item, transform: createPose([1, 0, 0]) }];
    await seedDraft(services, { editor: 'floorPlan', spaceId, items, scan: null });
    jest.advanceTimersByTime(1000);
    const transform = createPose([3, 0, 0]);
    await services.spaces.updateItems(spaceId, [
      { ...item, transform, anchorTransform: transform },
    ]);
    await renderApp(services);
    await continueDraft();
    await pressButton('Save');
  });

  it('does not replace the Space without confirmation', async () => {
    await pressButton('Cancel');

    expect(await readStoredX()).toBe(3);
  });

  it('is saved in the world space of the new scan', async () => {
    await pressButton('Replace');

    expect(await readStoredX()).toBeCloseTo(4);
  });
});
