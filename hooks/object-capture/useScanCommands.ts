import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { hasPassEnded, type ScanProgress } from '@/services/object-capture/scanProgress';
import type { DialogContent } from '@/stores/dialogStore';

const EARLY_FINISH_DIALOG: DialogContent = {
  title: 'Finish before the ring is full?',
  message: "The sides you haven't scanned will be missing from the model.",
  actions: [
    { id: 'continue', label: 'Keep scanning', variant: 'primary' },
    { id: 'finish', label: 'Finish anyway', variant: 'plain' },
  ],
};

interface ScanCommands {
  startDetecting(): Promise<void>;
  resetDetection(): Promise<void>;
  startCapturing(): Promise<void>;
  beginNextPass(): Promise<void>;
  finishScan(): Promise<void>;
}

/** One command runs at a time, so a double tap cannot make an out-of-state call. */
export function useScanCommands(progress: ScanProgress): ScanCommands {
  const { objectCapture } = useServices();
  const { runAction } = useAsyncAction();
  const { showDialog } = useDialog();
  const { showToast } = useToast();

  async function detectObject(): Promise<void> {
    const isDetecting = await objectCapture.startDetecting();
    if (!isDetecting) showToast('Aim at an object on a floor or table', 'warning');
  }

  async function confirmAndFinishScan(): Promise<void> {
    const hasFirstPassEnded = progress.passNumber > 1 || hasPassEnded(progress);
    const isConfirmed = hasFirstPassEnded || (await showDialog(EARLY_FINISH_DIALOG)) === 'finish';
    if (isConfirmed) await objectCapture.finishScan();
  }

  return {
    startDetecting: () => runAction(detectObject),
    resetDetection: () => runAction(() => objectCapture.resetDetection()),
    startCapturing: () => runAction(() => objectCapture.startCapturing()),
    beginNextPass: () => runAction(() => objectCapture.beginNextPass()),
    finishScan: () => runAction(confirmAndFinishScan),
  };
}
