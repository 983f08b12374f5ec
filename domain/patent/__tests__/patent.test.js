import assert from 'node:assert/strict';
import { test } from 'node:test';
import { patent, payment } from '../../path/__tests__/workers.js';
import { defaultReference } from '../../reference/index.js';
import { monthlyRate, paidThrough, patentCover } from '../index.js';

test('two single months cover the same days as one payment of two', () => {
  assert.equal(patentCover(patent('2027-01-31', 1), []).paidThrough, '2027-02-27');
  assert.equal(patentCover(patent('2027-01-31', 1), [payment(1)]).paidThrough, '2027-03-30');
  assert.equal(patentCover(patent('2027-01-31', 0), [payment(2)]).paidThrough, '2027-03-30');
  assert.equal(paidThrough('2027-03-10', 1), '2027-04-09');
});

test('only paid payments for this patent count', () => {
  const others = [
    payment(1, 'pending'),
    payment(1, 'failed'),
    { ...payment(1), patentDocumentId: 'patent-2' },
  ];
  assert.equal(patentCover(patent('2027-03-10', 1), others).monthsPaid, 1);
});

test('cover ends twelve months from issue', () => {
  assert.deepEqual(patentCover(patent('2027-03-10', 11), [payment(3)]), {
    monthsPaid: 12,
    monthsLeft: 0,
    paidThrough: '2028-03-09',
    lastPossibleDay: '2028-03-09',
    latePayments: [],
  });
});

test('cover is unknown without an issue date or months', () => {
  for (const document of [null, patent(null, 2), patent('2027-03-10')]) {
    assert.equal(patentCover(document, []), null);
  }
});

test("a missing year's rate is not taken from another year", () => {
  assert.equal(monthlyRate(defaultReference, '01', 2026), 818_500);
  assert.equal(monthlyRate(defaultReference, '01', 2027), null);
  assert.equal(monthlyRate(defaultReference, '00', 2026), null);
});
