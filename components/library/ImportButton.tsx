import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useImport } from '@/hooks/library/useImport';

export function ImportButton(): ReactElement {
  const { isPicking, startImport } = useImport();
  return (
    <ActionButton label="Import" icon="add" isCompact isBusy={isPicking} onPress={startImport} />
  );
}
