import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../services/throttle.js';
import { assertRefused, openBackend, WORKER } from './support.js';

const WRONG = { ...WORKER, password: 'not the password' };
const from = ({ standingToken }, request) => ({ ...request, standingToken });

/** How many times `send` is answered before the first 429. */
async function triesAllowed(send) {
  let count = 0;
  while (count < 100 && (await send()).status !== 429) count += 1;
  return count;
}

test('a stranger’s wrong passwords stop neither the signed-in owner nor a phone that signed in before', async (t) => {
  const api = await openBackend(t);
  const grant = await api.signUp();
  await triesAllowed(() => api.post('/auth/sign-in', WRONG));
  assertRefused(await api.post('/auth/sign-in', WORKER), 429, 'tooManyAttempts');

  await api.succeed('/auth/sign-out-others', WORKER, grant);
  await api.succeed('/auth/sign-out', {}, grant);
  await api.succeed('/auth/sign-in', from(grant, WORKER));
});

test('a stolen phone has few guesses, and uses up none of the owner’s', async (t) => {
  const api = await openBackend(t);
  const stolen = await api.signUp();
  const grant = await api.succeed('/auth/sign-in', WORKER);
  assert.equal(
    await triesAllowed(() => api.post('/auth/delete-account', WRONG, stolen)),
    LIMITS.loginInSession.attempts,
  );
  assert.equal(
    await triesAllowed(() => api.post('/auth/sign-in', from(stolen, WRONG))),
    LIMITS.loginOnPhone.attempts,
  );

  await api.succeed('/auth/sign-out-others', WORKER, grant);
  await api.succeed('/auth/sign-in', from(grant, WORKER));
});

test('another account’s standing token buys no more guesses', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  const neighbour = await api.signUp({ ...WORKER, login: 'neighbour' });
  await triesAllowed(() => api.post('/auth/sign-in', WRONG));
  assertRefused(await api.post('/auth/sign-in', from(neighbour, WORKER)), 429, 'tooManyAttempts');
});

test('at a flooded address, workers refresh, and a phone that signed in before can again', async (t) => {
  const api = await openBackend(t, { env: { REQUESTS_PER_MINUTE: '30', PROXY_COUNT: '1' } });
  const post = (path, body) => api.post(path, body, null, { 'X-Forwarded-For': 'hostel' });
  const grant = await api.signUp();
  await api.services.throttle.spend({ address: 'hostel' }, LIMITS.address.attempts);
  assert.equal(await triesAllowed(() => post('/auth/refresh', { refreshToken: 'junk' })), 30);

  assertRefused(await post('/auth/sign-in', from({ standingToken: 'junk' }, WORKER)), 429, 'tooManyAttempts');
  for (const [path, body] of [
    ['/auth/refresh', { refreshToken: grant.refreshToken }],
    ['/auth/sign-in', from(grant, WORKER)],
    ['/auth/recover', from(grant, { ...WORKER, recoveryCode: grant.recoveryCode })],
  ])
    assert.equal((await post(path, body)).status, 200, path);
});
