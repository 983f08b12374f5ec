import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { defaultReference } from '../../../domain/reference/index.js';
import { LIMITS } from '../services/throttle.js';
import { ON_POSTGRES } from './storage.js';
import { assertRefused, openTwoServers, photoOf, policy, WORKER } from './support.js';

/** The statuses of `count` requests, sent at once to the two servers in turn. */
async function inTurn(servers, count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % 2])));
  return replies.map(({ status }) => status).sort();
}

test('a session, a sign-out and new reference tables reach the other server at once', async (t) => {
  const [first, second] = await openTwoServers(t);
  const grant = await first.signUp();
  const position = await second.sync(grant);
  const tables = structuredClone(defaultReference);
  tables.regions[0].monthlyKopecks[2031] = 1_234_500;
  await first.services.reference.publish(tables);
  assert.equal((await second.sync(grant, position)).referenceVersion, 1001);
  await first.succeed('/auth/sign-out', {}, grant);
  assertRefused(await second.get('/me', grant), 401, 'unauthorized');
});

test('two servers allow no more wrong passwords than one', async (t) => {
  const servers = await openTwoServers(t);
  const { attempts } = LIMITS.loginAtAddress;
  const statuses = await inTurn(servers, attempts + 2, (server) => server.post('/auth/sign-in', WORKER));
  assert.deepEqual(statuses, [...Array(attempts).fill(401), 429, 429]);
});

test('two servers share an account’s image quota', async (t) => {
  const servers = await openTwoServers(t, { env: { IMAGE_QUOTA_MB: '1' } });
  const grant = await servers[0].signUp();
  const photo = Buffer.concat([await photoOf(), Buffer.alloc(400_000)]);
  const statuses = await inTurn(servers, 4, (server) => server.upload(grant, randomUUID(), photo));
  assert.deepEqual(statuses, [200, 200, 413, 413]);
});

test('two servers share the limit on requests, which is an account’s own at a shared address', async (t) => {
  const servers = await openTwoServers(t, { env: { REQUESTS_PER_MINUTE: '6' } });
  const [first] = servers;
  const [busy, neighbour] = [await first.signUp(), await first.signUp({ ...WORKER, login: 'neighbour' })];
  assert.deepEqual(await inTurn(servers, 7, (server) => server.get('/me', busy)), [
    ...Array(6).fill(200),
    429,
  ]);
  assert.deepEqual(await inTurn(servers, 5, (server) => server.get('/reference')), [
    ...Array(4).fill(200),
    429,
  ]);

  const refused = await first.post('/sync', { changes: [] }, busy);
  assert.deepEqual([refused.body.error.code, refused.headers.get('Retry-After')], ['tooManyAttempts', '60']);
  await first.sync(neighbour);
  first.clock.time += 60_000;
  await first.sync(busy);
});

test('a device that pulls while both servers take pushes misses none', async (t) => {
  const servers = await openTwoServers(t);
  const grant = await servers[0].signUp();
  const pulled = new Set();
  let position = {};
  async function pull(server) {
    const { changes, cursor, epoch } = await server.sync(grant, position);
    changes.forEach(({ id }) => pulled.add(id));
    position = { cursor, epoch };
  }

  const pushes = inTurn(servers, 40, (server) =>
    server.post('/sync', { changes: [policy(randomUUID(), 'A')] }, grant),
  );
  for (let turn = 0; turn < 40; turn += 1) await pull(servers[turn % 2]);
  assert.deepEqual(await pushes, Array(40).fill(200));
  await pull(servers[0]);
  assert.equal(pulled.size, 40);
});

test('a change that commits late is not overtaken by one that began after it', ON_POSTGRES, async (t) => {
  const [slow, fast] = await openTwoServers(t);
  const grant = await slow.signUp();
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let laterPush, meanwhile;

  await slow.services.serverRecords.change(grant.user.id, async ({ save }) => {
    await save('checkResult', 'late', {});
    laterPush = fast.sync(grant, { changes: [policy('later', 'A')] });
    while ((await waiting.execute(fast.db)).rows.length === 0) await setTimeout(10);
    meanwhile = await slow.sync(grant);
  });
  await laterPush;
  const { changes } = await fast.sync(grant, meanwhile);
  assert.deepEqual([meanwhile.changes, changes.map(({ id }) => id)], [[], ['late', 'later']]);
});

test('a server outlives the loss of its database connections', ON_POSTGRES, async (t) => {
  const [api, other] = await openTwoServers(t);
  const grant = await api.signUp();
  const cutOff = api.services.serverRecords.change(grant.user.id, async ({ save }) => {
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`.execute(
      other.db,
    );
    await save('checkResult', 'never', {});
  });
  await assert.rejects(cutOff);
  assert.deepEqual((await api.sync(grant)).changes, []);
});
