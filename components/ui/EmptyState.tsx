import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type HueName, RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const TILE_SIZE = 84;

interface EmptyStateProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** For empty, blocked and failed states alike. */
export function EmptyState({
  icon,
  hue = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const rearTileStyle = [styles.tile, styles.rearTile, { backgroundColor: palette[hue].icon }];
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[rearTileStyle, styles.leftTile]} />
        <View style={[rearTileStyle, styles.rightTile]} />
        <View style={[styles.tile, styles.frontTile, { backgroundColor: palette[hue].icon }]}>
          <Icon name={icon} size={40} color={palette.onFill} />
        </View>
      </View>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography tone="secondaryText" isCentered>
        {message}
      </Typography>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  illustration: { alignSelf: 'center', marginBottom: SPACING.md },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.card },
  rearTile: { position: 'absolute', opacity: 0.2 },
  leftTile: { transform: [{ translateX: -34 }, { rotate: '-14deg' }, { scale: 0.8 }] },
  rightTile: { transform: [{ translateX: 34 }, { rotate: '14deg' }, { scale: 0.8 }] },
  frontTile: { alignItems: 'center', justifyContent: 'center', boxShadow: SHADOW.floating },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
});
