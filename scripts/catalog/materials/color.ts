import { MathUtils } from 'three';

import type { Rgb } from '../types';

export function parseHexColor(hexColor: string): Rgb {
  const value = parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** `weight` is clamped to the range from 0 (`first`) to 1 (`second`). */
export function mixColors(first: Rgb, second: Rgb, weight: number): Rgb {
  const clampedWeight = MathUtils.clamp(weight, 0, 1);
  return [
    MathUtils.lerp(first[0], second[0], clampedWeight),
    MathUtils.lerp(first[1], second[1], clampedWeight),
    MathUtils.lerp(first[2], second[2], clampedWeight),
  ];
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}
