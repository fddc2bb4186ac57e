import { throwIfCancelled } from '@/utils/cancellation';

/** Splits long work into slices, since Hermes has no Worker. Aborting rejects with 'cancelled'. */
export interface TimeSlicer {
  /** Lets touches and frames run if the current slice has used its duration. */
  yieldIfDue(): Promise<void>;
  /** Covers the indices below `itemCount` in consecutive ranges, and yields between ranges. */
  runBatches(
    itemCount: number,
    batchSize: number,
    processBatch: (startIndex: number, endIndex: number) => void,
  ): Promise<void>;
}

/** For work behind a progress indicator. */
export const LOADING_SLICE_DURATION_MS = 12;
/** A slice overruns this by up to one batch. */
const SORT_SLICE_DURATION_MS = 2;

function waitForTimer(): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * React Native fires timers once a frame, which would allow one short slice a frame. An idle
 * callback runs as soon as no touch or frame is pending, and the timer keeps it from starving.
 */
function waitForIdleThread(): Promise<unknown> {
  return Promise.race([new Promise((resolve) => requestIdleCallback(resolve)), waitForTimer()]);
}

/** For work that must not delay frames. */
export function createSortSlicer(signal: AbortSignal): TimeSlicer {
  return createTimeSlicer(SORT_SLICE_DURATION_MS, signal, waitForIdleThread);
}

export function createTimeSlicer(
  sliceDurationMs: number,
  signal: AbortSignal,
  waitForNextSlice = waitForTimer,
): TimeSlicer {
  let deadline = performance.now() + sliceDurationMs;

  function isYieldDue(): boolean {
    return signal.aborted || performance.now() >= deadline;
  }

  async function startNextSlice(): Promise<void> {
    await waitForNextSlice();
    throwIfCancelled(signal);
    deadline = performance.now() + sliceDurationMs;
  }

  return {
    async yieldIfDue() {
      if (isYieldDue()) await startNextSlice();
    },
    async runBatches(itemCount, batchSize, processBatch) {
      for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
        if (isYieldDue()) await startNextSlice();
        processBatch(startIndex, Math.min(startIndex + batchSize, itemCount));
      }
    },
  };
}
