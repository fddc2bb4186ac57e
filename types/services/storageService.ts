/** Bytes in the data directory, by kind. Drafts count as Spaces. */
export interface StorageUsage {
  spaceBytes: number;
  modelBytes: number;
  captureBytes: number;
}

export interface StorageService {
  /** Records that failed validation at startup. They and their files are left untouched. */
  unreadableRecordCount: number;
  getUsage(): Promise<StorageUsage>;
  /** Rejects with 'insufficientStorage' unless `byteCount` fits with STORAGE_RESERVE_BYTES to spare. */
  requireAvailableBytes(byteCount: number): Promise<void>;
}
