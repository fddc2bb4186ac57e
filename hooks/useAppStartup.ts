import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { createAppServices } from '@/services/createAppServices';
import { type AppStores, createAppStores } from '@/stores/appStores';
import type { PlatformServices } from '@/types/platformServices';
import type { AppServices } from '@/types/services/appServices';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retryStartup(): void }
  | { status: 'ready'; services: AppServices; stores: AppStores };

/** Loads the fonts and the stored data, then hides the splash screen and queries the app store. */
export function useAppStartup(platform: PlatformServices): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    Promise.all([createAppServices(platform), loadFonts(FONTS)]).then(
      ([services]) => setState({ status: 'ready', services, stores: createAppStores(services) }),
      (error: unknown) =>
        setState({ status: 'failed', error, retryStartup: () => setState({ status: 'loading' }) }),
    );
  }, [isLoading, platform]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  useEffect(() => {
    if (state.status === 'ready') return state.services.entitlement.observeStore();
  }, [state]);

  return state;
}
