import type { Settings } from '../settings';
import type { Subscribable } from '../subscription';

export interface SettingsService extends Subscribable {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
