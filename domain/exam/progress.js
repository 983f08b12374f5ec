import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { answersOf, KEPT_ANSWERS } from './repeats.js';

const scheduler = fsrs({ enable_short_term: false });

/** The body of a progress record after one more answer. `helped` is an answer given with a translation. */
export function progressAfter(record, { right, helped }, now) {
  // Another phone's clock may have been ahead, and ts-fsrs refuses time that runs backwards.
  const time = new Date(Math.max(now, record?.card ? Date.parse(record.card.last_review) : 0));
  const at = time.toISOString();
  const success = helped ? Rating.Hard : Rating.Good;
  const { card } = scheduler.next(
    record?.card ?? createEmptyCard(time),
    time,
    right ? success : Rating.Again,
  );
  return {
    ...record,
    card: { ...card, due: card.due.toISOString(), last_review: at },
    seen: (record?.seen ?? 0) + 1,
    lastRight: right,
    firstRight: record?.firstRight ?? right,
    firstAt: record?.firstAt ?? at,
    answers: [...answersOf(record), { at, right, ...(helped && { helped }) }].slice(-KEPT_ANSWERS),
  };
}
