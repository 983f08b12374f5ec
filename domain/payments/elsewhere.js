import { daysBetween, isDay, moscowDay } from '../calendar/index.js';
import {
  countedPayments,
  isPaymentFor,
  MAX_PATENT_MONTHS,
  paidMonths,
  patentNumberOf,
} from '../patent/index.js';
import { paidInAppOn } from './index.js';
import { recordSchemas } from './records.js';

const TWIN_WITHIN_DAYS = 14;

/** One record for a patent and a day, so that two offline phones cannot count one payment twice. */
export const manualPaymentId = (patent, paidOn) => `${patent.id}:${patent.issueDate}:${paidOn}`;

const sameDayInApp = (patent, others, paidOn) => paidInAppOn(others, { patentDocumentId: patent.id, paidOn });

/** `others` are the payments that the worker has said this one is not. */
export const manualPaymentBody = (
  patent,
  { paidOn, months, amongTypedMonths, receiptImageId },
  others = [],
) => ({
  patentDocumentId: patent.id,
  patentNumber: patentNumberOf(patent),
  patentIssueDate: patent.issueDate,
  paidOn,
  months,
  amongTypedMonths,
  besidesAppPayment: Boolean(sameDayInApp(patent, others, paidOn)),
  receiptImageId,
});

const isRecordOf = (patent, paidOn, payment) =>
  payment.id === manualPaymentId(patent, paidOn) ||
  (payment.enteredByWorker && payment.paidOn === paidOn && isPaymentFor(patent, payment));

/** A listed payment that the one being entered may well be: a pending one, or one made about that day. */
export function likelyTwin(patent, others, paidOn) {
  const isNear = (day) => Math.abs(daysBetween(day, paidOn)) <= TWIN_WITHIN_DAYS;
  return (
    sameDayInApp(patent, others, paidOn) ??
    others.find(
      ({ state, unanswered, createdAt }) =>
        state === 'pending' || (unanswered && isNear(moscowDay(createdAt))),
    ) ??
    countedPayments(patent, others).find((other) => isNear(other.paidOn))
  );
}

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
