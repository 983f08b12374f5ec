// What the worker's papers say to the questions of the forms and the CV.
import { compareDays, latestDay } from '../calendar/index.js';
import { currentDocument, documentValues } from '../documents/index.js';
import { eventsOf } from '../events/index.js';

export const valuesOf = (type, situation) => documentValues(currentDocument(situation, type));

const lettersOf = (text) =>
  (text ?? '')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .match(/\p{L}[\p{L}\p{M}]*|\d+/gu)
    ?.join(' ');

/** The same words and numbers, whatever their case, quotes and commas. */
export const isSameText = (one, other) => lettersOf(one) === lettersOf(other);

export const tradeOnPapers = (situation) =>
  ['contract', 'workPermit', 'patent'].map((type) => valuesOf(type, situation).trade).find(Boolean);

export function nameInPassport(situation) {
  const passport = valuesOf('passport', situation);
  const parts = ['surname', 'givenNames', 'patronymic'];
  const isWholeInCyrillic = parts.every((part) => passport[`${part}Cyrillic`] || !passport[part]);
  return parts
    .map((part) => passport[isWholeInCyrillic ? `${part}Cyrillic` : part])
    .filter(Boolean)
    .join(' ');
}

const lastMove = (situation) => eventsOf(situation, 'moved')[0]?.day;

/** The day on which the worker came to the place where they now stay. */
export const lastArrival = (situation) => latestDay(situation.entryDate, lastMove(situation));

/** The registration's values, unless the worker has moved out or may have. */
export function presentRegistration(situation) {
  const { startDate, inDoubtSince, endedBy } = situation.inUse.registration ?? {};
  const move = lastMove(situation);
  const hasMovedOut = move && (endedBy === 'move' || startDate < move || inDoubtSince === move);
  return hasMovedOut ? {} : valuesOf('registration', situation);
}

/** Where else the worker was last registered since they entered Russia. */
export function addressBefore(address, { papers, entryDate }) {
  return papers
    .filter(({ type, startDate }) => type === 'registration' && startDate && startDate >= entryDate)
    .sort((a, b) => compareDays(b.startDate, a.startDate))
    .map(({ document }) => document.fields.address)
    .find((other) => other && !isRestatedIn(other, address));
}

// A postcode, and words that an address can go without.
const ADDRESS_MARKS = /^(\d{6}|россия|обл|область|г|город|ул|улица|д|дом|к|корп|корпус|кв|квартира)$/;

/** `other` has all that tells `one` apart, as when an address is retyped with its region or flat. */
export function isRestatedIn(one, other) {
  const [these, those] = [one, other].map((text) => lettersOf(text)?.split(' ') ?? []);
  return these.every((word) => ADDRESS_MARKS.test(word) || those.includes(word));
}

// The address of stay comes from the registration, so its host must too.
export function hostKindOnPapers(situation) {
  const { host } = presentRegistration(situation);
  if (!host) return undefined;
  return isSameText(host, valuesOf('contract', situation).employerName) ? 'employer' : 'someoneElse';
}
