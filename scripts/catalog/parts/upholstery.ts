import { Vector3 } from 'three';

import {
  createBox,
  createRange,
  createSphere,
  createTube,
  deformParts,
  type Grid,
  sampleInterval,
  sampleRoundedRectangle,
  transformParts,
  triangulateGrids,
} from '../geometry';
import { sampleNoise } from '../noise';
import type { Material, PartTree, Point2, Point3, Transform } from '../types';

export interface CushionOptions extends Transform {
  radius?: number;
  /** How far the center of the top and bottom faces extends beyond `size`. */
  bulge?: number;
  hasPiping?: boolean;
  /** The number of buttons along X and Z on the top face. */
  buttonCounts?: Point2;
}

const PIPING_RADIUS = 0.0045;
const TUFT_DEPTH = 0.024;
const TUFT_RADIUS = 0.045;

function createPiping(
  material: Material,
  [width, height, depth]: Point3,
  radius: number,
): PartTree {
  // The seam lies halfway around each rounded edge.
  const inset = radius * (1 - Math.SQRT1_2);
  const outline = sampleRoundedRectangle([width - 2 * inset, depth - 2 * inset], radius - inset, 5);
  return [height / 2 - inset, inset - height / 2].map((y) =>
    createTube(
      material,
      outline.map(([x, z]) => [x, y, z]),
      [PIPING_RADIUS],
      { segmentCount: outline.length - 1, sideCount: 6 },
    ),
  );
}

function getButtonPositions([width, , depth]: Point3, [columnCount, rowCount]: Point2): Point2[] {
  return createRange(columnCount).flatMap((column) =>
    createRange(rowCount).map((row): Point2 => [
      width * ((column + 0.5) / columnCount - 0.5),
      depth * ((row + 1) / (rowCount + 1) - 0.5),
    ]),
  );
}

/** A box cushion that lies flat. Rotating it about X by 90 degrees turns its top face to +Z. */
export function createCushion(
  material: Material,
  size: Point3,
  options: CushionOptions = {},
): PartTree {
  const { radius = 0.035, bulge = 0.02, hasPiping = true, buttonCounts } = options;
  const [width, height, depth] = size;
  const buttonPositions = buttonCounts ? getButtonPositions(size, buttonCounts) : [];
  const getFalloff = (coordinate: number, length: number): number =>
    Math.max(0, 1 - Math.abs(coordinate / (length / 2 - 0.3 * radius)) ** 2.6);
  const getBulge = (x: number, z: number): number => {
    const tuftDepth = buttonPositions.reduce(
      (sum, [buttonX, buttonZ]) =>
        sum + TUFT_DEPTH * Math.exp(-((Math.hypot(x - buttonX, z - buttonZ) / TUFT_RADIUS) ** 1.5)),
      0,
    );
    const unevenness = 1 + 0.2 * sampleNoise(x, z, [7, 7]);
    return (bulge * unevenness - tuftDepth) * getFalloff(x, width) * getFalloff(z, depth);
  };
  const gridSpacing = buttonCounts ? 0.03 : Math.max(width, depth) / 10;
  return transformParts(options, [
    deformParts(
      ({ x, y, z }) => new Vector3(x, y + ((2 * y) / height) * getBulge(x, z), z),
      createBox(material, size, { radius, gridSpacing }),
    ),
    hasPiping ? createPiping(material, size, radius) : [],
    buttonPositions.map(([x, z]) =>
      createSphere(material, 0.013, {
        position: [x, height / 2 + getBulge(x, z) + 0.004, z],
        scale: [1, 0.45, 1],
        segmentCount: 8,
      }),
    ),
  ]);
}

/** A knife-edge pillow that stands upright and faces +Z. */
export function createPillow(
  material: Material,
  [width, height, thickness]: Point3,
  transform: Transform,
): PartTree {
  // Sine spacing puts more vertices near the seam, where the curvature is highest.
  const samples = sampleInterval(-Math.PI / 2, Math.PI / 2, 21).map(Math.sin);
  const grids = [1, -1].map((side): Grid => ({
    rows: samples.map((v) =>
      samples.map((u) => {
        const wrinkle = 1 + 0.34 * Math.max(u * u, v * v) * sampleNoise(u / 2, v / 2, [7, 7]);
        return new Vector3(
          ((side * u * width) / 2) * (0.94 + 0.06 * v * v),
          ((v * height) / 2) * (0.92 + 0.08 * u * u),
          ((side * thickness) / 2) * wrinkle * ((1 - u * u) * (1 - v * v)) ** 0.52,
        );
      }),
    ),
    getUv: (rowIndex, columnIndex) => [
      (samples[columnIndex] * width) / 2,
      (samples[rowIndex] * height) / 2,
    ],
  }));
  return transformParts(transform, { geometry: triangulateGrids(grids), material });
}
