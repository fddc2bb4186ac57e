import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Set it for one choice among several; leave it out for a chip that performs an action. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const palette = usePalette();
  const foreground = isSelected ? palette.onFill : palette.text;
  const pillColors = isSelected
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { backgroundColor: palette.card, borderColor: palette.divider };
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Typography variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
