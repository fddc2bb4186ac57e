import {
  advanceTwoFingerGesture,
  INITIAL_TWO_FINGER_GESTURE,
  type TwoFingerGesture,
  type TwoFingerInput,
} from './twoFingerGesture';

export interface TwoFingerTarget {
  previewGesture(gesture: TwoFingerGesture): void;
  commitGesture?(): void;
}

/** The pinch and rotation recognizers both call these. Together they make one gesture. */
export interface TwoFingerTracker {
  beginRecognizer(): void;
  updateGesture(input: TwoFingerInput): void;
  endRecognizer(): void;
}

/** `findTarget` is called once per gesture, as its first recognizer begins. */
export function createTwoFingerTracker(findTarget: () => TwoFingerTarget | null): TwoFingerTracker {
  let activeRecognizerCount = 0;
  let currentGesture = INITIAL_TWO_FINGER_GESTURE;
  let target: TwoFingerTarget | null = null;

  return {
    beginRecognizer() {
      activeRecognizerCount += 1;
      if (activeRecognizerCount > 1) return;
      currentGesture = INITIAL_TWO_FINGER_GESTURE;
      target = findTarget();
    },
    updateGesture(input) {
      currentGesture = advanceTwoFingerGesture(currentGesture, input);
      target?.previewGesture(currentGesture);
    },
    endRecognizer() {
      activeRecognizerCount -= 1;
      if (activeRecognizerCount === 0) target?.commitGesture?.();
    },
  };
}
