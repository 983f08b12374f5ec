import { boolean, object, string } from 'yup';
import { isDay } from '../calendar/index.js';

export const PROFILE_ID = 'profile';
export const LANGUAGE_CODES = ['ru', 'uz', 'tg', 'ky', 'hi', 'en'];
export const WORKER_STATUSES = ['visa', 'patent', 'eaeu'];

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const optionalText = () => string().nullable();
const optionalDay = () =>
  optionalText().test({ name: 'day', message: 'invalidDate', skipAbsent: true, test: (day) => isDay(day) });

export const recordSchemas = {
  user: object({
    language: optionalText().oneOf(LANGUAGE_CODES),
    status: optionalText().oneOf(WORKER_STATUSES),
    citizenship: optionalText().matches(/^[A-Z]{3}$/),
    region: optionalText().matches(/^\d{2}$/),
    entryDate: optionalDay(),
    holdsPermit: boolean().nullable(),
    holdsPermitForEntry: optionalDay(),
    disclaimerAcceptedAt: optionalText().matches(INSTANT_PATTERN),
  }),
};
