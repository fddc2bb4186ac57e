import { MIN_SCAN_IMAGE_COUNT, SCAN_PASS_COUNT } from '@/config/objectCapture';
import type { ScanStatus } from '@/types/objectCapture';

export interface ScanProgress extends ScanStatus {
  /** From 1 to SCAN_PASS_COUNT. */
  passNumber: number;
}

export const INITIAL_SCAN_PROGRESS: ScanProgress = {
  state: 'initializing',
  feedback: [],
  imageCount: 0,
  maxImageCount: Infinity,
  isPassComplete: false,
  isTrackingNormal: true,
  passNumber: 1,
};

export function reduceScanProgress(progress: ScanProgress, status: ScanStatus): ScanProgress {
  const hasPassBegun = progress.isPassComplete && !status.isPassComplete;
  return { ...status, passNumber: progress.passNumber + (hasPassBegun ? 1 : 0) };
}

export function hasReachedImageLimit(progress: ScanProgress): boolean {
  return progress.imageCount >= progress.maxImageCount;
}

/** Whether orbiting further would add nothing to the current pass. */
export function hasPassEnded(progress: ScanProgress): boolean {
  return (
    progress.state === 'capturing' && (progress.isPassComplete || hasReachedImageLimit(progress))
  );
}

export function countCompletedPasses(progress: ScanProgress): number {
  return progress.isPassComplete ? progress.passNumber : progress.passNumber - 1;
}

export function canBeginNextPass(progress: ScanProgress): boolean {
  return (
    progress.isPassComplete &&
    progress.passNumber < SCAN_PASS_COUNT &&
    !hasReachedImageLimit(progress)
  );
}

export function canFinishScan(progress: ScanProgress): boolean {
  return progress.imageCount >= MIN_SCAN_IMAGE_COUNT;
}
