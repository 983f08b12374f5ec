import { array, lazy, number, object, string } from 'yup';
import { daySchema } from '../calendar/schemas.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';
import { DOCUMENT_SPECS, MAX_TEXT_LENGTH, DOCUMENT_TYPES } from './specs.js';

const text = string().nullable().max(MAX_TEXT_LENGTH);
const day = daySchema.nullable().min(1, 'invalidDate');
const months = number().nullable().integer().min(0).max(MAX_PATENT_MONTHS);

// Only what the rules compute with is held to a form. Checksums and the order of dates are the
// editor's business: a record that an older app accepted must still sync.
const STORED_AS = { date: day, months };

// The rules read some fields by name whatever the paper, so a name has one form on all of them.
const FORM_OF_FIELD = new Map(
  Object.values(DOCUMENT_SPECS).flatMap(({ fields }) =>
    fields.map(({ name, input }) => [name, STORED_AS[input] ?? text]),
  ),
);

function fieldsSchema(fields) {
  const known = Object.keys(fields ?? {}).filter((name) => FORM_OF_FIELD.has(name));
  return object(Object.fromEntries(known.map((name) => [name, FORM_OF_FIELD.get(name)]))).required();
}

export const recordSchemas = {
  document: object({
    type: string().required().oneOf(DOCUMENT_TYPES),
    fields: lazy(fieldsSchema),
    issueDate: day,
    expiryDate: day,
    trashedAt: text,
    // The pages that it had when it was deleted. Any other is from a phone that had not heard of that.
    trashedPageIds: array(string().defined()),
    updatedAt: text,
  }),
};
