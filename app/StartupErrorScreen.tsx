import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/config/designTokens';
import { PaletteContext } from '@/contexts/PaletteContext';
import { describeError } from '@/utils/errorMessages';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  // The stored appearance is part of what failed to load.
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <View style={[styles.screen, { backgroundColor: palette.screen }]}>
        <EmptyState
          icon="alert-circle"
          hue="warning"
          title="Roomtack couldn't start"
          message={describeError(error).detail}
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyState>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
