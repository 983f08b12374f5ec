import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paidMonths, patentCover } from '../../patent/index.js';
import { answering, worker } from '../../path/__tests__/workers.js';
import { stepOf } from '../../path/index.js';
import { defaultReference as reference } from '../../reference/index.js';
import { findProblem } from '../../sync/problems.js';
import { elsewhereSchema, possibleDuplicate, manualPaymentBody, manualPaymentId } from '../elsewhere.js';
import { allPayments, latestReceipts } from '../index.js';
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
const factsOn = (today, more) => worker({ entryDate: '2027-01-10' }, { documents: [patent], today, ...more });

test('one month and then another end on the same day as two at once', () => {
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
    stepOf(facts, 'patent').state,
    facts.deadlines.find(({ source }) => source === 'patentPayment').dueDate,
  ];
  assert.deepEqual(standing(factsOn('2027-03-05')), ['overdue', '2027-02-27']);
  assert.deepEqual(standing(factsOn('2027-03-05', { manualPayments: [elsewhere('2027-02-20', 1)] })), [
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
  assert.equal(totalWith('2027-02-10', '2700000009'), 3);
});

test("a payment after the paid-through day, by the worker's clock, extends nothing until the gap is filled", () => {
  function standing(payment, manualPayments = []) {
    const { patent } = factsOn('2027-03-01', { patentPayments: [payment], manualPayments });
    return [patent.paidThrough, patent.standing];
  }
  const afterMidnight = inApp('2027-02-27T21:30:00Z', 1);
  const [inTime, late] = [
    ['2027-03-30', 'paid'],
    ['2027-02-27', 'paidLate'],
  ];
  assert.deepEqual(standing(inApp('2027-02-27T20:30:00Z', 1)), inTime);
  assert.deepEqual(standing(inApp('2027-02-27T20:30:00Z', 1, { utcOffsetMinutes: 300 })), late);
  assert.deepEqual(standing(afterMidnight), late);
  assert.deepEqual(standing(afterMidnight, [elsewhere('2027-02-20', 1)]), ['2027-04-29', 'paid']);
});

test('a payment in the app adds to one recorded earlier that day, and one recorded after it is a question', () => {
  const paying = (coversUntil) =>
    factsOn('2027-02-20', {
      manualPayments: [elsewhere('2027-02-20', 2)],
      patentPayments: [inApp('2027-02-20T09:00:00Z', 2, { coversUntil })],
    });
  assert.equal(paying('2027-06-29').patent.monthsPaid, 5);
  const doubtful = paying('2027-04-29');
  const { id } = doubtful.questions.find(({ kind }) => kind === 'repeatPayment');
  const outcomes = [doubtful, answering(doubtful, id, true), answering(doubtful, id, false)];
  assert.deepEqual(
    outcomes.map(({ patent }) => patent.monthsPaid),
    [3, 5, 3],
  );
});

test('a second payment on one day gets an id of its own', () => {
  const first = elsewhere('2027-02-20', 1);
  assert.equal(manualPaymentId(patent, '2027-02-20', [first]), `${first.id}:2`);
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
  const facts = factsOn('2027-02-20', { reference: { ...reference, ...tables } });
  assert.deepEqual(paymentOffer(facts), { obstacle: 'noRate' });
  assert.equal(paymentOffer(facts, { allowOldRate: true }).choices[1].amountMinor, 2_000_000);
});

test('nothing is offered without a patent, after a lapse, or after its twelve months', () => {
  assert.deepEqual(paymentOffer(factsOn('2027-02-28')), { obstacle: 'patentLapsed' });
  assert.deepEqual(paymentOffer(factsOn('2027-02-20', { documents: [] })), {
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
  assert.equal(problem('1927-02-20', 1, { amongTypedMonths: true }), 'longBeforeIssue');
  assert.equal(problem('2027-01-25', 1), 'beforeIssue');
  assert.equal(problem('2027-01-25', 1, { amongTypedMonths: true }), undefined);
  assert.equal(problem('2027-01-25', 2, { amongTypedMonths: true }), 'overTyped');
  assert.equal(problem('2027-04-20', 1, { amongTypedMonths: null }), 'required');
  assert.equal(possibleDuplicate(patent, others, '2027-02-22'), others[0]);
  assert.equal(possibleDuplicate(patent, others, '2027-03-20'), undefined);
});

test('a payment that the worker enters while the gateway is silent counts once when "paid" comes', () => {
  const createdAt = '2027-02-20T09:00:00Z';
  const silent = inApp(null, 1, { id: 'one', state: 'cancelled', unanswered: true, createdAt });
  const confirmed = inApp(createdAt, 1, { id: 'one' });
  const throughAfterEntering = (known) => {
    const entered = manualPaymentBody(patent, entry('2027-02-20', 1), allPayments([known]));
    return patentCover(patent, allPayments([confirmed], [entered])).paidThrough;
  };
  assert.equal(possibleDuplicate(patent, allPayments([silent]), '2027-02-21').id, 'one');
  assert.equal(possibleDuplicate(patent, allPayments([silent]), '2027-03-21'), undefined);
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
