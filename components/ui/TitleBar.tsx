import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/config/designTokens';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TitleBarProps {
  title: string;
  /** Adds a "Back" button and makes the title smaller. A tab has none. */
  onBack?(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TitleBar({ title, onBack, children }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
      <Typography
        role="heading"
        variant={onBack ? 'heading' : 'display'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_TARGET + 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
