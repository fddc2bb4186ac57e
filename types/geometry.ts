/** A point or direction in meters. World space is right-handed with +Y up. */
export type Vector3 = [x: number, y: number, z: number];

/** A 4x4 matrix as 16 numbers in column-major order, with the translation at indices 12-14. */
export type Matrix4 = number[];

/** A world position projected onto the horizontal plane, in meters. */
export type PlanPoint = [x: number, z: number];

/** A position in a view, in points from its top-left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface Ray {
  origin: Vector3;
  /** Unit length. */
  direction: Vector3;
}
