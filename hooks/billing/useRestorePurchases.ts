import { PRO_UNLOCKED_MESSAGE, STORE_UNAVAILABLE_MESSAGE } from '@/config/billingMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { RestoreResult } from '@/types/billing';

interface RestoreControls {
  isRestoring: boolean;
  /** Shows the outcome to the user, and never rejects. */
  restorePurchases(): Promise<void>;
}

export function useRestorePurchases(): RestoreControls {
  const { entitlement } = useServices();
  const { showMessage } = useDialog();
  const { showToast } = useToast();
  const { isRunning, runAction } = useAsyncAction();

  function showResult(result: RestoreResult): void {
    switch (result.status) {
      case 'success':
        showToast(PRO_UNLOCKED_MESSAGE, 'success');
        break;
      case 'nothingToRestore':
        void showMessage(
          'Nothing to restore',
          "This Apple Account hasn't bought Roomtack Pro. If you used another account, sign in to the App Store with that one.",
        );
        break;
      case 'failed':
        void showMessage("Couldn't restore your purchase", result.message);
        break;
      case 'unavailable':
        void showMessage(STORE_UNAVAILABLE_MESSAGE.title, STORE_UNAVAILABLE_MESSAGE.detail);
        break;
      case 'cancelled':
        break;
    }
  }

  return {
    isRestoring: isRunning,
    restorePurchases: () => runAction(() => entitlement.restorePro().then(showResult)),
  };
}
