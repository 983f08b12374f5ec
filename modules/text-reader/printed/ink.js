// An ink map is a grey image of how much darker each pixel is than the paper round it: 0 is bare paper.

const BLOCK = 6;
// In blocks. Wider than any stroke, so that paper is always in reach.
const PAPER_REACH = 2;
const HAZE_SAMPLES = 5000;

/** The greatest value in each block and its neighbours within `reach`, one value a block. */
export function peaksAround({ width, height, data }, reach) {
  const [columns, rows] = [Math.ceil(width / BLOCK), Math.ceil(height / BLOCK)];
  const peaks = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y += 1) {
    const first = ((y / BLOCK) | 0) * columns;
    for (let x = 0; x < width; x += 1) {
      const block = first + ((x / BLOCK) | 0);
      if (data[y * width + x] > peaks[block]) peaks[block] = data[y * width + x];
    }
  }
  return spread({ width: columns, height: rows, data: peaks }, reach, Math.max);
}

function spread({ width, height, data }, reach, choose) {
  const chosen = data.map((own, at) => {
    const [column, row] = [at % width, (at / width) | 0];
    let value = own;
    for (let y = Math.max(0, row - reach); y <= Math.min(height - 1, row + reach); y += 1) {
      for (let x = Math.max(0, column - reach); x <= Math.min(width - 1, column + reach); x += 1) {
        value = choose(value, data[y * width + x]);
      }
    }
    return value;
  });
  return { width, height, data: chosen };
}

/** An image of `combine(pixel, its block's value)`. */
export function withBlocks({ width, height, data }, blocks, combine) {
  const combined = new Uint8ClampedArray(data.length);
  for (let y = 0; y < height; y += 1) {
    const first = ((y / BLOCK) | 0) * blocks.width;
    for (let x = 0; x < width; x += 1) {
      combined[y * width + x] = combine(data[y * width + x], blocks.data[first + ((x / BLOCK) | 0)]);
    }
  }
  return { width, height, data: combined };
}

/** Evens out sensor noise and hairlines, which are finer than any stroke. */
function soften({ width, height, data }) {
  const soft = data.slice();
  for (let at = width; at < data.length - width; at += 1) {
    soft[at] = (2 * data[at] + data[at - 1] + data[at + 1] + data[at - width] + data[at + width]) / 6;
  }
  return { width, height, data: soft };
}

/**
 * Values are printed in black, and guilloche and stamps in colour, which is light in at least one channel.
 * `colourFade`, from 0 to 1, is how far a pixel counts as its lightest channel.
 */
export function mapInk({ width, height, data }, colourFade) {
  const light = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < light.length; pixel += 1, at += 4) {
    const mean = (data[at] + 2 * data[at + 1] + data[at + 2]) / 4;
    light[pixel] = mean + colourFade * (Math.max(data[at], data[at + 1], data[at + 2]) - mean);
  }
  const grey = soften({ width, height, data: light });
  // Shrinking the bright areas back keeps the edge of a shadow from counting as ink.
  const paper = spread(peaksAround(grey, PAPER_REACH), PAPER_REACH, Math.min);
  const ink = withBlocks(grey, paper, (value, paperValue) => 255 - (255 * value) / (paperValue + 1));
  // Noise lifts the brightest pixels above the paper's true shade, which is what most of a page shows.
  const haze = Uint8Array.from(
    { length: HAZE_SAMPLES },
    (_, index) => ink.data[Math.floor((index * ink.data.length) / HAZE_SAMPLES)],
  ).sort();
  const usualHaze = haze[haze.length >> 1];
  for (let at = 0; at < ink.data.length; at += 1) ink.data[at] -= usualHaze;
  return ink;
}
