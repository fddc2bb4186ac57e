import { useRef, useState } from 'react';

import { useDialog } from './useDialog';

interface AsyncAction {
  isRunning: boolean;
  /** Ignored while an earlier action runs. A rejection is shown in a dialog. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const { showError } = useDialog();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isLockedRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      void showError(error);
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
