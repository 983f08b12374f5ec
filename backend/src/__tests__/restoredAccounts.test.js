import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { backUp, restore } from '../admin/backup.js';
import { readConfig } from '../config.js';
import { temporaryFolder, temporaryStorage } from './storage.js';
import { admin, assertRefused, openBackend, policy, WORKER } from './support.js';

const DATA_KEY = 'ab'.repeat(32);
const LEAVER = { ...WORKER, login: 'leaver' };

const emptyStorage = async (t) => ({ ...(await temporaryStorage(t)), DATA_KEY });

async function backupOf(t, { db, services }) {
  const file = join(temporaryFolder(t), 'backup.sqlite');
  await backUp({ db, ...services }, file);
  return file;
}

async function restored(t, env, file) {
  await restore(readConfig(env), file, { mayReplace: true });
  return openBackend(t, { env });
}

async function assertShutOut(api, grant, details) {
  assertRefused(await api.post('/sync', { changes: [] }, grant), 401, 'unauthorized');
  assert.deepEqual((await api.post('/auth/refresh', grant)).body.error, { code: 'unauthorized', ...details });
}

test('ended sessions, old passwords, spent codes and deleted accounts stay gone, restore after restore', async (t) => {
  const env = await emptyStorage(t);
  let api = await openBackend(t, { env });
  const [stolen, leaver] = [await api.signUp(), await api.signUp(LEAVER)];
  for (const grant of [stolen, leaver]) await api.sync(grant, { changes: [policy('insurance-1', 'A')] });
  const file = await backupOf(t, api);
  const recovery = { ...WORKER, recoveryCode: stolen.recoveryCode, password: 'another long password' };
  const owner = await api.succeed('/auth/recover', recovery);
  await api.succeed('/auth/delete-account', LEAVER, leaver);
  const namesake = await api.signUp(LEAVER);

  for (let count = 0; count < 2; count += 1) {
    await api.db.destroy();
    api = await restored(t, env, file);
    await assertShutOut(api, stolen);
    await assertShutOut(api, leaver, { accountDeleted: true });
    assertRefused(await api.post('/auth/sign-in', WORKER), 401, 'wrongCredentials');
    assertRefused(await api.post('/auth/recover', recovery), 401, 'wrongCredentials');
    assert.equal((await api.sync(owner)).changes.length, 1);
    assert.deepEqual((await api.sync(namesake)).changes, []);
    assert.equal((await api.db.selectFrom('records').select('id').execute()).length, 1);
    await api.succeed('/auth/sign-in', recovery);
  }
});

test('a database that is fresh, or older than the backup, deletes no account, and all sessions end', async (t) => {
  const api = await openBackend(t, { env: await emptyStorage(t) });
  const older = await backupOf(t, api);
  const grant = await api.signUp();
  const newer = await backupOf(t, api);
  const lost = await api.signUp(LEAVER);

  for (const start of [(env) => openBackend(t, { env }), (env) => restored(t, env, older)]) {
    const env = await emptyStorage(t);
    const interim = await start(env);
    await interim.signUp({ ...WORKER, login: 'newcomer' });
    await interim.db.destroy();
    const after = await restored(t, env, newer);
    for (const phone of [grant, lost]) await assertShutOut(after, phone);
    await after.succeed('/auth/sign-in', WORKER);
  }
});

test('a damaged database is set aside, and its sessions are kept only if they can be read', async (t) => {
  for (const table of ['records', 'sessions', null]) {
    const env = { DATA_DIR: temporaryFolder(t) };
    const api = await openBackend(t, { env });
    const grant = await api.signUp();
    await api.sync(grant, { changes: [policy('insurance-1', 'A')] });
    const file = await backupOf(t, api);
    const entry = api.db.selectFrom('sqliteSchema').select('rootpage').where('name', '=', table);
    const { rootpage = 1 } = (await entry.executeTakeFirst()) ?? {};
    await api.db.destroy();
    const { database } = readConfig(env);
    writeFileSync(database, readFileSync(database).fill('?', (rootpage - 1) * 4096, rootpage * 4096));

    const after = await restored(t, env, file);
    assert.ok(readdirSync(env.DATA_DIR).some((name) => name.includes('damaged')));
    assert.equal((await after.get('/me', grant)).status, table === 'records' ? 200 : 401);
    assert.equal((await after.sync(await after.succeed('/auth/sign-in', WORKER))).changes.length, 1);
  }
});

test('marking a database as restored by other means ends all sessions and starts a new epoch', async (t) => {
  const env = await emptyStorage(t);
  const api = await openBackend(t, { env });
  const grant = await api.signUp();
  const { epoch } = await api.sync(grant);
  assert.match((await admin(env, 'mark-restored')).stdout, /must sign in again/);
  await assertShutOut(api, grant);
  assert.notEqual((await api.sync(await api.succeed('/auth/sign-in', WORKER), { epoch })).epoch, epoch);
});
