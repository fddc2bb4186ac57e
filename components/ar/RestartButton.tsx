import type { ReactElement } from 'react';

import { ActionButton, type ButtonVariant } from '@/components/ui/ActionButton';
import { useArSession, useLayoutState } from '@/hooks/ar/useArSession';

interface RestartButtonProps {
  variant: ButtonVariant;
  isCompact?: boolean;
}

/** Gives up the current tracking and keeps the layout. */
export function RestartButton(buttonProps: RestartButtonProps): ReactElement {
  const { restartWithAlignment } = useArSession().tracking;
  const hasItems = useLayoutState((layout) => layout.items.length > 0);
  return (
    <ActionButton
      label={hasItems ? 'Place layout by hand' : 'Scan the room again'}
      onPress={restartWithAlignment}
      {...buttonProps}
    />
  );
}
