import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ModalKind } from '@/stores/modalStore';

const FADE_DURATION_MS = 180;

interface ModalLayerProps {
  kind: ModalKind;
  label: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/**
 * Covers the app with a backdrop and its children. It is an ordinary view, not a native modal, so
 * toasts and other layers can appear above it and the AR view keeps running below it.
 */
export function ModalLayer({ kind, label, onDismiss, children }: ModalLayerProps): ReactElement {
  const { device } = useServices();
  const palette = usePalette();
  const handleBackButton = useEffectEvent(onDismiss);
  const { modalStore } = useStores();
  const id = useId();
  const isFrontmost = useStore(modalStore, ({ openModals }) => openModals.at(-1)?.id === id);

  useEffect(() => modalStore.getState().registerModal({ id, kind }), [modalStore, id, kind]);
  useEffect(() => {
    if (isFrontmost) return device.addBackButtonListener(() => handleBackButton());
  }, [device, isFrontmost]);

  return (
    <View
      role={kind === 'dialog' ? 'alertdialog' : 'dialog'}
      aria-modal={isFrontmost}
      aria-hidden={!isFrontmost}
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
