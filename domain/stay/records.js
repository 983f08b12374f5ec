import { object } from 'yup';
import { isDay } from '../calendar/index.js';
import { daySchema } from '../calendar/schemas.js';

const day = daySchema.required('required');

/** An earlier, closed trip. The open one is the profile's entry date, so the two can't disagree. */
const trip = object({
  entryDate: day,
  exitDate: day.test(
    'order',
    'exitBeforeEntry',
    (exit, { parent }) => !isDay(exit) || !isDay(parent.entryDate) || exit >= parent.entryDate,
  ),
});

export const recordSchemas = { trip };

/** A trip that the worker types in must also be over, and over by the current entry. */
export function newTripSchema({ profile, today }) {
  const endsBy = (last) => (exit) => !last || !isDay(exit) || exit <= last;
  return trip.shape({
    exitDate: trip.fields.exitDate
      .test('past', 'exitInFuture', endsBy(today))
      .test('earlier', 'exitAfterCurrentEntry', endsBy(profile.entryDate)),
  });
}
