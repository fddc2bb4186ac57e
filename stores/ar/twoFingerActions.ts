import {
  advanceTwoFingerGesture,
  getPinchedScale,
  getTwistedRotation,
  INITIAL_TWO_FINGER_GESTURE,
  type TwoFingerGesture,
  type TwoFingerInput,
} from '@/services/ar/twoFingerGesture';
import { getSelectedItem } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';

import type { AlignmentActions } from './alignmentActions';
import type { ItemActions } from './itemActions';
import type { SessionContext } from './sessionStore';

/** The pinch and rotation recognizers both call these. Together they make one gesture. */
export interface TwoFingerActions {
  beginRecognizer(): void;
  updateGesture(input: TwoFingerInput): void;
  endRecognizer(): void;
}

interface TwoFingerTarget {
  previewGesture(gesture: TwoFingerGesture): void;
  commitGesture?(): void;
}

export function createTwoFingerActions(
  { services, sessionStore, layoutStore }: SessionContext,
  { previewAdjustments, commitAdjustments }: ItemActions,
  { updateAlignment }: AlignmentActions,
): TwoFingerActions {
  let activeRecognizerCount = 0;
  let currentGesture = INITIAL_TWO_FINGER_GESTURE;
  let target: TwoFingerTarget | null = null;

  function createItemTarget(item: PlacedItem): TwoFingerTarget {
    let adjustments = { scale: item.scale, rotationY: item.rotationY };
    return {
      previewGesture(gesture) {
        const scale = getPinchedScale(item.scale, gesture);
        if (scale === 1 && adjustments.scale !== 1) services.haptics.playFeedback('snap');
        adjustments = { scale, rotationY: getTwistedRotation(item.rotationY, gesture) };
        previewAdjustments(item.id, adjustments);
      },
      commitGesture: () => commitAdjustments(item.id, adjustments),
    };
  }

  function findTarget(): TwoFingerTarget | null {
    const { phase, alignment } = sessionStore.getState();
    if (alignment) {
      return {
        previewGesture: (gesture) =>
          updateAlignment(() => ({ rotationY: getTwistedRotation(alignment.rotationY, gesture) })),
      };
    }
    const item = getSelectedItem(layoutStore.getState());
    return phase === 'editing' && item && !item.isLocked ? createItemTarget(item) : null;
  }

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
