import { applyPoseCorrection, getPoseCorrection } from '@/services/layout/anchorPoses';
import { getNudgeOffset, type NudgeDirection } from '@/services/layout/nudgeOffset';
import { findItem } from '@/stores/layoutStore';
import type { PlanPoint, ScreenPoint, Vector3 } from '@/types/geometry';

import { getSegmentYaw, projectToPlan, type Segment } from '@/utils/planPoints';
import type { SessionContext } from './sessionStore';

/** Per matrix element: a millimeter, or about 0.06°. Smaller differences are rounding. */
const DRIFT_TOLERANCE = 0.001;

/** Tells the user when there is no surface at `point`. */
export async function findSurfacePosition(
  { services, showToast }: SessionContext,
  point: ScreenPoint,
): Promise<Vector3 | null> {
  const hit = await services.arEngine.hitTest(point.x, point.y);
  if (!hit) showToast('Point at a detected surface');
  return hit?.position ?? null;
}

/** The engine moves anchors as its map improves. An edit must start from where the item is now. */
export async function applyAnchorDrift(
  { services, layoutStore }: SessionContext,
  itemId: string,
): Promise<void> {
  const transform = findItem(layoutStore.getState(), itemId)?.transform;
  const anchorPose = (await services.arEngine.getItemPoses())[itemId];
  const isAnswerStale = transform !== findItem(layoutStore.getState(), itemId)?.transform;
  if (!transform || !anchorPose || isAnswerStale) return;
  if (anchorPose.every((value, index) => Math.abs(value - transform[index]) < DRIFT_TOLERANCE)) {
    return;
  }

  const correction = getPoseCorrection(transform, anchorPose);
  layoutStore
    .getState()
    .rewriteHistory((items) =>
      items.map((item) => (item.id === itemId ? applyPoseCorrection(item, correction) : item)),
    );
}

export async function refreshSurfaces({ services, sessionStore }: SessionContext): Promise<void> {
  sessionStore.setState({ surfaces: await services.arEngine.getSurfaces() });
}

/**
 * One step as the user faces. The rays pass through the middle of the view's left and right edges:
 * unlike the forward ray, they give a heading when the camera points straight down.
 */
export async function findNudgeOffset(
  { services: { arEngine }, sessionStore }: SessionContext,
  direction: NudgeDirection,
): Promise<PlanPoint> {
  const { width, height } = sessionStore.getState().viewSize;
  const leftRay = await arEngine.getScreenRay(0, height / 2);
  const rightRay = await arEngine.getScreenRay(width, height / 2);
  if (!leftRay || !rightRay) return [0, 0];

  const rightwardAxis: Segment = [
    projectToPlan(leftRay.direction),
    projectToPlan(rightRay.direction),
  ];
  return getNudgeOffset(direction, getSegmentYaw(rightwardAxis));
}
