import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { createTwoFingerRecognizers } from '@/hooks/ar/twoFingerRecognizers';
import type { TabletopSession } from '@/stores/splat/tabletopSession';

function createTabletopGesture(session: TabletopSession): ComposedGesture {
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
  const [pinch, twist] = createTwoFingerRecognizers('splat', session.twoFingers);

  return Gesture.Race(tap, Gesture.Simultaneous(drag, pinch, twist));
}

export function useTabletopGesture(session: TabletopSession): ComposedGesture {
  return useMemo(() => createTabletopGesture(session), [session]);
}
