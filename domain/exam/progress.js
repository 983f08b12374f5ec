import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { addDays } from '../calendar/index.js';

const scheduler = fsrs({ enable_short_term: false });
const HOUR_MS = 3_600_000;

/** Progress records by item id. */
export const indexProgress = (records) => new Map(records.map((record) => [record.id, record]));

/** Nothing waits past the eve of the exam. ts-fsrs can overshoot `maximum_interval`, so it is clamped here. */
function dueBeforeExam(card, examDate) {
  const due = Date.parse(card.due);
  if (!examDate) return due;
  const eve = Date.parse(addDays(examDate, -1));
  return Date.parse(card.last_review) + HOUR_MS < eve ? Math.min(due, eve) : due;
}

export const isDue = (record, { now, examDate }) =>
  Boolean(record?.card) && dueBeforeExam(record.card, examDate) <= now;

/** The body of an item's progress record after one more answer. */
export function progressAfter(record, right, now) {
  // Another phone's clock may have been ahead, and ts-fsrs refuses time that runs backwards.
  const at = new Date(Math.max(now, record?.card ? Date.parse(record.card.last_review) : 0));
  const { card } = scheduler.next(
    record?.card ?? createEmptyCard(at),
    at,
    right ? Rating.Good : Rating.Again,
  );
  return {
    ...record,
    card: { ...card, due: card.due.toISOString(), last_review: at.toISOString() },
    seen: (record?.seen ?? 0) + 1,
    lastRight: right,
    firstRight: record?.firstRight ?? right,
    firstAt: record?.firstAt ?? at.toISOString(),
  };
}
