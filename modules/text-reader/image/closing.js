import { greater } from './grey.js';

const greatest = (a, b, c) => greater(a, greater(b, c));

/** Each pixel becomes the brightest of itself and its eight neighbours. With a `flip` of 255, the darkest. */
function spread({ width, height, data }, flip) {
  const across = new Uint8Array(data.length);
  for (let start = 0; start < data.length; start += width) {
    const last = start + width - 1;
    for (let at = start; at <= last; at += 1) {
      across[at] = greatest(
        data[at > start ? at - 1 : at] ^ flip,
        data[at] ^ flip,
        data[at < last ? at + 1 : at] ^ flip,
      );
    }
  }
  const both = new Uint8Array(data.length);
  const lastRow = data.length - width;
  for (let at = 0; at < data.length; at += 1) {
    both[at] =
      greatest(across[at < width ? at : at - width], across[at], across[at < lastRow ? at + width : at]) ^
      flip;
  }
  return { width, height, data: both };
}

const repeated = (grey, times, flip) => (times > 0 ? repeated(spread(grey, flip), times - 1, flip) : grey);

/** Each pixel of a grey image becomes the brightest within `reach`. */
export const brightestAround = (grey, reach) => repeated(grey, reach, 0);

/** Paints over whatever is dark and under twice `reach` wide, such as print. Wider things keep their edges. */
export const withoutDarkDetail = (grey, reach) => repeated(brightestAround(grey, reach), reach, 255);
