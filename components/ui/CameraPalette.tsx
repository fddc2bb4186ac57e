import type { PropsWithChildren, ReactElement } from 'react';

import { CAMERA_PALETTE } from '@/config/designTokens';
import { PaletteContext } from '@/contexts/PaletteContext';

/** Restyles every primitive inside it for use over the camera or a picture. */
export function CameraPalette({ children }: PropsWithChildren): ReactElement {
  return <PaletteContext value={CAMERA_PALETTE}>{children}</PaletteContext>;
}
