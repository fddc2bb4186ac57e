import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { TabletopSession } from '@/stores/splat/tabletopSession';

function createTabletopGesture(session: TabletopSession): ComposedGesture {
  // The pinch and the twist are separate recognizers, and one edit lasts until both have ended.
  let activeRecognizerCount = 0;

  function beginRecognizer(): void {
    activeRecognizerCount += 1;
  }

  function endRecognizer(): void {
    activeRecognizerCount -= 1;
    if (activeRecognizerCount === 0) session.endTwoFingerGesture();
  }

  const tap = Gesture.Tap()
    .withTestId('splat-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => session.placeScene({ x, y }));
  const drag = Gesture.Pan()
    .withTestId('splat-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onStart(({ x, y }) => session.beginDrag({ x, y }))
    .onUpdate(({ x, y }) => session.moveDrag({ x, y }));
  const pinch = Gesture.Pinch()
    .withTestId('splat-pinch')
    .runOnJS(true)
    .onStart(() => beginRecognizer())
    .onUpdate(({ scale }) => session.updateTwoFingerGesture({ pinchRatio: scale }))
    .onEnd(() => endRecognizer());
  const twist = Gesture.Rotation()
    .withTestId('splat-twist')
    .runOnJS(true)
    .onStart(() => beginRecognizer())
    .onUpdate(({ rotation }) => session.updateTwoFingerGesture({ twistAngle: rotation }))
    .onEnd(() => endRecognizer());

  return Gesture.Race(tap, Gesture.Simultaneous(drag, pinch, twist));
}

export function useTabletopGesture(session: TabletopSession): ComposedGesture {
  return useMemo(() => createTabletopGesture(session), [session]);
}
