import { Quaternion, Vector2, Vector3 } from 'three';

import type { Material, PartTree, Point2, Point3, Transform } from '../types';
import { loftRings, triangulateGrids } from './meshing';
import { filletCorners, interpolateValues, sampleInterval, TAU } from './sampling';
import { transformParts } from './transforms';

export interface LatheOptions extends Transform {
  segmentCount?: number;
  /** Vertical ribs. `depth` is a fraction of the radius. */
  ribs?: { count: number; depth: number };
}

function revolveProfile(profile: Point2[], { segmentCount = 32, ribs }: LatheOptions): Vector3[][] {
  return profile.map(([radius, y]) =>
    sampleInterval(0, TAU, segmentCount + 1).map((angle) => {
      const groove = ribs ? ribs.depth * (1 - Math.abs(Math.sin((angle * ribs.count) / 2))) : 0;
      return new Vector3().setFromCylindricalCoords(radius * (1 - groove), angle, y);
    }),
  );
}

/** Revolves [radius, y] points about the Y axis. A rising profile faces outward. */
export function createLathe(
  material: Material,
  profile: Point2[],
  options: LatheOptions = {},
): PartTree {
  return transformParts(options, {
    geometry: loftRings(revolveProfile(profile, options)),
    material,
  });
}

/** A cylinder with filleted edges. `position` is the center of its base. */
export function createCylinder(
  material: Material,
  radius: number,
  height: number,
  options: LatheOptions = {},
): PartTree {
  const profile: Point2[] = [
    [0, 0],
    [radius, 0],
    [radius, height],
    [0, height],
  ];
  return createLathe(material, filletCorners(profile, Math.min(0.004, radius / 5)), {
    segmentCount: radius < 0.04 ? 16 : 40,
    ...options,
  });
}

export function createSphere(
  material: Material,
  radius: number,
  options: LatheOptions = {},
): PartTree {
  const segmentCount = options.segmentCount ?? (radius < 0.02 ? 16 : 24);
  const profile = sampleInterval(0, Math.PI, segmentCount / 2 + 1).map((angle): Point2 => [
    radius * Math.sin(angle),
    -radius * Math.cos(angle),
  ]);
  return createLathe(material, profile, { ...options, segmentCount });
}

/** A turned rod. `radii` are evenly spaced from `start` to `end`. */
export function createRod(
  material: Material,
  start: Point3,
  end: Point3,
  radii: number[],
): PartTree {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  const length = axis.length();
  const bevel = Math.min(...radii, length) * 0.25;
  const side = sampleInterval(0, 1, radii.length > 2 ? 8 : 2).map((progress): Point2 => [
    interpolateValues(radii, progress),
    bevel + progress * (length - 2 * bevel),
  ]);
  const endRadius = radii[radii.length - 1];
  const profile: Point2[] = [
    [0, 0],
    [radii[0] - bevel, 0],
    ...side,
    [endRadius - bevel, length],
    [0, length],
  ];
  const segmentCount = Math.max(...radii) > 0.012 ? 14 : 8;
  const geometry = loftRings(revolveProfile(profile, { segmentCount }))
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...start);
  return { geometry, material };
}

export interface SlabOptions extends Transform {
  edgeRadius?: number;
  /** The inset of the bottom face relative to the top face. */
  undercut?: number;
}

/** Extrudes a closed, convex outline downward. `position` is the center of the top face. */
export function createSlab(
  material: Material,
  outline: Point2[],
  thickness: number,
  options: SlabOptions = {},
): PartTree {
  const { edgeRadius = 0.004, undercut = 0 } = options;
  const flatMargin = 2.5 * edgeRadius;
  const sideProfile: Point2[] =
    undercut > 0
      ? [
          [undercut, -thickness],
          [0, -0.4 * thickness],
        ]
      : [[0, -thickness]];
  const edgeProfile = filletCorners(
    [[undercut + flatMargin, -thickness], ...sideProfile, [0, 0], [flatMargin, 0]],
    edgeRadius,
  );
  const segmentCount = outline.length - 1;
  const tangents = outline.map((_, index) =>
    new Vector2(...outline[(index + 1) % segmentCount])
      .sub(new Vector2(...outline[(index + segmentCount - 1) % segmentCount]))
      .normalize(),
  );
  const edgeRings = edgeProfile.map(([inset, height]) =>
    outline.map(
      ([x, y], index) =>
        new Vector3(x - inset * tangents[index].y, height, -y - inset * tangents[index].x),
    ),
  );
  const rows = [
    outline.map(() => new Vector3(0, -thickness, 0)),
    ...edgeRings,
    outline.map(() => new Vector3()),
  ];
  const getUv = (rowIndex: number, columnIndex: number): Point2 => {
    const { x, y, z } = rows[rowIndex][columnIndex];
    // Unfolding the edge outward keeps the texture continuous with the top face.
    return new Vector2(x, z).setLength(Math.hypot(x, z) - y).toArray();
  };
  return transformParts(options, { geometry: triangulateGrids([{ rows, getUv }]), material });
}
