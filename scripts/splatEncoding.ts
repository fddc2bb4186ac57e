import {
  COLOR_BYTE_OFFSET,
  countRows,
  getClampedView,
  getFloatView,
  ROTATION_BYTE_OFFSET,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
} from '@/services/splat/splatRows';
import type { Vector3 } from '@/types/geometry';
import type { SplatSource } from '@/types/splat';

/** One splat in file coordinates, where Y points down. */
export interface Gaussian {
  position: Vector3;
  /** Standard deviations. */
  scale: Vector3;
  /** A unit quaternion. */
  rotation: [w: number, x: number, y: number, z: number];
  /** sRGB from 0 to 1. */
  color: Vector3;
  opacity: number;
}

export function encodeDotSplat(gaussians: Gaussian[]): Uint8Array {
  const rows = new Uint8Array(gaussians.length * ROW_BYTE_LENGTH);
  const floats = getFloatView(rows);
  const bytes = getClampedView(rows);
  gaussians.forEach(({ position, scale, rotation, color, opacity }, index) => {
    const colorBytes = [...color, opacity].map((channel) => channel * 255);
    const rotationBytes = rotation.map((component) => component * 128 + 128);
    floats.set([...position, ...scale], index * ROW_WORD_LENGTH);
    bytes.set(colorBytes, index * ROW_BYTE_LENGTH + COLOR_BYTE_OFFSET);
    bytes.set(rotationBytes, index * ROW_BYTE_LENGTH + ROTATION_BYTE_OFFSET);
  });
  return rows;
}

/** Serves the result of encodeDotSplat without a file. */
export function createRowSource(rows: Uint8Array): SplatSource {
  return {
    declaredCount: countRows(rows),
    scaleEncoding: 'linear',
    readRows: (consumeRows) => consumeRows(rows, 1),
  };
}

/** The vertex properties of a standard splat PLY, by name. */
export function getPlyValues({
  position,
  scale,
  rotation,
  color,
  opacity,
}: Gaussian): Record<string, number> {
  const [x, y, z] = position;
  const values: Record<string, number> = { x, y, z, opacity: Math.log(opacity / (1 - opacity)) };
  for (const [index, channel] of color.entries())
    values[`f_dc_${index}`] = (channel - 0.5) * 2 * Math.sqrt(Math.PI);
  for (const [index, sigma] of scale.entries()) values[`scale_${index}`] = Math.log(sigma);
  for (const [index, component] of rotation.entries()) values[`rot_${index}`] = component;
  return values;
}
