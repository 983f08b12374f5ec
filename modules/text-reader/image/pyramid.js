import { halve, toGrey } from './grey.js';

const SMALLEST_SIDE = 40;

/** The photo in grey at full, half, quarter size and so on: `[{grey, scale}]`. */
export function buildPyramid(pixels) {
  const levels = [{ grey: toGrey(pixels), scale: 1 }];
  for (let [last] = levels; Math.min(last.grey.width, last.grey.height) >= 2 * SMALLEST_SIDE;) {
    last = { grey: halve(last.grey), scale: last.scale / 2 };
    levels.push(last);
  }
  return levels;
}

/** The smallest level at which `length` pixels of the photo are still `least` pixels long. */
export function levelFor(pyramid, length, least) {
  let index = 0;
  while (index + 1 < pyramid.length && length * pyramid[index + 1].scale >= least) index += 1;
  return pyramid[index];
}
