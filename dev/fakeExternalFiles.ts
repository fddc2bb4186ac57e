import { createNanoEvents } from 'nanoevents';

import type { DocumentPicker, ExternalFile, IncomingFiles } from '@/types/externalFiles';
import type { Unsubscribe } from '@/types/subscription';

import type { FakeFileStore } from './FakeFileStore';

export interface SourceFile {
  fileName: string;
  bytes: Uint8Array;
  /** Overrides the reported size, so that a test needs no file above the import limit. */
  sizeBytes?: number;
}

/** Makes the app's own copy of a file, as iOS does. */
export async function copySourceFile(
  fileStore: FakeFileStore,
  { fileName, bytes, sizeBytes = bytes.byteLength }: SourceFile,
): Promise<ExternalFile> {
  const uri = fileStore.createTemporaryUri(/\.(\w+)$/.exec(fileName)?.[1] ?? 'bin');
  await fileStore.writeFile(uri, bytes);
  return { uri, fileName, sizeBytes };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The selection of the next `pickFiles` call only. Empty means that the user cancels. */
  nextFiles: SourceFile[] = [];
  openCount = 0;

  constructor(private readonly fileStore: FakeFileStore) {}

  pickFiles(): Promise<ExternalFile[]> {
    const files = this.nextFiles;
    this.nextFiles = [];
    this.openCount += 1;
    return Promise.all(files.map((file) => copySourceFile(this.fileStore, file)));
  }
}

export class FakeIncomingFiles implements IncomingFiles {
  private readonly emitter = createNanoEvents<{ file(file: ExternalFile): void }>();
  private readonly launchFiles: SourceFile[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  addListener(listener: (file: ExternalFile) => void): Unsubscribe {
    const unsubscribe = this.emitter.on('file', listener);
    // A launch file is copied only now, because startup empties the temporary directory.
    this.launchFiles.splice(0).forEach((sourceFile) => void this.openFile(sourceFile));
    return unsubscribe;
  }

  /** "Open in Roomtack". Without a listener, the file counts as the one that launched the app. */
  async openFile(sourceFile: SourceFile): Promise<void> {
    if (this.emitter.events.file?.length) {
      this.emitter.emit('file', await copySourceFile(this.fileStore, sourceFile));
    } else {
      this.launchFiles.push(sourceFile);
    }
  }
}
