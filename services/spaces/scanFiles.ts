import type { AttachFile } from '@/services/storage/RecordRepository';
import type { Space, StagedScanFiles } from '@/types/space';

export function getScanUris(scan: StagedScanFiles | null | undefined): string[] {
  return scan ? [scan.worldMapUri, scan.thumbnailUri] : [];
}

export function attachScanFiles(
  scan: StagedScanFiles,
  attachFile: AttachFile,
): Pick<Space, 'worldMapPath' | 'thumbnailPath'> {
  return {
    worldMapPath: attachFile(scan.worldMapUri, 'worldmap'),
    thumbnailPath: attachFile(scan.thumbnailUri, 'jpg'),
  };
}
