// The strips beside the head, which stay clear of hair and shoulders when the head fits the guide.
const STRIP = { width: 0.12, height: 0.55 };

// On a scale of 255. A phone exposes a white wall as light grey, and room light tints it a little.
const DARKEST_WHITE = 175;
const STRONGEST_TINT = 32;
const WIDEST_SPREAD = 55;

function besideHead({ width, height, data }) {
  const samples = [];
  for (let y = 0; y < height * STRIP.height; y++) {
    for (let x = 0; x < width * STRIP.width; x++) {
      for (const column of [x, width - 1 - x]) {
        const start = (y * width + column) * 4;
        samples.push(data.slice(start, start + 3));
      }
    }
  }
  return samples;
}

const percentile = (values, share) => values.sort((a, b) => a - b)[Math.floor(values.length * share)];

/** `white`, `coloured`, `uneven` or `dark`, for the RGBA pixels of a cropped photo. */
export function judgeBackground(pixels) {
  const samples = besideHead(pixels);
  const light = samples.map(([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue);
  const tints = samples.map((colour) => Math.max(...colour) - Math.min(...colour));
  if (percentile(tints, 0.5) > STRONGEST_TINT) return 'coloured';
  if (percentile(light, 0.9) - percentile(light, 0.1) > WIDEST_SPREAD) return 'uneven';
  return percentile(light, 0.5) < DARKEST_WHITE ? 'dark' : 'white';
}
