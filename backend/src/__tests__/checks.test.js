import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHECK_EVERY_MS } from '../../../domain/checks/index.js';
import { FAULTS, openGateway } from './localGateway.js';
import { assertRefused, openBackend, WORKER } from './support.js';

const LISTED = {
  kind: 'controlledPersons',
  query: { birthDate: '1994-04-12', passportNumber: 'FA0000001', passportIssueDate: '2023-09-01' },
};
const DEBTS = { kind: 'debts', query: { region: '77', givenNames: 'КИРАН', birthDate: '1994-04-12' } };

async function openChecker(t, env) {
  const gateway = await openGateway(t);
  const api = await openBackend(t, { env: { REGISTERS_GATEWAY_URL: gateway.url, ...env } });
  const { user } = await api.signUp();
  const signIn = () => api.succeed('/auth/sign-in', WORKER);
  const stored = () => api.services.serverRecords.read(user.id).list('checkResult');
  return {
    api,
    gateway,
    signIn,
    stored,
    check: async (request) => api.post('/checks', request, await signIn()),
  };
}

test('one check of a kind in ten minutes, however many ask at once', async (t) => {
  const { api, gateway, signIn, check } = await openChecker(t);
  const grant = await signIn();
  const replies = await Promise.all(Array.from({ length: 5 }, () => api.post('/checks', LISTED, grant)));
  const [{ body }, ...others] = replies.filter(({ status }) => status === 200);
  assert.deepEqual(
    [body.outcome, body.source, body.checkedAt, others],
    ['clear', 'МВД России', '2027-01-06T09:00:00.000Z', []],
  );
  assert.deepEqual(
    gateway.requests.map((request) => request.body),
    [LISTED],
  );

  api.clock.time += CHECK_EVERY_MS - 61_000;
  const early = await check(LISTED);
  assertRefused(early, 429, 'checkTooSoon');
  assert.equal(early.body.error.retryAfterSeconds, 61);
  assert.equal((await check(DEBTS)).status, 200);
  api.clock.time += 61_000;
  assert.equal((await check(LISTED)).status, 200);
});

test('acceptance 10: a register that times out gives an error', async (t) => {
  const { gateway, check, stored } = await openChecker(t, { GATEWAY_TIMEOUT_MS: '100' });
  gateway.fault = FAULTS.slow;
  assert.equal((await check(LISTED)).body.outcome, 'error');
  assert.deepEqual(
    (await stored()).map(({ outcome }) => outcome),
    ['error'],
  );
});

test('an earlier "clear" never answers for a strange reply, and five results of a kind are kept', async (t) => {
  const { api, gateway, check, stored } = await openChecker(t);
  for (let turn = 0; turn < 6; turn += 1) {
    await check(LISTED);
    api.clock.time += CHECK_EVERY_MS;
  }
  gateway.fault = FAULTS.page;
  assert.equal((await check(LISTED)).body.outcome, 'error');
  assert.equal((await stored()).length, 5);
});

test('bad news outlasts any number of answers that say nothing, until a "clear"', async (t) => {
  const { api, gateway, check, stored } = await openChecker(t);
  async function keepsFoundAfter(...outcomes) {
    for (const outcome of outcomes) {
      gateway.override = { outcome };
      await check(LISTED);
      api.clock.time += CHECK_EVERY_MS;
    }
    return (await stored()).some(({ outcome }) => outcome === 'found');
  }
  assert.equal(await keepsFoundAfter('found', 'notFound', ...Array(5).fill('strange')), true);
  assert.equal(await keepsFoundAfter('clear', 'clear'), false);
});

test('a query with a gap or a stray value is refused, and costs no turn', async (t) => {
  const { api, gateway, check } = await openChecker(t);
  const withQuery = (more) => check({ ...LISTED, query: { ...LISTED.query, ...more } });
  assertRefused(await withQuery({ passportNumber: ' ' }), 400, 'invalidField', 'query.passportNumber');
  assertRefused(await withQuery({ birthDate: '1994-02-30' }), 400, 'invalidField', 'query.birthDate');
  assertRefused(await withQuery({ birthDate: 5 }), 400, 'invalidField', 'query.birthDate');
  assertRefused(await withQuery({ note: 'x' }), 400, 'invalidField', 'query');
  assertRefused(await check({ kind: 'constructor', query: {} }), 400, 'invalidField', 'kind');
  assertRefused(await api.post('/checks', LISTED), 401, 'unauthorized');
  assert.deepEqual(gateway.requests, []);
  assert.equal((await check(LISTED)).status, 200);
});
