import type { ModelUsage } from '@/types/services/modelService';
import type { Draft, Space } from '@/types/space';

export function countPlacements(modelId: string, spaces: Space[], drafts: Draft[]): ModelUsage {
  const counts = spaces
    .map((space) => space.items.filter((item) => item.modelId === modelId).length)
    .filter((count) => count > 0);
  return {
    placementCount: counts.reduce((total, count) => total + count, 0),
    spaceCount: counts.length,
    isInDraft: drafts.some((draft) => draft.items.some((item) => item.modelId === modelId)),
  };
}
