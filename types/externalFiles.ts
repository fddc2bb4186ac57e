import type { Unsubscribe } from './subscription';

/** The app's own copy of a file from another app. The receiver stores it or deletes it. */
export interface ExternalFile {
  uri: string;
  /** As the user sees it, with its extension. */
  fileName: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
}

/** Files from the system's "Open in Roomtack". */
export interface IncomingFiles {
  /** The first listener also receives the file that launched the app. */
  addListener(listener: (file: ExternalFile) => void): Unsubscribe;
}
