import { withoutDarkDetail } from '../image/closing.js';

// In pixels of the overview. Print, ruled lines and the joints of a table are narrower than twice this.
const PRINT_REACH = 2;
// A shadow changes the brightness and leaves the hue, so a change of hue says more.
const HUE_WEIGHT = 1.6;
// The step in brightness that counts as half an edge in good light, and the least that counts at all.
const [HALF_STEP, LEAST_STEP] = [6, 1.5];
// White paper on a white desk shows only as a thin shadow, but so does print.
const THIN_WEIGHT = 0.5;

/** Brightness and two axes of hue. */
function toShades([{ data: red }, { data: green }, { data: blue }]) {
  const [light, warm, rosy] = [0, 1, 2].map(() => new Float32Array(red.length));
  for (let at = 0; at < red.length; at += 1) {
    light[at] = (red[at] + green[at] + blue[at]) / 3;
    warm[at] = (HUE_WEIGHT * (red[at] - blue[at])) / 2;
    rosy[at] = (HUE_WEIGHT * (red[at] + blue[at] - 2 * green[at])) / 3;
  }
  return [light, warm, rosy];
}

/** Sobel's gradient, kept wherever it is steeper than the one already there. */
function addGradient(shade, width, { steps, across, down }) {
  for (let start = width; start < shade.length - width; start += width) {
    for (let at = start + 1; at < start + width - 1; at += 1) {
      const falling = shade[at + width + 1] - shade[at - width - 1];
      const rising = shade[at - width + 1] - shade[at + width - 1];
      const x = (falling + rising + 2 * (shade[at + 1] - shade[at - 1])) / 4;
      const y = (falling - rising + 2 * (shade[at + width] - shade[at - width])) / 4;
      if (x * x + y * y <= steps[at] * steps[at]) continue;
      steps[at] = Math.sqrt(x * x + y * y);
      across[at] = x / steps[at];
      down[at] = y / steps[at];
    }
  }
}

/** `strength` runs from 0 to `weight` along the crest of each edge, and (`across`, `down`) is its normal. */
function traceEdges(shades, width, weight) {
  const [steps, across, down, strength] = [0, 1, 2, 3].map(() => new Float32Array(shades[0].length));
  const [light] = shades;
  steps.fill(LEAST_STEP);
  shades.forEach((shade) => addGradient(shade, width, { steps, across, down }));
  for (let at = width + 1; at < steps.length - width - 1; at += 1) {
    if (steps[at] === LEAST_STEP) continue;
    const next = Math.round(across[at]) + width * Math.round(down[at]);
    const isCrest = steps[at] >= steps[at + next] && steps[at] > steps[at - next];
    if (isCrest) strength[at] = (weight * steps[at]) / (steps[at] + HALF_STEP * (0.3 + light[at] / 256));
  }
  return { strength, across, down };
}

/** What an overview shows with its print painted over: its `shades`, the `broad` edges left and the `thin` ones lost. */
export function findEdges(channels) {
  const { width, height } = channels[0];
  const shades = toShades(channels.map((channel) => withoutDarkDetail(channel, PRINT_REACH)));
  const broad = traceEdges(shades, width, 1);
  const thin = traceEdges([new Float32Array(channels[1].data)], width, THIN_WEIGHT);
  return { width, height, shades, broad, thin };
}
