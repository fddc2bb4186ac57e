import type { HapticKind, Haptics } from '@/types/haptics';

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
