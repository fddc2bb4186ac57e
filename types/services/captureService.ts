import type { Capture, StagedCapture } from '../capture';
import type { Subscribable } from '../subscription';

export interface CaptureService extends Subscribable {
  /** Newest first. */
  getCaptures(): Capture[];
  addCapture(staged: StagedCapture): Promise<Capture>;
  /** Links captures that were taken before their session was first saved. */
  assignSpace(captureIds: string[], spaceId: string): Promise<void>;
  deleteCaptures(captureIds: string[]): Promise<void>;
}
