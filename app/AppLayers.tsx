import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ImportOverlay } from '@/components/library/ImportOverlay';
import { DialogHost } from '@/components/shell/DialogHost';
import { ToastHost } from '@/components/shell/ToastHost';
import { useInterruptedScanNotice } from '@/hooks/object-capture/useInterruptedScanNotice';
import { usePalette } from '@/hooks/usePalette';

import { PaywallHost } from './PaywallHost';
import { RootNavigator } from './RootNavigator';

/** The screens and everything that can cover them, from back to front. */
export function AppLayers(): ReactElement {
  useInterruptedScanNotice();
  const palette = usePalette();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.screen },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <PortalProvider shouldAddRootHost={false}>
        <RootNavigator />
        <PortalHost name="root" />
        <ImportOverlay />
        <PaywallHost />
        <DialogHost />
        <ToastHost />
      </PortalProvider>
    </NavigationContainer>
  );
}
