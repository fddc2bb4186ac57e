import type { Unsubscribe } from '@/types/subscription';

/** A longer gap between frames is a stall, and motion must not jump across it. */
const MAX_FRAME_SECONDS = 0.1;

/** Calls `advanceFrame` once a frame until it returns false or the loop is stopped. */
export function startFrameLoop(advanceFrame: (elapsedSeconds: number) => boolean): Unsubscribe {
  let previousTime = performance.now();

  function handleFrame(): void {
    const time = performance.now();
    const elapsedSeconds = Math.min((time - previousTime) / 1000, MAX_FRAME_SECONDS);
    previousTime = time;
    if (advanceFrame(elapsedSeconds)) frameId = requestAnimationFrame(handleFrame);
  }

  let frameId = requestAnimationFrame(handleFrame);
  return () => cancelAnimationFrame(frameId);
}
