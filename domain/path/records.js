import { array, object, string } from 'yup';
import { isDay } from '../calendar/index.js';

const optionalDay = string()
  .nullable()
  .test('day', 'invalidDate', (value) => !value || isDay(value));

export const recordSchemas = {
  step: object({
    // Empty while the worker has only ticked the checklist.
    state: string().nullable().oneOf(['todo', 'inProgress', 'done']),
    doneAt: string().nullable().datetime({ allowOffset: true }),
    // The worker's own day, which the instant above can't give.
    doneOn: optionalDay,
    checked: array(string().required().max(40)).nullable().max(40),
    forEntry: optionalDay,
    // The day that the duty's term ran from when the worker marked it, such as a patent's issue.
    forDay: optionalDay,
  }),
};
