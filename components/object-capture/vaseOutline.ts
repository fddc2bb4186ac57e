export const VASE_HEIGHT = 120;

/** An SVG path whose origin is the center of the vase's base. */
export const VASE_OUTLINE =
  'M-15-120h30c0 9-5 12-5 22 0 13 27 24 27 54 0 20-12 34-19 40-8 5-28 5-36 0-7-6-19-20-19-40 0-30 27-41 27-54 0-10-5-13-5-22z';
