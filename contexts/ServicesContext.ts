import { createContext } from 'react';

import type { AppServices } from '@/types/services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);
