import { AppError } from '@/utils/appError';

/**
 * 'failure' rejects one write with 'insufficientStorage'. 'diskFull' also rejects every later
 * write, deletes included. 'kill' interrupts the write, and no later write has any effect.
 */
export type StorageFault = 'failure' | 'diskFull' | 'kill';

export function createDiskFullError(): AppError {
  return new AppError('insufficientStorage', 'No space left on device');
}

/** Counts the writes of the stand-in stores that share it, and fails the scheduled one. */
export class FaultInjector {
  writeCount = 0;
  private schedule: { fault: StorageFault; writeCount: number } | null = null;

  /** `writeNumber` 1 is the next write. */
  scheduleFault(fault: StorageFault, writeNumber: number): void {
    this.schedule = { fault, writeCount: this.writeCount + writeNumber };
  }

  clearFault(): void {
    this.schedule = null;
  }

  get hasFaultOccurred(): boolean {
    return this.schedule !== null && this.writeCount >= this.schedule.writeCount;
  }

  get isKilled(): boolean {
    return this.hasFaultOccurred && this.schedule?.fault === 'kill';
  }

  /** Throws if this write fails. */
  beginWrite(): void {
    this.writeCount += 1;
    if (!this.schedule || !this.hasFaultOccurred) return;
    const { fault, writeCount } = this.schedule;
    if (fault === 'kill') throw new Error(`The process was killed at write ${writeCount}`);
    if (fault === 'diskFull' || this.writeCount === writeCount) throw createDiskFullError();
  }
}
