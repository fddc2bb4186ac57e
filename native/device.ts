import type Constants from 'expo-constants';
import type * as ExpoCrypto from 'expo-crypto';
import type * as ExpoLocalization from 'expo-localization';
import { Appearance, AppState, BackHandler } from 'react-native';

import type { Device } from '@/types/device';

interface DeviceLibraries {
  constants: Pick<typeof Constants, 'expoConfig'>;
  crypto: Pick<typeof ExpoCrypto, 'getRandomBytes'>;
  localization: Pick<typeof ExpoLocalization, 'getLocales'>;
}

export function createNativeDevice({ constants, crypto, localization }: DeviceLibraries): Device {
  return {
    appVersion: constants.expoConfig?.version ?? '',
    // The third system, 'uk', sells furniture in centimeters.
    regionUnits: localization.getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    getRandomBytes: crypto.getRandomBytes,

    addForegroundListener(listener) {
      // 'inactive' also covers system prompts, during which the app is still on screen.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },

    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },

    addBackButtonListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
