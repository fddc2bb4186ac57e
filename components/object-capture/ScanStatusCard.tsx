import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { SCAN_PASS_COUNT } from '@/config/objectCapture';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { getScanGuidance } from '@/services/object-capture/scanGuidance';
import { countCompletedPasses, type ScanProgress } from '@/services/object-capture/scanProgress';
import { formatCount } from '@/utils/formatting';

function PassCoverage({ progress }: { progress: ScanProgress }): ReactElement {
  const palette = usePalette();

  function getSegmentColor(passIndex: number): string {
    if (passIndex < countCompletedPasses(progress)) return palette.success.icon;
    return passIndex < progress.passNumber ? palette.accent.icon : palette.divider;
  }

  return (
    <View style={styles.coverage}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: SCAN_PASS_COUNT }, (_, passIndex) => (
          <View
            key={passIndex}
            style={[styles.segment, { backgroundColor: getSegmentColor(passIndex) }]}
          />
        ))}
      </View>
      <View style={styles.counts}>
        <Typography variant="footnote">{`Circle ${progress.passNumber} of ${SCAN_PASS_COUNT}`}</Typography>
        <Typography variant="footnote">{formatCount(progress.imageCount, 'photo')}</Typography>
      </View>
    </View>
  );
}

export function ScanStatusCard({ progress }: { progress: ScanProgress }): ReactElement {
  const { title, detail } = getScanGuidance(progress);
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Panel style={styles.card}>
      <Typography role="heading" variant="headline">
        {title}
      </Typography>
      <Typography variant="footnote" tone="secondaryText">
        {detail}
      </Typography>
      {progress.state === 'capturing' && <PassCoverage progress={progress} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, paddingVertical: SPACING.sm },
  coverage: { gap: 6, marginTop: SPACING.xs },
  segments: { flexDirection: 'row', gap: SPACING.xxs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
