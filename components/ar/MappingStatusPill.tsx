import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { useHasUnsavedWork, useSessionState } from '@/hooks/ar/useArSession';
import { useSpace } from '@/hooks/useStoredData';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import type { MappingStatus } from '@/types/tracking';

const RING = { cx: 12, cy: 12, r: 10, fill: 'none', strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const FRACTION_BY_STATUS: Record<MappingStatus, number> = {
  notAvailable: 0.1,
  limited: 0.4,
  extending: 0.85,
  mapped: 1,
};

function MappingProgressRing({ isReady }: { isReady: boolean }): ReactElement {
  const fraction = useSessionState((state) => FRACTION_BY_STATUS[state.mappingStatus]);
  const color = CAMERA_PALETTE[isReady ? 'success' : 'warning'].icon;
  return (
    <Svg width={24} height={24} strokeLinecap="round" strokeLinejoin="round" style={styles.ring}>
      <Circle {...RING} stroke={CAMERA_PALETTE.divider} />
      <Circle
        {...RING}
        stroke={color}
        strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90 12 12)"
      />
      {isReady && <Path d="M8 12.3L11 15L16 9.5" fill="none" stroke={color} strokeWidth={2} />}
    </Svg>
  );
}

/** Names the Space, and shows whether enough of the room is scanned to save it. */
export function MappingStatusPill(): ReactElement {
  const space = useSpace(useSessionState((state) => state.spaceId));
  const isSaved = !useHasUnsavedWork() && space !== undefined;
  const isReady = useSessionState(canSaveWorldMap);
  const readinessLabel = isReady ? 'Ready to save' : 'Keep scanning';

  return (
    <View accessible role="status" style={styles.pill}>
      <MappingProgressRing isReady={isReady} />
      <View style={styles.text}>
        <Typography variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {space?.name ?? 'New Space'}
        </Typography>
        <Typography variant="footnote" tone="secondaryText" maxFontSizeMultiplier={1.3}>
          {isSaved ? 'Saved' : readinessLabel}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: CAMERA_PALETTE.card,
  },
  ring: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
