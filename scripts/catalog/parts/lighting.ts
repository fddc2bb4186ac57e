import {
  addBackFaces,
  createCylinder,
  createLathe,
  createRod,
  createSphere,
  createTube,
  getPolarPoint,
  repeatAroundY,
  sampleInterval,
  transformParts,
} from '../geometry';
import { BRASS, LAMPSHADE_LINEN, OAT_LINEN, OPAL_GLASS } from '../materials';
import type { Material, PartTree, Point2, Transform } from '../types';

export interface LampshadeOptions {
  bottomRadius: number;
  topRadius: number;
  height: number;
  /** The height of the lower rim above the floor. */
  baseHeight: number;
  pleatCount?: number;
}

/** A linen shade with its diffuser, bulb, socket and supporting spokes. */
export function createLampshade({
  bottomRadius,
  topRadius,
  height,
  baseHeight,
  pleatCount,
}: LampshadeOptions): PartTree {
  const profile: Point2[] = [
    [bottomRadius, 0],
    [topRadius, height],
  ];
  const fabric = pleatCount
    ? createLathe(LAMPSHADE_LINEN, profile, {
        segmentCount: pleatCount * 4,
        ribs: { count: pleatCount, depth: 0.05 },
      })
    : createLathe(LAMPSHADE_LINEN, profile, { segmentCount: 56 });
  const rims = profile.map(([radius, y]) =>
    createTube(
      OAT_LINEN,
      sampleInterval(0, 360, 57).map((angle) => getPolarPoint(radius, angle, y)),
      [0.004],
      { segmentCount: 56, sideCount: 6 },
    ),
  );
  const spokeLength = bottomRadius * (pleatCount ? 0.9 : 0.98);
  return transformParts({ position: [0, baseHeight, 0] }, [
    addBackFaces(fabric),
    pleatCount ? [] : rims,
    createCylinder(OPAL_GLASS, topRadius * (pleatCount ? 0.98 : 1), 0.003, {
      position: [0, height - 0.015, 0],
    }),
    repeatAroundY(3, createRod(BRASS, [0, 0.01, 0], [0, 0.01, spokeLength], [0.002])),
    createCylinder(BRASS, 0.018, 0.07, { position: [0, -0.01, 0] }),
    createSphere(OPAL_GLASS, 0.035, { position: [0, 0.09, 0] }),
  ]);
}

/** A metal hemisphere with a pale lining and a bulb. Its apex is at the origin and it opens down. */
export function createDomeShade(
  material: Material,
  radius: number,
  transform: Transform,
): PartTree {
  const sampleArc = (arcRadius: number): Point2[] =>
    sampleInterval(0, Math.PI / 2, 12).map((angle) => [
      arcRadius * Math.cos(angle),
      arcRadius * Math.sin(angle) - radius,
    ]);
  const lining = sampleArc(radius - 0.004);
  return transformParts(transform, [
    createLathe(material, [lining[0], ...sampleArc(radius)], { segmentCount: 48 }),
    createLathe(OPAL_GLASS, [...lining].reverse(), { segmentCount: 48 }),
    createSphere(OPAL_GLASS, 0.03, { position: [0, -0.75 * radius, 0] }),
    createRod(BRASS, [0, -0.7 * radius, 0], [0, 0.012, 0], [0.013]),
  ]);
}
