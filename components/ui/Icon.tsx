import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color }: GlyphProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
