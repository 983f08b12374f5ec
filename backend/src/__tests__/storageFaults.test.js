import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ON_POSTGRES, onServer, temporaryFolder, temporaryStorage } from './storage.js';
import { assertRefused, openBackend, photoOf, policy } from './support.js';

const MINUTE_MS = 60_000;

async function openWithShare(t, env) {
  const api = await openBackend(t, { env });
  const grant = await api.signUp();
  await api.sync(grant, { changes: [policy('insurance-1', 'Sample insurer')] });
  const { token } = await api.succeed('/shares', { documentIds: ['insurance-1'], days: 1 }, grant);
  assert.equal((await api.get('/ready')).status, 200);
  api.clock.time += MINUTE_MS;
  return { ...api, grant, openShare: () => api.app.request(`/s/${token}`) };
}

test('a write to a full database is refused with 503, and the server is not ready until there is room', async (t) => {
  const { db, get, upload, grant, clock } = await openWithShare(t, { DATA_DIR: temporaryFolder(t) });
  const send = async () => upload(grant, randomUUID(), await photoOf(200));
  await sql`pragma max_page_count = 1`.execute(db);
  const refused = await send();
  assertRefused(refused, 503, 'storageFull');
  assert.equal(refused.headers.get('Retry-After'), '30');
  assertRefused(await get('/ready'), 503, 'storageFull');
  assert.equal((await get('/health')).status, 200);

  await sql`pragma max_page_count = 100000`.execute(db);
  clock.time += MINUTE_MS;
  assert.deepEqual([(await send()).status, (await get('/ready')).status], [200, 200]);
});

test('when no write fits on the disk, links still open and phones still pull', async (t) => {
  const env = { DATA_DIR: temporaryFolder(t), REQUESTS_PER_MINUTE: '30' };
  const { db, get, sync, grant, openShare } = await openWithShare(t, env);
  await db.getExecutor().provideConnection(async (connection) => {
    const execute = connection.executeQuery.bind(connection);
    const full = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    connection.executeQuery = (query) =>
      /^(insert|update)/.test(query.sql) ? Promise.reject(full) : execute(query);
  });

  assertRefused(await get('/ready'), 503, 'storageFull');
  assert.match(await (await openShare()).text(), /Sample insurer/);
  assert.equal((await sync(grant)).changes.length, 2);
});

test('a database file that is overwritten gives 503, and its links ask the visitor to come back', async (t) => {
  const DATA_DIR = temporaryFolder(t);
  const { db, get, post, grant, openShare } = await openWithShare(t, { DATA_DIR });
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  const file = join(DATA_DIR, 'server.sqlite');
  writeFileSync(file, readFileSync(file).fill('?'));
  assertRefused(await get('/ready'), 503, 'storageDamaged');

  await sql`pragma shrink_memory`.execute(db);
  assertRefused(await post('/sync', { changes: [] }, grant), 503, 'storageDamaged');
  const page = await openShare();
  assert.equal(page.status, 503);
  assert.match(await page.text(), /Open the same link/);
});

test('while PostgreSQL cannot be reached, requests and readiness give 503', ON_POSTGRES, async (t) => {
  const env = await temporaryStorage(t);
  const { get, grant, clock } = await openWithShare(t, env);
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  await onServer(`alter database ${name} allow_connections false`);
  await onServer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
  for (const path of ['/me', '/ready']) assertRefused(await get(path, grant), 503, 'storageUnavailable');

  await onServer(`alter database ${name} allow_connections true`);
  clock.time += MINUTE_MS;
  for (const path of ['/me', '/ready']) assert.equal((await get(path, grant)).status, 200);
});

test('a log on a full disk does not end the process', { skip: !existsSync('/dev/full') }, () => {
  const script = `import('${new URL('../log.js', import.meta.url)}').then(({ createLog }) => {
    const log = createLog();
    for (const line of ['One', 'Two']) log.error(line);
    setImmediate(() => console.log('Alive'));
  })`;
  const stdio = ['ignore', 'pipe', openSync('/dev/full', 'w')];
  assert.equal(String(spawnSync(process.execPath, ['-e', script], { stdio }).stdout), 'Alive\n');
});
