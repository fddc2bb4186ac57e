import type { Vector3 } from './geometry';
import type { AnimationClip, ModelKind } from './model';

export type ModelCategory =
  | 'sofas'
  | 'chairs'
  | 'tables'
  | 'storage'
  | 'beds'
  | 'lamps'
  | 'rugs'
  | 'plants'
  | 'figures'
  | 'scenes';

/** The value of an imported asset file. */
export type AssetModule = number;

/** A built-in model. Its pivot is the bottom center of its bounds and its front faces +Z. */
export interface CatalogEntry {
  /** A fixed UUID: stored Spaces refer to it, so it never changes. */
  id: string;
  kind: ModelKind;
  name: string;
  category: ModelCategory;
  /** The materials in the user's words, such as "Walnut, teal wool". */
  description: string;
  /** Width, height and depth. */
  boundsMeters: Vector3;
  fileSizeBytes: number;
  clips: AnimationClip[];
  modelAsset: AssetModule;
  /** A square three-quarter view on a transparent background. */
  thumbnailAsset: AssetModule;
  /** An orthographic view from above, cropped to the bounds, with +X right and +Z down. */
  topViewAsset: AssetModule | null;
}
