export const FREE_SPACE_LIMIT = 2;
export const FREE_IMPORT_LIMIT = 5;

/** In Unicode code points. */
export const MAX_NAME_LENGTH = 40;

export const MIN_SCALE = 0.1;
export const MAX_SCALE = 10;
export const MIN_HEIGHT_OFFSET_METERS = -0.5;
export const MAX_HEIGHT_OFFSET_METERS = 2;

/** Decimal megabytes, as the Files app counts them. */
export const MAX_IMPORT_BYTES = 500_000_000;
export const MAX_RENDERED_SPLAT_COUNT = 1_000_000;

/** Free space that a large write must leave, so that records can still be written and deleted. */
export const STORAGE_RESERVE_BYTES = 20_000_000;

export const RELOCALIZATION_TIMEOUT_MS = 60_000;
export const MAX_VIDEO_DURATION_SECONDS = 180;
