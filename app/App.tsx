import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StoresContext } from '@/contexts/StoresContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import type { PlatformServices } from '@/types/platformServices';

import { AppLayers } from './AppLayers';
import { StartupErrorScreen } from './StartupErrorScreen';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const startup = useAppStartup(services);

  // The splash screen is still visible.
  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') {
    return <StartupErrorScreen error={startup.error} onRetry={startup.retryStartup} />;
  }
  return (
    <GestureHandlerRootView>
      <ServicesContext value={startup.services}>
        <StoresContext value={startup.stores}>
          <AppearanceProvider>
            <AppLayers />
          </AppearanceProvider>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
