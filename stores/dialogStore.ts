import { createStore, type StoreApi } from 'zustand';

export interface DialogAction {
  id: string;
  label: string;
  variant: 'primary' | 'secondary' | 'destructive' | 'destructiveSecondary' | 'plain';
}

export interface DialogContent {
  title: string;
  message: string;
  /** From top to bottom. */
  actions: DialogAction[];
}

interface PendingDialog extends DialogContent {
  resolve(actionId: string | null): void;
}

export interface DialogState {
  /** The first is visible; the others wait for it. */
  queue: PendingDialog[];
  /**
   * Resolves with the id of the chosen action, or null if the dialog is dismissed. A duplicate of a
   * queued dialog, as a double tap produces, resolves with null at once.
   */
  showDialog(content: DialogContent): Promise<string | null>;
  closeDialog(actionId: string | null): void;
}

export type DialogStore = StoreApi<DialogState>;

function hasSameText(first: DialogContent, second: DialogContent): boolean {
  return first.title === second.title && first.message === second.message;
}

export function createDialogStore(): DialogStore {
  return createStore((set, get) => ({
    queue: [],
    showDialog: (content) =>
      new Promise((resolve) => {
        const { queue } = get();
        if (queue.some((dialog) => hasSameText(dialog, content))) resolve(null);
        else set({ queue: [...queue, { ...content, resolve }] });
      }),
    closeDialog: (actionId) => {
      const [visibleDialog, ...queue] = get().queue;
      set({ queue });
      visibleDialog?.resolve(actionId);
    },
  }));
}
