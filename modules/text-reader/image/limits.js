/** Hosts shrink a photo to this many pixels on its longer side before reading it. */
export const MAX_SIDE = 2000;
