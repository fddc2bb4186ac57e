import { vec3 } from 'gl-matrix';

import { UPRIGHT_ORIENTATION } from '@/services/splat/splatOrientation';
import { getPreset } from '@/services/splat/viewer/presetScale';
import { createImmersiveSession, type ImmersiveSession } from '@/stores/splat/immersiveSession';
import type { Vector3 } from '@/types/geometry';
import type { Bounds } from '@/types/splat';
import { getDistance, getPosition, invertPose, multiplyPoses } from '@/utils/pose';
import { matchNumbers } from '../../support/poses';

const ROOM_BOUNDS: Bounds = { min: [10, 0, 0], max: [16, 3, 6] };
const ROOM_CENTER: Vector3 = [13, 1.5, 3];
const VIEW_SIZE = { width: 400, height: 800 };
const FORWARD = { right: 0, forward: 1 };

function createSession(presetId = 'fit'): ImmersiveSession {
  const presentation = { preset: getPreset(presetId), orientation: UPRIGHT_ORIENTATION };
  return createImmersiveSession(ROOM_BOUNDS, presentation, VIEW_SIZE);
}

/** In file coordinates. */
function getEyePosition(session: ImmersiveSession): Vector3 {
  return getPosition(invertPose(session.getView()!.modelViewMatrix));
}

function getEyeDistance(session: ImmersiveSession): number {
  return getDistance(getEyePosition(session), ROOM_CENTER);
}

function projectCenter(session: ImmersiveSession): number[] {
  const { projectionMatrix, modelViewMatrix } = session.getView()!;
  const [x, y] = vec3.transformMat4(
    [],
    ROOM_CENTER,
    multiplyPoses(projectionMatrix, modelViewMatrix),
  );
  return [((1 + x) * VIEW_SIZE.width) / 2, ((1 - y) * VIEW_SIZE.height) / 2];
}

beforeEach(() => jest.useFakeTimers());

test('puts the eye inside a room-sized scene at Room 1:1', () => {
  expect(getEyeDistance(createSession('room'))).toBeLessThan(3);
});

test('shows Miniature 1:200 at a quarter of the size of Tabletop 1:50', () => {
  const bounds: Bounds = { min: [-17, 0, 0], max: [43, 3, 6] };
  const [tabletopDistance, miniatureDistance] = ['tabletop', 'miniature'].map((id) =>
    getEyeDistance(
      createImmersiveSession(
        bounds,
        { preset: getPreset(id), orientation: UPRIGHT_ORIENTATION },
        VIEW_SIZE,
      ),
    ),
  );

  expect(miniatureDistance / tabletopDistance).toBeCloseTo(4);
});

test('keeps the distance to the center while orbiting', () => {
  const session = createSession();
  const expectedDistance = getEyeDistance(session);

  session.moveCamera({ orbitX: 120, orbitY: 40 });

  expect(getEyeDistance(session)).toBeCloseTo(expectedDistance);
});

test("pans the center by the fingers' travel", () => {
  const session = createSession();
  const [x, y] = projectCenter(session);

  session.moveCamera({ panX: 30, panY: -50 });

  expect(projectCenter(session)).toEqual(matchNumbers([x + 30, y - 50]));
});

test('decelerates inertia until it stops', () => {
  const session = createSession();
  const [initialX] = projectCenter(session);

  session.startInertia({ panX: 500 });
  jest.advanceTimersByTime(2000);

  expect(projectCenter(session)[0] - initialX).toBeCloseTo(95, -1);
  expect(jest.getTimerCount()).toBe(0);
});

test('stops walking when the stick is released', () => {
  const session = createSession();
  session.setStickDeflection(FORWARD);
  jest.advanceTimersByTime(500);
  const expectedPosition = getEyePosition(session);

  session.setStickDeflection(null);
  jest.advanceTimersByTime(500);

  expect(getEyePosition(session)).toEqual(expectedPosition);
});

test('walks at a constant height once it is inside the scene', () => {
  const session = createSession();
  session.setStickDeflection(FORWARD);
  jest.advanceTimersByTime(5000);
  const entryPosition = getEyePosition(session);

  jest.advanceTimersByTime(1000);

  expect(getDistance(getEyePosition(session), entryPosition)).toBeGreaterThan(1);
  expect(getEyePosition(session)[1]).toBeCloseTo(entryPosition[1]);
});

test('rotates about the eye while the stick is held', () => {
  const session = createSession();
  const expectedPosition = getEyePosition(session);
  session.setStickDeflection({ right: 0, forward: 0 });

  session.moveCamera({ orbitX: 120, orbitY: 40 });

  expect(getEyePosition(session)).toEqual(matchNumbers(expectedPosition));
});

test('restores the opening view on reset', () => {
  const session = createSession();
  const expectedView = session.getView();
  session.moveCamera({ orbitX: 120, panY: 40, zoom: 1 });

  session.resetCamera();

  expect(session.getView()).toEqual(expectedView);
});
