import { sampleRoundedRectangle } from '../../geometry';
import { parseHexColor, scaleColor } from '../../materials/color';
import { sampleNoise } from '../../noise';
import { createFringe, createRug, type RugPattern } from '../../parts/rugs';
import type { ModelDefinition, PartTree, Point2, Rgb } from '../../types';

const SIZE: Point2 = [2.4, 1.7];
const [IVORY, CHARCOAL, RUST, OCHRE] = ['#d0c4ae', '#4d4640', '#b25f3c', '#cd9a43'].map(
  parseHexColor,
);

/** A diamond lattice with a motif in each cell and stripes at both ends. */
function getPileColor(x: number, z: number): Rgb {
  const warpedX = x + 0.006 * sampleNoise(x, z, [70, 70], 1) + 0.008 * sampleNoise(x, z, [6, 6], 2);
  const rising = warpedX / 0.52 + z / 0.425;
  const falling = warpedX / 0.52 - z / 0.425;
  const cellDistance = Math.max(
    Math.abs(rising - Math.round(rising)),
    Math.abs(falling - Math.round(falling)),
  );
  const borderOffset = Math.abs(warpedX) - 1.04;
  if (borderOffset > 0)
    return [CHARCOAL, IVORY, RUST, RUST, IVORY, OCHRE][Math.floor(borderOffset / 0.02)] ?? IVORY;
  if (cellDistance > 0.468 || Math.abs(z) > 0.83) return CHARCOAL;
  if (cellDistance < 0.05 || cellDistance > 0.15) return IVORY;
  return (Math.round(rising) + Math.round(falling)) % 2 === 0 ? RUST : OCHRE;
}

function createWoolRug(): PartTree {
  const getColor: RugPattern = (x, z) =>
    scaleColor(
      getPileColor(x, z),
      1 + 0.07 * sampleNoise(x, z, [110, 110]) + 0.04 * sampleNoise(x, z, [30, 30]),
    );
  return [createRug(SIZE, sampleRoundedRectangle(SIZE, 0.02), getColor), createFringe(SIZE)];
}

export const WOOL_RUG: ModelDefinition = {
  id: 'd985ee88-6951-4c2b-8411-fd76eb944eb4',
  slug: 'wool-rug',
  name: 'Wool rug',
  category: 'rugs',
  description: 'Ivory wool, diamond pattern',
  createParts: createWoolRug,
};
