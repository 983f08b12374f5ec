import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { createBackendClient } from '../../app/services/api/backendClient.js';
import { stampTime } from '../../domain/sync/stamps.js';
import { startServer } from '../browser/support/server.js';
import { createDevice } from './device.js';

const YEAR_MS = 365 * 86_400_000;

let dataDir, server, backend;
let workerCount = 0;

before(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'sync-'));
  server = await startServer({ dataDir, env: { WEB_DIR: '' } });
  backend = createBackendClient({ apiUrl: server.url });
});

after(async () => {
  await server.stop();
  await rm(dataDir, { recursive: true });
});

const signUp = () =>
  backend.post('/auth/sign-up', { login: `worker-${++workerCount}`, password: 'a long password' });

const devicesOf = (grant, skews) =>
  Promise.all(
    skews.map((skew, index) =>
      createDevice({ backend, grant, deviceId: `phone${index}`, now: () => Date.now() + skew }),
    ),
  );

const policy = (insurer) => ({ type: 'insurance', fields: { insurer } });
const insurers = (device) => device.records.list('document').map(({ fields }) => fields.insurer);

test('a phone whose clock is a year fast stamps its edits with the server time', async () => {
  const [fast] = await devicesOf(await signUp(), [YEAR_MS]);
  await fast.syncOver();
  await fast.relaunch();
  await fast.records.save('document', 'a', policy('edit'));
  let stamp;
  await fast.syncOver((send, request) => {
    stamp = request.changes[0].stamp;
    return send();
  });
  assert.ok(Math.abs(stampTime(stamp) - Date.now()) < YEAR_MS / 365);
});

test('an edit made while its record is being sent is not lost', async () => {
  const [first, second] = await devicesOf(await signUp(), [0, 0]);
  await first.records.save('document', 'a', policy('sent'));
  let saving;
  await first.syncOver((send) =>
    (saving ??= first.records.save('document', 'a', policy('corrected'))).then(send),
  );
  await second.syncOver();
  assert.deepEqual([insurers(first), insurers(second)], [['corrected'], ['corrected']]);
});

test('more records and more bytes than one request holds all arrive', async () => {
  const [first, second] = await devicesOf(await signUp(), [0, 0]);
  await first.records.saveAll(
    Array.from({ length: 250 }, (_, index) => ({
      kind: 'document',
      id: `policy-${index}`,
      body: { ...policy(`policy ${index}`), note: 'ҷ'.repeat(index < 60 ? 15_000 : 1) },
    })),
  );
  await first.syncOver();
  await second.syncOver();
  assert.equal(insurers(second).length, 250);
  assert.deepEqual(second.records.list('document'), first.records.list('document'));
});

test('a rejected record holds no other back, stays on its phone and is retried after a relaunch', async () => {
  const [first, second] = await devicesOf(await signUp(), [0, 0]);
  await first.records.save('document', 'a', policy('rejected'));
  await first.records.save('document', 'b', policy('accepted'));
  await first.syncOver((send, request) => {
    request.changes[0].body = { type: 42 };
    return send();
  });
  await second.syncOver();
  assert.deepEqual(first.sync.get(), { state: 'refused', pendingCount: 1, firstSyncDone: true });
  assert.deepEqual([insurers(first), insurers(second)], [['rejected', 'accepted'], ['accepted']]);

  await first.relaunch();
  await first.syncOver();
  await second.syncOver();
  assert.deepEqual(insurers(second), ['rejected', 'accepted']);
});

test('a server that has lost an acknowledged record gets it again under its new epoch', async () => {
  const [first, second] = await devicesOf(await signUp(), [0, 0]);
  await first.records.save('document', 'a', policy('written after the backup'));
  await first.syncOver(async (send, request) => {
    request.changes = [];
    return { ...(await send()), epoch: 'before-the-restore', cursor: 7 };
  });
  assert.equal(first.sync.get().state, 'synced');

  await first.syncOver();
  await second.syncOver();
  assert.deepEqual(insurers(second), ['written after the backup']);
});
