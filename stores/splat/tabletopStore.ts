import { mat4 } from 'gl-matrix';
import { createStore, type StoreApi } from 'zustand';

import { createSessionStatus, type SessionStatus } from '@/services/ar/sessionReducer';
import { mapAxes } from '@/services/splat/splatBounds';
import { createOrientationMatrix, getOrientedSize } from '@/services/splat/splatOrientation';
import { getPresetScale } from '@/services/splat/viewer/presetScale';
import type { CameraMatrices } from '@/types/arEngine';
import type { Vector3 } from '@/types/geometry';
import type { Bounds, SplatPresentation, SplatView } from '@/types/splat';
import { createPose, multiplyPoses } from '@/utils/pose';

export interface TabletopState {
  subjectBounds: Bounds;
  presentation: SplatPresentation;
  status: SessionStatus;
  camera: CameraMatrices | null;
  /** The bottom center of the subject in world space; null until it is placed. */
  position: Vector3 | null;
  /** Radians, counterclockwise seen from above. */
  rotationY: number;
  /** The pinched factor on the preset's scale. */
  scale: number;
  /** Grows to 1 after a placement. */
  popInScale: number;
}

export type TabletopStore = StoreApi<TabletopState>;

export function createTabletopStore(
  subjectBounds: Bounds,
  presentation: SplatPresentation,
): TabletopStore {
  return createStore<TabletopState>(() => ({
    subjectBounds,
    presentation,
    status: createSessionStatus('anchored'),
    camera: null,
    position: null,
    rotationY: 0,
    scale: 1,
    popInScale: 1,
  }));
}

function getMetersPerUnit({ subjectBounds, presentation, scale }: TabletopState): number {
  return getPresetScale(subjectBounds, presentation.preset) * scale;
}

/** Width, height and depth of the subject in the room, in meters. */
export function getPlacedSize(state: TabletopState): Vector3 {
  const size = getOrientedSize(state.subjectBounds, state.presentation.orientation);
  return mapAxes((axis) => size[axis] * getMetersPerUnit(state));
}

export function getTabletopView(state: TabletopState): SplatView | null {
  const { subjectBounds, presentation, status, camera, position, rotationY, popInScale } = state;
  if (status.phase !== 'editing' || !camera || !position) return null;

  const scale = getMetersPerUnit(state) * popInScale;
  const [, height] = getOrientedSize(subjectBounds, presentation.orientation);
  const matrix = multiplyPoses(camera.viewMatrix, createPose(position, rotationY));
  mat4.scale(matrix, matrix, [scale, scale, scale]);
  mat4.translate(matrix, matrix, [0, height / 2, 0]);
  mat4.multiply(matrix, matrix, createOrientationMatrix(subjectBounds, presentation.orientation));
  return {
    modelViewMatrix: matrix,
    projectionMatrix: camera.projectionMatrix,
    // At full size the user stands inside the scan, and its backdrop belongs to the view.
    isCropped: presentation.preset.scaleFactor !== 1,
  };
}
