import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/config/designTokens';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface BlockedScreenProps extends ComponentProps<typeof EmptyState> {
  onClose(): void;
}

/** Takes the place of a camera screen that cannot run. */
export function BlockedScreen({ onClose, ...emptyStateProps }: BlockedScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <IconButton icon="close" label="Close" onPress={() => onClose()} style={styles.closeButton} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      >
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: GUTTER, marginTop: SPACING.xs },
  content: { flexGrow: 1, justifyContent: 'center' },
});
