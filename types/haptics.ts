export type HapticKind = 'placement' | 'selection' | 'snap' | 'success';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
