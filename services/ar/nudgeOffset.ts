import { NUDGE_STEP_METERS } from '@/config/editing';
import type { PlanPoint, Ray } from '@/types/geometry';

export type NudgeDirection = 'left' | 'right' | 'away' | 'closer';

/**
 * One step in world space, as the user faces. The rays pass through the middle of the view's left
 * and right edges: unlike the forward ray, they give a heading when the camera points straight down.
 */
export function getNudgeOffset(direction: NudgeDirection, leftRay: Ray, rightRay: Ray): PlanPoint {
  const rightAngle = Math.atan2(
    rightRay.direction[2] - leftRay.direction[2],
    rightRay.direction[0] - leftRay.direction[0],
  );
  const x = Math.cos(rightAngle) * NUDGE_STEP_METERS;
  const z = Math.sin(rightAngle) * NUDGE_STEP_METERS;
  const offsets: Record<NudgeDirection, PlanPoint> = {
    right: [x, z],
    left: [-x, -z],
    away: [z, -x],
    closer: [-z, x],
  };
  return offsets[direction];
}
