import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

export function OpenSettingsButton(): ReactElement {
  const { permissions } = useServices();
  const { runAction } = useAsyncAction();

  return (
    <ActionButton
      label="Open Settings"
      onPress={() => runAction(() => permissions.openSystemSettings())}
    />
  );
}
