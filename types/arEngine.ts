import type { Matrix4, Ray, Vector3 } from './geometry';
import type { AnimationClip } from './model';
import type { Surface } from './space';
import type { Unsubscribe } from './subscription';
import type { MappingStatus, RelocalizationState, TrackingStatus } from './tracking';

export interface ArCapabilities {
  isSupported: boolean;
}

export interface HitTestResult {
  /** The world position on the nearest detected horizontal surface. */
  position: Vector3;
}

/** Applied to a child of the item's pose: scale, then rotationY, then heightOffset along +Y. */
export interface ItemAdjustments {
  scale: number;
  /** Meters. */
  heightOffset: number;
  /** Radians, counterclockwise seen from above. */
  rotationY: number;
}

export interface PlaceOptions extends ItemAdjustments {
  itemId: string;
  unitScale: number;
  /** The clips that `playClip` can name for this item. */
  clips: AnimationClip[];
  hasPopInAnimation: boolean;
}

/** Omitted fields keep their values. */
export type ItemUpdate = Partial<ItemAdjustments & { transform: Matrix4 }>;

export interface PreviewModel {
  modelUri: string;
  unitScale: number;
}

/** World poses of item anchors, by item id. */
export type ItemPoses = Partial<Record<string, Matrix4>>;

export interface CameraMatrices {
  viewMatrix: Matrix4;
  /** For the AR view's size, with OpenGL's clip-space depth range of -1 to 1. */
  projectionMatrix: Matrix4;
}

export interface MeasurementLine {
  start: Vector3;
  end: Vector3;
}

export interface PhotoOptions {
  /** Downscales the photo so that its longer side is at most this. */
  maxDimensionPixels?: number;
  /** A PNG with transparency that is stretched over the photo. */
  overlayUri?: string;
}

export interface SessionFailure {
  isCameraUnauthorized: boolean;
  message: string;
}

export interface ArEngineEvents {
  /** The first horizontal surface since `start` or `loadWorldMap`. */
  planeFound(): void;
  mappingStatus(status: MappingStatus): void;
  trackingStatus(status: TrackingStatus): void;
  /**
   * An attempt begins with `loadWorldMap` and when an interruption ends. 'failed' is its timeout;
   * 'relocalized' can still follow until `start` or `stopSession` is called.
   */
  relocState(state: Exclude<RelocalizationState, 'notStarted'>): void;
  /** True when the app enters the background or a call takes the camera, false when that ends. */
  interrupted(isInterrupted: boolean): void;
  /** The session has stopped; only `start` runs it again. */
  sessionFailed(failure: SessionFailure): void;
  /** Once per frame while `setCameraEventsEnabled(true)` is in effect. */
  cameraPose(matrices: CameraMatrices): void;
  /** A clip that does not loop reached its end. */
  clipFinished(itemId: string): void;
}

/**
 * The AR session. Screen coordinates are points in the mounted ArView. Calls take effect in call
 * order, also while a model is loading. A call that names an unknown item id does nothing.
 * Rejections are AppErrors where an AppErrorCode fits.
 */
export interface ArEngine {
  getCapabilities(): ArCapabilities;
  addListener<Name extends keyof ArEngineEvents>(
    eventName: Name,
    listener: ArEngineEvents[Name],
  ): Unsubscribe;

  /**
   * Runs the session from a new world origin with an empty scene, whether or not the ArView has
   * mounted yet. Rejects with 'unsupportedDevice' where there is no AR support.
   */
  start(): Promise<void>;
  /** Stops the camera and releases the scene and the model cache. */
  stopSession(): Promise<void>;
  /** After `start`: empties the scene and relocalizes against the map. */
  loadWorldMap(worldMapUri: string): Promise<void>;
  /** Restarts the timeout of the current attempt without resetting tracking. */
  retryRelocalization(): void;
  /** Writes the map with the anchors of `itemIds` only, and returns their poses in that map. */
  getWorldMap(outputUri: string, itemIds: string[]): Promise<ItemPoses>;

  hitTest(x: number, y: number): Promise<HitTestResult | null>;
  findItemAtPoint(x: number, y: number): Promise<string | null>;
  getScreenRay(x: number, y: number): Promise<Ray | null>;
  getCameraPosition(): Promise<Vector3>;
  setCameraEventsEnabled(isEnabled: boolean): Promise<void>;
  /** The detected horizontal surfaces and walls. */
  getSurfaces(): Promise<Surface[]>;
  /** Includes anchors that a world map restored and that have no model yet. */
  getItemPoses(): Promise<ItemPoses>;

  /**
   * Anchors an item at `pose`, replacing any item or anchor with the same id, and resolves when
   * its model has loaded. Rejects with 'unreadableModel'; the anchor then stays, without a model.
   */
  place(modelUri: string, pose: Matrix4, options: PlaceOptions): Promise<void>;
  /** A `transform` moves the model but not its anchor; `commitItemPose` ends the move. */
  update(itemId: string, itemUpdate: ItemUpdate): Promise<void>;
  /** Replaces the item's anchor with one at `pose`, and moves the model there. */
  commitItemPose(itemId: string, pose: Matrix4): Promise<void>;
  removeItem(itemId: string): Promise<void>;
  /** Outlines one item, or none. */
  select(itemId: string | null): Promise<void>;

  /**
   * Shows a translucent model on the surface at the view's center, with +Z towards the camera.
   * Rejects with 'unreadableModel'.
   */
  setPreviewModel(previewModel: PreviewModel | null): Promise<void>;
  /** Shows the detected horizontal surfaces and a reticle at the view's center. On after `start`. */
  setSurfaceIndicatorVisible(isVisible: boolean): Promise<void>;
  setMeasurementLine(line: MeasurementLine | null): Promise<void>;

  /** Plays the clip from its start. */
  playClip(itemId: string, clipName: string, loop: boolean): Promise<void>;
  pauseClip(itemId: string): Promise<void>;
  resumeClip(itemId: string): Promise<void>;
  stopClip(itemId: string): Promise<void>;

  /** Writes a JPEG of the camera image and the models, without outline, ghost or indicators. */
  capturePhoto(outputUri: string, options?: PhotoOptions): Promise<void>;
  /** Records an MP4. Outline, ghost and indicators are hidden until `stopVideo`. */
  startVideo(outputUri: string, options: { hasAudio: boolean }): Promise<void>;
  /** Finishes the file. It also works after an interruption, a failure or `stopSession`. */
  stopVideo(): Promise<{ durationSeconds: number }>;
}
