import type { Matrix4, Vector3 } from './geometry';

export interface PlacedItem {
  id: string;
  modelId: string;
  /** The rigid world pose on the surface, without `rotationY`, `scale` or `heightOffset`. */
  transform: Matrix4;
  /** The pose of the item's anchor in the stored world map, or null if it has none there. */
  anchorTransform: Matrix4 | null;
  scale: number;
  /** Meters along world +Y. */
  heightOffset: number;
  /** Radians, counterclockwise seen from above. */
  rotationY: number;
  activeClip: string | null;
  loop: boolean;
  isClipPaused: boolean;
  isLocked: boolean;
}

export type ItemPlayback = Pick<PlacedItem, 'activeClip' | 'loop' | 'isClipPaused'>;

/** A detected plane. A vertical one is treated as a wall. */
export interface Surface {
  alignment: 'horizontal' | 'vertical';
  /** The plane's convex outline in world space. */
  boundary: Vector3[];
}

/** Paths are relative to the data directory, and times are ISO 8601. */
export interface Space {
  id: string;
  name: string;
  worldMapPath: string;
  thumbnailPath: string;
  items: PlacedItem[];
  surfaces: Surface[];
  createdAt: string;
  updatedAt: string;
  lastOpenedAt: string | null;
}

/** Both URIs name temporary files. */
export interface StagedScanFiles {
  worldMapUri: string;
  thumbnailUri: string;
}

/** A scan that is not stored yet. */
export interface StagedScan extends StagedScanFiles {
  surfaces: Surface[];
}

/** The unsaved edits of one AR session or floor plan, kept in case the app is killed. */
export interface Draft {
  id: string;
  editor: 'ar' | 'floorPlan';
  /** The Space that the edits started from. It may have been deleted since. */
  spaceId: string | null;
  items: PlacedItem[];
  /** Both are null until the room has been mapped, and for a floor plan's draft. */
  worldMapPath: string | null;
  thumbnailPath: string | null;
  createdAt: string;
  updatedAt: string;
}
