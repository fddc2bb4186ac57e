import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CameraGate } from '@/components/ar/CameraGate';
import { MESSAGE_BY_FAILURE_REASON } from '@/components/ar/failureMessages';
import { SceneView } from '@/components/ar/SceneView';
import { SessionOverlay } from '@/components/ar/SessionOverlay';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlockedScreen } from '@/components/ui/BlockedScreen';
import { CameraFrame } from '@/components/ui/CameraFrame';
import { ArSessionContext } from '@/contexts/ArSessionContext';
import { useRunningSession } from '@/hooks/ar/useRunningSession';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/types/navigation';

type ArSessionScreenProps = RootScreenProps<'ArSession'>;

function UnsupportedScreen({ navigation }: ArSessionScreenProps): ReactElement {
  const { title, detail } = MESSAGE_BY_FAILURE_REASON.unsupportedDevice;
  return (
    <BlockedScreen icon="cube" title={title} message={detail} onClose={navigation.goBack}>
      <ActionButton
        label="Browse the Library"
        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
      />
    </BlockedScreen>
  );
}

function RunningSession(props: ArSessionScreenProps): ReactElement {
  const session = useRunningSession(props.route.params);
  const failureReason = useStore(session.sessionStore, (state) => state.failureReason);
  if (failureReason === 'unsupportedDevice') return <UnsupportedScreen {...props} />;

  return (
    <ArSessionContext value={session}>
      <CameraFrame>
        <SceneView />
        <SessionOverlay onClose={props.navigation.goBack} />
      </CameraFrame>
    </ArSessionContext>
  );
}

export function ArSessionScreen(props: ArSessionScreenProps): ReactElement {
  const { arEngine } = useServices();
  if (!arEngine.getCapabilities().isSupported) return <UnsupportedScreen {...props} />;
  return (
    <CameraGate onClose={props.navigation.goBack}>
      <RunningSession {...props} />
    </CameraGate>
  );
}
