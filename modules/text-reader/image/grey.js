// A grey image is {width, height, data} with one byte a pixel. Pixel (0, 0) covers 0..1 on both axes.

export const EVEN_BYTES = 0x00ff00ff;

// On noisy pixels a comparison is mispredicted half the time, which makes Math.max the slower way.
export const greater = (a, b) => a - ((a - b) & ((a - b) >> 31));

/** Each argument holds two channels, in its even bytes. Transparent pixels count as white paper. */
function lightOf(redBlue, greenAlpha) {
  const light = ((redBlue & 255) * 77 + (greenAlpha & 255) * 150 + ((redBlue >> 16) & 255) * 29) >> 8;
  const alpha = (greenAlpha >> 16) & 255;
  return alpha === 255 ? light : (255 - ((255 - light) * alpha) / 255) | 0;
}

export const wordsOf = ({ buffer, byteOffset, length }) => new Int32Array(buffer, byteOffset, length / 4);

/** For taking a grey image's pixels four at a time, from any place. */
export const viewOf = ({ buffer, byteOffset, length }) => new DataView(buffer, byteOffset, length);

export function toGrey({ width, height, data }) {
  const words = wordsOf(data);
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at += 1) grey[at] = lightOf(words[at], words[at] >> 8);
  return { width, height, data: grey };
}

const meanOfEvenBytes = (a, b, c, d) =>
  ((a & EVEN_BYTES) + (b & EVEN_BYTES) + (c & EVEN_BYTES) + (d & EVEN_BYTES) + 0x00020002) >> 2;

/** `halve(toGrey(pixels))` in one pass. */
export function toHalfGrey({ width: fullWidth, height: fullHeight, data }) {
  const words = wordsOf(data);
  const width = fullWidth >> 1;
  const height = fullHeight >> 1;
  const grey = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, at = 2 * y * fullWidth; x < width; x += 1, at += 2) {
      const a = words[at];
      const b = words[at + 1];
      const c = words[at + fullWidth];
      const d = words[at + fullWidth + 1];
      grey[y * width + x] = lightOf(
        meanOfEvenBytes(a, b, c, d),
        meanOfEvenBytes(a >> 8, b >> 8, c >> 8, d >> 8),
      );
    }
  }
  return { width, height, data: grey };
}

export function halve({ width: fullWidth, height: fullHeight, data: full }) {
  const width = fullWidth >> 1;
  const height = fullHeight >> 1;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, at = 2 * y * fullWidth; x < width; x += 1, at += 2) {
      data[y * width + x] =
        (full[at] + full[at + 1] + full[at + fullWidth] + full[at + fullWidth + 1] + 2) >> 2;
    }
  }
  return { width, height, data };
}

function mixAlong(values, step) {
  const mixed = values.slice();
  const [from, to] = [values, mixed].map(viewOf);
  for (let at = step, end = values.length - step - 3; at < end; at += 4) {
    const a = from.getInt32(at - step, true);
    const b = from.getInt32(at, true);
    const c = from.getInt32(at + step, true);
    const odd = meanOfEvenBytes(a >> 8, b >> 8, b >> 8, c >> 8) & EVEN_BYTES;
    to.setInt32(at, (meanOfEvenBytes(a, b, b, c) & EVEN_BYTES) | (odd << 8), true);
  }
  return mixed;
}

/** Each pixel becomes a 1-2-1 mean with its neighbours, both ways. */
export const soften = ({ width, height, data }) => ({
  width,
  height,
  data: mixAlong(mixAlong(data, 1), width),
});

const GRAIN_SAMPLES = 2000;
// The usual difference between pixels two apart, over which a picture is softened once, and twice.
const GRAINS = [3, 7];

/** A page of mostly bare paper, softened as much as its grain calls for. */
export function denoised(grey) {
  const { data } = grey;
  const differences = Uint8Array.from({ length: GRAIN_SAMPLES }, (_, index) => {
    const at = (index * 104_729) % data.length;
    return Math.abs(data[at] - data[at + 2]);
  });
  const grain = differences.sort()[GRAIN_SAMPLES / 2];
  return GRAINS.filter((most) => grain > most).reduce(soften, grey);
}

/** The brightness between pixels. Outside the image, its edge goes on. */
export function brightnessAt({ width, height, data }, x, y) {
  const across = x < 0.5 ? 0 : x > width - 0.501 ? width - 1.001 : x - 0.5;
  const down = y < 0.5 ? 0 : y > height - 0.501 ? height - 1.001 : y - 0.5;
  const left = across | 0;
  const top = down | 0;
  const at = top * width + left;
  const upper = data[at] + (data[at + 1] - data[at]) * (across - left);
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * (across - left);
  return upper + (lower - upper) * (down - top);
}
