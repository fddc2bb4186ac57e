import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import { CONFIRMATION_DELAY_MS } from '@/services/ar/relocalizationMonitor';

import {
  createNativeError,
  startScriptedArSession,
  WORLD_MAP_URI,
} from '../support/scriptedArSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startNewSession() {
  const session = await startScriptedArSession();
  return { ...session, states: session.recordEvents('relocState') };
}

async function startRelocalization() {
  const session = await startNewSession();
  await session.engine.loadWorldMap(WORLD_MAP_URI);
  return session;
}

it('emits no state in a session without a world map', async () => {
  const { states, emitTrackingStates } = await startNewSession();

  emitTrackingStates(['initializing', 'normal']);
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(states).toEqual([]);
});

it('passes the world map URI to the native module', async () => {
  const loadWorldMap = jest.fn();
  const { engine } = await startScriptedArSession({ loadWorldMap });

  await engine.loadWorldMap(WORLD_MAP_URI);

  expect(loadWorldMap).toHaveBeenCalledWith(WORLD_MAP_URI, expect.any(Number));
});

describe('after loadWorldMap', () => {
  it('relocalizes when normal follows relocalizing', async () => {
    const { states, emitTrackingStates } = await startRelocalization();

    emitTrackingStates(['initializing', 'relocalizing', 'excessiveMotion', 'normal']);

    expect(states).toEqual(['searching', 'limited', 'relocalized']);
  });

  it('ignores a normal state that precedes relocalizing', async () => {
    const { states, emitTrackingStates } = await startRelocalization();

    emitTrackingStates(['initializing', 'normal', 'notAvailable', 'initializing', 'relocalizing'], {
      hasItemAnchor: true,
    });
    jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

    expect(states).toEqual(['searching']);
  });

  it('accepts sustained normal tracking with a restored anchor', async () => {
    const { states, emitTrackingStates } = await startRelocalization();

    emitTrackingStates(['normal'], { hasItemAnchor: true });
    jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

    expect(states).toEqual(['searching', 'relocalized']);
  });

  it('ignores sustained normal tracking without a restored anchor', async () => {
    const { states, emitTrackingStates } = await startRelocalization();

    emitTrackingStates(['normal']);
    jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

    expect(states).toEqual(['searching']);
  });

  it('ignores tracking states from before the map was applied', async () => {
    const { engine, states, getRunId, emitTrackingStates } = await startNewSession();
    const previousRunId = getRunId();
    await engine.loadWorldMap(WORLD_MAP_URI);

    emitTrackingStates(['relocalizing', 'normal'], { runId: previousRunId });

    expect(states).toEqual(['searching']);
  });

  it('does not time out when the map is unreadable', async () => {
    const loadWorldMap = jest.fn().mockRejectedValue(createNativeError('ERR_UNREADABLE_WORLD_MAP'));
    const { engine, recordEvents } = await startScriptedArSession({ loadWorldMap });
    const states = recordEvents('relocState');

    await expect(engine.loadWorldMap(WORLD_MAP_URI)).rejects.toMatchObject({
      code: 'unreadableWorldMap',
    });
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).not.toContain('failed');
  });

  it('keeps the timeout of a later map when an earlier one is unreadable', async () => {
    const loadWorldMap = jest
      .fn()
      .mockRejectedValueOnce(createNativeError('ERR_UNREADABLE_WORLD_MAP'));
    const { engine, recordEvents } = await startScriptedArSession({ loadWorldMap });
    const states = recordEvents('relocState');

    await Promise.allSettled([
      engine.loadWorldMap('file:///damaged'),
      engine.loadWorldMap(WORLD_MAP_URI),
    ]);
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).toContain('failed');
  });
});

describe('the timeout', () => {
  it('fails the attempt at RELOCALIZATION_TIMEOUT_MS', async () => {
    const { states, emitTrackingStates } = await startRelocalization();
    emitTrackingStates(['relocalizing']);

    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS - 1);
    expect(states).toEqual(['searching']);
    jest.advanceTimersByTime(1);
    expect(states).toEqual(['searching', 'failed']);
  });

  it('relocalizes after a retry without a second relocalizing state', async () => {
    const { engine, states, emitTrackingStates } = await startRelocalization();
    emitTrackingStates(['relocalizing']);
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    engine.retryRelocalization();
    emitTrackingStates(['normal']);

    expect(states).toEqual(['searching', 'failed', 'searching', 'relocalized']);
  });

  it.each(['start', 'stopSession'] as const)('is cancelled by %s', async (functionName) => {
    const { engine, states } = await startRelocalization();

    await engine[functionName]();
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).toEqual(['searching']);
  });

  it('is cancelled by a session failure', async () => {
    const { nativeEvents, states } = await startRelocalization();

    nativeEvents.emit('onSessionFailure', {
      isCameraUnauthorized: false,
      message: 'Sensor failed.',
    });
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).toEqual(['searching']);
  });

  it('does not run during an interruption', async () => {
    const { states, emitInterruption } = await startRelocalization();

    emitInterruption(true);
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).toEqual(['searching']);
  });
});

describe('after an interruption', () => {
  async function interruptSession(startSession: typeof startNewSession) {
    const session = await startSession();
    session.emitInterruption(true);
    session.emitInterruption(false);
    return session;
  }

  it('relocalizes when normal follows relocalizing', async () => {
    const { states, emitTrackingStates } = await interruptSession(startNewSession);

    emitTrackingStates(['relocalizing', 'normal']);

    expect(states).toEqual(['searching', 'relocalized']);
  });

  it('times out when tracking does not resume', async () => {
    const { states, emitTrackingStates } = await interruptSession(startNewSession);

    emitTrackingStates(['relocalizing']);
    jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

    expect(states).toEqual(['searching', 'failed']);
  });

  it('accepts sustained normal tracking in a session without items', async () => {
    const { states, emitTrackingStates } = await interruptSession(startNewSession);

    emitTrackingStates(['initializing', 'normal']);
    jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

    expect(states).toEqual(['searching', 'relocalized']);
  });

  it('still requires a restored anchor while a world map is pending', async () => {
    const { states, emitTrackingStates } = await interruptSession(startRelocalization);

    emitTrackingStates(['initializing', 'normal']);
    jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

    expect(states).not.toContain('relocalized');
  });
});
