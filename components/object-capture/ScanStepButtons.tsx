import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { SPACING } from '@/config/designTokens';
import { useScanCommands } from '@/hooks/object-capture/useScanCommands';
import {
  canBeginNextPass,
  canFinishScan,
  hasPassEnded,
  type ScanProgress,
} from '@/services/object-capture/scanProgress';

export function ScanStepButtons({ progress }: { progress: ScanProgress }): ReactElement | null {
  const commands = useScanCommands(progress);

  if (progress.state === 'ready') {
    return <ActionButton label="Continue" onPress={commands.startDetecting} />;
  }
  if (progress.state === 'detecting') {
    return (
      <View style={styles.row}>
        <ActionButton label="Reset box" variant="card" onPress={commands.resetDetection} />
        <ActionButton
          label="Start capture"
          onPress={commands.startCapturing}
          style={styles.mainButton}
        />
      </View>
    );
  }
  if (progress.state !== 'capturing') return null;

  if (canBeginNextPass(progress)) {
    return (
      <View style={styles.row}>
        <ActionButton
          label="Finish"
          variant="card"
          icon="checkmark"
          disabled={!canFinishScan(progress)}
          onPress={commands.finishScan}
        />
        <ActionButton
          label="Next circle"
          icon="sync"
          onPress={commands.beginNextPass}
          style={styles.mainButton}
        />
      </View>
    );
  }
  if (hasPassEnded(progress)) {
    return <ActionButton label="Finish" icon="checkmark" onPress={commands.finishScan} />;
  }
  if (!canFinishScan(progress)) return null;
  // The system's coverage dial occupies the bottom center.
  return (
    <ActionButton
      label="Finish"
      variant="card"
      isCompact
      onPress={commands.finishScan}
      style={styles.cornerButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  mainButton: { flexGrow: 1 },
  cornerButton: { alignSelf: 'flex-end' },
});
