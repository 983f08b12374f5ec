import { limitedSize } from '../../../domain/pages/geometry.js';

/** Hosts shrink a photo to this many pixels on its longer side before reading it. */
export const MAX_SIDE = 2000;
// Up to the size of a stored photo, shrinking takes more time than it saves.
const UNSHRUNK_SIDE = 2400;
// A long screenshot keeps this width, up to this length, or its digits would be lost.
const [LEGIBLE_WIDTH, LONGEST_SIDE] = [900, 14_000];

/** The size at which a picture is read. */
export function readingSize({ width, height }) {
  if (Math.max(width, height) <= UNSHRUNK_SIDE) return limitedSize({ width, height }, UNSHRUNK_SIDE);
  const length = (LEGIBLE_WIDTH * Math.max(width, height)) / Math.min(width, height);
  return limitedSize({ width, height }, Math.max(MAX_SIDE, Math.min(LONGEST_SIDE, length)));
}
