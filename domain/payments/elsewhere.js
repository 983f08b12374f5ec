import { daysBetween, isDay } from '../calendar/index.js';
import {
  countedPayments,
  isPaymentFor,
  MAX_PATENT_MONTHS,
  paidMonths,
  patentNumberOf,
} from '../patent/index.js';
import { recordSchemas } from './records.js';

const TWIN_WITHIN_DAYS = 14;

/** One record for a patent and a day, so that two offline phones cannot count one payment twice. */
export const manualPaymentId = (patent, paidOn) => `${patent.id}:${patent.issueDate}:${paidOn}`;

export const manualPaymentBody = (patent, { paidOn, months, amongTypedMonths, receiptImageId }) => ({
  patentDocumentId: patent.id,
  patentNumber: patentNumberOf(patent),
  patentIssueDate: patent.issueDate,
  paidOn,
  months,
  amongTypedMonths,
  receiptImageId,
});

const isRecordOf = (patent, paidOn, payment) =>
  payment.id === manualPaymentId(patent, paidOn) ||
  (payment.enteredByWorker && payment.paidOn === paidOn && isPaymentFor(patent, payment));

/** A listed payment that the one being entered may well be: a pending one, or one paid about that day. */
export const likelyTwin = (patent, others, paidOn) =>
  others.find(({ state }) => state === 'pending') ??
  countedPayments(patent, others).find(
    (other) => Math.abs(daysBetween(other.paidOn, paidOn)) <= TWIN_WITHIN_DAYS,
  );

/** The rules for what the worker enters. `others` are all payments but the one being corrected. */
export function elsewhereSchema({ patent, others, today }) {
  const stored = recordSchemas.manualPayment.pick(['paidOn', 'months', 'amongTypedMonths', 'receiptImageId']);
  const { typed, total } = paidMonths(patent, others);
  const onDay =
    (holds) =>
    (paidOn, { parent }) =>
      !isDay(paidOn) || holds(paidOn, parent);
  return stored.shape({
    paidOn: stored.fields.paidOn
      .test(
        'past',
        'inFuture',
        onDay((paidOn) => paidOn <= today),
      )
      // The first advance is paid before the patent is handed over, and the typed months include it.
      .test(
        'issued',
        'beforeIssue',
        onDay((paidOn, entry) => entry.amongTypedMonths !== false || paidOn >= patent.issueDate),
      )
      .test(
        'once',
        'sameDay',
        onDay((paidOn) => !others.some((other) => isRecordOf(patent, paidOn, other))),
      ),
    months: stored.fields.months
      .test(
        'year',
        'overTwelve',
        (months, { parent }) =>
          parent.amongTypedMonths !== false || total + (months ?? 0) <= MAX_PATENT_MONTHS,
      )
      .test('typed', 'overTyped', (months, { parent }) => !parent.amongTypedMonths || (months ?? 0) <= typed),
  });
}
