import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { createRecorderStore, type RecorderState } from '@/stores/recorderStore';

import type { CaptureOptions } from './usePhotoCapture';

interface VideoCapture extends Omit<RecorderState, 'recordVideo'> {
  startRecording(): Promise<void>;
}

/** Unmounting finishes the recording and keeps it. */
export function useVideoCapture({ spaceId, onCaptured }: CaptureOptions): VideoCapture {
  const services = useServices();
  const { showError } = useDialog();
  const { showToast } = useToast();
  const [recorderStore] = useState(() => createRecorderStore(services));
  const { recordVideo, ...recorder } = useStore(recorderStore);

  useEffect(() => () => recorderStore.getState().stopRecording(), [recorderStore]);

  async function startRecording(): Promise<void> {
    services.haptics.playFeedback('snap');
    try {
      const capture = await recordVideo(spaceId);
      if (capture === null) return;
      onCaptured?.(capture);
      showToast('Video saved to Gallery', 'success');
    } catch (error) {
      void showError(error);
    }
  }

  return { ...recorder, startRecording };
}
