import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlockedScreen } from '@/components/ui/BlockedScreen';
import { CAMERA_PALETTE } from '@/config/designTokens';
import { useCameraPermission } from '@/hooks/ar/useCameraPermission';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { OpenSettingsButton } from './OpenSettingsButton';

interface CameraGateProps {
  /** Mounted only once camera access is granted. */
  children: ReactNode;
  onClose(): void;
}

export function CameraGate({ children, onClose }: CameraGateProps): ReactNode {
  const { status, requestAccess } = useCameraPermission();
  const { runAction } = useAsyncAction();

  if (status === null) return <View style={styles.placeholder} />;
  if (status === 'granted') return children;
  if (status === 'undetermined') {
    return (
      <BlockedScreen
        icon="camera"
        title="See it in your room"
        message="Roomtack uses the camera to find floors and tables. What the camera sees stays on this device."
        onClose={onClose}
      >
        <ActionButton label="Continue" onPress={() => runAction(requestAccess)} />
      </BlockedScreen>
    );
  }
  return (
    <BlockedScreen
      icon="camera"
      hue="orange"
      title="Camera access is off"
      message="Roomtack needs the camera to find surfaces in your room. Turn on Camera in Settings, then come back."
      onClose={onClose}
    >
      <OpenSettingsButton />
    </BlockedScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, backgroundColor: CAMERA_PALETTE.screen },
});
