import assert from 'node:assert/strict';
import { test } from 'node:test';
import { adding, EAEU, on, paper, patent, reporting, VISA, worker } from '../../path/__tests__/workers.js';
import { correctEntry, entrySchema, isLongAgo } from '../entries.js';
import { newTripSchema } from '../records.js';

const since = (profile, facts) =>
  worker({ entryDate: '2027-04-01', ...profile }, { today: '2027-04-10', ...facts });
const january = { entryDate: '2027-01-01', exitDate: '2027-01-30' };
const summary = ({ stay }) => [stay.setBy, stay.lastPermittedDay, stay.standing];

test('an earlier trip moves the last day, and counts once when it is entered twice', () => {
  const lastDays = [[], [january], [january, january]].map(
    (trips) => since({}, { trips }).stay.lastPermittedDay,
  );
  assert.deepEqual(lastDays, ['2027-06-29', '2027-05-30', '2027-05-30']);
});

test('a paid patent, a contract or a valid visa sets the stay after the visa-free days', () => {
  const stayWith = (profile, ...documents) => summary(since(profile, { documents, today: '2027-08-01' }));
  const expiryDate = '2027-12-01';
  assert.deepEqual(stayWith({}), ['calendarYear', '2027-06-29', 'over']);
  assert.deepEqual(stayWith({}, patent('2027-04-20', 4)), ['patent', '2027-08-19', 'within']);
  assert.deepEqual(stayWith({}, patent('2027-04-20', 1)), ['patent', '2027-05-19', 'over']);
  assert.deepEqual(stayWith(VISA, paper('visa', { expiryDate })), ['visa', expiryDate, 'within']);
  assert.deepEqual(stayWith(VISA, paper('visa', { validFrom: '2027-09-01', expiryDate })), [
    'visa',
    null,
    null,
  ]);
  assert.deepEqual(stayWith(EAEU, paper('contract', { expiryDate })), ['contract', expiryDate, 'within']);
  assert.deepEqual(stayWith(EAEU, paper('contract', {})), ['contract', null, 'within']);
  for (const startDate of [null, '2027-09-01'])
    assert.deepEqual(stayWith(EAEU, paper('contract', { startDate })), [
      'calendarYear',
      '2027-06-29',
      'over',
    ]);
});

test('abroad with the year used up, there is a first day of return and no last day', () => {
  const { stay } = on('2027-06-01', reporting(worker({ entryDate: '2027-01-10' }), 'leaving', '2027-04-09'));
  assert.deepEqual([stay.lastPermittedDay, stay.standing, stay.firstEntryDay], [null, null, '2028-01-01']);
});

test('an exit starts the days in a row again, even with a return the next day or the same one', () => {
  for (const day of ['2027-01-05', '2027-01-06']) {
    const back = reporting(worker({ entryDate: '2026-10-10' }), 'back', day, { exitDate: '2027-01-05' });
    const { stay, overdue } = on('2027-01-10', back);
    assert.deepEqual(
      [stay.standing, stay.caution, stay.dueDate, overdue],
      ['caution', 'olderLimit', '2027-03-31', []],
    );
  }
});

test('days that a patent covered, and the yearly limit for Belarus, give a caution and no overstay', () => {
  const earlier = adding(
    worker({ entryDate: '2027-01-11' }, { today: '2027-02-10' }),
    patent('2027-02-10', 3),
  );
  const back = reporting(earlier, 'back', '2027-11-20', { exitDate: '2027-05-01' });
  assert.deepEqual([back.stay.standing, back.stay.caution, back.overdue], ['caution', 'coveredDays', []]);

  const trips = [{ entryDate: '2027-01-01', exitDate: '2027-03-21' }];
  const stayOf = (citizenship) =>
    since({ ...EAEU, citizenship, entryDate: '2027-10-01' }, { trips, today: '2027-10-20' }).stay;
  assert.deepEqual([stayOf('BLR').standing, stayOf('BLR').caution], ['caution', 'citizenship']);
  assert.equal(stayOf('KGZ').standing, 'over');
});

test('a new trip ends after its entry and by the current entry', () => {
  const save = (exitDate) => () => newTripSchema(since()).validateSync({ ...january, exitDate });
  assert.throws(save('2026-12-31'), /exitBeforeEntry/);
  assert.throws(save('2027-04-02'), /exitAfterCurrentEntry/);
  assert.doesNotThrow(save('2027-04-01'));
});

test('the entry date cannot move into a closed trip, or be cleared without an exit', () => {
  const save = (day, known) => () =>
    entrySchema({ ...since(), trips: [january], ...known }).validateSync(day);
  assert.throws(save('2027-01-29'), /entryBeforeExit/);
  assert.throws(save(''), /entryCleared/);
  assert.doesNotThrow(save('2027-01-30'));
  assert.doesNotThrow(save('', { profile: {} }));
  assert.deepEqual(
    [isLongAgo('1994-01-07', '2027-01-10'), isLongAgo('2025-01-07', '2027-01-10')],
    [true, false],
  );
});

test('an entry date that is corrected back and then forward is still the same entry', () => {
  const edited = { entryDate: '2027-04-03', holdsPermit: true, holdsPermitForEntry: '2027-04-01' };
  const marks = [
    { id: 'medical', state: 'done', forEntry: '2027-04-01' },
    { id: 'registration', state: 'done', forEntry: '2027-01-01' },
  ];
  const events = [{ id: 'applied', type: 'applied', subject: 'patent', forDay: '2027-04-01' }];
  const [{ changes }, ...others] = correctEntry(edited, '2027-03-03', { marks, events });
  assert.equal(changes.holdsPermitForEntry, '2027-04-03');
  assert.deepEqual(
    others.map(({ id, body }) => `${id} ${body.forEntry ?? body.forDay}`),
    ['medical 2027-04-03', 'applied 2027-04-03'],
  );
});
