import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { GestureSurface } from '@/components/ui/GestureSurface';
import { IconButton } from '@/components/ui/IconButton';
import { useImmersiveSession } from '@/hooks/splat/useImmersiveSession';
import { useOrbitGesture } from '@/hooks/splat/useOrbitGesture';
import type { Model } from '@/types/model';
import { formatCount } from '@/utils/formatting';

import { CaptureRow } from './CaptureRow';
import { ModeSwitch } from './ModeSwitch';
import { PresentationChips } from './PresentationChips';
import { SceneCaption } from './SceneCaption';
import { SplatCanvas, type SplatCanvasHandle, writeCanvasSnapshot } from './SplatCanvas';
import { ViewerFrame } from './ViewerFrame';
import type { ViewerProps } from './viewerProps';
import { WalkStick } from './WalkStick';

const STEP_POINTS = 60;

function getCaptionDetail(model: Model): string {
  const counts = model.source === 'builtin' ? null : model.splat;
  if (!counts || counts.renderedSplatCount === counts.splatCount) {
    return 'Drag to orbit · Two fingers to move';
  }
  const renderedCount = counts.renderedSplatCount.toLocaleString('en-US');
  return `Showing the ${renderedCount} most visible of ${formatCount(counts.splatCount, 'splat')}`;
}

export function ImmersiveView({
  model,
  scene,
  controls,
  onModeChange,
  onRenderError,
}: ViewerProps): ReactElement {
  const session = useImmersiveSession(scene, controls.presentation);
  const gesture = useOrbitGesture(session);
  const canvasRef = useRef<SplatCanvasHandle>(null);
  const actions = {
    'Orbit left': () => session.moveCamera({ orbitX: STEP_POINTS }),
    'Orbit right': () => session.moveCamera({ orbitX: -STEP_POINTS }),
    'Orbit up': () => session.moveCamera({ orbitY: STEP_POINTS }),
    'Orbit down': () => session.moveCamera({ orbitY: -STEP_POINTS }),
    'Move up': () => session.moveCamera({ panY: STEP_POINTS }),
    'Move down': () => session.moveCamera({ panY: -STEP_POINTS }),
  };

  return (
    <ViewerFrame
      modeSwitch={<ModeSwitch mode="immersive" onChange={onModeChange} />}
      notices={<SceneCaption title={model.name} detail={getCaptionDetail(model)} />}
      bottomControls={
        <>
          <PresentationChips controls={controls} />
          <CaptureRow
            leadingControl={<WalkStick session={session} />}
            trailingControl={
              <IconButton icon="scan-outline" label="Reset view" onPress={session.resetCamera} />
            }
            decreaseLabel="Zoom out"
            increaseLabel="Zoom in"
            onScale={(ratio) => session.moveCamera({ zoom: Math.log(ratio) })}
            writePhoto={(outputUri) => writeCanvasSnapshot(canvasRef, 'jpeg', outputUri)}
          />
        </>
      }
    >
      <SplatCanvas
        ref={canvasRef}
        scene={scene}
        viewSource={session}
        hasBackground
        onError={onRenderError}
      />
      <GestureSurface
        label="Scene"
        gesture={gesture}
        actions={actions}
        style={StyleSheet.absoluteFill}
      />
    </ViewerFrame>
  );
}
