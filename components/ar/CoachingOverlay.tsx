import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraPalette } from '@/components/ui/CameraPalette';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, RADIUS, SPACING } from '@/config/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ADVICE_BY_PROBLEM, type TrackingProblem } from '@/services/ar/trackingAdvice';
import { CoachingIllustration } from './CoachingIllustration';

const TITLE = 'Move slowly to find a surface';
const DEFAULT_ADVICE = 'Point the camera at the floor or a table.';

interface CoachingOverlayProps {
  trackingProblem: TrackingProblem | null;
}

/** Centers itself over its parent, and lets touches through. */
export function CoachingOverlay({ trackingProblem }: CoachingOverlayProps): ReactElement {
  const advice = trackingProblem ? ADVICE_BY_PROBLEM[trackingProblem].title : DEFAULT_ADVICE;
  useAnnouncement(`${TITLE}. ${advice}`);
  return (
    <CameraPalette>
      <View style={styles.overlay}>
        <Panel role="status" style={styles.panel}>
          <CoachingIllustration />
          <Typography variant="headline" isCentered style={styles.title}>
            {TITLE}
          </Typography>
          <Typography variant="footnote" tone="secondaryText" isCentered>
            {advice}
          </Typography>
        </Panel>
      </View>
    </CameraPalette>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'none',
  },
  panel: {
    width: '100%',
    maxWidth: 300,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  title: { marginTop: SPACING.sm },
});
