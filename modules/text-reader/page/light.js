import { withoutDarkDetail } from '../image/closing.js';
import { brightnessAt, wordsOf } from '../image/grey.js';
import { overviewOf } from '../image/overview.js';

const OVERVIEW_SIDE = 112;
// Of the page's length. What is dark and under twice this wide, such as a portrait, is not taken for a shadow.
const PICTURE_REACH = 0.14;
const PAPER_WHITE = 244;
const GREATEST_GAIN = 3.5;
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
  const isBare = (at) => brightest.data[at] > paper.data[at] * 0.9;
  const sums = channels.map(({ data }) =>
    data.reduce((sum, value, at) => (isBare(at) ? sum + value : sum), 1),
  );
  return sums.map((sum) => Math.round(256 * Math.min(Math.max(...sums) / sum, 1 + GREATEST_CAST)));
}

/** Lifts shadows and whitens the paper, in place. A pixel's channels rise together, so stamps keep their colours. */
export function evenLight(page) {
  const { step, channels } = overviewOf(page, OVERVIEW_SIDE);
  const [red, green, blue] = channels.map(({ data }) => data);
  const brightest = { ...channels[0], data: red.map((value, at) => Math.max(value, green[at], blue[at])) };
  // The black margin lets a shadow that comes in from the page's edge be as narrow as it likes.
  const reach = Math.round(PICTURE_REACH * Math.max(brightest.width, brightest.height));
  const paper = reframed(withoutDarkDetail(reframed(brightest, reach), reach), -reach);
  const [redGain, greenGain, blueGain] = balanceOf(channels, brightest, paper);
  const gainAt = (x, y) =>
    (65536 * Math.min(GREATEST_GAIN, PAPER_WHITE / brightnessAt(paper, x / step, y / step))) | 0;

  const { width, height } = page;
  const words = wordsOf(page.data);
  function lightRow(y) {
    for (let x = 0, at = y * width, gain = gainAt(0, y); x < width; x += step) {
      const rise = ((gainAt(x + step, y) - gain) / step) | 0;
      for (const end = at + Math.min(step, width - x); at < end; at += 1, gain += rise) {
        const word = words[at];
        words[at] =
          TONES[((word & 255) * redGain * (gain >> 8)) >> 16] |
          (TONES[(((word >> 8) & 255) * greenGain * (gain >> 8)) >> 16] << 8) |
          (TONES[(((word >> 16) & 255) * blueGain * (gain >> 8)) >> 16] << 16) |
          (255 << 24);
      }
    }
  }
  for (let y = 0; y < height; y += 1) lightRow(y);
  return page;
}
