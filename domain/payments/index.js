import { moscowDay } from '../calendar/index.js';
import { countedPayments, paidMonths, paidThrough } from '../patent/index.js';

/** A payment is polled for this long, and blocks another meanwhile. */
export const PENDING_MS = 24 * 60 * 60 * 1000;

const fromServer = (payment) => ({ ...payment, paidOn: payment.paidAt && moscowDay(payment.paidAt) });
const fromWorker = (payment, inApp) => ({
  ...payment,
  state: 'paid',
  paidAt: payment.paidOn,
  enteredByWorker: true,
  isRepeat: !payment.besidesAppPayment && Boolean(paidInAppOn(inApp, payment)),
});

/** A paid payment as one that the worker entered, under the same id. Null for any other. */
export function asPaidElsewhere({ id, body }) {
  const { state, paidAt, patentDocumentId, patentNumber, patentIssueDate, months, receiptImageId } = body;
  if (state !== 'paid' || Number.isNaN(Date.parse(paidAt))) return null;
  const patent = { patentDocumentId, patentNumber, patentIssueDate };
  const payment = { paidOn: moscowDay(paidAt), months, amongTypedMonths: false, besidesAppPayment: true };
  return {
    kind: 'manualPayment',
    id,
    body: { ...patent, ...payment, receiptImageId: receiptImageId ?? null },
  };
}

/** The payment that the gateway confirmed for this patent on this day, if any. */
export const paidInAppOn = (payments, { patentDocumentId, paidOn }) =>
  payments.find(
    (its) =>
      its.state === 'paid' &&
      !its.enteredByWorker &&
      its.patentDocumentId === patentDocumentId &&
      its.paidOn === paidOn,
  );

/**
 * Both kinds of record as one list: `facts.payments`. A paid one has its day in `paidOn`. The gateway's word can
 * come after the worker has entered the same payment, and that entry then `isRepeat`.
 */
export function allPayments(patentPayments = [], manualPayments = []) {
  const inApp = patentPayments.map(fromServer);
  // What `asPaidElsewhere` made must not be listed beside the payment itself, should that come back.
  const paidIds = new Set(inApp.filter(({ state }) => state === 'paid').map(({ id }) => id));
  const entered = manualPayments.filter(({ id }) => !paidIds.has(id));
  return [...inApp, ...entered.map((payment) => fromWorker(payment, inApp))];
}

const timeOf = ({ paidAt, createdAt }) => paidAt ?? createdAt;

export const newestFirst = (payments) => [...payments].sort((a, b) => (timeOf(a) < timeOf(b) ? 1 : -1));

/** The newest paid payments that have a receipt image. */
export function latestReceipts({ payments }, count) {
  const hasReceipt = ({ state, receiptImageId, isRepeat }) => state === 'paid' && receiptImageId && !isRepeat;
  return newestFirst(payments.filter(hasReceipt)).slice(0, count);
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
