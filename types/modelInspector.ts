import type { Vector3 } from './geometry';
import type { AnimationTimeline } from './model';

export interface ModelInspection {
  /** Width, height and depth after the file's unit and up axis are applied. */
  boundsMeters: Vector3;
  /** Distinct, with finite durations. */
  timelines: AnimationTimeline[];
}

/** Loads USDZ files outside an AR session. */
export interface ModelInspector {
  /** False where RealityKit is absent; both calls then reject with 'unsupportedDevice'. */
  isSupported: boolean;
  /** Rejects with 'unreadableModel'. */
  inspectModel(modelUri: string): Promise<ModelInspection>;
  /** Writes a square PNG. */
  writeThumbnail(modelUri: string, outputUri: string): Promise<void>;
}
