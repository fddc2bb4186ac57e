import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/designTokens';
import { type CaptureOptions, usePhotoCapture } from '@/hooks/captures/usePhotoCapture';
import { useVideoCapture } from '@/hooks/captures/useVideoCapture';
import { useServices } from '@/hooks/useServices';
import type { Capture } from '@/types/capture';

import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';

const MODE_OPTIONS: SegmentOption<Capture['type']>[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
];

interface CaptureControlProps extends CaptureOptions {
  mode: Capture['type'];
  onModeChange(mode: Capture['type']): void;
  onRecordingChange(isRecording: boolean): void;
}

export function CaptureControl({
  mode,
  onModeChange,
  onRecordingChange,
  ...captureOptions
}: CaptureControlProps): ReactElement {
  const { arEngine } = useServices();
  const { isCapturing, capturePhotoToGallery } = usePhotoCapture(captureOptions);
  const video = useVideoCapture(captureOptions);
  const isRecording = video.phase !== 'idle';

  const reportRecordingChange = useEffectEvent(onRecordingChange);
  useEffect(() => {
    if (!isRecording) return;
    reportRecordingChange(true);
    return () => reportRecordingChange(false);
  }, [isRecording]);

  return (
    <View style={styles.control}>
      {mode === 'photo' ? (
        <ShutterButton
          isBusy={isCapturing}
          onPress={() => capturePhotoToGallery((outputUri) => arEngine.capturePhoto(outputUri))}
        />
      ) : (
        <ShutterButton
          action={isRecording ? 'stopRecording' : 'startRecording'}
          isBusy={video.phase === 'starting' || video.phase === 'finishing'}
          onPress={isRecording ? video.stopRecording : video.startRecording}
        />
      )}
      {isRecording ? (
        <RecordingTimer elapsedSeconds={video.elapsedSeconds} hasAudio={video.hasAudio} />
      ) : (
        <SegmentedControl
          label="Capture mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={onModeChange}
          style={styles.modeSwitch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { width: 140, alignItems: 'center', gap: SPACING.xs, pointerEvents: 'box-none' },
  modeSwitch: { alignSelf: 'stretch' },
});
