import { greater } from './grey.js';

/** Each of `count` values, `step` apart, becomes the greatest within `reach`. `flip` 255 makes that the least. */
function spreadAlong(data, start, step, count, reach, flip, line) {
  // The window doubles at each pass, so a wide reach costs little more than a narrow one.
  const size = 2 * reach + 1;
  line.fill(0);
  for (let at = 0; at < count; at += 1) line[at + reach] = data[start + at * step] ^ flip;
  let span = 1;
  for (; 2 * span < size; span *= 2) {
    for (let at = 0; at < count + reach; at += 1) line[at] = greater(line[at], line[at + span]);
  }
  for (let at = 0; at < count; at += 1)
    data[start + at * step] = greater(line[at], line[at + size - span]) ^ flip;
}

function spread({ width, height, data: given }, reach, flip) {
  const data = given.slice();
  const line = new Uint8Array(Math.max(width, height) + 3 * reach);
  for (let y = 0; y < height; y += 1) spreadAlong(data, y * width, 1, width, reach, flip, line);
  for (let x = 0; x < width; x += 1) spreadAlong(data, x, width, height, reach, flip, line);
  return { width, height, data };
}

/** Each pixel of a grey image becomes the brightest within `reach`. */
export const brightestAround = (grey, reach) => spread(grey, reach, 0);

/** Paints over whatever is dark and under twice `reach` wide, such as print. Wider things keep their edges. */
export const withoutDarkDetail = (grey, reach) => spread(brightestAround(grey, reach), reach, 255);
