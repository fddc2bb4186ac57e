import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  BUTTON_HEIGHT,
  MIN_TOUCH_TARGET,
  type Palette,
  RADIUS,
  SPACING,
} from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

export type ButtonVariant =
  'primary' | 'secondary' | 'card' | 'destructive' | 'destructiveSecondary' | 'plain';

interface ButtonColors {
  background: string;
  foreground: string;
}

function getButtonColors(palette: Palette, variant: ButtonVariant): ButtonColors {
  return {
    primary: { background: palette.accentFill, foreground: palette.onFill },
    secondary: { background: palette.accent.tint, foreground: palette.accent.text },
    card: { background: palette.card, foreground: palette.text },
    destructive: { background: palette.dangerFill, foreground: palette.onFill },
    destructiveSecondary: { background: palette.danger.tint, foreground: palette.danger.text },
    plain: { background: 'transparent', foreground: palette.link },
  }[variant];
}

interface ActionButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A 44-point pill instead of the 56-point button. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ActionButtonProps): ReactElement {
  const { background, foreground } = getButtonColors(usePalette(), variant);
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isBusy && styles.busy,
        { backgroundColor: background },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Typography
        variant={isCompact ? 'label' : 'headline'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, gap: 6, borderRadius: RADIUS.pill },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
