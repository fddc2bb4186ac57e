import type { ExpoWebGLRenderingContext } from 'expo-gl';

export interface PhotoLibrary {
  /** Asks for add-only permission, then adds the photo or video. */
  saveFile(uri: string): Promise<'saved' | 'denied'>;
}

export interface ShareSheet {
  /**
   * Resolves when the sheet closes. The recipient gets the file as `displayName` plus the
   * extension; `displayName` is user text, and is made safe as a file name.
   */
  shareFile(uri: string, displayName: string, extension: string): Promise<void>;
}

export interface PdfWriter {
  /** `html` is a complete document whose images are data URIs. The page size is in points. */
  writePdf(
    html: string,
    pageSize: { width: number; height: number },
    outputUri: string,
  ): Promise<void>;
}

export interface GlSnapshotWriter {
  /** Writes the frame that was drawn last. Only 'png' keeps transparency. */
  writeSnapshot(
    gl: ExpoWebGLRenderingContext,
    format: 'jpeg' | 'png',
    outputUri: string,
  ): Promise<void>;
}
