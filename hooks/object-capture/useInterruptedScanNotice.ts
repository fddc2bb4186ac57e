import { useEffect } from 'react';

import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { removeCaptureMarker } from '@/services/object-capture/captureMarker';

/** Call once, at startup: reports a capture that the previous run left unfinished. */
export function useInterruptedScanNotice(): void {
  const { keyValueStore } = useServices();
  const { showMessage, showError } = useDialog();

  useEffect(() => {
    removeCaptureMarker(keyValueStore).then((wasInterrupted) => {
      if (!wasInterrupted) return;
      void showMessage(
        "Your scan wasn't saved",
        'Roomtack closed before the model was added, so its photos were deleted. Scan the object again to add it.',
      );
    }, showError);
  }, [keyValueStore, showMessage, showError]);
}
