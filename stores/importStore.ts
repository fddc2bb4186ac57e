import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { importFile } from '@/services/import/importFile';
import type { ExternalFile } from '@/types/externalFiles';
import type { AppServices } from '@/types/services/appServices';
import { describeError, type UserMessage } from '@/utils/errorMessages';

type ImportJobState =
  | { status: 'queued' }
  | { status: 'running'; fraction: number }
  | { status: 'imported'; modelId: string }
  | { status: 'failed'; message: UserMessage };

export interface ImportJob {
  id: string;
  fileName: string;
  state: ImportJobState;
}

export interface ImportState {
  /** One per file, in arrival order, until `clearResults`. A cancelled job is removed. */
  jobs: ImportJob[];
  /**
   * Imports the files one at a time, after any that are queued. It calls `requestUpgrade` at most
   * once, and reports failures in `jobs` instead of rejecting.
   */
  importFiles(files: ExternalFile[], requestUpgrade: () => Promise<unknown>): Promise<void>;
  /** Cancels the unfinished jobs. Finished ones keep their results. */
  cancelJobs(): void;
  /** Removes the finished jobs. */
  clearResults(): void;
}

export type ImportStore = StoreApi<ImportState>;

export function isJobFinished({ state }: ImportJob): boolean {
  return state.status === 'imported' || state.status === 'failed';
}

export function getImportedModelIds(jobs: ImportJob[]): string[] {
  return jobs.flatMap(({ state }) => (state.status === 'imported' ? [state.modelId] : []));
}

export function createImportStore(services: AppServices): ImportStore {
  const mutex = new Mutex();
  let abortController = new AbortController();

  return createStore<ImportState>((set, get) => {
    /** Appends an unlisted job: one that is cancelled while its record is written still succeeds. */
    function upsertJob(job: ImportJob): void {
      const { jobs } = get();
      const isListed = jobs.some(({ id }) => id === job.id);
      set({
        jobs: isListed ? jobs.map((other) => (other.id === job.id ? job : other)) : [...jobs, job],
      });
    }

    async function runJob(
      file: ExternalFile,
      requestUpgrade: () => Promise<unknown>,
    ): Promise<void> {
      const id = services.createId();
      const { signal } = abortController;
      const setJobState = (state: ImportJobState): void =>
        upsertJob({ id, fileName: file.fileName, state });
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) setJobState({ status: 'running', fraction });
      };

      setJobState({ status: 'queued' });
      try {
        const model = await mutex.runExclusive(() => {
          onProgress(0);
          return importFile(services, file, { onProgress, signal, requestUpgrade });
        });
        setJobState({ status: 'imported', modelId: model.id });
      } catch (error) {
        if (!signal.aborted) setJobState({ status: 'failed', message: describeError(error) });
      }
    }

    return {
      jobs: [],
      async importFiles(files, requestUpgrade) {
        let upgradeRequest: Promise<unknown> | undefined;
        const requestUpgradeOnce = (): Promise<unknown> => (upgradeRequest ??= requestUpgrade());
        await Promise.all(files.map((file) => runJob(file, requestUpgradeOnce)));
      },
      cancelJobs() {
        abortController.abort();
        abortController = new AbortController();
        set({ jobs: get().jobs.filter(isJobFinished) });
      },
      clearResults() {
        set({ jobs: get().jobs.filter((job) => !isJobFinished(job)) });
      },
    };
  });
}
