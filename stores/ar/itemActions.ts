import type { NudgeDirection } from '@/services/layout/nudgeOffset';
import { findItem, type LayoutState } from '@/stores/layoutStore';
import type { ItemAdjustments } from '@/types/arEngine';
import type { ItemPlayback } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';
import { getPosition, getYaw, getYawTowards } from '@/utils/pose';

import { applyAnchorDrift, findNudgeOffset, refreshSurfaces } from './engineQueries';
import type { SessionContext } from './sessionStore';

/** The item edits that involve the session. All others are the layout store's own. */
export interface ItemActions {
  observeItems(): Unsubscribe[];
  /** Shows the values on the selected item, without an edit. */
  previewAdjustments(itemId: string, adjustments: Partial<ItemAdjustments>): void;
  commitAdjustments(itemId: string, adjustments: Partial<ItemAdjustments>): void;
  nudgeItem(itemId: string, direction: NudgeDirection): void;
  turnTowardsCamera(itemId: string): void;
  changePlayback(itemId: string, playback: ItemPlayback): void;
}

function hasSamePlayback(first?: ItemPlayback, second?: ItemPlayback): boolean {
  return first?.activeClip === second?.activeClip && first?.loop === second?.loop;
}

export function createItemActions(context: SessionContext): ItemActions {
  const { services, sessionStore, layoutStore, reportError } = context;
  const { arEngine } = services;
  const { updateItem } = layoutStore.getState();

  function updateFinishedClips(getItemIds: (itemIds: string[]) => string[]): void {
    sessionStore.setState(({ finishedClipItemIds }) => ({
      finishedClipItemIds: getItemIds(finishedClipItemIds),
    }));
  }

  function handleLayoutChange(layout: LayoutState, previous: LayoutState): void {
    const isEdited = layout.revision !== previous.revision;
    if (isEdited) {
      updateFinishedClips((itemIds) =>
        itemIds.filter((id) => hasSamePlayback(findItem(layout, id), findItem(previous, id))),
      );
    }
    const isNewSelection = layout.selectedItemId !== previous.selectedItemId;
    if (isNewSelection) sessionStore.setState({ liveAdjustments: {} });
    if (layout.selectedItemId === null) return;
    if (isNewSelection) applyAnchorDrift(context, layout.selectedItemId).catch(reportError);
    if (isNewSelection || isEdited) refreshSurfaces(context).catch(reportError);
  }

  async function nudgeItem(itemId: string, direction: NudgeDirection): Promise<void> {
    await applyAnchorDrift(context, itemId);
    const offset = await findNudgeOffset(context, direction);
    layoutStore.getState().nudgeItem(itemId, offset);
  }

  async function turnTowardsCamera(itemId: string): Promise<void> {
    const cameraPosition = await arEngine.getCameraPosition();
    const item = findItem(layoutStore.getState(), itemId);
    if (!item) return;
    const yaw = getYawTowards(getPosition(item.transform), cameraPosition);
    updateItem(itemId, { rotationY: yaw - getYaw(item.transform) });
  }

  return {
    observeItems: () => [
      layoutStore.subscribe(handleLayoutChange),
      sessionStore.subscribe(({ phase }, previous) => {
        // An interruption can unmount the slider before it commits.
        if (phase !== previous.phase) sessionStore.setState({ liveAdjustments: {} });
      }),
      arEngine.addListener('clipFinished', (itemId) => {
        updateFinishedClips((itemIds) => [...itemIds, itemId]);
      }),
    ],
    previewAdjustments(itemId, adjustments) {
      if (itemId !== layoutStore.getState().selectedItemId) return;
      sessionStore.setState({ liveAdjustments: adjustments });
    },
    commitAdjustments(itemId, adjustments) {
      updateItem(itemId, adjustments);
      sessionStore.setState({ liveAdjustments: {} });
    },
    nudgeItem: (itemId, direction) => void nudgeItem(itemId, direction).catch(reportError),
    turnTowardsCamera: (itemId) => void turnTowardsCamera(itemId).catch(reportError),
    changePlayback(itemId, { activeClip, loop, isClipPaused }) {
      updateItem(itemId, { activeClip, loop, isClipPaused });
      updateFinishedClips((itemIds) => itemIds.filter((id) => id !== itemId));
    },
  };
}
