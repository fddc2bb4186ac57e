import { type CapturedScan, deleteStagedScan, stageScan } from '@/services/ar/scanStaging';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import { attachAnchorPoses } from '@/services/layout/anchorPoses';
import type { PaywallState } from '@/stores/paywallStore';
import type { Capture } from '@/types/capture';
import type { Space } from '@/types/space';
import { AppError } from '@/utils/appError';

import type { DraftWriter } from './draftWriter';
import type { SessionContext } from './sessionStore';

export interface SaveActions extends Pick<DraftWriter, 'storeDraft'> {
  /**
   * Captures the scan as the Save sheet opens. While the user types a name or pays, the camera
   * points at the floor, which makes a poor thumbnail and lowers the mapping status.
   */
  prepareSave(): void;
  /** Deletes a prepared scan that no save has used. */
  releasePreparedScan(): void;
  /** Resolves with false if the user leaves the Paywall without Pro. */
  saveNewSpace(name: string): Promise<boolean>;
  /** True if the session continues a draft that is older than the stored Space. */
  isDraftOutdated(): boolean;
  updateSpace(spaceId: string, name: string): Promise<void>;
  discardUnsavedWork(): Promise<void>;
  /** Links a capture that has no Space to this session's, once there is one. */
  linkCapture(capture: Capture): void;
}

export function createSaveActions(
  { services, source, sessionStore, layoutStore, showToast, reportError }: SessionContext,
  draftWriter: DraftWriter,
  requestPro: PaywallState['requestPro'],
): SaveActions {
  const { spaces, captures, haptics } = services;
  const unlinkedCaptureIds: string[] = [];
  let preparedScan: Promise<CapturedScan | null> | null = null;
  let { isDraftOutdated } = source;

  async function captureScan(): Promise<CapturedScan> {
    const session = sessionStore.getState();
    if (!canSaveWorldMap(session)) {
      const { phase, mappingStatus } = session;
      throw new AppError('mapNotReady', `phase is ${phase} and mappingStatus is ${mappingStatus}`);
    }
    return stageScan(services, layoutStore.getState().items);
  }

  async function takePreparedScan(): Promise<CapturedScan | null> {
    const scan = preparedScan;
    preparedScan = null;
    return scan;
  }

  async function releasePreparedScan(): Promise<void> {
    const captured = await takePreparedScan();
    if (captured) await deleteStagedScan(services, captured.scan);
  }

  function linkPendingCaptures(): void {
    const { spaceId } = sessionStore.getState();
    if (spaceId === null || unlinkedCaptureIds.length === 0) return;
    captures.assignSpace(unlinkedCaptureIds.splice(0), spaceId).catch(reportError);
  }

  function clearUnsavedWork(revision: number): Promise<void> {
    layoutStore.getState().markSaved(revision);
    return draftWriter.flushDraft();
  }

  async function completeSave(space: Space, revision: number): Promise<void> {
    sessionStore.setState({ spaceId: space.id });
    isDraftOutdated = false;
    draftWriter.recordSpaceAnchors(space.items);
    linkPendingCaptures();
    await clearUnsavedWork(revision);
    haptics.playFeedback('success');
    showToast(`Saved “${space.name}”`, 'success');
  }

  return {
    prepareSave() {
      // After a failure here, the save captures the scan again and reports the error.
      preparedScan ??= captureScan().catch(() => null);
    },
    releasePreparedScan: () => void releasePreparedScan().catch(reportError),
    async saveNewSpace(name) {
      if (!spaces.canCreateSpace() && !(await requestPro('spaceLimit'))) return false;
      const layout = layoutStore.getState();
      const { scan, anchorPoses } = (await takePreparedScan()) ?? (await captureScan());
      const items = attachAnchorPoses(layout.items, anchorPoses);
      const space = await spaces.createSpace({ name, items, scan });
      sessionStore.setState({ unrestoredItems: [] });
      await completeSave(space, layout.revision);
      return true;
    },
    isDraftOutdated: () => isDraftOutdated,
    async updateSpace(spaceId, name) {
      const layout = layoutStore.getState();
      const { unrestoredItems } = sessionStore.getState();
      const { scan, anchorPoses } = (await takePreparedScan()) ?? (await captureScan());
      const items = attachAnchorPoses([...layout.items, ...unrestoredItems], anchorPoses);
      await completeSave(await spaces.updateSpace(spaceId, { name, items, scan }), layout.revision);
    },
    storeDraft: draftWriter.storeDraft,
    discardUnsavedWork: () => clearUnsavedWork(layoutStore.getState().revision),
    linkCapture(capture) {
      if (capture.spaceId === null) unlinkedCaptureIds.push(capture.id);
      linkPendingCaptures();
    },
  };
}
