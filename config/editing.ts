export const MAX_UNDO_STEP_COUNT = 100;

export const NUDGE_STEP_METERS = 0.05;
export const HEIGHT_STEP_METERS = 0.05;
export const ROTATION_STEP_RADIANS = Math.PI / 12;
export const SCALE_STEP = 0.1;

/** A whole layout turns in finer steps, because its outer items travel far for each degree. */
export const ALIGNMENT_ROTATION_STEP_RADIANS = Math.PI / 36;

/** The gap between an item and its duplicate, as a fraction of the item's width. */
export const DUPLICATE_GAP_RATIO = 0.15;
