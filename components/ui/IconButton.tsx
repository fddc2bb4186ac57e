import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  fill?: 'card' | 'inset' | 'accentFill' | 'none';
  iconColor?: string;
}

export function IconButton({
  icon,
  label,
  fill = 'card',
  iconColor,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = fill === 'none' ? 'transparent' : palette[fill];
  const defaultIconColor = fill === 'accentFill' ? palette.onFill : palette.text;
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={iconColor ?? defaultIconColor} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
