// Whether a receipt is for a payment that is listed already. Counting one twice would show a false "paid".
import { daysBetween } from '../calendar/index.js';
import { DUPLICATE_WITHIN_DAYS } from '../payments/elsewhere.js';

const MISREAD_SIGNS = 2;

const bothHave = (one, other, name) => Boolean(one[name] && other[name]);
const minuteOf = ({ paidTime }) => paidTime.slice(0, 5);

/** A bank prints several numbers for one payment, and a photo's digits can be misread. */
function haveOtherNumbers(one, other) {
  if (!bothHave(one, other, 'operationId') || one.operationId.length !== other.operationId.length)
    return false;
  const differing = [...one.operationId].filter((sign, at) => sign !== other.operationId[at]).length;
  return differing > (bothHave(one, other, 'receiptPdfImageId') ? 0 : MISREAD_SIGNS);
}

/** `same`, `unsure` or `other`. */
function likeness(receipt, payment) {
  const agree = (name) => bothHave(receipt, payment, name) && receipt[name] === payment[name];
  if (agree('receiptFileKey')) return 'same';
  const daysApart = Math.abs(daysBetween(receipt.paidOn, payment.paidOn));
  const isOtherSum = bothHave(receipt, payment, 'amountMinor') && !agree('amountMinor');
  if (agree('operationId')) return daysApart === 0 && !isOtherSum ? 'same' : 'unsure';
  if (isOtherSum) return 'other';

  // The day of a payment that was typed or made in the app need not be the bank's.
  if (!payment.receiptFileKey) {
    if (daysApart === 0 && agree('months') && payment.enteredByWorker && !payment.receiptImageId)
      return 'same';
    return daysApart <= DUPLICATE_WITHIN_DAYS ? 'unsure' : 'other';
  }
  if (daysApart > 0 || haveOtherNumbers(receipt, payment)) return 'other';
  if (!bothHave(receipt, payment, 'paidTime')) return 'unsure';
  // A bank's app and its PDF may tell the time in different zones, which changes only the hour.
  if (minuteOf(receipt).slice(3) !== minuteOf(payment).slice(3)) return 'other';
  return minuteOf(receipt) === minuteOf(payment) && !bothHave(receipt, payment, 'operationId')
    ? 'same'
    : 'unsure';
}

/** The paid `payment` that a receipt may be for, and whether that `isCertain`. Null if there is none. */
export function listedTwin(receipt, payments) {
  const distance = ({ paidOn }) => Math.abs(daysBetween(receipt.paidOn, paidOn));
  const paid = payments
    .filter(({ state, paidOn }) => state === 'paid' && paidOn)
    .sort((a, b) => distance(a) - distance(b));
  const that = (wanted) => paid.find((payment) => likeness(receipt, payment) === wanted);
  const payment = that('same') ?? that('unsure');
  return payment ? { payment, isCertain: payment === that('same') } : null;
}
