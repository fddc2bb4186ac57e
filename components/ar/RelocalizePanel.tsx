import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, RADIUS, SPACING } from '@/config/designTokens';
import { useArSession, useSessionState } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSpace } from '@/hooks/useStoredData';
import { ADVICE_BY_PROBLEM } from '@/services/ar/trackingAdvice';

import { ControlPanel } from './ControlPanel';

const TITLE = 'Move slowly around the room';

function RelocalizationProgress(): ReactElement {
  const isLimited = useSessionState((state) => state.relocalizationState === 'limited');
  const problem = useSessionState((state) => state.trackingProblem);
  const advice = problem && ADVICE_BY_PROBLEM[problem].title;
  useAnnouncement(advice ?? TITLE);
  return (
    <View accessible role="status" style={styles.progress}>
      <ActivityIndicator
        aria-hidden
        color={CAMERA_PALETTE[isLimited ? 'warning' : 'accent'].icon}
      />
      <View style={styles.progressText}>
        <Typography variant="label">{isLimited ? 'Limited tracking' : 'Searching'}</Typography>
        <Typography variant="footnote" tone="secondaryText">
          {advice ?? 'Looking for a view that matches'}
        </Typography>
      </View>
    </View>
  );
}

export function RelocalizePanel(): ReactElement {
  const { source } = useArSession();
  const space = useSpace(useSessionState((state) => state.spaceId));
  const isOpening = useSessionState((state) => state.anchoring === 'awaitingWorldMap');
  const thumbnailUri = isOpening ? source.thumbnailUri : null;

  return (
    <ControlPanel>
      <View style={styles.summary}>
        {thumbnailUri !== null && (
          <Image
            accessible
            source={{ uri: thumbnailUri }}
            accessibilityLabel="The room when it was saved"
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <Typography variant="label" tone="link" numberOfLines={1}>
            {space?.name ?? 'Unsaved layout'}
          </Typography>
          <Typography role="heading" variant="headline">
            {TITLE}
          </Typography>
          <Typography variant="footnote" tone="secondaryText">
            {isOpening
              ? 'Start from the view in this photo.'
              : 'Start from where you stood before.'}
          </Typography>
        </View>
      </View>
      <RelocalizationProgress />
    </ControlPanel>
  );
}

const INNER_RADIUS = RADIUS.sheet - SPACING.sm;

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  thumbnail: {
    width: '42%',
    aspectRatio: 3 / 4,
    borderRadius: INNER_RADIUS,
    backgroundColor: CAMERA_PALETTE.inset,
  },
  text: { flex: 1, gap: SPACING.xxs, padding: SPACING.xs },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: INNER_RADIUS,
    backgroundColor: CAMERA_PALETTE.inset,
  },
  progressText: { flex: 1 },
});
