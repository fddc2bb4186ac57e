import type { Vector3 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { createPose, multiplyPoses } from '@/utils/pose';

import { getPoseCorrection } from './anchorPoses';

/** Moves a whole layout rigidly: `pivot` goes to `position`, and the rest turns around it. */
export interface Alignment {
  /** In the layout's own world space. */
  pivot: Vector3;
  /** In the current session's world space. */
  position: Vector3;
  /** Radians, counterclockwise seen from above. */
  rotationY: number;
}

/** The bottom center of the box that bounds `points`. */
export function getBottomCenter(points: Vector3[]): Vector3 {
  const [xValues, yValues, zValues] = [0, 1, 2].map((axis) => points.map((point) => point[axis]));
  return [
    (Math.min(...xValues) + Math.max(...xValues)) / 2,
    Math.min(...yValues),
    (Math.min(...zValues) + Math.max(...zValues)) / 2,
  ];
}

/** The results have no `anchorTransform`, because no stored world map matches their new space. */
export function alignItems(items: PlacedItem[], alignment: Alignment): PlacedItem[] {
  const correction = getPoseCorrection(
    createPose(alignment.pivot),
    createPose(alignment.position, alignment.rotationY),
  );
  return items.map((item) => ({
    ...item,
    transform: multiplyPoses(correction, item.transform),
    anchorTransform: null,
  }));
}
