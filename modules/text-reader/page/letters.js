import { median, quantile, range } from '../mrz/numbers.js';
import { cutPatch } from '../mrz/patch.js';
import { quarterTurn } from '../image/vectors.js';
import { findMarks, heightOf } from '../printed/marks.js';

// A sample of a page's letters is enough to tell which way up it is, and whether it is sharp.

const MOST_LETTERS = 120;
const SIZES = { least: 6, most: 400 };
const SHADE_SAMPLES = 6000;
const LEAST_CONTRAST = 36;
// A letter's height times the steepness of its edges, in shares of the paper's brightness. Blur pales thin strokes
// as it widens them, so this falls fast. Letters that stand apart can be read with less than those that are joined.
const LEAST_SHARPNESS = { apart: 1.9, joined: 2.6 };
// In heights of itself.
const WIDEST_LETTER = 1.4;

/** How much darker than the `paper` each pixel under `limit` is. The rest are 0. */
function darkerThan(data, limit, paper) {
  const strokes = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at += 1) if (data[at] < limit) strokes[at] = paper - data[at];
  return strokes;
}

/** Up to 120 letters, or words that blur has joined, from all over an evenly lit grey page. */
export function sampleLetters({ width, height, data }) {
  const shades = range(0, SHADE_SAMPLES).map((index) => data[(index * 104_729) % data.length]);
  const paper = median(shades);
  const limit = Math.round(paper - Math.max(LEAST_CONTRAST, paper - quantile(shades, 0.003)) * 0.4);
  const strokes = darkerThan(data, limit | 0, paper | 0);

  const letters = findMarks({ width, height, data: strokes }, SIZES).flatMap((mark) => {
    const sides = [mark.right - mark.left, heightOf(mark)];
    const size = Math.min(Math.max(...sides), 1.4 * Math.min(...sides));
    return size >= SIZES.least && size < 90 && mark.area > sides[0] * sides[1] * 0.25
      ? { mark, size, paper }
      : [];
  });
  return letters.filter((_, at) => at % Math.ceil(letters.length / MOST_LETTERS) === 0);
}

/** What the network sees of a letter and its neighbours, with its head tilted clockwise by quarter `turns`. */
export function patchOf(grey, { mark: { left, right, top, bottom }, size }, turns = 0) {
  const across = range(0, turns).reduce(quarterTurn, { x: size * 1.35, y: 0 });
  return cutPatch(grey, { x: (left + right) / 2, y: (top + bottom) / 2, across, down: quarterTurn(across) });
}

/** A mark's width and height, once the page has had its `turns`. */
function uprightSidesOf(mark, turns) {
  const sides = [mark.right - mark.left, heightOf(mark)];
  return turns % 2 ? sides.reverse() : sides;
}

/** A shaken photo is sharp one way, so the worse of the two directions counts. */
function steepnessOf({ width, data }, { mark: { left, right, top, bottom }, paper }) {
  let [across, down] = [0, 0];
  for (let y = top; y < bottom; y += 1) {
    for (let at = y * width + left; at < y * width + right; at += 1) {
      across = Math.max(across, Math.abs(data[at + 1] - data[at - 1]) || 0);
      down = Math.max(down, Math.abs(data[at + width] - data[at - width]) || 0);
    }
  }
  return Math.min(across, down) / paper;
}

/** `turns` are those that would make the page upright. */
export function isBlurred(grey, letters, turns) {
  const sides = letters.map(({ mark }) => uprightSidesOf(mark, turns));
  const areJoined = median(sides.map(([width, height]) => width / height)) > WIDEST_LETTER;
  const sharpness = median(sides.map(([, height], at) => height * steepnessOf(grey, letters[at])));
  return sharpness < LEAST_SHARPNESS[areJoined ? 'joined' : 'apart'];
}
