import type { BufferGeometry } from 'three';

import type { ModelCategory } from '@/types/catalog';

export type Point2 = [number, number];
export type Point3 = [x: number, y: number, z: number];

/** Channels from 0 to 255. */
export type Rgb = [red: number, green: number, blue: number];

/** A procedural image. `u` and `v` run from 0 to 1, with `v` pointing up. */
export interface Texture {
  sizePixels: [width: number, height: number];
  getPixel: (u: number, v: number) => Rgb;
}

export interface Material {
  /** A USD identifier, unique within a model. */
  name: string;
  /** An sRGB hex string or a texture. */
  color: string | Texture;
  roughness: number;
  metallic?: number;
  emissiveColor?: string;
  normalMap?: Texture;
  /** The size of one texture repeat. Without it, UVs are written unscaled. */
  tileSizeMeters?: number;
}

/** Applied in the order scale, rotation, position. */
export interface Transform {
  position?: Point3;
  /** Degrees about X, Y and Z, applied in the order Z, X, Y. */
  rotation?: Point3;
  scale?: Point3;
}

/** An indexed triangle mesh with positions, normals and UVs. Lengths are in meters. */
export interface Part {
  geometry: BufferGeometry;
  material: Material;
  /** The joint that moves this part. Required in a model with a rig. */
  jointName?: string;
}

export type PartTree = Part | PartTree[];

export interface Joint {
  name: string;
  parentName: string | null;
  /** The rest position in model space. */
  position: Point3;
}

/** Offsets from the rest pose, by joint name. Omitted joints stay at rest. */
export type Pose = Record<string, Omit<Transform, 'scale'> | undefined>;

export interface ClipDefinition {
  name: string;
  durationSeconds: number;
  /** `progress` runs from 0 to 1. Both ends must give the same pose, so that the clip loops. */
  getPose: (progress: number) => Pose;
}

export interface Rig {
  /** Parents precede their children. */
  joints: Joint[];
  clips: ClipDefinition[];
}

export interface ModelDefinition {
  /** Stored Spaces refer to this UUID, so it never changes. */
  id: string;
  slug: string;
  name: string;
  category: ModelCategory;
  description: string;
  /** Y is up and the front faces +Z. The build moves the pivot to the bottom center. */
  createParts: () => PartTree;
  rig?: Rig;
}

/** A model whose origin is the bottom center of its bounds. */
export interface AssembledModel {
  parts: Part[];
  boundsMeters: Point3;
  rig?: Rig;
}
