import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

interface SizeOptionProps {
  label: string;
  sizeText: string;
  isSelected: boolean;
  onPress(): void;
}

export function SizeOption({
  label,
  sizeText,
  isSelected,
  onPress,
}: SizeOptionProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale
      role="radio"
      aria-label={`${label}, ${sizeText}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && { backgroundColor: palette.accent.tint }]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? palette.accent.icon : palette.secondaryText}
      />
      <View style={styles.text}>
        <Typography variant="label">{sizeText}</Typography>
        <Typography variant="footnote" tone="secondaryText">
          {label}
        </Typography>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.control,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
