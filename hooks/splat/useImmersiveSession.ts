import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { createImmersiveSession, type ImmersiveSession } from '@/stores/splat/immersiveSession';
import type { SplatPresentation, SplatScene } from '@/types/splat';

/** `scene` is read once. */
export function useImmersiveSession(
  scene: SplatScene,
  presentation: SplatPresentation,
): ImmersiveSession {
  const { width, height } = useWindowDimensions();
  const [session] = useState(() =>
    createImmersiveSession(scene.subjectBounds, presentation, { width, height }),
  );

  useEffect(() => {
    session.configureView(presentation, { width, height });
  }, [session, presentation, width, height]);

  useEffect(
    () => () => {
      session.stopInertia();
      session.setStickDeflection(null);
    },
    [session],
  );

  return session;
}
