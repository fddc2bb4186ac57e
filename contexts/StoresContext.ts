import { createContext } from 'react';

import type { AppStores } from '@/stores/appStores';

export const StoresContext = createContext<AppStores | null>(null);
