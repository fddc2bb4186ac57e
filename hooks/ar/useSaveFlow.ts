import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import {
  DRAFT_PROMPT,
  SAVE_PROMPT,
  SPACE_LIMIT_PROMPT,
  UNMAPPED_ROOM_PROMPT,
} from '@/hooks/savePrompts';
import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import type { DialogContent } from '@/stores/dialogStore';

import { useArSession, useHasUnsavedWork } from './useArSession';

interface SaveRequest {
  /** The navigation that waits for this save. */
  leaveAction: NavigationAction | null;
}

interface SaveFlow {
  isSheetOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
  finishSave(): void;
}

/** Opens and closes the Save sheet, and asks before any navigation away from unsaved work. */
export function useSaveFlow(): SaveFlow {
  const { saving, sessionStore } = useArSession();
  const navigation = useRootNavigation();
  const { spaces } = useServices();
  const { showDialog, showError } = useDialog();
  const [request, setRequest] = useState<SaveRequest | null>(null);

  function openSheet(leaveAction: NavigationAction | null): void {
    saving.prepareSave();
    setRequest({ leaveAction });
  }

  function closeSheet(): void {
    saving.releasePreparedScan();
    setRequest(null);
  }

  /** Offers a draft when a save would be refused, so that leaving does not require a discard. */
  function getLeavePrompt(): DialogContent {
    const session = sessionStore.getState();
    if (session.phase !== 'editing') return DRAFT_PROMPT;
    if (session.spaceId === null && !spaces.canCreateSpace()) return SPACE_LIMIT_PROMPT;
    return canSaveWorldMap(session) ? SAVE_PROMPT : UNMAPPED_ROOM_PROMPT;
  }

  async function confirmLeaving(leaveAction: NavigationAction): Promise<void> {
    const actionId = await showDialog(getLeavePrompt());
    if (actionId === 'save') openSheet(leaveAction);
    if (actionId === 'discard') await saving.discardUnsavedWork();
    if (actionId === 'keepDraft') await saving.storeDraft();
    if (actionId === 'discard' || actionId === 'keepDraft') navigation.dispatch(leaveAction);
  }

  usePreventRemove(useHasUnsavedWork(), ({ data }) => confirmLeaving(data.action).catch(showError));

  return {
    isSheetOpen: request !== null,
    openSheet: () => openSheet(null),
    closeSheet,
    finishSave() {
      closeSheet();
      if (request?.leaveAction) navigation.dispatch(request.leaveAction);
    },
  };
}
