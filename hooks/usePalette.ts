import { useContext } from 'react';

import type { Palette } from '@/config/designTokens';
import { PaletteContext } from '@/contexts/PaletteContext';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
