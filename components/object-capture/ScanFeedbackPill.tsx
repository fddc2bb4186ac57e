import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

/** A condition can last for only a few frames, which is too short to read its message. */
const HIDE_DELAY_MS = 1200;

export function ScanFeedbackPill({ message }: { message: string | null }): ReactElement | null {
  const palette = usePalette();
  const [visibleMessage, setVisibleMessage] = useState(message);
  if (message !== null && message !== visibleMessage) setVisibleMessage(message);
  useAnnouncement(visibleMessage);

  useEffect(() => {
    if (message !== null) return;
    const timer = setTimeout(() => setVisibleMessage(null), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (visibleMessage === null) return null;
  return (
    <Panel role="alert" style={styles.pill}>
      <Icon name="warning" size={18} color={palette.warning.icon} />
      <Typography variant="label" style={styles.text}>
        {visibleMessage}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
