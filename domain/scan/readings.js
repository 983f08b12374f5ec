import { isFilled } from '../documents/values.js';

// The passport's fields by where a scan finds them, each list in the order of the page.
export const ZONE_FIELDS = [
  'number',
  'surname',
  'givenNames',
  'citizenship',
  'birthDate',
  'sex',
  'expiryDate',
  'personalNumber',
];
export const PRINTED_FIELDS = [
  'issueDate',
  'birthPlace',
  'authority',
  'patronymic',
  'surnameCyrillic',
  'givenNamesCyrillic',
  'patronymicCyrillic',
];

/** The parser's verdicts under the passport's own field names. */
export const readingsOf = ({ fields: { documentNumber, ...rest } }) => ({ number: documentNumber, ...rest });

/** Sorts rows by how the `parsed` zone gave them. */
export function worstFirst(rows, parsed) {
  const readings = readingsOf(parsed);
  const rankOf = ({ name }) => ['failed', 'unread', 'compare', 'sure'].indexOf(readings[name].state);
  return [...rows].sort((a, b) => rankOf(a) - rankOf(b));
}

/** Why a photo gives nothing to confirm, or null. `problem` is what the reader found wrong with it. */
export function refusalOf(parsed, problem) {
  if (parsed?.kind === 'passport' || parsed?.kind === 'idCard') return null;
  if (parsed?.kind === 'visa') return 'visa';
  return problem ?? (parsed ? 'otherDocument' : 'noZone');
}

const lettersOf = (...names) =>
  names
    .join('')
    .normalize('NFD')
    .replace(/[^A-Z]/g, '');

export const isName = (name) => name === 'surname' || name === 'givenNames';

/**
 * Whether `value` is what the `known` values already say. The zone drops a name's apostrophes, hyphens and
 * accents, may run the patronymic into the given names, and cuts off what does not fit.
 */
export function agrees(name, value, known, reading) {
  if (!isName(name) || !isFilled(value) || !isFilled(known[name])) return value === (known[name] ?? '');
  const spellings = [lettersOf(known[name])];
  if (name === 'givenNames') spellings.push(lettersOf(known.givenNames, known.patronymic));
  const isCut = value === reading.value && reading.reasons.includes('truncated');
  return spellings.some((full) => (isCut ? full.startsWith(lettersOf(value)) : full === lettersOf(value)));
}
