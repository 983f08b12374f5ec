// Ways to answer without knowing anything. Each narrows the options, and guesses among those left.
import { SLOTS } from '../../domain/exam/blueprint.js';
import { mean, sum } from '../../domain/exam/numbers.js';
import { passChances } from '../../domain/exam/passRule.js';
import { shownPrompt } from './examBank.js';

const ABSOLUTES = [
  'только',
  'всегда',
  'никогда',
  'лишь',
  'исключительно',
  'любой',
  'любом',
  'любое',
  'любые',
];

const wordsOf = (text) => text.toLowerCase().match(/[а-яё\d]+/g) ?? [];
const hasAny = (text, words) => wordsOf(text).some((word) => words.includes(word));
const stemsOf = (text) => wordsOf(text).flatMap((word) => (word.length > 3 ? word.slice(0, 5) : []));
const shared = (a, b) => stemsOf(a).filter((stem) => stemsOf(b).includes(stem)).length;

const highest = (score) => (options, item) => {
  const scores = options.map((option) => Number(score(option, item)));
  return options.filter((_, index) => scores[index] === Math.max(...scores));
};
const lowest = (score) => highest((option, item) => -score(option, item));

const length = ({ text }) => text.length;
const echo = ({ text }, item) => shared(text, shownPrompt(item));
const likeness = (option, { options }) =>
  sum(options.map((other) => (other === option ? 0 : shared(option.text, other.text))));
const isMiddle = (option, { options }) => length(option) === options.map(length).sort((a, b) => a - b)[1];
const avoid = (words) => lowest(({ text }) => hasAny(text, words));
const falseOn = (words) => highest(({ id }, { prompt }) => (id === 'false') === hasAny(prompt, words));

const TRICKS = {
  'the longest; always true': { choice: [highest(length)], trueFalse: [falseOn([])] },
  'the shortest; always false': {
    choice: [lowest(length)],
    trueFalse: [highest(({ id }) => id === 'false')],
  },
  'the middle length': { choice: [highest(isMiddle)] },
  'avoid «только», take the shortest; false on «можно» or «не»': {
    choice: [avoid(['только']), lowest(length)],
    trueFalse: [falseOn(['можно', 'не'])],
  },
  'avoid absolutes, take the longest; false on absolutes': {
    choice: [avoid(ABSOLUTES), highest(length)],
    trueFalse: [falseOn(ABSOLUTES)],
  },
  'avoid absolutes and denials; false on either': {
    choice: [avoid([...ABSOLUTES, 'не', 'без'])],
    trueFalse: [falseOn([...ABSOLUTES, 'не'])],
  },
  'the most words from the task': { choice: [highest(echo)] },
  'the fewest words from the task': { choice: [lowest(echo)] },
  'the most like the other options': { choice: [highest(likeness)] },
  'the odd one out': { choice: [lowest(likeness)] },
};

function chanceWith(trick, item) {
  if (item.kind === 'typed') return 0;
  const left = (trick[item.kind] ?? []).reduce((options, narrow) => narrow(options, item), item.options);
  return Number(left.some(({ id }) => id === item.answer)) / left.length;
}

function partChances(trick, items) {
  const chanceIn = (slot) =>
    mean(items.flatMap((item) => (item.slot === slot ? chanceWith(trick, item) : [])));
  const chances = new Map(SLOTS.map((slot) => [slot, chanceIn(slot)]));
  return passChances((slot) => chances.get(slot)).parts;
}

/** For each trick and part, by how many points it passes that part more often than guessing does. */
export function measureTricks(items) {
  const guessing = partChances({}, items);
  const gainsOf = (trick) =>
    partChances(trick, items).map(({ name, chance }, index) => [
      name,
      Math.round(100 * (chance - guessing[index].chance)),
    ]);
  return Object.fromEntries(
    Object.entries(TRICKS).map(([name, trick]) => [name, Object.fromEntries(gainsOf(trick))]),
  );
}
