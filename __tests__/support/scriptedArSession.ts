import { createNanoEvents } from 'nanoevents';

import type { ArSessionEvents, ArSessionModule } from '@/modules/ar-session/ArSessionModule';
import { createNativeArEngine } from '@/native/arEngine';
import type { ArEngineEvents } from '@/types/arEngine';
import type { TrackingState } from '@/types/tracking';

export const WORLD_MAP_URI = 'file:///data/den.worldmap';

export function createNativeError(code: string) {
  return Object.assign(new Error(`Native failure ${code}`), { code });
}

/** The shipping adapter over a native module whose results and events the test supplies. */
export function createScriptedArSession(nativeFunctions: Partial<ArSessionModule> = {}) {
  const nativeEvents = createNanoEvents<ArSessionEvents>();
  const runIds: number[] = [];
  const nativeModule = {
    addListener: nativeEvents.on.bind(nativeEvents),
    start: async (runId: number) => runIds.push(runId),
    loadWorldMap: async (_worldMapUri: string, runId: number) => runIds.push(runId),
    stopSession: async () => {},
    ...nativeFunctions,
  };
  const engine = createNativeArEngine(nativeModule as ArSessionModule);

  function getRunId() {
    return runIds[runIds.length - 1];
  }

  function emitTrackingStates(
    states: TrackingState[],
    { runId = getRunId(), hasItemAnchor = false } = {},
  ) {
    for (const state of states) {
      nativeEvents.emit('onTrackingStatus', { runId, state, hasItemAnchor, ambientLumens: 1000 });
    }
  }

  function emitInterruption(isInterrupted: boolean) {
    nativeEvents.emit('onInterruption', { isInterrupted });
  }

  /** Returns an array that receives the argument of each later event. */
  function recordEvents(eventName: keyof ArEngineEvents) {
    const payloads: unknown[] = [];
    engine.addListener(eventName, (payload?: unknown) => payloads.push(payload));
    return payloads;
  }

  return { engine, nativeEvents, getRunId, emitTrackingStates, emitInterruption, recordEvents };
}

export async function startScriptedArSession(nativeFunctions: Partial<ArSessionModule> = {}) {
  const session = createScriptedArSession(nativeFunctions);
  await session.engine.start();
  return session;
}
