import { MathUtils } from 'three';

import { TAU } from '../geometry';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../noise';
import type { Material, Rgb } from '../types';
import { mixColors, parseHexColor, scaleColor } from './color';

/** The grain runs along U. */
export function createWood(name: string, lightHex: string, darkHex: string): Material {
  const [light, dark] = [lightHex, darkHex].map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const ringPhase =
      34 * v + 3.2 * sampleNoise(u, v, [2, 6], 1) + 0.3 * sampleNoise(u, v, [7, 30], 2);
    const ring = MathUtils.euclideanModulo(ringPhase, 1) ** 2.5;
    const tone = sampleFractalNoise(u, v, [1, 9], 3);
    const pores = sampleNoise(u, v, [14, 240], 4);
    return mixColors(light, dark, 0.3 + 0.3 * ring + 0.42 * tone + 0.17 * pores);
  };
  return { name, color: { sizePixels: [448, 768], getPixel }, roughness: 0.5, tileSizeMeters: 0.8 };
}

export function createMarble(name: string, groundHex: string, veinHex: string): Material {
  const [ground, vein] = [groundHex, veinHex].map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const major = 1 - Math.abs(Math.sin(TAU * (u + v) + 3.4 * sampleFractalNoise(u, v, [4, 4], 1)));
    const minor =
      1 - Math.abs(Math.sin(TAU * (2 * u + v) + 6 * sampleFractalNoise(u, v, [5, 5], 9)));
    const cloud = 0.08 + 0.16 * sampleFractalNoise(u, v, [6, 6], 20);
    return mixColors(
      ground,
      vein,
      cloud + 0.5 * major ** 14 + 0.18 * major ** 2 + 0.25 * minor ** 18,
    );
  };
  return { name, color: { sizePixels: [640, 640], getPixel }, roughness: 0.3, tileSizeMeters: 1.1 };
}

export function createTerrazzo(name: string, groundHex: string, chipHexColors: string[]): Material {
  const ground = parseHexColor(groundHex);
  const chipColors = chipHexColors.map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb =>
    [44, 13].reduce((color, cellCount) => {
      const { borderDistance, cellValue } = sampleVoronoi(u, v, cellCount);
      const chipColor = chipColors[Math.floor(cellValue * chipColors.length)];
      return mixColors(color, chipColor, 30 * (borderDistance - 0.42));
    }, ground);
  return { name, color: { sizePixels: [448, 448], getPixel }, roughness: 0.4, tileSizeMeters: 0.4 };
}

/** Cane webbing. The holes are opaque, so it suits panels with a backing. */
export function createCane(name: string, strandHex: string, holeHex: string): Material {
  const [strand, hole] = [strandHex, holeHex].map(parseHexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const x = Math.abs(((u * 8) % 1) - 0.5);
    const y = Math.abs(((v * 8) % 1) - 0.5);
    const octagonDistance = Math.max(x, y, (x + y) * Math.SQRT1_2);
    const brightness =
      (Math.abs(x + y - 0.5) < 0.08 ? 1.04 : 0.95) + 0.06 * sampleNoise(u, v, [4, 32]);
    return mixColors(hole, scaleColor(strand, brightness), 25 * (octagonDistance - 0.25));
  };
  return {
    name,
    color: { sizePixels: [256, 256], getPixel },
    roughness: 0.65,
    tileSizeMeters: 0.17,
  };
}

/** A speckled ceramic glaze. */
export function createGlaze(name: string, hexColor: string, roughness: number): Material {
  const color = parseHexColor(hexColor);
  const getPixel = (u: number, v: number): Rgb => {
    const speckle = MathUtils.smoothstep(sampleNoise(u, v, [80, 80]), 0.82, 1);
    return scaleColor(color, 1 + 0.045 * sampleFractalNoise(u, v, [8, 2]) - 0.3 * speckle);
  };
  return { name, color: { sizePixels: [192, 192], getPixel }, roughness, tileSizeMeters: 0.2 };
}
