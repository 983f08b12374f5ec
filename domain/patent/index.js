import { addDays, addMonths, isDay } from '../calendar/index.js';

export const MAX_PATENT_MONTHS = 12;

/** A payment takes days to reach the ministry, and a patent has no grace period. */
export const PAY_EARLY_DAYS = 4;

/** All months are added to the issue day at once, so short months don't wear the day down. */
export const paidThrough = (issueDate, months) => addDays(addMonths(issueDate, months), -1);

/**
 * How long a patent is paid for: the months typed on the document, plus its paid payments.
 * Null while the issue date or the months are unknown.
 */
export function patentCover(patentDocument, payments = []) {
  if (!isDay(patentDocument?.issueDate)) return null;
  const typedMonths = Math.max(0, Math.trunc(Number(patentDocument.fields?.monthsPaid)) || 0);
  const months = payments
    .filter((payment) => payment.state === 'paid' && payment.patentDocumentId === patentDocument.id)
    .reduce((sum, payment) => sum + payment.months, typedMonths);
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
