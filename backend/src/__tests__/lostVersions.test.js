// Whole records with a `baseStamp`, as apps up to 0.2.0 push them. tests/sync has today's devices.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { openBackend, policy } from './support.js';

const DAY_MS = 86_400_000;

const edit = (deviceId, time, base, id = 'insurance-1') => ({
  ...policy(id, `${deviceId} at ${time}`),
  stamp: nextStamp({ now: time, after: null, deviceId }),
  baseStamp: base?.stamp ?? null,
});
const resent = (version) => ({ ...version, baseStamp: version.stamp });
const removal = (version) => ({ ...version, body: null, deleted: true });
const erasure = (version) => ({
  ...version,
  body: { type: 'insurance', fields: {}, trashedAt: '2027-01-06T09:00:00.000Z' },
});

const FIRST = edit('a', 1);
const [ON_A, ON_B] = [edit('a', 2, FIRST), edit('b', 3, FIRST)];
const AFTER_A = edit('b', 4, ON_A);
const MUCH_LATER = edit('c', 9, AFTER_A);
const RESTORE = 'the server is restored';

async function afterPushing(t, steps) {
  const api = await openBackend(t);
  const grant = await api.signUp();
  for (const step of steps) {
    if (step === RESTORE) await api.services.sync.startNewEpoch();
    else await api.sync(grant, { changes: [step].flat() });
  }
  return { ...api, grant, lost: () => api.services.serverRecords.read(grant.user.id).list('lostVersion') };
}

const CASES = {
  'the loser arrives first': [[FIRST, ON_A, ON_B], [ON_A]],
  'the winner arrives first': [[FIRST, ON_B, ON_A], [ON_A]],
  'two phones each make the same document': [[FIRST, edit('b', 2)], [FIRST]],
  'both sides of a conflict are repeated': [[FIRST, ON_B, ON_A, ON_A, ON_B], [ON_A]],
  'a version lost before the backup beats a new edit': [[FIRST, RESTORE, ON_A, resent(ON_B)], [ON_A]],
  'both phones type the same': [[FIRST, ON_A, { ...ON_B, body: { ...ON_A.body, updatedAt: 'later' } }], []],
  'phones take turns': [[FIRST, ON_A, AFTER_A], []],
  'a phone edits again after a lost reply': [[FIRST, ON_A, edit('a', 5, FIRST)], []],
  'a phone’s own edits arrive out of order': [[FIRST, edit('a', 5, FIRST), ON_A], []],
  'a push is repeated after others built on it': [[FIRST, ON_A, AFTER_A, MUCH_LATER, ON_A], []],
  'phones refill a restored backup': [
    [FIRST, RESTORE, resent(AFTER_A), resent(MUCH_LATER), resent(ON_A)],
    [],
  ],
  'an edit builds on a version that the backup lacks': [[FIRST, RESTORE, MUCH_LATER], []],
};

for (const [name, [steps, losers]] of Object.entries(CASES)) {
  test(`${losers.length > 0 ? 'the beaten version is' : 'nothing is'} kept when ${name}`, async (t) => {
    const { lost } = await afterPushing(t, steps);
    assert.deepEqual(
      (await lost()).map(({ body }) => body),
      losers.map(({ body }) => body),
    );
  });
}

test('a lost version comes with the reply, and is deleted after 30 days', async (t) => {
  const { sync, grant, services, clock, lost } = await afterPushing(t, [FIRST, ON_B]);
  const { changes } = await sync(grant, { changes: [ON_A] });
  assert.deepEqual(changes.find(({ kind }) => kind === 'lostVersion').body, {
    recordKind: 'document',
    recordId: ON_A.id,
    body: ON_A.body,
    lostFields: ['fields.insurer'],
    lostAt: new Date(clock.time).toISOString(),
  });

  for (const [wait, left] of [
    [30 * DAY_MS - 1, 1],
    [1, 0],
  ]) {
    clock.time += wait;
    await services.lostVersions.purge();
    assert.equal((await lost()).length, left);
  }
});

test('an edit that meets a deletion rests in the trash, whichever came first', async (t) => {
  for (const [deletion, work] of [
    [removal(ON_B), ON_A],
    [erasure(ON_A), ON_B],
  ]) {
    for (const steps of [
      [deletion, work],
      [work, deletion],
    ]) {
      const { sync, grant } = await afterPushing(t, [FIRST, ...steps]);
      const [{ body }] = (await sync(grant)).changes;
      assert.deepEqual([body.fields, body.wasRescued], [work.body.fields, true]);
    }
  }
});

test('deleting a document for good removes its lost versions', async (t) => {
  const { sync, grant, lost } = await afterPushing(t, [FIRST, ON_A, ON_B]);
  const merged = (await sync(grant)).changes.at(-1);
  await sync(grant, { changes: [erasure(edit('b', 4, merged))] });
  assert.deepEqual(await lost(), []);
});

test('of many rivals for one field, every beaten one is kept', async (t) => {
  const rivals = Array.from({ length: 9 }, (_, index) => edit(`phone${index}`, index + 1));
  const { lost } = await afterPushing(t, [rivals]);
  assert.deepEqual(
    (await lost()).map(({ body }) => body.fields.insurer).sort(),
    rivals.slice(0, -1).map(({ body }) => body.fields.insurer),
  );
});
