import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { type PhotoWriter, savePhoto } from '@/services/captures/savePhoto';
import type { Capture } from '@/types/capture';

export interface CaptureOptions {
  spaceId: string | null;
  onCaptured?(capture: Capture): void;
}

interface PhotoCapture {
  isCapturing: boolean;
  /** Stores the JPEG that `writePhoto` writes, and reports the outcome to the user. */
  capturePhotoToGallery(writePhoto: PhotoWriter): Promise<void>;
}

export function usePhotoCapture({ spaceId, onCaptured }: CaptureOptions): PhotoCapture {
  const services = useServices();
  const { showToast } = useToast();
  const { isRunning, runAction } = useAsyncAction();

  function capturePhotoToGallery(writePhoto: PhotoWriter): Promise<void> {
    return runAction(async () => {
      services.haptics.playFeedback('snap');
      const capture = await savePhoto(services, writePhoto, spaceId);
      onCaptured?.(capture);
      showToast('Photo saved to Gallery', 'success');
    });
  }

  return { isCapturing: isRunning, capturePhotoToGallery };
}
