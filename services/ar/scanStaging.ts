import type { ItemPoses } from '@/types/arEngine';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem, StagedScan } from '@/types/space';

/** Sharp on a full-width card, at about 150 KB. */
const THUMBNAIL_MAX_DIMENSION_PIXELS = 1600;

export type ScanServices = Pick<AppServices, 'arEngine' | 'fileStore'>;

export interface CapturedScan {
  scan: StagedScan;
  /** The poses of the items' anchors in the staged world map. */
  anchorPoses: ItemPoses;
}

export async function deleteStagedScan(
  { fileStore }: ScanServices,
  { worldMapUri, thumbnailUri }: Omit<StagedScan, 'surfaces'>,
): Promise<void> {
  await fileStore.deleteTemporaryEntry(worldMapUri);
  await fileStore.deleteTemporaryEntry(thumbnailUri);
}

/** Writes the thumbnail and the world map to temporary files. A failure leaves neither. */
export async function stageScan(
  services: ScanServices,
  items: PlacedItem[],
): Promise<CapturedScan> {
  const { arEngine, fileStore } = services;
  const worldMapUri = fileStore.createTemporaryUri('worldmap');
  const thumbnailUri = fileStore.createTemporaryUri('jpg');
  const itemIds = items.map((item) => item.id);
  try {
    // The photo comes first, because the camera moves while a large map is written.
    await arEngine.capturePhoto(thumbnailUri, {
      maxDimensionPixels: THUMBNAIL_MAX_DIMENSION_PIXELS,
    });
    const anchorPoses = await arEngine.getWorldMap(worldMapUri, itemIds);
    const surfaces = await arEngine.getSurfaces();
    return { scan: { worldMapUri, thumbnailUri, surfaces }, anchorPoses };
  } catch (error) {
    await deleteStagedScan(services, { worldMapUri, thumbnailUri });
    throw error;
  }
}
