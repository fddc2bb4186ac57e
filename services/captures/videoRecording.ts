import type { Capture } from '@/types/capture';
import type { AppServices } from '@/types/services/appServices';

/** A video that fills the disk cannot be finished, so the longest one must fit before it starts. */
const MAX_VIDEO_SIZE_BYTES = 200_000_000;
const POSTER_DIMENSION_PIXELS = 960;

export interface VideoRecording {
  /** Adds the video to the Gallery. A failure leaves no file. */
  finishRecording(spaceId: string | null): Promise<Capture>;
  discardRecording(): Promise<void>;
}

export async function startVideoRecording(
  services: Pick<AppServices, 'arEngine' | 'captures' | 'fileStore' | 'storage'>,
  hasAudio: boolean,
): Promise<VideoRecording> {
  const { arEngine, captures, fileStore, storage } = services;
  const fileUri = fileStore.createTemporaryUri('mp4');
  const posterUri = fileStore.createTemporaryUri('jpg');

  async function deleteFiles(): Promise<void> {
    await Promise.all([fileUri, posterUri].map((uri) => fileStore.deleteTemporaryEntry(uri)));
  }

  async function deleteFilesAndRethrow(error: unknown): Promise<never> {
    await deleteFiles();
    throw error;
  }

  await storage.requireAvailableBytes(MAX_VIDEO_SIZE_BYTES);
  await arEngine
    .capturePhoto(posterUri, { maxDimensionPixels: POSTER_DIMENSION_PIXELS })
    .catch(deleteFilesAndRethrow);
  await arEngine.startVideo(fileUri, { hasAudio }).catch(deleteFilesAndRethrow);

  return {
    async finishRecording(spaceId) {
      const { durationSeconds } = await arEngine.stopVideo().catch(deleteFilesAndRethrow);
      return captures.addCapture({
        type: 'video',
        fileUri,
        posterUri,
        durationSec: durationSeconds,
        spaceId,
      });
    },
    // stopVideo rejects if no frame was recorded.
    discardRecording: () => arEngine.stopVideo().then(deleteFiles, deleteFiles),
  };
}
