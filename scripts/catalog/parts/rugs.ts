import { createSlab, createTube, mirrorX, projectUvs, sampleInterval } from '../geometry';
import { hashIntegers } from '../noise';
import type { Material, PartTree, Point2, Point3, Rgb } from '../types';

/** Returns the color at (x, z), in meters from the center of the rug. */
export type RugPattern = (x: number, z: number) => Rgb;

const THICKNESS = 0.012;
const PIXELS_PER_METER = 440;
const TASSEL_SPACING = 0.028;

/** A rug whose pattern covers the rectangle `size` once. */
export function createRug(size: Point2, outline: Point2[], getColor: RugPattern): PartTree {
  const [width, depth] = size;
  const material: Material = {
    name: 'Pile',
    roughness: 1,
    color: {
      sizePixels: [Math.round(width * PIXELS_PER_METER), Math.round(depth * PIXELS_PER_METER)],
      getPixel: (u, v) => getColor((u - 0.5) * width, (v - 0.5) * depth),
    },
  };
  return projectUvs(
    ({ x, z }) => [x / width + 0.5, z / depth + 0.5],
    createSlab(material, outline, THICKNESS, { position: [0, THICKNESS, 0], edgeRadius: 0.005 }),
  );
}

/** Tassels along both short edges of a rectangular rug. */
export function createFringe([width, depth]: Point2): PartTree {
  const yarn: Material = { name: 'Yarn', color: '#c8bba3', roughness: 1 };
  const edgeX = width / 2;
  const tassels = sampleInterval(
    0.02 - depth / 2,
    depth / 2 - 0.02,
    Math.round(depth / TASSEL_SPACING),
  ).map((z, index) => {
    const tip: Point3 = [
      edgeX + 0.06 + 0.015 * hashIntegers(index),
      0.006,
      z + 0.024 * (hashIntegers(index, 1) - 0.5),
    ];
    return createTube(
      yarn,
      [[edgeX - 0.005, 0.006, z], [edgeX + 0.03, 0.006, z], tip],
      [0.004, 0.006],
      { segmentCount: 2, sideCount: 5 },
    );
  });
  return mirrorX(tassels);
}
