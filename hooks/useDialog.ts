import { useMemo } from 'react';

import type { DialogState } from '@/stores/dialogStore';
import { describeError } from '@/utils/errorMessages';

import { useStores } from './useStores';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** The functions keep their identity across renders. */
export interface DialogControls extends Pick<DialogState, 'showDialog'> {
  showMessage(title: string, message: string): Promise<void>;
  showError(error: unknown): Promise<void>;
  confirmDestructiveAction(confirmation: Confirmation): Promise<boolean>;
}

function createDialogControls(showDialog: DialogState['showDialog']): DialogControls {
  async function showMessage(title: string, message: string): Promise<void> {
    await showDialog({ title, message, actions: [{ id: 'ok', label: 'OK', variant: 'primary' }] });
  }

  function showError(error: unknown): Promise<void> {
    const { title, detail } = describeError(error);
    return showMessage(title, detail);
  }

  async function confirmDestructiveAction(confirmation: Confirmation): Promise<boolean> {
    const actionId = await showDialog({
      title: confirmation.title,
      message: confirmation.message,
      actions: [
        { id: 'confirm', label: confirmation.confirmLabel, variant: 'destructive' },
        { id: 'cancel', label: 'Cancel', variant: 'plain' },
      ],
    });
    return actionId === 'confirm';
  }

  return { showDialog, showMessage, showError, confirmDestructiveAction };
}

export function useDialog(): DialogControls {
  const { showDialog } = useStores().dialogStore.getState();
  return useMemo(() => createDialogControls(showDialog), [showDialog]);
}
