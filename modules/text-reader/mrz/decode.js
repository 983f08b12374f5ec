import { checkDigit } from '../../../domain/passport/characters.js';
import { FILLER, applyRule } from './grammar.js';
import { ALPHABET, NONE } from './network.js';
import { highest, range, sum } from './numbers.js';

// Step 6: turn the cells' chances into characters, with the help of the layout.
// A choice is {char, confidence, odds}, where odds are the chances of each character at that place.

const CHARACTERS = range(0, NONE);
const CHECKED_PARTS = {
  number: 'numberCheck',
  birth: 'birthCheck',
  expiry: 'expiryCheck',
  optional: 'optionalCheck',
};
// After three fillers a name is over, and anything else is this unlikely.
const AFTER_NAME = 0.002;
// Specimens and forgeries do have wrong check digits, so a repair must be likelier than this.
const LEAST_REPAIR_ODDS = 0.02;
const REPAIRED_CONFIDENCE = 0.5;
const UNREADABLE = { char: '?', confidence: 0, odds: new Float64Array(NONE) };

function choose(weighed, chanceOfNone) {
  const total = sum(weighed);
  if (total < 0.002) return UNREADABLE;
  const best = highest(CHARACTERS, (char) => weighed[char]);
  return {
    char: ALPHABET[best],
    confidence: weighed[best] / (total + chanceOfNone),
    odds: weighed.map((chance) => chance / total),
  };
}

const textOf = (choices) => choices.map(({ char }) => char).join('');

/** A smudge in the padding is a filler. Its confidence stays what the image alone gave it. */
function clearPadding(choices, [line, start, end]) {
  const found = textOf(choices[line].slice(start, end)).search(/[A-Z]<<</);
  for (const column of found < 0 ? [] : range(start + found + 4, end)) {
    const { char, odds } = choices[line][column];
    if (char === '<' || odds[FILLER] < (odds[ALPHABET.indexOf(char)] ?? 0) * AFTER_NAME) continue;
    choices[line][column] = { char: '<', confidence: odds[FILLER], odds };
  }
}

const passes = (text) => checkDigit(text.slice(0, -1)) === text.slice(-1).replace('<', '0');

/** Takes the likeliest runner-up that satisfies the check digit, and marks it as doubtful. */
function repair(field) {
  const text = textOf(field);
  if (passes(text) || text.endsWith('<')) return;
  const swaps = field.flatMap((choice, at) =>
    CHARACTERS.map((char) => ({ choice, char: ALPHABET[char], odds: choice.odds[char] })).filter(
      ({ char, odds }) => odds >= LEAST_REPAIR_ODDS && passes(text.slice(0, at) + char + text.slice(at + 1)),
    ),
  );
  const swap = highest(swaps, ({ odds }) => odds);
  if (!swap) return;
  Object.assign(swap.choice, { char: swap.char, confidence: Math.min(swap.odds, REPAIRED_CONFIDENCE) });
}

/** `{lines, confidences, passedChecks}`. An illegible character is a question mark. */
export function decode({ rules, spans }, cells) {
  const choices = cells.map((row, line) =>
    row.map(({ chances, isInside }, column) =>
      isInside ? choose(applyRule(rules[line][column], chances), chances[NONE]) : UNREADABLE,
    ),
  );
  clearPadding(choices, spans.name);

  const partOf = (name) => choices[spans[name][0]].slice(...spans[name].slice(1));
  const fields = Object.entries(CHECKED_PARTS)
    .filter(([, check]) => spans[check])
    .map(([name, check]) => [...partOf(name), ...partOf(check)]);
  const passedChecks = fields.slice(0, 3).filter((field) => passes(textOf(field))).length;
  fields.forEach(repair);

  return {
    lines: choices.map(textOf),
    confidences: choices.map((row) => row.map(({ confidence }) => confidence)),
    passedChecks,
  };
}
