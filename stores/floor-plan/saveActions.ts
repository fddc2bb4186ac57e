import { isDraftOutdated } from '@/services/drafts/outdatedDraft';
import { createDraftScheduler } from '@/stores/draftScheduler';
import { hasUnsavedEdits } from '@/stores/layoutStore';
import type { ToastState } from '@/stores/toastStore';
import type { Draft, Space } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';

import type { PlanContext } from './canvasStore';

export interface SaveActions {
  /** Keeps a draft stored exactly while there are unsaved edits. */
  observeEdits(): Unsubscribe;
  /** True if the plan continues a draft that is older than the stored Space. */
  isDraftOutdated(): boolean;
  /** Keeps each `anchorTransform`, from which relocalization derives the item's new pose. */
  savePlan(): Promise<void>;
  discardEdits(): Promise<void>;
}

export interface SaveOptions extends Pick<ToastState, 'showToast'> {
  space: Space;
  draft: Draft | undefined;
}

export function createSaveActions(
  { services: { spaces, drafts, device, haptics, createId }, layoutStore }: PlanContext,
  { space, draft, showToast }: SaveOptions,
): SaveActions {
  const spaceId = space.id;
  const draftId = draft?.id ?? createId();
  let isSpaceNewer = isDraftOutdated(draft, space);

  function writeDraft(): Promise<unknown> {
    const layout = layoutStore.getState();
    if (!hasUnsavedEdits(layout)) return drafts.deleteDraft(draftId);
    return drafts.saveDraft({ id: draftId, editor: 'floorPlan', spaceId, items: layout.items });
  }

  const scheduler = createDraftScheduler({ layoutStore, showToast, writeDraft });

  function clearUnsavedEdits(revision: number): Promise<void> {
    layoutStore.getState().markSaved(revision);
    return scheduler.flushDraft();
  }

  return {
    observeEdits() {
      const subscriptions = [
        scheduler.observeEdits(),
        // The system can kill an app in the background without notice.
        device.addForegroundListener(() => void scheduler.flushDraft()),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        void scheduler.flushDraft();
      };
    },
    isDraftOutdated: () => isSpaceNewer,
    async savePlan() {
      const { items, revision } = layoutStore.getState();
      await spaces.updateItems(spaceId, items);
      isSpaceNewer = false;
      await clearUnsavedEdits(revision);
      haptics.playFeedback('success');
      showToast(`Saved “${space.name}”`, 'success');
    },
    discardEdits: () => clearUnsavedEdits(layoutStore.getState().revision),
  };
}
