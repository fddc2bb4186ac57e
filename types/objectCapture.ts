import type { Unsubscribe } from './subscription';

/** The states of a scan, in order. `resetDetection` is the only step back. */
export type ScanState =
  'initializing' | 'ready' | 'detecting' | 'capturing' | 'finishing' | 'completed';

/** A condition that the user can correct. */
export type ScanFeedback =
  | 'environmentTooDark'
  | 'environmentLowLight'
  | 'movingTooFast'
  | 'objectNotDetected'
  | 'objectTooClose'
  | 'objectTooFar'
  | 'outOfFieldOfView';

export interface ScanStatus {
  state: ScanState;
  feedback: ScanFeedback[];
  /** Images taken in all passes. */
  imageCount: number;
  /** The device's limit for reconstruction. The scan takes no more images than this. */
  maxImageCount: number;
  /** Whether the current pass has covered a full orbit. */
  isPassComplete: boolean;
  /** While false, the ObjectCaptureView shows the system's coaching overlay. */
  isTrackingNormal: boolean;
}

export interface ObjectCaptureEvents {
  scanStatus(status: ScanStatus): void;
  /** The scan has stopped, and the state is idle again. It is not emitted for `cancel`. */
  scanFailed(error: Error): void;
  /** A fraction from 0 to 1. */
  reconstructionProgress(fraction: number): void;
}

/**
 * Photographs an object from all sides (the scan), then computes a USDZ from the images (the
 * reconstruction). The ObjectCaptureView draws the camera image, the bounding box and the coverage
 * dial. A call that is made in another state than the one it names rejects and changes nothing.
 * Errors are AppErrors where an AppErrorCode fits.
 */
export interface ObjectCapture {
  /** False without a LiDAR Scanner; `startScan` then rejects with 'unsupportedDevice'. */
  isSupported: boolean;
  addListener<Name extends keyof ObjectCaptureEvents>(
    eventName: Name,
    listener: ObjectCaptureEvents[Name],
  ): Unsubscribe;

  /** While idle. Every file is written under `directoryUri`, which the caller deletes. */
  startScan(directoryUri: string): Promise<void>;
  /** In 'ready'. Resolves with false if no object on a surface is at the view's center. */
  startDetecting(): Promise<boolean>;
  /** In 'detecting': returns to 'ready'. */
  resetDetection(): Promise<void>;
  /** In 'detecting': fixes the bounding box and begins the first pass. */
  startCapturing(): Promise<void>;
  /** In 'capturing': empties the coverage dial for another orbit. */
  beginNextPass(): Promise<void>;
  /** In 'capturing'. The state becomes 'completed' once all images are written. */
  finishScan(): Promise<void>;
  /** In 'completed'. Resolves with the USDZ's URI, and rejects with 'cancelled' after `cancel`. */
  reconstructModel(): Promise<string>;
  /** In any state: returns to idle, and resolves once nothing writes to the directory any more. */
  cancel(): Promise<void>;
}
