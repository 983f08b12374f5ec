import { boolean, object, string } from 'yup';
import { LANGUAGE_CODES } from '../../languages/index.js';
import { daySchema, instantSchema } from '../calendar/schemas.js';

export const PROFILE_ID = 'profile';
const WORKER_STATUSES = ['visa', 'patent', 'eaeu'];

const optionalText = () => string().nullable();
const optionalDay = () => daySchema.nullable().min(1, 'invalidDate');

export const recordSchemas = {
  user: object({
    language: optionalText().oneOf(LANGUAGE_CODES),
    status: optionalText().oneOf(WORKER_STATUSES),
    citizenship: optionalText().matches(/^[A-Z]{3}$/),
    region: optionalText().matches(/^\d{2}$/),
    entryDate: optionalDay(),
    holdsPermit: boolean().nullable(),
    holdsPermitForEntry: optionalDay(),
    // Onboarding still has its last screen to show.
    isCatchingUp: boolean().nullable(),
    disclaimerAcceptedAt: instantSchema.nullable().min(1),
  }),
};
