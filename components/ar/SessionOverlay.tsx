import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CameraOverlay } from '@/components/ui/CameraOverlay';
import { useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import { useStores } from '@/hooks/useStores';

import { AlignmentPanel } from './AlignmentPanel';
import { CoachingOverlay } from './CoachingOverlay';
import { EditingControls } from './EditingControls';
import { GestureHint } from './GestureHint';
import { FailurePanel, InterruptionPanel, TimeoutPanel } from './RecoveryPanels';
import { RelocalizePanel } from './RelocalizePanel';
import { TrackingNotice, UnrestoredItemsNotice } from './SessionNotices';
import { SessionTopBar } from './SessionTopBar';

/** Keeps the controls together on an iPad. */
const MAX_PANEL_WIDTH = 440;

function SessionCoaching(): ReactElement | null {
  const isVisible = useSessionState((state) => state.phase === 'coaching' && !state.isInterrupted);
  const problem = useSessionState((state) => state.trackingProblem);
  if (!isVisible) return null;
  return <CoachingOverlay trackingProblem={problem} />;
}

function TopNotices(): ReactElement | null {
  const phase = useSessionState((state) => state.phase);
  const isSelectTool = useSessionState((state) => state.tool.name === 'select');
  const hasSelection = useLayoutState((layout) => layout.selectedItemId !== null);
  if (phase !== 'editing' && phase !== 'aligning') return null;
  return (
    <>
      <TrackingNotice />
      <UnrestoredItemsNotice />
      {hasSelection && isSelectTool && <GestureHint />}
    </>
  );
}

function PhasePanel(): ReactElement | null {
  const phase = useSessionState((state) => state.phase);
  const failureReason = useSessionState((state) => state.failureReason);
  const isInterrupted = useSessionState((state) => state.isInterrupted);
  const hasTimedOut = useSessionState((state) => state.relocalizationState === 'failed');

  if (failureReason) return <FailurePanel reason={failureReason} />;
  if (isInterrupted) return <InterruptionPanel />;
  if (phase === 'relocalizing') return hasTimedOut ? <TimeoutPanel /> : <RelocalizePanel />;
  return phase === 'aligning' ? <AlignmentPanel /> : null;
}

/** Everything that is drawn over the camera. */
export function SessionOverlay({ onClose }: { onClose(): void }): ReactElement {
  // A toast appears in the position of the notices.
  const hasToast = useStore(useStores().toastStore, (state) => state.toast !== null);

  return (
    <>
      <SessionCoaching />
      <CameraOverlay
        topBar={<SessionTopBar onClose={onClose} />}
        notices={<TopNotices />}
        areNoticesHidden={hasToast}
        bottomControls={
          <>
            <PhasePanel />
            <EditingControls />
          </>
        }
        maxColumnWidth={MAX_PANEL_WIDTH}
      />
    </>
  );
}
