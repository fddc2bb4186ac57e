import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { DialogContent } from '@/stores/dialogStore';

import { useArSession, useHasUnsavedWork } from './useArSession';

export const SAVE_PROMPT: DialogContent = {
  title: 'Save before leaving?',
  message: 'Your layout has changes that are not saved yet.',
  actions: [
    { id: 'save', label: 'Save and leave', variant: 'primary' },
    { id: 'discard', label: 'Discard changes', variant: 'destructiveSecondary' },
    { id: 'cancel', label: 'Keep editing', variant: 'plain' },
  ],
};

/** Without tracking there is no world map, so there can be no Space. */
const DRAFT_PROMPT: DialogContent = {
  title: 'Keep your changes?',
  message: 'Your layout is not saved yet. Keep it as a draft to continue it later from Home.',
  actions: [
    { id: 'keepDraft', label: 'Keep as draft', variant: 'primary' },
    { id: 'discard', label: 'Discard changes', variant: 'destructiveSecondary' },
    { id: 'cancel', label: 'Cancel', variant: 'plain' },
  ],
};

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
  const { showDialog } = useDialog();
  const [request, setRequest] = useState<SaveRequest | null>(null);

  function openSheet(leaveAction: NavigationAction | null): void {
    saving.prepareSave();
    setRequest({ leaveAction });
  }

  function closeSheet(): void {
    saving.releasePreparedScan();
    setRequest(null);
  }

  async function confirmLeaving(leaveAction: NavigationAction): Promise<void> {
    const isTracking = sessionStore.getState().phase === 'editing';
    const actionId = await showDialog(isTracking ? SAVE_PROMPT : DRAFT_PROMPT);
    if (actionId === 'save') openSheet(leaveAction);
    if (actionId === 'discard') await saving.discardUnsavedWork();
    if (actionId === 'discard' || actionId === 'keepDraft') navigation.dispatch(leaveAction);
  }

  usePreventRemove(useHasUnsavedWork(), ({ data }) => void confirmLeaving(data.action));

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
