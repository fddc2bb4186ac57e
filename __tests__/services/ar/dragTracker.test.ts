import { createRay } from '@/dev/ar/rays';
import { type DragTarget, startDrag } from '@/services/ar/dragTracker';
import type { Ray } from '@/types/geometry';
import { matchNumbers } from '../../support/poses';

const QUERY_DURATION_MS = 10;

/** The engine maps a screen x to the same world x on the floor. */
async function startSlowDrag() {
  jest.useFakeTimers();
  const getScreenRay = jest.fn(
    (x: number) =>
      new Promise<Ray>((resolve) => {
        setTimeout(() => resolve(createRay([0, 1.5, 0], [x, 0, -2])), QUERY_DURATION_MS);
      }),
  );
  const target: DragTarget = {
    position: [0, 0, -2],
    previewPosition: jest.fn(),
    commitPosition: jest.fn(),
  };
  const tracker = startDrag({
    engine: { getScreenRay },
    startPoint: { x: 0, y: 0 },
    findTarget: async () => target,
    onError: jest.fn(),
  });
  await jest.runAllTimersAsync();
  getScreenRay.mockClear();
  return { tracker, target, getScreenRay };
}

it('keeps one query in flight, and then queries the latest point', async () => {
  const { tracker, getScreenRay } = await startSlowDrag();

  for (const x of [1, 2, 3, 4]) {
    tracker.moveTouch({ x, y: 0 });
    await jest.advanceTimersByTimeAsync(1);
  }
  expect(getScreenRay).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();

  expect(getScreenRay.mock.calls.map(([x]) => x)).toEqual([1, 4]);
});

it('commits the last point once, although the touch ends before its query', async () => {
  const { tracker, target } = await startSlowDrag();

  tracker.moveTouch({ x: 3, y: 0 });
  await Promise.all([tracker.endDrag(), jest.runAllTimersAsync()]);

  expect(jest.mocked(target.commitPosition).mock.calls).toEqual([[matchNumbers([3, 0, -2])]]);
});

it('commits the last previewed position when a later query rejects', async () => {
  const { tracker, target, getScreenRay } = await startSlowDrag();
  tracker.moveTouch({ x: 1, y: 0 });
  await jest.runAllTimersAsync();

  getScreenRay.mockRejectedValue(new Error('The session has stopped'));
  tracker.moveTouch({ x: 2, y: 0 });
  await tracker.endDrag();

  expect(target.commitPosition).toHaveBeenCalledWith(matchNumbers([1, 0, -2]));
});
