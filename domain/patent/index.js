import { addDays, addMonths, compareDays, isDay } from '../calendar/index.js';

export const MAX_PATENT_MONTHS = 12;

/** A payment takes days to reach the ministry, and a patent has no grace period. */
export const PAY_EARLY_DAYS = 4;

/** All months are added to the issue day at once, so short months don't wear the day down. */
export const paidThrough = (issueDate, months) => addDays(addMonths(issueDate, months), -1);

export const patentNumberOf = ({ fields }) => [fields?.series, fields?.number].filter(Boolean).join(' ');

/**
 * A payment outlives any correction of its patent. But a worker may type next year's patent over this one,
 * and what was paid before that one's issue must not follow.
 */
export function isPaymentFor({ id, issueDate }, { patentDocumentId, patentIssueDate = issueDate, paidOn }) {
  return patentDocumentId === id && (patentIssueDate === issueDate || paidOn >= issueDate);
}

/** Pending is not paid, and months that are counted already are not counted again. */
export const addsMonths = ({ state, amongTypedMonths, isRepeat }) =>
  state === 'paid' && !amongTypedMonths && !isRepeat;

export const typedMonths = ({ fields }) => Math.max(0, Math.trunc(Number(fields?.monthsPaid)) || 0);

/** The payments that extend a patent, and those that came after its paid months had run out, in order. */
function inTimeAndLate(patentDocument, payments) {
  const paid = payments
    .filter((payment) => addsMonths(payment) && isPaymentFor(patentDocument, payment))
    .sort((a, b) => compareDays(a.paidOn, b.paidOn));
  const { issueDate } = patentDocument;
  let months = typedMonths(patentDocument);
  let count = 0;
  for (const payment of paid) {
    if (months > 0 && isDay(issueDate) && payment.paidOn > paidThrough(issueDate, months)) break;
    months += payment.months;
    count += 1;
  }
  return [paid.slice(0, count), paid.slice(count)];
}

export const countedPayments = (patentDocument, payments) => inTimeAndLate(patentDocument, payments)[0];

/** The months typed on the document, paid in the app and recorded as paid elsewhere, and their `total`. */
export function paidMonths(patentDocument, payments = []) {
  const parts = { typed: typedMonths(patentDocument), inApp: 0, elsewhere: 0 };
  for (const { months, enteredByWorker } of countedPayments(patentDocument, payments)) {
    parts[enteredByWorker ? 'elsewhere' : 'inApp'] += months;
  }
  return { ...parts, total: parts.typed + parts.inApp + parts.elsewhere };
}

/**
 * How long a patent is paid for. Null while the issue date or the months are unknown.
 * `latePayments` are kept, but extend nothing (115-FZ art. 13.3(5)).
 */
export function patentCover(patentDocument, payments = []) {
  if (!isDay(patentDocument?.issueDate)) return null;
  const months = paidMonths(patentDocument, payments).total;
  if (months === 0) return null;

  const monthsPaid = Math.min(months, MAX_PATENT_MONTHS);
  return {
    monthsPaid,
    monthsLeft: MAX_PATENT_MONTHS - monthsPaid,
    paidThrough: paidThrough(patentDocument.issueDate, monthsPaid),
    lastPossibleDay: paidThrough(patentDocument.issueDate, MAX_PATENT_MONTHS),
    latePayments: inTimeAndLate(patentDocument, payments)[1],
  };
}

/**
 * The cover of the patent in use, with its `document`, the day to `payBy` and its `standing`: `paid`, `lapsed`
 * or `paidLate`. A lapsed one `mayBePaid` while a payment that is missing here could still account for today.
 */
export function patentStanding({ inUse, today }) {
  const { document, cover } = inUse.patent ?? {};
  if (!cover) return null;
  const endedAs = cover.latePayments.length > 0 ? 'paidLate' : 'lapsed';
  return {
    ...cover,
    document,
    payBy: addDays(cover.paidThrough, -PAY_EARLY_DAYS),
    standing: cover.paidThrough < today ? endedAs : 'paid',
    mayBePaid: cover.lastPossibleDay >= today,
  };
}

/** The month's advance in kopecks, or null. Another year's rate never stands in for a missing one. */
export function monthlyRate(reference, region, year) {
  return reference.regions.find(({ code }) => code === region)?.monthlyKopecks[year] ?? null;
}
