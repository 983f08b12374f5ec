import { EVEN_BYTES, wordsOf } from './grey.js';

const OPAQUE_WHITE = -1;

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
const mix = (from, to, share) =>
  ((Math.imul(from, 256 - share) + Math.imul(to, share) + 0x00800080) >> 8) & EVEN_BYTES;

/** The picture that the perspective `toPhoto` looks up in a photo. What the photo does not show is white. */
export function resample({ width: photoWidth, height: photoHeight, data }, toPhoto, width, height) {
  const photo = wordsOf(data);
  const page = new Int32Array(width * height).fill(OPAQUE_WHITE);
  const [[xx, xy, x0], [yx, yy, y0], [dx, dy, d0]] = toPhoto;
  const [lastX, lastY] = [(photoWidth - 1) * 256, (photoHeight - 1) * 256];

  function resampleRow(row, startX, startY, startDepth) {
    for (let column = 0; column < width; column += 1) {
      // Places are in 256ths of a pixel.
      const scale = 256 / (startDepth + dx * column);
      let x = ((startX + xx * column) * scale - 128) | 0;
      let y = ((startY + yx * column) * scale - 128) | 0;
      if (x < 0 || y < 0 || x >= lastX || y >= lastY) {
        if (x < -256 || y < -256 || x > lastX + 256 || y > lastY + 256) continue;
        x = Math.max(0, Math.min(x, lastX - 1));
        y = Math.max(0, Math.min(y, lastY - 1));
      }
      const from = (y >> 8) * photoWidth + (x >> 8);
      const right = x & 255;
      const a = photo[from];
      const b = photo[from + 1];
      const c = photo[from + photoWidth];
      const d = photo[from + photoWidth + 1];
      let redBlue = mix(
        mix(a & EVEN_BYTES, b & EVEN_BYTES, right),
        mix(c & EVEN_BYTES, d & EVEN_BYTES, right),
        y & 255,
      );
      const greens = mix(
        ((a >> 8) & 255) | ((c & 0xff00) << 8),
        ((b >> 8) & 255) | ((d & 0xff00) << 8),
        right,
      );
      let green = mix(greens & 255, greens >> 16, y & 255);
      if (a >> 24 !== -1) {
        redBlue = mix(EVEN_BYTES, redBlue, a >>> 24);
        green = mix(255, green, a >>> 24);
      }
      page[row * width + column] = redBlue | (green << 8) | (255 << 24);
    }
  }
  for (let row = 0; row < height; row += 1) {
    const y = row + 0.5;
    resampleRow(row, xx / 2 + xy * y + x0, yx / 2 + yy * y + y0, dx / 2 + dy * y + d0);
  }
  return { width, height, data: new Uint8ClampedArray(page.buffer) };
}
