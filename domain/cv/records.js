import { array, object, string } from 'yup';

export const CV_ID = 'cv';
export const MAX_JOBS = 10;

const job = object({ trade: string(), employer: string(), period: string() }).required();

export const recordSchemas = {
  cv: object({
    fields: object({
      name: string(),
      citizenship: string(),
      trades: string(),
      languages: string(),
      experience: array(job).max(MAX_JOBS),
    }).required(),
    updatedAt: string().nullable().max(40),
  }),
};
