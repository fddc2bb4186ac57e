import type { ItemPoses } from '@/types/arEngine';
import type { Matrix4 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { findMinimum } from '@/utils/arrays';
import { getDistance, getPosition, invertPose, multiplyPoses } from '@/utils/pose';

/** The rigid transform that takes `previousPose` to `currentPose`. */
export function getPoseCorrection(previousPose: Matrix4, currentPose: Matrix4): Matrix4 {
  return multiplyPoses(currentPose, invertPose(previousPose));
}

/** Moves the item and its anchor together, which keeps the offset between them. */
export function applyPoseCorrection(item: PlacedItem, correction: Matrix4): PlacedItem {
  return {
    ...item,
    transform: multiplyPoses(correction, item.transform),
    anchorTransform: item.anchorTransform && multiplyPoses(correction, item.anchorTransform),
  };
}

/**
 * Brings stored items into the relocalized world space, as
 * `restoredAnchor × inverse(anchorTransform) × transform`. An item without an anchor, such as one
 * added on the floor plan, follows the nearest anchor; if there is none it keeps its `transform`.
 */
export function restoreItemPoses(items: PlacedItem[], restoredAnchors: ItemPoses): PlacedItem[] {
  const anchors = items.flatMap(({ id, anchorTransform }) => {
    const restoredPose = restoredAnchors[id];
    return anchorTransform && restoredPose ? [{ id, anchorTransform, restoredPose }] : [];
  });
  const anchorById = new Map(anchors.map((anchor) => [anchor.id, anchor]));

  return items.map((item) => {
    const anchor =
      anchorById.get(item.id) ??
      findMinimum(anchors, ({ anchorTransform }) =>
        getDistance(getPosition(anchorTransform), getPosition(item.transform)),
      );
    if (!anchor) return item;
    const correction = getPoseCorrection(anchor.anchorTransform, anchor.restoredPose);
    return applyPoseCorrection(item, correction);
  });
}

/** The records to store beside a world map whose anchors have `anchorPoses`. */
export function attachAnchorPoses(items: PlacedItem[], anchorPoses: ItemPoses): PlacedItem[] {
  return items.map((item) => {
    const anchorPose = anchorPoses[item.id] ?? null;
    return { ...item, transform: anchorPose ?? item.transform, anchorTransform: anchorPose };
  });
}
