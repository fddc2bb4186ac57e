import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type HueName, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

interface ListRowProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

/** A row without padding of its own: stack rows in a Panel or a Sheet with a gap. */
export function ListRow({
  icon,
  hue,
  title,
  subtitle,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const chevron = <Icon name="chevron-forward" size={18} color={palette.secondaryText} />;
  const content = (
    <>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.text}>
        <Typography variant="headline">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="footnote" tone="secondaryText">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing ?? (onPress && chevron)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
