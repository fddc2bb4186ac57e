import { SINGLETON_ID } from '@/services/storage/recordKind';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { SettingsService } from '@/types/services/settingsService';
import type { Settings, UnitSystem } from '@/types/settings';

export function createSettingsService(
  { repositories: { settings }, runMutation }: ServiceContext,
  regionUnits: UnitSystem,
): SettingsService {
  const defaultSettings: Settings = {
    units: regionUnits,
    appearance: 'system',
    lastPresetId: null,
    splatOrientations: {},
    hasSeenGestureHint: false,
    isHomeTipDismissed: false,
  };

  function getSettings(): Settings {
    return settings.getRecord(SINGLETON_ID) ?? defaultSettings;
  }

  return {
    subscribe: settings.subscribe,
    getSettings,
    updateSettings: (changes) =>
      runMutation(async () => {
        await settings.writeRecord(SINGLETON_ID, () => ({ ...getSettings(), ...changes }));
      }),
  };
}
