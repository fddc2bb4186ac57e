import * as v from 'valibot';

import type { KeyValueStore } from '@/types/keyValueStore';

import type { RecordKind } from './recordKind';

const SCHEMA_VERSION = 1;
const KEY_PATTERN = /^([^:]+):([^:]+):(\d+)$/;

export interface StoredRevision<Value> {
  revision: number;
  record: Value;
}

/**
 * The values of one kind of record, under the keys `<kind>:<id>:<revision>`. A key is never
 * overwritten, because on iOS an interrupted overwrite can lose both values.
 */
export class RevisionStore<Value> {
  /** Newest first. */
  private readonly revisionsById = new Map<string, number[]>();
  private readonly valueSchema: v.GenericSchema<unknown, { record: Value }>;
  private lastRevision = 0;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly kind: RecordKind<Value>,
  ) {
    this.valueSchema = v.object({ schemaVersion: v.literal(SCHEMA_VERSION), record: kind.schema });
  }

  /** Indexes the stored keys and returns their ids. Later revisions exceed `usedRevisions` too. */
  async loadIds(usedRevisions: number[]): Promise<string[]> {
    this.lastRevision = Math.max(0, ...usedRevisions);
    for (const key of await this.keyValueStore.getAllKeys()) {
      const [, kindName, id, revision] = KEY_PATTERN.exec(key) ?? [];
      if (kindName === this.kind.name) this.addRevision(id, Number(revision));
    }
    return [...this.revisionsById.keys()];
  }

  allocateRevision(): number {
    this.lastRevision += 1;
    return this.lastRevision;
  }

  /** The newest revision above `minimumRevision` that has a value. Rejects if that is invalid. */
  async readNewestRevision(
    id: string,
    minimumRevision: number,
  ): Promise<StoredRevision<Value> | null> {
    for (const revision of this.getRevisions(id)) {
      if (revision <= minimumRevision) break;
      const json = await this.keyValueStore.getItem(this.getKey(id, revision));
      if (json === null) continue;
      return { revision, record: v.parse(this.valueSchema, JSON.parse(json)).record };
    }
    return null;
  }

  async writeRevision(id: string, revision: number, record: Value): Promise<void> {
    this.addRevision(id, revision);
    const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, record });
    await this.keyValueStore.setItem(this.getKey(id, revision), json);
  }

  /** Undoes a rejected write, which iOS keeps in memory and would persist with the next one. */
  async discardRevision(id: string, revision: number): Promise<void> {
    try {
      await this.removeRevision(id, revision);
    } catch (error) {
      // On a full disk the removal rejects as well, but it has taken effect in memory.
      if ((await this.keyValueStore.getItem(this.getKey(id, revision))) !== null) throw error;
    }
  }

  async removeRevisionsBefore(id: string, endRevision: number): Promise<void> {
    for (const revision of this.getRevisions(id)) {
      if (revision < endRevision) await this.removeRevision(id, revision);
    }
  }

  private getKey(id: string, revision: number): string {
    return `${this.kind.name}:${id}:${revision}`;
  }

  private getRevisions(id: string): number[] {
    return this.revisionsById.get(id) ?? [];
  }

  private addRevision(id: string, revision: number): void {
    const revisions = [revision, ...this.getRevisions(id)].sort((first, second) => second - first);
    this.revisionsById.set(id, revisions);
    this.lastRevision = Math.max(this.lastRevision, revision);
  }

  private async removeRevision(id: string, revision: number): Promise<void> {
    await this.keyValueStore.removeItem(this.getKey(id, revision));
    const remainingRevisions = this.getRevisions(id).filter((other) => other !== revision);
    if (remainingRevisions.length > 0) this.revisionsById.set(id, remainingRevisions);
    else this.revisionsById.delete(id);
  }
}
