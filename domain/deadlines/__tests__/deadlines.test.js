import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EAEU, paper, patent, payment, VISA, worker } from '../../path/__tests__/workers.js';

const linesOf = (deadlines) =>
  deadlines.map(({ source, subject, dueDate }) => `${dueDate} ${source} ${subject}`);
const besidesSteps = ({ deadlines }) => linesOf(deadlines.filter(({ source }) => source !== 'step'));

test('a new worker has the steps, then the last permitted day, soonest first', () => {
  assert.deepEqual(linesOf(worker().deadlines), [
    '2027-01-17 step registration',
    '2027-02-01 step medical',
    '2027-02-01 step fingerprinting',
    '2027-02-01 step exam',
    '2027-02-01 step patent',
    '2027-04-02 stay lastPermittedDay',
  ]);
});

test("without an entry date, only documents' own dates remain", () => {
  const documents = [paper('insurance', { expiryDate: '2027-01-05' })];
  const [deadline, ...others] = worker({ entryDate: null }, { documents }).deadlines;
  assert.deepEqual([deadline.refId, deadline.daysLeft, others], ['insurance-1', -1, []]);
});

test('a payment moves the next one under the same id, until the twelfth month', () => {
  const paying = (...patentPayments) =>
    worker({}, { documents: [patent('2027-01-31', 1)], patentPayments, today: '2027-02-01' });
  const next = ({ deadlines }) => deadlines.find(({ source }) => source === 'patentPayment');
  assert.deepEqual([next(paying()).dueDate, next(paying()).payBy], ['2027-02-27', '2027-02-23']);
  assert.equal(next(paying(payment(1))).dueDate, '2027-03-30');
  assert.equal(next(paying(payment(1))).id, next(paying()).id);
  assert.deepEqual(besidesSteps(paying(payment(11))), ['2028-01-30 document patent']);
});

test('the payment leads a step that is due on the same day', () => {
  const documents = [patent('2027-01-31', 2)];
  const { deadlines, next } = worker({ entryDate: null }, { documents, today: '2027-03-20' });
  assert.deepEqual([deadlines[0].source, deadlines[0].dueDate], ['step', '2027-03-30']);
  assert.deepEqual(linesOf([next]), ['2027-03-30 patentPayment patentPayment']);
});

test('a lapsed patent is listed once, as its missed payment, with any visa-free days that remain', () => {
  const lapsed = (today) => worker({}, { documents: [patent('2027-01-31', 1)], today });
  const missed = '2027-02-27 patentPayment patentPayment';
  assert.deepEqual(besidesSteps(lapsed('2027-03-01')), [missed, '2027-04-02 stay lastPermittedDay']);
  assert.deepEqual(linesOf(lapsed('2027-05-01').deadlines), ['2027-01-17 step registration', missed]);
});

test('a replaced document has no deadline', () => {
  const documents = ['2027-01-01', '2027-03-01'].map((expiryDate, at) =>
    paper('insurance', { expiryDate }, at + 1),
  );
  assert.deepEqual(besidesSteps(worker(VISA, { documents })), ['2027-03-01 document insurance']);
});

test('a worker whose stay a patent, contract or visa sets is not warned of an overstay', () => {
  const today = '2027-06-01';
  const covered = [
    worker({}, { today, documents: [patent('2027-01-31', 6)] }),
    worker({ holdsPermit: true, holdsPermitForEntry: '2027-01-03' }, { today }),
    worker(EAEU, { today, documents: [paper('contract', {})] }),
    worker(VISA, { today }),
  ];
  for (const situation of covered) assert.doesNotMatch(besidesSteps(situation).join(), /lastPermittedDay/);
});

test("this entry's migration card can shorten the stay, and never lengthens it", () => {
  const withCard = (entryDate, stayUntil) =>
    besidesSteps(worker({}, { documents: [paper('migrationCard', { entryDate, stayUntil })] }));
  assert.deepEqual(withCard('2027-01-03', '2027-02-15'), ['2027-02-15 stay lastPermittedDay']);
  assert.deepEqual(withCard('2027-01-03', '2027-06-01'), ['2027-04-02 stay lastPermittedDay']);
  assert.deepEqual(withCard('2026-05-01', '2026-07-29'), ['2027-04-02 stay lastPermittedDay']);
});
