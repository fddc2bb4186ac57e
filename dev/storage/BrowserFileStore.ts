import { Asset } from 'expo-asset';
import { createStore, del, entries, set } from 'idb-keyval';

import type { AssetModule } from '@/types/catalog';

import { DATA_DIRECTORY_URI, FakeFileStore } from '../FakeFileStore';

const MIME_TYPE_BY_EXTENSION: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  png: 'image/png',
};

export const fileDatabase = createStore('roomtack-files', 'files');

/** Mirrors the data directory in IndexedDB, and serves its files as object URLs. */
export class BrowserFileStore extends FakeFileStore {
  private readonly objectUrlByUri = new Map<string, string>();

  async loadFiles(): Promise<void> {
    for (const [uri, bytes] of await entries<string, Uint8Array>(fileDatabase)) {
      this.bytesByUri.set(uri, bytes);
    }
  }

  override getUri(path: string): string {
    const uri = super.getUri(path);
    const bytes = this.bytesByUri.get(uri);
    if (bytes && !this.objectUrlByUri.has(uri)) {
      const type = MIME_TYPE_BY_EXTENSION[path.slice(path.lastIndexOf('.') + 1)];
      const blob = new Blob([new Uint8Array(bytes)], { type });
      this.objectUrlByUri.set(uri, URL.createObjectURL(blob));
    }
    return this.objectUrlByUri.get(uri) ?? uri;
  }

  override async getAssetUri(assetModule: AssetModule): Promise<string> {
    return Asset.fromModule(assetModule).uri;
  }

  override async readFile(uri: string): Promise<Uint8Array> {
    if (uri.startsWith('file:') || this.bytesByUri.has(uri)) return super.readFile(uri);
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  protected override async setEntry(uri: string, bytes: Uint8Array): Promise<void> {
    if (uri.startsWith(DATA_DIRECTORY_URI)) await set(uri, bytes, fileDatabase);
    await super.setEntry(uri, bytes);
  }

  protected override async deleteEntry(uri: string): Promise<void> {
    if (uri.startsWith(DATA_DIRECTORY_URI)) await del(uri, fileDatabase);
    const objectUrl = this.objectUrlByUri.get(uri);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrlByUri.delete(uri);
    await super.deleteEntry(uri);
  }
}
