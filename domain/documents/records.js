import { lazy, number, object, string } from 'yup';
import { isDay } from '../calendar/index.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';
import { DOCUMENT_SPECS, MAX_TEXT_LENGTH, PAPER_TYPES } from './specs.js';

const text = string().nullable().max(MAX_TEXT_LENGTH);
const day = text.test('day', '${path} must be a day', (value) => (value ?? null) === null || isDay(value));
const months = number().nullable().integer().min(0).max(MAX_PATENT_MONTHS);

// Only what the rules compute with is held to a form. Checksums and the order of dates are the
// editor's business: a record that an older app accepted must still sync.
const STORED_AS = { date: day, months };

function fieldsSchema(type) {
  const fields = PAPER_TYPES.includes(type) ? DOCUMENT_SPECS[type].fields : [];
  return object(Object.fromEntries(fields.map(({ name, input }) => [name, STORED_AS[input] ?? text])));
}

export const recordSchemas = {
  document: object({
    type: string().required().oneOf(PAPER_TYPES),
    fields: lazy((_, { parent }) => fieldsSchema(parent?.type).required()),
    issueDate: day,
    expiryDate: day,
    trashedAt: text,
    updatedAt: text,
  }),
};
