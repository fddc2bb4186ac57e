import type { RecordRepository } from '@/services/storage/RecordRepository';
import type { Space } from '@/types/space';
import { getComparisonKey } from '@/utils/names';

/** Returns a function that finds the id of the Space with a name, in constant time. */
export function createSpaceNameIndex(
  repository: RecordRepository<Space>,
): (name: string) => string | undefined {
  const idByName = new Map(
    repository.getRecords().map((space) => [getComparisonKey(space.name), space.id]),
  );
  repository.subscribe((previous, current) => {
    if (previous) idByName.delete(getComparisonKey(previous.name));
    if (current) idByName.set(getComparisonKey(current.name), current.id);
  });
  return (name) => idByName.get(getComparisonKey(name));
}
