import { MathUtils } from 'three';

import { sampleRoundedRectangle } from '../../geometry';
import { parseHexColor, scaleColor } from '../../materials/color';
import { sampleNoise } from '../../noise';
import { createFringe, createRug, type RugPattern } from '../../parts/rugs';
import type { ModelDefinition, PartTree, Point2, Rgb } from '../../types';

const SIZE: Point2 = [2.4, 0.8];
const STEP_METERS = 0.02;
const MEDALLION_PERIOD_STEPS = 34;
const [RUST, CREAM, TEAL, OCHRE, INDIGO] = [
  '#a95335',
  '#e2d4b8',
  '#3d716e',
  '#cf9c45',
  '#364a61',
].map(parseHexColor);
const MEDALLION_COLORS = [CREAM, RUST, OCHRE, CREAM, TEAL, TEAL, INDIGO, CREAM];
const END_STRIPE_COLORS = [CREAM, INDIGO, INDIGO, OCHRE, CREAM, TEAL];

/** Stepped medallions between sawtooth borders. */
function getYarnColor(x: number, z: number): Rgb {
  const column = Math.round(Math.abs(x) / STEP_METERS);
  const row = Math.round(Math.abs(z) / STEP_METERS);
  if (column >= 52) return END_STRIPE_COLORS[column - 52] ?? RUST;
  if (row >= 19) return INDIGO;
  if (row >= 16 + MathUtils.pingpong(column, 3)) return OCHRE;
  const centerDistance = MathUtils.pingpong(column, MEDALLION_PERIOD_STEPS / 2) + row;
  return MEDALLION_COLORS[Math.floor(centerDistance / 2)] ?? RUST;
}

function createKilimRunner(): PartTree {
  const getColor: RugPattern = (x, z) =>
    scaleColor(
      getYarnColor(x, z),
      1 + 0.09 * sampleNoise(x, z, [170, 50]) + 0.06 * sampleNoise(x, z, [40, 2]),
    );
  return [createRug(SIZE, sampleRoundedRectangle(SIZE, 0.02), getColor), createFringe(SIZE)];
}

export const KILIM_RUNNER: ModelDefinition = {
  id: 'c7f734b1-8f79-40f9-b2f9-0adfc271f31b',
  slug: 'kilim-runner',
  name: 'Kilim runner',
  category: 'rugs',
  description: 'Flat-woven wool',
  createParts: createKilimRunner,
};
