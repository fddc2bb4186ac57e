import type { KeyValueStore } from '@/types/keyValueStore';

import { createDiskFullError, FaultInjector } from './storage/FaultInjector';

/** AsyncStorage on iOS keeps longer values in files of their own, and the rest in one manifest. */
const MAX_INLINE_VALUE_LENGTH = 1024;

/**
 * AsyncStorage in memory, with its two faults on iOS:
 * - A value's file is deleted before the manifest is written, so a failure in between loses it.
 * - A rejected change stays in memory, and the next successful write persists it.
 */
export class FakeKeyValueStore implements KeyValueStore {
  /** Rejects `setItem`. `removeItem` still succeeds. */
  isDiskFull = false;
  /** Null is a key that the manifest lists although its value's file is deleted. */
  protected readonly persistedValues = new Map<string, string | null>();
  /** Null is a removal. */
  private readonly pendingChanges = new Map<string, string | null>();

  constructor(readonly faults = new FaultInjector()) {}

  async getAllKeys(): Promise<string[]> {
    const keys = new Set([...this.persistedValues.keys(), ...this.pendingChanges.keys()]);
    return [...keys].filter((key) => this.pendingChanges.get(key) !== null);
  }

  async getItem(key: string): Promise<string | null> {
    const values = this.pendingChanges.has(key) ? this.pendingChanges : this.persistedValues;
    return values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.applyChange(key, value);
  }

  async removeItem(key: string): Promise<void> {
    // Repeating a rejected removal succeeds without persisting it.
    if (this.pendingChanges.get(key) !== null) await this.applyChange(key, null);
  }

  /** Discards the changes that only exist in memory, as the end of the process does. */
  simulateRestart(): void {
    this.pendingChanges.clear();
  }

  protected async persistChange(key: string, value: string | null): Promise<void> {
    if (value === null) this.persistedValues.delete(key);
    else this.persistedValues.set(key, value);
  }

  private async applyChange(key: string, value: string | null): Promise<void> {
    const isFileDeleted = hasValueFile(this.persistedValues.get(key)) && !hasValueFile(value);
    if (isFileDeleted && !this.faults.isKilled) this.persistedValues.set(key, null);
    this.pendingChanges.set(key, value);

    this.faults.beginWrite();
    if (this.isDiskFull && value !== null) throw createDiskFullError();

    const changes = [...this.pendingChanges];
    this.pendingChanges.clear();
    await Promise.all(changes.map((change) => this.persistChange(...change)));
  }
}

function hasValueFile(value: string | null | undefined): boolean {
  return (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
}
