import { viewOf } from './grey.js';

const TOP_BITS = 0x80808080 | 0;

/** The greater of each of four pairs of bytes. */
function greaterBytes(a, b) {
  const byLowBits = ((a | TOP_BITS) - (b & ~TOP_BITS)) | 0;
  const isFirst = Math.imul((((a & ~b) | (~(a ^ b) & byLowBits)) & TOP_BITS) >>> 7, 255);
  return (a & isFirst) | (b & ~isFirst);
}

function takeGreater(view, distance) {
  for (let at = 0, end = view.byteLength - distance - 3; at < end; at += 4) {
    view.setInt32(at, greaterBytes(view.getInt32(at, true), view.getInt32(at + distance, true)), true);
  }
}

/** Each pixel of a grey image becomes the brightest within `reach`. */
export function brightestAround({ width, height, data: given }, reach) {
  const [size, stride] = [2 * reach + 1, width + 2 * reach];
  const framed = new Uint8Array(stride * (height + size) + 8);
  for (let y = 0; y < height; y += 1)
    framed.set(given.subarray(y * width, (y + 1) * width), (y + reach) * stride + reach);
  // The window doubles at each pass, so a wide reach costs little more than a narrow one.
  for (const step of [1, stride]) {
    for (let span = 1; span < size; span *= 2)
      takeGreater(viewOf(framed), Math.min(span, size - span) * step);
  }
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) data.set(framed.subarray(y * stride, y * stride + width), y * width);
  return { width, height, data };
}

function invert(grey) {
  const { data } = grey;
  for (let at = 0; at < data.length; at += 1) data[at] ^= 255;
  return grey;
}

/** Paints over whatever is dark and under twice `reach` wide, such as print. Wider things keep their edges. */
export const withoutDarkDetail = (grey, reach) =>
  invert(brightestAround(invert(brightestAround(grey, reach)), reach));
