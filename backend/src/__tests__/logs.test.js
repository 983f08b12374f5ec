import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBackend, policy, WORKER } from './support.js';

test('a database error is logged by its code and place, without the values that it quotes', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  await api.db.schema.createIndex('one_a_moment').on('users').column('createdAt').unique().execute();
  assert.equal((await api.post('/auth/sign-up', { ...WORKER, login: 'Private Login' })).status, 500);

  const [{ err, route }] = api.logged;
  assert.match(err.code, /^(23505|SQLITE_CONSTRAINT_UNIQUE)$/);
  assert.deepEqual([route, err.frames.length > 0], ['/api/auth/sign-up', true]);
  assert.doesNotMatch(JSON.stringify(api.logged), /Private|2027-01-06T|argon2/i);
});

test('a failed share page is logged without its token, wherever the error quotes it', async (t) => {
  const api = await openBackend(t);
  const grant = await api.signUp();
  await api.sync(grant, { changes: [policy('insurance-1', 'A')] });
  const { token } = await api.succeed('/shares', { documentIds: ['insurance-1'], days: 1 }, grant);
  t.mock.method(api.services.shares, 'view', () => {
    throw Object.assign(new Error(`No ${token}\n    at ${token}:1:1`, { cause: new Error(token) }), {
      token,
    });
  });

  assert.equal((await api.app.request(`/s/${token}?again=${token}`)).status, 500);
  assert.equal(api.logged[0].route, '/s/:token');
  assert.ok(!JSON.stringify(api.logged).includes(token));
});
