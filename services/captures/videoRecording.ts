import type { Capture } from '@/types/capture';
import type { AppServices } from '@/types/services/appServices';

/** Enough for a short video. The engine rejects if a longer one fills the disk. */
const MIN_VIDEO_SIZE_BYTES = 50_000_000;
const POSTER_DIMENSION_PIXELS = 960;

export interface VideoRecording {
  /** Adds the video to the Gallery. A failure leaves no file. */
  finishRecording(spaceId: string | null): Promise<Capture>;
}

export async function startVideoRecording(
  services: Pick<AppServices, 'arEngine' | 'captures' | 'fileStore' | 'storage'>,
  hasAudio: boolean,
): Promise<VideoRecording> {
  const { arEngine, captures, fileStore, storage } = services;
  const fileUri = fileStore.createTemporaryUri('mp4');
  const posterUri = fileStore.createTemporaryUri('jpg');

  async function deleteFilesAndRethrow(error: unknown): Promise<never> {
    await Promise.all([fileUri, posterUri].map((uri) => fileStore.deleteTemporaryEntry(uri)));
    throw error;
  }

  await storage.requireAvailableBytes(MIN_VIDEO_SIZE_BYTES);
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
  };
}
