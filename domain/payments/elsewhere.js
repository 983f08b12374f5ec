import { addMonths, dayAt, daysBetween, isDay } from '../calendar/index.js';
import { addsMonths, isPaymentFor, MAX_PATENT_MONTHS, paidMonths, patentNumberOf } from '../patent/index.js';
import { differingFields, withFields } from '../sync/fields.js';
import { paidInAppOn } from './index.js';
import { receiptOf } from './receipts.js';
import { recordSchemas } from './records.js';

export const DUPLICATE_WITHIN_DAYS = 14;
// The first advance is paid shortly before the patent is handed over. An earlier day is a mistake.
export const LONGEST_ADVANCE_MONTHS = 3;

/** The same for a patent's first payment of a day on any phone, so that two offline ones cannot count it twice. */
export function manualPaymentId(patent, paidOn, others = []) {
  const first = `${patent.id}:${patent.issueDate}:${paidOn}`;
  const taken = new Set(others.map(({ id }) => id));
  let id = first;
  for (let place = 2; taken.has(id); place += 1) id = `${first}:${place}`;
  return id;
}

const sameDayInApp = (patent, others, paidOn) => paidInAppOn(others, { patentDocumentId: patent.id, paidOn });

/** `others` are the payments that the worker has said this one is not. */
export const manualPaymentBody = (patent, { paidOn, months, amongTypedMonths, ...receipt }, others = []) => ({
  patentDocumentId: patent.id,
  patentNumber: patentNumberOf(patent),
  patentIssueDate: patent.issueDate,
  paidOn,
  months,
  amongTypedMonths,
  besidesAppPayment: Boolean(sameDayInApp(patent, others, paidOn)),
  ...receiptOf(receipt),
});

/**
 * The edits that save a form's `body` under `id`. A correction was `opened` on one version of its record, and
 * there may be a `newest` by now. A new day means a new id, and what another phone changed moves along.
 */
export function entryEdits({ id, body }, { opened, newest }) {
  const kind = 'manualPayment';
  if (!opened || opened.id === id) return [{ kind, id, body, base: opened }];
  const corrected = differingFields(kind, opened, body);
  return [
    { kind, id, body: withFields(kind, newest ?? opened, body, corrected), base: null },
    { kind, id: opened.id, body: null },
  ];
}

/** A listed payment that the one being entered may well be: a pending one, or one made about that day. */
export function possibleDuplicate(patent, others, paidOn) {
  const isNear = (day) => Math.abs(daysBetween(day, paidOn)) <= DUPLICATE_WITHIN_DAYS;
  return (
    sameDayInApp(patent, others, paidOn) ??
    others.find(
      ({ state, unanswered, createdAt, utcOffsetMinutes }) =>
        state === 'pending' || (unanswered && isNear(dayAt(createdAt, utcOffsetMinutes))),
    ) ??
    others.find((other) => addsMonths(other) && isPaymentFor(patent, other) && isNear(other.paidOn))
  );
}

/** The rules for what the worker enters. `others` are all payments but the one being corrected. */
export function elsewhereSchema({ patent, others, today }) {
  const stored = recordSchemas.manualPayment.pick(['paidOn', 'months', 'amongTypedMonths']);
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
      .test(
        'year',
        'longBeforeIssue',
        onDay((paidOn) => paidOn >= addMonths(patent.issueDate, -LONGEST_ADVANCE_MONTHS)),
      )
      // The typed months include the first advance.
      .test(
        'issued',
        'beforeIssue',
        onDay((paidOn, entry) => entry.amongTypedMonths !== false || paidOn >= patent.issueDate),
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
