import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import {
  CAMERA_PALETTE,
  GUTTER,
  MIN_TOUCH_TARGET,
  RADIUS,
  SHADOW,
  SPACING,
  TOAST_BACKGROUND,
} from '@/config/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useStores';
import type { Toast } from '@/stores/toastStore';

const TOAST_DURATION_MS = 3000;

const ICON_BY_TONE: Record<Toast['tone'], { name: IconName; color: string }> = {
  info: { name: 'information-circle', color: CAMERA_PALETTE.accent.icon },
  success: { name: 'checkmark-circle', color: CAMERA_PALETTE.success.icon },
  warning: { name: 'alert-circle', color: CAMERA_PALETTE.warning.icon },
};

export function ToastHost(): ReactElement | null {
  const { toast, hideToast } = useStore(useStores().toastStore);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timerId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + MIN_TOUCH_TARGET + SPACING.lg }]}>
      <Animated.View
        // An `entering` animation ends at the frame from mount, which fits only its own message.
        key={toast.message}
        role="status"
        entering={FadeInUp}
        exiting={FadeOut}
        style={styles.toast}
      >
        <Icon {...ICON_BY_TONE[toast.tone]} size={20} />
        <Typography variant="label" tone="onFill" style={styles.message}>
          {toast.message}
        </Typography>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: TOAST_BACKGROUND,
    boxShadow: SHADOW.floating,
  },
  message: { flexShrink: 1 },
});
