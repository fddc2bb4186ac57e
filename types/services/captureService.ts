import type { Capture, StagedCapture } from '../capture';
import type { Subscribable } from '../subscription';

export interface CaptureService extends Subscribable {
  /** Newest first. */
  getCaptures(): Capture[];
  addCapture(staged: StagedCapture): Promise<Capture>;
  /** Links captures taken before their session was first saved. Each is a write of its own. */
  assignSpace(captureIds: string[], spaceId: string): Promise<void>;
  deleteCaptures(captureIds: string[]): Promise<void>;
}
