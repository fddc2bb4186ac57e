import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '@/config/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

import { Typography } from './Typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent.icon : palette.divider;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Typography variant="label" tone="secondaryText">
        {label}
      </Typography>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.inset,
            borderColor: errorMessage ? palette.danger.icon : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {errorMessage ? (
        <Typography role="alert" variant="footnote" color={palette.danger.text}>
          {errorMessage}
        </Typography>
      ) : (
        hint !== undefined && (
          <Typography variant="footnote" tone="secondaryText">
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    // The border color shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.headline.fontSize,
  },
});
