import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMonths } from '../../calendar/index.js';
import { documentFromValues } from '../../documents/index.js';
import { answered, openVault, PATENT, RATE, receipt, sheet } from './pile.js';

/** The first is the advance, paid five days before the patent's issue. */
const MONTHLY = Array.from({ length: 7 }, (_, index) => receipt(addMonths('2026-06-10', index)));
const withPatent = (monthsPaid, more) => openVault({ patent: { ...PATENT, monthsPaid }, ...more });
const asFurther = (sheets, answers) => answered(sheets, { areAmongTyped: false, ...answers });
const FOR_PATENT = {
  patentDocumentId: 'patent-1',
  patentNumber: '77 2600000001',
  patentIssueDate: PATENT.issueDate,
};

test('a new patent is paid for by its receipts with no question, in any order and however often they repeat', () => {
  const pile = [sheet('patent', PATENT), ...MONTHLY];
  fc.assert(
    fc.property(fc.shuffledSubarray(pile, { minLength: pile.length }), fc.subarray(MONTHLY), (all, again) => {
      const vault = openVault();
      const copies = again.map((each) => ({ ...each, id: randomUUID(), fileId: randomUUID() }));
      vault.confirm([...all, ...copies]);
      vault.confirm(copies);
      assert.deepEqual(
        [vault.situation().patent.paidThrough, vault.list('manualPayment').length],
        ['2027-01-14', 7],
      );
    }),
    { seed: 14, numRuns: 25 },
  );
});

test('whether receipts are among the typed months is asked once, with the day that each answer gives', () => {
  const vault = withPatent(3);
  const { typedQuestion, obstacleId } = vault.review(MONTHLY.slice(1, 3));
  assert.deepEqual(
    [obstacleId, typedQuestion.ifYes.paidThrough, typedQuestion.ifNo.paidThrough],
    ['typedMonths', '2026-09-14', '2026-11-14'],
  );
  vault.confirm(answered(MONTHLY.slice(0, 5), { areAmongTyped: true }));
  assert.equal(vault.monthsPaid(), 5);
  vault.confirm([MONTHLY[5]]);
  assert.equal(vault.monthsPaid(), 6);
});

test('a gap among a new patent’s receipts is shown, and its months can then be typed', () => {
  const { cover, papers } = openVault().review([
    sheet('patent', PATENT),
    ...MONTHLY.filter((_, index) => index !== 2),
  ]);
  assert.deepEqual([cover.monthsPaid, cover.latePayments.length], [2, 4]);
  assert.equal(papers[0].rows.at(-1).field.name, 'monthsPaid');
});

test('a sum makes months at its day’s rate, or else is asked about', () => {
  const monthsOf = (amountMinor) =>
    withPatent(1).review([receipt('2026-07-10', { amountMinor })]).receipts[0].payment.months;
  assert.deepEqual([3 * RATE, RATE + 50, RATE - 1, RATE + 15_000, 13 * RATE].map(monthsOf), [
    3,
    1,
    undefined,
    undefined,
    undefined,
  ]);

  const [vault, odd] = [withPatent(1), [receipt('2026-07-10', { amountMinor: 2.5 * RATE })]];
  assert.equal(vault.review(asFurther(odd)).obstacleId, odd[0].id);
  vault.confirm(asFurther(odd, { months: 2 }));
  assert.equal(vault.monthsPaid(), 3);
});

test('two receipts of one day count once or twice by their numbers and times, and a doubt is asked', () => {
  function outcome(one, other) {
    const { receipts, cover } = withPatent(1).review(
      asFurther([one, other].map((read) => receipt('2026-07-10', read))),
    );
    return receipts[1].question ?? cover.monthsPaid - 1;
  }
  assert.equal(outcome({ operationId: '11112222' }, { operationId: '11112222' }), 1);
  assert.equal(outcome({ paidAt: '10:15' }, { paidAt: '10:15:40' }), 1);
  assert.equal(outcome({ operationId: '11112222' }, { operationId: '11119876' }), 2);
  assert.equal(outcome({ paidAt: '10:15' }, { paidAt: '10:19' }), 2);
  assert.equal(outcome({ operationId: '11112222' }, { operationId: '11112227' }), 'isRepeat');
  assert.equal(outcome({ paidAt: '10:15' }, { paidAt: '12:15' }), 'isRepeat');
  assert.equal(outcome({}, {}), 'isRepeat');

  const vault = withPatent(1);
  vault.confirm(asFurther([receipt('2026-07-10'), receipt('2026-07-10')], { isRepeat: false }));
  assert.equal(vault.monthsPaid(), 3);
});

test('a receipt joins the payment that was typed for it, and does not repeat one made in the app', () => {
  const vault = withPatent(1);
  vault.save([
    {
      kind: 'manualPayment',
      id: 'typed',
      body: { ...FOR_PATENT, paidOn: '2026-07-10', months: 1, amongTypedMonths: false },
    },
    {
      kind: 'patentPayment',
      id: 'app',
      body: { ...FOR_PATENT, state: 'paid', paidAt: '2026-08-09T09:00:00Z', months: 1, amountMinor: RATE },
    },
  ]);
  assert.equal(vault.review([MONTHLY[2]]).obstacleId, MONTHLY[2].id);
  vault.confirm([MONTHLY[1], ...answered([MONTHLY[2]], { isRepeat: true })]);
  assert.deepEqual(
    vault.list('manualPayment').map(({ receiptImageId }) => receiptImageId),
    [MONTHLY[1].imageId],
  );
  assert.deepEqual([vault.monthsPaid(), vault.list('page').length], [3, 1]);
});

test('another KBK, another payer or a refusal is warned of, and keeps the picture without counting it', () => {
  const vault = withPatent(1, { inn: { number: '500100732259' } });
  const doubtful = [
    receipt('2026-07-10', { kbk: '18201061201010000510' }),
    receipt('2026-07-11', { payerInn: '773370857141' }),
    receipt('2026-07-12', {}, { reading: { isUnpaid: true } }),
  ];
  assert.deepEqual(
    vault.review(doubtful).receipts.flatMap(({ warnings }) => warnings),
    ['otherKbk', 'otherInn', 'unpaid'],
  );
  assert.equal(vault.review(asFurther([doubtful[1]], { isForPatent: true })).cover.monthsPaid, 2);
  vault.confirm(doubtful);
  assert.deepEqual([vault.monthsPaid(), vault.list('page').length], [1, 3]);
});

test('last year’s receipts and a thirteenth month add nothing', () => {
  const vault = openVault();
  vault.confirm([sheet('patent', PATENT), receipt('2026-04-10'), receipt('2026-05-14'), MONTHLY[0]]);
  vault.confirm([receipt('2026-07-10', { amountMinor: 12 * RATE })]);
  const kept = vault.list('document').filter(({ type }) => type === 'receipt');
  assert.deepEqual([vault.monthsPaid(), kept.length], [1, 3]);
});

test('a receipt that was saved as a paper becomes a payment, and the paper goes to the trash', () => {
  const [vault, id] = [withPatent(1), randomUUID()];
  vault.save([{ kind: 'document', id, body: documentFromValues('receipt', { issueDate: '2026-07-10' }) }]);
  vault.confirm(asFurther([{ ...MONTHLY[1], fromDocumentId: id }]));
  assert.deepEqual([vault.monthsPaid(), vault.situation().inUse.receipt], [2, undefined]);
});
