import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import {
  type ReactElement,
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { startRenderLoop } from '@/services/splat/viewer/renderLoop';
import type { SplatScene, SplatViewSource } from '@/types/splat';
import { AppError } from '@/utils/appError';

import { SplatRenderer } from './rendering/SplatRenderer';

/** Blending is the GPU's bottleneck, and splats are too soft to gain from a 3x screen. */
const PIXELS_PER_POINT = 2;
const LARGE_SCENE_PIXELS_PER_POINT = 1.5;
const LARGE_SCENE_SPLAT_COUNT = 400_000;

export interface SplatCanvasHandle {
  writeSnapshot(format: 'jpeg' | 'png', outputUri: string): Promise<void>;
}

/** Rejects if the canvas has unmounted since the shutter was pressed. */
export async function writeCanvasSnapshot(
  canvasRef: RefObject<SplatCanvasHandle | null>,
  format: 'jpeg' | 'png',
  outputUri: string,
): Promise<void> {
  if (!canvasRef.current) throw new AppError('cancelled', 'SplatCanvas is not mounted');
  await canvasRef.current.writeSnapshot(format, outputUri);
}

interface SplatCanvasProps {
  ref: Ref<SplatCanvasHandle>;
  scene: SplatScene;
  viewSource: SplatViewSource;
  /** Otherwise the canvas is transparent. */
  hasBackground: boolean;
  /** Must keep its identity across renders. */
  onError(error: unknown): void;
}

/** Fills the window and lets touches through. */
export function SplatCanvas({
  ref,
  scene,
  viewSource,
  hasBackground,
  onError,
}: SplatCanvasProps): ReactElement {
  const { glSnapshotWriter } = useServices();
  const { width, height, scale: screenScale } = useWindowDimensions();
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const rendererRef = useRef<SplatRenderer | null>(null);

  useEffect(() => {
    if (!gl) return;
    try {
      const renderer = new SplatRenderer(gl, scene, hasBackground);
      const stopLoop = startRenderLoop({ scene, viewSource, renderer, onError });
      rendererRef.current = renderer;
      return () => {
        rendererRef.current = null;
        stopLoop();
        renderer.releaseResources();
      };
    } catch (error) {
      onError(error);
    }
  }, [gl, scene, viewSource, hasBackground, onError]);

  useImperativeHandle(ref, () => ({
    async writeSnapshot(format, outputUri) {
      const renderer = rendererRef.current;
      if (!renderer) throw new Error('writeSnapshot was called without a GL context');
      renderer.drawFrame(viewSource.getView());
      await glSnapshotWriter.writeSnapshot(renderer.gl, format, outputUri);
    },
  }));

  // GLView always renders at the screen's density, so a smaller view is scaled up instead.
  const isLargeScene = scene.splatCount > LARGE_SCENE_SPLAT_COUNT;
  const pixelsPerPoint = isLargeScene ? LARGE_SCENE_PIXELS_PER_POINT : PIXELS_PER_POINT;
  const scale = Math.max(screenScale / pixelsPerPoint, 1);
  return (
    <View aria-hidden style={styles.frame}>
      <GLView
        // A context reports its initial drawing buffer size forever, so a new size needs a new one.
        key={`${width}x${height}`}
        testID="splat-canvas"
        msaaSamples={0}
        onContextCreate={setGl}
        style={{ width: width / scale, height: height / scale, transform: [{ scale }] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
