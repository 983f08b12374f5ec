import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REFRESH_LIFETIME_MS } from '../services/sessions.js';
import { LIMITS } from '../services/throttle.js';
import { assertRefused, openBackend, WORKER } from './support.js';

const CONFIRMING = { ...WORKER, willConfirmCode: true };
const NEW_PASSWORD = 'another long password';

const standingOf = async (api, { standingToken }) =>
  (await api.succeed('/auth/standing', { standingToken })).standing;
const confirm = (api, { recoveryCode }, grant) =>
  api.post('/auth/confirm-recovery-code', { recoveryCode }, grant);

test('a new password takes the old one, ends the other sessions and keeps the code and the store’s secret', async (t) => {
  const api = await openBackend(t);
  const otherPhone = await api.signUp();
  const grant = await api.succeed('/auth/sign-in', WORKER);
  const change = (password, newPassword) => api.post('/auth/password', { password, newPassword }, grant);
  assertRefused(await change('a guess', NEW_PASSWORD), 403, 'wrongCredentials', 'password');
  assertRefused(await change(WORKER.password, 'short'), 400, 'invalidField', 'newPassword');
  const { body: changed } = await change(WORKER.password, NEW_PASSWORD);

  await api.sync(grant);
  assertRefused(await api.get('/me', otherPhone), 401, 'unauthorized');
  assertRefused(await api.post('/auth/sign-in', WORKER), 401, 'wrongCredentials');
  assert.deepEqual(
    [await standingOf(api, changed), await standingOf(api, otherPhone)],
    ['current', 'passwordChanged'],
  );
  const recovered = await api.succeed('/auth/recover', { ...WORKER, recoveryCode: otherPhone.recoveryCode });
  assert.equal(recovered.storeSecret, grant.storeSecret);
  assert.notEqual((await api.signUp({ ...WORKER, login: 'neighbour' })).storeSecret, grant.storeSecret);
});

test('a standing token opens nothing, and tells a signed-out phone of a deletion years later', async (t) => {
  const api = await openBackend(t);
  const grant = await api.succeed('/auth/refresh', await api.signUp());
  const { standingToken } = grant;
  assertRefused(await api.get('/me', { accessToken: standingToken }), 401, 'unauthorized');
  assertRefused(await api.post('/auth/refresh', { refreshToken: standingToken }), 401, 'unauthorized');
  assert.equal(await standingOf(api, { standingToken: grant.accessToken }), 'unknown');

  await api.succeed('/auth/sign-out', {}, grant);
  api.clock.time += 10 * REFRESH_LIFETIME_MS;
  assert.equal(await standingOf(api, grant), 'current');
  await api.succeed('/auth/delete-account', WORKER, await api.succeed('/auth/sign-in', WORKER));
  assert.equal(await standingOf(api, grant), 'deleted');
});

test('a repeated sign-up and each sign-in give a new code until the live one is confirmed', async (t) => {
  const api = await openBackend(t);
  const lost = await api.signUp(CONFIRMING);
  assertRefused(await api.post('/auth/sign-up', WORKER), 409, 'loginTaken', 'login');
  const repeated = await api.signUp(CONFIRMING);
  const grant = await api.succeed('/auth/sign-in', WORKER);
  assert.equal(repeated.user.id, lost.user.id);
  for (const stale of [lost, repeated])
    assertRefused(await confirm(api, stale, grant), 409, 'recoveryCodeReplaced');

  for (let count = 0; count < 2; count += 1) assert.equal((await confirm(api, grant, grant)).status, 200);
  assert.equal((await api.succeed('/auth/sign-in', WORKER)).recoveryCode, undefined);
  assertRefused(await api.post('/auth/sign-up', CONFIRMING), 409, 'loginTaken', 'login');
  await api.succeed('/auth/recover', { ...WORKER, recoveryCode: grant.recoveryCode });
});

test('a recovery whose reply was lost can be repeated with the same new password, and no other', async (t) => {
  const api = await openBackend(t);
  const { recoveryCode } = await api.signUp();
  const request = { ...CONFIRMING, recoveryCode, password: NEW_PASSWORD };
  await api.succeed('/auth/recover', request);
  assertRefused(
    await api.post('/auth/recover', { ...request, password: 'a thief’s password' }),
    401,
    'wrongCredentials',
  );

  const grant = await api.succeed('/auth/recover', request);
  assert.equal((await confirm(api, grant, grant)).status, 200);
  assertRefused(await api.post('/auth/recover', request), 401, 'wrongCredentials');
});

test('repeating a sign-up allows no more guesses than signing in', async (t) => {
  const api = await openBackend(t);
  await api.signUp(CONFIRMING);
  for (let count = 0; count < LIMITS.loginAtAddress.attempts; count += 1)
    assert.equal(
      (await api.post('/auth/sign-up', { ...CONFIRMING, password: `guess number ${count}` })).status,
      409,
    );
  for (const path of ['/auth/sign-up', '/auth/sign-in'])
    assertRefused(await api.post(path, CONFIRMING), 429, 'tooManyAttempts');
});
