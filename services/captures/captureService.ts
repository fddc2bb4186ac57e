import { createCachedGetter, sortNewestFirst } from '@/services/storage/selectors';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { Capture, StagedCapture } from '@/types/capture';
import type { CaptureService } from '@/types/services/captureService';

export function createCaptureService({
  repositories: { captures },
  runMutation,
  createId,
}: ServiceContext): CaptureService {
  function writeCapture({ fileUri, posterUri, ...fields }: StagedCapture): Promise<Capture> {
    const id = createId();
    return captures.writeRecord(id, (attachFile) => ({
      ...fields,
      id,
      filePath: attachFile(fileUri, fields.type === 'video' ? 'mp4' : 'jpg'),
      posterPath: posterUri && attachFile(posterUri, 'poster.jpg'),
      createdAt: new Date().toISOString(),
    }));
  }

  /** Each capture is its own write, so a rejection can leave the earlier ones linked. */
  async function writeSpaceId(captureIds: string[], spaceId: string): Promise<void> {
    for (const captureId of captureIds) {
      const capture = captures.getRecord(captureId);
      if (capture) await captures.writeRecord(captureId, () => ({ ...capture, spaceId }));
    }
  }

  return {
    subscribe: captures.subscribe,
    getCaptures: createCachedGetter(captures, () =>
      sortNewestFirst(captures.getRecords(), (capture) => capture.createdAt),
    ),
    addCapture: (staged) =>
      runMutation(() => writeCapture(staged), [staged.fileUri, staged.posterUri]),
    assignSpace: (captureIds, spaceId) => runMutation(() => writeSpaceId(captureIds, spaceId)),
    deleteCaptures: (captureIds) => runMutation(() => captures.deleteRecords(captureIds)),
  };
}
