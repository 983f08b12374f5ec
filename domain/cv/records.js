import { array, object, string } from 'yup';
import { textByName } from '../forms/records.js';

export const CV_ID = 'cv';
export const MAX_JOBS = 10;

// A contract's job holds only the parts that the worker retyped.
const job = object({
  contractId: string(),
  trade: string(),
  employer: string(),
  period: string(),
}).required();

export const recordSchemas = {
  cv: object({
    fields: object({
      name: string(),
      citizenship: string(),
      trades: string(),
      languages: string(),
      experience: array(job).max(MAX_JOBS),
    }).required(),
    grounds: textByName,
    // Those that had begun when the worker last changed the list, so that a removed job stays removed.
    seenContracts: array(string().defined()),
    updatedAt: string().nullable().max(40),
  }),
};
