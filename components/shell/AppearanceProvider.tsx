import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/config/designTokens';
import { PaletteContext } from '@/contexts/PaletteContext';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useStoredData';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { appearance } = useSettings();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
