import { yearOf } from '../../calendar/index.js';
import { datesIn } from './dates.js';
import { bestOf, editsBetween, lettersOf, plainCapitals, readingsOf, textOf } from './text.js';

// The print is read less reliably than the zone. So it objects only when it shows the zone's value nowhere,
// and two readings of one line agree on another: confidently, or with the Russian model seeing the same digits.
export const isConfident = ({ confidence }) => confidence >= 0.85;

const digitsIn = (words) => textOf(words).replace(/\D/g, '');
// The Russian model may take a series' Latin letter for one more digit.
const isSeconded = ({ words, cyrillicWords }) =>
  digitsIn(words).length >= 6 && digitsIn(cyrillicWords).endsWith(digitsIn(words));

// Tesseract cannot tell these apart in a code, and the zone has its own rules for them.
const TWINS = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };
const codeShape = (text) => text.replace(/[A-Z]/g, (char) => TWINS[char] ?? char);
// The zone writes Ä as AE or A, Ö as OE or O and Å as AA, and the model seldom sees the accents.
const nameShape = (text) => text.replace(/([AOU])E|(A)A/g, '$1$2');

/** Each word, and each pair of neighbours joined: a number's series often stands apart, and the model adds spaces. */
const withPairs = (parts) => [...parts, ...parts.slice(1).map((part, index) => parts[index] + part)];

const codesIn = (words) => withPairs(words.map(({ text }) => plainCapitals(text).replace(/[^A-Z\d]/g, '')));

const namesIn = (words) =>
  textOf(words)
    .split(/[\s/,-]+/)
    .map(lettersOf)
    .filter(Boolean);

/**
 * `valuesIn(words)` lists a reading's values of the field's kind, `isSame` tells the zone's `own`, and
 * `isRival(value, isCaptioned)` tells one that stands in its place. Readings agree on a value's `keyOf`.
 */
function findRival(lines, name, { own, valuesIn, isSame, isRival, keyOf = (value) => value }) {
  if (lines.flatMap(readingsOf).flatMap(valuesIn).some(isSame)) return null;
  for (const line of lines.filter(({ field }) => !field || field === name)) {
    const holds = (words, value) => valuesIn(words).map(keyOf).includes(keyOf(value));
    const isAgreed = (value) =>
      [line.words, line.secondWords].every((words) => holds(words, value)) &&
      (isSeconded(line) || readingsOf(line).some((words) => holds(words.filter(isConfident), value)));
    const rivals = readingsOf(line)
      .flatMap(valuesIn)
      .filter((value) => isAgreed(value) && isRival(value, line.field === name));
    // A line in two alphabets offers the Cyrillic half's look-alike too.
    const value = bestOf(rivals, (rival) => -editsBetween(rival, own));
    if (value) return { value, box: line.box };
  }
  return null;
}

function numberRules(number) {
  const editsTo = (code) => editsBetween(codeShape(code), codeShape(number));
  return {
    own: number,
    valuesIn: codesIn,
    // A series of one letter is read as a digit or a sign as often as not.
    keyOf: (code) => /^\w?(\d{7})$/.exec(code)?.[1] ?? code,
    isSame: (code) =>
      codeShape(code).includes(codeShape(number)) ||
      (/^\d{7,8}$/.test(code) && code.endsWith(number.slice(1))),
    isRival: (code, isCaptioned) =>
      code.length === number.length && /\d{4}/.test(code) && (isCaptioned || editsTo(code) <= 2),
  };
}

function dateRules(day, otherDays) {
  return {
    own: day,
    valuesIn: (words) => datesIn(textOf(words), yearOf(day) + 50),
    isSame: (printed) => printed === day,
    isRival: (printed, isCaptioned) =>
      !otherDays.includes(printed) && (isCaptioned || editsBetween(printed, day) === 1),
  };
}

function nameRules(word, allWords) {
  const shape = nameShape(word);
  return {
    own: word,
    valuesIn: (words) => withPairs(namesIn(words)),
    // The model also drops spaces.
    isSame: (printed) =>
      nameShape(printed) === shape || (printed.includes(word) && allWords.join('').includes(printed)),
    isRival: (printed, isCaptioned) =>
      !allWords.includes(printed) &&
      printed.length > 2 &&
      editsBetween(nameShape(printed), shape) <=
        (isCaptioned ? Math.max(2, shape.length) : Math.floor(shape.length / 5)),
  };
}

/** The zone's fields that the print contradicts, each with what is printed: `{name: {value, box}}`. */
export function findDisagreements(lines, values, issueDate) {
  const { documentNumber, birthDate, expiryDate } = values;
  const wordsOf = (name) => values[name]?.split(' ').filter(Boolean) ?? [];
  const allWords = [...wordsOf('surname'), ...wordsOf('givenNames')];
  const rulesByField = {
    documentNumber: documentNumber ? [numberRules(documentNumber)] : [],
    birthDate: birthDate ? [dateRules(birthDate, [expiryDate, issueDate])] : [],
    expiryDate: expiryDate ? [dateRules(expiryDate, [birthDate, issueDate])] : [],
    surname: wordsOf('surname').map((word) => nameRules(word, allWords)),
    givenNames: wordsOf('givenNames').map((word) => nameRules(word, allWords)),
  };
  const rivals = Object.entries(rulesByField).map(([name, rules]) => [
    name,
    rules.map((rule) => findRival(lines, name, rule)).find(Boolean),
  ]);
  return Object.fromEntries(rivals.filter(([, rival]) => rival));
}
