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
import type { PartTree, Point2 } from '../types';

export interface LampshadeOptions {
  bottomRadius: number;
  topRadius: number;
  height: number;
  /** The height of the lower rim above the floor. */
  baseHeight: number;
  pleatCount?: number;
}

/** A linen shade with its bulb, socket and supporting spokes. */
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
  return transformParts({ position: [0, baseHeight, 0] }, [
    addBackFaces(fabric),
    pleatCount ? [] : rims,
    repeatAroundY(3, createRod(BRASS, [0, 0.01, 0], [0, 0.01, bottomRadius * 0.93], [0.002])),
    createCylinder(BRASS, 0.018, 0.07, { position: [0, -0.01, 0] }),
    createSphere(OPAL_GLASS, 0.035, { position: [0, 0.09, 0] }),
  ]);
}
