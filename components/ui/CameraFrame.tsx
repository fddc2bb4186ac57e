import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_PALETTE } from '@/config/designTokens';
import { CameraPalette } from './CameraPalette';

/** The ScreenFrame of a screen that a camera image or a 3D scene fills. */
export function CameraFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <CameraPalette>
      <StatusBar style="light" />
      <View style={styles.screen}>{children}</View>
    </CameraPalette>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: CAMERA_PALETTE.screen },
});
