import { PAGE_SIDE } from './index.js';

// In widths of the picture. One screen of the tallest phones stays whole.
const TALLEST_WHOLE = 3;
const SLICE_HEIGHT = 1.8;
// Enough for a line of text, so that each line stands whole on some page.
const OVERLAP = 0.1;

/**
 * The frames that cut a long screenshot into pages, or null for a picture that fits on one. Shrunk to one
 * page, its digits could not be read.
 */
export function slicesOf({ width, height }) {
  const length = height / width;
  if (length <= TALLEST_WHOLE || height < PAGE_SIDE) return null;
  const count = Math.ceil((length - OVERLAP) / (SLICE_HEIGHT - OVERLAP));
  const step = (length - OVERLAP) / count;
  return Array.from({ length: count }, (_, index) => ({
    left: 0,
    right: 1,
    top: (index * step) / length,
    bottom: Math.min(1, ((index + 1) * step + OVERLAP) / length),
  }));
}
