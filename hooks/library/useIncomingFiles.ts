import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

import { useImport } from './useImport';

/** Imports each file that the user opens in the app from another app. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const importFiles = useEffectEvent(useImport().importFiles);
  useEffect(() => incomingFiles.addListener((file) => importFiles([file])), [incomingFiles]);
}
