import { readValue } from '../documents/reading.js';
import { fieldProblem, fieldWarning } from '../documents/validation.js';
import { isAbsent, isFilled, isNeeded } from '../documents/values.js';
import { readMoney } from './money.js';
import { valuesOf } from './sheets.js';

/**
 * One field of a paper under review.
 *
 * @typedef {object} Row
 * @property {object} field Its spec.
 * @property {string|number} value In its stored form, or empty.
 * @property {'compare'|'kept'|'typed'|'unread'} state Never `sure`, since these papers have no check digits.
 * @property {{box: object, sheet: Sheet}} [source] Where it was read.
 * @property {string|number} [offer] Another value, which one tap would take.
 * @property {?string} problem Why the value can't be stored.
 * @property {?string} warning What is unusual about it.
 */

const readTyped = (field, text) =>
  field.input === 'money' ? (readMoney(text) ?? text.trim()) : readValue(field, text);

function problemOf(field, values, today) {
  if (field.input !== 'money') return fieldProblem(field, values, today);
  return isFilled(values[field.name]) && !Number.isInteger(values[field.name]) ? 'money' : null;
}

/** Why this text can't be stored in a field, whatever the other fields hold, or null. */
export const typedProblem = (field, text, today) =>
  problemOf(field, { [field.name]: readTyped(field, text) }, today);

/** A value that the worker could not have typed is not suggested. */
function suggestedValue(field, suggestions, today) {
  const read = suggestions[field.name]?.value;
  if (!isFilled(read)) return '';
  const value = field.input === 'money' ? Number(read) : readValue(field, read);
  return problemOf(field, { ...valuesOf(suggestions), [field.name]: value }, today) ? '' : value;
}

/**
 * The Rows worth showing, and all the `values`. What is `typed` leads, then what is `saved`, then the
 * `suggestions`. What is merely `likely`, such as the profile's region, is only offered.
 */
export function reviewFields(fields, { suggestions, typed = {}, saved = {}, likely = {}, today }) {
  const all = fields.map((field) => {
    const { name } = field;
    const suggested = suggestedValue(field, suggestions, today);
    const source = isFilled(suggested) ? suggestions[name] : undefined;
    if (name in typed) return { field, source, state: 'typed', value: readTyped(field, typed[name]) };
    if (isFilled(saved[name])) {
      const offer = source && suggested !== saved[name] ? suggested : undefined;
      return { field, source, state: 'kept', value: saved[name], offer };
    }
    if (source) return { field, source, state: 'compare', value: suggested };
    return { field, state: 'unread', value: '', offer: likely[name] };
  });
  const values = { ...saved, ...Object.fromEntries(all.map(({ field, value }) => [field.name, value])) };
  const rows = all
    .filter(({ field, source, state }) => source || state === 'typed' || isNeeded(field, values))
    .filter(({ field }) => !isAbsent(field, values))
    .map((row) => ({
      ...row,
      problem: problemOf(row.field, values, today),
      warning: fieldWarning(row.field, values, {}),
    }));
  return { rows, values };
}
