import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';

/** Shows during the first selection on this device. */
export function GestureHint(): ReactElement | null {
  const { settings } = useServices();
  const [isVisible, setIsVisible] = useState(() => !settings.getSettings().hasSeenGestureHint);

  useEffect(() => {
    // If this write fails, the hint shows once more.
    if (isVisible) settings.updateSettings({ hasSeenGestureHint: true }).catch(() => undefined);
  }, [isVisible, settings]);

  if (!isVisible) return null;
  return (
    <Banner
      icon="hand-left"
      title="Drag to move"
      message="Twist to rotate. Pinch to resize."
      onDismiss={() => setIsVisible(false)}
    />
  );
}
