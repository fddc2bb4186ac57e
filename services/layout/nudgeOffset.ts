import { NUDGE_STEP_METERS } from '@/config/editing';
import type { PlanPoint } from '@/types/geometry';
import { rotatePoint, scalePoint } from '@/utils/planPoints';

export type NudgeDirection = 'left' | 'right' | 'away' | 'closer';

const UNIT_VECTOR_BY_DIRECTION: Record<NudgeDirection, PlanPoint> = {
  left: [-1, 0],
  right: [1, 0],
  away: [0, -1],
  closer: [0, 1],
};

/** One step in world space. `viewYaw` is the world yaw of the view's rightward axis. */
export function getNudgeOffset(direction: NudgeDirection, viewYaw: number): PlanPoint {
  return rotatePoint(scalePoint(UNIT_VECTOR_BY_DIRECTION[direction], NUDGE_STEP_METERS), viewYaw);
}
