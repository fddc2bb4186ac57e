import {
  MAPPED_DELAY_MS,
  PLANE_DELAY_MS,
  RELOCALIZATION_DELAY_MS,
} from '@/dev/ar/SimulatedTracking';
import { createFakeArMedia } from '@/dev/ar/createFakeArMedia';
import { ANCHOR_SHIFT } from '@/dev/ar/SimulatedSession';
import { FakeArEngine } from '@/dev/FakeArEngine';
import { FakeFileStore } from '@/dev/FakeFileStore';
import { FakeModelInspector } from '@/dev/FakeModelInspector';
import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import type { PlaceOptions } from '@/types/arEngine';
import { createPose, multiplyPoses } from '@/utils/pose';

const MODEL_URI = 'file:///assets/chair';
const WORLD_MAP_URI = 'file:///temporary/room.worldmap';
const POSE = createPose([0.3, -1.45, -3]);
const PLACE_OPTIONS: PlaceOptions = {
  itemId: 'chair',
  scale: 1,
  unitScale: 1,
  heightOffset: 0,
  rotationY: 0,
  clips: [{ name: 'Wave', timelineName: null, startSeconds: 1, endSeconds: 3 }],
  hasPopInAnimation: false,
};

function createEngine() {
  const fileStore = new FakeFileStore();
  return new FakeArEngine(
    fileStore,
    createFakeArMedia(fileStore, new FakeModelInspector(fileStore)),
  );
}

async function createFurnishedEngine() {
  const engine = createEngine();
  await engine.start();
  jest.advanceTimersByTime(MAPPED_DELAY_MS);
  await engine.place(MODEL_URI, POSE, PLACE_OPTIONS);
  return engine;
}

/** Returns a list that collects the relocalization states. */
async function saveAndLoadWorldMap(engine: FakeArEngine) {
  const states: string[] = [];
  engine.addListener('relocState', (state) => states.push(state));
  await engine.getWorldMap(WORLD_MAP_URI, ['chair']);
  await engine.start();
  await engine.loadWorldMap(WORLD_MAP_URI);
  return states;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('start rejects without AR support', async () => {
  const engine = createEngine();
  engine.setScenario({ isSupported: false });

  await expect(engine.start()).rejects.toMatchObject({ code: 'unsupportedDevice' });
});

test('emits planeFound after PLANE_DELAY_MS', async () => {
  const engine = createEngine();
  const listener = jest.fn();
  engine.addListener('planeFound', listener);
  await engine.start();

  jest.advanceTimersByTime(PLANE_DELAY_MS - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 392],
  [393, 392],
  [0, 852],
  [393, 852],
])('the hit at corner (%i, %i) of hitRectangle projects back to that point', async (x, y) => {
  const engine = await createFurnishedEngine();

  const hit = await engine.hitTest(x, y);

  expect(engine.camera.projectPoint(hit!.position)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('hitTest returns null outside hitRectangle', async () => {
  const engine = await createFurnishedEngine();

  expect(await engine.hitTest(196, 380)).toBeNull();
});

test("findItemAtPoint follows the item's heightOffset", async () => {
  const engine = await createFurnishedEngine();
  const { x, y } = engine.getItemScreenPoint('chair');
  expect(await engine.findItemAtPoint(x, y)).toBe('chair');

  await engine.update('chair', { heightOffset: 1 });

  expect(await engine.findItemAtPoint(x, y)).toBeNull();
});

test('relocalization steps through its states', async () => {
  const states = await saveAndLoadWorldMap(await createFurnishedEngine());

  jest.advanceTimersByTime(RELOCALIZATION_DELAY_MS);

  expect(states).toEqual(['searching', 'limited', 'relocalized']);
});

test('relocalization times out while canRelocalize is false', async () => {
  const engine = await createFurnishedEngine();
  engine.setScenario({ canRelocalize: false });
  const states = await saveAndLoadWorldMap(engine);

  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(states).toEqual(['searching', 'failed']);
});

test('a shifted anchor keeps its screen point', async () => {
  const engine = await createFurnishedEngine();
  const { x, y } = engine.getItemScreenPoint('chair');
  engine.setScenario({ hasAnchorShift: true });
  await saveAndLoadWorldMap(engine);
  jest.advanceTimersByTime(RELOCALIZATION_DELAY_MS);

  const { chair: restoredPose } = await engine.getItemPoses();
  await engine.place(MODEL_URI, restoredPose!, PLACE_OPTIONS);

  expect(restoredPose).toEqual(multiplyPoses(ANCHOR_SHIFT, POSE));
  expect(engine.getItemScreenPoint('chair')).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('a pause delays clipFinished', async () => {
  const engine = await createFurnishedEngine();
  const listener = jest.fn();
  engine.addListener('clipFinished', listener);
  await engine.playClip('chair', 'Wave', false);

  jest.advanceTimersByTime(1500);
  await engine.pauseClip('chair');
  jest.advanceTimersByTime(5000);
  expect(listener).not.toHaveBeenCalled();

  await engine.resumeClip('chair');
  jest.advanceTimersByTime(500);
  expect(listener).toHaveBeenCalledWith('chair');
});
