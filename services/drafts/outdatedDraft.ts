import type { Draft, Space } from '@/types/space';

/** True if `space` was saved after the draft's first edit, so that the draft lacks that save. */
export function isDraftOutdated(draft: Draft | undefined, space: Space | undefined): boolean {
  return draft !== undefined && space !== undefined && draft.createdAt < space.updatedAt;
}
