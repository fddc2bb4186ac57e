import { createStore, type StoreApi } from 'zustand';

import { type CapturedObject, captureObject } from '@/services/object-capture/captureObject';
import {
  INITIAL_SCAN_PROGRESS,
  reduceScanProgress,
  type ScanProgress,
} from '@/services/object-capture/scanProgress';
import type { ScanStatus } from '@/types/objectCapture';
import type { AppServices } from '@/types/services/appServices';

/** In order. 'failed' can follow scanning, processing and saving, and leads back to scanning. */
export type ObjectCapturePhase =
  | { name: 'tips' }
  | { name: 'scanning'; progress: ScanProgress }
  | { name: 'processing'; fraction: number }
  | { name: 'naming' | 'saving' | 'saved'; capturedObject: CapturedObject }
  | { name: 'failed'; error: unknown };

export interface ObjectCaptureState {
  phase: ObjectCapturePhase;
  /** In 'tips' or 'failed'. Resolves when the phase is 'naming' or 'failed', or after a discard. */
  startCapture(): Promise<void>;
  /** In 'naming'. If storage is known to be low, it rejects and keeps the model for a retry. */
  saveModel(modelName: string): Promise<void>;
  /** Stops the capture and deletes its files. The phase stays, since the screen is closing. */
  discardCapture(): void;
}

export function hasUnsavedScan(phase: ObjectCapturePhase): boolean {
  if (phase.name === 'scanning') return phase.progress.imageCount > 0;
  return phase.name === 'processing' || phase.name === 'naming';
}

export function createObjectCaptureStore(services: AppServices): StoreApi<ObjectCaptureState> {
  let abortController = new AbortController();

  return createStore((set, get) => {
    function applyScanStatus(status: ScanStatus): void {
      const { phase } = get();
      if (phase.name !== 'scanning') return;
      set({ phase: { ...phase, progress: reduceScanProgress(phase.progress, status) } });
    }

    async function startCapture(): Promise<void> {
      const { phase } = get();
      if (phase.name !== 'tips' && phase.name !== 'failed') return;
      abortController = new AbortController();
      const { signal } = abortController;
      set({ phase: { name: 'scanning', progress: INITIAL_SCAN_PROGRESS } });
      try {
        const capturedObject = await captureObject(services, {
          onScanStatus: applyScanStatus,
          onProgress: (fraction) => set({ phase: { name: 'processing', fraction } }),
          signal,
        });
        set({ phase: { name: 'naming', capturedObject } });
      } catch (error) {
        if (!signal.aborted) set({ phase: { name: 'failed', error } });
      }
    }

    async function saveModel(modelName: string): Promise<void> {
      // A rejected addModel deletes the staged files. Moving them needs no additional bytes.
      await services.storage.requireAvailableBytes(0);
      const { phase } = get();
      if (phase.name !== 'naming' || abortController.signal.aborted) return;

      const { capturedObject } = phase;
      set({ phase: { name: 'saving', capturedObject } });
      try {
        await services.models
          .addModel(modelName, 'captured', capturedObject.stagedModel)
          .finally(capturedObject.deleteFiles);
        set({ phase: { name: 'saved', capturedObject } });
      } catch (error) {
        set({ phase: { name: 'failed', error } });
      }
    }

    function discardCapture(): void {
      abortController.abort();
      const { phase } = get();
      if (phase.name === 'naming') void phase.capturedObject.deleteFiles();
    }

    return { phase: { name: 'tips' }, startCapture, saveModel, discardCapture };
  });
}
