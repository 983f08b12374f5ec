import { EVEN_BYTES, wordsOf } from './grey.js';

const MOST_SAMPLES_ACROSS = 4;

/** A small copy of RGBA pixels, about `side` long: `{step, channels}`, with a grey image for red, green and blue. */
export function overviewOf({ width: fullWidth, height: fullHeight, data }, side) {
  const step = Math.max(
    1,
    Math.min(fullWidth, fullHeight, Math.round(Math.max(fullWidth, fullHeight) / side)),
  );
  const [width, height] = [Math.floor(fullWidth / step), Math.floor(fullHeight / step)];
  const words = wordsOf(data);
  const [red, green, blue] = [0, 1, 2].map(() => new Uint8Array(width * height));
  const stride = Math.ceil(step / MOST_SAMPLES_ACROSS);
  const area = Math.ceil(step / stride) ** 2;
  for (let at = 0; at < red.length; at += 1) {
    let redBlue = 0;
    let greens = 0;
    let start = (((at / width) | 0) * fullWidth + (at % width)) * step;
    for (let row = 0; row < step; row += stride, start += stride * fullWidth) {
      for (let from = start; from < start + step; from += stride) {
        redBlue = (redBlue + (words[from] & EVEN_BYTES)) | 0;
        greens += (words[from] >> 8) & 255;
      }
    }
    red[at] = (redBlue & 0xffff) / area;
    green[at] = greens / area;
    blue[at] = (redBlue >>> 16) / area;
  }
  return { step, channels: [red, green, blue].map((values) => ({ width, height, data: values })) };
}
