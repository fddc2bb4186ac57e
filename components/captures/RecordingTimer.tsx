import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { CAMERA_PALETTE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { MAX_VIDEO_DURATION_SECONDS } from '@/config/limits';
import { formatDuration } from '@/utils/formatting';

interface RecordingTimerProps {
  elapsedSeconds: number;
  hasAudio: boolean;
}

export function RecordingTimer({ elapsedSeconds, hasAudio }: RecordingTimerProps): ReactElement {
  const timeText = `${formatDuration(elapsedSeconds)} / ${formatDuration(MAX_VIDEO_DURATION_SECONDS)}`;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${hasAudio ? 'Recording' : 'Recording without sound'}, ${timeText}`}
      style={styles.timer}
    >
      <Icon
        name={hasAudio ? 'ellipse' : 'mic-off'}
        size={hasAudio ? 11 : 16}
        color={CAMERA_PALETTE.danger.icon}
      />
      <Typography variant="label" maxFontSizeMultiplier={1.2} style={styles.time}>
        {timeText}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_PALETTE.card,
  },
  time: { fontVariant: ['tabular-nums'] },
});
