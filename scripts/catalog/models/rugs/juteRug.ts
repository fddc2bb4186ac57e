import { sampleSuperellipse } from '../../geometry';
import { parseHexColor, scaleColor } from '../../materials/color';
import { hashIntegers, sampleNoise } from '../../noise';
import { createRug } from '../../parts/rugs';
import type { ModelDefinition, PartTree, Point2, Rgb } from '../../types';

const SIZE: Point2 = [1.6, 1.6];
const BRAID_WIDTH = 0.025;
const BLEACHED_BRAID_INDICES = [8, 9, 17, 19, 26, 27, 28];
const [NATURAL, BLEACHED] = ['#b3976c', '#dbd0b9'].map(parseHexColor);

/** Concentric braids, each a ring of chevrons. */
function getBraidColor(x: number, z: number): Rgb {
  const radialPosition = Math.hypot(x, z) / BRAID_WIDTH;
  const braidIndex = Math.floor(radialPosition);
  const crossOffset = radialPosition - braidIndex - 0.5;
  const chevron = Math.sin(Math.atan2(z, x) * (4 * braidIndex + 3) + 9 * Math.abs(crossOffset));
  const relief = 0.24 * Math.cos(Math.PI * crossOffset) + 0.1 * chevron;
  const variation = 0.08 * hashIntegers(braidIndex) + 0.06 * sampleNoise(x, z, [40, 40]);
  return scaleColor(
    BLEACHED_BRAID_INDICES.includes(braidIndex) ? BLEACHED : NATURAL,
    0.74 + relief + variation,
  );
}

function createJuteRug(): PartTree {
  return createRug(SIZE, sampleSuperellipse(SIZE), getBraidColor);
}

export const JUTE_RUG: ModelDefinition = {
  id: '4d943c8e-5d5e-438e-8259-85a0735f147f',
  slug: 'jute-rug',
  name: 'Round jute rug',
  category: 'rugs',
  description: 'Braided jute',
  createParts: createJuteRug,
};
