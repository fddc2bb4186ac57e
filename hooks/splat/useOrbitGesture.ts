import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraMotion, ImmersiveSession } from '@/stores/splat/immersiveSession';
import { clampNumber } from '@/utils/numbers';

/** A pinch's reported velocity spikes as the fingers lift. */
const MAX_ZOOM_VELOCITY = 2;

function createOrbitGesture(session: ImmersiveSession, hasInertia: boolean): ComposedGesture {
  // iOS keeps an active one-finger pan running when a second finger lands.
  let isOrbitCancelled = false;

  function beginOrbit(): void {
    isOrbitCancelled = false;
    session.stopInertia();
  }

  function cancelOrbit(): void {
    isOrbitCancelled = true;
  }

  function moveOrbit(orbitX: number, orbitY: number): void {
    if (!isOrbitCancelled) session.moveCamera({ orbitX, orbitY });
  }

  function endOrbit(orbitX: number, orbitY: number, isCompleted: boolean): void {
    endMotion({ orbitX, orbitY }, isCompleted && !isOrbitCancelled);
  }

  function endMotion(velocity: CameraMotion, isCompleted: boolean): void {
    if (hasInertia && isCompleted) session.startInertia(velocity);
  }

  const orbit = Gesture.Pan()
    .withTestId('splat-orbit')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(() => beginOrbit())
    .onChange(({ changeX, changeY }) => moveOrbit(changeX, changeY))
    .onEnd(({ velocityX, velocityY }, isCompleted) => endOrbit(velocityX, velocityY, isCompleted));
  const pan = Gesture.Pan()
    .withTestId('splat-pan')
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(() => cancelOrbit())
    .onChange(({ changeX, changeY }) => session.moveCamera({ panX: changeX, panY: changeY }))
    .onEnd(({ velocityX, velocityY }, isCompleted) =>
      endMotion({ panX: velocityX, panY: velocityY }, isCompleted),
    );
  const zoom = Gesture.Pinch()
    .withTestId('splat-zoom')
    .runOnJS(true)
    .onStart(() => cancelOrbit())
    .onChange(({ scaleChange }) => {
      if (scaleChange > 0) session.moveCamera({ zoom: Math.log(scaleChange) });
    })
    .onEnd(({ velocity }, isCompleted) =>
      endMotion(
        { zoom: clampNumber(velocity || 0, -MAX_ZOOM_VELOCITY, MAX_ZOOM_VELOCITY) },
        isCompleted,
      ),
    );
  const doubleTap = Gesture.Tap()
    .withTestId('splat-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => session.resetCamera());

  return Gesture.Race(doubleTap, Gesture.Simultaneous(orbit, pan, zoom));
}

export function useOrbitGesture(session: ImmersiveSession): ComposedGesture {
  const isMotionReduced = useReducedMotion();
  return useMemo(() => createOrbitGesture(session, !isMotionReduced), [session, isMotionReduced]);
}
