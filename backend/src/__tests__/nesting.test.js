import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBackend, policy } from './support.js';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test('a sync of deeply nested arrays is refused as a whole', async (t) => {
  const api = await openBackend(t);
  const { status, body } = await api.post(
    '/sync',
    `{"changes":[${Array(100).fill(nested(2000))}]}`,
    await api.signUp(),
  );
  assert.deepEqual([status, body.error], [400, { code: 'invalidField', field: 'body', reason: 'tooDeep' }]);
});

test('a record that is a little too deep is rejected alone, and brackets in text are not nesting', async (t) => {
  const api = await openBackend(t);
  const noting = (id, note) => ({ ...policy(id), body: { ...policy(id, '\\').body, note } });
  const changes = [noting('deep', JSON.parse(nested(20))), noting('text', `"${'[{'.repeat(50)}\\`)];
  const { rejected } = await api.sync(await api.signUp(), { changes });
  assert.deepEqual(rejected, [{ kind: 'document', id: 'deep', field: 'body', code: 'tooLarge' }]);
});
