import type { AssetModule } from '@/types/catalog';
import type { ByteReader, ByteWriter, FileStore, StoredFile } from '@/types/fileStore';

import { createDiskFullError, FaultInjector } from './storage/FaultInjector';

export const DATA_DIRECTORY_URI = 'file:///data/';
const TEMPORARY_DIRECTORY_URI = 'file:///temporary/';
const ASSET_DIRECTORY_URI = 'file:///assets/';

/** A file system in memory. Directories exist only as prefixes of file URIs. */
export class FakeFileStore implements FileStore {
  /** Rejects writes and moves. Deletes and empty files still succeed. */
  isDiskFull = false;
  /** What `getAvailableBytes` reports unless `isDiskFull` is set. */
  availableBytes = 64_000_000_000;
  protected readonly bytesByUri = new Map<string, Uint8Array>();
  private temporaryEntryCount = 0;

  constructor(readonly faults = new FaultInjector()) {}

  async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    this.beginDataWrite();
    await this.setEntry(uri, bytes);
  }

  /** A bundled asset reads as empty until a test writes to its URI. */
  async readFile(uri: string): Promise<Uint8Array> {
    const bytes = this.bytesByUri.get(uri);
    if (bytes) return bytes;
    if (uri.startsWith(ASSET_DIRECTORY_URI)) return new Uint8Array();
    throw new Error(`No file exists at ${uri}`);
  }

  /** Every file except bundled assets. */
  listAllUris(): string[] {
    return [...this.bytesByUri.keys()].filter((uri) => !uri.startsWith(ASSET_DIRECTORY_URI)).sort();
  }

  async prepareDirectories(): Promise<void> {
    for (const uri of this.listUrisIn(TEMPORARY_DIRECTORY_URI)) await this.deleteEntry(uri);
  }

  async getAvailableBytes(): Promise<number> {
    return this.isDiskFull ? 0 : this.availableBytes;
  }

  getUri(path: string): string {
    return DATA_DIRECTORY_URI + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.bytesByUri.has(DATA_DIRECTORY_URI + path);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    const directoryUri = `${DATA_DIRECTORY_URI}${directoryPath}/`;
    return [...this.bytesByUri]
      .filter(([uri]) => uri.startsWith(directoryUri) && !uri.includes('/', directoryUri.length))
      .map(([uri, bytes]) => ({
        path: uri.slice(DATA_DIRECTORY_URI.length),
        sizeBytes: bytes.length,
      }));
  }

  async moveIntoDataDirectory(temporaryUri: string, path: string): Promise<void> {
    if (await this.hasFile(path)) throw new Error(`A file already exists at ${path}`);
    await this.writeFile(DATA_DIRECTORY_URI + path, await this.readFile(temporaryUri));
    await this.deleteEntry(temporaryUri);
  }

  async createEmptyFile(path: string): Promise<void> {
    this.faults.beginWrite();
    await this.setEntry(DATA_DIRECTORY_URI + path, new Uint8Array());
  }

  async deleteFile(path: string): Promise<void> {
    this.faults.beginWrite();
    await this.deleteEntry(DATA_DIRECTORY_URI + path);
  }

  createTemporaryUri(extension: string): string {
    this.temporaryEntryCount += 1;
    return `${TEMPORARY_DIRECTORY_URI}${this.temporaryEntryCount}.${extension}`;
  }

  /** The URI ends with a slash, as on the phone. */
  async createTemporaryDirectory(): Promise<string> {
    this.beginDataWrite();
    return `${this.createTemporaryUri('directory')}/`;
  }

  async deleteTemporaryEntry(uri: string): Promise<void> {
    this.faults.beginWrite();
    const childUris = this.listUrisIn(uri.endsWith('/') ? uri : `${uri}/`);
    for (const entryUri of [uri, ...childUris]) await this.deleteEntry(entryUri);
  }

  async getAssetUri(assetModule: AssetModule): Promise<string> {
    return ASSET_DIRECTORY_URI + assetModule;
  }

  async openReader(uri: string): Promise<ByteReader> {
    const bytes = await this.readFile(uri);
    return {
      sizeBytes: bytes.length,
      // Copies, because `slice` on a Node.js Buffer returns a view.
      readBytes: async (byteOffset, byteLength) =>
        new Uint8Array(bytes.subarray(byteOffset, byteOffset + byteLength)),
      close: () => {},
    };
  }

  /** The file stays empty until `close`. */
  async openWriter(temporaryUri: string): Promise<ByteWriter> {
    await this.writeFile(temporaryUri, new Uint8Array());
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: async (bytes) => {
        this.beginDataWrite();
        chunks.push(new Uint8Array(bytes));
      },
      close: () => {
        if (!this.bytesByUri.has(temporaryUri)) return;
        this.bytesByUri.set(temporaryUri, concatenateChunks(chunks));
      },
    };
  }

  async readBase64(uri: string): Promise<string> {
    const bytes = await this.readFile(uri);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }

  protected async setEntry(uri: string, bytes: Uint8Array): Promise<void> {
    this.bytesByUri.set(uri, bytes);
  }

  protected async deleteEntry(uri: string): Promise<void> {
    this.bytesByUri.delete(uri);
  }

  private beginDataWrite(): void {
    this.faults.beginWrite();
    if (this.isDiskFull) throw createDiskFullError();
  }

  private listUrisIn(directoryUri: string): string[] {
    return [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(directoryUri));
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let byteOffset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, byteOffset);
    byteOffset += chunk.length;
  }
  return bytes;
}
