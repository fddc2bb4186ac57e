import { AppError } from './appError';

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal was aborted');
}
