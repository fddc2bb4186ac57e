import { useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ArScenario } from '@/dev/ar/arScenario';
import type { FakeArEngine } from '@/dev/FakeArEngine';

import { createCanvasContext } from './canvas';
import { getFrameState } from './frameState';
import type { RoomRenderer } from './RoomRenderer';

const POLL_INTERVAL_MS = 16;
/** A picture that has not changed for this long is drawn at the display's full resolution. */
const SETTLE_DELAY_MS = 200;
const CANVAS_FILTERS: Record<ArScenario['trackingProblem'], string> = {
  none: 'none',
  featureless: 'none',
  dark: 'brightness(0.3)',
  fast: 'blur(3px)',
};

/**
 * Draws only when the frame state changes, and then idles for as long as the frame took, so that
 * software WebGL leaves time for the app. Returns a function that stops the loop.
 */
function startRenderLoop(
  engine: FakeArEngine,
  renderer: RoomRenderer,
  container: HTMLElement,
): () => void {
  const context = createCanvasContext(1, 1);
  const { canvas } = context;
  Object.assign(canvas.style, { width: '100%', height: '100%' });
  container.replaceChildren(canvas);
  let drawnSignature = '';
  let drawTimeMs = 0;
  let timerId = setTimeout(pollEngine);

  function updateCanvas(): void {
    const { clientWidth: width, clientHeight: height } = container;
    if (width === 0 || height === 0) return;
    engine.camera.viewSize = { width, height };
    const frame = getFrameState(engine, engine.recording === null);
    const missingModelCount = renderer.countMissingModels(frame);
    const signature = JSON.stringify([frame, missingModelCount]);
    const hasChanged = signature !== drawnSignature;
    const isSettled = !hasChanged && performance.now() - drawTimeMs > SETTLE_DELAY_MS;
    const pixelRatio = isSettled ? devicePixelRatio : 1;

    if (hasChanged || canvas.width !== Math.round(width * pixelRatio)) {
      canvas.width = Math.round(width * pixelRatio);
      canvas.height = Math.round(height * pixelRatio);
      renderer.renderFrame(frame, context);
    }
    if (hasChanged) drawTimeMs = performance.now();
    drawnSignature = signature;
    canvas.style.filter = CANVAS_FILTERS[engine.scenario.trackingProblem];

    const isPlaying = engine.getItems().some((item) => item.playback?.state === 'playing');
    const isFinal = missingModelCount === 0 && (isSettled || isPlaying);
    container.dataset.renderState = isFinal ? 'final' : 'pending';
  }

  function pollEngine(): void {
    const startTimeMs = performance.now();
    updateCanvas();
    timerId = setTimeout(pollEngine, Math.max(POLL_INTERVAL_MS, performance.now() - startTimeMs));
  }

  return () => clearTimeout(timerId);
}

export function createArView(
  engine: FakeArEngine,
  getRenderer: () => RoomRenderer,
): ComponentType<ViewProps> {
  return function SimulatedArView({ children, ...viewProps }: ViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    useEffect(() => startRenderLoop(engine, getRenderer(), containerRef.current!), []);
    return (
      <View testID="ar-view" {...viewProps}>
        <div
          ref={containerRef}
          data-render-state="pending"
          style={{ position: 'absolute', inset: 0, display: 'flex' }}
        />
        {children}
      </View>
    );
  };
}
