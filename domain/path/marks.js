import { earliestDay } from '../calendar/index.js';
import { DOCUMENT_OF_KIND, DUTY_KINDS } from './kinds.js';

export const savedMark = (kind, facts) => facts.steps.find(({ id }) => id === kind);

export const dayDone = (mark) => (mark?.state === 'done' ? (mark.doneOn ?? mark.doneAt?.slice(0, 10)) : null);

/** A duty may be ticked long after it was done, so this is the first day of the term that it was ticked for. */
export const earliestDayDone = (mark) => earliestDay(dayDone(mark), mark.forDay);

/** An entry date that moves back was corrected, so only a later one is a new entry. */
function isForThisEntry(mark, { entryDate }) {
  const markedFor = mark.forEntry ?? dayDone(mark);
  return !entryDate || !markedFor || markedFor >= entryDate;
}

/** A new patent, permit or passport, or another contract's end, brings its duty back. */
function isForThisTerm(mark, start) {
  const markedFor = [mark.forDay, dayDone(mark)].filter(Boolean);
  return !start || markedFor.length === 0 || markedFor.some((day) => day >= start);
}

/** What the worker saved about a step or duty, if that still counts. `start` is the day its term runs from. */
export function markInForce(kind, start, facts) {
  const mark = savedMark(kind, facts);
  if (!mark) return null;
  // Fingerprints are given once. The yearly exam keeps its own count of years.
  if (kind === 'fingerprinting' || kind === 'repeatMedical') return mark;
  const followsDocument = DUTY_KINDS.includes(kind) && kind in DOCUMENT_OF_KIND;
  const counts = followsDocument ? isForThisTerm(mark, start) : isForThisEntry(mark, facts.profile);
  return counts ? mark : null;
}
