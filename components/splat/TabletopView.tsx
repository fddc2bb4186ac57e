import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { CoachingOverlay } from '@/components/ar/CoachingOverlay';
import { ActionButton } from '@/components/ui/ActionButton';
import { GestureSurface } from '@/components/ui/GestureSurface';
import { IconButton } from '@/components/ui/IconButton';
import { ROTATION_STEP_RADIANS } from '@/config/editing';
import { useTabletopGesture } from '@/hooks/splat/useTabletopGesture';
import { useTabletopSession } from '@/hooks/splat/useTabletopSession';
import { useServices } from '@/hooks/useServices';

import { getViewCenter } from '@/utils/viewCenter';
import { CaptureRow } from './CaptureRow';
import { ModeSwitch } from './ModeSwitch';
import { PresentationChips } from './PresentationChips';
import { SplatCanvas, type SplatCanvasHandle, writeCanvasSnapshot } from './SplatCanvas';
import { TabletopNotices } from './TabletopNotices';
import { ViewerFrame } from './ViewerFrame';
import type { ViewerProps } from './viewerProps';

export function TabletopView({
  model,
  scene,
  controls,
  onModeChange,
  onRenderError,
}: ViewerProps): ReactElement {
  const { ArView, arEngine, fileStore } = useServices();
  const viewCenter = getViewCenter(useWindowDimensions());
  const session = useTabletopSession(scene, controls.presentation);
  const gesture = useTabletopGesture(session);
  const { phase, isInterrupted, trackingProblem } = useStore(
    session.store,
    (state) => state.status,
  );
  const isPlaced = useStore(session.store, (state) => state.position !== null);
  const canvasRef = useRef<SplatCanvasHandle>(null);

  const placeAtCenter = (): void => session.placeScene(viewCenter);
  const actions = {
    'Turn left': () => session.rotateScene(ROTATION_STEP_RADIANS),
    'Turn right': () => session.rotateScene(-ROTATION_STEP_RADIANS),
  };

  /** The engine's photo omits the GL view, so it composites a snapshot of that view. */
  async function writePhoto(outputUri: string): Promise<void> {
    const overlayUri = fileStore.createTemporaryUri('png');
    try {
      await writeCanvasSnapshot(canvasRef, 'png', overlayUri);
      await arEngine.capturePhoto(outputUri, { overlayUri });
    } finally {
      await fileStore.deleteTemporaryEntry(overlayUri);
    }
  }

  function renderBottomControls(): ReactElement | null {
    if (phase === 'coaching' || isInterrupted) return null;
    if (phase !== 'editing')
      return <ActionButton label="Start over" onPress={session.restartRun} />;
    return (
      <>
        <PresentationChips controls={controls} />
        {isPlaced ? (
          <CaptureRow
            leadingControl={
              <IconButton
                icon="locate"
                label="Move to where I'm pointing"
                onPress={placeAtCenter}
              />
            }
            decreaseLabel="Smaller"
            increaseLabel="Larger"
            onScale={session.multiplyScale}
            writePhoto={writePhoto}
          />
        ) : (
          <ActionButton icon="cube-outline" label="Place scene" onPress={placeAtCenter} />
        )}
      </>
    );
  }

  return (
    <ViewerFrame
      modeSwitch={<ModeSwitch mode="tabletop" onChange={onModeChange} />}
      notices={<TabletopNotices modelName={model.name} store={session.store} />}
      bottomControls={renderBottomControls()}
    >
      <ArView style={StyleSheet.absoluteFill} />
      <SplatCanvas
        ref={canvasRef}
        scene={scene}
        viewSource={session}
        hasBackground={false}
        onError={onRenderError}
      />
      <GestureSurface
        label="Scene"
        gesture={gesture}
        actions={actions}
        style={StyleSheet.absoluteFill}
      />
      {phase === 'coaching' && !isInterrupted && (
        <CoachingOverlay trackingProblem={trackingProblem} />
      )}
    </ViewerFrame>
  );
}
