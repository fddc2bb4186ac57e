import type { Capture } from '@/types/capture';
import type { AppServices } from '@/types/services/appServices';

/** An upper estimate for a JPEG of the largest screen. */
const PHOTO_SIZE_BYTES = 5_000_000;

export type PhotoWriter = (outputUri: string) => Promise<void>;

/** Adds the JPEG that `writePhoto` writes to the Gallery. A failure leaves no file. */
export async function savePhoto(
  { captures, fileStore, storage }: Pick<AppServices, 'captures' | 'fileStore' | 'storage'>,
  writePhoto: PhotoWriter,
  spaceId: string | null,
): Promise<Capture> {
  await storage.requireAvailableBytes(PHOTO_SIZE_BYTES);
  const fileUri = fileStore.createTemporaryUri('jpg');
  try {
    await writePhoto(fileUri);
  } catch (error) {
    await fileStore.deleteTemporaryEntry(fileUri);
    throw error;
  }
  return captures.addCapture({
    type: 'photo',
    fileUri,
    posterUri: null,
    durationSec: null,
    spaceId,
  });
}
