import { Gesture, type GestureType } from 'react-native-gesture-handler';
import type { TwoFingerTracker } from '@/services/ar/twoFingerTracker';

/** A pinch and a twist recognizer that both report to `tracker`. */
export function createTwoFingerRecognizers(
  testIdPrefix: string,
  tracker: TwoFingerTracker,
): GestureType[] {
  const pinch = Gesture.Pinch()
    .withTestId(`${testIdPrefix}-pinch`)
    .runOnJS(true)
    .onStart(() => tracker.beginRecognizer())
    .onUpdate(({ scale }) => tracker.updateGesture({ pinchRatio: scale }))
    .onEnd(() => tracker.endRecognizer());
  const twist = Gesture.Rotation()
    .withTestId(`${testIdPrefix}-twist`)
    .runOnJS(true)
    .onStart(() => tracker.beginRecognizer())
    .onUpdate(({ rotation }) => tracker.updateGesture({ twistAngle: rotation }))
    .onEnd(() => tracker.endRecognizer());
  return [pinch, twist];
}
