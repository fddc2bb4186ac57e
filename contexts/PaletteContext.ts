import { createContext } from 'react';

import { LIGHT_PALETTE, type Palette } from '@/config/designTokens';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);
