import type { Matrix4, Vector3 } from './geometry';
import type { SplatOrientation } from './model';
import type { Unsubscribe } from './subscription';

/** Whether a row holds its standard deviations as they are or as natural logarithms. */
export type ScaleEncoding = 'linear' | 'logarithmic';

/**
 * Receives valid splats in the layout of services/splat/splatRows.ts, 4-byte aligned, and the
 * fraction of the file read so far. The source may overwrite `rows` once the promise resolves.
 */
export type RowConsumer = (rows: Uint8Array, progress: number) => Promise<void>;

/** A splat file whose header has been validated against its size. */
export interface SplatSource {
  /** Includes the invalid rows, which `readRows` drops. */
  declaredCount: number;
  scaleEncoding: ScaleEncoding;
  /** Streams the file in chunks. Each call starts from the first row. */
  readRows(consumeRows: RowConsumer): Promise<void>;
}

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

export type PositionColumns = [x: Float32Array, y: Float32Array, z: Float32Array];

/** Splats in memory, in file coordinates. */
export interface SplatScene {
  splatCount: number;
  scaleEncoding: ScaleEncoding;
  /** `splatCount` rows, zero-padded to a multiple of SPLATS_PER_TEXTURE_ROW. */
  rows: Uint8Array;
  positions: PositionColumns;
  /** The 1st to 99th percentile of the positions on each axis. */
  bounds: Bounds;
  /** What a view frames: `bounds`, or their dense core if the scan includes a distant backdrop. */
  subjectBounds: Bounds;
}

export interface SplatPreset {
  /** Stored in the settings as `lastPresetId`. */
  id: string;
  label: string;
  /** Meters per file unit, or null for whatever fits the scene on a table. */
  scaleFactor: number | null;
}

/** The user's choices that both viewing modes apply. */
export interface SplatPresentation {
  preset: SplatPreset;
  orientation: SplatOrientation;
}

/** Everything that a frame depends on, apart from the splats and their order. */
export interface SplatView {
  /** From file coordinates to view space. */
  modelViewMatrix: Matrix4;
  projectionMatrix: Matrix4;
  /** Hides the backdrop and the stray splats around the subject. */
  isCropped: boolean;
}

export interface SplatViewSource {
  /** Null while nothing is to be drawn. */
  getView(): SplatView | null;
  subscribe(listener: () => void): Unsubscribe;
}
