import { strToU8 } from 'fflate';

import type { GlSnapshotWriter, PdfWriter, PhotoLibrary, ShareSheet } from '@/types/fileExport';

import type { FakeFileStore } from './FakeFileStore';
import { FILE_SIGNATURES } from './fileSignatures';

type Outcome = 'success' | 'failure';
type PageSize = Parameters<PdfWriter['writePdf']>[1];

export interface SharedFile {
  uri: string;
  displayName: string;
  extension: string;
  /** The content at the time of sharing. */
  bytes: Uint8Array;
}

function throwOnFailure(outcome: string): void {
  if (outcome === 'failure') throw new Error('outcome is failure');
}

export class FakePhotoLibrary implements PhotoLibrary {
  outcome: Outcome | 'denied' = 'success';
  readonly savedUris: string[] = [];

  async saveFile(uri: string): Promise<'saved' | 'denied'> {
    throwOnFailure(this.outcome);
    if (this.outcome === 'denied') return 'denied';
    this.savedUris.push(uri);
    return 'saved';
  }
}

export class FakeShareSheet implements ShareSheet {
  outcome: Outcome = 'success';
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async shareFile(uri: string, displayName: string, extension: string): Promise<void> {
    throwOnFailure(this.outcome);
    const bytes = await this.fileStore.readFile(uri);
    this.sharedFiles.push({ uri, displayName, extension, bytes });
  }
}

/** Writes the HTML itself as the file, so that a test can read or print it. */
export class FakePdfWriter implements PdfWriter {
  outcome: Outcome = 'success';
  readonly documents: { html: string; pageSize: PageSize }[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async writePdf(html: string, pageSize: PageSize, outputUri: string): Promise<void> {
    throwOnFailure(this.outcome);
    await this.fileStore.writeFile(outputUri, strToU8(html));
    this.documents.push({ html, pageSize });
  }
}

export class FakeGlSnapshotWriter implements GlSnapshotWriter {
  outcome: Outcome = 'success';
  readonly snapshots: { format: 'jpeg' | 'png'; outputUri: string }[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async writeSnapshot(_gl: unknown, format: 'jpeg' | 'png', outputUri: string): Promise<void> {
    throwOnFailure(this.outcome);
    await this.fileStore.writeFile(outputUri, FILE_SIGNATURES[format]);
    this.snapshots.push({ format, outputUri });
  }
}
