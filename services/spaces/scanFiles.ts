import type { AttachFile } from '@/services/storage/RecordRepository';
import type { Space, StagedScan } from '@/types/space';

type ScanFiles = Omit<StagedScan, 'surfaces'>;

export function getScanUris(scan: ScanFiles | null | undefined): string[] {
  return scan ? [scan.worldMapUri, scan.thumbnailUri] : [];
}

export function attachScanFiles(
  scan: ScanFiles,
  attachFile: AttachFile,
): Pick<Space, 'worldMapPath' | 'thumbnailPath'> {
  return {
    worldMapPath: attachFile(scan.worldMapUri, 'worldmap'),
    thumbnailPath: attachFile(scan.thumbnailUri, 'jpg'),
  };
}
