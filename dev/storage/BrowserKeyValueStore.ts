import { createStore, del, entries, set } from 'idb-keyval';

import { FakeKeyValueStore } from '../FakeKeyValueStore';

export const valueDatabase = createStore('roomtack-values', 'values');

/** Mirrors the persisted values in IndexedDB. */
export class BrowserKeyValueStore extends FakeKeyValueStore {
  async loadValues(): Promise<void> {
    for (const [key, value] of await entries<string, string>(valueDatabase)) {
      this.persistedValues.set(key, value);
    }
  }

  protected override async persistChange(key: string, value: string | null): Promise<void> {
    await super.persistChange(key, value);
    await (value === null ? del(key, valueDatabase) : set(key, value, valueDatabase));
  }
}
