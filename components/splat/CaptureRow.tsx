import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShutterButton } from '@/components/captures/ShutterButton';
import { IconButton } from '@/components/ui/IconButton';
import { CAMERA_PALETTE, RADIUS, SPACING } from '@/config/designTokens';
import { ZOOM_STEP_RATIO } from '@/config/splatViewer';
import { usePhotoCapture } from '@/hooks/captures/usePhotoCapture';
import type { PhotoWriter } from '@/services/captures/savePhoto';

interface CaptureRowProps {
  leadingControl: ReactNode;
  /** Above the stepper. */
  trailingControl?: ReactNode;
  decreaseLabel: string;
  increaseLabel: string;
  /** The button equivalent of a pinch by `ratio`. */
  onScale(ratio: number): void;
  writePhoto: PhotoWriter;
}

export function CaptureRow({
  leadingControl,
  trailingControl,
  decreaseLabel,
  increaseLabel,
  onScale,
  writePhoto,
}: CaptureRowProps): ReactElement {
  const { isCapturing, capturePhotoToGallery } = usePhotoCapture({ spaceId: null });
  return (
    <View style={styles.row}>
      <View style={styles.side}>{leadingControl}</View>
      <ShutterButton isBusy={isCapturing} onPress={() => capturePhotoToGallery(writePhoto)} />
      <View style={[styles.side, styles.trailingSide]}>
        {trailingControl}
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={decreaseLabel}
            fill="none"
            onPress={() => onScale(1 / ZOOM_STEP_RATIO)}
          />
          <IconButton
            icon="add"
            label={increaseLabel}
            fill="none"
            onPress={() => onScale(ZOOM_STEP_RATIO)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  side: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  trailingSide: { alignItems: 'flex-end', gap: SPACING.xxs },
  stepper: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: CAMERA_PALETTE.divider,
    backgroundColor: CAMERA_PALETTE.card,
  },
});
