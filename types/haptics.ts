export type HapticKind = 'placement' | 'selection' | 'snap' | 'success' | 'warning';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
