import type { FileStore } from '@/types/fileStore';

import { createFilePath, parseFilePaths } from './filePaths';

export interface JournalEntry {
  id: string;
  revision: number;
  operation: 'write' | 'delete';
}

export type CleanupStep = () => Promise<void>;

/**
 * The unfinished writes and deletes of one kind of record. An entry is an empty file, so that a
 * delete can begin on a full disk.
 */
export class Journal {
  private readonly directoryPath: string;
  private readonly idsWithFailedCleanup = new Set<string>();

  constructor(
    private readonly fileStore: FileStore,
    kindName: string,
  ) {
    this.directoryPath = `journal/${kindName}`;
  }

  async listEntries(): Promise<JournalEntry[]> {
    const files = parseFilePaths(await this.fileStore.listFiles(this.directoryPath));
    return files.flatMap(({ id, revision, extension: operation }) =>
      operation === 'write' || operation === 'delete' ? [{ id, revision, operation }] : [],
    );
  }

  addEntry(entry: JournalEntry): Promise<void> {
    return this.fileStore.createEmptyFile(this.getPath(entry));
  }

  /**
   * Runs every step and removes the entry. It never rejects: once a step for a record has failed,
   * that record's entries stay, and the next startup repeats their cleanup.
   */
  async finishEntry(entry: JournalEntry, steps: CleanupStep[]): Promise<void> {
    await this.runCleanup(entry.id, steps);
    if (this.idsWithFailedCleanup.has(entry.id)) return;
    await this.runCleanup(entry.id, [() => this.fileStore.deleteFile(this.getPath(entry))]);
  }

  /** Runs every step, also after one has failed. It never rejects. */
  async runCleanup(id: string, steps: CleanupStep[]): Promise<void> {
    for (const runStep of steps) await runStep().catch(() => this.idsWithFailedCleanup.add(id));
  }

  private getPath({ id, revision, operation }: JournalEntry): string {
    return createFilePath(this.directoryPath, { id, revision, extension: operation });
  }
}
