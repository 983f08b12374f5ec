import { brightnessAt } from '../image/grey.js';

// The models read lines 36 pixels high.
const STRIP_HEIGHT = 36;
// In heights of a capital: how far accents and descenders reach. Beyond that lie other lines.
const REACH = { above: 0.3, below: 0.45 };

/** A line's baseline at a column. `bends`, if it has any, are evenly spaced drops from the straight. */
export function baselineAt({ left, width, baseline, slope, bends = [0, 0] }, x) {
  const place = Math.max(0, Math.min(0.999, (x - left) / width)) * (bends.length - 1);
  const at = place | 0;
  return baseline + slope * (x - left) + bends[at] + (bends[at + 1] - bends[at]) * (place - at);
}

/**
 * Cuts a line, or its part `from`..`to`, out of an ink map as level, black text on white. `placeOf` takes a
 * column of the strip back to the map. Reading takes time by the column, so by `capital` and `stretch`:
 * a capital's height in the strip, and how much the characters are widened.
 * Ink fainter than `wash` of the line's own becomes paper, and `sharpen` parts strokes that have run together.
 * `beside` is the room at each end, in heights of a capital: with much, the models see punctuation there.
 */
export function cutStrip(ink, line, look, [from, to] = [line.left, line.left + line.width]) {
  const {
    wash,
    sharpen = 0,
    stretch,
    beside,
    reach = REACH,
    capital = STRIP_HEIGHT / (1 + reach.above + reach.below),
  } = look;
  const down = line.height / capital;
  const across = down / stretch;
  const placeOf = (column) => from - line.height * beside + column * across;
  const width = Math.ceil((to - from + 2 * line.height * beside) / across);
  const rows = Math.min(STRIP_HEIGHT, Math.round(capital * (1 + reach.above + reach.below)));
  // Bare rows above and below give every pixel its neighbours.
  const margin = 3 * width;
  const shades = new Float32Array(width * rows + 2 * margin);
  for (let column = 0; column < width; column += 1) {
    const x = placeOf(column + 0.5);
    const top = baselineAt(line, x) - line.height * (1 + reach.above);
    for (let row = 0; row < rows; row += 1) {
      shades[margin + row * width + column] = brightnessAt(ink, x, top + (row + 0.5) * down) / line.darkness;
    }
  }

  const data = new Uint8ClampedArray(width * STRIP_HEIGHT).fill(255);
  const first = ((STRIP_HEIGHT - rows) >> 1) * width - margin;
  for (let at = margin; at < shades.length - margin; at += 1) {
    const around = (shades[at - 2] + shades[at + 2] + shades[at - margin] + shades[at + margin]) / 4;
    const darkness = (shades[at] + sharpen * (shades[at] - around)) / (1 + sharpen / 4);
    data[first + at] = (255 * (1 - darkness)) / (1 - wash);
  }
  return { width, height: STRIP_HEIGHT, data, placeOf };
}
