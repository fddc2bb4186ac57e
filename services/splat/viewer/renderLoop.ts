import type { Matrix4 } from '@/types/geometry';
import type { SplatView, SplatViewSource } from '@/types/splat';
import type { Unsubscribe } from '@/types/subscription';

import { DepthSorter, type SortableScene } from '../depthSorter';
import { createSortSlicer } from '../timeSlicer';

/** A handheld AR camera never rests. Without a pause, sorting would occupy the thread fully. */
const SORT_PAUSE_MS = 50;

export interface FrameRenderer {
  /** Copies `order`. */
  setOrder(order: Uint32Array): void;
  presentFrame(view: SplatView | null): void;
}

interface RenderLoopOptions {
  scene: SortableScene;
  viewSource: SplatViewSource;
  renderer: FrameRenderer;
  /** The loop has stopped by the time this is called. */
  onError(error: unknown): void;
}

function areMatricesEqual(first: Matrix4, second: Matrix4): boolean {
  return first.every((value, index) => value === second[index]);
}

function areViewsEqual(first: SplatView | null, second: SplatView | null): boolean {
  if (!first || !second) return first === second;
  return (
    first.isCropped === second.isCropped &&
    areMatricesEqual(first.modelViewMatrix, second.modelViewMatrix) &&
    areMatricesEqual(first.projectionMatrix, second.projectionMatrix)
  );
}

/**
 * Draws a frame only when the view or the order has changed. A frame never waits for a sort: it
 * uses the last finished order, and sorting repeats until that order is for the current view.
 */
export function startRenderLoop(options: RenderLoopOptions): Unsubscribe {
  const { scene, viewSource, renderer, onError } = options;
  const sorter = new DepthSorter(scene);
  const order = new Uint32Array(scene.positions[0].length);
  const abortController = new AbortController();
  const { signal } = abortController;
  let view = viewSource.getView();
  let sortedMatrix: Matrix4 = [];
  let frameId: number | null = null;
  let isSorting = false;

  function requestFrame(): void {
    frameId ??= requestAnimationFrame(() => {
      frameId = null;
      try {
        if (!signal.aborted) renderer.presentFrame(view);
      } catch (error) {
        stopWithError(error);
      }
    });
  }

  async function sortUntilCurrent(): Promise<void> {
    isSorting = true;
    while (view && !areMatricesEqual(view.modelViewMatrix, sortedMatrix)) {
      sortedMatrix = view.modelViewMatrix;
      await sorter.sortSplats(sortedMatrix, order, createSortSlicer(signal));
      renderer.setOrder(order);
      requestFrame();
      await new Promise((resolve) => setTimeout(resolve, SORT_PAUSE_MS));
    }
    isSorting = false;
  }

  function renderView(): void {
    requestFrame();
    if (!isSorting) sortUntilCurrent().catch(stopWithError);
  }

  function stopWithError(error: unknown): void {
    if (signal.aborted) return;
    stopLoop();
    onError(error);
  }

  function stopLoop(): void {
    unsubscribe();
    abortController.abort();
  }

  const unsubscribe = viewSource.subscribe(() => {
    const nextView = viewSource.getView();
    if (areViewsEqual(view, nextView)) return;
    view = nextView;
    renderView();
  });
  renderView();
  return stopLoop;
}
