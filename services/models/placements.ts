import type { RecordRepository } from '@/services/storage/RecordRepository';
import type { ModelUsage } from '@/types/services/modelService';
import type { Draft, Space } from '@/types/space';

export function countPlacements(modelId: string, spaces: Space[]): ModelUsage {
  const counts = spaces
    .map((space) => space.items.filter((item) => item.modelId === modelId).length)
    .filter((count) => count > 0);
  return {
    placementCount: counts.reduce((total, count) => total + count, 0),
    spaceCount: counts.length,
  };
}

/** Always removes the placements in memory, and rejects if a record could not be stored. */
export async function removePlacements(
  modelId: string,
  spaces: RecordRepository<Space>,
  drafts: RecordRepository<Draft>,
): Promise<void> {
  const failedWriteCount =
    (await removeItems(modelId, spaces)) + (await removeItems(modelId, drafts));
  if (failedWriteCount > 0) {
    throw new Error(`${failedWriteCount} stored records still contain modelId ${modelId}`);
  }
}

/** Resolves with the number of failed writes. */
async function removeItems<Layout extends Space | Draft>(
  modelId: string,
  repository: RecordRepository<Layout>,
): Promise<number> {
  let failedWriteCount = 0;
  for (const layout of repository.getRecords()) {
    const items = layout.items.filter((item) => item.modelId !== modelId);
    if (items.length === layout.items.length) continue;
    try {
      await repository.writeRecord(layout.id, () => ({ ...layout, items }));
    } catch {
      repository.setRecordInMemory(layout.id, { ...layout, items });
      failedWriteCount += 1;
    }
  }
  return failedWriteCount;
}
