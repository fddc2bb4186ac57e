import type { Vector3 } from './geometry';
import type { AnimationTimeline, SplatMetadata } from './model';

export type ModelFileExtension = 'usdz' | 'ply' | 'splat';

/** A validated model that is not stored yet: its URIs name temporary files. */
export interface StagedModel {
  fileUri: string;
  extension: ModelFileExtension;
  fileSizeBytes: number;
  /** A PNG. */
  thumbnailUri: string | null;
  boundsMeters: Vector3;
  timelines: AnimationTimeline[];
  /** Null for a USDZ. */
  splat: (Omit<SplatMetadata, 'cachePath'> & { cacheUri: string }) | null;
}

/**
 * The input of a staging function. One that rejects deletes the temporary files that it created,
 * and leaves `fileUri` to its caller.
 */
export interface StagingRequest {
  fileUri: string;
  extension: ModelFileExtension;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
  /** Aborting rejects with 'cancelled'. */
  signal: AbortSignal;
}
