import { doubt, hasDoubt } from './readings.js';
import { passesComposite } from './zone.js';

// Past this share of weak characters the photo is poor, and the confident ones cannot be trusted either.
const MAX_WEAK_SHARE = 0.15;
const UNCHECKED_FIELDS = ['surname', 'givenNames', 'citizenship', 'sex'];

/** What a 14-digit personal number says of its holder, by issuer. */
const HOLDER_FROM_PERSONAL_NUMBER = {
  UZB: (digits) => ({
    sex: digits[0] % 2 ? 'M' : 'F',
    birthDate: `${17 + Math.ceil(digits[0] / 2)}${digits.slice(5, 7)}-${digits.slice(3, 5)}-${digits.slice(1, 3)}`,
  }),
  KGZ: (digits) => ({ birthDate: `${digits.slice(5, 9)}-${digits.slice(3, 5)}-${digits.slice(1, 3)}` }),
};

const doubtEach = (readings, reason) => readings.forEach((reading) => doubt(reading, reason));

export function doubtConflicts(readings, issuer) {
  const { birthDate, expiryDate, personalNumber } = readings;
  if (birthDate.value && expiryDate.value && expiryDate.value <= birthDate.value) {
    doubtEach([birthDate, expiryDate], 'conflict');
  }
  if (!/^\d{14}$/.test(personalNumber.value)) return;
  const holder = HOLDER_FROM_PERSONAL_NUMBER[issuer]?.(personalNumber.value) ?? {};
  for (const [name, value] of Object.entries(holder)) {
    if (readings[name].value !== value) doubtEach([readings[name], personalNumber], 'conflict');
  }
}

/** Doubts that come from the reader's confidence and from the state of the zone as a whole. */
export function doubtPoorReading(readings, zone, minConfidence) {
  const all = Object.values(readings);
  const unchecked = UNCHECKED_FIELDS.map((name) => readings[name]);
  // Written so that a missing or NaN confidence is weak.
  const isWeak = (cell) => zone.hasConfidences && !(cell.confidence >= minConfidence);

  for (const reading of all.filter(({ cells }) => cells.some(isWeak))) {
    doubt(reading, 'weak', reading.cells.filter(isWeak));
  }
  if (!zone.hasConfidences) doubtEach(unchecked, 'unconfirmed');

  // The document code picks the layout, and a line of the wrong width may be shifted anywhere.
  const isLayoutDoubtful = !zone.kind || isWeak(zone.parts.code[0]) || !zone.hasExactWidth;
  const isBlurred = zone.cells.filter(isWeak).length > zone.cells.length * MAX_WEAK_SHARE;
  // One proven misreading makes others likely, and a check digit lets one in ten of them through.
  const isMisread =
    zone.cells.some((cell) => cell.replaced) ||
    all.some((reading) => hasDoubt(reading, 'checkDigit', 'impossibleDate', 'unreadable'));

  if (!passesComposite(zone)) doubtEach(all, 'composite');
  if (isLayoutDoubtful || isBlurred || isMisread) doubtEach(all, 'poorZone');
}
