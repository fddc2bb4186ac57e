import { createNanoEvents } from 'nanoevents';

import type {
  ObjectCapture,
  ObjectCaptureEvents,
  ScanState,
  ScanStatus,
} from '@/types/objectCapture';
import type { Unsubscribe } from '@/types/subscription';
import { AppError } from '@/utils/appError';

import type { FakeFileStore } from './FakeFileStore';

export type FakeCaptureOutcome =
  | 'success'
  | 'scanFailure'
  | 'scanLowStorage'
  | 'reconstructionFailure'
  | 'reconstructionLowStorage';

/** The duration of each timed step: a state change, an image, or a progress report. */
export const CAPTURE_STEP_MS = 150;
export const IMAGES_PER_PASS = 24;
export const RECONSTRUCTION_STEP_COUNT = 20;

/** Takes an image per step until the pass is complete. Failures occur halfway through their phase. */
export class FakeObjectCapture implements ObjectCapture {
  isSupported = true;
  outcome: FakeCaptureOutcome = 'success';
  isObjectInView = true;
  maxImageCount = 200;
  /** While true, no timed step runs. */
  isPaused = false;
  /** Null while idle. */
  status: ScanStatus | null = null;

  private readonly emitter = createNanoEvents<ObjectCaptureEvents>();
  private directoryUri = '';
  private latestWrite: Promise<void> | undefined;
  private stepTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectReconstruction: ((error: Error) => void) | null = null;

  constructor(
    private readonly fileStore: FakeFileStore,
    private readonly getModelBytes: () => Promise<Uint8Array>,
  ) {}

  addListener<Name extends keyof ObjectCaptureEvents>(
    eventName: Name,
    listener: ObjectCaptureEvents[Name],
  ): Unsubscribe {
    return this.emitter.on(eventName, listener);
  }

  async startScan(directoryUri: string): Promise<void> {
    if (!this.isSupported) throw new AppError('unsupportedDevice', 'isSupported is false');
    if (this.status) throw new Error(`startScan requires no scan, got state ${this.status.state}`);
    this.directoryUri = directoryUri;
    this.status = {
      state: 'initializing',
      feedback: [],
      imageCount: 0,
      maxImageCount: this.maxImageCount,
      isPassComplete: false,
      isTrackingNormal: true,
    };
    this.emitter.emit('scanStatus', this.status);
    this.scheduleStep(() => this.updateStatus({ state: 'ready' }));
    await this.writeFile('checkpoint.bin', new Uint8Array(1024));
  }

  async startDetecting(): Promise<boolean> {
    this.requireState('ready');
    if (this.isObjectInView) this.updateStatus({ state: 'detecting' });
    return this.isObjectInView;
  }

  async resetDetection(): Promise<void> {
    this.requireState('detecting');
    this.updateStatus({ state: 'ready' });
  }

  async startCapturing(): Promise<void> {
    this.requireState('detecting');
    this.updateStatus({ state: 'capturing' });
    this.scheduleStep(() => this.takeImage(1));
  }

  async beginNextPass(): Promise<void> {
    this.requireState('capturing');
    this.updateStatus({ isPassComplete: false });
    this.scheduleStep(() => this.takeImage(1));
  }

  async finishScan(): Promise<void> {
    this.requireState('capturing');
    this.updateStatus({ state: 'finishing' });
    this.scheduleStep(() => this.updateStatus({ state: 'completed' }));
  }

  async reconstructModel(): Promise<string> {
    this.requireState('completed');
    if (this.rejectReconstruction) throw new Error('reconstructModel was already called');
    const modelBytes = await new Promise<Uint8Array>((resolve, reject) => {
      this.rejectReconstruction = reject;
      this.scheduleStep(() =>
        this.reportProgress(1, () => this.getModelBytes().then(resolve, reject)),
      );
    });
    return this.writeFile('model.usdz', modelBytes);
  }

  async cancel(): Promise<void> {
    clearTimeout(this.stepTimer);
    this.rejectReconstruction?.(new AppError('cancelled', 'Reconstruction was cancelled'));
    this.rejectReconstruction = null;
    this.status = null;
    await Promise.allSettled([this.latestWrite]);
  }

  /** Also lets a scenario set `feedback` or `isTrackingNormal`. Does nothing while idle. */
  updateStatus(changes: Partial<ScanStatus>): void {
    if (!this.status) return;
    this.status = { ...this.status, ...changes };
    this.emitter.emit('scanStatus', this.status);
  }

  private takeImage(passImageCount: number): void {
    const { imageCount, maxImageCount } = this.requireState('capturing');
    if (imageCount === maxImageCount) return;
    const error = passImageCount === IMAGES_PER_PASS / 2 ? this.createError('scan') : null;
    if (error) {
      this.status = null;
      this.emitter.emit('scanFailed', error);
      return;
    }
    const isPassComplete = passImageCount === IMAGES_PER_PASS;
    if (!isPassComplete) this.scheduleStep(() => this.takeImage(passImageCount + 1));
    this.updateStatus({ imageCount: imageCount + 1, isPassComplete });
  }

  private reportProgress(stepNumber: number, onComplete: () => void): void {
    const fraction = stepNumber / RECONSTRUCTION_STEP_COUNT;
    const error = fraction === 0.5 ? this.createError('reconstruction') : null;
    this.emitter.emit('reconstructionProgress', fraction);
    if (error) this.rejectReconstruction?.(error);
    else if (fraction === 1) onComplete();
    else this.scheduleStep(() => this.reportProgress(stepNumber + 1, onComplete));
  }

  private createError(phase: 'scan' | 'reconstruction'): Error | null {
    const message = `outcome is ${this.outcome}`;
    if (this.outcome === `${phase}LowStorage`) return new AppError('insufficientStorage', message);
    return this.outcome === `${phase}Failure` ? new Error(message) : null;
  }

  private requireState(expectedState: ScanState): ScanStatus {
    if (this.status?.state !== expectedState) {
      throw new Error(
        `The call requires state ${expectedState}, got ${this.status?.state ?? 'idle'}`,
      );
    }
    return this.status;
  }

  private async writeFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const uri = this.directoryUri + fileName;
    this.latestWrite = this.fileStore.writeFile(uri, bytes);
    await this.latestWrite;
    return uri;
  }

  private scheduleStep(runStep: () => void): void {
    clearTimeout(this.stepTimer);
    this.stepTimer = setTimeout(() => {
      if (this.isPaused) this.scheduleStep(runStep);
      else runStep();
    }, CAPTURE_STEP_MS);
  }
}
