import { brightnessAt } from '../image/grey.js';

// The models read lines 36 pixels high.
const STRIP_HEIGHT = 36;
// Room round the capitals, in their heights.
const ROOM = { above: 0.3, below: 0.45 };

/**
 * Cuts a line out of an ink map as level, black text on white.
 * Ink fainter than `wash` of the line's own becomes paper; `stretch` widens the characters.
 * `beside` is the room at each end, in heights of a capital: with much, the models see punctuation there.
 */
export function cutStrip(ink, line, { wash, stretch, beside }) {
  const down = (line.height * (1 + ROOM.above + ROOM.below)) / STRIP_HEIGHT;
  const across = down / stretch;
  const margin = line.height * beside;
  const width = Math.ceil((line.width + 2 * margin) / across);
  const data = new Uint8ClampedArray(width * STRIP_HEIGHT);
  for (let column = 0; column < width; column += 1) {
    const along = (column + 0.5) * across - margin;
    const top = line.baseline + line.slope * along - line.height * (1 + ROOM.above);
    for (let row = 0; row < STRIP_HEIGHT; row += 1) {
      const darkness = brightnessAt(ink, line.left + along, top + (row + 0.5) * down) / line.darkness;
      data[row * width + column] = (255 * (1 - darkness)) / (1 - wash);
    }
  }
  return { width, height: STRIP_HEIGHT, data };
}
