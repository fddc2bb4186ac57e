import { type CapturedScan, stageScan } from '@/services/ar/scanStaging';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import { attachAnchorPoses } from '@/services/layout/anchorPoses';
import { createDraftScheduler, type DraftScheduler } from '@/stores/draftScheduler';
import { findItem } from '@/stores/layoutStore';
import type { PlacedItem } from '@/types/space';
import type { Unsubscribe } from '@/types/subscription';

import { hasUnsavedWork, type SessionContext, type SessionState } from './sessionStore';

/** A world map takes megabytes, so most draft writes keep the previous one. */
export const DRAFT_SCAN_INTERVAL_MS = 60_000;

/** Keeps a draft stored exactly while the session has unsaved work. */
export interface DraftWriter extends Pick<DraftScheduler, 'flushDraft' | 'storeDraft'> {
  observeEdits(): Unsubscribe[];
  /** Call with items whose `anchorTransform` matches the Space's world map in this world space. */
  recordSpaceAnchors(items: PlacedItem[]): void;
  /** Call when the items move to a world space that no stored world map describes. */
  invalidateScan(): void;
  /** Leaves the stored draft as it is. Later edits go to a new one. */
  beginNewDraft(): void;
}

function canCaptureScan(session: SessionState): boolean {
  return canSaveWorldMap(session) && !session.isRecording;
}

export function createDraftWriter(context: SessionContext): DraftWriter {
  const { services, source, sessionStore, layoutStore, showToast } = context;
  const { observeEdits, scheduleWrite, flushDraft, storeDraft } = createDraftScheduler({
    layoutStore,
    showToast,
    writeDraft,
  });
  let draftId = source.draftId ?? services.createId();
  let hasValidScan = source.hasDraftScan;
  let lastScanTimeMs = -Infinity;
  let spaceItems = source.items;

  async function captureScanIfDue(items: PlacedItem[]): Promise<CapturedScan | null> {
    const isDue = !hasValidScan || Date.now() - lastScanTimeMs >= DRAFT_SCAN_INTERVAL_MS;
    if (!isDue || !canCaptureScan(sessionStore.getState())) return null;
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

  /** A draft that has no scan yet is relocalized against its Space's. */
  function getDraftItems(items: PlacedItem[], captured: CapturedScan | null): PlacedItem[] {
    if (captured) return attachAnchorPoses(items, captured.anchorPoses);
    if (hasValidScan) return items;
    return items.map((item) => ({
      ...item,
      anchorTransform: findItem({ items: spaceItems }, item.id)?.anchorTransform ?? null,
    }));
  }

  async function writeDraft(): Promise<void> {
    const { spaceId, unrestoredItems } = sessionStore.getState();
    const layout = layoutStore.getState();
    if (!hasUnsavedWork(layout, spaceId)) {
      hasValidScan = false;
      return services.drafts.deleteDraft(draftId);
    }

    const captured = await captureScanIfDue(layout.items);
    await services.drafts.saveDraft({
      id: draftId,
      editor: 'ar',
      spaceId,
      items: [...getDraftItems(layout.items, captured), ...attachAnchorPoses(unrestoredItems, {})],
      scan: captured?.scan ?? (hasValidScan ? undefined : null),
    });
    if (captured) recordScanAnchors(layout.items);
  }

  return {
    observeEdits: () => [
      observeEdits(),
      sessionStore.subscribe((session, previous) => {
        if (!hasValidScan && canCaptureScan(session) && !canCaptureScan(previous)) scheduleWrite();
        // The system can kill an app in the background without notice.
        if (session.isInterrupted && !previous.isInterrupted) void flushDraft();
      }),
    ],
    flushDraft,
    storeDraft,
    recordSpaceAnchors(items) {
      spaceItems = items;
    },
    invalidateScan() {
      hasValidScan = false;
      spaceItems = [];
      scheduleWrite();
    },
    beginNewDraft() {
      draftId = services.createId();
      hasValidScan = false;
    },
  };
}
