import { array, boolean, object, string } from 'yup';
import { daySchema, instantSchema } from '../calendar/schemas.js';

const optionalDay = daySchema.nullable();

export const recordSchemas = {
  step: object({
    // Empty while the worker has only ticked the checklist.
    state: string().nullable().oneOf(['todo', 'inProgress', 'done']),
    doneAt: instantSchema.nullable().min(1),
    // The day on which it was done: the day of the tick, unless the worker gave another. Empty if not known.
    doneOn: optionalDay,
    isDayGiven: boolean().nullable(),
    // The same for the round before, which a yearly duty counts from.
    earlierDoneOn: optionalDay,
    checked: array(string().required().max(40)).nullable().max(40),
    forEntry: optionalDay,
    // The day that the duty's term ran from when the worker marked it, such as a patent's issue.
    forDay: optionalDay,
    // The last day of the step's paper, if it had run out by then.
    forLapse: optionalDay,
  }),
};
