import { levelFor } from '../image/pyramid.js';
import { lengthOf, plus, scaled } from '../image/vectors.js';
import {
  CLASS_COUNT,
  FLAGS,
  MEASURES,
  MEASURE_GAIN,
  NONE,
  classChances,
  runNetwork,
  sigmoid,
} from './network.js';
import { unpackLayers } from './packing.js';
import { cutPatch } from './patch.js';
import packedNetworks from './weights.js';

// Two networks were trained apart. The first follows the rows; the second gives another opinion.
const networks = packedNetworks.map((packed) => unpackLayers(packed));
export const [FIRST, SECOND] = networks;

// Characters are cut from the level where they are 9 to 18 pixels apart, as in training.
const LEAST_PITCH = 9;

export const levelOf = (pyramid, frame) => levelFor(pyramid, lengthOf(frame.across), LEAST_PITCH);

/**
 * One network's sight of one frame: the `chances` of each class, `presence` (the chance that a character
 * is there), the `corrected` frame that would fit it, and the network's measures and flags by name.
 */
export function look(pyramid, frame, network = FIRST) {
  const { grey, scale } = levelOf(pyramid, frame);
  const { across, down } = frame;
  const patch = cutPatch(grey, {
    ...scaled(frame, scale),
    across: scaled(across, scale),
    down: scaled(down, scale),
  });
  const output = runNetwork(network, patch);

  const chances = classChances(output);
  const sight = { frame, chances, presence: 1 - chances[NONE] };
  MEASURES.forEach((name, index) => (sight[name] = output[CLASS_COUNT + index] / MEASURE_GAIN));
  FLAGS.forEach((name, index) => (sight[name] = sigmoid(output[CLASS_COUNT + MEASURES.length + index])));

  const upright = plus(down, across, (sight.slant * lengthOf(down)) / lengthOf(across));
  sight.corrected = {
    ...plus(plus(frame, across, sight.shiftAcross), down, sight.shiftDown),
    across,
    down: scaled(upright, Math.exp(sight.stretch)),
  };
  return sight;
}

export function isInside(pyramid, { x, y }) {
  const { width, height } = pyramid[0];
  return x >= 0 && y >= 0 && x <= width && y <= height;
}
