import { boolean, object, string } from 'yup';
import { daySchema } from '../calendar/schemas.js';

/**
 * What happened on which `day`, beside what trips, steps and documents already hold.
 *
 * | `type`                         | Meaning                                                              |
 * | ------------------------------ | -------------------------------------------------------------------- |
 * | `applied`, `refused`           | The application of step `subject`, for the term that ran from `forDay` |
 * | `leaving`                      | A planned exit. It becomes a trip's end once the worker confirms it  |
 * | `moved`                        | A new address, `toHotel` or not                                      |
 * | `contractCutShort`             | The contract ended before its agreed day                             |
 * | `contractRanOut`               | Contract `documentId` reached its agreed day                         |
 * | `lost`, `held`                 | A paper of type `subject` was lost, or is kept by someone else       |
 * | `newPassport`                  | A new passport was handed over                                       |
 * | `issuedSince`, `issuedBefore`  | What is known of undated registration `documentId`, which ends on `forDay` |
 * | `notRenewed`                   | Paper `documentId`, which ended on `day`, has no successor           |
 * | `chosen`                       | Edition `documentId` is in use, `insteadOf` the one that dates give  |
 */
const event = object({
  // Not a closed list, so that an event from a newer app still syncs.
  type: string().required().max(40),
  // Empty for an application whose day the worker was not asked.
  day: daySchema.nullable(),
  subject: string().nullable().max(40),
  documentId: string().nullable().max(160),
  insteadOf: string().nullable().max(160),
  forDay: daySchema.nullable(),
  toHotel: boolean(),
});

export const recordSchemas = { event };
