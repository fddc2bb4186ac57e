import type { PhotoOptions } from '@/types/arEngine';
import type { Vector3 } from '@/types/geometry';

/** Ends a recording and resolves with the video file. */
export type StopRecording = () => Promise<Uint8Array>;

/** The parts of FakeArEngine that need a renderer, which only the browser has. */
export interface ArMedia {
  /** Rejects with 'unreadableModel'. */
  loadModelBounds(modelUri: string): Promise<Vector3>;
  encodePhoto(options: PhotoOptions): Promise<Uint8Array>;
  startRecording(): StopRecording;
}
