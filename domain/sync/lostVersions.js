import { array, mixed, object, string } from 'yup';
import { instantSchema } from '../calendar/schemas.js';
import { imageIdsOf } from '../pages/index.js';
import { withFields } from './fields.js';
import { MAX_ID_LENGTH } from './limits.js';

export const LOST_VERSION = 'lostVersion';

export const recordSchemas = {
  [LOST_VERSION]: object({
    recordKind: string().required().max(40),
    recordId: string().required().max(160),
    // The record as it would be, had the beaten values won.
    body: mixed((body) => typeof body === 'object' && !Array.isArray(body)).required(),
    // The beaten fields. Release 0.2.0 named none.
    lostFields: array(string().defined()),
    lostAt: instantSchema.required(),
    // When the worker chose between the two.
    settledAt: instantSchema,
  }),
};

/** The id of the lost version that a device makes when it meets this version. */
export const lostVersionId = ({ kind, id, stamp }) => `${stamp}.${kind}.${id}`.slice(0, MAX_ID_LENGTH);

/** The body of the record that keeps a `loser`'s beaten fields, now that `winner` stands. */
export function lostVersionBody(winner, loser, lostAt) {
  const body = winner.body ? withFields(winner.kind, winner.body, loser.body, loser.fields) : loser.body;
  // Named at the top, a beaten image is kept and synced like any other.
  const imageIds = imageIdsOf(body);
  return {
    recordKind: winner.kind,
    recordId: winner.id,
    body,
    lostFields: loser.fields,
    lostAt,
    ...(imageIds.length > 0 && { imageIds }),
  };
}
