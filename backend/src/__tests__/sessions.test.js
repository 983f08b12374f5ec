import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCESS_LIFETIME_MS, REFRESH_LIFETIME_MS } from '../services/sessions.js';
import { temporaryStorage } from './storage.js';
import { assertRefused, openBackend, WORKER } from './support.js';

async function signedUp(t) {
  const api = await openBackend(t);
  return {
    ...api,
    grant: await api.signUp(),
    refresh: (grant) => api.succeed('/auth/refresh', grant),
    works: async (grant) => (await api.get('/me', grant)).status === 200,
    assertSpent: async (grant) => assertRefused(await api.post('/auth/refresh', grant), 401, 'unauthorized'),
  };
}

test('only this server’s access token opens /api/me', async (t) => {
  const { get, grant, assertSpent } = await signedUp(t);
  const elsewhere = await signedUp(t);
  const [header, , signature] = grant.accessToken.split('.');
  const altered = [header, elsewhere.grant.accessToken.split('.')[1], signature].join('.');
  const unsigned = grant.accessToken.replace(signature, '');
  for (const token of [
    null,
    { accessToken: altered },
    { accessToken: unsigned },
    { accessToken: 'text' },
    { accessToken: grant.refreshToken },
    elsewhere.grant,
  ]) {
    assertRefused(await get('/me', token), 401, 'unauthorized');
  }
  await assertSpent({ refreshToken: grant.accessToken });
});

test('a secret that an earlier release stored plain still opens its tokens, and is sealed', async (t) => {
  const [env, secret] = [await temporaryStorage(t), 'the secret that signed the earlier tokens'];
  const earlier = await openBackend(t, { env: { ...env, TOKEN_SECRET: secret } });
  const grant = await earlier.signUp();
  await earlier.db.insertInto('secrets').values({ name: 'tokens', value: secret }).execute();

  const { db, get } = await openBackend(t, { env });
  assert.equal((await get('/me', grant)).status, 200);
  assert.ok(!JSON.stringify(await db.selectFrom('secrets').selectAll().execute()).includes(secret));
});

test('an expired access token is renewed, and a session left unused ends', async (t) => {
  const { grant, clock, refresh, works, assertSpent } = await signedUp(t);
  clock.time += ACCESS_LIFETIME_MS;
  assert.equal(await works(grant), false);
  const renewed = await refresh(grant);
  assert.equal(await works(renewed), true);
  clock.time += REFRESH_LIFETIME_MS;
  await assertSpent(renewed);
});

test('a refresh whose reply was lost can be repeated, even days later', async (t) => {
  const { grant, clock, refresh, works } = await signedUp(t);
  await refresh(grant);
  await refresh(grant);
  clock.time += 3 * 86_400_000;
  assert.equal(await works(await refresh(await refresh(grant))), true);
});

test('a refresh token is spent once its successor is used, and a late request ends nothing', async (t) => {
  const { grant, refresh, works, assertSpent } = await signedUp(t);
  const renewed = await refresh(grant);
  assert.notEqual(renewed.refreshToken, grant.refreshToken);
  assert.equal(await works(renewed), true);
  await assertSpent(grant);
  assert.equal(await works(await refresh(renewed)), true);
});

test('an older refresh token is a copy, and ends the session', async (t) => {
  const { grant, refresh, works, assertSpent } = await signedUp(t);
  const latest = await refresh(await refresh(grant));
  assert.equal(await works(latest), true);
  await assertSpent(grant);
  assert.equal(await works(latest), false);
});

test('sign-out ends that device’s session at once, and no other', async (t) => {
  const { grant, succeed, works, assertSpent } = await signedUp(t);
  const otherPhone = await succeed('/auth/sign-in', WORKER);
  await succeed('/auth/sign-out', undefined, grant);
  await assertSpent(grant);
  assert.deepEqual([await works(grant), await works(otherPhone)], [false, true]);
});
