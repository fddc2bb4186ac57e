/** The opening camera angle, which thumbnails share, in radians. Positive pitch looks down. */
export const INITIAL_ORBIT_YAW = -0.5;
export const INITIAL_ORBIT_PITCH = 0.35;

/** Thumbnails and Tabletop AR hide splats beyond this many radii of the subject bounds. */
export const CROP_RADIUS_RATIO = 1.25;
