import { object } from 'yup';
import { PROFILE_ID } from '../accounts/records.js';
import { addMonths, isDay, latestDay } from '../calendar/index.js';
import { daySchema } from '../calendar/schemas.js';

const edit = (kind, { id, ...body }) => ({ kind, id, body });
export const profileEdit = (changes) => ({ kind: 'user', id: PROFILE_ID, changes });

// Further back than this, a day is likelier to be a slip, such as the year of birth.
const LIKELY_MONTHS = 36;

/** Such a day is taken only after a question. */
export const isLongAgo = (day, today) => isDay(day) && day < addMonths(today, -LIKELY_MONTHS);

const dayUpTo = (today) => daySchema.test('past', 'inFuture', (day) => !isDay(day) || day <= today);

/** The profile's entry date. It follows every closed trip, and only an exit clears it, or its days would be lost. */
export function entrySchema({ profile, trips, today }) {
  const lastExit = latestDay(...trips.map(({ exitDate }) => exitDate));
  return dayUpTo(today)
    .test('kept', 'entryCleared', (day) => Boolean(day) || !profile.entryDate)
    .test('order', 'entryBeforeExit', (day) => !isDay(day) || !lastExit || day >= lastExit);
}

/** The day on which the open trip ended and, if the worker is back, the day of the next entry. */
export function leavingSchema({ entryDate, today }) {
  const day = dayUpTo(today);
  return object({
    exitDate: day
      .required('required')
      .test('order', 'exitBeforeEntry', (exit) => !isDay(exit) || exit >= entryDate),
    nextEntryDate: day.test(
      'order',
      'entryBeforeExit',
      (next, { parent }) => !isDay(next) || !isDay(parent.exitDate) || next >= parent.exitDate,
    ),
  });
}

/** The records to save when the trip that began on `entryDate` is over. Its days go on counting. */
export const closeTrip = (entryDate, { exitDate, nextEntryDate }, profileChanges) => [
  edit('trip', { id: `trip-${entryDate}`, entryDate, exitDate }),
  profileEdit({ ...profileChanges, entryDate: nextEntryDate || null }),
];

/** The records to save when `mistaken` was a slip for the profile's entry date. What was done stays done. */
export function correctEntry(profile, mistaken, { marks, events }) {
  const { entryDate, holdsPermitForEntry } = profile;
  // An earlier correction may have moved the entry back, which leaves these with a later day than `mistaken`.
  const isForThisEntry = (day) => Boolean(day) && day >= mistaken;
  return [
    profileEdit(
      isForThisEntry(holdsPermitForEntry) ? { ...profile, holdsPermitForEntry: entryDate } : profile,
    ),
    ...marks
      .filter(({ forEntry }) => isForThisEntry(forEntry))
      .map((mark) => edit('step', { ...mark, forEntry: entryDate })),
    ...events
      .filter(({ subject, forDay }) => ['patent', 'workPermit'].includes(subject) && isForThisEntry(forDay))
      .map((event) => edit('event', { ...event, forDay: entryDate })),
  ];
}
