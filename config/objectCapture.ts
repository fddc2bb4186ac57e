/** RealityKit cannot reconstruct a model from fewer images. */
export const MIN_SCAN_IMAGE_COUNT = 10;

/** One orbit each from the side, from below and from above. */
export const SCAN_PASS_COUNT = 3;

/** An estimate for a scan's images and checkpoints. RealityKit makes a check of its own as well. */
export const SCAN_STORAGE_BYTES = 1_000_000_000;
