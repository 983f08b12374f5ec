import { withoutDarkDetail } from '../image/closing.js';
import { brightnessAt, wordsOf } from '../image/grey.js';
import { overviewOf } from '../image/overview.js';

const OVERVIEW_SIDE = 112;
// Of the page's length. What is dark and under twice this wide, such as a portrait, is not taken for a shadow.
const PICTURE_REACH = 0.14;
const PAPER_WHITE = 244;
const GREATEST_GAIN = 3.5;
// Light changes too little over so many rows to be worked out for each.
const ALIKE_ROWS = 4;
// A lamp tints paper by about this share at most. Any more is the paper's own colour.
const GREATEST_CAST = 0.12;
// Deepens the print a little, as a scanner does. Values over white stay in range.
const TONES = Uint8ClampedArray.from({ length: 1024 }, (_, value) => 255 * (value / 255) ** 1.2);

/** A grey image with a black margin added, or with a negative one cut off. */
function reframed({ width, height, data }, margin) {
  const framed = { width: width + 2 * margin, height: height + 2 * margin };
  framed.data = new Uint8Array(framed.width * framed.height);
  const cut = Math.max(0, -margin);
  for (let y = cut; y < height - cut; y += 1) {
    framed.data.set(
      data.subarray(y * width + cut, (y + 1) * width - cut),
      (y + margin) * framed.width + margin + cut,
    );
  }
  return framed;
}

/** Each channel's gain, in 256ths, that takes the lamp's colour out of the bare paper. */
function balanceOf(channels, brightest, paper) {
  const sums = channels.map(({ data }) => {
    let sum = 1;
    for (let at = 0; at < data.length; at += 1)
      if (brightest.data[at] > paper.data[at] * 0.9) sum += data[at];
    return sum;
  });
  return sums.map((sum) => Math.round(256 * Math.min(Math.max(...sums) / sum, 1 + GREATEST_CAST)));
}

/** Multiplies a row of pixels by `gains`, in 65,536ths, which are given for every `step`th of them. */
function lighten(words, at, rowEnd, gains, step, [reds, greens, blues]) {
  for (let run = 0; at < rowEnd; run += 1) {
    let gain = gains[run];
    const rise = ((gains[run + 1] - gain) / step) | 0;
    for (const end = Math.min(rowEnd, at + step); at < end; at += 1, gain = (gain + rise) | 0) {
      const word = words[at];
      words[at] =
        reds[Math.imul(word & 255, gain) >> 16] |
        (greens[Math.imul((word >> 8) & 255, gain) >> 16] << 8) |
        (blues[Math.imul((word >> 16) & 255, gain) >> 16] << 16) |
        (255 << 24);
    }
  }
}

/** Lifts shadows and whitens the paper, in place. A pixel's channels rise together, so stamps keep their colours. */
export function evenLight(page) {
  const { step, channels } = overviewOf(page, OVERVIEW_SIDE);
  const [red, green, blue] = channels.map(({ data }) => data);
  const brightest = { ...channels[0], data: red.map((value, at) => Math.max(value, green[at], blue[at])) };
  // The black margin lets a shadow that comes in from the page's edge be as narrow as it likes.
  const reach = Math.round(PICTURE_REACH * Math.max(brightest.width, brightest.height));
  const paper = reframed(withoutDarkDetail(reframed(brightest, reach), reach), -reach);
  const tones = balanceOf(channels, brightest, paper).map((balance) =>
    TONES.map((_, value) => TONES[(value * balance + 128) >> 8] ?? 255),
  );
  const gainAt = (x, y) =>
    (65536 * Math.min(GREATEST_GAIN, PAPER_WHITE / brightnessAt(paper, x / step, y / step))) | 0;

  const { width, height } = page;
  const words = wordsOf(page.data);
  const gains = new Int32Array(Math.ceil(width / step) + 1);
  for (let y = 0; y < height; y += 1) {
    if (y % ALIKE_ROWS === 0)
      for (let run = 0; run < gains.length; run += 1) gains[run] = gainAt(run * step, y + ALIKE_ROWS / 2);
    lighten(words, y * width, (y + 1) * width, gains, step, tones);
  }
  return page;
}
