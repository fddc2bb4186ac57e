import type { ModelCategory } from '@/types/catalog';

type Range = [start: number, end: number];

/** An upright prism. Ranges are fractions of the model's bounds, from the left, bottom and back. */
export interface CollisionPart {
  outline: 'rectangle' | 'ellipse';
  x: Range;
  y: Range;
  z: Range;
}

/** The top of the first part sets the model's drawing order on the floor plan. */
export type CollisionShape = CollisionPart[];

const BOX: CollisionPart = { outline: 'rectangle', x: [0, 1], y: [0, 1], z: [0, 1] };
const CYLINDER: CollisionPart = { ...BOX, outline: 'ellipse' };

const LEG_RANGES: Range[] = [
  [0.07, 0.12],
  [0.88, 0.93],
];

const FOUR_LEGGED_TABLE: CollisionShape = [
  { ...BOX, y: [0.9, 1] },
  ...LEG_RANGES.flatMap((x) => LEG_RANGES.map((z) => ({ ...BOX, x, z }))),
];

/** The desk's bounds include a rail that stands above its work surface. */
const DESK_SURFACE_FRACTION = 0.92;

export const DEFAULT_COLLISION_SHAPE: CollisionShape = [BOX];

export const COLLISION_SHAPE_BY_CATEGORY: Partial<Record<ModelCategory, CollisionShape>> = {
  // The seat and arms pass under a tabletop, and the back does not.
  chairs: [
    { ...BOX, y: [0, 0.75] },
    { ...BOX, z: [0, 0.2] },
  ],
  lamps: [CYLINDER],
  // The outer leaves bend.
  plants: [{ ...CYLINDER, x: [0.15, 0.85], z: [0.15, 0.85] }],
};

/** For built-in models. It takes precedence over the category. */
export const COLLISION_SHAPE_BY_NAME: Partial<Record<string, CollisionShape>> = {
  'Arc lamp': [
    { ...BOX, y: [0.75, 1] },
    { ...CYLINDER, x: [0, 0.25] },
  ],
  'Corner sofa': [
    { ...BOX, z: [0, 0.6] },
    { ...BOX, x: [0.07, 0.36] },
  ],
  'Counter stool': [CYLINDER],
  'Dining table': FOUR_LEGGED_TABLE,
  Pouf: [CYLINDER],
  'Round jute rug': [CYLINDER],
  'Round table': [
    { ...CYLINDER, y: [0.9, 1] },
    { ...CYLINDER, x: [0.3, 0.7], z: [0.3, 0.7] },
  ],
  'Side table': [CYLINDER],
  'Woven bench': [BOX],
  'Writing desk': FOUR_LEGGED_TABLE.map((part) => ({
    ...part,
    y: [part.y[0], DESK_SURFACE_FRACTION],
  })),
};
