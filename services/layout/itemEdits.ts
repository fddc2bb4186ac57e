import { DUPLICATE_GAP_RATIO } from '@/config/editing';
import {
  MAX_HEIGHT_OFFSET_METERS,
  MAX_SCALE,
  MIN_HEIGHT_OFFSET_METERS,
  MIN_SCALE,
} from '@/config/limits';
import type { Matrix4, PlanPoint, Vector3 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { clampNumber } from '@/utils/numbers';
import { rotatePoint } from '@/utils/planPoints';
import { getDistance, getPosition, getYaw, replacePosition } from '@/utils/pose';

export type ItemChanges = Partial<Omit<PlacedItem, 'id' | 'modelId' | 'anchorTransform'>>;

export function clampScale(scale: number): number {
  return clampNumber(scale, MIN_SCALE, MAX_SCALE);
}

/** Rounds to a multiple of `step`, so that steps lead back to exactly 100% and exactly 0 m. */
export function addStep(value: number, step: number): number {
  return Math.round((value + step) / Math.abs(step)) * Math.abs(step);
}

export function createItem(id: string, modelId: string, transform: Matrix4): PlacedItem {
  return {
    id,
    modelId,
    transform,
    anchorTransform: null,
    scale: 1,
    heightOffset: 0,
    rotationY: 0,
    activeClip: null,
    loop: true,
    isClipPaused: false,
    isLocked: false,
  };
}

/** Clamps `scale` and `heightOffset`. A locked item keeps its position, rotation and size. */
export function applyItemChanges(item: PlacedItem, changes: ItemChanges): PlacedItem {
  const changedItem = { ...item, ...changes };
  const { transform, rotationY, scale, heightOffset } = item.isLocked ? item : changedItem;
  return {
    ...changedItem,
    transform,
    rotationY,
    scale: clampScale(scale),
    heightOffset: clampNumber(heightOffset, MIN_HEIGHT_OFFSET_METERS, MAX_HEIGHT_OFFSET_METERS),
  };
}

export function translatePosition([x, y, z]: Vector3, [offsetX, offsetZ]: PlanPoint): Vector3 {
  return [x + offsetX, y, z + offsetZ];
}

export function translatePose(pose: Matrix4, offset: PlanPoint): Matrix4 {
  return replacePosition(pose, translatePosition(getPosition(pose), offset));
}

/** The nearest pose along the original's +X axis that holds no other item of the same model. */
export function findDuplicatePose(
  original: PlacedItem,
  widthMeters: number,
  items: PlacedItem[],
): Matrix4 {
  const yaw = getYaw(original.transform) + original.rotationY;
  const spacing = widthMeters * (1 + DUPLICATE_GAP_RATIO);
  const offset = rotatePoint([spacing, 0], yaw);
  const occupiedPositions = items
    .filter((item) => item.modelId === original.modelId)
    .map((item) => getPosition(item.transform));
  const isOccupied = (pose: Matrix4): boolean =>
    occupiedPositions.some((position) => getDistance(position, getPosition(pose)) < spacing / 2);

  let pose = translatePose(original.transform, offset);
  while (isOccupied(pose)) pose = translatePose(pose, offset);
  return pose;
}
