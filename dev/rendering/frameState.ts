import { getPivotPose, type SimulatedItem } from '@/dev/ar/SimulatedScene';
import type { FakeArEngine } from '@/dev/FakeArEngine';
import type { CameraMatrices, MeasurementLine } from '@/types/arEngine';
import type { Matrix4, Vector3 } from '@/types/geometry';
import { createPose, getYawTowards } from '@/utils/pose';
import { getViewCenter } from '@/utils/viewCenter';

const POP_IN_DURATION_MS = 300;

export interface ModelState {
  /** Identifies the model's node from frame to frame. */
  key: string;
  modelUri: string;
  pose: Matrix4;
  scale: number;
  isGhost: boolean;
  isOutlined: boolean;
  isOnSurface: boolean;
  /** Null shows the rest pose. */
  timelineSeconds: number | null;
}

/** Everything that determines a picture, as plain data in world space. */
export interface FrameState extends CameraMatrices {
  roomPose: Matrix4;
  models: ModelState[];
  hasSurfaceIndicator: boolean;
  reticlePosition: Vector3 | null;
  measurementLine: MeasurementLine | null;
}

function getPopInScale({ hasPopInAnimation, loadTimeMs }: SimulatedItem): number {
  if (!hasPopInAnimation || loadTimeMs === null) return 1;
  const remainingFraction = Math.max(0, 1 - (Date.now() - loadTimeMs) / POP_IN_DURATION_MS);
  return 1 - 0.9 * remainingFraction ** 3;
}

function getItemState(item: SimulatedItem, isOutlined: boolean): ModelState {
  return {
    key: `${item.itemId} ${item.modelUri}`,
    modelUri: item.modelUri,
    pose: getPivotPose(item),
    scale: item.scale * item.unitScale * getPopInScale(item),
    isGhost: false,
    isOutlined,
    isOnSurface: item.heightOffset === 0,
    timelineSeconds: item.playback?.getTimelineSeconds() ?? null,
  };
}

function getGhostStates({ scene, camera }: FakeArEngine, position: Vector3 | null): ModelState[] {
  if (scene.previewModel === null || position === null) return [];
  const { modelUri, unitScale } = scene.previewModel;
  return [
    {
      key: `ghost ${modelUri}`,
      modelUri,
      pose: createPose(position, getYawTowards(position, camera.getPosition())),
      scale: unitScale,
      isGhost: true,
      isOutlined: false,
      isOnSurface: true,
      timelineSeconds: null,
    },
  ];
}

/** Without `hasIndicators`, the frame has only the room and the items, as a photo does. */
export function getFrameState(engine: FakeArEngine, hasIndicators: boolean): FrameState {
  const { scene, camera } = engine;
  const viewCenter = getViewCenter(camera.viewSize);
  const canShowSurfaces = hasIndicators && engine.hasPlane();
  const centerPosition = canShowSurfaces ? camera.findSurfacePosition(viewCenter) : null;
  const outlinedItemId = hasIndicators ? scene.selectedItemId : null;
  const itemStates = engine
    .getItems()
    .map((item) => getItemState(item, item.itemId === outlinedItemId));
  return {
    ...camera.getMatrices(),
    roomPose: camera.roomPose,
    models: [...itemStates, ...getGhostStates(engine, centerPosition)],
    hasSurfaceIndicator: canShowSurfaces && scene.isSurfaceIndicatorVisible,
    reticlePosition: scene.isSurfaceIndicatorVisible ? centerPosition : null,
    measurementLine: hasIndicators ? scene.measurementLine : null,
  };
}
