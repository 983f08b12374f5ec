import { brightestAround, withoutDarkDetail } from '../image/closing.js';
import { greater, wordsOf } from '../image/grey.js';

// An ink map is a grey image of how much darker each pixel is than the paper round it: 0 is bare paper.

const BLOCK = 6;
// In blocks. Wider than any stroke, so that paper is always in reach.
const PAPER_REACH = 2;
const HAZE_SAMPLES = 5000;

/** The greatest value in each block. */
function peaksOf({ width, height, data }) {
  const [columns, rows] = [Math.ceil(width / BLOCK), Math.ceil(height / BLOCK)];
  const peaks = new Uint8Array(columns * rows);
  for (let y = 0, at = 0; y < height; y += 1) {
    for (let block = ((y / BLOCK) | 0) * columns, rowEnd = at + width; at < rowEnd; block += 1) {
      let peak = peaks[block];
      for (const end = Math.min(at + BLOCK, rowEnd); at < end; at += 1) peak = greater(peak, data[at]);
      peaks[block] = peak;
    }
  }
  return { width: columns, height: rows, data: peaks };
}

/** The greatest value in each block and its neighbours within `reach`, one value a block. */
export const peaksAround = (grey, reach) => brightestAround(peaksOf(grey), reach);

/** The ink that is over `share` of the darkest near it, where that is over `faintest`. The rest is 0. */
export function strokesOf({ width, height, data }, peaks, faintest, share) {
  const strokes = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, block = ((y / BLOCK) | 0) * peaks.width; x < width; x += BLOCK, block += 1) {
      if (peaks.data[block] <= faintest) continue;
      const least = (peaks.data[block] * share) | 0;
      for (let at = y * width + x, end = at + Math.min(BLOCK, width - x); at < end; at += 1) {
        if (data[at] > least) strokes[at] = data[at];
      }
    }
  }
  return { width, height, data: strokes };
}

/** Evens out sensor noise and hairlines, which are finer than any stroke. */
function softened({ width, height, data }) {
  const soft = data.slice();
  for (let at = width; at < data.length - width; at += 1) {
    soft[at] = ((2 * data[at] + data[at - 1] + data[at + 1] + data[at - width] + data[at + width]) / 6) | 0;
  }
  return { width, height, data: soft };
}

function lightOf(words, colourFade) {
  const light = new Uint8Array(words.length);
  const fade = Math.round(colourFade * 256);
  for (let at = 0; at < light.length; at += 1) {
    const red = words[at] & 255;
    const green = (words[at] >> 8) & 255;
    const blue = (words[at] >> 16) & 255;
    const mean = (red + 2 * green + blue) >> 2;
    light[at] = mean + ((fade * (greater(red, greater(green, blue)) - mean)) >> 8);
  }
  return light;
}

function inkOf({ width, height, data }, paper, haze) {
  const ink = new Uint8Array(data.length);
  for (let y = 0, at = 0; y < height; y += 1) {
    for (let block = ((y / BLOCK) | 0) * paper.width, rowEnd = at + width; at < rowEnd; block += 1) {
      const gain = ((255 * 256) / (paper.data[block] + 1)) | 0;
      for (const end = Math.min(at + BLOCK, rowEnd); at < end; at += 1) {
        ink[at] = greater(0, 255 - haze - ((data[at] * gain) >> 8));
      }
    }
  }
  return { width, height, data: ink };
}

/**
 * Values are printed in black, and guilloche and stamps in colour, which is light in at least one channel.
 * `colourFade`, from 0 to 1, is how far a pixel counts as its lightest channel.
 */
export function mapInk({ width, height, data }, colourFade, smooth = softened) {
  const grey = smooth({ width, height, data: lightOf(wordsOf(data), colourFade) });
  // Shrinking the bright areas back keeps the edge of a shadow from counting as ink.
  const paper = withoutDarkDetail(peaksOf(grey), PAPER_REACH);
  // Noise lifts the brightest pixels above the paper's true shade, which is what most of a page shows.
  const hazes = Uint8ClampedArray.from({ length: HAZE_SAMPLES }, (_, index) => {
    const at = Math.floor((index * grey.data.length) / HAZE_SAMPLES);
    const block = Math.floor(at / width / BLOCK) * paper.width + Math.floor((at % width) / BLOCK);
    return 255 - (255 * grey.data[at]) / (paper.data[block] + 1);
  }).sort();
  return inkOf(grey, paper, hazes[HAZE_SAMPLES / 2]);
}
