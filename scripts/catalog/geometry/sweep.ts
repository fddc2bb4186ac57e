import { CatmullRomCurve3, Vector3 } from 'three';

import type { Material, PartTree, Point3 } from '../types';
import { loftRings } from './meshing';
import { interpolateValues, sampleInterval, sampleRoundedRectangle, TAU } from './sampling';

export function createCurve(controlPoints: Point3[]): CatmullRomCurve3 {
  return new CatmullRomCurve3(controlPoints.map((point) => new Vector3(...point)));
}

export interface TubeOptions {
  /** With `path.length - 1` segments, each ring lies on a point of `path`. */
  segmentCount?: number;
  sideCount?: number;
}

/** A capped round tube along a spline through `path`. `radii` are evenly spaced along it. */
export function createTube(
  material: Material,
  path: Point3[],
  radii: number[],
  { segmentCount = 16, sideCount = 10 }: TubeOptions = {},
): PartTree {
  const centers = createCurve(path).getPoints(segmentCount);
  // Projecting the previous normal onto each ring's plane keeps the tube from twisting.
  const normal = new Vector3(0.31, 0.57, 0.76);
  const rings = centers.map((center, index) => {
    const tangent = (centers[index + 1] ?? center)
      .clone()
      .sub(centers[index - 1] ?? center)
      .normalize();
    normal.projectOnPlane(tangent).setLength(interpolateValues(radii, index / segmentCount));
    return sampleInterval(0, TAU, sideCount + 1).map((angle) =>
      normal.clone().applyAxisAngle(tangent, angle).add(center),
    );
  });
  const startCap = rings[0].map(() => centers[0]);
  const endCap = rings[0].map(() => centers[segmentCount]);
  return { geometry: loftRings([startCap, ...rings, endCap]), material };
}

export interface BeamOptions {
  /** Section sizes perpendicular to `up`, evenly spaced along the path. */
  widths: number[];
  /** Section sizes along `up`, evenly spaced along the path. */
  heights: number[];
  /** The radius of the edges. Each end extends past the path by this much. */
  radius: number;
  /** Must not be parallel to the path. */
  up?: Point3;
  segmentCount?: number;
}

/** Sweeps a rounded rectangle along a spline through `path`. */
export function createBeam(material: Material, path: Point3[], options: BeamOptions): PartTree {
  const { widths, heights, up = [0, 1, 0], segmentCount = path.length > 2 ? 20 : 1 } = options;
  const curve = createCurve(path);
  const cornerPointCount = options.radius > 0.03 ? 6 : 4;

  /** `capAngle` is 0 along the path and reaches ±π/2 at the flat end faces. */
  const createRing = (progress: number, capAngle: number, sectionScale = 1): Vector3[] => {
    const width = interpolateValues(widths, progress);
    const height = interpolateValues(heights, progress);
    const radius = Math.min(options.radius, 0.49 * width, 0.49 * height);
    const inset = 0.95 * radius * (1 - Math.cos(capAngle));
    const tangent = curve.getTangentAt(progress);
    const side = new Vector3(...up).cross(tangent).normalize();
    const normal = tangent.clone().cross(side);
    const center = curve.getPointAt(progress).addScaledVector(tangent, radius * Math.sin(capAngle));
    return sampleRoundedRectangle(
      [width - 2 * inset, height - 2 * inset],
      radius - inset,
      cornerPointCount,
    ).map(([x, y]) =>
      center
        .clone()
        .addScaledVector(side, x * sectionScale)
        .addScaledVector(normal, y * sectionScale),
    );
  };

  const capAngles = sampleInterval(0, Math.PI / 2, cornerPointCount).slice(1);
  const rings = [
    createRing(0, -Math.PI / 2, 0),
    ...capAngles.map((angle) => createRing(0, -angle)).reverse(),
    ...sampleInterval(0, 1, segmentCount + 1).map((progress) => createRing(progress, 0)),
    ...capAngles.map((angle) => createRing(1, angle)),
    createRing(1, Math.PI / 2, 0),
  ];
  return { geometry: loftRings(rings), material };
}
