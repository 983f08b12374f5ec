import { distance, towards } from './vectors.js';

// Sizes are in millimetres, from ICAO 9303. `below` is the room under the middle of the zone's last line.
const PITCH = 2.54;
const PAGES = {
  TD1: { width: 85.6, height: 54, below: 5 },
  TD2: { width: 105, height: 74, below: 8 },
  TD3: { width: 125, height: 88, below: 8 },
  'MRV-A': { width: 120, height: 80, below: 8 },
  'MRV-B': { width: 105, height: 74, below: 8 },
};
// The top of the page is far from the zone, so its place is the least certain.
const MARGIN = { side: 2, top: 6, bottom: 2 };
const PIXELS_PER_MM = 12;
const OPAQUE_WHITE = 255;

/** The perspective that takes the unit square to four corners, as a 3×3 matrix by rows. */
function fromUnitSquare([a, b, c, d]) {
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
function reverse(matrix) {
  const at = (row, column) => matrix[row % 3][column % 3];
  return matrix.map((_, row) =>
    matrix.map(
      (_, column) =>
        at(column + 1, row + 1) * at(column + 2, row + 2) - at(column + 1, row + 2) * at(column + 2, row + 1),
    ),
  );
}

function project(matrix, { x, y }) {
  const [across, down, depth] = matrix.map((row) => row[0] * x + row[1] * y + row[2]);
  return { x: across / depth, y: down / depth };
}

function resample({ width: photoWidth, height: photoHeight, data: photo }, toPhoto, width, height) {
  const data = new Uint8ClampedArray(width * height * 4).fill(OPAQUE_WHITE);
  const [[xx, xy, x0], [yx, yy, y0], [dx, dy, d0]] = toPhoto;
  const nextRow = photoWidth * 4;
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const depth = dx * (column + 0.5) + dy * (row + 0.5) + d0;
      const x = (xx * (column + 0.5) + xy * (row + 0.5) + x0) / depth - 0.5;
      const y = (yx * (column + 0.5) + yy * (row + 0.5) + y0) / depth - 0.5;
      if (!(x >= 0 && y >= 0 && x < photoWidth - 1 && y < photoHeight - 1)) continue;
      const right = x - (x | 0);
      const low = y - (y | 0);
      const from = (y | 0) * nextRow + (x | 0) * 4;
      const to = (row * width + column) * 4;
      const opacity = photo[from + 3] / 255;
      for (let channel = 0; channel < 3; channel += 1) {
        const at = from + channel;
        const upper = photo[at] + (photo[at + 4] - photo[at]) * right;
        const lower = photo[at + nextRow] + (photo[at + nextRow + 4] - photo[at + nextRow]) * right;
        data[to + channel] = OPAQUE_WHITE + (upper + (lower - upper) * low - OPAQUE_WHITE) * opacity;
      }
    }
  }
  return { width, height, data };
}

/** Where the zone's corner characters stand on the straightened page, in its pixels. */
function placeZone({ corners: [a, b, c, d], columns }, page) {
  const width = (columns - 1) * PITCH;
  // Issuers space their lines differently, so the zone keeps the proportions that it has in the photo.
  const height =
    (width * distance(towards(a, b, 0.5), towards(d, c, 0.5))) /
    distance(towards(a, d, 0.5), towards(b, c, 0.5));
  const left = MARGIN.side + (page.width - width) / 2;
  const top = MARGIN.top + page.height - page.below - height;
  return [left, top, width, height].map((millimetres) => millimetres * PIXELS_PER_MM);
}

/**
 * The upright data page around a zone that `readZone` found: `{pixels, toPage}`.
 * `toPage` takes a point of the photo to the page. What the photo does not show is white.
 */
export function straightenPage(pixels, { geometry }) {
  const page = PAGES[geometry.format];
  const [left, top, width, height] = placeZone(geometry, page);
  const toPhoto = fromUnitSquare(geometry.corners).map(([x, y, rest]) => [
    x / width,
    y / height,
    rest - (x * left) / width - (y * top) / height,
  ]);
  const fromPhoto = reverse(toPhoto);
  return {
    pixels: resample(
      pixels,
      toPhoto,
      Math.round((page.width + 2 * MARGIN.side) * PIXELS_PER_MM),
      Math.round((page.height + MARGIN.top + MARGIN.bottom) * PIXELS_PER_MM),
    ),
    toPage: (point) => project(fromPhoto, point),
  };
}
