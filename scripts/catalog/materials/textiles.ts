import { Vector3 } from 'three';

import { TAU } from '../geometry';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../noise';
import type { Material, Texture } from '../types';
import { mixColors, parseHexColor, scaleColor } from './color';

type ScalarField = (u: number, v: number) => number;

const COLOR_MAP_SIZE = 256;
const NORMAL_MAP_SIZE = 192;
const THREAD_COUNT = 48;

function createNormalMap(getHeight: ScalarField, strength: number): Texture {
  const step = 1 / NORMAL_MAP_SIZE;
  return {
    sizePixels: [NORMAL_MAP_SIZE, NORMAL_MAP_SIZE],
    getPixel: (u, v) => {
      const height = getHeight(u, v);
      return new Vector3(
        height - getHeight(u + step, v),
        height - getHeight(u, v + step),
        1 / strength,
      )
        .normalize()
        .addScalar(1)
        .multiplyScalar(127.5)
        .toArray();
    },
  };
}

function createColorMap(hexColor: string, getBrightness: ScalarField): Texture {
  const color = parseHexColor(hexColor);
  return {
    sizePixels: [COLOR_MAP_SIZE, COLOR_MAP_SIZE],
    getPixel: (u, v) => scaleColor(color, getBrightness(u, v)),
  };
}

/** Brightness variation along the warp and weft threads, from -1 to 1. */
function sampleThreads(u: number, v: number): number {
  return (
    0.36 * sampleNoise(u, v, [10, 96], 1) +
    0.36 * sampleNoise(u, v, [96, 10], 2) +
    0.28 * sampleNoise(u, v, [96, 96], 3)
  );
}

export function createWeave(name: string, hexColor: string, contrast = 0.2): Material {
  return {
    name,
    color: createColorMap(hexColor, (u, v) => 1 + contrast * sampleThreads(u, v)),
    normalMap: createNormalMap(
      (u, v) => Math.sin(TAU * THREAD_COUNT * u) * Math.sin(TAU * THREAD_COUNT * v),
      0.14,
    ),
    roughness: 0.92,
    tileSizeMeters: 0.2,
  };
}

export function createStripedWeave(name: string, groundHex: string, stripeHex: string): Material {
  const [ground, stripe] = [groundHex, stripeHex].map(parseHexColor);
  return {
    name,
    color: {
      sizePixels: [COLOR_MAP_SIZE, COLOR_MAP_SIZE],
      getPixel: (u, v) =>
        scaleColor(
          mixColors(ground, stripe, 8 * (Math.sin(TAU * 6 * u) - 0.6)),
          1 + 0.09 * sampleThreads(u, v),
        ),
    },
    roughness: 0.92,
    tileSizeMeters: 0.22,
  };
}

export function createBoucle(name: string, hexColor: string): Material {
  const getHeight: ScalarField = (u, v) => 1 - sampleVoronoi(u, v, 36).distance;
  return {
    name,
    color: createColorMap(hexColor, (u, v) => 0.89 + 0.17 * getHeight(u, v)),
    normalMap: createNormalMap(getHeight, 1.7),
    roughness: 1,
    tileSizeMeters: 0.24,
  };
}

export function createLeather(name: string, hexColor: string): Material {
  return {
    name,
    color: createColorMap(
      hexColor,
      (u, v) => 1 + 0.12 * sampleFractalNoise(u, v, [4, 4]) + 0.025 * sampleNoise(u, v, [96, 96]),
    ),
    normalMap: createNormalMap((u, v) => sampleNoise(u, v, [96, 96]), 0.07),
    roughness: 0.48,
    tileSizeMeters: 0.4,
  };
}

/** A basket weave of four-strand bundles, for paper cord, jute and seagrass. */
export function createBasketWeave(
  name: string,
  hexColor: string,
  tileSizeMeters: number,
): Material {
  const bundleCount = 6;
  const getHeight: ScalarField = (u, v) => {
    const x = u * bundleCount;
    const y = v * bundleCount;
    const [along, across] = (Math.floor(x) + Math.floor(y)) % 2 === 0 ? [x, y] : [y, x];
    return (
      0.5 * Math.abs(Math.sin(Math.PI * along)) ** 0.5 +
      0.5 * Math.abs(Math.sin(4 * Math.PI * across))
    );
  };
  return {
    name,
    color: createColorMap(
      hexColor,
      (u, v) => 0.66 + 0.42 * getHeight(u, v) + 0.05 * sampleNoise(u, v, [24, 24]),
    ),
    normalMap: createNormalMap(getHeight, 2),
    roughness: 0.85,
    tileSizeMeters,
  };
}
