import { useContext } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { AppServices } from '@/types/services/appServices';

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
