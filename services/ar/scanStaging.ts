import type { ItemPoses } from '@/types/arEngine';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem, StagedScan, StagedScanFiles } from '@/types/space';

/** Enough for a full-width card. */
const THUMBNAIL_MAX_DIMENSION_PIXELS = 1600;

export type ScanServices = Pick<AppServices, 'arEngine' | 'fileStore'>;

export interface CapturedScan {
  scan: StagedScan;
  /** The poses of the items' anchors in the staged world map. */
  anchorPoses: ItemPoses;
}

export async function deleteStagedScan(
  { fileStore }: ScanServices,
  { worldMapUri, thumbnailUri }: StagedScanFiles,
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
  // All three start in this tick, so the map has the anchors as they are in `items`, even if the
  // user moves an item while the files are being written.
  const requests = [
    arEngine.getWorldMap(worldMapUri, itemIds),
    arEngine.getSurfaces(),
    arEngine.capturePhoto(thumbnailUri, { maxDimensionPixels: THUMBNAIL_MAX_DIMENSION_PIXELS }),
  ] as const;
  try {
    const [anchorPoses, surfaces] = await Promise.all(requests);
    return { scan: { worldMapUri, thumbnailUri, surfaces }, anchorPoses };
  } catch (error) {
    await Promise.allSettled(requests);
    await deleteStagedScan(services, { worldMapUri, thumbnailUri });
    throw error;
  }
}
