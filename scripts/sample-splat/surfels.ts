/** Covers parametric surfaces with flat Gaussians. Lengths are in meters, and Y is up. */
import { Color, Vector3 } from 'three';

/** Neighbors this wide, in units of their spacing, overlap into an opaque surface. */
const SIGMA_PER_SPACING = 0.62;
const LENGTH_SEGMENT_COUNT = 16;

const FULL_TURN = 2 * Math.PI;

export interface Surfel {
  position: Vector3;
  /** Each is one standard deviation long. Their cross product points out of the surface. */
  tangent: Vector3;
  bitangent: Vector3;
  albedo: Color;
}

/** Both parameters run from 0 to 1. */
export type SurfaceFunction = (u: number, v: number) => Vector3;
export type Albedo = string | ((position: Vector3, u: number, v: number) => Color);

export function mixColors(first: string | Color, second: string, fraction: number): Color {
  return new Color(first).lerp(new Color(second), Math.min(Math.max(fraction, 0), 1));
}

function countSteps(getPoint: (parameter: number) => Vector3, spacing: number): number {
  let length = 0;
  for (let index = 0; index < LENGTH_SEGMENT_COUNT; index += 1) {
    const start = getPoint(index / LENGTH_SEGMENT_COUNT);
    length += start.distanceTo(getPoint((index + 1) / LENGTH_SEGMENT_COUNT));
  }
  return Math.max(Math.round(length / spacing), 1);
}

export function sampleSurface(
  getPoint: SurfaceFunction,
  albedo: Albedo,
  spacing: number,
): Surfel[] {
  const surfels: Surfel[] = [];
  const vStep = 1 / countSteps((v) => getPoint(0.5, v), spacing);
  for (let v = vStep / 2; v < 1; v += vStep) {
    const uStep = 1 / countSteps((u) => getPoint(u, v), spacing);
    for (let u = uStep / 2; u < 1; u += uStep) {
      const position = getPoint(u, v);
      const uChord = getPoint(u + uStep / 2, v).sub(getPoint(u - uStep / 2, v));
      const vChord = getPoint(u, v + vStep / 2).sub(getPoint(u, v - vStep / 2));
      surfels.push({
        position,
        tangent: uChord.multiplyScalar(SIGMA_PER_SPACING),
        bitangent: vChord.multiplyScalar(SIGMA_PER_SPACING),
        albedo: typeof albedo === 'string' ? new Color(albedo) : albedo(position, u, v),
      });
    }
  }
  return surfels;
}

/** Returns copies that are rotated by `yaw` radians about +Y, then moved by `offset`. */
export function transformSurfels(surfels: Surfel[], yaw: number, offset = new Vector3()): Surfel[] {
  const rotateVector = (vector: Vector3): Vector3 =>
    vector.clone().applyAxisAngle(new Vector3(0, 1, 0), yaw);
  return surfels.map(({ position, tangent, bitangent, albedo }) => ({
    position: rotateVector(position).add(offset),
    tangent: rotateVector(tangent),
    bitangent: rotateVector(bitangent),
    albedo,
  }));
}

/** Repeats a +Z side on all four sides of the Y axis. */
export function repeatOnFourSides(side: Surfel[]): Surfel[] {
  return [0, 1, 2, 3].flatMap((index) => transformSurfels(side, (index * FULL_TURN) / 4));
}

/** A square block around the Y axis, without an underside. */
export function sampleBlock(
  width: number,
  [bottom, top]: [number, number],
  albedo: Albedo,
  spacing: number,
): Surfel[] {
  const getSidePoint: SurfaceFunction = (u, v) =>
    new Vector3((u - 0.5) * width, bottom + v * (top - bottom), width / 2);
  const getTopPoint: SurfaceFunction = (u, v) =>
    new Vector3((u - 0.5) * width, top, (0.5 - v) * width);
  return [
    ...repeatOnFourSides(sampleSurface(getSidePoint, albedo, spacing)),
    ...sampleSurface(getTopPoint, albedo, spacing),
  ];
}

/** `getCenter` must not run parallel to Z. */
export function sampleTube(
  getCenter: (parameter: number) => Vector3,
  [startRadius, endRadius]: [number, number],
  albedo: Albedo,
  spacing: number,
): Surfel[] {
  const getPoint: SurfaceFunction = (u, v) => {
    const direction = getCenter(v + 0.001)
      .sub(getCenter(v))
      .normalize();
    const offset = new Vector3(0, 0, 1).cross(direction).applyAxisAngle(direction, u * FULL_TURN);
    return getCenter(v).add(offset.setLength(startRadius + v * (endRadius - startRadius)));
  };
  return sampleSurface(getPoint, albedo, spacing);
}

export function sampleRod(
  start: Vector3,
  end: Vector3,
  radius: number,
  albedo: Albedo,
  spacing: number,
): Surfel[] {
  return sampleTube((v) => start.clone().lerp(end, v), [radius, radius], albedo, spacing);
}

/** The point at `radius` from the Y axis, `turnFraction` of a turn from +Z towards +X. */
export function getPolarPoint(turnFraction: number, radius: number, height: number): Vector3 {
  return new Vector3().setFromCylindricalCoords(radius, turnFraction * FULL_TURN, height);
}
