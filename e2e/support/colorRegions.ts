import type { Page } from '@playwright/test';
import { decode } from 'jpeg-js';

import type { Vector3 } from '@/types/geometry';

const CHANNEL_TOLERANCE = 70;

/** The pixels of one color: their count, mean position and standard deviations. */
export interface ColorRegion {
  pixelCount: number;
  x: number;
  y: number;
  deviationX: number;
  deviationY: number;
  /** From -1 to 1. Positive runs from the top left to the bottom right. */
  correlation: number;
}

/** `color` is sRGB from 0 to 1. */
export function findColorRegion(jpegBytes: Uint8Array, color: Vector3): ColorRegion {
  const { data, width, height } = decode(jpegBytes);
  const points: [number, number][] = [];
  for (let index = 0; index < width * height; index += 1) {
    const isMatch = color.every(
      (value, channel) => Math.abs(data[index * 4 + channel] - 255 * value) < CHANNEL_TOLERANCE,
    );
    if (isMatch) points.push([index % width, Math.floor(index / width)]);
  }
  const computeMean = (getValue: (x: number, y: number) => number) =>
    points.reduce((sum, point) => sum + getValue(...point), 0) / points.length;
  const meanX = computeMean((x) => x);
  const meanY = computeMean((_, y) => y);
  const deviationX = Math.sqrt(computeMean((x) => (x - meanX) ** 2));
  const deviationY = Math.sqrt(computeMean((_, y) => (y - meanY) ** 2));
  const correlation = computeMean((x, y) => (x - meanX) * (y - meanY)) / (deviationX * deviationY);
  return { pixelCount: points.length, x: meanX, y: meanY, deviationX, deviationY, correlation };
}

export async function findScreenRegion(page: Page, color: Vector3): Promise<ColorRegion> {
  return findColorRegion(await page.screenshot({ type: 'jpeg', quality: 100 }), color);
}
