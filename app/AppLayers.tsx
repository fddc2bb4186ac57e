import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ImportOverlay } from '@/components/library/ImportOverlay';
import { DialogHost } from '@/components/shell/DialogHost';
import { ToastHost } from '@/components/shell/ToastHost';
import { useInterruptedScanNotice } from '@/hooks/object-capture/useInterruptedScanNotice';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';

import { PaywallHost } from './PaywallHost';
import { RootNavigator } from './RootNavigator';

/** Android ignores `aria-modal`, so the screens hide themselves from screen readers. */
function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  const isCovered = useStore(useStores().modalStore, ({ openModals }) => openModals.length > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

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
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
        <PortalHost name="root" />
        <ImportOverlay />
        <PaywallHost />
        <DialogHost />
        <ToastHost />
      </PortalProvider>
    </NavigationContainer>
  );
}
