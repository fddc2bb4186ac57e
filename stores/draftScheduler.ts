import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '@/types/subscription';

import type { LayoutStore } from './layoutStore';
import type { ToastState } from './toastStore';

export const DRAFT_DEBOUNCE_MS = 1000;

export interface DraftScheduler {
  /** Schedules a write after every edit and every save. */
  observeEdits(): Unsubscribe;
  scheduleWrite(): void;
  /** Performs a scheduled write now. Resolves when no write is left. */
  flushDraft(): Promise<void>;
  /** Writes now, also if an earlier write has failed, and rejects if this one fails. */
  storeDraft(): Promise<void>;
}

interface DraftSchedulerOptions extends Pick<ToastState, 'showToast'> {
  layoutStore: LayoutStore;
  /** Stores the draft, or deletes it if nothing is unsaved. */
  writeDraft(): Promise<unknown>;
}

/** Debounces draft writes and runs them one at a time. Only the first failure shows a toast. */
export function createDraftScheduler(options: DraftSchedulerOptions): DraftScheduler {
  const { layoutStore, showToast, writeDraft } = options;
  const mutex = new Mutex();
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let hasReportedFailure = false;

  function reportFailure(): void {
    if (!hasReportedFailure) showToast("Couldn't back up your unsaved changes", 'warning');
    hasReportedFailure = true;
  }

  async function storeDraft(): Promise<void> {
    clearTimeout(timerId);
    timerId = undefined;
    await mutex.runExclusive(writeDraft);
  }

  function flushDraft(): Promise<void> {
    return timerId === undefined ? mutex.waitForUnlock() : storeDraft().catch(reportFailure);
  }

  function scheduleWrite(): void {
    clearTimeout(timerId);
    timerId = setTimeout(flushDraft, DRAFT_DEBOUNCE_MS);
  }

  function observeEdits(): Unsubscribe {
    return layoutStore.subscribe((layout, previous) => {
      const isEdited = layout.revision !== previous.revision;
      if (isEdited || layout.savedRevision !== previous.savedRevision) scheduleWrite();
    });
  }

  return { observeEdits, scheduleWrite, flushDraft, storeDraft };
}
