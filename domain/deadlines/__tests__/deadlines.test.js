import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paper, patent, payment, worker } from '../../path/__tests__/workers.js';
import { listDeadlines } from '../index.js';

const linesOf = (deadlines) =>
  deadlines.map(({ source, subject, dueDate }) => `${dueDate} ${source} ${subject}`);
const besidesSteps = (facts) => linesOf(listDeadlines(facts).filter(({ source }) => source !== 'step'));

test('a new worker has the steps, then the last permitted day, soonest first', () => {
  assert.deepEqual(linesOf(listDeadlines(worker())), [
    '2027-01-17 step registration',
    '2027-02-01 step medical',
    '2027-02-01 step fingerprinting',
    '2027-02-01 step exam',
    '2027-02-01 step patent',
    '2027-04-02 stay lastPermittedDay',
    '2028-02-01 step repeatMedical',
  ]);
});

test("without an entry date, only documents' own dates remain", () => {
  assert.deepEqual(listDeadlines(worker({ entryDate: null })), []);
  const documents = [paper('insurance', { expiryDate: '2027-01-05' })];
  const [deadline, ...others] = listDeadlines(worker({ entryDate: null }, { documents }));
  assert.deepEqual([deadline.refId, deadline.daysLeft, others], ['insurance-1', -1, []]);
});

test('a payment moves the next one under the same id, until the twelfth month', () => {
  const paying = (...payments) =>
    worker({}, { documents: [patent('2027-01-31', 1)], payments, today: '2027-02-01' });
  const next = (facts) => listDeadlines(facts).find(({ source }) => source === 'patentPayment');
  assert.deepEqual([next(paying()).dueDate, next(paying()).payBy], ['2027-02-27', '2027-02-23']);
  assert.equal(next(paying(payment(1))).dueDate, '2027-03-30');
  assert.equal(next(paying(payment(1))).id, next(paying()).id);
  assert.deepEqual(besidesSteps(paying(payment(11))), ['2028-01-30 document patent']);
});

test('a lapsed patent is listed once, as its missed payment', () => {
  const facts = worker({}, { documents: [patent('2027-01-31', 1)], today: '2027-03-01' });
  assert.deepEqual(besidesSteps(facts), ['2027-02-27 patentPayment patentPayment']);
  assert.ok(!listDeadlines(facts).some(({ subject }) => subject === 'patent'));
});

test('a visa and a permit are to be extended ahead of their ends', () => {
  const documents = ['visa', 'workPermit'].map((type) => paper(type, { expiryDate: '2027-10-29' }));
  const lines = linesOf(listDeadlines(worker({ status: 'visa', citizenship: 'IND' }, { documents })));
  assert.deepEqual(
    lines.filter((line) => /visa|permit/i.test(line)),
    [
      '2027-07-31 step permitExtension',
      '2027-10-01 step visaExtension',
      '2027-10-29 document visa',
      '2027-10-29 document workPermit',
    ],
  );
});

test('a replaced document has no deadline', () => {
  const documents = ['2027-01-01', '2027-03-01'].map((expiryDate, at) =>
    paper('insurance', { expiryDate }, at + 1),
  );
  assert.deepEqual(besidesSteps(worker({ status: 'visa' }, { documents })), [
    '2027-03-01 document insurance',
  ]);
});

test('a worker whose stay a patent, contract or visa sets is not warned of an overstay', () => {
  const today = '2027-06-01';
  const covered = [
    worker({}, { today, documents: [patent('2027-01-31', 6)] }),
    worker({ holdsPermit: true, holdsPermitForEntry: '2027-01-03' }, { today }),
    worker({ status: 'eaeu', citizenship: 'KGZ' }, { today, documents: [paper('contract', {})] }),
    worker({ status: 'visa', citizenship: 'IND' }, { today }),
  ];
  for (const facts of covered) assert.doesNotMatch(besidesSteps(facts).join(), /lastPermittedDay/);
});

test("this entry's migration card can shorten the stay, and never lengthens it", () => {
  const withCard = (entryDate, stayUntil) =>
    besidesSteps(worker({}, { documents: [paper('migrationCard', { entryDate, stayUntil })] }));
  assert.deepEqual(withCard('2027-01-03', '2027-02-15'), ['2027-02-15 stay lastPermittedDay']);
  assert.deepEqual(withCard('2027-01-03', '2027-06-01'), ['2027-04-02 stay lastPermittedDay']);
  assert.deepEqual(withCard('2026-05-01', '2026-07-29'), ['2027-04-02 stay lastPermittedDay']);
});
