import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { INTERRUPTION_MESSAGE } from '@/components/ar/failureMessages';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useStoredData';
import type { SessionStatus } from '@/services/ar/sessionReducer';
import { ADVICE_BY_PROBLEM } from '@/services/ar/trackingAdvice';
import { getPlacedSize, type TabletopStore } from '@/stores/splat/tabletopStore';
import type { UserMessage } from '@/utils/errorMessages';
import { formatDimensions } from '@/utils/units';

import { SceneCaption } from './SceneCaption';

function getWarning({ phase, isInterrupted, trackingProblem }: SessionStatus): UserMessage | null {
  if (phase === 'failed') {
    return { title: 'The camera stopped', detail: 'Start over, or switch to Immersive.' };
  }
  if (isInterrupted) return INTERRUPTION_MESSAGE;
  if (phase === 'relocalizing') {
    return { title: 'Move slowly around the room', detail: 'Point at where you left the scene.' };
  }
  return phase === 'editing' && trackingProblem ? ADVICE_BY_PROBLEM[trackingProblem] : null;
}

interface TabletopNoticesProps {
  modelName: string;
  store: TabletopStore;
}

export function TabletopNotices({ modelName, store }: TabletopNoticesProps): ReactElement | null {
  const { units } = useSettings();
  const status = useStore(store, (state) => state.status);
  const sizeText = useStore(store, (state) => formatDimensions(getPlacedSize(state), units));
  const isPlaced = useStore(store, (state) => state.position !== null);
  const warning = getWarning(status);
  useAnnouncement(warning?.title);

  if (warning) {
    return (
      <Banner icon="alert-circle" hue="warning" title={warning.title} message={warning.detail} />
    );
  }
  if (status.phase !== 'editing') return null;
  return (
    <SceneCaption title={modelName} detail={isPlaced ? sizeText : 'Tap a surface to place it'} />
  );
}
