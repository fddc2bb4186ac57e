import { Mutex } from 'async-mutex';

import type { FileStore } from '@/types/fileStore';

/** Runs `mutate` after all earlier mutations. If it rejects, `stagedUris` are deleted. */
export type RunMutation = <Result>(
  mutate: () => Promise<Result>,
  stagedUris?: (string | null | undefined)[],
) => Promise<Result>;

export function createMutationQueue(fileStore: FileStore): RunMutation {
  const mutex = new Mutex();
  return (mutate, stagedUris = []) =>
    mutex.runExclusive(async () => {
      try {
        return await mutate();
      } catch (error) {
        // A file that cannot be deleted now is deleted with the temporary directory at startup.
        await Promise.allSettled(
          stagedUris.map((uri) => uri && fileStore.deleteTemporaryEntry(uri)),
        );
        throw error;
      }
    });
}
