// What each receipt is, taken by itself.
import { addDays, compareDays, isDay, yearOf } from '../calendar/index.js';
import { MAX_PATENT_MONTHS, monthlyRate, paidThrough } from '../patent/index.js';
import { receiptFromPictures } from '../payments/receipts.js';
import { isPatentKbk } from '../payments/treasury.js';
import { fieldsOf } from './fields.js';
import { reviewFields } from './rows.js';
import { suggestionsOf, valuesOf } from './sheets.js';

// Under a month, so that the last payment for one patent is not taken as the first for the next.
const FIRST_ADVANCE_DAYS = 27;
const ROUBLE = 100;

/** The patent whose year a payment of this day belongs to. */
function patentPaidOn(paidOn, documents) {
  const [latest] = documents
    .filter(({ type, trashedAt, issueDate }) => type === 'patent' && !trashedAt && isDay(issueDate))
    .filter(({ issueDate }) => issueDate <= addDays(paidOn, FIRST_ADVANCE_DAYS))
    .sort((a, b) => compareDays(b.issueDate, a.issueDate));
  return latest && paidOn <= paidThrough(latest.issueDate, MAX_PATENT_MONTHS) ? latest : null;
}

/** The whole months in a sum, or null. It may be rounded up to a rouble a month, but never fall short. */
export function monthsIn(amountMinor, rate) {
  const months = amountMinor && rate ? Math.floor(amountMinor / rate) : 0;
  return months >= 1 && months <= MAX_PATENT_MONTHS && amountMinor - months * rate < months * ROUBLE
    ? months
    : null;
}

/** The worker's INN, as saved or as a patent among the `sheets` prints it. */
export const ownInnsOf = (documents, sheets) =>
  [
    ...documents
      .filter(({ type, trashedAt }) => type === 'inn' && !trashedAt)
      .map(({ fields }) => fields.number),
    ...sheets.map(({ reading }) => reading?.type === 'patent' && reading.fields.inn?.value),
  ].filter(Boolean);

/** Why the money may not have gone to this worker's patent. */
export const warningsOf = ({ kbk, payerInn }, { ownInns, reference }) =>
  [
    kbk && !isPatentKbk(kbk, reference) && 'otherKbk',
    payerInn && ownInns.length > 0 && !ownInns.includes(payerInn) && 'otherInn',
  ].filter(Boolean);

/**
 * A group of sheets as a receipt: its `rows`, its `warnings`, the `payment` that it shows, and the `patent` and
 * `rate` of that day. With a `keptBecause` it is no patent payment, and is kept as a plain paper.
 */
export function reviewReceipt(group, { documents, reference, today, ownInns }) {
  const { sheets, answers } = group;
  const suggestions = suggestionsOf(sheets, 'receipt');
  const read = valuesOf(suggestions);
  const { rows, values } = reviewFields(fieldsOf('receipt'), { suggestions, typed: answers.typed, today });
  const sound = (name) =>
    rows.find(({ field }) => field.name === name).problem ? undefined : values[name] || undefined;
  const [paidOn, amountMinor] = ['paidOn', 'amountMinor'].map(sound);
  const patent = paidOn && patentPaidOn(paidOn, documents);
  const rate = patent ? monthlyRate(reference, patent.fields.region, yearOf(paidOn)) : null;
  const divided = monthsIn(amountMinor, rate);
  const isUnpaid = sheets.some(({ reading }) => reading?.isUnpaid);
  const warnings = [
    ...(isUnpaid ? ['unpaid'] : []),
    ...(patent ? warningsOf(read, { ownInns, reference }) : []),
  ];
  const isForPatent = answers.isForPatent ?? warnings.length === 0;
  const payment = {
    ...receiptFromPictures(sheets),
    paidOn,
    amountMinor,
    months: divided ?? answers.months,
    operationId: read.operationId,
    paidTime: read.paidAt,
    oktmo: read.oktmo,
  };
  const keptBecause =
    (!paidOn && 'noDay') || (!patent && 'noPatent') || (!isForPatent && 'notForPatent') || null;
  return { ...group, rows, read, warnings, payment, patent, rate, isDivided: Boolean(divided), keptBecause };
}
