import type { ToastState } from '@/stores/toastStore';

import { useStores } from './useStores';

/** `showToast` keeps its identity across renders. */
export function useToast(): Pick<ToastState, 'showToast'> {
  return { showToast: useStores().toastStore.getState().showToast };
}
