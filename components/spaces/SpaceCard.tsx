import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CameraPalette } from '@/components/ui/CameraPalette';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { Space } from '@/types/space';
import { formatElapsedTime } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';

function formatSummary({ items, lastOpenedAt, updatedAt }: Space): string {
  const timeText = lastOpenedAt
    ? `Opened ${formatElapsedTime(lastOpenedAt)}`
    : `Saved ${formatElapsedTime(updatedAt)}`;
  return `${formatCount(items.length, 'item')} · ${timeText}`;
}

interface SpaceCardProps {
  space: Space;
  onPress(): void;
  onShowOptions(): void;
}

export function SpaceCard({ space, onPress, onShowOptions }: SpaceCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { fileStore } = useServices();
  const palette = usePalette();
  const summary = formatSummary(space);

  return (
    <View>
      <PressableScale
        aria-label={`Open ${space.name}`}
        accessibilityHint={summary}
        onPress={onPress}
        style={[styles.card, { backgroundColor: palette.card }]}
      >
        <Image
          accessibilityLabel=""
          source={fileStore.getUri(space.thumbnailPath)}
          cachePolicy="memory"
          draggable={false}
          style={[styles.photo, { backgroundColor: palette.divider }]}
        />
        <View style={styles.caption}>
          <View style={styles.text}>
            <Typography variant="headline" numberOfLines={2}>
              {space.name}
            </Typography>
            <Typography variant="footnote" tone="secondaryText">
              {summary}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={18} color={palette.secondaryText} />
        </View>
      </PressableScale>
      <CameraPalette>
        <View style={styles.photoButtons}>
          <ActionButton
            label="Plan"
            aria-label={`Plan of ${space.name}`}
            icon="map-outline"
            variant="card"
            isCompact
            onPress={() => navigation.navigate('FloorPlan', { spaceId: space.id })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${space.name}`}
            onPress={onShowOptions}
          />
        </View>
      </CameraPalette>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  photo: { width: '100%', aspectRatio: 16 / 10 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  photoButtons: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
