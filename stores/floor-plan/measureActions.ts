import { snapToAxes, snapToOutlines } from '@/services/planning/hitTesting';
import type { PlanPoint } from '@/types/geometry';

import type { PlanContext } from './canvasStore';

/** Points are in world space. They snap to the plan's axes and to nearby outlines. */
export interface MeasureActions {
  /** Also clears an earlier measurement. */
  startMeasuring(): void;
  stopMeasuring(): void;
  /** A third point starts a new measurement. */
  addPoint(point: PlanPoint): void;
  movePoint(index: number, point: PlanPoint): void;
}

export function createMeasureActions(context: PlanContext): MeasureActions {
  const { services, room, canvasStore, layoutStore, getFootprints } = context;
  const getPoints = (): PlanPoint[] => canvasStore.getState().measurementPoints ?? [];

  function snapPoint(point: PlanPoint, otherEnd: PlanPoint | undefined): PlanPoint {
    const { viewport } = canvasStore.getState();
    const alignedPoint = otherEnd ? snapToAxes(point, otherEnd, viewport) : point;
    return snapToOutlines(alignedPoint, room, getFootprints(), viewport);
  }

  return {
    startMeasuring() {
      layoutStore.getState().selectItem(null);
      canvasStore.setState({ measurementPoints: [] });
    },
    stopMeasuring: () => canvasStore.setState({ measurementPoints: null }),
    addPoint(point) {
      const keptPoints = getPoints().length === 1 ? getPoints() : [];
      canvasStore.setState({ measurementPoints: [...keptPoints, snapPoint(point, keptPoints[0])] });
      services.haptics.playFeedback('selection');
    },
    movePoint(index, point) {
      const measurementPoints = [...getPoints()];
      measurementPoints[index] = snapPoint(point, measurementPoints[1 - index]);
      canvasStore.setState({ measurementPoints });
    },
  };
}
