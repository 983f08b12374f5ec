import { toGrey } from '../image/grey.js';

const BAND = 8;

/** A screenshot's ink map. Its text may be light on dark, and in places only, so ink is any difference from the ground. */
export function mapScreenInk(pixels) {
  const ink = toGrey(pixels);
  const { width, data } = ink;
  for (let start = 0; start < data.length; start += BAND * width) {
    const band = data.subarray(start, start + BAND * width);
    const counts = new Int32Array(256);
    for (let at = 0; at < band.length; at += 7) counts[band[at]] += 1;
    const ground = counts.indexOf(Math.max(...counts));
    for (let at = 0; at < band.length; at += 1) band[at] = Math.abs(band[at] - ground);
  }
  return ink;
}
