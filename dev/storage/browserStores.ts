import { clear } from 'idb-keyval';

import type { FakeFileStore } from '../FakeFileStore';
import type { FakeKeyValueStore } from '../FakeKeyValueStore';
import { BrowserFileStore, fileDatabase } from './BrowserFileStore';
import { BrowserKeyValueStore, valueDatabase } from './BrowserKeyValueStore';

export interface FakeStores {
  fileStore: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
}

/** Each write resolves once it is in IndexedDB, so a page reload equals killing the app. */
export async function createBrowserStores(): Promise<FakeStores> {
  const fileStore = new BrowserFileStore();
  const keyValueStore = new BrowserKeyValueStore();
  await Promise.all([fileStore.loadFiles(), keyValueStore.loadValues()]);
  return { fileStore, keyValueStore };
}

/** Affects only the stores that are created afterwards. */
export async function clearBrowserStores(): Promise<void> {
  await Promise.all([clear(fileDatabase), clear(valueDatabase)]);
}
