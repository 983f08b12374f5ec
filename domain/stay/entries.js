import { object } from 'yup';
import { PROFILE_ID } from '../accounts/records.js';
import { isDay, latestDay } from '../calendar/index.js';
import { daySchema } from '../calendar/schemas.js';
import { currentDocument } from '../documents/index.js';

const edit = (kind, { id, ...body }) => ({ kind, id, body });
const profileEdit = (profile) => edit('user', { ...profile, id: PROFILE_ID });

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
export const closeTrip = (profile, entryDate, { exitDate, nextEntryDate }) => [
  edit('trip', { id: `trip-${entryDate}`, entryDate, exitDate }),
  profileEdit({ ...profile, entryDate: nextEntryDate || null }),
];

/** The records to save when `mistaken` was a slip for the profile's entry date. What was done stays done. */
export function correctEntry(profile, mistaken, steps) {
  const { entryDate, holdsPermitForEntry } = profile;
  // An earlier correction may have moved the entry back, which leaves these with a later day than `mistaken`.
  const isForThisEntry = (day) => Boolean(day) && day >= mistaken;
  return [
    profileEdit(
      isForThisEntry(holdsPermitForEntry) ? { ...profile, holdsPermitForEntry: entryDate } : profile,
    ),
    ...steps
      .filter(({ forEntry }) => isForThisEntry(forEntry))
      .map((step) => edit('step', { ...step, forEntry: entryDate })),
  ];
}

/** The migration card's entry date, where it is neither the profile's nor that of a closed trip. */
export function unlistedEntry({ profile, trips, documents }) {
  const onCard = currentDocument(documents, 'migrationCard')?.fields.entryDate;
  return onCard && [profile, ...trips].every(({ entryDate }) => entryDate !== onCard) ? onCard : null;
}
