import { dayAt } from '../calendar/index.js';
import { isPaymentFor, paidThrough, typedMonths } from '../patent/index.js';

/** A payment is polled for this long, and blocks another meanwhile. */
export const PENDING_MS = 24 * 60 * 60 * 1000;

const dayPaid = ({ paidAt, utcOffsetMinutes }) => paidAt && dayAt(paidAt, utcOffsetMinutes);
const fromServer = (payment) => ({ ...payment, paidOn: dayPaid(payment) });
export const fromWorker = (payment) => ({
  ...payment,
  state: 'paid',
  paidAt: payment.paidOn,
  enteredByWorker: true,
});

export const recordKindOf = ({ enteredByWorker }) => (enteredByWorker ? 'manualPayment' : 'patentPayment');

/** A paid payment as one that the worker entered, under the same id. Null for any other. */
export function asPaidElsewhere({ id, body }) {
  const { state, paidAt, patentDocumentId, patentNumber, patentIssueDate, months, receiptImageId } = body;
  if (state !== 'paid' || Number.isNaN(Date.parse(paidAt))) return null;
  const patent = { patentDocumentId, patentNumber, patentIssueDate };
  const payment = { paidOn: dayPaid(body), months, amongTypedMonths: false, besidesAppPayment: true };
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

/** The day that a payment in the app promised shows whether `entry` was already counted when it was made. */
function wasMadeOnTopOf(entry, inApp, { payments, documents }) {
  const patent = documents.find(({ id }) => id === entry.patentDocumentId);
  if (!patent || !inApp.coversUntil || !inApp.patentIssueDate) return false;
  const months = payments
    .filter((each) => each.state === 'paid' && !each.amongTypedMonths && isPaymentFor(patent, each))
    .filter((each) => each.paidOn < entry.paidOn || each === entry || each === inApp)
    .reduce((sum, each) => sum + each.months, typedMonths(patent));
  return inApp.coversUntil >= paidThrough(inApp.patentIssueDate, months);
}

/**
 * Both kinds of record as one list. A paid one has its day in `paidOn`. The gateway's word can come after the
 * worker has entered the same payment, so such an entry `isRepeat` until they say that it is another.
 */
export function allPayments(patentPayments = [], manualPayments = [], documents = []) {
  const inApp = patentPayments.map(fromServer);
  // What `asPaidElsewhere` made must not be listed beside the payment itself, should that come back.
  const paidIds = new Set(inApp.filter(({ state }) => state === 'paid').map(({ id }) => id));
  const entered = manualPayments.filter(({ id }) => !paidIds.has(id)).map(fromWorker);
  const payments = [...inApp, ...entered];
  function isRepeat(entry) {
    const sameDay = !entry.besidesAppPayment && paidInAppOn(inApp, entry);
    return Boolean(sameDay) && !wasMadeOnTopOf(entry, sameDay, { payments, documents });
  }
  return [...inApp, ...entered.map((entry) => ({ ...entry, isRepeat: isRepeat(entry) }))];
}

const timeOf = ({ paidAt, createdAt }) => paidAt ?? createdAt;

export const newestFirst = (payments) => [...payments].sort((a, b) => (timeOf(a) < timeOf(b) ? 1 : -1));

/** The newest paid payments that have a receipt image. */
export function latestReceipts({ payments }, count) {
  const hasReceipt = ({ state, receiptImageId, isRepeat }) => state === 'paid' && receiptImageId && !isRepeat;
  return newestFirst(payments.filter(hasReceipt)).slice(0, count);
}
