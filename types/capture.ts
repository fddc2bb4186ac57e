/** A photo or video. Paths are relative to the data directory. */
export interface Capture {
  id: string;
  type: 'photo' | 'video';
  filePath: string;
  /** A video's poster image; null for a photo. */
  posterPath: string | null;
  durationSec: number | null;
  /** The Space that it was taken in. It may have been deleted since. */
  spaceId: string | null;
  /** ISO 8601. */
  createdAt: string;
}

/** A capture that is not stored yet: its URIs name temporary files. */
export interface StagedCapture extends Pick<Capture, 'type' | 'durationSec' | 'spaceId'> {
  fileUri: string;
  posterUri: string | null;
}
