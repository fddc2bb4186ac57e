import type { AnimationClip } from '@/types/model';

/** The clock of one animation clip. It starts on construction. */
export class SimulatedPlayback {
  state: 'playing' | 'paused' | 'finished' = 'paused';

  private elapsedMsAtResume = 0;
  private resumeTimeMs = 0;
  private finishTimerId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly clip: AnimationClip,
    readonly loop: boolean,
    private readonly onFinish: () => void,
  ) {
    this.resumeClip();
  }

  pauseClip(): void {
    if (this.state !== 'playing') return;
    clearTimeout(this.finishTimerId);
    this.elapsedMsAtResume = this.getElapsedMs();
    this.state = 'paused';
  }

  resumeClip(): void {
    if (this.state !== 'paused') return;
    this.state = 'playing';
    this.resumeTimeMs = Date.now();
    if (this.loop) return;
    const remainingMs = this.getDurationMs() - this.elapsedMsAtResume;
    this.finishTimerId = setTimeout(() => this.finishClip(), remainingMs);
  }

  /** The current position on the clip's timeline. */
  getTimelineSeconds(): number {
    const elapsedMs = this.getElapsedMs();
    const durationMs = this.getDurationMs();
    const offsetMs = this.loop ? elapsedMs % durationMs : Math.min(elapsedMs, durationMs);
    return this.clip.startSeconds + offsetMs / 1000;
  }

  private finishClip(): void {
    this.pauseClip();
    this.state = 'finished';
    this.onFinish();
  }

  private getElapsedMs(): number {
    return this.elapsedMsAtResume + (this.state === 'playing' ? Date.now() - this.resumeTimeMs : 0);
  }

  private getDurationMs(): number {
    return (this.clip.endSeconds - this.clip.startSeconds) * 1000;
  }
}
