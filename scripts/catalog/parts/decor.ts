import {
  createBox,
  createLathe,
  createRange,
  type LatheOptions,
  sampleSpline,
  transformParts,
} from '../geometry';
import {
  BLUE_PAINT,
  CREAM_PAINT,
  OCHRE_PAINT,
  RUST_PAINT,
  SAGE_PAINT,
  TEAL_PAINT,
} from '../materials';
import { hashIntegers } from '../noise';
import type { Material, PartTree, Point2, Point3, Transform } from '../types';

const COVER_MATERIALS = [
  RUST_PAINT,
  CREAM_PAINT,
  TEAL_PAINT,
  OCHRE_PAINT,
  CREAM_PAINT,
  BLUE_PAINT,
  SAGE_PAINT,
];

/** Outer walls as [radius, y], for a vase of height 1. */
const VASE_PROFILES = {
  bottle: [
    [0.13, 0],
    [0.2, 0.2],
    [0.19, 0.48],
    [0.07, 0.72],
    [0.055, 0.9],
    [0.07, 1],
  ],
  globe: [
    [0.22, 0],
    [0.47, 0.25],
    [0.47, 0.58],
    [0.2, 0.85],
    [0.17, 1],
  ],
  flared: [
    [0.16, 0],
    [0.29, 0.25],
    [0.24, 0.52],
    [0.14, 0.76],
    [0.2, 1],
  ],
  bowl: [
    [0.55, 0],
    [1.15, 0.4],
    [1.45, 1],
  ],
} satisfies Record<string, Point2[]>;

export function createVase(
  material: Material,
  shape: keyof typeof VASE_PROFILES,
  height: number,
  options: LatheOptions,
): PartTree {
  const segmentCount = options.segmentCount ?? 20;
  const outerWall = sampleSpline(VASE_PROFILES[shape], segmentCount > 20 ? 20 : 12).map(
    ([radius, y]): Point2 => [radius * height, y * height],
  );
  const innerWall = outerWall
    .filter((_, index) => index > 0 && index % 2 === 0)
    .map(([radius, y]): Point2 => [radius - 0.006, y])
    .reverse();
  const innerBase: Point2 = [0, innerWall[innerWall.length - 1][1]];
  return createLathe(material, [[0, 0], ...outerWall, ...innerWall, innerBase], {
    ...options,
    segmentCount,
  });
}

/** An upright book whose spine faces +Z. */
function createBook(
  [thickness, height, depth]: Point3,
  coverIndex: number,
  transform: Transform,
): PartTree {
  const cover = COVER_MATERIALS[coverIndex % COVER_MATERIALS.length];
  return transformParts(transform, [
    createBox(cover, [thickness, height - 0.002, depth], { radius: 0 }),
    createBox(CREAM_PAINT, [thickness - 0.007, height, depth - 0.004], {
      position: [0, 0, -0.003],
      radius: 0,
    }),
    coverIndex % 3 === 0
      ? createBox(CREAM_PAINT, [thickness * 0.55, 0.05, 0.002], {
          position: [0, height * 0.22, depth / 2],
          radius: 0,
        })
      : [],
  ]);
}

/** Upright books that extend along +X from `position`. `seed` varies their sizes and colors. */
export function createBookRow(bookCount: number, position: Point3, seed: number): PartTree {
  let rowWidth = 0;
  const books = createRange(bookCount).map((index) => {
    const thickness = 0.022 + 0.02 * hashIntegers(index, 0, seed);
    const height = 0.19 + 0.065 * hashIntegers(index, 1, seed);
    rowWidth += thickness + 0.001;
    return createBook([thickness, height, height * 0.7], index + seed, {
      position: [rowWidth - thickness / 2, height / 2, 0],
    });
  });
  return transformParts({ position }, books);
}

export const STACKED_BOOK_THICKNESS = 0.03;

export function createBookStack(bookCount: number, position: Point3, seed: number): PartTree {
  const books = createRange(bookCount).map((index) =>
    createBook([STACKED_BOOK_THICKNESS, 0.25 - 0.018 * index, 0.18 - 0.01 * index], index + seed, {
      position: [0, (index + 0.5) * STACKED_BOOK_THICKNESS, 0],
      rotation: [0, 16 * (hashIntegers(index, 0, seed) - 0.5), 90],
    }),
  );
  return transformParts({ position }, books);
}
