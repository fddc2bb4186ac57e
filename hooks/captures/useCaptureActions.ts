import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Capture } from '@/types/capture';
import { formatTimestamp } from '@/utils/dates';

interface CaptureActions {
  isRunning: boolean;
  shareCapture(capture: Capture): Promise<void>;
  saveToPhotos(captures: Capture[]): Promise<void>;
  deleteCaptures(captures: Capture[], onDeleted?: () => void): Promise<void>;
}

export function useCaptureActions(): CaptureActions {
  const services = useServices();
  const { fileStore, permissions, photoLibrary, shareSheet } = services;
  const { confirmDestructiveAction, showDialog } = useDialog();
  const { showToast } = useToast();
  const { isRunning, runAction } = useAsyncAction();

  function shareCapture({ filePath, createdAt, type }: Capture): Promise<void> {
    const displayName = `Roomtack ${formatTimestamp(createdAt)}`;
    const extension = type === 'photo' ? 'jpg' : 'mp4';
    return shareSheet.shareFile(fileStore.getUri(filePath), displayName, extension);
  }

  async function explainDeniedAccess(): Promise<void> {
    const actionId = await showDialog({
      title: "Roomtack can't add to Photos",
      message: 'Everything stays in your Gallery here. To save a copy, allow Photos in Settings.',
      actions: [
        { id: 'settings', label: 'Open Settings', variant: 'primary' },
        { id: 'cancel', label: 'Not now', variant: 'plain' },
      ],
    });
    if (actionId === 'settings') await permissions.openSystemSettings();
  }

  async function saveToPhotos(captures: Capture[]): Promise<void> {
    for (const { filePath } of captures) {
      const result = await photoLibrary.saveFile(fileStore.getUri(filePath));
      if (result === 'denied') return explainDeniedAccess();
    }
    showToast('Saved to Photos', 'success');
  }

  async function deleteCaptures(captures: Capture[], onDeleted?: () => void): Promise<void> {
    const subject = captures.length === 1 ? `this ${captures[0].type}` : `${captures.length} items`;
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete ${subject}?`,
      message: "This can't be undone. Copies that you saved to Photos stay there.",
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await services.captures.deleteCaptures(captures.map(({ id }) => id));
    onDeleted?.();
  }

  return {
    isRunning,
    shareCapture: (capture) => runAction(() => shareCapture(capture)),
    saveToPhotos: (captures) => runAction(() => saveToPhotos(captures)),
    deleteCaptures: (captures, onDeleted) => runAction(() => deleteCaptures(captures, onDeleted)),
  };
}
