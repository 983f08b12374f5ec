// From which day until which a paper is valid. That can differ from the dates that it bears.
import { addDays, addMonths, compareDays, earliestDay, latestDay } from '../calendar/index.js';
import { eventsOf } from '../events/index.js';
import { patentCover } from '../patent/index.js';
import { DOCUMENT_SPECS } from './specs.js';

const LONGEST_REGISTRATION_MONTHS = 12;

export const startOf = ({ type, fields, issueDate }) =>
  fields[DOCUMENT_SPECS[type].startField] ?? issueDate ?? null;

/** Each exit as `{by, day, since}`. It ends the papers from before `since`, the next entry, or all while abroad. */
const exitsOf = ({ stays }) =>
  stays
    .map(({ exitDate }, index) => ({ by: 'exit', day: exitDate, since: stays[index + 1]?.entryDate ?? null }))
    .filter(({ day }) => day);

const movesOf = (known) => eventsOf(known, 'moved').map(({ day }) => ({ by: 'move', day, since: day }));

/** The exits and moves, the earliest first. */
export const breaksOf = (known) =>
  [...movesOf(known), ...exitsOf(known)].sort((a, b) => compareDays(a.day, b.day));

const endedBy = ({ by, day }, { expiryDate }) =>
  expiryDate < day ? { expiryDate } : { expiryDate: day, endedBy: by };

function endOfDated(document, breaks, { stays }) {
  const start = startOf(document);
  // A paper from before the first recorded trip ended with an exit whose day we were not told.
  const unlisted = stays
    .slice(0, 1)
    .map(({ entryDate }) => ({ by: 'exit', day: addDays(entryDate, -1), since: entryDate }));
  const ending = [...unlisted, ...breaks].find(({ day, since }) => (since ? start < since : start <= day));
  return ending ? endedBy({ ...ending, day: latestDay(ending.day, start) }, document) : {};
}

/** With no issue day, a registration may be from either side of the last exit or move: `inDoubtSince`. */
function endOfUndatedRegistration(document, last, known) {
  const { id, expiryDate } = document;
  if (!last || !expiryDate) return {};
  if (!last.since || expiryDate < last.since) return endedBy(last, document);
  const answer = (type) =>
    eventsOf(known, type).find((event) => event.documentId === id && event.forDay === expiryDate);
  if (answer('issuedBefore')) return endedBy(last, document);
  const isNewer =
    answer('issuedSince')?.day >= last.since || expiryDate > addMonths(last.day, LONGEST_REGISTRATION_MONTHS);
  return isNewer ? {} : { inDoubtSince: last.since };
}

// By a paper's `endsBy`.
const ENDS = {
  payments(document, { payments }) {
    const cover = patentCover(document, payments);
    return { cover, expiryDate: cover?.paidThrough ?? null };
  },
  exit(document, known) {
    const exits = known.breaks.filter(({ by }) => by === 'exit');
    return startOf(document) ? endOfDated(document, exits, known) : {};
  },
  exitOrMove: (document, known) =>
    startOf(document)
      ? endOfDated(document, known.breaks, known)
      : endOfUndatedRegistration(document, known.breaks.at(-1), known),
  earlyEnd(document, known) {
    const start = startOf(document);
    // The next contract may begin on the day that this one ends.
    const isAbout = ({ day, documentId }) => start < day || (!(start > day) && documentId === document.id);
    const day = earliestDay(
      ...eventsOf(known, 'contractCutShort')
        .filter(isAbout)
        .map((event) => event.day),
    );
    return day ? endedBy({ by: 'earlyEnd', day }, document) : {};
  },
};

/** `{startDate, expiryDate, endedBy, inDoubtSince, cover}`. An event ends a paper on its very day. */
export const validityOf = (document, known) => ({
  startDate: startOf(document),
  expiryDate: document.expiryDate ?? null,
  endedBy: null,
  inDoubtSince: null,
  ...ENDS[DOCUMENT_SPECS[document.type].endsBy]?.(document, known),
});
