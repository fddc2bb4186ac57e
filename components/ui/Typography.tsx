import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

/** Large text grows body copy to twice its size, and titles until they reach this size. */
const MAX_FONT_SIZE = 44;
const MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: 'text' | 'secondaryText' | 'link' | 'onFill';
  /** Overrides `tone`. */
  color?: string;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'text',
  color,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / textStyle.fontSize)}
      style={[
        textStyle,
        { color: color ?? palette[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
