import { QuadraticBezierCurve3, Vector3 } from 'three';

import type { RandomGenerator } from '@/scripts/seededRandom';

import { getPolarPoint, mixColors, sampleTube, type Surfel } from './surfels';
import { getGroundPoint } from './terrain';

const LEAVES_PER_SQUARE_METER = 42;
const BARK = '#5B4032';

interface Species {
  /** The darkest and the lightest leaves. */
  colors: [string, string];
  /** A cluster's height divided by its width. */
  clusterAspectRatio: number;
}

const CHERRY: Species = { colors: ['#F590B4', '#FFE6EE'], clusterAspectRatio: 0.72 };
const MAPLE: Species = { colors: ['#D93A1E', '#FFA23A'], clusterAspectRatio: 0.55 };
const PINE: Species = { colors: ['#1F5A3A', '#5C9A52'], clusterAspectRatio: 0.34 };
const BOXWOOD: Species = { colors: ['#3C7A35', '#8DBB4E'], clusterAspectRatio: 0.8 };
const AZALEA: Species = { colors: ['#B93A8C', '#F58BC4'], clusterAspectRatio: 0.75 };

type Plant = [species: Species, x: number, z: number, height: number];

const TREES: Plant[] = [
  [CHERRY, -5.2, -0.8, 4.3],
  [CHERRY, 3.2, -4.8, 4.0],
  [MAPLE, 5.9, -1.6, 3.1],
  [PINE, -4.3, -5.0, 4.6],
  [PINE, -5.6, 4.3, 2.2],
];
const SHRUBS: Plant[] = [
  [BOXWOOD, 4.3, 4.7, 0.9],
  [AZALEA, 5.3, 4.1, 0.7],
  [BOXWOOD, 4.2, 5.7, 0.55],
  [AZALEA, -3.0, -0.2, 0.75],
  [BOXWOOD, -0.4, 6.7, 0.7],
  [AZALEA, -2.9, 6.5, 0.6],
  [BOXWOOD, 6.7, 1.2, 0.75],
  [BOXWOOD, -6.8, 1.9, 0.8],
  [AZALEA, 0.6, -6.7, 0.8],
  [BOXWOOD, -1.6, -6.8, 0.9],
];

function getRandomDirection(getRandom: RandomGenerator): Vector3 {
  const height = getRandom(-1, 1);
  return getPolarPoint(getRandom(), Math.sqrt(1 - height * height), height);
}

/** Leaves in the outer shell of an ellipsoid, facing roughly outwards and up. */
function sampleCluster(
  center: Vector3,
  radius: number,
  species: Species,
  getRandom: RandomGenerator,
): Surfel[] {
  const radii = new Vector3(radius, radius * species.clusterAspectRatio, radius);
  const area = 2 * Math.PI * radius * radius * (1 + species.clusterAspectRatio);
  return Array.from({ length: Math.round(area * LEAVES_PER_SQUARE_METER) }, () => {
    const direction = getRandomDirection(getRandom);
    const normal = new Vector3(0, 0.5, 0)
      .add(direction)
      .addScaledVector(getRandomDirection(getRandom), 0.6);
    const tangent = getRandomDirection(getRandom).cross(normal).setLength(getRandom(0.055, 0.085));
    return {
      position: direction.multiply(radii).multiplyScalar(getRandom(0.65, 1.1)).add(center),
      tangent,
      bitangent: normal.cross(tangent).setLength(0.048),
      albedo: mixColors(...species.colors, getRandom()),
    };
  });
}

function sampleTree([species, x, z, height]: Plant, getRandom: RandomGenerator): Surfel[] {
  const branchCount = 9;
  const goldenTurnFraction = 0.382;
  const base = getGroundPoint(x, z);
  const bend = getPolarPoint(getRandom(), 0.14 * height, 0.4 * height).add(base);
  const trunk = new QuadraticBezierCurve3(base, bend, new Vector3(0, 0.88 * height, 0).add(base));

  const branches = Array.from({ length: branchCount }, (_, index) => {
    const fraction = index / branchCount;
    const start = trunk.getPoint(0.38 + 0.45 * fraction);
    const reach = height * (0.34 - 0.16 * fraction) * getRandom(0.9, 1.1);
    const end = getPolarPoint(index * goldenTurnFraction, reach, 0.15 * height).add(start);
    return [
      ...sampleTube((v) => start.clone().lerp(end, v), [0.06, 0.035], BARK, 0.07),
      ...sampleCluster(end, height * getRandom(0.15, 0.19), species, getRandom),
    ];
  });
  return [
    sampleTube((v) => trunk.getPoint(v), [0.045 * height, 0.04], BARK, 0.07),
    sampleCluster(trunk.v2, 0.18 * height, species, getRandom),
    ...branches,
  ].flat();
}

function sampleShrub([species, x, z, height]: Plant, getRandom: RandomGenerator): Surfel[] {
  const center = getGroundPoint(x, z).add(new Vector3(0, 0.45 * height, 0));
  return [0.7, 0.55].flatMap((ratio) => sampleCluster(center, ratio * height, species, getRandom));
}

export function samplePlants(getRandom: RandomGenerator): Surfel[] {
  return [
    ...TREES.map((tree) => sampleTree(tree, getRandom)),
    ...SHRUBS.map((shrub) => sampleShrub(shrub, getRandom)),
  ].flat();
}
