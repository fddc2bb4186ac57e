import { createContext } from 'react';

import type { ArSession } from '@/stores/ar/createArSession';

export const ArSessionContext = createContext<ArSession | null>(null);
