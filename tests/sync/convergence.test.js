import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createBackendClient } from '../../app/services/api/backendClient.js';
import { nextStamp, stampTime } from '../../domain/sync/stamps.js';
import { startServer } from '../browser/support/server.js';
import { createDevice, LINKS } from './device.js';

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

const action = fc.record({
  device: fc.nat(2),
  what: fc.constantFrom('save', 'save', 'remove', 'sync', 'sync', 'saveDuringSync', 'relaunch'),
  record: fc.nat(2),
  link: fc.constantFrom(...Object.keys(LINKS)),
});
const skews = fc.array(fc.integer({ min: -YEAR_MS, max: YEAR_MS }), { minLength: 3, maxLength: 3 });

test('three devices with skewed clocks, dropped replies and repeated pushes converge', async () => {
  const grant = await signUp();
  let run = 0;

  const converges = fc.asyncProperty(
    skews,
    fc.array(action, { maxLength: 30, size: 'max' }),
    async (skew, actions) => {
      const prefix = `run${++run}-`;
      const devices = await devicesOf(grant, skew);
      // What should win: for each record, the greatest stamp that any device tried to send.
      const winners = new Map();
      const watched = (link) => (send, request) => {
        for (const change of request.changes) {
          if (change.stamp > (winners.get(change.id)?.stamp ?? '')) winners.set(change.id, change);
        }
        return link(send);
      };

      for (const [index, { device: number, what, record, link }] of actions.entries()) {
        const device = devices[number];
        const save = () => device.records.save('document', prefix + record, policy(`edit ${index}`));
        let saving;
        const savesMidway = (send) => (saving ??= save()).then(() => LINKS[link](send));
        if (what === 'save') await save();
        if (what === 'remove') await device.records.remove('document', prefix + record);
        if (what === 'sync') await device.syncOver(watched(LINKS[link]));
        if (what === 'saveDuringSync') await device.syncOver(watched(savesMidway));
        if (what === 'relaunch') await device.relaunch();
      }
      for (const device of [...devices, ...devices]) await device.syncOver(watched(LINKS.good));

      const edited = actions.filter(({ what }) => !['sync', 'relaunch'].includes(what));
      assert.deepEqual(new Set(winners.keys()), new Set(edited.map(({ record }) => prefix + record)));
      const expected = [...winners.keys()]
        .sort()
        .filter((id) => !winners.get(id).deleted)
        .map((id) => ({ id, ...winners.get(id).body }));
      for (const device of devices) {
        assert.deepEqual(device.sync.get(), { state: 'synced', pendingCount: 0, firstSyncDone: true });
        await device.relaunch();
        assert.deepEqual(
          device.records.list('document').filter(({ id }) => id.startsWith(prefix)),
          expected,
        );
      }
    },
  );

  await fc.assert(converges, { seed: 20270106, numRuns: 30 });
});

test('an offline edit that loses reaches both phones, and refilling a restored server loses none', async () => {
  const [first, second] = await devicesOf(await signUp(), [0, 1000]);
  const lostOn = (device) => device.records.list('lostVersion').map(({ body }) => body.fields.insurer);
  await first.records.save('document', 'a', policy('beaten'));
  await second.records.save('document', 'a', policy('later'));
  for (const device of [second, first, second]) await device.syncOver();
  assert.deepEqual([lostOn(first), lostOn(second)], [['beaten'], ['beaten']]);

  await first.records.save('document', 'b', policy('in the backup'));
  for (const device of [first, second]) await device.syncOver();
  // The server acknowledges a third phone's edit, which the second pulls and the restore then loses.
  await second.syncOver(async (send) => {
    const stamp = nextStamp({ now: Date.now() + 60_000, after: null, deviceId: 'third' });
    const changes = [{ kind: 'document', id: 'b', body: policy('after it'), stamp }];
    return { ...(await send()), changes, cursor: 99 };
  });
  for (const device of [second, first]) await device.syncOver();
  assert.deepEqual([insurers(first), lostOn(first)], [['later', 'after it'], ['beaten']]);
});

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
