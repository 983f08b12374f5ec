import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPacing } from '../services/pacing.js';

test('an account that has used up its burst lets others go first, even after a failure', async (t) => {
  t.mock.method(performance, 'eventLoopUtilization', () => ({ active: 310 }));
  t.mock.method(performance, 'now', () => 1);
  const pacing = createPacing();
  await assert.rejects(pacing.run('heavy', () => Promise.reject(new Error('Refused'))));

  const order = [];
  await Promise.all(['heavy', 'light'].map((name) => pacing.run(name, () => order.push(name))));
  assert.deepEqual(order, ['light', 'heavy']);
});
