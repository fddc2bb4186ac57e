import { type ReactElement, useState } from 'react';

import { CameraGate } from '@/components/ar/CameraGate';
import { MESSAGE_BY_FAILURE_REASON } from '@/components/ar/failureMessages';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlockedScreen } from '@/components/ui/BlockedScreen';
import { useSplatPresentation } from '@/hooks/splat/useSplatPresentation';
import { useSplatScene } from '@/hooks/splat/useSplatScene';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';
import { describeError, type UserMessage } from '@/utils/errorMessages';

import { ImmersiveView } from './ImmersiveView';
import { SceneLoading } from './SceneLoading';
import { TabletopView } from './TabletopView';
import type { ViewerMode } from './viewerProps';

const RENDER_FAILURE_MESSAGE: UserMessage = {
  title: "Couldn't show this scene",
  detail:
    "This device's graphics may be too old or short of memory. Close other apps and try again.",
};

interface SplatViewerProps {
  model: Model;
  onRetry(): void;
  onClose(): void;
}

function FailureScreen({
  message,
  onRetry,
  onClose,
}: Omit<SplatViewerProps, 'model'> & { message: UserMessage }): ReactElement {
  return (
    <BlockedScreen
      icon="alert-circle"
      hue="danger"
      title={message.title}
      message={message.detail}
      onClose={onClose}
    >
      <ActionButton label="Try again" onPress={() => onRetry()} />
    </BlockedScreen>
  );
}

function UnsupportedArScreen({ onClose }: { onClose(): void }): ReactElement {
  const { title, detail } = MESSAGE_BY_FAILURE_REASON.unsupportedDevice;
  return (
    <BlockedScreen
      icon="cube"
      hue="orange"
      title={title}
      message={`${detail} Immersive works without it.`}
      onClose={onClose}
    >
      <ActionButton label="Back to Immersive" onPress={() => onClose()} />
    </BlockedScreen>
  );
}

export function SplatViewer({ model, onRetry, onClose }: SplatViewerProps): ReactElement {
  const { arEngine } = useServices();
  const sceneState = useSplatScene(model);
  const controls = useSplatPresentation(model.id);
  const [mode, setMode] = useState<ViewerMode>('immersive');
  const [renderError, setRenderError] = useState<unknown>(null);

  if (sceneState.status === 'loading') {
    return <SceneLoading model={model} fraction={sceneState.fraction} />;
  }
  if (sceneState.status === 'failed') {
    return (
      <FailureScreen
        message={describeError(sceneState.error)}
        onRetry={onRetry}
        onClose={onClose}
      />
    );
  }
  if (renderError) {
    return <FailureScreen message={RENDER_FAILURE_MESSAGE} onRetry={onRetry} onClose={onClose} />;
  }

  const viewerProps = {
    model,
    scene: sceneState.scene,
    controls,
    onModeChange: setMode,
    onRenderError: setRenderError,
  };
  const showImmersive = (): void => setMode('immersive');
  if (mode === 'immersive') return <ImmersiveView {...viewerProps} />;
  if (!arEngine.getCapabilities().isSupported)
    return <UnsupportedArScreen onClose={showImmersive} />;
  return (
    <CameraGate onClose={showImmersive}>
      <TabletopView {...viewerProps} />
    </CameraGate>
  );
}
