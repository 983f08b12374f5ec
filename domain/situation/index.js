import { dayAt, earliestDay } from '../calendar/index.js';
import { deadlinesOf, nextOf } from '../deadlines/index.js';
import { papersOf } from '../documents/inUse.js';
import { readinessOf } from '../documents/status.js';
import { breaksOf } from '../documents/validity.js';
import { eventsByTypeOf } from '../events/index.js';
import { lostDocumentIds } from '../events/losses.js';
import { factsAfter } from '../facts.js';
import { patentStanding } from '../patent/index.js';
import { contractEndOf } from '../path/contractEnd.js';
import { pathOf } from '../path/index.js';
import { lastMedicalExam } from '../path/medical.js';
import { allPayments } from '../payments/index.js';
import { permittedStay } from '../stay/permitted.js';
import { visaFreeStay } from '../stay/visaFree.js';
import { whereaboutsOf } from '../stay/whereabouts.js';
import { questionsOf } from './questions.js';

/**
 * All that follows from a worker's records on one day. It also holds the Facts (facts.js) and the
 * Whereabouts (stay/whereabouts.js). Nothing else works out a date or a state.
 *
 * @typedef {object} Situation
 * @property {?string} firstDayInApp A term that ended before it is a question, not an alarm.
 * @property {object[]} payments Those made in the app and those entered by the worker (payments/index.js).
 * @property {Paper[]} papers Every paper outside the trash (documents/status.js), with `isInUse`.
 * @property {Object<string, Paper>} inUse By type.
 * @property {?object} patent The cover and standing of the patent in use (patent/index.js).
 * @property {object} readiness `percent`, `complete`, `total`, and the papers that are `missing`.
 * @property {?object} lastExam The last medical exam (path/medical.js).
 * @property {Step[]} steps Those of the worker's status (path/index.js), then `duties`; `allSteps` has both.
 * @property {Stay} stay See stay/permitted.js.
 * @property {Deadline[]} deadlines Soonest first (deadlines/index.js). `overdue` has those that have passed.
 * @property {?Deadline} next What Home leads with.
 * @property {Question[]} questions See questions.js.
 */

/** The worker said that they had their patent or permit, and has not left Russia since. */
export function isHolder({ status, holdsPermit, holdsPermitForEntry, entryDate }) {
  if (!holdsPermit || status === 'eaeu') return false;
  return !holdsPermitForEntry || (Boolean(entryDate) && holdsPermitForEntry >= entryDate);
}

const firstDayOf = ({ disclaimerAcceptedAt }, today) =>
  disclaimerAcceptedAt ? earliestDay(dayAt(disclaimerAcceptedAt), today) : null;

// Each stage adds to what is `known`, and reads only what stands above it.
const STAGES = [
  whereaboutsOf,
  (facts) => ({ eventsByType: eventsByTypeOf(facts) }),
  ({ profile, today }) => ({ isHolder: isHolder(profile), firstDayInApp: firstDayOf(profile, today) }),
  (known) => ({
    payments: allPayments(known.patentPayments, known.manualPayments, known.documents),
    breaks: breaksOf(known),
    lostIds: lostDocumentIds(known),
  }),
  papersOf,
  (known) => ({
    patent: patentStanding(known),
    readiness: readinessOf(known),
    visaFree: visaFreeStay(known),
    contractEnd: contractEndOf(known),
    lastExam: lastMedicalExam(known),
  }),
  pathOf,
  (known) => ({ stay: permittedStay(known) }),
  (known) => ({ deadlines: deadlinesOf(known) }),
  (known) => ({
    overdue: known.deadlines.filter(({ daysLeft }) => daysLeft < 0),
    next: nextOf(known),
    questions: questionsOf(known),
  }),
];

/**
 * @param {Facts} facts
 * @returns {Situation}
 */
export const deriveSituation = (facts) =>
  STAGES.reduce((known, stage) => ({ ...known, ...stage(known) }), facts);

/** The situation as it would be once `edits` are saved. */
export const situationAfter = (facts, edits) => deriveSituation(factsAfter(facts, edits));
