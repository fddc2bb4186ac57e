import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/hooks/useStores';
import { getImportedModelIds } from '@/stores/importStore';

/** Calls `onModelImported` each time an import adds a model. */
export function useImportListener(onModelImported: () => void): void {
  const { importStore } = useStores();
  const handleModelImported = useEffectEvent(onModelImported);

  useEffect(
    () =>
      importStore.subscribe(({ jobs }, { jobs: previousJobs }) => {
        if (getImportedModelIds(jobs).length > getImportedModelIds(previousJobs).length) {
          handleModelImported();
        }
      }),
    [importStore],
  );
}
