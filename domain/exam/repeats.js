import { DAY_MS, daysToExam } from './study.js';

export const KEPT_ANSWERS = 6;

/** Progress records by item id. */
export const indexProgress = (records) => new Map(records.map((record) => [record.id, record]));

/** An item's latest answers, oldest first. Release 0.2.0 keeps only the first and the last. */
export function answersOf(record) {
  if (!record?.card) return [];
  const last = { at: record.card.last_review, right: Boolean(record.lastRight) };
  const kept =
    record.answers ?? (record.firstAt ? [{ at: record.firstAt, right: Boolean(record.firstRight) }] : []);
  return kept.some(({ at }) => at === last.at) ? kept : [...kept, last];
}

export const isAnsweredToday = (record, { dayStart }) => Date.parse(record?.card?.last_review) >= dayStart;

/** A test of progress records. A repeat is due for the whole of its day, and none waits past the exam's eve. */
export function dueTest(study) {
  const eveStart = study.dayStart + (daysToExam(study) - 1) * DAY_MS;
  return (record) =>
    Boolean(record?.card) &&
    !isAnsweredToday(record, study) &&
    (Date.parse(record.card.due) < study.dayStart + DAY_MS ||
      (eveStart <= study.dayStart && Date.parse(record.card.last_review) < eveStart));
}
