import type { AssetModule } from './catalog';

export interface ByteReader {
  sizeBytes: number;
  /** Returns fewer than `byteLength` bytes only at the end of the file. */
  readBytes(byteOffset: number, byteLength: number): Promise<Uint8Array>;
  close(): void;
}

export interface ByteWriter {
  /** The caller may reuse `bytes` once this resolves. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
}

/**
 * A `path` is relative to the data directory; a `uri` is absolute and is never stored. Files are
 * written in the temporary directory and enter the data directory whole, by a move. A write to a
 * full disk rejects with 'insufficientStorage'. Deleting a missing file succeeds.
 */
export interface FileStore {
  /** Creates the data directory, excludes it from backup and empties the temporary directory. */
  prepareDirectories(): Promise<void>;
  getAvailableBytes(): Promise<number>;

  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** The files directly in `directoryPath`; none if it does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Creates the parent directory of `path` if needed. */
  moveIntoDataDirectory(temporaryUri: string, path: string): Promise<void>;
  /** Creates the parent directory if needed. The file has no data blocks, so it fits a full disk. */
  createEmptyFile(path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;

  /** Returns an unused URI in the temporary directory, without creating the file. */
  createTemporaryUri(extension: string): string;
  createTemporaryDirectory(): Promise<string>;
  /** Deletes a file or directory outside the data directory. */
  deleteTemporaryEntry(uri: string): Promise<void>;

  /** Returns the local URI of a bundled asset. */
  getAssetUri(assetModule: AssetModule): Promise<string>;
  openReader(uri: string): Promise<ByteReader>;
  openWriter(temporaryUri: string): Promise<ByteWriter>;
  readBase64(uri: string): Promise<string>;
}
