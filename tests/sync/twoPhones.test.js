import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { eraseItem, restoreItem, trashDocument, trashItems } from '../../domain/documents/trash.js';
import { conflictsOf, restoreEdits, settleEdit } from '../../domain/sync/conflicts.js';
import { nextStamp } from '../../domain/sync/stamps.js';
import { openPhones } from './phones.js';

const INSTANT = '2027-01-05T10:00:00.000Z';
const image = (side) => ({ imageId: randomUUID(), width: side, height: side });
const PAGE = { kind: 'page', id: 'page', body: { documentId: 'passport-1', order: 1, ...image(9) } };
const PROFILE = { kind: 'user', id: 'profile', body: { language: 'ru', entryDate: '2026-10-28' } };
const TRIP = { kind: 'trip', id: 'trip', body: { entryDate: '2026-03-01', exitDate: '2026-06-01' } };

const conflictsOn = ({ records }) => conflictsOf(records.list('lostVersion'), records.get, records.now());
const differencesOn = (phone) => conflictsOn(phone).flatMap(({ differences }) => differences);
const trashOf = ({ records }) =>
  trashItems({ documents: records.list('document'), pages: records.list('page') }, records.now());

/** Two phones that hold the `shared` records. `apart` has each change the first of them offline, and then syncs. */
async function openWith(t, ...shared) {
  const account = await openPhones(t);
  const [{ kind, id }] = shared;
  await account.phones[0].records.saveAll(shared.filter(({ body }) => body));
  await account.syncAll();

  async function stored() {
    await account.syncAll();
    const [onFirst, onSecond] = account.phones.map(({ records }) => records.get(kind, id));
    assert.deepEqual(onFirst, onSecond);
    return onFirst;
  }
  async function apart(...edits) {
    for (const [index, changes] of edits.entries())
      await account.phones[index].records.update(kind, id, changes);
    return stored();
  }
  return { ...account, stored, apart };
}

const CROP = image(5);
const ANSWER = { card: { due: INSTANT, last_review: INSTANT }, seen: 1, lastRight: true };
const HARMLESS = {
  'a new entry and a new language': [PROFILE, { entryDate: '2026-12-15' }, { language: 'tg' }],
  'a crop and a move': [PAGE, CROP, { order: 2 }],
  'a flag and a first answer': [{ kind: 'examProgress', id: 'task' }, { flagged: true }, ANSWER],
  'the same value typed twice': [TRIP, { exitDate: '2026-05-01' }, { exitDate: '2026-05-01' }],
};
for (const [name, [record, first, second]] of Object.entries(HARMLESS)) {
  test(`${name} from two phones both stand`, async (t) => {
    const { apart, phones } = await openWith(t, record);
    assert.deepEqual(await apart(first, second), { id: record.id, ...record.body, ...first, ...second });
    assert.deepEqual(phones[0].records.list('lostVersion'), []);
  });
}

test('ticks in one checklist from two phones all stand', async (t) => {
  const { apart } = await openWith(t, { kind: 'step', id: 'patent', body: { checked: ['photo'] } });
  const { checked } = await apart({ checked: ['passport'] }, { checked: ['photo', 'insurance'] });
  assert.deepEqual([...checked].sort(), ['insurance', 'passport']);
});

test('a paper that two phones each begin keeps the values of both, and a blank beats none', async (t) => {
  const { apart } = await openWith(t, { kind: 'document', id: 'visa-1' });
  const { fields, expiryDate } = await apart(
    { type: 'visa', fields: { series: '24' }, expiryDate: '2027-03-01' },
    { type: 'visa', fields: { number: '1234567' }, expiryDate: null },
  );
  assert.deepEqual([fields, expiryDate], [{ series: '24', number: '1234567' }, '2027-03-01']);
});

test('restoring a beaten value touches no other field, and can be undone on either phone', async (t) => {
  const { apart, stored, phones } = await openWith(t, sampleRecord('passport'));
  await apart(
    { fields: { authority: 'IIV 1', number: 'FA1111111' } },
    { fields: { birthPlace: 'Xiva', number: 'FA2222222' } },
  );
  assert.deepEqual(differencesOn(phones[1]), [
    { field: 'fields.number', lost: 'FA1111111', kept: 'FA2222222' },
  ]);

  for (const [phone, number] of [
    [phones[0], 'FA1111111'],
    [phones[1], 'FA2222222'],
  ]) {
    await phone.records.saveAll(restoreEdits(conflictsOn(phone)[0], phone.records.now()));
    const { fields } = await stored();
    assert.deepEqual([fields.authority, fields.birthPlace, fields.number], ['IIV 1', 'Xiva', number]);
  }
});

test('a conflict that two phones settle stays settled through later edits', async (t) => {
  const { apart, phones, syncAll } = await openWith(t, PROFILE);
  await apart({ entryDate: '2026-12-01' }, { entryDate: '2026-12-02' });
  for (const phone of phones)
    await phone.records.saveAll([settleEdit(conflictsOn(phone)[0], phone.records.now())]);
  await syncAll();
  await apart({ entryDate: '2026-12-03' });
  assert.deepEqual(
    phones.flatMap(conflictsOn).map(({ settledAt }) => Boolean(settledAt)),
    [true, true],
  );
});

test('of two crops of one page the beaten image is kept whole', async (t) => {
  const { apart, phones } = await openWith(t, PAGE);
  const later = image(7);
  await apart(CROP, later);
  assert.deepEqual(differencesOn(phones[0]), [{ field: 'image', lost: CROP, kept: later }]);
  assert.ok(phones[0].images.get().states.has(CROP.imageId));
});

test('two edits that would make an impossible trip conflict', async (t) => {
  const { apart, phones, stored } = await openWith(t, TRIP);
  const trip = await apart({ entryDate: '2026-05-01' }, { exitDate: '2026-04-01' });
  assert.deepEqual([trip.entryDate, trip.exitDate], ['2026-03-01', '2026-04-01']);
  await phones[0].records.saveAll(restoreEdits(conflictsOn(phones[0])[0], INSTANT));
  assert.deepEqual(await stored(), { id: 'trip', entryDate: '2026-05-01', exitDate: '2026-06-01' });
});

test('a corrected trip that another phone deleted can be brought back', async (t) => {
  const {
    phones: [first, second],
    stored,
  } = await openWith(t, TRIP);
  await first.records.update('trip', 'trip', { exitDate: '2026-05-01' });
  await second.records.remove('trip', 'trip');
  assert.equal(await stored(), null);
  await second.records.saveAll(restoreEdits(conflictsOn(second)[0], INSTANT));
  assert.deepEqual(await stored(), { id: 'trip', ...TRIP.body, exitDate: '2026-05-01' });
});

const LATE_WORK = {
  'a photo': [{ ...PAGE, id: 'late' }, ({ records }) => records.get('page', 'late')],
  'a value': [
    { kind: 'document', id: 'passport-1', changes: { fields: { birthPlace: 'Xiva' } } },
    ({ records }) => records.get('document', 'passport-1').fields.birthPlace === 'Xiva',
  ],
};
for (const [name, [edit, isKept]] of Object.entries(LATE_WORK)) {
  for (const isForGood of [false, true]) {
    test(`${name} added offline to a paper that was ${isForGood ? 'erased' : 'trashed'} rests in the trash, marked`, async (t) => {
      const {
        phones: [first, second],
        syncAll,
        stored,
      } = await openWith(t, sampleRecord('passport'), PAGE);
      const pages = first.records.list('page');
      await first.records.saveAll(trashDocument(await stored(), first.records.now(), pages));
      if (isForGood) await first.records.saveAll(eraseItem(trashOf(first)[0], pages));
      await second.records.saveAll([edit]);
      await syncAll();

      assert.deepEqual(
        trashOf(second).map(({ record, daysLeft }) => [record.wasRescued, daysLeft]),
        [[true, 30]],
      );
      await second.records.saveAll(restoreItem(trashOf(second)[0]));
      assert.equal((await stored()).trashedAt, undefined);
      assert.ok(isKept(first));
    });
  }
}

test('a phone with release 0.2.0 takes turns with a newer one, and a value that it overwrites is kept', async (t) => {
  const { api, grant, phones, apart, stored } = await openWith(t, PROFILE);
  const pulled = async () => (await api.sync(grant)).changes.find(({ kind }) => kind === 'user');
  function pushWhole({ kind, id, body, stamp: baseStamp }, changes) {
    const stamp = nextStamp({ now: ++api.clock.time, after: baseStamp, deviceId: 'old' });
    return api.sync(grant, { changes: [{ kind, id, body: { ...body, ...changes }, stamp, baseStamp }] });
  }

  await pushWhole(await pulled(), { region: '77' });
  assert.deepEqual(await apart({ language: 'uz' }), {
    id: 'profile',
    ...PROFILE.body,
    region: '77',
    language: 'uz',
  });
  assert.deepEqual(differencesOn(phones[0]), []);

  const outdated = await pulled();
  await apart({ entryDate: '2026-12-15' });
  api.clock.time += 1000;
  await pushWhole(outdated, { language: 'tg' });
  await stored();
  assert.deepEqual(differencesOn(phones[0]), [
    { field: 'entryDate', lost: '2026-12-15', kept: '2026-10-28' },
  ]);
});
