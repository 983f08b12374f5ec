import { yearOf } from '../../calendar/index.js';
import { datesIn } from './dates.js';
import { bestOf, editsBetween, lettersOf, plainCapitals, readingsOf, textOf } from './text.js';

// The print is read less reliably than the zone. So it objects only when it shows the zone's value nowhere,
// and two readings of one line agree, confidently, on another.
const isConfident = ({ confidence }) => confidence >= 0.85;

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
 * `isRival(value, isCaptioned)` tells one that stands in its place.
 */
function findRival(lines, name, { own, valuesIn, isSame, isRival }) {
  if (lines.flatMap(readingsOf).flatMap(valuesIn).some(isSame)) return null;
  for (const line of lines.filter(({ field }) => !field || field === name)) {
    const confident = readingsOf(line).flatMap((words) => valuesIn(words.filter(isConfident)));
    const isAgreed = (value) => confident.includes(value) && valuesIn(line.secondWords).includes(value);
    const rivals = valuesIn(line.words).filter(
      (value) => isAgreed(value) && isRival(value, line.field === name),
    );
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
    isSame: (code) => codeShape(code).includes(codeShape(number)),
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
