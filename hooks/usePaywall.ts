import type { PaywallState } from '@/stores/paywallStore';

import { useStores } from './useStores';

/** `requestPro` keeps its identity across renders. */
export function usePaywall(): Pick<PaywallState, 'requestPro'> {
  return { requestPro: useStores().paywallStore.getState().requestPro };
}
