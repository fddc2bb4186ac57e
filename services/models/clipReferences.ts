import type { RecordRepository } from '@/services/storage/RecordRepository';
import type { AnimationClip, UserModel } from '@/types/model';
import type { Draft, PlacedItem, Space } from '@/types/space';
import { findMinimum } from '@/utils/arrays';

function getOverlapSeconds(first: AnimationClip, second: AnimationClip): number {
  return (
    Math.min(first.endSeconds, second.endSeconds) -
    Math.max(first.startSeconds, second.startSeconds)
  );
}

/** The clip with the same name, or else the one on the same timeline that overlaps it most. */
function findReplacementClip(
  previousClip: AnimationClip,
  clips: AnimationClip[],
): AnimationClip | undefined {
  const closestClip = findMinimum(
    clips.filter(({ timelineName }) => timelineName === previousClip.timelineName),
    (clip) => -getOverlapSeconds(clip, previousClip),
  );
  return clips.find(({ name }) => name === previousClip.name) ?? closestClip;
}

/** Items refer to a clip by name, so those of `previousModel` must follow a rename or a split. */
export async function updateClipReferences<Layout extends Space | Draft>(
  repository: RecordRepository<Layout>,
  previousModel: UserModel,
  clips: AnimationClip[],
): Promise<void> {
  function updateItem(item: PlacedItem): PlacedItem {
    const previousClip = previousModel.clips.find(({ name }) => name === item.activeClip);
    if (item.modelId !== previousModel.id || !previousClip) return item;
    const activeClip = findReplacementClip(previousClip, clips)?.name ?? null;
    return activeClip === item.activeClip ? item : { ...item, activeClip };
  }

  for (const layout of repository.getRecords()) {
    const items = layout.items.map(updateItem);
    const hasChanged = items.some((item, index) => item !== layout.items[index]);
    if (hasChanged) await repository.applyRecord(layout.id, { ...layout, items });
  }
}
