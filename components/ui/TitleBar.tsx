import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/config/designTokens';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Adds a "Back" button and makes the title smaller. A tab has none. */
  onBack?(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, children }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
      <View style={styles.titles}>
        <Typography role="heading" variant={onBack ? 'heading' : 'display'} numberOfLines={1}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="footnote" tone="secondaryText" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
      </View>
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
  titles: { flex: 1 },
});
