import type { ArScenario } from '@/dev/ar/arScenario';
import type { FakeArEngine } from '@/dev/FakeArEngine';

import { createCanvasContext, type RenderQuality } from './canvas';
import { getFrameState, type FrameState } from './frameState';
import type { RoomRenderer } from './RoomRenderer';

const POLL_INTERVAL_MS = 16;
/** The fraction of the display's resolution that a changing picture is drawn at. */
const DRAFT_RESOLUTION = 0.5;
/** An unchanged draft is replaced by a final frame after this multiple of its drawing time. */
const SETTLE_DELAY_FACTOR = 10;
const CANVAS_FILTERS: Record<ArScenario['trackingProblem'], string> = {
  none: 'none',
  featureless: 'none',
  lost: 'none',
  dark: 'brightness(0.3)',
  fast: 'blur(3px)',
};

/** The canvas of the ArView. It draws only when the frame state changes. */
export class ArViewport {
  private readonly context = createCanvasContext(1, 1);
  private drawnSignature = '';
  /** When the draft on the canvas is due for replacement. Null if the canvas has a final frame. */
  private finalFrameTimeMs: number | null = null;
  private timerId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly engine: FakeArEngine,
    private readonly getRenderer: () => RoomRenderer,
  ) {}

  /** Returns a function that unmounts the canvas. */
  mountCanvas(container: HTMLElement): () => void {
    const { canvas } = this.context;
    canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
    container.append(canvas);
    this.context.reset();
    this.drawnSignature = '';
    this.schedulePoll(POLL_INTERVAL_MS);
    return () => {
      clearTimeout(this.timerId);
      canvas.remove();
    };
  }

  /** Prepares a screenshot. Returns false while a model of the frame is loading. */
  drawFinalFrame(): boolean {
    const frame = this.readFrame();
    if (frame === null) return true;
    if (this.getRenderer().countMissingModels(frame) > 0) return false;
    const hasChanged = this.getSignature(frame) !== this.drawnSignature;
    if (hasChanged || this.finalFrameTimeMs !== null) this.drawFrame(frame, 'final');
    return true;
  }

  private schedulePoll(delayMs: number): void {
    clearTimeout(this.timerId);
    this.timerId = setTimeout(() => this.pollEngine(), delayMs);
  }

  private pollEngine(): void {
    this.schedulePoll(POLL_INTERVAL_MS);
    this.context.canvas.style.filter = CANVAS_FILTERS[this.engine.scenario.trackingProblem];
    const frame = this.readFrame();
    if (frame === null) return;
    if (this.getSignature(frame) !== this.drawnSignature) this.drawFrame(frame, 'draft');
    else if (performance.now() >= (this.finalFrameTimeMs ?? Infinity))
      this.drawFrame(frame, 'final');
  }

  /** Also fits the camera to the canvas. Returns null while the canvas is hidden. */
  private readFrame(): FrameState | null {
    const { clientWidth: width, clientHeight: height } = this.context.canvas;
    if (width === 0 || height === 0) return null;
    this.engine.camera.viewSize = { width, height };
    return getFrameState(this.engine, this.engine.recording === null);
  }

  private getSignature(frame: FrameState): string {
    const missingModelCount = this.getRenderer().countMissingModels(frame);
    return JSON.stringify([frame, this.engine.camera.viewSize, missingModelCount]);
  }

  private drawFrame(frame: FrameState, quality: RenderQuality): void {
    const startTimeMs = performance.now();
    const { width, height } = this.engine.camera.viewSize;
    const pixelRatio = devicePixelRatio * (quality === 'draft' ? DRAFT_RESOLUTION : 1);
    Object.assign(this.context.canvas, { width: width * pixelRatio, height: height * pixelRatio });
    this.getRenderer().renderFrame(frame, this.context, quality);
    this.drawnSignature = this.getSignature(frame);

    // Both delays grow with the frame's cost, so that software WebGL leaves time for the app.
    const idleMs = Math.max(POLL_INTERVAL_MS, performance.now() - startTimeMs);
    this.finalFrameTimeMs =
      quality === 'draft' ? performance.now() + SETTLE_DELAY_FACTOR * idleMs : null;
    this.schedulePoll(idleMs);
  }
}
