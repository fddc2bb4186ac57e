import { Color, MathUtils, Vector3 } from 'three';

import {
  getPolarPoint,
  mixColors,
  repeatOnFourSides,
  sampleBlock,
  sampleRod,
  sampleSurface,
  sampleTube,
  type SurfaceFunction,
  type Surfel,
  transformSurfels,
} from './surfels';
import { getGroundPoint } from './terrain';

const SPACING = 0.06;
const VERMILION = '#D8402A';
const PLASTER = '#FBF3E2';
const CHARCOAL = '#2E2C33';
const GOLD = '#F0BE4B';
const GRANITE = '#C9C4B8';
const STOREY_WIDTHS = [2.4, 2.0, 1.6];
const STOREY_HEIGHT = 1.75;
const WALL_HEIGHT = 1.45;

/** Three bays between posts, with a doorway in the middle one. */
function getWallAlbedo(_: Vector3, u: number, v: number): Color {
  const isPost = Math.abs(3 * u - Math.round(3 * u)) < 0.13;
  const isBeam = v < 0.1 || Math.abs(v - 0.66) < 0.05 || v > 0.88;
  const isDoorway = Math.abs(u - 0.5) < 1 / 6 && v < 0.66;
  if (isPost || isBeam) return new Color(VERMILION);
  return new Color(isDoorway ? '#4A2A22' : PLASTER);
}

/** A concave hipped roof whose corners curl upwards. */
function sampleRoof(
  eaveWidth: number,
  topWidth: number,
  eaveHeight: number,
  rise: number,
): Surfel[] {
  const getPoint: SurfaceFunction = (u, v) => {
    const halfWidth = MathUtils.lerp(eaveWidth, topWidth, v) / 2;
    const cornerLift = 0.08 * eaveWidth * Math.abs(2 * u - 1) ** 3 * (1 - v) ** 2;
    return new Vector3(
      (2 * u - 1) * halfWidth,
      eaveHeight + rise * v * (0.4 + 0.6 * v) + cornerLift,
      halfWidth,
    );
  };
  const getAlbedo = ({ x }: Vector3, u: number, v: number): Color => {
    const isTrim = v < 0.05 || Math.abs(u - 0.5) > 0.482;
    return isTrim
      ? new Color('#CFE0D8')
      : mixColors('#27504F', '#4F8580', 0.5 + 0.5 * Math.cos(24 * x));
  };
  return repeatOnFourSides(sampleSurface(getPoint, getAlbedo, SPACING));
}

function sampleStorey(width: number, index: number): Surfel[] {
  const floorHeight = index * STOREY_HEIGHT;
  const upperWidth = STOREY_WIDTHS[index + 1] ?? 0;
  const getWallPoint: SurfaceFunction = (u, v) =>
    new Vector3((u - 0.5) * width, floorHeight + v * WALL_HEIGHT, width / 2);
  return [
    ...repeatOnFourSides(sampleSurface(getWallPoint, getWallAlbedo, SPACING)),
    ...sampleRoof(width + 1.3, upperWidth, floorHeight + 1.25, upperWidth === 0 ? 1.05 : 0.52),
  ];
}

function samplePagoda(): Surfel[] {
  const spireHeight = STOREY_WIDTHS.length * STOREY_HEIGHT + 0.45;
  const getSpirePoint: SurfaceFunction = (u, v) =>
    getPolarPoint(u, 0.03 + 0.17 * (1 - v) * Math.sin(16 * v) ** 2, spireHeight + 1.4 * v);
  return [
    sampleBlock(3.2, [-0.5, 0], GRANITE, 0.08),
    STOREY_WIDTHS.flatMap(sampleStorey),
    sampleSurface(getSpirePoint, GOLD, 0.04),
  ].flat();
}

/** An arched bridge along X. */
function sampleBridge(): Surfel[] {
  const getArchPoint = (fraction: number, height: number, z: number): Vector3 =>
    new Vector3((fraction - 0.5) * 3.6, 0.3 + 0.65 * Math.sin(Math.PI * fraction) + height, z);
  const getPlankAlbedo = ({ x }: Vector3): Color =>
    mixColors('#9A6B43', '#D2A673', 0.6 + 0.4 * Math.cos(24 * x));
  const sampleRailing = (z: number): Surfel[] => [
    ...[0, 0.5].flatMap((height) =>
      sampleTube((v) => getArchPoint(v, height, z), [0.05, 0.05], VERMILION, SPACING),
    ),
    ...[0, 0.2, 0.4, 0.6, 0.8, 1].flatMap((fraction) => [
      ...sampleRod(
        getArchPoint(fraction, 0, z),
        getArchPoint(fraction, 0.58, z),
        0.05,
        VERMILION,
        SPACING,
      ),
      ...sampleRod(
        getArchPoint(fraction, 0.58, z),
        getArchPoint(fraction, 0.68, z),
        0.04,
        GOLD,
        0.04,
      ),
    ]),
  ];
  return [
    ...sampleSurface((u, v) => getArchPoint(u, 0, (0.5 - v) * 1.1), getPlankAlbedo, SPACING),
    ...[-0.55, 0.55].flatMap(sampleRailing),
  ];
}

function sampleGate(): Surfel[] {
  const sampleLintel = (height: number, width: number, color: string): Surfel[] =>
    sampleTube(
      (v) => new Vector3((v - 0.5) * width, height + 0.6 * (v - 0.5) ** 2, 0),
      [0.08, 0.08],
      color,
      SPACING,
    );
  return [
    ...[-0.75, 0.75].flatMap((x) =>
      sampleRod(new Vector3(x, 0, 0), new Vector3(0.9 * x, 1.85, 0), 0.09, VERMILION, SPACING),
    ),
    ...sampleRod(new Vector3(-1, 1.42, 0), new Vector3(1, 1.42, 0), 0.06, VERMILION, SPACING),
    ...sampleLintel(1.8, 2.2, VERMILION),
    ...sampleLintel(1.94, 2.45, CHARCOAL),
  ];
}

function sampleLantern(): Surfel[] {
  return [
    ...sampleBlock(0.2, [0, 0.5], GRANITE, 0.05),
    ...sampleBlock(0.44, [0.5, 0.6], GRANITE, 0.05),
    ...sampleBlock(0.28, [0.6, 0.88], '#FFD98A', 0.05),
    ...sampleSurface((u, v) => getPolarPoint(u, 0.38 * (1 - v), 0.88 + 0.3 * v * v), GRANITE, 0.05),
  ];
}

export function sampleBuildings(): Surfel[] {
  return [
    transformSurfels(samplePagoda(), 0, getGroundPoint(-0.9, -3.2).add(new Vector3(0, 0.4, 0))),
    transformSurfels(sampleBridge(), 0.25 + Math.PI / 2, new Vector3(0.5, 0, 2.3)),
    transformSurfels(sampleGate(), 0.3, getGroundPoint(2.05, 6.4)),
    transformSurfels(sampleLantern(), 0, getGroundPoint(-1.8, 6.1)),
    transformSurfels(sampleLantern(), 0, getGroundPoint(1.9, -1.3)),
  ].flat();
}
