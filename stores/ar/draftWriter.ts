import { type CapturedScan, stageScan } from '@/services/ar/scanStaging';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import { attachAnchorPoses } from '@/services/layout/anchorPoses';
import { createDraftScheduler, type DraftScheduler } from '@/stores/draftScheduler';
import { findItem } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';

import { hasUnsavedWork, type SessionContext } from './sessionStore';

/** A world map takes megabytes, so most draft writes keep the previous one. */
export const DRAFT_SCAN_INTERVAL_MS = 60_000;

/** Keeps a draft stored exactly while the session has unsaved work. */
export interface DraftWriter extends Pick<DraftScheduler, 'flushDraft'> {
  observeEdits(): Unsubscribe[];
  /** Call when the items move to a world space that the draft's world map does not describe. */
  invalidateScan(): void;
  /** Leaves the stored draft as it is. Later edits go to a new one. */
  beginNewDraft(): void;
}

export function createDraftWriter(context: SessionContext): DraftWriter {
  const { services, source, sessionStore, layoutStore, showToast } = context;
  const { observeEdits, scheduleWrite, flushDraft } = createDraftScheduler({
    layoutStore,
    showToast,
    writeDraft,
  });
  let draftId = source.draftId ?? services.createId();
  let hasValidScan = source.draftId !== null && source.worldMapUri !== null;
  let lastScanTimeMs = -Infinity;

  async function captureScanIfDue(items: PlacedItem[]): Promise<CapturedScan | null> {
    const session = sessionStore.getState();
    const isDue = !hasValidScan || Date.now() - lastScanTimeMs >= DRAFT_SCAN_INTERVAL_MS;
    if (!isDue || !canSaveWorldMap(session) || session.isRecording) return null;
    // The items are still worth storing when the scan fails.
    return stageScan(services, items).catch(() => null);
  }

  /** Later writes keep this scan, so each item must record where its anchor is in it. */
  function recordScanAnchors(scannedItems: PlacedItem[]): void {
    hasValidScan = true;
    lastScanTimeMs = Date.now();
    layoutStore.getState().rewriteHistory((items) =>
      items.map((item) => ({
        ...item,
        anchorTransform: findItem({ items: scannedItems }, item.id)?.transform ?? null,
      })),
    );
  }

  async function writeDraft(): Promise<void> {
    const { spaceId, unrestoredItems } = sessionStore.getState();
    const layout = layoutStore.getState();
    if (!hasUnsavedWork(layout, spaceId)) {
      hasValidScan = false;
      return services.drafts.deleteDraft(draftId);
    }

    const captured = await captureScanIfDue(layout.items);
    const items = captured ? attachAnchorPoses(layout.items, captured.anchorPoses) : layout.items;
    await services.drafts.saveDraft({
      id: draftId,
      editor: 'ar',
      spaceId,
      items: [...items, ...attachAnchorPoses(unrestoredItems, {})],
      scan: captured?.scan ?? (hasValidScan ? undefined : null),
    });
    if (captured) recordScanAnchors(layout.items);
  }

  return {
    observeEdits: () => [
      observeEdits(),
      sessionStore.subscribe((session, previous) => {
        const hasBecomeMapped = canSaveWorldMap(session) && !canSaveWorldMap(previous);
        if (hasBecomeMapped && !hasValidScan) scheduleWrite();
        // The system can kill an app in the background without notice.
        if (session.isInterrupted && !previous.isInterrupted) void flushDraft();
      }),
    ],
    flushDraft,
    invalidateScan() {
      hasValidScan = false;
      scheduleWrite();
    },
    beginNewDraft() {
      draftId = services.createId();
      hasValidScan = false;
    },
  };
}
