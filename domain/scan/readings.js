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

/** The ways in which a zone may write a name. It keeps the spaces, and drops each mark or makes it one. */
function zoneSpellings(name) {
  const plain = name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const spelled = (apostrophe, hyphen) =>
    plain.replace(/['ʻʼ]/g, apostrophe).replace(/[.-]/g, hyphen).replace(/ +/g, ' ').trim();
  return ['', ' '].flatMap((apostrophe) => ['', ' '].map((hyphen) => spelled(apostrophe, hyphen)));
}

export const isName = (name) => name === 'surname' || name === 'givenNames';

/**
 * Whether `value` is what the `known` values already say. The zone drops a name's apostrophes, hyphens and
 * accents, may run the patronymic into the given names, and cuts off what does not fit.
 */
export function agrees(name, value, known, reading) {
  if (!isName(name) || !isFilled(value) || !isFilled(known[name])) return value === (known[name] ?? '');
  const names = [known[name]];
  if (name === 'givenNames' && known.patronymic) names.push(`${known.givenNames} ${known.patronymic}`);
  const isCut = value === reading.value && reading.reasons.includes('truncated');
  return names
    .flatMap(zoneSpellings)
    .some((full) => zoneSpellings(value).some((read) => (isCut ? full.startsWith(read) : full === read)));
}
