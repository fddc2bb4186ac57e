import type { AppearancePreference, UnitSystem } from './settings';
import type { Unsubscribe } from './subscription';

export interface Device {
  appVersion: string;
  /** The unit system of the device's region. */
  regionUnits: UnitSystem;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Reports true when the app returns to the foreground and false when it enters the background. */
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Makes the keyboard and system sheets follow the app's appearance. */
  setAppearance(appearance: AppearancePreference): void;
  /** Android's back button. Only the newest listener is called, and navigation ignores the press. */
  addBackButtonListener(listener: () => void): Unsubscribe;
}
