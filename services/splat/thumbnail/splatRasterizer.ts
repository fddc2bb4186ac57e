/** Draws splats on the CPU, for where there is no GL context: thumbnails and benchmarks. */
import type { Matrix4 } from '@/types/geometry';
import type { SplatScene } from '@/types/splat';

import {
  COLOR_BYTE_OFFSET,
  getFloatView,
  ROTATION_BYTE_OFFSET,
  ROW_BYTE_LENGTH,
  ROW_WORD_LENGTH,
  SCALE_WORD_OFFSET,
} from '../splatRows';
import type { TimeSlicer } from '../timeSlicer';

/** The low-pass filter of 3D Gaussian Splatting, in square pixels. */
const DILATION_VARIANCE = 0.3;
const CUTOFF_SIGMAS = 2.5;
/** A pixel this opaque hides whatever lies behind it. */
const SATURATED_ALPHA = 0.995;
/** Splats differ in size by orders of magnitude, so a batch is measured in pixels. */
const BATCH_PIXEL_COUNT = 20_000;
/** Projecting a splat takes about as long as blending this many pixels. */
const PROJECTION_COST_PIXELS = 16;

export interface RasterView {
  /** An affine map from file coordinates to pixels, with X right and Y down. */
  pixelMatrix: Matrix4;
  /** The image's width and height. */
  sizePixels: number;
}

/** A projected Gaussian: its mean and covariance in pixels. */
interface ProjectedSplat {
  centerX: number;
  centerY: number;
  varianceX: number;
  varianceY: number;
  covariance: number;
}

/** Blends the splats of `order`, which is farthest first, into premultiplied RGBA from 0 to 1. */
export async function rasterizeSplats(
  scene: SplatScene,
  order: Uint32Array,
  view: RasterView,
  slicer: TimeSlicer,
): Promise<Float32Array> {
  const pixels = new Float32Array(view.sizePixels * view.sizePixels * 4);
  const floats = getFloatView(scene.rows);
  let remainingCount = order.length;

  // Nearest first, so that saturated pixels can be skipped.
  function blendBatch(): void {
    let pixelCount = 0;
    while (remainingCount > 0 && pixelCount < BATCH_PIXEL_COUNT) {
      remainingCount -= 1;
      const splatIndex = order[remainingCount];
      const footprint = projectSplat(scene, floats, splatIndex, view.pixelMatrix);
      const colorOffset = splatIndex * ROW_BYTE_LENGTH + COLOR_BYTE_OFFSET;
      pixelCount += PROJECTION_COST_PIXELS;
      pixelCount += blendFootprint(pixels, view.sizePixels, footprint, scene.rows, colorOffset);
    }
  }

  while (remainingCount > 0) {
    await slicer.yieldIfDue();
    blendBatch();
  }
  return pixels;
}

function projectSplat(
  { rows, scaleEncoding }: SplatScene,
  floats: Float32Array,
  splatIndex: number,
  matrix: Matrix4,
): ProjectedSplat {
  const wordOffset = splatIndex * ROW_WORD_LENGTH;
  const rotation = decodeRotation(rows, splatIndex * ROW_BYTE_LENGTH + ROTATION_BYTE_OFFSET);
  let varianceX = DILATION_VARIANCE;
  let varianceY = DILATION_VARIANCE;
  let covariance = 0;
  for (let axis = 0; axis < 3; axis += 1) {
    const encodedScale = floats[wordOffset + SCALE_WORD_OFFSET + axis];
    const scale = scaleEncoding === 'logarithmic' ? Math.exp(encodedScale) : encodedScale;
    const axisX = scale * rotation[axis * 3];
    const axisY = scale * rotation[axis * 3 + 1];
    const axisZ = scale * rotation[axis * 3 + 2];
    const projectedX = matrix[0] * axisX + matrix[4] * axisY + matrix[8] * axisZ;
    const projectedY = matrix[1] * axisX + matrix[5] * axisY + matrix[9] * axisZ;
    varianceX += projectedX * projectedX;
    varianceY += projectedY * projectedY;
    covariance += projectedX * projectedY;
  }
  const x = floats[wordOffset];
  const y = floats[wordOffset + 1];
  const z = floats[wordOffset + 2];
  const centerX = matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12];
  const centerY = matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13];
  return { centerX, centerY, varianceX, varianceY, covariance };
}

/** Returns a column-major 3x3 matrix. A zero quaternion gives the identity. */
function decodeRotation(rows: Uint8Array, byteOffset: number): number[] {
  const w = rows[byteOffset] - 128;
  const x = rows[byteOffset + 1] - 128;
  const y = rows[byteOffset + 2] - 128;
  const z = rows[byteOffset + 3] - 128;
  const factor = 2 / (w * w + x * x + y * y + z * z || 1);
  // prettier-ignore
  return [
    1 - factor * (y * y + z * z), factor * (x * y + w * z), factor * (x * z - w * y),
    factor * (x * y - w * z), 1 - factor * (x * x + z * z), factor * (y * z + w * x),
    factor * (x * z + w * y), factor * (y * z - w * x), 1 - factor * (x * x + y * y),
  ];
}

/** Blends one splat behind `pixels`, and returns the number of pixels that it visited. */
function blendFootprint(
  pixels: Float32Array,
  sizePixels: number,
  { centerX, centerY, varianceX, varianceY, covariance }: ProjectedSplat,
  rows: Uint8Array,
  colorOffset: number,
): number {
  const { exp, max, min, round, sqrt } = Math;
  const radiusX = CUTOFF_SIGMAS * sqrt(varianceX);
  const radiusY = CUTOFF_SIGMAS * sqrt(varianceY);
  const left = max(round(centerX - radiusX), 0);
  const right = min(round(centerX + radiusX), sizePixels);
  const top = max(round(centerY - radiusY), 0);
  const bottom = min(round(centerY + radiusY), sizePixels);
  const determinant = varianceX * varianceY - covariance * covariance;
  const isVisible = left < right && top < bottom && determinant > 0;
  if (!isVisible) return 0;

  const red = rows[colorOffset] / 255;
  const green = rows[colorOffset + 1] / 255;
  const blue = rows[colorOffset + 2] / 255;
  const opacity = rows[colorOffset + 3] / 255;
  for (let row = top; row < bottom; row += 1) {
    const dy = row + 0.5 - centerY;
    for (let column = left; column < right; column += 1) {
      const offset = (row * sizePixels + column) * 4;
      const alpha = pixels[offset + 3];
      if (alpha > SATURATED_ALPHA) continue;
      const dx = column + 0.5 - centerX;
      const squaredSigmas =
        (varianceY * dx * dx - 2 * covariance * dx * dy + varianceX * dy * dy) / determinant;
      if (squaredSigmas > CUTOFF_SIGMAS * CUTOFF_SIGMAS) continue;
      const weight = (1 - alpha) * opacity * exp(-squaredSigmas / 2);
      pixels[offset] += weight * red;
      pixels[offset + 1] += weight * green;
      pixels[offset + 2] += weight * blue;
      pixels[offset + 3] = alpha + weight;
    }
  }
  return (right - left) * (bottom - top);
}
