import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useDialog } from '@/hooks/useDialog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { DialogContent } from '@/stores/dialogStore';
import {
  createObjectCaptureStore,
  hasUnsavedScan,
  type ObjectCaptureState,
} from '@/stores/objectCaptureStore';

const DISCARD_DIALOG: DialogContent = {
  title: 'Discard this scan?',
  message: 'Its photos will be deleted, and nothing will be added to your Library.',
  actions: [
    { id: 'discard', label: 'Discard', variant: 'destructive' },
    { id: 'continue', label: 'Keep going', variant: 'plain' },
  ],
};

/** Binds one capture to the screen: leaving asks and then discards it, and saving opens Captured. */
export function useObjectCaptureFlow(): Omit<ObjectCaptureState, 'discardCapture'> {
  const services = useServices();
  const navigation = useRootNavigation();
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const [store] = useState(() => createObjectCaptureStore(services));
  const { phase, startCapture, saveModel, discardCapture } = useStore(store);

  useEffect(() => () => discardCapture(), [discardCapture]);

  usePreventRemove(hasUnsavedScan(phase), async ({ data }) => {
    if ((await showDialog(DISCARD_DIALOG)) !== 'discard') return;
    showToast('Scan discarded');
    navigation.dispatch(data.action);
  });

  const showCapturedModels = useEffectEvent(() => {
    services.haptics.playFeedback('success');
    showToast('Added to Captured', 'success');
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Library', params: { source: 'captured' } }),
    );
  });
  useEffect(() => {
    if (phase.name === 'saved') showCapturedModels();
  }, [phase.name]);

  return { phase, startCapture, saveModel };
}
