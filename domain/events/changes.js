import { boolean, object, string } from 'yup';
import { addDays, isDay } from '../calendar/index.js';
import { daySchema } from '../calendar/schemas.js';
import { closeTrip, profileEdit } from '../stay/entries.js';
import { eventEdit, eventRemoval } from './index.js';

const LONGEST_PLAN_DAYS = 366;

const bound = (code, holds) => [code, code, (day, { parent }) => !isDay(day) || holds(day, parent)];
const anyDay = daySchema.required('required');
const pastDay = ({ today }) => anyDay.test(...bound('inFuture', (day) => day <= today));
const afterEntry = ({ entryDate }) => bound('exitBeforeEntry', (day) => day >= entryDate);

const planRemovals = ({ events }) => events.filter(({ type }) => type === 'leaving').map(eventRemoval);

export const exitEdits = (situation, exitDate, nextEntryDate) => [
  ...closeTrip(situation.entryDate, { exitDate, nextEntryDate }),
  ...planRemovals(situation),
];

/**
 * What a worker can report under "Something changed". `fields` are the questions that it asks, with their
 * rules, and `edits` the records that the answers give.
 */
export const CHANGES = {
  leaving: {
    isOffered: ({ entryDate }) => Boolean(entryDate),
    fields: (situation) => ({
      day: anyDay
        .test(...afterEntry(situation))
        .test(...bound('farAhead', (day) => day <= addDays(situation.today, LONGEST_PLAN_DAYS))),
    }),
    // Plans change, so a day ahead closes no trip until the worker confirms it.
    edits: (situation, { day }) =>
      day > situation.today ? [eventEdit(['leaving'], { type: 'leaving', day })] : exitEdits(situation, day),
  },
  back: {
    fields: (situation) => ({
      ...(situation.entryDate && { exitDate: pastDay(situation).test(...afterEntry(situation)) }),
      day: pastDay(situation).test(
        ...bound(
          'entryBeforeExit',
          (day, { exitDate }) => !((isDay(exitDate) ? exitDate : situation.leftOn) > day),
        ),
      ),
    }),
    edits: (situation, { day, exitDate }) =>
      situation.entryDate ? exitEdits(situation, exitDate, day) : [profileEdit({ entryDate: day })],
  },
  moved: {
    isOffered: ({ inRussia }) => inRussia,
    fields: (situation) => ({
      day: pastDay(situation).test(...bound('beforeEntry', (day) => day >= situation.entryDate)),
      region: string().required('required'),
      toHotel: boolean(),
    }),
    edits: ({ profile }, { day, region, toHotel }) => [
      eventEdit(['moved', day], { type: 'moved', day, toHotel }),
      ...(region === profile.region ? [] : [profileEdit({ region })]),
    ],
  },
  lostJob: {
    fields(situation) {
      const { inUse, stay, today } = situation;
      // While the stay needs dates, the job that ended is not the saved one.
      const { startDate, document } = (!stay.needsDates && inUse.contract) || {};
      const day = pastDay(situation)
        .test(...bound('beforeContract', (end) => !(startDate > end && startDate <= today)))
        .test(...bound('afterContract', (end) => !(document?.expiryDate <= end)));
      return { day };
    },
    edits: ({ inUse }, { day }) => [
      eventEdit(['contractEnd', day], {
        type: 'contractCutShort',
        day,
        documentId: inUse.contract?.document.id ?? null,
      }),
    ],
  },
  lostPaper: {
    fields: (situation) => ({
      subject: string().required('chooseOne'),
      isHeld: boolean(),
      day: pastDay(situation),
    }),
    edits({ inUse }, { day, subject, isHeld }) {
      const type = isHeld ? 'held' : 'lost';
      const documentId = inUse[subject]?.document.id ?? null;
      return [eventEdit([type, subject, day], { type, day, subject, documentId })];
    },
  },
  newPassport: {
    fields: (situation) => ({ day: pastDay(situation) }),
    edits: (_, { day }) => [eventEdit(['newPassport', day], { type: 'newPassport', day })],
  },
};

export const changesOffered = (situation) =>
  Object.keys(CHANGES).filter((name) => CHANGES[name].isOffered?.(situation) ?? true);

export const changeSchema = (name, situation) => object(CHANGES[name].fields(situation));

const REPORTED_TYPES = [
  'leaving',
  'moved',
  'contractCutShort',
  'contractRanOut',
  'lost',
  'held',
  'newPassport',
];

/** What was reported, the latest first, as `{id, type, day, subject, undo}`. `undo` are the edits that take it back. */
export function reportedChanges({ events, trips, leftOn }) {
  const reported = events
    .filter(({ type, day }) => day && REPORTED_TYPES.includes(type))
    .map((event) => ({ ...event, undo: [eventRemoval(event)] }));
  const exits = trips
    .filter(({ exitDate }) => exitDate === leftOn)
    .map(({ id, entryDate }) => ({
      id,
      type: 'left',
      day: leftOn,
      undo: [{ kind: 'trip', id, body: null }, profileEdit({ entryDate })],
    }));
  return [...exits, ...reported].sort((a, b) => b.day.localeCompare(a.day));
}
