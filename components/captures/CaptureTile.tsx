import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, CAPTION_GRADIENT, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useSpace } from '@/hooks/useStoredData';
import type { Capture } from '@/types/capture';
import { formatTimeOfDay } from '@/utils/dates';
import { formatDuration } from '@/utils/formatting';

interface CaptureTileProps {
  capture: Capture;
  /** Undefined unless the Gallery is in selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

export function CaptureTile({
  capture,
  isSelected,
  onPress,
  onLongPress,
}: CaptureTileProps): ReactElement {
  const { fileStore } = useServices();
  const palette = usePalette();
  const spaceName = useSpace(capture.spaceId)?.name;
  const durationText =
    capture.durationSec === null ? null : formatDuration(Math.round(capture.durationSec));
  const typeLabel = capture.type === 'photo' ? 'Photo' : 'Video';
  const labelParts = [typeLabel, durationText, spaceName, formatTimeOfDay(capture.createdAt)];

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { backgroundColor: palette.divider }]}
    >
      <Image
        accessibilityLabel=""
        source={fileStore.getUri(capture.posterPath ?? capture.filePath)}
        recyclingKey={capture.id}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {durationText !== null && (
        <View style={styles.duration}>
          <Icon name="play" size={10} color={palette.onFill} />
          <Typography variant="micro" tone="onFill">
            {durationText}
          </Typography>
        </View>
      )}
      {spaceName !== undefined && (
        <LinearGradient colors={CAPTION_GRADIENT} style={styles.caption}>
          <Typography variant="footnote" tone="onFill" numberOfLines={1}>
            {spaceName}
          </Typography>
        </LinearGradient>
      )}
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && { backgroundColor: palette.accentFill }]}>
          {isSelected && <Icon name="checkmark" size={16} color={palette.onFill} />}
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  duration: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_PALETTE.card,
  },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: 6 },
  checkbox: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: CAMERA_PALETTE.onFill,
    backgroundColor: CAMERA_PALETTE.backdrop,
  },
});
