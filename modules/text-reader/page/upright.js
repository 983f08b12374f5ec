import { wordsOf } from '../image/grey.js';
import { classChances, runNetwork } from '../mrz/network.js';
import { unpackLayers } from '../mrz/packing.js';
import { patchOf } from './letters.js';
import packed from './uprightWeights.js';

const network = unpackLayers(packed.layers, packed.plan);

// No single letter can outvote more than a few others.
const LEAST_CHANCE = 0.03;
// A page with too little print to tell stays as it was held.
const LEAST_LEAD = 6;
// Some twenty letters more for one way than for any other settle it.
const DECISIVE_LEAD = 70;
// Letters come from left to right. Taking every so many in turn keeps a stamp in the margin from deciding.
const STRIDE = 8;

/** The clockwise quarter turns, 0 to 3, that make a page's letters stand upright. */
export function turnsToUpright(grey, letters) {
  const votes = [LEAST_LEAD, 0, 0, 0];
  const order = letters.map((_, at) => at).sort((a, b) => (a % STRIDE) - (b % STRIDE));
  for (const at of order) {
    const chances = classChances(runNetwork(network, patchOf(grey, letters[at])));
    votes.forEach((_, turns) => (votes[turns] += Math.log(LEAST_CHANCE + chances[turns])));
    const [first, second] = [...votes].sort((a, b) => b - a);
    if (first - second > DECISIVE_LEAD) break;
  }
  return votes.indexOf(Math.max(...votes));
}

/** RGBA pixels after one, two or three clockwise quarter turns. */
export function turned({ width, height, data }, turns) {
  const from = wordsOf(data);
  const to = new Int32Array(from.length);
  const size = turns === 2 ? { width, height } : { width: height, height: width };
  const [start, across, down] = [
    [from.length - width, -width, 1],
    [from.length - 1, -1, -width],
    [width - 1, width, -1],
  ][turns - 1];
  for (let y = 0, at = 0; y < size.height; y += 1) {
    for (let x = 0; x < size.width; x += 1, at += 1) to[at] = from[start + y * down + x * across];
  }
  return { ...size, data: new Uint8ClampedArray(to.buffer) };
}
