import { wordsOf } from '../image/grey.js';

const ROWS = 200;

/** Whether a picture was drawn by a screen or a program. It then has many rows of one colour, and a photo has none. */
export function isScreenshot({ width, height, data }) {
  const words = wordsOf(data);
  const [from, to] = [0.1, 0.9].map((share) => Math.floor(width * share));
  function isPlain(row) {
    const start = Math.floor(height * (0.25 + row / ROWS / 2)) * width;
    let at = start + from;
    while (at < start + to && words[at] === words[start + from]) at += 1;
    return at >= start + to;
  }
  let plain = 0;
  for (let row = 0; row < ROWS; row += 1) plain += isPlain(row);
  return plain > ROWS * 0.04;
}
