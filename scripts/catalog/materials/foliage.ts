import { MathUtils } from 'three';

import { sampleFractalNoise } from '../noise';
import type { Material, Rgb } from '../types';
import { mixColors, parseHexColor, scaleColor } from './color';

/** Covers one leaf: U runs across the blade and V from base to tip. */
export function createVeinedLeaf(
  name: string,
  bladeHex: string,
  veinHex: string,
  veinSlope = 2.2,
): Material {
  const [blade, vein] = [bladeHex, veinHex].map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const midribDistance = Math.abs(u - 0.5);
    const midrib = 1 - MathUtils.smoothstep(midribDistance, 0.004, 0.028 - 0.018 * v);
    const lateralDistance = Math.abs(
      Math.sin(Math.PI * (6 * v - veinSlope * midribDistance ** 0.8)),
    );
    const lateral = (0.65 - midribDistance) * (1 - MathUtils.smoothstep(lateralDistance, 0, 0.17));
    const brightness = 0.9 + 0.14 * lateralDistance + 0.16 * sampleFractalNoise(u, v, [5, 5]);
    return mixColors(scaleColor(blade, brightness), vein, Math.max(midrib, lateral));
  };
  return { name, color: { sizePixels: [192, 256], getPixel }, roughness: 0.45 };
}

/** Covers one leaf with wavy cross bands and a contrasting margin. */
export function createBandedLeaf(
  name: string,
  bladeHex: string,
  bandHex: string,
  marginHex: string,
): Material {
  const [blade, band, margin] = [bladeHex, bandHex, marginHex].map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const warpedV = v + 0.018 * sampleFractalNoise(u, v, [7, 12]);
    const banded = mixColors(blade, band, 0.3 + 2 * sampleFractalNoise(u, warpedV, [1, 40], 5));
    return mixColors(banded, margin, 40 * (Math.abs(u - 0.5) - 0.4));
  };
  return { name, color: { sizePixels: [96, 512], getPixel }, roughness: 0.45 };
}
