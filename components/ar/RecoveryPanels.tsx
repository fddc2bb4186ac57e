import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useArSession, useSessionState } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { FailureReason } from '@/services/ar/sessionReducer';
import type { UserMessage } from '@/utils/errorMessages';

import { ControlPanel, PanelHeader } from './ControlPanel';
import { INTERRUPTION_MESSAGE, MESSAGE_BY_FAILURE_REASON } from './failureMessages';
import { TILE_SIZE } from './ModelTile';
import { OpenSettingsButton } from './OpenSettingsButton';
import { RestartButton } from './RestartButton';

function NoticePanel({
  icon,
  title,
  detail,
  children,
}: PropsWithChildren<UserMessage & { icon: IconName }>): ReactElement {
  useAnnouncement(title);
  return (
    <ControlPanel>
      <PanelHeader
        picture={<IconTile icon={icon} hue="warning" size={TILE_SIZE} />}
        title={title}
        subtitle={detail}
      />
      {children}
    </ControlPanel>
  );
}

/** The ways to go on without the lost tracking. None of them discards an item. */
function RestartOptions({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const { openWithoutRestoring } = useArSession().tracking;
  const navigation = useRootNavigation();
  const isOpening = useSessionState((state) => state.anchoring === 'awaitingWorldMap');
  return (
    <>
      <RestartButton variant={isPrimary ? 'primary' : 'secondary'} />
      {isOpening && (
        <ActionButton
          label="Open without restoring"
          variant="secondary"
          onPress={openWithoutRestoring}
        />
      )}
      <ActionButton label="Back" variant="plain" isCompact onPress={() => navigation.goBack()} />
    </>
  );
}

export function InterruptionPanel(): ReactElement {
  return <NoticePanel icon="pause" {...INTERRUPTION_MESSAGE} />;
}

export function TimeoutPanel(): ReactElement {
  const { retryRelocalization } = useArSession().tracking;
  return (
    <NoticePanel
      icon="search"
      title="Couldn't find this room"
      detail="It may look different now. Your layout is safe."
    >
      <ActionButton label="Retry" onPress={retryRelocalization} />
      <RestartOptions isPrimary={false} />
    </NoticePanel>
  );
}

export function FailurePanel({ reason }: { reason: FailureReason }): ReactElement {
  const { retryRelocalization } = useArSession().tracking;
  const isOpening = useSessionState((state) => state.anchoring === 'awaitingWorldMap');
  const canRetry = isOpening && reason === 'sessionError';
  const needsSettings = reason === 'cameraUnauthorized';
  return (
    <NoticePanel icon="alert-circle" {...MESSAGE_BY_FAILURE_REASON[reason]}>
      {canRetry && <ActionButton label="Retry" onPress={retryRelocalization} />}
      {needsSettings && <OpenSettingsButton />}
      <RestartOptions isPrimary={!canRetry && !needsSettings} />
    </NoticePanel>
  );
}
