import { mat4 } from 'gl-matrix';
import { createStore } from 'zustand';

import { getBoundsRadius, mapAxes } from '@/services/splat/splatBounds';
import { createOrientationMatrix, getOrientedSize } from '@/services/splat/splatOrientation';
import { startFrameLoop } from '@/services/splat/viewer/frameLoop';
import {
  createFramingCamera,
  getProjectionMatrix,
  getViewMatrix,
  orbitAroundTarget,
  type OrbitCamera,
  panCamera,
  rotateAroundEye,
  walkCamera,
  zoomCamera,
} from '@/services/splat/viewer/orbitCamera';
import { getFitScale, getPresetScale } from '@/services/splat/viewer/presetScale';
import type { ViewSize } from '@/types/geometry';
import type { Bounds, SplatPresentation, SplatView, SplatViewSource } from '@/types/splat';
import type { Unsubscribe } from '@/types/subscription';

const ORBIT_RADIANS_PER_POINT = 0.007;
/** Inertia loses 63% of its speed in this time, and ends after five times as long. */
const INERTIA_TIME_CONSTANT_SECONDS = 0.2;
const MIN_INERTIA_FRACTION = Math.exp(-5);
/** Subject radii a second at full deflection, plus this much per radius of camera distance. */
const WALK_SPEED = 0.3;

/**
 * Finger travel in points, or its rate per second. `zoom` is the natural logarithm of a pinch's
 * ratio, so that it adds up as the others do.
 */
export type CameraMotion = Partial<Record<'orbitX' | 'orbitY' | 'panX' | 'panY' | 'zoom', number>>;

/** Each from -1 to 1. */
export interface StickDeflection {
  right: number;
  forward: number;
}

export interface ImmersiveSession extends SplatViewSource {
  /** Also resets the camera. */
  configureView(presentation: SplatPresentation, viewSize: ViewSize): void;
  resetCamera(): void;
  moveCamera(motion: CameraMotion): void;
  startInertia(velocity: CameraMotion): void;
  stopInertia(): void;
  /** Walks until it is called with null. Meanwhile an orbit motion looks around instead. */
  setStickDeflection(deflection: StickDeflection | null): void;
  walkForDuration(deflection: StickDeflection, durationSeconds: number): void;
}

interface ImmersiveState {
  presentation: SplatPresentation;
  viewSize: ViewSize;
  camera: OrbitCamera;
}

/**
 * With no room to compare against, size is distance: the eye stays where it frames a table-sized
 * scene, and the scene grows or shrinks around its center.
 */
function createInitialState(
  subjectBounds: Bounds,
  presentation: SplatPresentation,
  viewSize: ViewSize,
): ImmersiveState {
  const size = getOrientedSize(subjectBounds, presentation.orientation);
  const sizeInRadii = mapAxes((axis) => size[axis] / getBoundsRadius(subjectBounds));
  const zoomRatio = getPresetScale(subjectBounds, presentation.preset) / getFitScale(subjectBounds);
  const camera = zoomCamera(createFramingCamera(sizeInRadii, viewSize), zoomRatio);
  return { presentation, viewSize, camera };
}

function createView(
  subjectBounds: Bounds,
  { presentation, viewSize, camera }: ImmersiveState,
): SplatView {
  const scale = 1 / getBoundsRadius(subjectBounds);
  const matrix = getViewMatrix(camera);
  mat4.scale(matrix, matrix, [scale, scale, scale]);
  mat4.multiply(matrix, matrix, createOrientationMatrix(subjectBounds, presentation.orientation));
  return {
    modelViewMatrix: matrix,
    projectionMatrix: getProjectionMatrix(viewSize),
    isCropped: false,
  };
}

export function createImmersiveSession(
  subjectBounds: Bounds,
  initialPresentation: SplatPresentation,
  initialViewSize: ViewSize,
): ImmersiveSession {
  const store = createStore(() =>
    createInitialState(subjectBounds, initialPresentation, initialViewSize),
  );
  let stickDeflection: StickDeflection | null = null;
  let stopWalking: Unsubscribe | null = null;
  // A two-finger gesture ends with a pan and a zoom, and each has its own loop.
  let inertiaStoppers: Unsubscribe[] = [];

  function applyMotion(motion: CameraMotion, factor: number): void {
    const { orbitX = 0, orbitY = 0, panX = 0, panY = 0, zoom = 0 } = motion;
    const { camera, viewSize } = store.getState();
    const rotateCamera = stickDeflection ? rotateAroundEye : orbitAroundTarget;
    const radiansPerPoint = factor * ORBIT_RADIANS_PER_POINT;
    const rotated = rotateCamera(camera, -orbitX * radiansPerPoint, orbitY * radiansPerPoint);
    const panned = panCamera(rotated, factor * panX, factor * panY, viewSize);
    store.setState({ camera: zoomCamera(panned, Math.exp(factor * zoom)) });
  }

  function startInertia(velocity: CameraMotion): void {
    let speedFraction = 1;
    const stopLoop = startFrameLoop((elapsedSeconds) => {
      speedFraction *= Math.exp(-elapsedSeconds / INERTIA_TIME_CONSTANT_SECONDS);
      applyMotion(velocity, speedFraction * elapsedSeconds);
      return speedFraction > MIN_INERTIA_FRACTION;
    });
    inertiaStoppers.push(stopLoop);
  }

  function stopInertia(): void {
    inertiaStoppers.forEach((stopLoop) => stopLoop());
    inertiaStoppers = [];
  }

  function walkForDuration({ right, forward }: StickDeflection, durationSeconds: number): void {
    const { camera } = store.getState();
    const distance = WALK_SPEED * (1 + camera.distance) * durationSeconds;
    store.setState({ camera: walkCamera(camera, right * distance, forward * distance) });
  }

  function setStickDeflection(deflection: StickDeflection | null): void {
    const wasWalking = stickDeflection !== null;
    stickDeflection = deflection;
    if (!deflection) stopWalking?.();
    if (!deflection || wasWalking) return;
    stopWalking = startFrameLoop((elapsedSeconds) => {
      if (stickDeflection) walkForDuration(stickDeflection, elapsedSeconds);
      return true;
    });
  }

  function configureView(presentation: SplatPresentation, viewSize: ViewSize): void {
    stopInertia();
    store.setState(createInitialState(subjectBounds, presentation, viewSize));
  }

  return {
    subscribe: store.subscribe,
    getView: () => createView(subjectBounds, store.getState()),
    configureView,
    resetCamera: () => configureView(store.getState().presentation, store.getState().viewSize),
    moveCamera: (motion) => applyMotion(motion, 1),
    startInertia,
    stopInertia,
    setStickDeflection,
    walkForDuration,
  };
}
