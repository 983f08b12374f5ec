import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { jsonBytes, MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '../../../domain/sync/limits.js';
import { stampTime } from '../../../domain/sync/stamps.js';
import { createSync } from '../services/sync.js';
import { assertRefused, openBackend, policy, WORKER } from './support.js';

const removal = (id, time) => ({ ...policy(id, '', time), body: null, deleted: true });
const policies = (count, prefix) =>
  Array.from({ length: count }, (_, index) => policy(`${prefix}-${index}`, 'A'));
const padded = (record, length) => ({ ...record, body: { ...record.body, note: 'я'.repeat(length) } });

async function signedUp(t) {
  const api = await openBackend(t);
  const grant = await api.signUp();
  const exchange = (request) => api.sync(grant, request);

  async function pullPages() {
    const pages = [await exchange()];
    while (pages.at(-1).more) pages.push(await exchange({ cursor: pages.at(-1).cursor }));
    return pages;
  }
  return { ...api, grant, exchange, pullPages };
}

test('a record reaches another device as it was written, and is not echoed to its own', async (t) => {
  const { exchange, clock } = await signedUp(t);
  const record = policy('insurance-1', 'Ҷӯраев Gʻulom किरण \u0000 <b>');
  const { epoch, ...reply } = await exchange({ changes: [record] });
  assert.deepEqual(reply, {
    cursor: 1,
    more: false,
    changes: [],
    rejected: [],
    serverTime: clock.time,
    referenceVersion: reply.referenceVersion,
  });
  assert.deepEqual((await exchange({ epoch })).changes, [record]);
});

test('a second account sees nothing of the first, and its same ids overwrite nothing', async (t) => {
  const { exchange, signUp, sync, grant, post } = await signedUp(t);
  const own = policy('insurance-1', 'First');
  await exchange({ changes: [own] });
  const second = await signUp({ ...WORKER, login: 'second' });

  assert.deepEqual((await sync(second, { userId: grant.user.id })).changes, []);
  await sync(second, { changes: [{ ...removal('insurance-1', 9), userId: grant.user.id }] });
  assert.deepEqual((await exchange()).changes, [own]);
  assertRefused(await post('/sync', { changes: [] }), 401, 'unauthorized');
});

test('the latest stamp wins in any order of arrival, deletions included', async (t) => {
  const { exchange } = await signedUp(t);
  let run = 0;
  const edits = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(edits, async (times) => {
      const id = `policy-${run++}`;
      const editAt = (time) => (time % 3 === 0 ? removal(id, time) : policy(id, `At ${time}`, time));
      for (const time of times) await exchange({ changes: [editAt(time)] });
      const stored = (await exchange()).changes.filter((record) => record.id === id);
      assert.deepEqual(
        stored.map(({ lineage, ...record }) => record),
        [editAt(Math.max(...times))],
      );
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('a repeated push changes nothing, and a loser is sent the winner even past its cursor', async (t) => {
  const { exchange } = await signedUp(t);
  const winner = policy('insurance-1', 'Later', 5);
  const { cursor } = await exchange({ changes: [winner] });
  assert.equal((await exchange({ cursor, changes: [winner] })).cursor, cursor);
  assert.deepEqual((await exchange({ cursor, changes: [policy('insurance-1', 'Earlier', 4)] })).changes, [
    winner,
  ]);
});

const LARGEST_STAMP = '099999999999999-9999-fast';

test('a stamp from the future is brought back to the server’s time, so a later edit beats it', async (t) => {
  const { exchange, clock } = await signedUp(t);
  const { changes } = await exchange({ changes: [{ ...policy('a', 'Early'), stamp: LARGEST_STAMP }] });
  assert.equal(stampTime(changes[0].stamp), clock.time);
  await exchange({ changes: [policy('a', 'Later', clock.time + 1)] });
  assert.equal((await exchange()).changes.at(-1).body.fields.insurer, 'Later');
});

test('a stamp from the future that release 0.2.0 stored loses to any edit', async (t) => {
  const { exchange, db } = await signedUp(t);
  await exchange({ changes: [policy('a', 'Early')] });
  const lineage = JSON.stringify({ heard: [LARGEST_STAMP] });
  await db.updateTable('records').set({ stamp: LARGEST_STAMP, lineage }).execute();
  const [{ stamp: baseStamp }] = (await exchange()).changes;
  await exchange({ changes: [{ ...policy('a', 'Later', 2), baseStamp }] });
  assert.deepEqual(
    (await exchange()).changes.map(({ body }) => body.fields.insurer),
    ['Later'],
  );
});

test('pulls are paged by count, and a push in mid-pull skips nothing', async (t) => {
  const { exchange, pullPages } = await signedUp(t);
  await exchange({ changes: policies(100, 'a') });
  await exchange({ changes: policies(100, 'b') });
  const midPull = await exchange({ changes: policies(50, 'c') });
  assert.deepEqual([midPull.changes.length, midPull.more, midPull.cursor], [100, true, 100]);

  const pages = await pullPages();
  assert.deepEqual(
    pages.map(({ changes }) => changes.length),
    [100, 100, 50],
  );
  assert.equal(new Set(pages.flatMap(({ changes }) => changes.map(({ id }) => id))).size, 250);
});

test('pulls are paged by size', async (t) => {
  const { exchange, pullPages } = await signedUp(t);
  for (const prefix of ['a', 'b'])
    await exchange({ changes: policies(12, prefix).map((record) => padded(record, 30_000)) });
  const pages = await pullPages();
  assert.equal(pages.flatMap(({ changes }) => changes).length, 24);
  assert.ok(pages.every((page) => jsonBytes(page.changes) <= MAX_SYNC_BYTES));
});

test('a bad record is rejected by field and holds no other back', async (t) => {
  const { exchange } = await signedUp(t);
  const good = policy('good', 'A');
  const { rejected } = await exchange({
    changes: [
      { ...good, id: 'date', body: { ...good.body, expiryDate: '2027-02-30' } },
      { ...good, id: 'paid', kind: 'patentPayment', body: { state: 'paid' } },
      { ...good, id: 'stamp', stamp: 'zzz' },
      { ...good, id: 'lineage', lineage: { heard: ['zzz'], fieldStamps: {} } },
      null,
      good,
    ],
  });
  assert.deepEqual(
    rejected.map(({ id, field }) => [id, field]),
    [
      ['date', 'body.expiryDate'],
      ['paid', 'kind'],
      ['stamp', 'stamp'],
      ['lineage', 'lineage'],
      [null, 'record'],
    ],
  );
  assert.deepEqual((await exchange()).changes, [good]);
});

test('a bad request names its field and stores nothing', async (t) => {
  const { post, grant, exchange } = await signedUp(t);
  const changes = [policy('insurance-1', 'A')];
  const cases = [
    [{ cursor: -1, changes }, 400, 'invalidField', 'cursor'],
    [{ cursor: '1', changes }, 400, 'invalidField', 'cursor'],
    [{ epoch: 1, changes }, 400, 'invalidField', 'epoch'],
    [{ changes: {} }, 400, 'invalidField', 'changes'],
    [{ changes: policies(MAX_SYNC_CHANGES + 1, 'a') }, 400, 'invalidField', 'changes'],
    [`{"changes": [], "cursor": ${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, 'invalidField', 'body'],
    [{ changes: [padded(changes[0], MAX_SYNC_BYTES)] }, 413, 'tooLarge', 'body'],
  ];
  for (const [body, ...refusal] of cases) assertRefused(await post('/sync', body, grant), ...refusal);
  assert.deepEqual((await exchange()).changes, []);
});

test('a full account takes no more, but can still delete to make room', async (t) => {
  const { db, grant } = await signedUp(t);
  const sync = createSync({ db, key: Buffer.alloc(32), lostVersions: { forget() {} }, maxBytes: 4000 });
  const rejectedOf = async (...changes) => (await sync.exchange(grant.user.id, { changes })).rejected;
  const [first, second] = policies(2, 'a').map((record) => padded(record, 1000));

  assert.deepEqual(await rejectedOf(first, second), [
    { kind: 'document', id: second.id, field: 'body', code: 'accountFull' },
  ]);
  assert.deepEqual(await rejectedOf(removal(first.id, 2), second), []);
});

test('a cursor ahead of the server reveals a restored backup, and starts a new epoch', async (t) => {
  const { exchange } = await signedUp(t);
  const { epoch } = await exchange({ changes: policies(2, 'a') });
  const ahead = await exchange({ cursor: 9, epoch });
  assert.notEqual(ahead.epoch, epoch);
  assert.equal(ahead.changes.length, 2);

  const otherPhone = await exchange({ cursor: 2, epoch });
  assert.deepEqual([otherPhone.epoch, otherPhone.changes.length], [ahead.epoch, 2]);
});

test('a sync with nothing new is the same reply by the short way, and yields to any news', async (t) => {
  const { exchange, services, grant, post, succeed } = await signedUp(t);
  const settled = await exchange({ changes: policies(2, 'a') });
  const position = { cursor: settled.cursor, epoch: settled.epoch };
  const whole = t.mock.method(services.sync, 'exchange').mock;
  assert.deepEqual([await exchange(position), whole.callCount()], [settled, 0]);
  assertRefused(await post('/sync', { ...position, changes: '' }, grant), 400, 'invalidField', 'changes');

  await exchange({ changes: policies(1, 'b') });
  const news = await exchange(position);
  assert.equal(news.changes.length, 1);
  await succeed('/auth/sign-out', {}, grant);
  assertRefused(
    await post('/sync', { ...position, cursor: news.cursor, changes: [] }, grant),
    401,
    'unauthorized',
  );
});

test('a failure in mid-push stores none of it, and tells the client nothing of the cause', async (t) => {
  const { db, post, grant, exchange, logged } = await signedUp(t);
  await db.schema.createIndex('one_record_only').on('records').column('userId').unique().execute();
  const reply = await post('/sync', { changes: policies(2, 'a') }, grant);
  assert.deepEqual([reply.status, reply.body, logged.length], [500, { error: { code: 'serverError' } }, 1]);
  assert.deepEqual((await exchange()).changes, []);
});
