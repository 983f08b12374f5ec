import { wordsOf } from './grey.js';

const OPAQUE_WHITE = -1;
// Over so few pixels, perspective is as good as even spacing.
const STRAIGHT_RUN = 32;

/** The perspective that takes the unit square to four corners, as a 3×3 matrix by rows. */
export function fromUnitSquare([a, b, c, d]) {
  const [skewX, skewY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / area;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / area;
  return [
    [b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x],
    [b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y],
    [g, h, 1],
  ];
}

/** The adjugate, which undoes a perspective as well as the inverse does. */
export function reverse(matrix) {
  const at = (row, column) => matrix[row % 3][column % 3];
  return matrix.map((_, row) =>
    matrix.map(
      (_, column) =>
        at(column + 1, row + 1) * at(column + 2, row + 2) - at(column + 1, row + 2) * at(column + 2, row + 1),
    ),
  );
}

export function project(matrix, { x, y }) {
  const [across, down, depth] = matrix.map((row) => row[0] * x + row[1] * y + row[2]);
  return { x: across / depth, y: down / depth };
}

/** Mixes two pairs of channels, each in its even bytes. `share` runs from 0 to 256. */
const mix = (from, to, share) => (((from << 8) + Math.imul(to - from, share) + 0x00800080) >> 8) & 0x00ff00ff;

/** Fills `page` from `at` to `end` along a straight path through the photo, given in 65,536ths of a pixel. */
function copyAlong(photo, width, height, page, at, end, x, y, stepX, stepY) {
  for (; at < end; at += 1, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const column = x >> 16;
    const row = y >> 16;
    if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
      page[at] = OPAQUE_WHITE;
      continue;
    }
    const from = Math.imul(row, width) + column;
    const right = (x >> 8) & 255;
    const low = (y >> 8) & 255;
    const a = photo[from];
    const b = photo[from + 1];
    const c = photo[from + width];
    const d = photo[from + width + 1];
    const redBlue = mix(mix(a & 0xff00ff, b & 0xff00ff, right), mix(c & 0xff00ff, d & 0xff00ff, right), low);
    const greens = mix(((a >> 8) & 255) | ((c & 0xff00) << 8), ((b >> 8) & 255) | ((d & 0xff00) << 8), right);
    page[at] = redBlue | (mix(greens & 255, greens >> 16, low) << 8) | (255 << 24);
  }
}

/** The picture that the perspective `toPhoto` looks up in an opaque photo. What the photo does not show is white. */
export function resample(pixels, toPhoto, width, height) {
  const photo = wordsOf(pixels.data);
  const page = new Int32Array(width * height);
  const [[xx, xy, x0], [yx, yy, y0], [dx, dy, d0]] = toPhoto;
  for (let row = 0.5, at = 0; row < height; row += 1) {
    let [x, y] = [0, 0];
    for (let column = 0.5, rowEnd = at + width; at < rowEnd; column += STRAIGHT_RUN) {
      const scale = 65536 / (dx * column + dy * row + d0);
      const nextX = ((xx * column + xy * row + x0) * scale - 32768) | 0;
      const nextY = ((yx * column + yy * row + y0) * scale - 32768) | 0;
      const end = column < 1 ? at : Math.min(rowEnd, at + STRAIGHT_RUN);
      copyAlong(
        photo,
        pixels.width,
        pixels.height,
        page,
        at,
        end,
        x,
        y,
        ((nextX - x) / STRAIGHT_RUN) | 0,
        ((nextY - y) / STRAIGHT_RUN) | 0,
      );
      at = end;
      x = nextX;
      y = nextY;
    }
  }
  return { width, height, data: new Uint8ClampedArray(page.buffer) };
}
