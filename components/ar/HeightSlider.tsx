import Slider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, MIN_TOUCH_TARGET, SPACING } from '@/config/designTokens';
import { useArSession, useSessionState } from '@/hooks/ar/useArSession';
import { useSettings } from '@/hooks/useStoredData';
import {
  convertHeightToStep,
  convertStepToHeight,
  HEIGHT_STEP_COUNT,
} from '@/services/ar/heightSteps';
import type { PlacedItem } from '@/types/space';
import { formatLength } from '@/utils/units';

export function HeightSlider({ item }: { item: PlacedItem }): ReactElement {
  const { previewAdjustments, commitAdjustments } = useArSession().items;
  const liveHeight = useSessionState((state) => state.liveAdjustments.heightOffset);
  const heightLabel = formatLength(liveHeight ?? item.heightOffset, useSettings().units);
  const stepIndex = convertHeightToStep(item.heightOffset);
  const isSlidingRef = useRef(false);

  function changeValue(newStepIndex: number): void {
    // VoiceOver changes the value without the start and the end of a slide.
    const applyAdjustments = isSlidingRef.current ? previewAdjustments : commitAdjustments;
    applyAdjustments(item.id, { heightOffset: convertStepToHeight(newStepIndex) });
  }

  function startSliding(): void {
    isSlidingRef.current = true;
  }

  function completeSliding(newStepIndex: number): void {
    isSlidingRef.current = false;
    changeValue(newStepIndex);
  }

  return (
    <View style={styles.row}>
      <Typography aria-hidden variant="footnote" tone="secondaryText">
        Height
      </Typography>
      <Slider
        accessibilityLabel={`Height, ${heightLabel}`}
        aria-valuenow={stepIndex}
        value={stepIndex}
        maximumValue={HEIGHT_STEP_COUNT}
        step={1}
        disabled={item.isLocked}
        minimumTrackTintColor={CAMERA_PALETTE.accent.icon}
        maximumTrackTintColor={CAMERA_PALETTE.divider}
        thumbTintColor={CAMERA_PALETTE.text}
        onSlidingStart={startSliding}
        onValueChange={changeValue}
        onSlidingComplete={completeSliding}
        style={styles.slider}
      />
      <Typography aria-hidden variant="label" style={styles.value}>
        {heightLabel}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  value: { minWidth: 60, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
