import {
  CLASS_COUNT,
  FLAGS,
  MEASURES,
  MEASURE_GAIN,
  classChances,
  createLayers,
  runNetwork,
  sigmoid,
} from '../mrz/network.js';

// Backpropagation and AdamW for the layers of mrz/network.js.

const MEASURE_WEIGHT = 0.25;
const FLAG_WEIGHT = 0.5;
const [MOMENTUM, SMOOTHING, WEIGHT_DECAY] = [0.9, 0.995, 0.03];

const withOptimiserState = (values) => ({
  values,
  slopes: new Float32Array(values.length),
  mean: new Float32Array(values.length),
  variance: new Float32Array(values.length),
});

/** The slope of the loss at each output: cross-entropy for classes and flags, Huber for measures. */
function findOutputSlopes(output, { label, measures, flags }, slopes) {
  slopes.fill(0);
  let loss = 0;
  if (label !== undefined) {
    const chances = classChances(output);
    slopes.set(chances);
    slopes[label] -= 1;
    loss = -Math.log(chances[label] + 1e-9);
  }
  MEASURES.forEach((name, index) => {
    if (measures[name] === undefined) return;
    const miss = output[CLASS_COUNT + index] - measures[name] * MEASURE_GAIN;
    slopes[CLASS_COUNT + index] = MEASURE_WEIGHT * Math.max(-1, Math.min(1, miss));
  });
  FLAGS.forEach((name, index) => {
    const at = CLASS_COUNT + MEASURES.length + index;
    if (flags[name] !== undefined) slopes[at] = FLAG_WEIGHT * (sigmoid(output[at]) - flags[name]);
  });
  return loss;
}

const activeOutputs = new Int32Array(256);
const activeSlopes = new Float64Array(256);

/** Adds to the layer's slopes and fills `inputSlopes`. A zero input was rectified, and passes nothing back. */
function propagate({ layer, weights, biases, outputSlopes }, input, inputSlopes) {
  const { depth, windowStarts, windowOffsets } = layer;
  const { values, slopes } = weights;
  inputSlopes.fill(0);
  for (let window = 0; window < windowStarts.length; window += 1) {
    let count = 0;
    for (let output = 0; output < depth; output += 1) {
      const slope = outputSlopes[window * depth + output];
      biases.slopes[output] += slope;
      activeOutputs[count] = output;
      activeSlopes[count] = slope;
      count += +(slope !== 0);
    }
    for (let offset = 0; offset < windowOffsets.length; offset += 1) {
      const from = windowStarts[window] + windowOffsets[offset];
      const value = input[from];
      if (value === 0) continue;
      let sum = 0;
      for (let active = 0, row = offset * depth; active < count; active += 1) {
        const at = row + activeOutputs[active];
        slopes[at] += value * activeSlopes[active];
        sum += values[at] * activeSlopes[active];
      }
      inputSlopes[from] += sum;
    }
  }
}

function descend({ values, slopes, mean, variance }, rate, step) {
  const unbias = 1 / (1 - SMOOTHING ** step);
  for (let at = 0; at < values.length; at += 1) {
    // The tiny term keeps a dead unit's averages out of the slow, denormal range.
    const slope = slopes[at] + 1e-12;
    mean[at] += (1 - MOMENTUM) * (slope - mean[at]);
    variance[at] += (1 - SMOOTHING) * (slope * slope - variance[at]);
    values[at] -= rate * (mean[at] / (Math.sqrt(variance[at] * unbias) + 1e-5) + WEIGHT_DECAY * values[at]);
  }
  slopes.fill(0);
}

export function createLearner(random, plan) {
  const layers = createLayers(plan);
  const stages = layers.map((layer) => {
    const deviation = Math.sqrt(1.5 / layer.windowOffsets.length);
    layer.weights.set(layer.weights.map(() => random.bell(deviation)));
    return {
      layer,
      weights: withOptimiserState(layer.weights),
      biases: withOptimiserState(layer.biases),
      outputSlopes: new Float32Array(layer.output.length),
    };
  });
  const patchSlopes = new Float32Array(1024);
  let step = 0;

  function addSlopes(example) {
    const { outputSlopes } = stages.at(-1);
    const loss = findOutputSlopes(runNetwork(layers, example.patch), example, outputSlopes);
    // Going backwards is the slow part, so easy examples go less often and count for more when they do.
    const share = Math.min(1, Math.hypot(...outputSlopes));
    if (!random.chance(share)) return loss;
    for (let at = 0; at < outputSlopes.length; at += 1) outputSlopes[at] /= share;
    for (let index = stages.length - 1; index > 0; index -= 1) {
      propagate(stages[index], layers[index - 1].output, stages[index - 1].outputSlopes);
    }
    propagate(stages[0], example.patch, patchSlopes);
    return loss;
  }

  /** One step of descent. Gives the batch's mean class loss. */
  function learn(examples, rate) {
    const loss = examples.reduce((sum, example) => sum + addSlopes(example), 0);
    step += 1;
    for (const { weights, biases } of stages) {
      descend(weights, rate, step);
      descend(biases, rate, step);
    }
    return loss / examples.length;
  }
  return { layers, learn };
}
