import { SPLAT_PRESETS, TABLE_FIT_METERS } from '@/config/splatViewer';
import type { Bounds, SplatPreset } from '@/types/splat';

import { getBoundsSize } from '../splatBounds';

export function getPreset(presetId: string | null): SplatPreset {
  return SPLAT_PRESETS.find(({ id }) => id === presetId) ?? SPLAT_PRESETS[0];
}

/** Meters per file unit under "Fit to table". */
export function getFitScale(subjectBounds: Bounds): number {
  return TABLE_FIT_METERS / (Math.max(...getBoundsSize(subjectBounds)) || 1);
}

/** Meters per file unit. */
export function getPresetScale(subjectBounds: Bounds, preset: SplatPreset): number {
  return preset.scaleFactor ?? getFitScale(subjectBounds);
}
