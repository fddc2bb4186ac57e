import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import type { StorageUsage } from '@/types/services/storageService';

/** Measures the stored files while the screen is focused. Null until the first result. */
export function useStorageUsage(): StorageUsage | null {
  const { models, storage } = useServices();
  const { showError } = useDialog();
  const [usage, setUsage] = useState<StorageUsage | null>(null);

  useFocusEffect(
    useCallback(() => {
      function measureUsage(): void {
        storage.getUsage().then(setUsage, showError);
      }
      measureUsage();
      // "Open in Roomtack" can add a model without a change of screen.
      return models.subscribe(measureUsage);
    }, [models, showError, storage]),
  );

  return usage;
}
