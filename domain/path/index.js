import { daysBetween, earliestDay, latestDay } from '../calendar/index.js';
import { ruleFor } from '../reference/terms.js';
import { checklistFor } from './checklists.js';
import { dueUnder, firstDayInApp } from './dueDates.js';
import { BEFORE_PATENT, DOCUMENT_OF_KIND, DUTY_KINDS, STEPS_BY_STATUS } from './kinds.js';
import { dayDone, markInForce } from './marks.js';
import { isMarkedDone, outcomeOf } from './outcome.js';

// A step with no date, the work permit, ranks as if it were due in this many days.
const UNDATED_STEP_DAYS = 30;

function stateOf({ doneBy, daysLeft, isStarted }) {
  if (doneBy) return 'done';
  if (daysLeft !== null && daysLeft < 0) return 'overdue';
  return isStarted ? 'inProgress' : 'todo';
}

function estimateReasonOf(kind, due) {
  if (due.isEstimate) return 'calendar';
  return kind === 'repeatMedical' && due.day ? 'examDay' : null;
}

function termDayOf(kind, { day }, facts) {
  if (!day) return null;
  // Its estimate errs early, so one that is past on the first day in the app may in truth be still running.
  if (kind === 'repeatMedical') return latestDay(day, firstDayInApp(facts));
  return BEFORE_PATENT.includes(kind) ? earliestDay(day, dueUnder('patent', facts).day) : day;
}

/** The mark as it stands today: a yearly duty that has come round again starts afresh. */
function currentMark(kind, start, facts) {
  const mark = markInForce(kind, start, facts);
  return mark?.state === 'done' && !isMarkedDone(kind, mark, facts.today) ? null : mark;
}

function buildItem(kind, facts) {
  const due = dueUnder(kind, facts);
  const treaty = kind === 'registration' ? dueUnder('registrationTreaty', facts) : null;
  const termDay = termDayOf(kind, due, facts);
  const mark = currentMark(kind, due.start, facts);
  const { doneBy, lapsedOn } = outcomeOf(kind, { mark, fileBy: earliestDay(termDay, treaty?.day) }, facts);

  // A contract that ends while visa-free days remain leaves those days to find another.
  const lapseDay = kind === 'contract' ? latestDay(lapsedOn, termDay) : lapsedOn;
  const dueDate = lapsedOn ? lapseDay : termDay;
  const treatyDate = (!lapsedOn && treaty?.day) || null;
  const fileBy = earliestDay(dueDate, treatyDate);
  const daysLeft = fileBy ? daysBetween(facts.today, fileBy) : null;

  const rule = (kind === 'patent' && lapsedOn && ruleFor('patentPayment', facts)) || due.rule;
  const estimateReason = lapsedOn ? null : estimateReasonOf(kind, due);
  const checklist = checklistFor(kind, facts, mark?.checked ?? []);
  const isStarted = mark?.state === 'inProgress' || checklist.some(({ ticked }) => ticked);
  return {
    kind,
    state: stateOf({ doneBy, daysLeft, isStarted }),
    dueDate,
    treatyDate,
    fileBy,
    isEstimate: estimateReason !== null,
    estimateReason,
    daysLeft,
    lapsed: Boolean(lapsedOn) && lapsedOn === dueDate,
    legalBasis: rule?.legalBasis ?? null,
    treatyBasis: treatyDate && treaty.rule.legalBasis,
    checkedOn: rule?.checkedOn ?? null,
    unconfirmed: rule?.unconfirmed ?? false,
    checklist,
    documentType: DOCUMENT_OF_KIND[kind] ?? null,
    doneBy,
  };
}

/** The steps of the worker's status in their order, and the further duties that the law adds. */
export function buildPath(facts) {
  const stepKinds = STEPS_BY_STATUS[facts.profile.status] ?? [];
  const dutyKinds = DUTY_KINDS.filter((kind) => !stepKinds.includes(kind) && ruleFor(kind, facts));
  return {
    steps: stepKinds.map((kind) => buildItem(kind, facts)),
    duties: dutyKinds.map((kind) => buildItem(kind, facts)),
  };
}

/** How soon a step needs the worker, in days. Work on a lapsed patent is illegal today, which outranks all. */
export const urgencyOf = ({ kind, lapsed, daysLeft }) =>
  kind === 'patent' && lapsed ? -Infinity : (daysLeft ?? UNDATED_STEP_DAYS);

/** The most urgent open step or dated duty. Of two due on one day, the earlier on the path leads. */
export function nextStep(facts) {
  const { steps, duties } = buildPath(facts);
  return [...steps, ...duties.filter(({ fileBy }) => fileBy)]
    .filter(({ state }) => state !== 'done')
    .reduce((best, item) => (best && urgencyOf(best) <= urgencyOf(item) ? best : item), null);
}

/** The step record to save after a change of state or of the ticked ids. What is left out is kept. */
export function stepRecord(facts, kind, change, nowIso) {
  const { start } = dueUnder(kind, facts);
  const mark = currentMark(kind, start, facts);
  const state = change.state ?? mark?.state ?? null;
  const isNewlyDone = change.state === 'done';
  const wasDone = state === 'done' && !isNewlyDone;
  // The start of a finished yearly duty is already next year's, which an undo must not keep.
  const keepsTerm = kind === 'repeatMedical' && mark?.state === 'done';
  return {
    state,
    doneAt: isNewlyDone ? nowIso : (wasDone && mark.doneAt) || null,
    doneOn: isNewlyDone ? facts.today : (wasDone && dayDone(mark)) || null,
    checked: [...new Set(change.checked ?? mark?.checked ?? [])],
    forEntry: facts.profile.entryDate ?? null,
    forDay: keepsTerm ? (mark.forDay ?? null) : start,
  };
}

/** False calls for a warning, never a block: the lists may be behind the law. */
export function statusFitsCitizenship(status, citizenship, reference) {
  if (!status || !citizenship) return true;
  const visaFree = ['patent', 'eaeu'].find((each) => reference.citizenships[each].includes(citizenship));
  return status === (visaFree ?? 'visa');
}

/** The places in a region that give the medical exam. */
export function clinicsFor(reference, region) {
  return reference.clinics.filter((place) => place.region === region && place.services.includes('medical'));
}
