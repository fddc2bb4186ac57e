import { RELOCALIZATION_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { createArSession } from '@/stores/ar/createArSession';
import { hasUnsavedEdits } from '@/stores/layoutStore';
import type { Vector3 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { AppError } from '@/utils/appError';
import { createPose, getPosition } from '@/utils/pose';
import { matchNumbers } from '../../support/poses';
import { createPlacedItem, seedImport, seedPro, seedSpace } from '../../support/records';
import { startServices, type TestServices } from '../../support/storage';

const ITEM_ID = 'item';
const CLIP_DURATION_MS = 2000;

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await startServices();
});

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

async function openSpaceWithItem(overrides: Partial<PlacedItem> = {}) {
  const transform = createPose([0, -1.45, -3]);
  const item = createPlacedItem({ id: ITEM_ID, transform, ...overrides });
  const space = await seedSpace(services, 'Den', [item]);
  const session = createArSession({
    services,
    params: { spaceId: space.id },
    viewSize: services.arEngine.camera.viewSize,
    isMotionReduced: false,
    showToast: jest.fn(),
    requestPro: async () => false,
  });
  session.startSession();
  await jest.advanceTimersByTimeAsync(RELOCALIZATION_DELAY_MS);
  return session;
}

describe('after an anchor drifts', () => {
  const DRIFTED_POSITION: Vector3 = [0.2, -1.45, -3];

  async function openDriftedSpace() {
    const session = await openSpaceWithItem();
    await services.arEngine.commitItemPose(ITEM_ID, createPose(DRIFTED_POSITION));
    return session;
  }

  const getItemPosition = () => getPosition(services.arEngine.getItems()[0].transform);

  it('drags from the current pose', async () => {
    const { touches } = await openDriftedSpace();
    const { camera } = services.arEngine;

    touches.recordTouchDown(camera.projectPoint(DRIFTED_POSITION));
    touches.beginDrag();
    touches.moveDrag(camera.projectPoint([0.5, -1.45, -3]));
    touches.endDrag();
    await flushPromises();

    expect(getItemPosition()).toEqual(matchNumbers([0.5, -1.45, -3]));
  });

  it('undoes a nudge to the current pose', async () => {
    const { items, layoutStore } = await openDriftedSpace();

    items.nudgeItem(ITEM_ID, 'right');
    await flushPromises();
    layoutStore.getState().undoEdit();

    expect(getItemPosition()).toEqual(matchNumbers(DRIFTED_POSITION));
  });

  it('has no unsaved edit from the drift alone', async () => {
    const { layoutStore } = await openDriftedSpace();
    layoutStore.getState().selectItem(ITEM_ID);
    await flushPromises();
    expect(hasUnsavedEdits(layoutStore.getState())).toBe(false);
  });

  it('saves the current pose', async () => {
    const { saving, source } = await openDriftedSpace();
    await saving.updateSpace(source.spaceId!, 'Den');
    const [{ items }] = services.spaces.getSpaces();
    expect(getPosition(items[0].transform)).toEqual(DRIFTED_POSITION);
  });
});

describe('clips', () => {
  async function openAnimatedSpace(overrides: Partial<PlacedItem> = {}) {
    const timelines = [{ name: 'Wave', durationSeconds: CLIP_DURATION_MS / 1000 }];
    const model = await seedImport(services, 'Robot', { timelines });
    return openSpaceWithItem({ modelId: model.id, activeClip: 'Wave', ...overrides });
  }

  const getPlaybackState = () => services.arEngine.getItems()[0].playback?.state;

  it('starts a stored clip only once Pro is bought', async () => {
    await openAnimatedSpace();
    expect(getPlaybackState()).toBeUndefined();
    await seedPro(services);
    expect(getPlaybackState()).toBe('playing');
  });

  it('restores a paused clip as paused', async () => {
    await seedPro(services);
    await openAnimatedSpace({ isClipPaused: true });
    expect(getPlaybackState()).toBe('paused');
  });

  it('resumes instead of restarting when a pause is undone', async () => {
    await seedPro(services);
    const { items, layoutStore } = await openAnimatedSpace();
    const playClip = jest.spyOn(services.arEngine, 'playClip');

    items.changePlayback(ITEM_ID, { activeClip: 'Wave', loop: true, isClipPaused: true });
    layoutStore.getState().undoEdit();

    expect(getPlaybackState()).toBe('playing');
    expect(playClip).not.toHaveBeenCalled();
  });

  it('plays a finished clip again', async () => {
    await seedPro(services);
    const { items } = await openAnimatedSpace({ loop: false });
    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);
    expect(getPlaybackState()).toBe('finished');

    items.changePlayback(ITEM_ID, { activeClip: 'Wave', loop: false, isClipPaused: false });

    expect(getPlaybackState()).toBe('playing');
  });
});

it('keeps the record of a stored item whose model does not load', async () => {
  const loadError = new AppError('unreadableModel', 'The USDZ file is truncated');
  jest.spyOn(services.arEngine, 'place').mockRejectedValue(loadError);
  const { saving, sessionStore, source } = await openSpaceWithItem();

  await saving.updateSpace(source.spaceId!, 'Den');

  expect(sessionStore.getState().unrestoredItems).toHaveLength(1);
  expect(services.spaces.getSpaces()).toMatchObject([{ items: [{ id: ITEM_ID }] }]);
});

it('places one item for a double tap', async () => {
  const { tools, source } = await openSpaceWithItem();
  tools.pickModel(source.items[0].modelId);
  await flushPromises();

  tools.placeModel();
  tools.placeModel();
  await flushPromises();

  expect(services.arEngine.getItems()).toHaveLength(2);
});

it('commits one undo step when the pinch and rotation recognizers overlap', async () => {
  const { twoFingers, layoutStore } = await openSpaceWithItem();
  layoutStore.getState().selectItem(ITEM_ID);

  twoFingers.beginRecognizer();
  twoFingers.beginRecognizer();
  twoFingers.updateGesture({ twistAngle: 0.4 });
  twoFingers.endRecognizer();
  twoFingers.updateGesture({ twistAngle: 0.8 });
  twoFingers.endRecognizer();

  expect(layoutStore.getState()).toMatchObject({ items: [{ rotationY: -0.8 }], undoStack: [{}] });
});

it('reverts an uncommitted preview when the session is interrupted', async () => {
  const { items, layoutStore } = await openSpaceWithItem();
  layoutStore.getState().selectItem(ITEM_ID);
  items.previewAdjustments(ITEM_ID, { heightOffset: 1 });

  services.arEngine.setInterrupted(true);

  expect(services.arEngine.getItems()).toMatchObject([{ heightOffset: 0 }]);
});

it('deletes the scan of a save that is cancelled', async () => {
  const { saving } = await openSpaceWithItem();
  const expectedUris = services.fileStore.listAllUris();

  saving.prepareSave();
  saving.releasePreparedScan();
  await flushPromises();

  expect(services.fileStore.listAllUris()).toEqual(expectedUris);
});
