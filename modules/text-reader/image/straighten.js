import { fromUnitSquare, project, resample, reverse } from './perspective.js';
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
const HEADING_SHARE = 0.25;
const PIXELS_PER_MM = 12;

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

/** From the straightened page's pixels to the photo's. */
function perspectiveOf(geometry, page) {
  const [left, top, width, height] = placeZone(geometry, page);
  return fromUnitSquare(geometry.corners).map(([x, y, rest]) => [
    x / width,
    y / height,
    rest - (x * left) / width - (y * top) / height,
  ]);
}

/** Whether a photo of this size lacks the page's upper part, though it has the zone. */
export function isPageCutOff({ width, height }, geometry) {
  const page = PAGES[geometry.format];
  const { x, y } = project(perspectiveOf(geometry, page), {
    x: (MARGIN.side + page.width / 2) * PIXELS_PER_MM,
    y: (MARGIN.top + page.height * HEADING_SHARE) * PIXELS_PER_MM,
  });
  return !(x >= 0 && y >= 0 && x <= width && y <= height);
}

/**
 * The upright data page around a zone that `readZone` found: `{pixels, toPage}`.
 * `toPage` takes a point of the photo to the page. What the photo does not show is white.
 */
export function straightenPage(pixels, { geometry }) {
  const page = PAGES[geometry.format];
  const toPhoto = perspectiveOf(geometry, page);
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
