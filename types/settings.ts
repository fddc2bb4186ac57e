import type { SplatOrientation } from './model';

export type UnitSystem = 'metric' | 'imperial';
export type AppearancePreference = 'system' | 'light' | 'dark';

export interface Settings {
  units: UnitSystem;
  appearance: AppearancePreference;
  /** The splat size preset used last; null before the first choice. */
  lastPresetId: string | null;
  /** By model id. */
  splatOrientations: Partial<Record<string, SplatOrientation>>;
  hasSeenGestureHint: boolean;
  isHomeTipDismissed: boolean;
}
