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
const SORT_SLICES_PER_FRAME = 4;
/** Keeps a sort going on a thread that never becomes idle. */
const IDLE_CALLBACK_TIMEOUT_MS = 16;

function waitForTimer(): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function waitForIdleCallback(): Promise<unknown> {
  return new Promise((resolve) =>
    requestIdleCallback(resolve, { timeout: IDLE_CALLBACK_TIMEOUT_MS }),
  );
}

/**
 * For work that must not delay frames. React Native fires timers once a frame, so timers alone
 * would allow one short slice a frame. Idle callbacks resume at once and let touches through, but
 * an unbroken chain of them blocks frames on iOS.
 */
export function createSortSlicer(signal: AbortSignal): TimeSlicer {
  let sliceCount = 0;
  return createTimeSlicer(SORT_SLICE_DURATION_MS, signal, () => {
    sliceCount += 1;
    return sliceCount % SORT_SLICES_PER_FRAME === 0 ? waitForTimer() : waitForIdleCallback();
  });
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
