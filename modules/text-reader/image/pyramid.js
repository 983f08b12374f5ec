import { halve, toGrey, toHalfGrey } from './grey.js';

const SMALLEST_SIDE = 40;

class Level {
  constructor({ width, height }, scale, draw) {
    this.width = Math.floor(width * scale);
    this.height = Math.floor(height * scale);
    this.scale = scale;
    this.draw = draw;
    this.drawn = null;
  }

  /** Drawn when first needed, since most photos are never looked at in full size. */
  get grey() {
    return (this.drawn ??= this.draw());
  }
}

/** The photo in grey at full, half, quarter size and so on. */
export function buildPyramid(pixels) {
  const levels = [new Level(pixels, 1, () => toGrey(pixels))];
  for (const level of levels) {
    if (Math.min(level.width, level.height) < 2 * SMALLEST_SIDE) break;
    const drawHalf = () => (level.scale === 1 ? toHalfGrey(pixels) : halve(level.grey));
    levels.push(new Level(pixels, level.scale / 2, drawHalf));
  }
  return levels;
}

/** The smallest level at which `length` pixels of the photo are still `least` pixels long. */
export function levelFor(pyramid, length, least) {
  let index = 0;
  while (index + 1 < pyramid.length && length * pyramid[index + 1].scale >= least) index += 1;
  return pyramid[index];
}
