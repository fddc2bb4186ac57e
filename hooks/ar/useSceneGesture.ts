import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { ArSession } from '@/stores/ar/createArSession';

import { createTwoFingerRecognizers } from './twoFingerRecognizers';
import { useArSession } from './useArSession';

function createSceneGesture({ touches, twoFingers }: ArSession): ComposedGesture {
  function beginTwoFingerRecognizer(): void {
    // The first finger can start a drag before the second one lands.
    touches.endDrag();
    twoFingers.beginRecognizer();
  }

  const tap = Gesture.Tap()
    .withTestId('scene-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => touches.handleTap({ x, y }));
  const drag = Gesture.Pan()
    .withTestId('scene-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => touches.recordTouchDown({ x, y }))
    .onStart(() => touches.beginDrag())
    .onUpdate(({ x, y }) => touches.moveDrag({ x, y }))
    .onEnd(() => touches.endDrag());
  const [pinch, twist] = createTwoFingerRecognizers('scene', {
    ...twoFingers,
    beginRecognizer: beginTwoFingerRecognizer,
  });

  return Gesture.Race(tap, Gesture.Simultaneous(drag, pinch, twist));
}

export function useSceneGesture(): ComposedGesture {
  const session = useArSession();
  return useMemo(() => createSceneGesture(session), [session]);
}
