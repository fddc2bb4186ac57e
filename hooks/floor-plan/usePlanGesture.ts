import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { FloorPlan } from '@/stores/floor-plan/createFloorPlan';

import { useFloorPlan } from './useFloorPlan';

/** A shorter movement is a tap. */
const MIN_DRAG_DISTANCE_POINTS = 8;

function createPlanGesture({ touches, view }: FloorPlan): ComposedGesture {
  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => touches.handleTap({ x, y }));
  const drag = Gesture.Pan()
    .withTestId('plan-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_POINTS)
    .onBegin(({ x, y }) => touches.recordTouchDown({ x, y }))
    .onStart(() => touches.beginDrag())
    .onUpdate(({ x, y }) => touches.moveDrag({ x, y }))
    .onEnd((_, isCompleted) => (isCompleted ? touches.endDrag() : touches.cancelDrag()));
  // The first finger can start a drag before the second one lands, so both of these cancel it.
  const twoFingerPan = Gesture.Pan()
    .withTestId('plan-pan')
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(() => touches.cancelDrag())
    .onChange(({ changeX, changeY }) => view.previewPan({ x: changeX, y: changeY }))
    .onEnd(() => view.commitViewport());
  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .onStart(() => touches.cancelDrag())
    .onChange(({ scaleChange, focalX, focalY }) => {
      // scaleChange is 0 or NaN when both fingers are at one point.
      if (scaleChange > 0) view.previewZoom(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => view.commitViewport());

  return Gesture.Race(tap, Gesture.Simultaneous(drag, twoFingerPan, pinch));
}

export function usePlanGesture(): ComposedGesture {
  const plan = useFloorPlan();
  return useMemo(() => createPlanGesture(plan), [plan]);
}
