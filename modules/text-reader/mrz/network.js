import { PATCH_HEIGHT, PATCH_WIDTH } from './patch.js';

// A small convolutional network that looks at one patch. The trainer runs this same code forwards.

export const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ<';
/** The class of a patch with no character of the zone in it. */
export const NONE = ALPHABET.length;
export const CLASS_COUNT = NONE + 1;

/** After the classes, the network estimates these. The first four say how to correct the frame. */
export const MEASURES = ['shiftAcross', 'shiftDown', 'stretch', 'slant', 'blur'];
/** Measures are fractions of a character, and are output this many times larger. */
export const MEASURE_GAIN = 8;
/** And then the odds of these. */
export const FLAGS = ['upsideDown', 'damaged'];

// Outputs are summed eight at a time, so every layer's depth is a multiple of eight.
const PLAN = [
  { kernel: 5, stride: 2, depth: 16 },
  { kernel: 3, stride: 2, depth: 40 },
  { depth: 96 },
  { depth: 96 },
  { depth: 48 },
];

/**
 * Layers with zeroed weights, stored as [input of the window][output]. A layer with no kernel is
 * fully connected: its one window is the whole input.
 */
export function createLayers(plan = PLAN) {
  let input = { width: PATCH_WIDTH, height: PATCH_HEIGHT, depth: 1 };
  return plan.map(({ kernel, stride = 1, depth }) => {
    const [windowWidth, windowHeight] = kernel ? [kernel, kernel] : [input.width, input.height];
    const width = (input.width - windowWidth) / stride + 1;
    const height = (input.height - windowHeight) / stride + 1;
    const indexOf = (x, y) => (y * input.width + x) * input.depth;
    const rowLength = windowWidth * input.depth;
    const layer = {
      depth,
      windowStarts: Int32Array.from({ length: width * height }, (_, at) =>
        indexOf((at % width) * stride, Math.floor(at / width) * stride),
      ),
      windowOffsets: Int32Array.from(
        { length: rowLength * windowHeight },
        (_, at) => indexOf(0, Math.floor(at / rowLength)) + (at % rowLength),
      ),
      weights: new Float32Array(rowLength * windowHeight * depth),
      biases: new Float32Array(depth),
      output: new Float32Array(width * height * depth),
    };
    input = { width, height, depth };
    return layer;
  });
}

const LARGEST_WINDOW = 1024;
const activeValues = new Float64Array(LARGEST_WINDOW);
const activeRows = new Int32Array(LARGEST_WINDOW);

// Most inputs are zero after a rectifier, so each window first gathers those that are not.
// The eight sums are spelt out to keep them in registers: this loop is most of the reader's time.
function runLayer({ depth, windowStarts, windowOffsets, weights, biases, output }, input) {
  for (let window = 0; window < windowStarts.length; window += 1) {
    const start = windowStarts[window];
    let count = 0;
    for (let at = 0; at < windowOffsets.length; at += 1) {
      const value = input[start + windowOffsets[at]];
      activeValues[count] = value;
      activeRows[count] = at * depth;
      count += +(value !== 0);
    }
    for (let first = 0; first < depth; first += 8) {
      let a = biases[first];
      let b = biases[first + 1];
      let c = biases[first + 2];
      let d = biases[first + 3];
      let e = biases[first + 4];
      let f = biases[first + 5];
      let g = biases[first + 6];
      let h = biases[first + 7];
      for (let active = 0; active < count; active += 1) {
        const value = activeValues[active];
        const at = (activeRows[active] + first) & 0xfffff; // The mask spares eight overflow checks.
        a += value * weights[at];
        b += value * weights[at + 1];
        c += value * weights[at + 2];
        d += value * weights[at + 3];
        e += value * weights[at + 4];
        f += value * weights[at + 5];
        g += value * weights[at + 6];
        h += value * weights[at + 7];
      }
      const at = window * depth + first;
      output[at] = a;
      output[at + 1] = b;
      output[at + 2] = c;
      output[at + 3] = d;
      output[at + 4] = e;
      output[at + 5] = f;
      output[at + 6] = g;
      output[at + 7] = h;
    }
  }
  return output;
}

function rectify(values) {
  for (let at = 0; at < values.length; at += 1) values[at] = (values[at] + Math.abs(values[at])) / 2;
  return values;
}

/** The last layer's output, which the next run overwrites. */
export function runNetwork(layers, patch) {
  return layers.reduce((input, layer, index) => runLayer(layer, index === 0 ? input : rectify(input)), patch);
}

export const sigmoid = (odds) => 1 / (1 + Math.exp(-odds));

/** The probability of each class, from the network's output. */
export function classChances(output) {
  const count = Math.min(CLASS_COUNT, output.length);
  const chances = new Float64Array(count);
  let top = -Infinity;
  let sum = 0;
  for (let at = 0; at < count; at += 1) top = Math.max(top, output[at]);
  for (let at = 0; at < count; at += 1) sum += chances[at] = Math.exp(output[at] - top);
  for (let at = 0; at < count; at += 1) chances[at] /= sum;
  return chances;
}
