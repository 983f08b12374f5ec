import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REFRESH_LIFETIME_MS } from '../services/sessions.js';
import { assertRefused, openBackend, policy, WORKER } from './support.js';

const refusalOf = async (api, grant) => (await api.post('/auth/refresh', grant)).body.error;

test('another phone is told of the deletion, however late, and its sync brings nothing back', async (t) => {
  const api = await openBackend(t);
  const otherPhone = await api.signUp();
  await api.succeed('/auth/delete-account', WORKER, await api.succeed('/auth/sign-in', WORKER));
  const namesake = await api.signUp();

  assertRefused(
    await api.post('/sync', { changes: [policy('insurance-1', 'Old')] }, otherPhone),
    401,
    'unauthorized',
  );
  assert.deepEqual((await api.sync(namesake)).changes, []);
  api.clock.time += 2 * REFRESH_LIFETIME_MS;
  assert.deepEqual(await refusalOf(api, otherPhone), { code: 'unauthorized', accountDeleted: true });
});

test('an ended session, or a token from elsewhere, is not called a deletion', async (t) => {
  const env = { TOKEN_SECRET: 'one secret for two separate installations' };
  const [api, elsewhere] = [await openBackend(t, { env }), await openBackend(t, { env })];
  const grant = await api.signUp();
  await api.succeed('/auth/sign-out', {}, grant);
  for (const refused of [grant, await elsewhere.signUp()])
    assert.deepEqual(await refusalOf(api, refused), { code: 'unauthorized' });
});

test('an account lost when the database goes back in time under a running server is not called deleted', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  const counts = await api.db.selectFrom('grantCounts').selectAll().executeTakeFirst();
  const lost = await api.signUp({ ...WORKER, login: 'newcomer' });
  await api.db.deleteFrom('users').where('id', '=', lost.user.id).execute();
  await api.db.updateTable('grantCounts').set(counts).execute();

  await api.succeed('/auth/sign-in', WORKER);
  assert.deepEqual(await refusalOf(api, lost), { code: 'unauthorized' });
});
