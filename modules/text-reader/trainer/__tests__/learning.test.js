import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classChances, runNetwork } from '../../mrz/network.js';
import { packLayers, unpackLayers } from '../../mrz/packing.js';
import { PATCH_HEIGHT, PATCH_WIDTH } from '../../mrz/patch.js';
import { createLearner } from '../learning.js';
import { createTrainingRandom } from '../random.js';

function train(seed) {
  const random = createTrainingRandom(seed);
  const examples = [0, 1, 2, 3].map((label) => ({
    patch: Float32Array.from({ length: PATCH_WIDTH * PATCH_HEIGHT }, () => random.bell(1)),
    label,
    measures: {},
    flags: {},
  }));
  const { layers, learn } = createLearner(random);
  for (let step = 0; step < 40; step += 1) learn(examples, 0.001);
  return { examples, packed: packLayers(layers) };
}

test('the network learns its examples, and still knows them once packed', () => {
  const { examples, packed } = train(1);
  const layers = unpackLayers(packed);
  for (const { patch, label } of examples) assert.ok(classChances(runNetwork(layers, patch))[label] > 0.9);
});

test('a seed decides the weights', () => {
  assert.deepEqual(train(1).packed, train(1).packed);
  assert.notDeepEqual(train(1).packed, train(2).packed);
});
