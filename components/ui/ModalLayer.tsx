import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';

const FADE_DURATION_MS = 180;

interface ModalLayerProps {
  label: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  role?: 'dialog' | 'alertdialog';
  children: ReactNode;
}

/**
 * Covers the app with a backdrop and its children. It is an ordinary view, not a native modal, so
 * toasts and other layers can appear above it and the AR view keeps running below it.
 */
export function ModalLayer({
  label,
  onDismiss,
  role = 'dialog',
  children,
}: ModalLayerProps): ReactElement {
  const { device } = useServices();
  const palette = usePalette();
  const handleBackButton = useEffectEvent(onDismiss);
  useEffect(() => device.addBackButtonListener(() => handleBackButton()), [device]);

  return (
    <View
      role={role}
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={styles.layer}
    >
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        <Pressable tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
