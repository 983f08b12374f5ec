import { limitedSize } from '../../../domain/pages/geometry.js';

/** Hosts shrink a photo to this many pixels on its longer side before reading it. */
export const MAX_SIDE = 2000;
// A long screenshot keeps this width, up to this length, or its digits would be lost.
const [LEGIBLE_WIDTH, LONGEST_SIDE] = [900, 14_000];

/** The size at which a picture is read. */
export function readingSize({ width, height }) {
  const length = (LEGIBLE_WIDTH * Math.max(width, height)) / Math.min(width, height);
  return limitedSize({ width, height }, Math.max(MAX_SIDE, Math.min(LONGEST_SIDE, length)));
}
