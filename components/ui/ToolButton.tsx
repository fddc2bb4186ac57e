import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

interface ToolButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
}

/** An icon above its label. Several share a row equally. */
export function ToolButton({
  icon,
  label,
  isDestructive = false,
  style,
  ...pressableProps
}: ToolButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} color={isDestructive ? palette.danger.icon : palette.text} />
      <Typography variant="micro" isCentered maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Typography>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  // Native text breaks inside a word that is wider than the button.
  label: { marginHorizontal: -SPACING.xxs },
});
