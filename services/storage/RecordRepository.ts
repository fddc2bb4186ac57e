import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';

import type { FileStore } from '@/types/fileStore';
import type { PlatformServices } from '@/types/platformServices';
import type { Unsubscribe } from '@/types/subscription';

import { idSchema } from './commonSchemas';
import { createFilePath, parseFilePaths, type RecordFile } from './filePaths';
import { Journal, type JournalEntry } from './Journal';
import type { RecordKind } from './recordKind';
import { RevisionStore } from './RevisionStore';

export type StorageBackends = Pick<PlatformServices, 'fileStore' | 'keyValueStore'>;

/** Adds a temporary file to the write, and returns the path that it will have. */
export type AttachFile = (temporaryUri: string, extension: string) => string;

type ChangeListener<Value> = (previous: Value | undefined, current: Value | undefined) => void;

/**
 * The records of one kind and their files. Reads come from memory. Callers run one write or delete
 * at a time. docs/storage.md describes the write order and recovery.
 */
export class RecordRepository<Value> {
  private readonly recordsById = new Map<string, Value>();
  private readonly unreadableIds = new Set<string>();
  private readonly events = createNanoEvents<{ change: ChangeListener<Value> }>();
  private readonly fileStore: FileStore;
  private readonly revisions: RevisionStore<Value>;
  private readonly journal: Journal;

  /** `removeReferences` is part of each delete, and is repeated at startup until it resolves. */
  constructor(
    { fileStore, keyValueStore }: StorageBackends,
    private readonly kind: RecordKind<Value>,
    private readonly removeReferences?: (id: string) => Promise<void>,
  ) {
    this.fileStore = fileStore;
    this.revisions = new RevisionStore(keyValueStore, kind);
    this.journal = new Journal(fileStore, kind.name);
  }

  get unreadableRecordCount(): number {
    return this.unreadableIds.size;
  }

  /** Reads every record, then finishes the writes and deletes that were interrupted. */
  async loadRecords(): Promise<void> {
    const entries = await this.journal.listEntries();
    const ids = await this.revisions.loadIds(entries.map((entry) => entry.revision));
    await Promise.all(ids.map((id) => this.loadRecord(id, getDeletedRevision(id, entries))));

    const recoverableEntries = entries.filter((entry) => !this.unreadableIds.has(entry.id));
    if (recoverableEntries.length === 0) return;
    const files = parseFilePaths(await this.fileStore.listFiles(this.kind.name));
    for (const entry of recoverableEntries) await this.recoverEntry(entry, files);
  }

  getRecord(id: string): Value | undefined {
    return this.recordsById.get(id);
  }

  requireRecord(id: string): Value {
    const record = this.recordsById.get(id);
    if (!record) throw new Error(`No ${this.kind.name} record has the id ${id}`);
    return record;
  }

  /** A new array, in insertion order. */
  getRecords(): Value[] {
    return [...this.recordsById.values()];
  }

  async getUsedBytes(): Promise<number> {
    const files = await this.fileStore.listFiles(this.kind.name);
    return files.reduce((byteCount, file) => byteCount + file.sizeBytes, 0);
  }

  readonly subscribe = (listener: ChangeListener<Value>): Unsubscribe =>
    this.events.on('change', listener);

  /** Creates or replaces a record. Writing its key commits it. */
  async writeRecord(id: string, buildRecord: (attachFile: AttachFile) => Value): Promise<Value> {
    v.assert(idSchema, id);
    const revision = this.revisions.allocateRevision();
    const temporaryUriByPath = new Map<string, string>();
    const attachFile: AttachFile = (temporaryUri, extension) => {
      const path = createFilePath(this.kind.name, { id, revision, extension });
      temporaryUriByPath.set(path, temporaryUri);
      return path;
    };
    const record = v.parse(this.kind.schema, buildRecord(attachFile));

    const entry: JournalEntry = { id, revision, operation: 'write' };
    try {
      await this.journal.addEntry(entry);
      for (const [path, temporaryUri] of temporaryUriByPath) {
        await this.fileStore.moveIntoDataDirectory(temporaryUri, path);
      }
      await this.revisions.writeRevision(id, revision, record);
    } catch (error) {
      await this.rollBackWrite(entry, [...temporaryUriByPath.keys()]);
      throw error;
    }

    const previousPaths = this.getFilePaths(id);
    this.setRecordInMemory(id, record);
    await this.journal.finishEntry(entry, [
      () => this.revisions.removeRevisionsBefore(id, revision),
      () => this.deleteUnreferencedFiles(id, previousPaths),
    ]);
    return record;
  }

  /** For a change that must apply even on a full disk. Resolves with whether it was stored. */
  async applyRecord(id: string, record: Value): Promise<boolean> {
    try {
      await this.writeRecord(id, () => record);
      return true;
    } catch {
      this.setRecordInMemory(id, record);
      return false;
    }
  }

  /** Skips unknown ids. The journal entry commits a delete, so it needs no free space. */
  async deleteRecords(ids: string[]): Promise<void> {
    const revision = this.revisions.allocateRevision();
    const entries = ids
      .filter((id) => this.recordsById.has(id))
      .map((id): JournalEntry => ({ id, revision, operation: 'delete' }));
    try {
      for (const entry of entries) await this.journal.addEntry(entry);
    } catch (error) {
      for (const entry of entries) await this.journal.finishEntry(entry, []);
      throw error;
    }

    const deletions = entries.map((entry) => ({ entry, paths: this.getFilePaths(entry.id) }));
    for (const { id } of entries) this.setRecordInMemory(id, undefined);
    for (const { entry, paths } of deletions) await this.finishDelete(entry, paths);
  }

  private setRecordInMemory(id: string, record: Value | undefined): void {
    const previousRecord = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.events.emit('change', previousRecord, record);
  }

  private async loadRecord(id: string, deletedRevision: number): Promise<void> {
    try {
      const newest = await this.revisions.readNewestRevision(id, deletedRevision);
      if (!newest) return;
      this.recordsById.set(id, newest.record);
      await this.journal.runCleanup(id, [
        () => this.revisions.removeRevisionsBefore(id, newest.revision),
      ]);
    } catch {
      this.unreadableIds.add(id);
    }
  }

  private recoverEntry(entry: JournalEntry, files: RecordFile[]): Promise<void> {
    const { id, revision, operation } = entry;
    // A write whose record is absent proves nothing about older files: their key may be lost.
    const minimumRevision = operation === 'write' && !this.recordsById.has(id) ? revision : 0;
    const paths = files
      .filter((file) => file.id === id)
      .filter((file) => file.revision >= minimumRevision && file.revision <= revision)
      .map((file) => file.path);
    if (operation === 'delete') return this.finishDelete(entry, paths);
    return this.journal.finishEntry(entry, [() => this.deleteUnreferencedFiles(id, paths)]);
  }

  private rollBackWrite(entry: JournalEntry, newPaths: string[]): Promise<void> {
    // One step, because the files must stay for as long as the key might.
    const removeKeyAndFiles = async (): Promise<void> => {
      await this.revisions.discardRevision(entry.id, entry.revision);
      await this.deleteUnreferencedFiles(entry.id, newPaths);
    };
    return this.journal.finishEntry(entry, [removeKeyAndFiles]);
  }

  private finishDelete(entry: JournalEntry, paths: string[]): Promise<void> {
    // The files go first, to free the space that the other steps need.
    return this.journal.finishEntry(entry, [
      () => this.deleteUnreferencedFiles(entry.id, paths),
      () => this.revisions.removeRevisionsBefore(entry.id, entry.revision),
      async () => this.removeReferences?.(entry.id),
    ]);
  }

  private getFilePaths(id: string): string[] {
    const record = this.recordsById.get(id);
    return record ? this.kind.getFilePaths(record).filter((path) => path !== null) : [];
  }

  private async deleteUnreferencedFiles(id: string, paths: string[]): Promise<void> {
    const referencedPaths = this.getFilePaths(id);
    for (const path of paths) {
      if (!referencedPaths.includes(path)) await this.fileStore.deleteFile(path);
    }
  }
}

/** The revision of the record's last unfinished delete, or 0. */
function getDeletedRevision(id: string, entries: JournalEntry[]): number {
  const deletes = entries.filter((entry) => entry.id === id && entry.operation === 'delete');
  return Math.max(0, ...deletes.map((entry) => entry.revision));
}
