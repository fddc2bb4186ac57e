import type { SplatPreset } from '@/types/splat';

/** Splat files have no reliable unit, so the ratios read a unit as a meter. The first is the default. */
export const SPLAT_PRESETS: SplatPreset[] = [
  { id: 'fit', label: 'Fit to table', scaleFactor: null },
  { id: 'tabletop', label: 'Tabletop 1:50', scaleFactor: 1 / 50 },
  { id: 'room', label: 'Room 1:1', scaleFactor: 1 },
  { id: 'miniature', label: 'Miniature 1:200', scaleFactor: 1 / 200 },
];

/** The subject's longest side under "Fit to table". */
export const TABLE_FIT_METERS = 0.6;

/** The opening camera angle, which thumbnails share, in radians. Positive pitch looks down. */
export const INITIAL_ORBIT_YAW = -0.3;
export const INITIAL_ORBIT_PITCH = 0.35;

/** Thumbnails and Tabletop AR hide splats beyond this many radii of the subject bounds. */
export const CROP_RADIUS_RATIO = 1.25;

/** What one press of a zoom or size button multiplies by. */
export const ZOOM_STEP_RATIO = 1.25;

/** The center and the edge of Immersive's background: mid tones, so that black subjects show. */
export const IMMERSIVE_BACKGROUND_COLORS = ['#64748B', '#27334A'] as const;
