import { daysBetween, earliestDay, latestDay } from '../calendar/index.js';
import { eventsOf } from '../events/index.js';
import { applicationOf } from './applications.js';
import { checklistFor } from './checklists.js';
import { evidenceOf } from './evidence.js';
import { STEP_KINDS, STEPS_BY_STATUS } from './kinds.js';
import { markFor } from './marks.js';
import { termOf } from './starts.js';

/**
 * @typedef {object} Step
 * @property {string} kind
 * @property {'todo'|'inProgress'|'done'|'overdue'|'unknown'} state It is unknown while a question is open.
 * @property {?string} dueDate The day to act by, with `daysLeft`. Where two days apply, the earlier.
 * @property {?string} generalDate The day under `rule`, and `treatyDate` the one under `treatyRule`.
 * @property {boolean} isEstimate It counts working days in a year that the calendar lacks.
 * @property {?string} doneBy `worker`, `document` (its `proof`), `holder`, `application`, or an `earlier` or
 *   `later` mark. `doneOn` is the day, if known.
 * @property {?string} lapsedOn The last day of the step's paper, once that has run out.
 * @property {?{state: 'waiting'|'refused', day: ?string}} application
 * @property {boolean} isOpen It is still for the worker to do.
 * @property {boolean} precedesPatent
 * @property {object[]} checklist See checklists.js.
 * @property {object} round What a mark is saved for (see marks.js), and `mark` the one that holds.
 */

const ENTRY_KINDS = Object.values(STEPS_BY_STATUS).flat();

function roundOf(kind, term, { lapsedOn }, { entryDate, stays }) {
  if (lapsedOn) return { lapsedOn };
  if (STEP_KINDS[kind].isOnce) return {};
  if (!ENTRY_KINDS.includes(kind)) return { forDay: term.start };
  return { forEntry: entryDate ?? latestDay(...stays.map((stay) => stay.entryDate)) };
}

function markOf(kind, round, known) {
  const mark = markFor(kind, round, known);
  // A registration ends with the exit. A finished yearly exam has already begun the next round.
  const isSpent = kind === 'registration' ? known.leftOn : kind === 'repeatMedical' && mark?.state === 'done';
  return isSpent ? null : mark;
}

function datesOf(kind, term, evidence, precedesPatent, known) {
  const treaty = kind === 'registration' && !evidence.lapsedOn ? termOf('registrationTreaty', known) : null;
  const generalDate = term.day && earliestDay(term.day, precedesPatent && termOf('patent', known)?.day);
  const { dueDate = evidence.lapsedOn ?? earliestDay(generalDate, treaty?.day) } = evidence;
  return {
    dueDate,
    daysLeft: dueDate && daysBetween(known.today, dueDate),
    generalDate,
    treatyDate: treaty?.day ?? null,
    treatyRule: treaty?.day ? treaty.rule : null,
    isEstimate: Boolean(term.isEstimate) && dueDate === generalDate,
  };
}

/** What fell due before the worker had the app happened out of our sight. A patent's months they told us. */
function isOutOfSight({ kind, dueDate, lapsedOn, mark }, known) {
  if (!(dueDate < known.firstDayInApp) || mark?.state) return false;
  if (!lapsedOn) return true;
  return (
    kind !== 'patent' &&
    !eventsOf(known, 'notRenewed').some(({ subject, day }) => subject === kind && day === lapsedOn)
  );
}

function stateOf(step, { isInQuestion }, known) {
  const { kind, doneBy, application, dueDate, lapsedOn, mark, checklist } = step;
  if (doneBy) return 'done';
  if (application) return application.state === 'waiting' ? 'inProgress' : 'todo';
  if (isInQuestion) return 'unknown';
  const isStarted = mark?.state === 'inProgress';
  // A patent can be paid for from abroad, and nothing else can be done there.
  const isHere = !known.leftOn || (kind === 'patent' && lapsedOn);
  // "Started" may mean "filed", which is asked.
  const mayBeFiled = isStarted && STEP_KINDS[kind].isApplication && !lapsedOn;
  if (dueDate < known.today && isOutOfSight(step, known)) return 'unknown';
  if (dueDate < known.today && isHere && !mayBeFiled) return 'overdue';
  return isStarted || checklist.some(({ ticked }) => ticked) ? 'inProgress' : 'todo';
}

function outcomeOf(kind, evidence, mark) {
  // No mark stands in for a patent, and "I already have it" gives way to what the worker says of a step later.
  const isOverruled = evidence.doneBy === 'holder' && kind !== 'patent' && mark?.state;
  if (evidence.doneBy && !isOverruled) return evidence;
  return mark?.state === 'done' && kind !== 'patent' ? { doneBy: 'worker', doneOn: mark.doneOn } : {};
}

/** @returns {Step} */
function buildStep(kind, known) {
  const spec = STEP_KINDS[kind];
  const term = termOf(kind, known) ?? {};
  const evidence = evidenceOf(kind, known);
  const round = roundOf(kind, term, evidence, known);
  const mark = markOf(kind, round, known);
  const { doneBy = null, doneOn = null, proof = null } = outcomeOf(kind, evidence, mark);
  const lapsedOn = (!doneBy && evidence.lapsedOn) || null;
  const precedesPatent = Boolean(spec.precedesPatent) && known.profile.status === 'patent';
  const canBeFiled = spec.isApplication && !doneBy && !lapsedOn && round.forDay !== null;
  const application = canBeFiled ? applicationOf(kind, round.forEntry ?? round.forDay, mark, known) : null;
  const step = {
    ...{ kind, doneBy, doneOn, proof, lapsedOn, application, precedesPatent, round, mark },
    ...datesOf(kind, { day: null, ...term }, evidence, precedesPatent, known),
    rule: (kind === 'patent' && lapsedOn ? termOf('patentPayment', known) : term)?.rule ?? null,
    checklist: checklistFor(kind, known, mark?.checked ?? []),
  };
  const state = stateOf(step, evidence, known);
  return { ...step, state, isOpen: !doneBy && !application && state !== 'unknown' && !spec.isNotice };
}

/** The `steps` of the worker's status in their order, the further `duties` that the law adds, and `allSteps`. */
export function pathOf(known) {
  const stepKinds = STEPS_BY_STATUS[known.profile.status] ?? [];
  function isDuty(kind) {
    const term = !stepKinds.includes(kind) && termOf(kind, known);
    return term && (term.start || !STEP_KINDS[kind].follows);
  }
  const steps = stepKinds.map((kind) => buildStep(kind, known));
  const duties = Object.keys(STEP_KINDS)
    .filter(isDuty)
    .map((kind) => buildStep(kind, known));
  return { steps, duties, allSteps: [...steps, ...duties] };
}

export const stepOf = ({ allSteps }, kind) => allSteps.find((step) => step.kind === kind) ?? null;

/** False calls for a warning, never a block: the lists may be behind the law. */
export function statusFitsCitizenship(status, citizenship, reference) {
  if (!status || !citizenship) return true;
  const visaFree = ['patent', 'eaeu'].find((each) => reference.citizenships[each].includes(citizenship));
  return status === (visaFree ?? 'visa');
}
