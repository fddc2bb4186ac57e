import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { GUTTER, SPACING } from '@/config/designTokens';
import { useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import { useStores } from '@/hooks/useStores';
import { ADVICE_BY_PROBLEM } from '@/services/ar/trackingAdvice';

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
  return <CoachingOverlay advice={problem ? ADVICE_BY_PROBLEM[problem].title : undefined} />;
}

function TopNotices(): ReactElement | null {
  const phase = useSessionState((state) => state.phase);
  const isSelectTool = useSessionState((state) => state.tool.name === 'select');
  const hasSelection = useLayoutState((layout) => layout.selectedItemId !== null);
  // A toast appears in the same position.
  const hasToast = useStore(useStores().toastStore, (state) => state.toast !== null);
  if (phase !== 'editing' && phase !== 'aligning') return null;
  return (
    <View style={[styles.column, hasToast && styles.invisible]}>
      <TrackingNotice />
      <UnrestoredItemsNotice />
      {hasSelection && isSelectTool && <GestureHint />}
    </View>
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

/** Everything that is drawn over the camera. Touches between the controls reach the scene. */
export function SessionOverlay({ onClose }: { onClose(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <>
      <SessionCoaching />
      <View style={[styles.overlay, insetStyle]}>
        <SessionTopBar onClose={onClose} />
        <TopNotices />
        <View style={[styles.column, styles.bottomColumn]}>
          <PhasePanel />
          <EditingControls />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  invisible: { opacity: 0, pointerEvents: 'none' },
  bottomColumn: { flex: 1, justifyContent: 'flex-end' },
});
