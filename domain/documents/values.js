import { DOCUMENT_SPECS } from './specs.js';

export const isFilled = (value) => value !== undefined && value !== null && value !== '';

const filledOnly = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => isFilled(value)));

/** A document's fields and its two dates as one flat object, with no empty values. */
export function documentValues(document) {
  const { fields, issueDate, expiryDate } = document ?? {};
  return filledOnly({ ...fields, issueDate, expiryDate });
}

export const isAbsent = (field, values) => Boolean(field.absentIf?.(values));

/** The record body for flat values that have already been read (see `readValues`). */
export function documentFromValues(type, values) {
  const absent = DOCUMENT_SPECS[type].fields.filter((field) => isAbsent(field, values));
  const cleared = Object.fromEntries(absent.map(({ name }) => [name, null]));
  const { issueDate = null, expiryDate = null, ...fields } = filledOnly({ ...values, ...cleared });
  return { type, fields, issueDate, expiryDate };
}

export const isNeeded = (field, values) =>
  field.required && !isAbsent(field, values) && !isFilled(values[field.orElse]);

/** The required field specs that `values` leaves empty. */
export function missingFields(type, values) {
  return DOCUMENT_SPECS[type].fields.filter(
    (field) => isNeeded(field, values) && !isFilled(values[field.name]),
  );
}

/** What a new document's form opens with: what the profile knows, and what a renewal rarely changes. */
export const startingValues = (type, profile, replaced) =>
  filledOnly(DOCUMENT_SPECS[type].startsWith(profile, replaced && documentValues(replaced)));
