import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraFrame } from '@/components/ui/CameraFrame';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/config/designTokens';
import { useServices } from '@/hooks/useServices';
import { getFeedbackMessage } from '@/services/object-capture/scanGuidance';
import type { ScanProgress } from '@/services/object-capture/scanProgress';

import { ScanFeedbackPill } from './ScanFeedbackPill';
import { ScanStatusCard } from './ScanStatusCard';
import { ScanStepButtons } from './ScanStepButtons';

interface ScanCameraProps {
  progress: ScanProgress;
  onClose(): void;
}

/** The guidance hides while tracking is limited, because the system shows its own coaching then. */
export function ScanCamera({ progress, onClose }: ScanCameraProps): ReactElement {
  const { ObjectCaptureView } = useServices();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <CameraFrame>
      <ObjectCaptureView style={StyleSheet.absoluteFill} />
      <View style={[styles.overlay, padding]}>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={() => onClose()} />
          {progress.isTrackingNormal && <ScanStatusCard progress={progress} />}
        </View>
        {progress.isTrackingNormal && <ScanFeedbackPill message={getFeedbackMessage(progress)} />}
        <View style={styles.controls}>
          <ScanStepButtons progress={progress} />
        </View>
      </View>
    </CameraFrame>
  );
}

// 'box-none' lets a drag reach the handles of the bounding box below the overlay.
const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  header: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none' },
  controls: { marginTop: 'auto', pointerEvents: 'box-none' },
});
