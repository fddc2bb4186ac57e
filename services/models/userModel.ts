import type { AttachFile } from '@/services/storage/RecordRepository';
import type { AnimationClip, AnimationTimeline, UserModel } from '@/types/model';
import type { StagedModel } from '@/types/stagedModel';
import { createUniqueName, normalizeName } from '@/utils/names';

const DEFAULT_CLIP_NAME = 'Animation';

/** One clip per timeline, over its whole duration. */
function createDefaultClips(timelines: AnimationTimeline[]): AnimationClip[] {
  const clips: AnimationClip[] = [];
  for (const { name, durationSeconds } of timelines) {
    const existingNames = clips.map((clip) => clip.name);
    clips.push({
      name: createUniqueName(normalizeName(name ?? '') || DEFAULT_CLIP_NAME, existingNames),
      timelineName: name,
      startSeconds: 0,
      endSeconds: durationSeconds,
    });
  }
  return clips;
}

export function createUserModel(
  identity: Pick<UserModel, 'id' | 'name' | 'source'>,
  { splat, ...staged }: StagedModel,
  attachFile: AttachFile,
): UserModel {
  return {
    ...identity,
    kind: splat ? 'splat' : 'usdz',
    filePath: attachFile(staged.fileUri, staged.extension),
    thumbnailPath: staged.thumbnailUri && attachFile(staged.thumbnailUri, 'png'),
    boundsMeters: staged.boundsMeters,
    unitScale: 1,
    timelines: staged.timelines,
    clips: createDefaultClips(staged.timelines),
    splat: splat && {
      cachePath: attachFile(splat.cacheUri, 'cache'),
      splatCount: splat.splatCount,
      renderedSplatCount: splat.renderedSplatCount,
      center: splat.center,
    },
    fileSizeBytes: staged.fileSizeBytes,
    createdAt: new Date().toISOString(),
  };
}
