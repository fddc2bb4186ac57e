import { screen } from '@testing-library/react-native';

import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import { MAPPED_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { createFakeServices } from '@/dev/createFakeServices';
import { DRAFT_SCAN_INTERVAL_MS } from '@/stores/ar/draftWriter';
import { DRAFT_DEBOUNCE_MS } from '@/stores/draftScheduler';
import {
  dragScene,
  FLOOR_POINTS,
  leaveArSession,
  placeModel,
  renderSessionWithItem,
  restartAndContinueDraft,
  saveSpace,
  updateSpace,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { seedSpace } from '../../support/records';
import { advanceTime } from '../../support/renderApp';
import { readStoredRecords, setDiskFull, startServices } from '../../support/storage';
import { performAction, pressButton, pressControl } from '../../support/userActions';

it('relocalizes a draft, including the edits made after its world map', async () => {
  const services = await renderSessionWithItem();
  services.arEngine.setScenario({ hasAnchorShift: true });
  await advanceTime(DRAFT_DEBOUNCE_MS);
  await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);
  await placeModel('Floor lamp', FLOOR_POINTS[1]);
  const expectedPoses = getPosesInRoom(services.arEngine);

  await restartAndContinueDraft(services);

  expect(getPosesInRoom(services.arEngine)).toEqual(expectedPoses.map(matchNumbers));
});

it('keeps the pose of an item that moves while the thumbnail is being captured', async () => {
  const services = await renderSessionWithItem();
  const { arEngine } = services;
  const capturePhoto = arEngine.capturePhoto.bind(arEngine);
  jest.spyOn(arEngine, 'capturePhoto').mockImplementation(async (outputUri) => {
    await new Promise((resolve) => setTimeout(resolve, 300));
    await capturePhoto(outputUri);
  });
  await advanceTime(DRAFT_DEBOUNCE_MS);
  await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);
  const expectedPoses = getPosesInRoom(arEngine);

  await restartAndContinueDraft(services);

  expect(getPosesInRoom(arEngine)).toEqual(expectedPoses.map(matchNumbers));
});

it('aligns a draft by hand when the room was never mapped', async () => {
  const services = createFakeServices();
  services.arEngine.setScenario({ mappingStatus: 'limited' });
  await renderSessionWithItem('Armchair', services);

  await restartAndContinueDraft(services);
  await pressButton('Place layout here');

  expect(services.arEngine.getItems()).toHaveLength(1);
});

it('adds a world map to the draft once the room is mapped', async () => {
  const services = createFakeServices();
  services.arEngine.setScenario({ mappingStatus: 'limited' });
  await renderSessionWithItem('Armchair', services);
  await advanceTime(DRAFT_DEBOUNCE_MS);

  await performAction(() => services.arEngine.setScenario({ mappingStatus: 'mapped' }));
  await advanceTime(DRAFT_DEBOUNCE_MS);

  const { drafts } = await readStoredRecords(services);
  expect(drafts).toMatchObject([{ worldMapPath: expect.any(String) }]);
});

it('adds a world map to the draft once a recording ends', async () => {
  const services = await renderSessionWithItem();
  await pressButton('Done');
  await pressControl('radio', 'Video');
  await pressButton('Start recording');
  await advanceTime(DRAFT_DEBOUNCE_MS);

  await pressButton('Stop recording');
  await advanceTime(DRAFT_DEBOUNCE_MS);

  const { drafts } = await readStoredRecords(services);
  expect(drafts).toMatchObject([{ worldMapPath: expect.any(String) }]);
});

it('writes at most one world map per DRAFT_SCAN_INTERVAL_MS', async () => {
  const { arEngine } = await renderSessionWithItem();
  const getWorldMap = jest.spyOn(arEngine, 'getWorldMap');

  await advanceTime(DRAFT_DEBOUNCE_MS);
  await pressButton('Duplicate');
  await advanceTime(DRAFT_SCAN_INTERVAL_MS);
  expect(getWorldMap).toHaveBeenCalledTimes(1);

  await pressButton('Duplicate');
  await advanceTime(DRAFT_DEBOUNCE_MS);
  expect(getWorldMap).toHaveBeenCalledTimes(2);
});

it('writes the draft without delay when the session is interrupted', async () => {
  const services = await renderSessionWithItem();
  await performAction(() => services.arEngine.setInterrupted(true));
  expect((await readStoredRecords(services)).drafts).toHaveLength(1);
});

it('changes a Space only when its continued draft is saved with Update', async () => {
  const services = await renderSessionWithItem();
  await saveSpace('Den');
  await pressButton('Duplicate');

  await restartAndContinueDraft(services);
  expect((await readStoredRecords(services)).spaces[0].items).toHaveLength(1);
  await updateSpace();

  expect(await readStoredRecords(services)).toMatchObject({
    spaces: [{ items: [{}, {}] }],
    drafts: [],
  });
});

it('deletes the draft and its files on "Discard changes"', async () => {
  const services = await renderSessionWithItem();
  await advanceTime(DRAFT_DEBOUNCE_MS);

  await leaveArSession();
  await pressButton('Discard changes');

  expect(services.fileStore.listAllUris()).toEqual([]);
  expect((await readStoredRecords(services)).drafts).toEqual([]);
});

describe('"Keep as draft"', () => {
  async function leaveAndKeepDraft(): Promise<void> {
    await leaveArSession();
    await pressButton('Keep as draft');
  }

  it('is offered in a failed session', async () => {
    const { arEngine } = await renderSessionWithItem();
    await performAction(() => arEngine.failSession());

    await pressButton('Back');
    await pressButton('Keep as draft');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('is offered while the room is not mapped', async () => {
    const services = createFakeServices();
    services.arEngine.setScenario({ mappingStatus: 'limited' });
    await renderSessionWithItem('Armchair', services);

    await leaveAndKeepDraft();

    expect(screen.getByText('Unsaved layout')).toBeOnTheScreen();
  });

  it('lets a user at FREE_SPACE_LIMIT delete a Space and then save the layout', async () => {
    const services = await startServices();
    await seedSpace(services, 'Den');
    await seedSpace(services, 'Study');
    await renderSessionWithItem('Armchair', services);

    await leaveAndKeepDraft();
    await pressButton('Options for Den');
    await pressButton('Delete');
    await pressButton('Delete Space');
    await pressButton('Continue');
    await advanceTime(MAPPED_DELAY_MS);
    await saveSpace('Attic');

    expect(screen.getByText('Saved “Attic”')).toBeOnTheScreen();
  });

  it('stays in the session when the disk is full', async () => {
    const services = await renderSessionWithItem();
    await performAction(() => services.arEngine.failSession());
    setDiskFull(services, true);

    await leaveAndKeepDraft();

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(services.arEngine.getItems()).toHaveLength(1);
  });

  it('repeats a draft write that failed earlier', async () => {
    const services = await renderSessionWithItem();
    setDiskFull(services, true);
    await advanceTime(DRAFT_DEBOUNCE_MS);
    await performAction(() => services.arEngine.failSession());
    setDiskFull(services, false);

    await leaveAndKeepDraft();

    expect((await readStoredRecords(services)).drafts).toHaveLength(1);
  });
});

it('keeps a draft that is opened without restoring', async () => {
  const services = await renderSessionWithItem();
  services.arEngine.setScenario({ canRelocalize: false });
  await restartAndContinueDraft(services);
  await advanceTime(RELOCALIZATION_TIMEOUT_MS);

  await pressButton('Open without restoring');
  await advanceTime(MAPPED_DELAY_MS);

  expect((await readStoredRecords(services)).drafts).toMatchObject([{ items: [{}] }]);
});

it('says so when the draft cannot be written', async () => {
  setDiskFull(await renderSessionWithItem(), true);
  await advanceTime(DRAFT_DEBOUNCE_MS);
  expect(screen.getByText("Couldn't back up your unsaved changes")).toBeOnTheScreen();
});
