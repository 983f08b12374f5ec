// What only the worker can tell for a slip: the OKTMO, and the monthly sum where the table lacks this year's.
import { addMonths, yearOf } from '../calendar/index.js';
import { readValue } from '../documents/index.js';
import { readMoney } from '../intake/money.js';
import { isPaymentFor } from '../patent/index.js';
import { LONGEST_ADVANCE_MONTHS } from './elsewhere.js';
import { newestFirst } from './index.js';
import { knownRate } from './offer.js';
import { MONTHLY_KOPECKS, OKTMO } from './records.js';

/** The scanned slip, unless it dates from an earlier patent, which may have been another region's. */
export const scannedForPatent = (paymentSlip, { patent }) =>
  paymentSlip?.scannedOn >= addMonths(patent.document.issueDate, -LONGEST_ADVANCE_MONTHS)
    ? paymentSlip
    : null;

/** The OKTMO that was read from the `scanned` slip, or else from a receipt for this patent. */
export function oktmoOnPapers(scanned, { patent, payments }) {
  const receipts = newestFirst(payments.filter((payment) => isPaymentFor(patent.document, payment)));
  return [scanned, ...receipts].map((paper) => paper?.oktmo).find((oktmo) => OKTMO.test(oktmo));
}

/** The `value` to store for a typed OKTMO, and the `problem` that bars it. */
export function readOktmo(text) {
  const value = readValue({ input: 'digits' }, text).replace(/^(ОКТМО|OKTMO):?/, '');
  return { value, problem: OKTMO.test(value) ? null : 'oktmo' };
}

function doubtAbout(monthlyKopecks, earlier) {
  if (!earlier) return null;
  if (monthlyKopecks <= earlier.monthlyKopecks) return 'notRaised';
  return monthlyKopecks >= 2 * earlier.monthlyKopecks ? 'severalMonths' : null;
}

/** The same for a typed monthly sum, with a `warning` where it sits oddly beside the last known rate. */
export function readOwnRate(text, { reference, patent, today }) {
  const monthlyKopecks = readMoney(text);
  if (!(monthlyKopecks >= MONTHLY_KOPECKS.min && monthlyKopecks <= MONTHLY_KOPECKS.max))
    return { problem: 'monthlySum' };
  return {
    value: { year: yearOf(today), monthlyKopecks },
    warning: doubtAbout(monthlyKopecks, knownRate(reference, patent.document.fields.region, today)),
  };
}

export const slipDetailsEdit = ({ patent }, changes) => ({
  kind: 'slipDetails',
  id: patent.document.fields.region,
  changes,
});
