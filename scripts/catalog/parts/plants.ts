import { Vector3 } from 'three';

import {
  addBackFaces,
  createLathe,
  createSlab,
  interpolateValues,
  type LatheOptions,
  sampleInterval,
  sampleRoundedRectangle,
  transformParts,
  triangulateGrids,
} from '../geometry';
import { SOIL } from '../materials';
import type { Material, PartTree, Point2, Transform } from '../types';

/** The golden angle, by which successive leaves turn around a stem. */
export const LEAF_DIVERGENCE_DEGREES = 137.5;

export interface LeafOptions extends Transform {
  length: number;
  width: number;
  /** Fractions of `width`, evenly spaced from base to tip. */
  outline: number[];
  /** The downward bend from base to tip, in radians. Must not be 0. */
  bend: number;
  /** The rise of the edges above the midrib, as a fraction of the half width. */
  fold?: number;
  /** The amplitude of the edge waves, in meters. */
  ripple?: number;
  /** Vertex counts across and along the blade. */
  resolution?: Point2;
}

/** Bends a flat blade that extends along +Z into a downward arc of `bendRadius`. */
export function bendBlade({ x, y, z }: Vector3, bendRadius: number): Vector3 {
  const angle = z / bendRadius;
  return new Vector3(
    x,
    (bendRadius + y) * Math.cos(angle) - bendRadius,
    (bendRadius + y) * Math.sin(angle),
  );
}

/** A two-sided leaf that starts at the origin, extends along +Z and faces +Y. */
export function createLeaf(material: Material, options: LeafOptions): PartTree {
  const { length, width, outline, bend, fold = 0.25, ripple = 0, resolution = [5, 13] } = options;
  const columnOffsets = sampleInterval(1, -1, resolution[0]);
  // Cosine spacing puts more rows at the base and the tip, where the outline curves most.
  const rowProgress = sampleInterval(0, Math.PI, resolution[1]).map(
    (angle) => (1 - Math.cos(angle)) / 2,
  );
  const rows = rowProgress.map((progress) => {
    // Interpolating squared widths rounds the ends where the outline reaches 0.
    const widthRatio = Math.sqrt(
      Math.max(
        0,
        interpolateValues(
          outline.map((value) => value ** 2),
          progress,
        ),
      ),
    );
    return columnOffsets.map((offset) => {
      const x = (offset * widthRatio * width) / 2;
      const wave = ripple * widthRatio * offset ** 2 * Math.sin(14 * progress + 1.3 * offset);
      return bendBlade(new Vector3(x, fold * Math.abs(x) + wave, progress * length), length / bend);
    });
  });
  const geometry = triangulateGrids([
    {
      rows,
      getUv: (rowIndex, columnIndex) => [
        (columnOffsets[columnIndex] + 1) / 2,
        rowProgress[rowIndex],
      ],
    },
  ]);
  return transformParts(options, addBackFaces({ geometry, material }));
}

/** A pot filled with soil. `radii` are evenly spaced from base to rim. */
export function createPlanter(
  material: Material,
  height: number,
  radii: number[],
  options: LatheOptions = {},
): PartTree {
  const innerRadius = radii[radii.length - 1] - 0.014;
  const soilHeight = height - 0.03;
  const wall = sampleInterval(0.02, 0.98, 7).map((progress): Point2 => [
    interpolateValues(radii, progress),
    progress * height,
  ]);
  const rim: Point2[] = [
    [innerRadius + 0.007, height],
    [innerRadius, height * 0.98],
    [innerRadius - 0.002, soilHeight],
  ];
  return [
    createLathe(material, [[0, 0], [radii[0] - 0.006, 0], ...wall, ...rim], options),
    createSlab(
      SOIL,
      sampleRoundedRectangle([2 * innerRadius, 2 * innerRadius], 0.99 * innerRadius),
      0.01,
      {
        position: [0, (options.position?.[1] ?? 0) + soilHeight + 0.005, 0],
      },
    ),
  ];
}
