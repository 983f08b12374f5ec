import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDeadlines } from '../../deadlines/index.js';
import { defaultReference as reference } from '../../reference/index.js';
import { correctEntry, entrySchema } from '../entries.js';
import { newTripSchema } from '../records.js';
import { staySummary } from '../summary.js';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-04-01' };
const facts = { profile, documents: [], steps: [], payments: [], reference, today: '2027-04-10' };
const january = { entryDate: '2027-01-01', exitDate: '2027-01-30' };
const lastDay = (known) => listDeadlines(known).find(({ subject }) => subject === 'lastPermittedDay').dueDate;

test('an earlier trip moves the deadline, and counts once when it is entered twice', () => {
  assert.equal(lastDay(facts), '2027-06-29');
  assert.equal(lastDay({ ...facts, trips: [january] }), '2027-05-30');
  assert.equal(lastDay({ ...facts, trips: [january, january] }), '2027-05-30');
});

test('a paid patent, a contract or a valid visa sets the stay after the visa-free days', () => {
  const late = { ...facts, today: '2027-08-01' };
  const stayWith = (status, type, paper) => {
    const documents = [{ id: `${type}-1`, type, issueDate: '2027-04-20', fields: {}, ...paper }];
    const stay = staySummary({ ...late, profile: { ...profile, status }, documents });
    return [stay.setBy, stay.lastPermittedDay, stay.standing];
  };
  const expiryDate = '2027-12-01';
  const paidFor = (monthsPaid) => stayWith('patent', 'patent', { fields: { monthsPaid } });
  assert.equal(staySummary(late).standing, 'overstay');
  assert.deepEqual(paidFor(4), ['patent', '2027-08-19', 'within']);
  assert.deepEqual(paidFor(1), ['patent', '2027-05-19', 'paperEnded']);
  assert.deepEqual(stayWith('visa', 'visa', { expiryDate }), ['visa', expiryDate, 'within']);
  assert.deepEqual(stayWith('eaeu', 'contract', { expiryDate }), ['contract', expiryDate, 'within']);
  const fields = { employerName: 'Stroy', trade: 'Welder', startDate: '2027-04-20' };
  assert.deepEqual(stayWith('eaeu', 'contract', { fields }), ['contract', null, 'openEnded']);
  assert.deepEqual(stayWith('eaeu', 'contract', {}), ['calendarYear', '2027-06-29', 'overstay']);
});

test('a contract that has ended leaves the visa-free days, as on the Path, and the day for a new one', () => {
  const stayOn = (today, expiryDate) => {
    const documents = [{ id: 'contract-1', type: 'contract', fields: {}, expiryDate }];
    const courier = { ...profile, status: 'eaeu', citizenship: 'KGZ' };
    const stay = staySummary({ ...facts, profile: courier, documents, today });
    return [stay.lastPermittedDay, stay.standing, stay.extensions[0].dueDate, stay.rule.legalBasis];
  };
  assert.deepEqual(stayOn('2027-05-05', '2027-05-01'), [
    '2027-06-29',
    'within',
    '2027-05-15',
    'Федеральный закон № 260-ФЗ',
  ]);
  assert.deepEqual(stayOn('2027-08-05', '2027-08-01'), [
    '2027-08-01',
    'paperEnded',
    '2027-08-15',
    'п. 5 ст. 97 Договора о ЕАЭС',
  ]);
});

test('a new trip ends after its entry and by the current entry', () => {
  const save = (exitDate) => () => newTripSchema(facts).validateSync({ ...january, exitDate });
  assert.throws(save('2026-12-31'), /exitBeforeEntry/);
  assert.throws(save('2027-04-02'), /exitAfterCurrentEntry/);
  assert.doesNotThrow(save('2027-04-01'));
});

test('the entry date cannot move into a closed trip, or be cleared without an exit', () => {
  const save = (day, known) => () => entrySchema({ ...facts, trips: [january], ...known }).validateSync(day);
  assert.throws(save('2027-01-29'), /entryBeforeExit/);
  assert.throws(save(''), /entryCleared/);
  assert.doesNotThrow(save('2027-01-30'));
  assert.doesNotThrow(save('', { profile: {} }));
});

test('an entry date that is corrected back and then forward is still the same entry', () => {
  const edited = {
    ...profile,
    entryDate: '2027-04-03',
    holdsPermit: true,
    holdsPermitForEntry: '2027-04-01',
  };
  const steps = [
    { id: 'medical', state: 'done', forEntry: '2027-04-01' },
    { id: 'registration', state: 'done', forEntry: '2027-01-01' },
  ];
  const edits = correctEntry(edited, '2027-03-03', steps);
  assert.deepEqual(
    edits.map(({ id, body }) => `${id} ${body.holdsPermitForEntry ?? body.forEntry}`),
    ['profile 2027-04-03', 'medical 2027-04-03'],
  );
});
