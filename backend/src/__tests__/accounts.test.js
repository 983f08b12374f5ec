import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '../services/throttle.js';
import { assertRefused, openBackend, policy, temporaryFolder, WORKER } from './support.js';

const WRONG = { ...WORKER, password: 'not the password' };
const statuses = (replies) => replies.map(({ status }) => status).sort();
const times = (count, action) => Promise.all(Array.from({ length: count }, (_, index) => action(index)));

test('a worker signs up, then signs in with the login in any case or spacing', async (t) => {
  const api = await openBackend(t);
  const first = await api.signUp();
  const second = await api.succeed('/auth/sign-in', { ...WORKER, login: ' jasurMISOLOV ' });

  assert.match(first.recoveryCode, /^(\w{4}-){3}\w{4}$/);
  assert.equal(second.recoveryCode, undefined);
  assert.deepEqual((await api.get('/me', second)).body, {
    ...first.user,
    createdAt: '2027-01-06T09:00:00.000Z',
  });
});

test('only Argon2id hashes of the password and the recovery code are stored', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  const row = await api.db.selectFrom('users').selectAll().executeTakeFirst();
  assert.match(row.passwordHash, /^\$argon2id\$/);
  assert.match(row.recoveryHash, /^\$argon2id\$/);
});

test('of two sign-ups with one phone number, one wins', async (t) => {
  const api = await openBackend(t);
  const logins = ['+7 (900) 123-45-67', '89001234567'];
  const replies = await times(2, (index) => api.post('/auth/sign-up', { ...WORKER, login: logins[index] }));
  assert.deepEqual(statuses(replies), [200, 409]);
  assertRefused(
    replies.find(({ status }) => status === 409),
    409,
    'loginTaken',
    'login',
  );
});

test('an unknown login and a wrong password get the same answer', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  assertRefused(await api.post('/auth/sign-in', WRONG), 401, 'wrongCredentials');
  assertRefused(await api.post('/auth/sign-in', { ...WORKER, login: 'nobody' }), 401, 'wrongCredentials');
});

test('a bad request names its field and creates nothing', async (t) => {
  const api = await openBackend(t);
  const cases = [
    [{ ...WORKER, password: 'short' }, 400, 'invalidField', 'password'],
    [{ ...WORKER, password: 12345678 }, 400, 'invalidField', 'password'],
    [{ ...WORKER, login: '   ' }, 400, 'invalidField', 'login'],
    [{ ...WORKER, login: ['a'] }, 400, 'invalidField', 'login'],
    [{ password: WORKER.password }, 400, 'invalidField', 'login'],
    [null, 400, 'invalidField', 'body'],
    [[], 400, 'invalidField', 'body'],
    ['{"login":', 400, 'invalidJson', 'body'],
    [undefined, 400, 'invalidJson', 'body'],
    [{ ...WORKER, extra: JSON.parse(`${'['.repeat(16)}${']'.repeat(16)}`) }, 400, 'invalidField', 'body'],
    [{ ...WORKER, login: 'x'.repeat(9000) }, 413, 'tooLarge', 'body'],
  ];
  for (const [body, ...refusal] of cases) assertRefused(await api.post('/auth/sign-up', body), ...refusal);
  assert.deepEqual(await api.db.selectFrom('users').selectAll().execute(), []);
});

test('recovery sets a new password and code, ends other sessions and keeps the records', async (t) => {
  const api = await openBackend(t);
  const lostPhone = await api.signUp();
  await api.sync(lostPhone, { changes: [policy('insurance-1', 'Kept')] });
  const recoveryCode = lostPhone.recoveryCode.toLowerCase().replaceAll('-', ' ');
  const request = { login: WORKER.login, recoveryCode, password: 'another password' };

  assertRefused(
    await api.post('/auth/recover', { ...request, recoveryCode: 'AAAA' }),
    401,
    'wrongCredentials',
  );
  const recovered = await api.succeed('/auth/recover', request);

  assertRefused(await api.get('/me', lostPhone), 401, 'unauthorized');
  assertRefused(await api.post('/auth/sign-in', WORKER), 401, 'wrongCredentials');
  assertRefused(await api.post('/auth/recover', request), 401, 'wrongCredentials');
  assert.equal((await api.sync(recovered)).changes.length, 1);
  await api.succeed('/auth/sign-in', request);
  await api.succeed('/auth/recover', { ...request, recoveryCode: recovered.recoveryCode });
});

test('a recovery code sent twice at once works once', async (t) => {
  const api = await openBackend(t);
  const { recoveryCode } = await api.signUp();
  const replies = await times(2, () => api.post('/auth/recover', { ...WORKER, recoveryCode }));
  assert.deepEqual(statuses(replies), [200, 401]);
});

test('wrong passwords are throttled, parallel ones too, until the window ends', async (t) => {
  const api = await openBackend(t);
  const { recoveryCode } = await api.signUp();
  const { attempts, windowMs } = LIMITS.loginAtAddress;
  const replies = await times(attempts + 2, () => api.post('/auth/sign-in', WRONG));
  assert.deepEqual(statuses(replies), [...Array(attempts).fill(401), 429, 429]);

  const blocked = await api.post('/auth/sign-in', WORKER);
  assert.deepEqual(blocked.body.error, { code: 'tooManyAttempts', retryAfterSeconds: windowMs / 1000 });
  assert.equal(blocked.headers.get('Retry-After'), String(windowMs / 1000));
  // Whoever has forgotten the password gets here, and must still be able to use the code.
  await api.succeed('/auth/recover', { ...WORKER, recoveryCode });

  api.clock.time += windowMs;
  await api.succeed('/auth/sign-in', WORKER);
});

test('right passwords spend no attempts', async (t) => {
  const api = await openBackend(t);
  await api.signUp();
  for (let count = 0; count <= LIMITS.loginAtAddress.attempts; count++)
    await api.succeed('/auth/sign-in', WORKER);
});

for (const [proxyCount, status] of [
  ['0', 429],
  ['1', 200],
]) {
  test(`with PROXY_COUNT=${proxyCount}, the owner at another forwarded address gets ${status}`, async (t) => {
    const api = await openBackend(t, { env: { PROXY_COUNT: proxyCount } });
    await api.signUp();
    const signIn = (body, forwarded) =>
      api.post('/auth/sign-in', body, null, { 'X-Forwarded-For': forwarded });
    await times(LIMITS.loginAtAddress.attempts, (index) => signIn(WRONG, `claimed-${index}, hostel`));
    assert.equal((await signIn(WORKER, 'claimed-again, hostel')).status, 429);
    assert.equal((await signIn(WORKER, 'home')).status, status);
  });
}

test('deletion needs the password, acts at once and leaves no trace in the files', async (t) => {
  const folder = temporaryFolder(t);
  const api = await openBackend(t, { env: { DATA_DIR: folder } });
  const onDisk = (text) =>
    readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(text));
  const grant = await api.signUp();
  const otherPhone = await api.succeed('/auth/sign-in', WORKER);
  const neighbour = await api.signUp({ ...WORKER, login: 'neighbour' });
  await api.sync(grant, { changes: [policy('insurance-1', 'Private insurer')] });
  await api.sync(neighbour, { changes: [policy('insurance-1', 'Neighbour insurer')] });

  assertRefused(await api.post('/auth/delete-account', WRONG, grant), 403, 'wrongCredentials', 'password');
  const { body: sealed } = await api.db
    .selectFrom('records')
    .select('body')
    .where('userId', '=', grant.user.id)
    .executeTakeFirst();
  assert.ok(onDisk(sealed));
  await api.succeed('/auth/delete-account', WORKER, grant);

  assertRefused(await api.get('/me', otherPhone), 401, 'unauthorized');
  assertRefused(await api.post('/auth/refresh', otherPhone), 401, 'unauthorized');
  assert.deepEqual([onDisk(sealed), onDisk(WORKER.login)], [false, false]);
  assert.equal((await api.sync(neighbour)).changes.length, 1);
  assert.deepEqual((await api.sync(await api.signUp())).changes, []);
});

test('a new recovery code takes the password, and retires the old code', async (t) => {
  const api = await openBackend(t);
  const grant = await api.signUp();
  assertRefused(await api.post('/auth/recovery-code', WRONG, grant), 403, 'wrongCredentials', 'password');
  const { recoveryCode } = await api.succeed('/auth/recovery-code', WORKER, grant);

  const withOld = { ...WORKER, recoveryCode: grant.recoveryCode };
  assertRefused(await api.post('/auth/recover', withOld), 401, 'wrongCredentials');
  const { user } = await api.succeed('/auth/recover', { ...WORKER, recoveryCode });
  assert.equal(user.id, grant.user.id);
});

test('signing other phones out takes the password, and spares this one and other accounts', async (t) => {
  const api = await openBackend(t);
  const stolen = await api.signUp();
  const neighbour = await api.signUp({ ...WORKER, login: 'Another Worker' });
  const grant = await api.succeed('/auth/sign-in', WORKER);
  assertRefused(await api.post('/auth/sign-out-others', WRONG, stolen), 403, 'wrongCredentials', 'password');
  const { cursor, epoch } = await api.sync(stolen);

  await api.succeed('/auth/sign-out-others', WORKER, grant);
  const syncOf = (phone) => api.post('/sync', { cursor, epoch, changes: [] }, phone);
  assertRefused(await syncOf(stolen), 401, 'unauthorized');
  assertRefused(await api.post('/auth/refresh', { refreshToken: stolen.refreshToken }), 401, 'unauthorized');
  for (const phone of [grant, neighbour]) assert.equal((await syncOf(phone)).status, 200);
});
