import { attachScanFiles, getScanUris } from '@/services/spaces/scanFiles';
import { createCachedGetter, sortNewestFirst } from '@/services/storage/selectors';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { DraftContent, DraftService } from '@/types/services/draftService';
import type { Draft } from '@/types/space';

export function createDraftService({
  repositories: { drafts },
  runMutation,
}: ServiceContext): DraftService {
  function writeDraft({ scan, ...fields }: DraftContent): Promise<Draft> {
    const previous = drafts.getRecord(fields.id);
    const keptScan = scan === undefined ? previous : undefined;
    const now = new Date().toISOString();
    return drafts.writeRecord(fields.id, (attachFile) => {
      const scanPaths = scan ? attachScanFiles(scan, attachFile) : keptScan;
      return {
        ...fields,
        worldMapPath: scanPaths?.worldMapPath ?? null,
        thumbnailPath: scanPaths?.thumbnailPath ?? null,
        createdAt: previous?.createdAt ?? now,
        updatedAt: now,
      };
    });
  }

  return {
    subscribe: drafts.subscribe,
    getDrafts: createCachedGetter(drafts, () =>
      sortNewestFirst(drafts.getRecords(), (draft) => draft.updatedAt),
    ),
    getDraft: (draftId) => drafts.getRecord(draftId),
    saveDraft: (content) => runMutation(() => writeDraft(content), getScanUris(content.scan)),
    deleteDraft: (draftId) => runMutation(() => drafts.deleteRecords([draftId])),
  };
}
