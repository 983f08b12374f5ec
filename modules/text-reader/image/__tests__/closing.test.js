import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../test-pages/random.js';
import { brightestAround } from '../closing.js';

test('each pixel becomes the brightest within reach, at any size', () => {
  const random = createRandom(1);
  for (let run = 0; run < 60; run += 1) {
    const [width, height, reach] = [14, 14, 6].map((most) => random.integer(1, most));
    const data = new Uint8Array(width * height).map(() => random.integer(0, 255));
    const isNear = (a, b) =>
      Math.abs((a % width) - (b % width)) <= reach &&
      Math.abs(Math.floor(a / width) - Math.floor(b / width)) <= reach;
    const expected = data.map((_, at) => Math.max(...data.filter((_, other) => isNear(at, other))));
    assert.deepEqual(brightestAround({ width, height, data }, reach).data, expected);
  }
});
