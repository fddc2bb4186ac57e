import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type HueName, RADIUS } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { clampNumber } from '@/utils/numbers';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  hue?: HueName;
}

export function ProgressBar({ label, fraction, hue = 'accent' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: palette.divider }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: palette[hue].icon }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
