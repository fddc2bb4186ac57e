import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { createTabletopSession, type TabletopSession } from '@/stores/splat/tabletopSession';
import { createTabletopStore } from '@/stores/splat/tabletopStore';
import type { SplatPresentation, SplatScene } from '@/types/splat';

/** Runs the AR session from mount to unmount. `scene` is read once. */
export function useTabletopSession(
  scene: SplatScene,
  presentation: SplatPresentation,
): TabletopSession {
  const services = useServices();
  const { showToast } = useToast();
  const { showError } = useDialog();
  const isMotionReduced = useReducedMotion();
  const [session] = useState(() =>
    createTabletopSession({
      services,
      store: createTabletopStore(scene.subjectBounds, presentation),
      hasPopInAnimation: !isMotionReduced,
      showToast,
      reportError: showError,
    }),
  );
  useEffect(() => session.runSession(), [session]);
  useEffect(() => session.setPresentation(presentation), [session, presentation]);
  return session;
}
