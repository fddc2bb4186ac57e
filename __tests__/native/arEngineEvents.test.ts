import { mat4, vec3 } from 'gl-matrix';

import { FAR_PLANE_METERS, NEAR_PLANE_METERS } from '@/native/arEngineEvents';
import type { CameraMatrices } from '@/types/arEngine';
import { createPose } from '@/utils/pose';

import { startScriptedArSession } from '../support/scriptedArSession';

const FAILURE = { isCameraUnauthorized: true, message: 'Camera access not authorized.' };

// The end of an interruption starts the relocalization timeout.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('events of the current run', () => {
  it('emits planeFound', async () => {
    const session = await startScriptedArSession();
    const events = session.recordEvents('planeFound');

    session.nativeEvents.emit('onPlaneFound', { runId: session.getRunId() });

    expect(events).toHaveLength(1);
  });

  it('emits mappingStatus', async () => {
    const session = await startScriptedArSession();
    const statuses = session.recordEvents('mappingStatus');

    session.nativeEvents.emit('onMappingStatus', { runId: session.getRunId(), status: 'mapped' });

    expect(statuses).toEqual(['mapped']);
  });

  it('emits trackingStatus without the run id', async () => {
    const session = await startScriptedArSession();
    const statuses = session.recordEvents('trackingStatus');

    session.emitTrackingStates(['normal']);

    expect(statuses).toEqual([{ state: 'normal', hasItemAnchor: false, ambientLumens: 1000 }]);
  });

  it('emits the start and end of an interruption', async () => {
    const session = await startScriptedArSession();
    const interruptions = session.recordEvents('interrupted');

    session.emitInterruption(true);
    session.emitInterruption(false);

    expect(interruptions).toEqual([true, false]);
  });

  it('emits sessionFailed', async () => {
    const session = await startScriptedArSession();
    const failures = session.recordEvents('sessionFailed');

    session.nativeEvents.emit('onSessionFailure', FAILURE);

    expect(failures).toEqual([FAILURE]);
  });

  it('emits clipFinished with the item id', async () => {
    const session = await startScriptedArSession();
    const itemIds = session.recordEvents('clipFinished');

    session.nativeEvents.emit('onClipFinished', { itemId: 'robot' });

    expect(itemIds).toEqual(['robot']);
  });

  it('does not call a listener that has unsubscribed', async () => {
    const session = await startScriptedArSession();
    const listener = jest.fn();
    const unsubscribe = session.engine.addListener('interrupted', listener);

    unsubscribe();
    session.emitInterruption(true);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('stale events', () => {
  it.each(['planeFound', 'mappingStatus', 'trackingStatus'] as const)(
    'drops %s of an earlier run',
    async (eventName) => {
      const session = await startScriptedArSession();
      const runId = session.getRunId();
      await session.engine.start();
      const events = session.recordEvents(eventName);

      session.nativeEvents.emit('onPlaneFound', { runId });
      session.nativeEvents.emit('onMappingStatus', { runId, status: 'mapped' });
      session.emitTrackingStates(['normal'], { runId });

      expect(events).toHaveLength(0);
    },
  );

  it.each(['interrupted', 'sessionFailed'] as const)(
    'drops %s after stopSession',
    async (eventName) => {
      const session = await startScriptedArSession();
      await session.engine.stopSession();
      const events = session.recordEvents(eventName);

      session.emitInterruption(false);
      session.nativeEvents.emit('onSessionFailure', FAILURE);

      expect(events).toHaveLength(0);
    },
  );
});

describe('cameraPose', () => {
  const viewMatrix = createPose([0, -1.4, 0]);
  const metalProjection = Array.from(mat4.perspectiveZO(mat4.create(), 1, 0.5, 0.001, 50));

  async function emitCameraPose() {
    const session = await startScriptedArSession();
    const poses = session.recordEvents('cameraPose');
    session.nativeEvents.emit('onCameraPose', { viewMatrix, projectionMatrix: metalProjection });
    return poses[0] as CameraMatrices;
  }

  function projectPoint(point: vec3, projectionMatrix: number[]) {
    return Array.from(vec3.transformMat4(vec3.create(), point, projectionMatrix));
  }

  it('keeps the view matrix', async () => {
    expect((await emitCameraPose()).viewMatrix).toEqual(viewMatrix);
  });

  it('keeps the screen position of a point', async () => {
    const { projectionMatrix } = await emitCameraPose();
    const expectedPosition = projectPoint([0.3, 0.2, -2], metalProjection).slice(0, 2);

    expect(projectPoint([0.3, 0.2, -2], projectionMatrix).slice(0, 2)).toEqual(expectedPosition);
  });

  it('maps the near and far planes to depths of -1 and 1', async () => {
    const { projectionMatrix } = await emitCameraPose();

    expect(projectPoint([0, 0, -NEAR_PLANE_METERS], projectionMatrix)[2]).toBeCloseTo(-1, 5);
    expect(projectPoint([0, 0, -FAR_PLANE_METERS], projectionMatrix)[2]).toBeCloseTo(1, 5);
  });
});
