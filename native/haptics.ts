import type * as ExpoHaptics from 'expo-haptics';

import type { HapticKind, Haptics } from '@/types/haptics';

export function createNativeHaptics(haptics: typeof ExpoHaptics): Haptics {
  const playerByKind: Record<HapticKind, () => Promise<void>> = {
    placement: () => haptics.impactAsync(haptics.ImpactFeedbackStyle.Medium),
    selection: () => haptics.selectionAsync(),
    snap: () => haptics.impactAsync(haptics.ImpactFeedbackStyle.Rigid),
    success: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Success),
  };
  return { playFeedback: (kind) => void playerByKind[kind]() };
}
