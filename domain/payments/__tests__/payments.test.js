import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDeadlines } from '../../deadlines/index.js';
import { paidMonths, patentCover } from '../../patent/index.js';
import { buildPath } from '../../path/index.js';
import { defaultReference as reference } from '../../reference/index.js';
import { findProblem } from '../../sync/problems.js';
import { elsewhereSchema, likelyTwin, manualPaymentBody, manualPaymentId } from '../elsewhere.js';
import { allPayments, latePayment, latestReceipts } from '../index.js';
import { knownRate, paymentOffer } from '../offer.js';

const patent = {
  id: 'patent-1',
  type: 'patent',
  issueDate: '2027-01-31',
  fields: { series: '77', number: '2600000001', region: '77', monthsPaid: 1 },
};
const entry = (paidOn, months, more) => ({
  paidOn,
  months,
  amongTypedMonths: false,
  receiptImageId: null,
  ...more,
});
const elsewhere = (...values) => ({
  id: manualPaymentId(patent, values[0]),
  ...manualPaymentBody(patent, entry(...values)),
});
const inApp = (paidAt, months, more) => ({
  id: paidAt,
  patentDocumentId: patent.id,
  patentNumber: '77 2600000001',
  patentIssueDate: patent.issueDate,
  state: 'paid',
  paidAt,
  months,
  ...more,
});
const factsOn = (today, payments = []) => ({
  profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-10' },
  documents: [patent],
  steps: [],
  trips: [],
  payments,
  reference,
  today,
});

test('case 14: one month and then another end on the same day as two at once', () => {
  assert.equal(patentCover(patent).paidThrough, '2027-02-27');
  const { choices } = paymentOffer(factsOn('2027-02-20'), { allowOldRate: true });
  assert.deepEqual([choices[0].coversUntil, choices.length], ['2027-03-30', 11]);
  for (const payments of [
    allPayments([inApp('2027-02-20T09:00:00Z', 1)]),
    allPayments([], [elsewhere('2027-02-20', 1)]),
  ]) {
    assert.equal(patentCover(patent, payments).paidThrough, '2027-03-30');
  }
});

test('the deadline and the patent step follow a recorded payment', () => {
  const standing = (facts) => [
    buildPath(facts).steps.find(({ kind }) => kind === 'patent').state,
    listDeadlines(facts).find(({ source }) => source === 'patentPayment').dueDate,
  ];
  assert.deepEqual(standing(factsOn('2027-03-05')), ['overdue', '2027-02-27']);
  assert.deepEqual(standing(factsOn('2027-03-05', allPayments([], [elsewhere('2027-02-20', 1)]))), [
    'done',
    '2027-03-30',
  ]);
});

test('a receipt for typed months, and a payment that is not paid, add nothing', () => {
  const payments = allPayments(
    [inApp('2027-02-20T09:00:00Z', 2), inApp(null, 5, { state: 'pending' })],
    [elsewhere('2027-01-25', 1, { amongTypedMonths: true }), elsewhere('2027-04-20', 3)],
  );
  assert.deepEqual(paidMonths(patent, payments), { typed: 1, inApp: 2, elsewhere: 3, total: 6 });
});

test("payments outlive a corrected patent, but do not follow next year's typed over it", () => {
  const payments = allPayments([inApp('2027-02-20T09:00:00Z', 2)]);
  const totalWith = (issueDate, number) =>
    paidMonths({ ...patent, issueDate, fields: { ...patent.fields, number } }, payments).total;
  assert.equal(totalWith('2027-01-31', '2600000002'), 3);
  assert.equal(totalWith('2027-01-30', '2600000001'), 3);
  assert.equal(totalWith('2028-01-31', '2600000001'), 1);
  assert.equal(totalWith('2027-02-10', '2700000009'), 1);
});

test('a payment after the paid-through day, by Moscow time, is late until the gap is filled', () => {
  const afterMidnight = inApp('2027-02-27T21:30:00Z', 1);
  assert.equal(latePayment(patent, allPayments([inApp('2027-02-27T20:30:00Z', 1)])), null);
  assert.equal(latePayment(patent, allPayments([afterMidnight])).paidOn, '2027-02-28');
  assert.equal(latePayment(patent, allPayments([afterMidnight], [elsewhere('2027-02-20', 1)])), null);
});

test("a missing year's rate is named with its own year, and only the demo pays at it", () => {
  const tables = { regions: [{ code: '77', monthlyKopecks: { 2025: 890_000, 2026: 1_000_000, 2029: 5 } }] };
  assert.deepEqual(knownRate(tables, '77', '2027-01-06'), {
    year: 2026,
    monthlyKopecks: 1_000_000,
    isCurrent: false,
  });
  assert.equal(knownRate(tables, '77', '2024-01-06'), null);
  assert.equal(knownRate(tables, '00', '2026-01-06'), null);
  const facts = { ...factsOn('2027-02-20'), reference: tables };
  assert.deepEqual(paymentOffer(facts), { obstacle: 'noRate' });
  assert.equal(paymentOffer(facts, { allowOldRate: true }).choices[1].amountMinor, 2_000_000);
});

test('nothing is offered without a patent, or after its twelve months', () => {
  assert.deepEqual(paymentOffer({ ...factsOn('2027-02-20'), documents: [] }), {
    obstacle: 'patentIncomplete',
  });
  assert.deepEqual(paymentOffer(factsOn('2028-01-31')), { obstacle: 'patentEnded' });
});

test('an entry that would count months twice, or past twelve, is refused with the reason', () => {
  const others = allPayments([], [elsewhere('2027-02-20', 2)]);
  const problem = (...values) =>
    findProblem(elsewhereSchema({ patent, others, today: '2027-04-20' }), entry(...values))?.code;
  assert.equal(problem('2027-04-20', 9), undefined);
  assert.equal(problem('2027-04-20', 10), 'overTwelve');
  assert.equal(problem('2027-04-21', 1), 'inFuture');
  assert.equal(problem('20.13.2027', 1), 'invalidDate');
  assert.equal(problem('2027-02-20', 1), 'sameDay');
  assert.equal(problem('2027-01-25', 1), 'beforeIssue');
  assert.equal(problem('2027-01-25', 1, { amongTypedMonths: true }), undefined);
  assert.equal(problem('2027-01-25', 2, { amongTypedMonths: true }), 'overTyped');
  assert.equal(problem('2027-04-20', 1, { amongTypedMonths: null }), 'required');
  assert.equal(likelyTwin(patent, others, '2027-02-22'), others[0]);
  assert.equal(likelyTwin(patent, others, '2027-03-20'), undefined);
});

test('a payment that the worker enters while the gateway is silent counts once when "paid" comes', () => {
  const createdAt = '2027-02-20T09:00:00Z';
  const silent = inApp(null, 1, { id: 'one', state: 'cancelled', unanswered: true, createdAt });
  const confirmed = inApp(createdAt, 1, { id: 'one' });
  const throughAfterEntering = (known) => {
    const entered = manualPaymentBody(patent, entry('2027-02-20', 1), allPayments([known]));
    return patentCover(patent, allPayments([confirmed], [entered])).paidThrough;
  };
  assert.equal(likelyTwin(patent, allPayments([silent]), '2027-02-21').id, 'one');
  assert.equal(likelyTwin(patent, allPayments([silent]), '2027-03-21'), undefined);
  assert.equal(throughAfterEntering(silent), '2027-03-30');
  assert.equal(
    throughAfterEntering(confirmed),
    '2027-04-29',
    'the worker saw it paid, and said that this is another',
  );
});

test('the latest receipts are of both kinds, newest first', () => {
  const payments = allPayments(
    [inApp('2027-02-20T09:00:00Z', 1, { receiptImageId: 'a' }), inApp('2027-05-20T09:00:00Z', 1)],
    [
      elsewhere('2027-03-20', 1, { receiptImageId: 'b' }),
      elsewhere('2027-02-20', 1, { receiptImageId: 'a, entered again' }),
      elsewhere('2027-01-25', 1, { receiptImageId: 'c' }),
      elsewhere('2027-01-20', 1, { receiptImageId: 'd' }),
    ],
  );
  assert.deepEqual(
    latestReceipts({ payments }, 3).map(({ receiptImageId }) => receiptImageId),
    ['b', 'a', 'c'],
  );
});
