import { addDays, addMonths, isDay } from '../calendar/index.js';

export const MAX_PATENT_MONTHS = 12;

/** A payment takes days to reach the ministry, and a patent has no grace period. */
export const PAY_EARLY_DAYS = 4;

/** All months are added to the issue day at once, so short months don't wear the day down. */
export const paidThrough = (issueDate, months) => addDays(addMonths(issueDate, months), -1);

export const patentNumberOf = ({ fields }) => [fields?.series, fields?.number].filter(Boolean).join(' ');

/**
 * A worker may type next year's patent over this one, and its payments must not follow. They do
 * outlive a corrected number, or a corrected issue day.
 */
export function isPaymentFor(patentDocument, payment) {
  const { id, issueDate } = patentDocument;
  const { patentDocumentId, patentIssueDate = issueDate, patentNumber, paidOn } = payment;
  if (patentDocumentId !== id) return false;
  return (
    patentIssueDate === issueDate || (patentNumber === patentNumberOf(patentDocument) && paidOn >= issueDate)
  );
}

/** Pending is not paid, and months that are counted already are not counted again. */
export const addsMonths = ({ state, amongTypedMonths, isRepeat }) =>
  state === 'paid' && !amongTypedMonths && !isRepeat;

export const countedPayments = (patentDocument, payments) =>
  payments.filter((payment) => addsMonths(payment) && isPaymentFor(patentDocument, payment));

/** The months typed on the document, paid in the app and recorded as paid elsewhere, and their `total`. */
export function paidMonths(patentDocument, payments = []) {
  const typed = Math.max(0, Math.trunc(Number(patentDocument.fields?.monthsPaid)) || 0);
  const parts = { typed, inApp: 0, elsewhere: 0 };
  for (const { months, enteredByWorker } of countedPayments(patentDocument, payments)) {
    parts[enteredByWorker ? 'elsewhere' : 'inApp'] += months;
  }
  return { ...parts, total: typed + parts.inApp + parts.elsewhere };
}

/** How long a patent is paid for. Null while the issue date or the months are unknown. */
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
  };
}

/** The month's advance in kopecks, or null. Another year's rate never stands in for a missing one. */
export function monthlyRate(reference, region, year) {
  return reference.regions.find(({ code }) => code === region)?.monthlyKopecks[year] ?? null;
}
