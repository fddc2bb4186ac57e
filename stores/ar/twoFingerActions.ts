import { getPinchedScale, getTwistedRotation } from '@/services/ar/twoFingerGesture';
import {
  createTwoFingerTracker,
  type TwoFingerTarget,
  type TwoFingerTracker,
} from '@/services/ar/twoFingerTracker';
import { getSelectedItem } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';

import type { AlignmentActions } from './alignmentActions';
import type { ItemActions } from './itemActions';
import type { SessionContext } from './sessionStore';

export function createTwoFingerActions(
  { services, sessionStore, layoutStore }: SessionContext,
  { previewAdjustments, commitAdjustments }: ItemActions,
  { updateAlignment }: AlignmentActions,
): TwoFingerTracker {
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

  return createTwoFingerTracker(findTarget);
}
