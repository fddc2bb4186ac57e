import { usePaywall } from '@/hooks/usePaywall';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

/** The returned function opens object capture, after the Paywall for a user without Pro. */
export function useStartObjectCapture(): () => Promise<void> {
  const { entitlement } = useServices();
  const { requestPro } = usePaywall();
  const navigation = useRootNavigation();

  return async function startObjectCapture() {
    const isUnlocked = entitlement.hasProFeatures() || (await requestPro('objectCapture'));
    if (isUnlocked) navigation.navigate('ObjectCapture');
  };
}
