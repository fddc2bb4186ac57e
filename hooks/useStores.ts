import { useContext } from 'react';

import { StoresContext } from '@/contexts/StoresContext';
import type { AppStores } from '@/stores/appStores';

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (stores === null) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
