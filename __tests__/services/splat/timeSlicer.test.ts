import { createSortSlicer, createTimeSlicer } from '@/services/splat/timeSlicer';

beforeEach(() => jest.useFakeTimers());

/** Ten items in batches of three. Each batch takes 3 ms of a 5 ms slice. */
function startBatches(signal = new AbortController().signal) {
  const ranges: number[][] = [];
  const completion = createTimeSlicer(5, signal).runBatches(10, 3, (...range) => {
    ranges.push(range);
    jest.advanceTimersByTime(3);
  });
  return { ranges, completion };
}

test('yields once a slice has used its duration', () => {
  expect(startBatches().ranges).toHaveLength(2);
});

test('covers every index once', async () => {
  const { ranges } = startBatches();

  await jest.runAllTimersAsync();

  expect(ranges.flat()).toEqual([0, 3, 3, 6, 6, 9, 9, 10]);
});

test("rejects with 'cancelled' when the signal aborts between slices", async () => {
  const abortController = new AbortController();
  const { completion } = startBatches(abortController.signal);

  abortController.abort();
  jest.runAllTimers();

  await expect(completion).rejects.toMatchObject({ code: 'cancelled' });
});

test('a sort slicer runs four slices on idle callbacks, then waits for a timer', async () => {
  Object.assign(globalThis, { requestIdleCallback: (callback: () => void) => callback() });
  const processBatch = jest.fn(() => jest.advanceTimersByTime(3));

  void createSortSlicer(new AbortController().signal).runBatches(10, 1, processBatch);
  await new Promise(jest.requireActual('node:timers').setImmediate);

  expect(processBatch).toHaveBeenCalledTimes(4);
  expect(jest.getTimerCount()).toBe(1);
});
