import { moscowDay } from '../calendar/index.js';
import { countedPayments, paidMonths, paidThrough } from '../patent/index.js';

/** A payment is polled for this long, and blocks another meanwhile. */
export const PENDING_MS = 24 * 60 * 60 * 1000;

const fromServer = (payment) => ({ ...payment, paidOn: payment.paidAt && moscowDay(payment.paidAt) });
const fromWorker = (payment) => ({
  ...payment,
  state: 'paid',
  paidAt: payment.paidOn,
  enteredByWorker: true,
});

/** A paid payment as one that the worker entered, under the same id. Null for any other. */
export function asPaidElsewhere({ id, body }) {
  const { state, paidAt, patentDocumentId, patentNumber, patentIssueDate, months, receiptImageId } = body;
  if (state !== 'paid' || Number.isNaN(Date.parse(paidAt))) return null;
  const patent = { patentDocumentId, patentNumber, patentIssueDate };
  const payment = { paidOn: moscowDay(paidAt), months, amongTypedMonths: false };
  return {
    kind: 'manualPayment',
    id,
    body: { ...patent, ...payment, receiptImageId: receiptImageId ?? null },
  };
}

/** Both kinds of record as one list: `facts.payments`. A paid one has its day in `paidOn`. */
export function allPayments(patentPayments = [], manualPayments = []) {
  // What `asPaidElsewhere` made must not count beside the payment itself, should that come back.
  const paidIds = new Set(patentPayments.filter(({ state }) => state === 'paid').map(({ id }) => id));
  const entered = manualPayments.filter(({ id }) => !paidIds.has(id));
  return [...patentPayments.map(fromServer), ...entered.map(fromWorker)];
}

const timeOf = ({ paidAt, createdAt }) => paidAt ?? createdAt;

export const newestFirst = (payments) => [...payments].sort((a, b) => (timeOf(a) < timeOf(b) ? 1 : -1));

/** The newest paid payments that have a receipt image. */
export function latestReceipts({ payments }, count) {
  return newestFirst(payments.filter(({ state, receiptImageId }) => state === 'paid' && receiptImageId))
    .slice(0, count)
    .map(({ id, receiptImageId, paidAt, paidOn, months, amountMinor = null, enteredByWorker = false }) => ({
      id,
      receiptImageId,
      paidAt,
      paidOn,
      months,
      amountMinor,
      enteredByWorker,
    }));
}

/** The first counted payment that was made after the months before it had run out, or null. */
export function latePayment(patent, payments) {
  let months = paidMonths(patent).typed;
  for (const payment of newestFirst(countedPayments(patent, payments)).reverse()) {
    if (months > 0 && payment.paidOn > paidThrough(patent.issueDate, months)) return payment;
    months += payment.months;
  }
  return null;
}
