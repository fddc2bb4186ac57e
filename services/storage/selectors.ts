import type { Subscribable } from '@/types/subscription';

/** Returns a getter that calls `computeValue` on the first read after each change of `source`. */
export function createCachedGetter<Value>(
  source: Subscribable,
  computeValue: () => Value,
): () => Value {
  let cachedValue: Value | undefined;
  source.subscribe(() => {
    cachedValue = undefined;
  });
  return () => (cachedValue ??= computeValue());
}

/** Of records with the same ISO 8601 timestamp, the later element comes first. */
export function sortNewestFirst<Value>(
  records: Value[],
  getTimestamp: (record: Value) => string,
): Value[] {
  return records
    .map((record, index) => ({ record, index, time: Date.parse(getTimestamp(record)) }))
    .sort((first, second) => second.time - first.time || second.index - first.index)
    .map(({ record }) => record);
}
