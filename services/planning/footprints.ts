import {
  COLLISION_SHAPE_BY_CATEGORY,
  COLLISION_SHAPE_BY_NAME,
  type CollisionPart,
  type CollisionShape,
  DEFAULT_COLLISION_SHAPE,
} from '@/data/collisionShapes';
import type { Vector3 } from '@/types/geometry';
import type { Model } from '@/types/model';
import type { UnitSystem } from '@/types/settings';
import type { PlacedItem } from '@/types/space';
import { formatPercentage } from '@/utils/formatting';
import { getModelSize } from '@/utils/modelSize';
import { projectToPlan } from '@/utils/planPoints';
import {
  getCorners,
  getRectanglePoint,
  type Interval,
  type OrientedRectangle,
  type Polygon,
} from '@/utils/polygons';
import { getPosition, getYaw } from '@/utils/pose';
import { formatDimensions } from '@/utils/units';

const ELLIPSE_VERTEX_COUNT = 16;
/** A model is flat if its height is at most this fraction of its shorter side. */
const MAX_FLAT_HEIGHT_RATIO = 0.05;
/** The real size is unknown. This one is only large enough to draw and select. */
const MISSING_MODEL_SIZE: Vector3 = [0.5, 0.5, 0.5];

/** An upright prism in world space. */
export interface Collider {
  outline: Polygon;
  heightRange: Interval;
}

/** The space that an item takes up. The rectangle is its model's bounds, seen from above. */
export interface Footprint extends OrientedRectangle {
  item: PlacedItem;
  /** Undefined if the model's record is missing. */
  model: Model | undefined;
  name: string;
  /** From the center to a corner. */
  boundingRadius: number;
  heightRange: Interval;
  /** True for a rug, or anything else that furniture can stand on without being raised. */
  isFlat: boolean;
  colliders: Collider[];
}

function getCollisionShape(model: Model | undefined): CollisionShape {
  if (model?.source !== 'builtin') return DEFAULT_COLLISION_SHAPE;
  return (
    COLLISION_SHAPE_BY_NAME[model.name] ??
    COLLISION_SHAPE_BY_CATEGORY[model.category] ??
    DEFAULT_COLLISION_SHAPE
  );
}

function inscribeEllipse(rectangle: OrientedRectangle): Polygon {
  return Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
    return getRectanglePoint(rectangle, [(1 + Math.cos(angle)) / 2, (1 + Math.sin(angle)) / 2]);
  });
}

function createCollider(
  { outline, x, y, z }: CollisionPart,
  bounds: OrientedRectangle,
  [bottomY, topY]: Interval,
): Collider {
  const rectangle: OrientedRectangle = {
    center: getRectanglePoint(bounds, [(x[0] + x[1]) / 2, (z[0] + z[1]) / 2]),
    width: bounds.width * (x[1] - x[0]),
    depth: bounds.depth * (z[1] - z[0]),
    yaw: bounds.yaw,
  };
  const height = topY - bottomY;
  return {
    outline: outline === 'ellipse' ? inscribeEllipse(rectangle) : getCorners(rectangle),
    heightRange: [bottomY + y[0] * height, bottomY + y[1] * height],
  };
}

export function createFootprint(item: PlacedItem, model: Model | undefined): Footprint {
  const [width, height, depth] = model ? getModelSize(model, item.scale) : MISSING_MODEL_SIZE;
  const position = getPosition(item.transform);
  const yaw = getYaw(item.transform) + item.rotationY;
  const bounds: OrientedRectangle = { center: projectToPlan(position), width, depth, yaw };
  const bottomY = position[1] + item.heightOffset;
  const heightRange: Interval = [bottomY, bottomY + height];
  return {
    ...bounds,
    item,
    model,
    name: model?.name ?? 'Missing model',
    boundingRadius: Math.hypot(width, depth) / 2,
    heightRange,
    isFlat: height <= MAX_FLAT_HEIGHT_RATIO * Math.min(width, depth),
    colliders: getCollisionShape(model).map((part) => createCollider(part, bounds, heightRange)),
  };
}

const footprintCache = new WeakMap<PlacedItem, Footprint>();

/** An unchanged item keeps its footprint object, so that an edit re-renders only what it changed. */
export function getFootprint(item: PlacedItem, models: Model[]): Footprint {
  const model = models.find(({ id }) => id === item.modelId);
  const cachedFootprint = footprintCache.get(item);
  if (cachedFootprint && cachedFootprint.model === model) return cachedFootprint;
  const footprint = createFootprint(item, model);
  footprintCache.set(item, footprint);
  return footprint;
}

export function getFootprints(items: PlacedItem[], models: Model[]): Footprint[] {
  return items.map((item) => getFootprint(item, models));
}

/** Rugs first, then from the lowest to the highest. */
export function sortByDrawingOrder(footprints: Footprint[]): Footprint[] {
  const getTopY = ({ colliders }: Footprint): number => colliders[0].heightRange[1];
  return [...footprints].sort(
    (first, second) =>
      Number(second.isFlat) - Number(first.isFlat) || getTopY(first) - getTopY(second),
  );
}

/** Formats as "74 × 80 × 86 cm", followed by the scale unless the item is at true size. */
export function formatItemSize({ item, model }: Footprint, units: UnitSystem): string {
  if (!model) return 'Size unknown';
  const dimensions = formatDimensions(getModelSize(model, item.scale), units);
  return item.scale === 1 ? dimensions : `${dimensions} (${formatPercentage(item.scale)})`;
}
