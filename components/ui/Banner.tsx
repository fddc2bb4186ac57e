import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type HueName, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface BannerProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  message?: string;
  /** Adds a "Dismiss" button. */
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, hue, title, message, onDismiss, style }: BannerProps): ReactElement {
  const palette = usePalette();
  return (
    <Panel role="status" style={[styles.banner, style]}>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.text}>
        <Typography variant="label">{title}</Typography>
        {message !== undefined && (
          <Typography variant="footnote" tone="secondaryText">
            {message}
          </Typography>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          fill="none"
          iconColor={palette.secondaryText}
          onPress={() => onDismiss()}
          style={styles.dismissButton}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  text: { flex: 1, gap: 2 },
  dismissButton: { marginHorizontal: -SPACING.xs },
});
