import { CatmullRomCurve3, type Color, MathUtils, Vector3 } from 'three';

import { sampleFractalNoise } from '@/scripts/catalog/noise';
import type { RandomGenerator } from '@/scripts/seededRandom';

import {
  getPolarPoint,
  mixColors,
  sampleSurface,
  type SurfaceFunction,
  type Surfel,
  transformSurfels,
} from './surfels';

const GARDEN_RADIUS = 8;
const PLINTH_BOTTOM = -0.6;
const LAWN_HEIGHT = 0.3;
const GROUND_SPACING = 0.1;
const DETAIL_SPACING = 0.06;

/** Each is x, z and radius. */
const POND_LOBES = [
  [-2.9, 3.1, 2.1],
  [-0.4, 2.5, 1.0],
  [1.3, 2.1, 0.9],
  [3.5, 1.2, 1.6],
];
const ROCKS = [
  [-5.3, 2.2, 0.6],
  [-4.6, 1.2, 0.4],
  [-1.4, 0.9, 0.5],
  [-1.0, 4.6, 0.36],
  [-3.6, 5.4, 0.42],
  [5.3, 1.9, 0.55],
  [4.7, 2.8, 0.32],
  [3.0, -0.7, 0.45],
  [-2.3, 0.7, 0.28],
];
const PATHS = [
  [
    [2.3, 7.3],
    [1.9, 6.0],
    [1.1, 4.5],
  ],
  [
    [0.0, 0.1],
    [-0.2, -0.4],
    [-0.4, -0.9],
  ],
];

/** From about -1 to 1, with features of `wavelength` meters. */
function sampleSpatialNoise({ x, y, z }: Vector3, wavelength: number): number {
  const period = 64 * wavelength;
  return sampleFractalNoise((x + 0.6 * y) / period, (z + 0.8 * y) / period, [64, 64]);
}

/** Above 1 in the pond, and falling towards 0 away from it. */
function getPondField(x: number, z: number): number {
  const contributions = POND_LOBES.map(([lobeX, lobeZ, radius]) =>
    Math.exp(2 * (1 - (Math.hypot(x - lobeX, z - lobeZ) / radius) ** 2)),
  );
  return contributions.reduce((sum, contribution) => sum + contribution);
}

/** The water is at height 0. */
export function getGroundPoint(x: number, z: number): Vector3 {
  const hillHeight = 0.8 * (1 - MathUtils.smoothstep(Math.hypot(x + 0.9, z + 3.2), 2.4, 5));
  const bankFraction = 1 - MathUtils.smoothstep(getPondField(x, z), 0.1, 1);
  return new Vector3(x, (LAWN_HEIGHT + hillHeight) * bankFraction, z);
}

function getGroundAlbedo(position: Vector3): Color {
  const pondField = getPondField(position.x, position.z);
  if (pondField > 1) {
    const water = mixColors('#6CC4C0', '#1C7C9C', Math.log(pondField) / 1.2);
    return mixColors(water, '#D8F3F7', sampleSpatialNoise(position, 0.35) - 0.3);
  }
  const moss = mixColors('#5A8F3A', '#9BBF52', 0.5 + sampleSpatialNoise(position, 2));
  moss.multiplyScalar(1 + 0.35 * sampleSpatialNoise(position, 0.15));
  return mixColors(moss, '#D9CBA5', (pondField - 0.55) * 6);
}

function sampleGround(): Surfel[] {
  const getTopPoint: SurfaceFunction = (u, v) => {
    const { x, z } = getPolarPoint(u, (1 - v) * GARDEN_RADIUS, 0);
    return getGroundPoint(x, z);
  };
  const getPlinthPoint: SurfaceFunction = (u, v) =>
    getPolarPoint(u, GARDEN_RADIUS, MathUtils.lerp(PLINTH_BOTTOM, getTopPoint(u, 0).y, v));
  const getPlinthAlbedo = (position: Vector3): Color =>
    mixColors(
      '#6B4A33',
      '#94694A',
      0.5 + 0.3 * Math.sin(18 * position.y + 4 * sampleSpatialNoise(position, 3)),
    );
  return [
    ...sampleSurface(getTopPoint, getGroundAlbedo, GROUND_SPACING),
    ...sampleSurface(getPlinthPoint, getPlinthAlbedo, GROUND_SPACING),
    ...sampleSurface(
      (u, v) => getPolarPoint(u, v * (GARDEN_RADIUS - 0.5), PLINTH_BOTTOM + 0.1),
      '#6B4A33',
      0.4,
    ),
  ];
}

function sampleStone(base: Vector3, radius: number, height: number, color: string): Surfel[] {
  const getPoint: SurfaceFunction = (u, v) => {
    const elevation = (v * Math.PI) / 2;
    const offset = getPolarPoint(u, radius * Math.cos(elevation), height * Math.sin(elevation));
    const bulge = 1 + 0.35 * sampleSpatialNoise(base.clone().add(offset), 0.6);
    return offset.multiplyScalar(bulge).add(base);
  };
  const getAlbedo = (position: Vector3): Color =>
    mixColors(color, '#686A68', 0.25 + 0.6 * sampleSpatialNoise(position, 0.25));
  return sampleSurface(getPoint, getAlbedo, DETAIL_SPACING);
}

function sampleSteppingStones(controlPoints: number[][]): Surfel[] {
  const curve = new CatmullRomCurve3(controlPoints.map(([x, z]) => new Vector3(x, 0, z)));
  return curve
    .getSpacedPoints(Math.round(curve.getLength() / 0.72))
    .flatMap(({ x, z }) =>
      sampleStone(getGroundPoint(x, z).add(new Vector3(0, 0.05, 0)), 0.33, 0.08, '#E6E0D2'),
    );
}

/** A flat ellipse just above the water. */
function sampleFloatingEllipse(length: number, width: number, color: string): Surfel[] {
  const size = new Vector3(length / 2, 1, width / 2);
  return sampleSurface((u, v) => getPolarPoint(u, 1 - v, 0.07).multiply(size), color, 0.05);
}

function samplePondLife(getRandom: RandomGenerator): Surfel[] {
  const lilyPad = sampleFloatingEllipse(0.42, 0.42, '#7DBB55');
  const koi = sampleFloatingEllipse(0.55, 0.16, '#FF7A2E');
  const largeLobes = POND_LOBES.filter(([, , radius]) => radius > 1.5);
  return largeLobes.flatMap(([x, z, radius]) =>
    [lilyPad, lilyPad, koi, lilyPad, koi, lilyPad, lilyPad, koi].flatMap((shape, index, shapes) => {
      const offset = getPolarPoint(index / shapes.length, radius * getRandom(0.3, 0.8), 0);
      return transformSurfels(shape, getRandom(0, Math.PI), offset.add(new Vector3(x, 0, z)));
    }),
  );
}

export function sampleTerrain(getRandom: RandomGenerator): Surfel[] {
  return [
    sampleGround(),
    ROCKS.flatMap(([x, z, radius]) => sampleStone(getGroundPoint(x, z), radius, radius, '#B3AFA6')),
    PATHS.flatMap(sampleSteppingStones),
    samplePondLife(getRandom),
  ].flat();
}
