import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { CAMERA_PALETTE, DARK_PALETTE, RADIUS, SHADOW } from '@/config/designTokens';

type ShutterAction = 'takePhoto' | 'startRecording' | 'stopRecording';

const LABEL_BY_ACTION: Record<ShutterAction, string> = {
  takePhoto: 'Take photo',
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
};

interface ShutterButtonProps {
  action?: ShutterAction;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({
  action = 'takePhoto',
  isBusy,
  onPress,
}: ShutterButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={LABEL_BY_ACTION[action]}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View
        style={[
          styles.core,
          action !== 'takePhoto' && styles.videoCore,
          action === 'stopRecording' && styles.stopCore,
        ]}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: CAMERA_PALETTE.onFill,
    backgroundColor: CAMERA_PALETTE.card,
    boxShadow: SHADOW.floating,
  },
  core: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_PALETTE.onFill,
  },
  videoCore: { backgroundColor: DARK_PALETTE.danger.icon },
  stopCore: { width: 26, height: 26, borderRadius: RADIUS.tag },
});
