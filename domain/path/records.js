import { array, object, string } from 'yup';
import { daySchema, instantSchema } from '../calendar/schemas.js';

const optionalDay = daySchema.nullable();

export const recordSchemas = {
  step: object({
    // Empty while the worker has only ticked the checklist.
    state: string().nullable().oneOf(['todo', 'inProgress', 'done']),
    doneAt: instantSchema.nullable().min(1),
    // The worker's own day, which the instant above can't give.
    doneOn: optionalDay,
    checked: array(string().required().max(40)).nullable().max(40),
    forEntry: optionalDay,
    // The day that the duty's term ran from when the worker marked it, such as a patent's issue.
    forDay: optionalDay,
  }),
};
