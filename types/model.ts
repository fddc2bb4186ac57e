import type { CatalogEntry } from './catalog';
import type { Vector3 } from './geometry';

export type ModelSource = 'builtin' | 'imported' | 'captured';
export type ModelKind = 'usdz' | 'splat';

/** An animation as the file exposes it. Most USDZ files expose exactly one. */
export interface AnimationTimeline {
  /** The resource name that RealityKit reports, or null for the file's main timeline. */
  name: string | null;
  durationSeconds: number;
}

/** A named time range of one timeline. Names are unique within a model. */
export interface AnimationClip {
  name: string;
  timelineName: string | null;
  startSeconds: number;
  endSeconds: number;
}

/** The orientation of a splat scene, applied after the Y-down to Y-up correction. */
export interface SplatOrientation {
  /** Quarter turns about X, 0-3. "Flip Y-Z" adds one. */
  flipCount: number;
  /** Quarter turns about the vertical axis, 0-3. "Rotate 90°" adds one. */
  rotationCount: number;
}

export interface SplatMetadata {
  /** The GPU-ready rows, relative to the data directory. */
  cachePath: string;
  /** Valid splats in the original file. */
  splatCount: number;
  /** Splats in the cache: `splatCount` capped at MAX_RENDERED_SPLAT_COUNT. */
  renderedSplatCount: number;
  /** Center of the percentile bounds, in file coordinates. */
  center: Vector3;
}

/** A model that the user imported or captured. Paths are relative to the data directory. */
export interface UserModel {
  id: string;
  source: Exclude<ModelSource, 'builtin'>;
  kind: ModelKind;
  name: string;
  filePath: string;
  /** Null when the system could not render a thumbnail. */
  thumbnailPath: string | null;
  /** Width, height and depth as the file declares them, before `unitScale`. */
  boundsMeters: Vector3;
  /** The user's size correction; 1 when there is none. */
  unitScale: number;
  timelines: AnimationTimeline[];
  clips: AnimationClip[];
  /** Null unless `kind` is 'splat'. */
  splat: SplatMetadata | null;
  fileSizeBytes: number;
  /** ISO 8601. */
  createdAt: string;
}

export interface BuiltInModel extends CatalogEntry {
  source: 'builtin';
  unitScale: 1;
}

export type Model = BuiltInModel | UserModel;
