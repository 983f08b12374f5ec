// The days that a rule's term can run from, and the term that a worker's rule gives.
import { addDays, addMonths, appliesOn, compareDays, latestDay } from '../calendar/index.js';
import { eventsOf } from '../events/index.js';
import { lossesFor } from '../events/losses.js';
import { rulesFor, termEnd } from '../reference/terms.js';
import { STEP_KINDS } from './kinds.js';

/** The dated paper in use, unless it ended before this stay began. */
export function paperOfStay(type, { inUse, entryDate, isHolder }) {
  const paper = inUse[type];
  if (!paper?.isDated || paper.endedBy === 'exit') return null;
  // A holder's patent that seems to have ended before the entry has payments missing instead.
  return paper.expiryDate < entryDate && !(type === 'patent' && isHolder) ? null : paper;
}

/** The duties of a patent or permit end with it. */
function running(type, known) {
  const paper = paperOfStay(type, known);
  return paper?.phase === 'ended' ? null : paper;
}

/** A renewal that is saved ahead of its start needs no extending yet, unless it leaves a gap. */
function renewedExpiry(type, known) {
  return known.papers
    .filter((paper) => paper.type === type && paper.phase === 'upcoming')
    .sort((a, b) => compareDays(a.startDate, b.startDate))
    .reduce(
      (end, { startDate, expiryDate }) =>
        end && startDate > addDays(end, 1) ? end : latestDay(end, expiryDate),
      running(type, known)?.expiryDate,
    );
}

/** The day that the passport was handed over, where the worker has said, or else the day of its issue. */
const passportDay = (known) =>
  latestDay(eventsOf(known, 'newPassport')[0]?.day, known.inUse.passport?.startDate);

function newPassport(known) {
  const day = passportDay(known);
  if (!(day > running('patent', known)?.startDate)) return null;
  // One that was got at home can't be handed in before the return.
  const stay = known.stays.find(({ exitDate }) => !(exitDate < day));
  return stay ? latestDay(day, stay.entryDate) : null;
}

const lastMove = (known) => eventsOf(known, 'moved').find(({ day }) => day >= known.entryDate);

/** An exam counts for an entry in the year after it. */
export const countsForEntry = (day, { entryDate }) => !(addMonths(day, 12) < entryDate);

const START_OF = {
  entry: ({ entryDate }) => entryDate,
  exit: ({ leftOn }) => leftOn,
  visaFreeEnd: ({ entryDate, visaFree }) => entryDate && visaFree.dueDate,
  visaExpiry: (known) => renewedExpiry('visa', known),
  permitIssue: (known) => running('workPermit', known)?.startDate,
  permitExpiry: (known) => renewedExpiry('workPermit', known),
  patentIssue: (known) => running('patent', known)?.startDate,
  patentPaidThrough: (known) => paperOfStay('patent', known)?.expiryDate,
  patentLastDay: (known) => running('patent', known)?.cover.lastPossibleDay,
  newPassport,
  passportChangedHere: (known) => passportDay(known) > known.entryDate && passportDay(known),
  contractEnd: ({ contractEnd, entryDate }) =>
    entryDate && contractEnd?.isEarly !== false && contractEnd?.day,
  medicalAnniversary: ({ lastExam, entryDate }) =>
    lastExam?.day && countsForEntry(lastExam.day, { entryDate }) && addMonths(lastExam.day, 12),
  anyMove: (known) => lastMove(known)?.day,
  move: (known) => !lastMove(known)?.toHotel && lastMove(known)?.day,
  moveToHotel: (known) => lastMove(known)?.toHotel && lastMove(known).day,
  loss: (known, kind) => STEP_KINDS[kind]?.loss && lossesFor(kind, known)[0]?.day,
};

export const TERM_STARTS = Object.keys(START_OF);

export const startDay = (name, kind, known) => (name && START_OF[name](known, kind)) || null;

/**
 * The worker's `rule` of a kind, the `start` of its term and its last `day`. The rule is the first that applied
 * when the term began, so a later change in the law leaves it alone. Null if the worker has no such rule.
 */
export function termOf(kind, known) {
  const terms = rulesFor(kind, known)
    .map((rule) => ({ rule, start: startDay(rule.term?.from ?? STEP_KINDS[kind]?.follows, kind, known) }))
    .filter(({ rule, start }) => appliesOn(rule, start ?? known.today));
  const { rule, start } = terms.find((term) => term.start || !term.rule.term) ?? terms[0] ?? {};
  if (!rule) return null;
  const end =
    start && rule.term
      ? termEnd(rule.term, start, known.reference.calendar)
      : { day: null, isEstimate: false };
  return { rule, start, ...end };
}
