import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const THUMB_INSET = 3;

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.segmentTrack }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.thumb, { backgroundColor: palette.segmentThumb }]} />
            )}
            <Typography
              variant="label"
              tone={isSelected ? 'text' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Typography>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  thumb: {
    ...StyleSheet.absoluteFill,
    margin: THUMB_INSET,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.card,
  },
});
