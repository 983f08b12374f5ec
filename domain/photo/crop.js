import { clamp } from '../pages/geometry.js';

export const PHOTO_MM = { width: 30, height: 40 };
export const PHOTO_RATIO = PHOTO_MM.width / PHOTO_MM.height;
export const MAX_ZOOM = 4;

// A crop is `{x, y, zoom}`: its centre, in fractions of the picture, and a zoom that is 1 at its widest.
function spanOf(zoom, picture) {
  const width = Math.min(picture.width, picture.height * PHOTO_RATIO) / zoom;
  return { across: width / picture.width, down: width / PHOTO_RATIO / picture.height };
}

/** The nearest crop that lies wholly inside the picture. */
export function keptInside(crop, picture) {
  const zoom = clamp(crop.zoom, 1, MAX_ZOOM);
  const { across, down } = spanOf(zoom, picture);
  return { x: clamp(crop.x, across / 2, 1 - across / 2), y: clamp(crop.y, down / 2, 1 - down / 2), zoom };
}

/** The crop as a frame for `pixelsInFrame`. Rounding never takes an edge past the picture's. */
export function frameOf({ x, y, zoom }, picture) {
  const { across, down } = spanOf(zoom, picture);
  const edge = (fraction) => clamp(fraction, 0, 1);
  return {
    left: edge(x - across / 2),
    top: edge(y - down / 2),
    right: edge(x + across / 2),
    bottom: edge(y + down / 2),
  };
}

// Below 300 dots an inch, a printed face looks soft.
const FEWEST_PIXELS_HIGH = Math.round((PHOTO_MM.height / 25.4) * 300);

export const isTooSmallToPrint = ({ top, bottom }, picture) =>
  Math.round((bottom - top) * picture.height) < FEWEST_PIXELS_HIGH;
