import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { assertNoneLeftBehind } from '../admin/backup.js';
import { readConfig } from '../config.js';
import { withDatabase } from '../db/database.js';
import { ON_POSTGRES, temporaryFolder, temporaryStorage } from './storage.js';
import { admin, openBackend, photoOf, policy, WORKER } from './support.js';

const NEWCOMER = { ...WORKER, login: 'newcomer' };
const PHOTO = await photoOf();

const keyOf = ({ DATA_KEY, DATA_DIR }) => DATA_KEY ?? readFileSync(join(DATA_DIR, 'data.key'), 'utf8');

/** More records and images than the copy reads at once. */
async function serverInUse(t, env) {
  const api = await openBackend(t, { env });
  const grant = await api.signUp();
  let position;
  for (const batch of ['a', 'b', 'c']) {
    const changes = Array.from({ length: 80 }, (_, index) => policy(`${batch}-${index}`, 'Ҷӯраев किरण'));
    position = await api.sync(grant, { ...position, changes });
  }
  const imageIds = Array.from({ length: 10 }, () => randomUUID());
  for (const id of imageIds) await api.upload(grant, id, PHOTO);
  const share = await api.succeed('/shares', { documentIds: ['a-0'], days: 1 }, grant);
  const documents = await api.services.serverRecords.read(grant.user.id).list('document');

  async function assertWhole({ services }) {
    const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
    assert.deepEqual(
      byId(await services.serverRecords.read(grant.user.id).list('document')),
      byId(documents),
    );
    for (const id of imageIds) assert.deepEqual((await services.images.get(grant.user.id, id)).bytes, PHOTO);
  }
  return { api, grant, share, assertWhole, position: { cursor: position.cursor, epoch: position.epoch } };
}

test('a backup of a running server is restored on an empty machine, with its key and no other', async (t) => {
  const [env, elsewhere] = [await temporaryStorage(t), await temporaryStorage(t)];
  const { grant, share, position, assertWhole } = await serverInUse(t, env);
  const file = join(temporaryFolder(t), 'backup.sqlite');
  assert.match((await admin(env, 'backup', file)).stdout, /Accounts: 1, images: 10/);
  assert.match((await admin(env, 'backup', file)).stderr, /exists/);
  assert.equal(statSync(file).mode & 0o077, 0);
  for (const secret of [keyOf(env), Buffer.from(keyOf(env), 'hex'), 'Ҷӯраев'])
    assert.ok(!readFileSync(file).includes(secret));

  assert.match((await admin(elsewhere, 'restore', file)).stderr, /needs its key|does not open/);
  const withKey = { ...elsewhere, DATA_KEY: keyOf(env) };
  assert.match((await admin(withKey, 'restore', file)).stdout, /Restored/);

  const restored = await openBackend(t, { env: withKey });
  await assertWhole(restored);
  assert.deepEqual((await restored.post('/auth/refresh', grant)).body.error, { code: 'unauthorized' });
  const signedInAgain = await restored.succeed('/auth/sign-in', WORKER);
  assert.notEqual((await restored.sync(signedInAgain, position)).epoch, position.epoch);
  assert.equal((await restored.app.request(`/s/${share.token}`)).status, 404);
});

test('a restore overwrites only when told to, and keeps an account that was made since', async (t) => {
  const env = await temporaryStorage(t);
  const { api, assertWhole } = await serverInUse(t, env);
  const [file, junk] = ['backup.sqlite', 'junk'].map((name) => join(env.DATA_DIR, name));
  await admin(env, 'backup', file);
  const newcomer = await api.signUp(NEWCOMER);
  assert.match((await admin(env, 'restore', file, '--replace')).stderr, /Stop it first/);
  await api.db.destroy();

  writeFileSync(junk, readFileSync(file).subarray(0, 20_000));
  assert.match((await admin(env, 'restore', junk, '--replace')).stderr, /cannot be read as a backup/);
  assert.match((await admin(env, 'restore', file)).stderr, /Add --replace/);
  assert.match((await admin(env, 'restore', file, '--replace')).stdout, /Accounts: 2,/);

  const restored = await openBackend(t, { env });
  await assertWhole(restored);
  await restored.sync(newcomer, { changes: [policy('insurance-1', 'Sent again')] });
  await restored.succeed('/auth/sign-in', NEWCOMER);
});

test(
  'an embedded installation is copied to PostgreSQL, and devices notice nothing',
  ON_POSTGRES,
  async (t) => {
    const embedded = { DATA_DIR: temporaryFolder(t) };
    const { api, grant, share, position, assertWhole } = await serverInUse(t, embedded);
    const env = { ...(await temporaryStorage(t)), ...embedded, DATA_KEY: keyOf(embedded) };
    assert.match((await admin(env, 'copy-embedded')).stderr, /Stop it first/);
    await api.db.destroy();
    assert.match((await admin(env, 'backup', 'empty.sqlite')).stderr, /No server has used/);
    const checkAtStart = () =>
      withDatabase(env.DATABASE_URL, (db) => assertNoneLeftBehind(db, readConfig(env)));
    await assert.rejects(checkAtStart(), /copy-embedded/);
    assert.match((await admin(env, 'copy-embedded')).stdout, /Accounts: 1, images: 10/);
    assert.match((await admin(env, 'copy-embedded')).stderr, /already holds accounts/);
    await checkAtStart();

    const moved = await openBackend(t, { env });
    await assertWhole(moved);
    const { epoch, changes } = await moved.sync(grant, position);
    assert.deepEqual([epoch, changes.map(({ kind }) => kind)], [position.epoch, ['share']]);
    assert.equal((await moved.app.request(`/s/${share.token}`)).status, 200);
  },
);
