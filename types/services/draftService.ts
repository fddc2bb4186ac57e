import type { Draft, StagedScanFiles } from '../space';
import type { Subscribable } from '../subscription';

export interface DraftContent extends Pick<Draft, 'id' | 'editor' | 'spaceId' | 'items'> {
  /** Omitted keeps the draft's stored scan, and null removes it. */
  scan?: StagedScanFiles | null;
}

export interface DraftService extends Subscribable {
  /** Newest first. */
  getDrafts(): Draft[];
  getDraft(draftId: string): Draft | undefined;
  /** Creates or replaces the draft. */
  saveDraft(content: DraftContent): Promise<Draft>;
  /** Succeeds if there is no such draft. */
  deleteDraft(draftId: string): Promise<void>;
}
