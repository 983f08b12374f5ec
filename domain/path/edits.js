// What the worker says of a step, as the records to save.
import { eventEdit, eventRemoval } from '../events/index.js';
import { applicationEvents } from './applications.js';
import { stepOf } from './index.js';
import { STEP_KINDS } from './kinds.js';
import { savedMark } from './marks.js';

const markEdit = (kind, { id: _, ...body }) => ({ kind: 'step', id: kind, body });
const NOT_DONE = { doneAt: null, doneOn: null, isDayGiven: null };

/** The mark of the present round with `changes`. The first change of a new round remembers the last one's day. */
function changedMark(situation, kind, changes) {
  const { mark, round } = stepOf(situation, kind);
  const { lastExam, entryDate } = situation;
  const earlierDoneOn =
    (lastExam?.kind === kind && lastExam.day) || savedMark(kind, situation)?.earlierDoneOn;
  const fresh = { state: null, ...NOT_DONE, checked: [], earlierDoneOn: earlierDoneOn ?? null };
  const markedFor = {
    forEntry: round.forEntry ?? entryDate,
    forDay: round.forDay ?? null,
    forLapse: round.lapsedOn ?? null,
  };
  return [markEdit(kind, { ...fresh, ...markedFor, ...mark, ...changes })];
}

export const checklistEdits = (situation, kind, ids) =>
  changedMark(situation, kind, { checked: [...new Set(ids)] });

/** `state` is `todo` or `inProgress`. Either says that the step is not done. */
export function stateEdits(situation, kind, state) {
  const saved = savedMark(kind, situation);
  // An exam that stands for a later round is taken back where it was said.
  const isTakenBack =
    situation.lastExam?.kind === kind && state === 'todo' && stepOf(situation, kind).state === 'done';
  return isTakenBack
    ? [markEdit(kind, { ...saved, state, ...NOT_DONE })]
    : changedMark(situation, kind, { state, ...NOT_DONE });
}

/** Takes back the last repeat of the medical exam, so that the one before it counts again. */
export const repeatUndoEdits = (situation) => [
  markEdit('repeatMedical', { ...savedMark('repeatMedical', situation), state: 'todo', ...NOT_DONE }),
];

const roundStart = ({ round }) => round.forEntry ?? round.forDay ?? null;

/** `type` is `applied` or `refused`. A new application takes the place of a refusal of the same day. */
export function applicationEdits(situation, kind, type, day) {
  const forDay = roundStart(stepOf(situation, kind));
  const [, refusals] = applicationEvents(kind, forDay, situation);
  const outdated = type === 'applied' ? refusals.filter((refusal) => !(refusal.day < day)) : [];
  return [
    eventEdit([type, kind, forDay], { type, subject: kind, day, forDay }),
    ...outdated.map(eventRemoval),
  ];
}

/** Takes back a refusal, or else the application. */
export function applicationUndoEdits(situation, kind) {
  const step = stepOf(situation, kind);
  const [applications, refusals] = applicationEvents(kind, roundStart(step), situation);
  if (step.application.state === 'refused') return refusals.map(eventRemoval);
  return [...applications.map(eventRemoval), ...stateEdits(situation, kind, 'todo')];
}

/** Done, or for an application filed: today, unless its term was over before we could know. `now` is an instant. */
export function doneEdits(situation, kind, now) {
  const { state, lapsedOn } = stepOf(situation, kind);
  const day = state === 'unknown' ? null : situation.today;
  if (STEP_KINDS[kind].isApplication && !lapsedOn) return applicationEdits(situation, kind, 'applied', day);
  return changedMark(situation, kind, { state: 'done', doneAt: now, doneOn: day, isDayGiven: null });
}

/** Gives the day on which a step was done, filed or refused. */
export function dayEdits(situation, kind, day) {
  const { application } = stepOf(situation, kind);
  if (application)
    return applicationEdits(situation, kind, application.state === 'waiting' ? 'applied' : 'refused', day);
  return [markEdit(kind, { ...savedMark(kind, situation), state: 'done', doneOn: day, isDayGiven: true })];
}

/** Gives the day of the last medical exam, on the mark that tells of it. */
export const examDayEdits = (situation, day) =>
  dayEdits(situation, situation.lastExam?.kind ?? 'medical', day);
