import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePaywall } from '@/hooks/usePaywall';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { type ArSession, createArSession } from '@/stores/ar/createArSession';
import type { RootStackParamList } from '@/types/navigation';

/** Runs one session from mount to unmount. `params` is read once. */
export function useRunningSession(params: RootStackParamList['ArSession']): ArSession {
  const services = useServices();
  const { showToast } = useToast();
  const { requestPro } = usePaywall();
  const isMotionReduced = useReducedMotion();
  const [session] = useState(() => {
    const viewSize = Dimensions.get('window');
    return createArSession({ services, params, viewSize, isMotionReduced, showToast, requestPro });
  });
  useEffect(() => session.startSession(), [session]);
  return session;
}
