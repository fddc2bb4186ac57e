import { createStore, type StoreApi } from 'zustand';

import { MAX_VIDEO_DURATION_SECONDS } from '@/config/limits';
import { startVideoRecording } from '@/services/captures/videoRecording';
import type { Capture } from '@/types/capture';
import type { AppServices } from '@/types/services/appServices';

const TIMER_INTERVAL_MS = 250;

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'finishing';
  /** Whole seconds. */
  elapsedSeconds: number;
  hasAudio: boolean;
  /**
   * Records until `stopRecording`, an interruption, a session failure or the duration cap, and
   * resolves with the stored video. Resolves with null if no recording began.
   */
  recordVideo(spaceId: string | null): Promise<Capture | null>;
  stopRecording(): void;
}

export type RecorderStore = StoreApi<RecorderState>;

export function createRecorderStore(services: AppServices): RecorderStore {
  const { arEngine, permissions } = services;

  return createStore((set, get, store) => {
    function stopRecording(): void {
      if (get().phase !== 'idle') set({ phase: 'finishing' });
    }

    function runTimerUntilStopped(): Promise<void> {
      const startTimeMs = Date.now();
      set({ phase: 'recording' });
      const timerId = setInterval(() => {
        const elapsedSeconds = Math.floor((Date.now() - startTimeMs) / 1000);
        set({ elapsedSeconds });
        if (elapsedSeconds >= MAX_VIDEO_DURATION_SECONDS) stopRecording();
      }, TIMER_INTERVAL_MS);

      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(({ phase }) => {
          if (phase !== 'finishing') return;
          clearInterval(timerId);
          unsubscribe();
          resolve();
        });
      });
    }

    async function runRecording(spaceId: string | null): Promise<Capture | null> {
      const hasAudio = (await permissions.requestAccess('microphone')) === 'granted';
      if (get().phase !== 'starting') return null;
      set({ hasAudio });
      const recording = await startVideoRecording(services, hasAudio).catch((error: unknown) => {
        // Whatever stopped the recorder may also have made the engine reject.
        if (get().phase === 'starting') throw error;
      });
      if (!recording || get().phase !== 'starting') {
        await recording?.discardRecording();
        return null;
      }
      await runTimerUntilStopped();
      return recording.finishRecording(spaceId);
    }

    async function recordVideo(spaceId: string | null): Promise<Capture | null> {
      if (get().phase !== 'idle') return null;
      set({ phase: 'starting', elapsedSeconds: 0 });
      const unsubscribers = [
        arEngine.addListener('interrupted', (isInterrupted) => {
          if (isInterrupted) stopRecording();
        }),
        arEngine.addListener('sessionFailed', stopRecording),
      ];
      try {
        return await runRecording(spaceId);
      } finally {
        for (const unsubscribe of unsubscribers) unsubscribe();
        set({ phase: 'idle' });
      }
    }

    return { phase: 'idle', elapsedSeconds: 0, hasAudio: true, recordVideo, stopRecording };
  });
}
