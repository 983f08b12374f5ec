import { FILLER, checkDigit } from '../../../domain/passport/characters.js';
import { LISTED_STATES } from '../../../domain/passport/fields/codes.js';
import { compositeParts } from '../../../domain/passport/layouts.js';
import { CHARACTERS, OVERRULED_CONFIDENCE, choose, oddsOf, overrule, textOf } from './choices.js';
import { ALPHABET } from './network.js';
import { highest, mean, sum } from './numbers.js';

// Step 6: turn the cells' chances into text. Where the image leaves a choice, what is known of zones
// makes it, and the character is marked as doubtful.

const CHECKED = ['number', 'birth', 'expiry'];
const STATE_CODES = [...LISTED_STATES, 'D<<'];
// Documents with wrong check digits and unlisted states exist, so a runner-up needs at least these odds.
const LEAST_ODDS = { checkDigit: 0.02, state: 0.03, padding: 0.002 };
const WIDEST_ZONE = 44;
const MISPRINTED = 0.03;
// The mean confidence under which a read is more guess than text.
const LEAST_CONFIDENCE = 0.7;

/** After three fillers a name is over, so a smudge there is a filler too. */
function clearPadding(name) {
  const lastLetter = textOf(name).search(/[A-Z]<<</);
  for (const choice of lastLetter < 0 ? [] : name.slice(lastLetter + 1)) {
    if (oddsOf(choice, FILLER) >= oddsOf(choice, choice.char) * LEAST_ODDS.padding) overrule(choice, FILLER);
  }
}

function preferListedState(state) {
  const oddsOfCode = (code) => state.reduce((odds, choice, at) => odds * oddsOf(choice, code[at]), 1);
  const listed = highest(STATE_CODES, oddsOfCode);
  if (oddsOfCode(listed) > oddsOfCode(textOf(state)) * LEAST_ODDS.state) {
    state.forEach((choice, at) => overrule(choice, listed[at]));
  }
}

const weightOf = (char) => (char === FILLER ? 0 : ALPHABET.indexOf(char) % 10);

/** The text ends in its check digit, for which a blank field may have a filler. */
const passes = (text) => checkDigit(text.slice(0, -1)) === text.slice(-1).replace(FILLER, '0');

/** Takes the likeliest runner-up, among the `suspects`, that satisfies the field's check digit. */
function satisfyCheckDigit(field, suspects = field) {
  const text = textOf(field);
  if (passes(text) || text.endsWith(FILLER)) return;
  const swaps = suspects.flatMap((choice) => {
    const at = field.indexOf(choice);
    return CHARACTERS.map((index) => ({ choice, char: ALPHABET[index], odds: choice.odds[index] })).filter(
      ({ char, odds }) =>
        odds >= LEAST_ODDS.checkDigit && passes(text.slice(0, at) + char + text.slice(at + 1)),
    );
  });
  const swap = highest(swaps, ({ odds }) => odds);
  if (swap) overrule(swap.choice, swap.char);
}

/**
 * A check digit that passes rules out a lone misreading, unless the two characters weigh the same, as K
 * and a filler do. What remains is a second misreading that hides the first, or a misprinted digit.
 */
function creditCheckDigit(field) {
  const doubt = sum(field.map(({ confidence }) => 1 - confidence));
  for (const choice of field.filter(({ confidence }) => confidence > OVERRULED_CONFIDENCE)) {
    const twins = [...ALPHABET].filter(
      (char) => char !== choice.char && weightOf(char) === weightOf(choice.char),
    );
    const unseen = sum(twins.map((char) => oddsOf(choice, char)));
    const own = 1 - choice.confidence;
    choice.confidence = 1 - Math.min(own, unseen + own * (MISPRINTED + doubt - own));
  }
}

const withCheck = (name, partOf) => [...partOf(name), ...partOf(`${name}Check`)];

function satisfyCheckDigits(grammar, partOf) {
  const fields = [...CHECKED, 'optional']
    .filter((name) => partOf(`${name}Check`).length > 0)
    .map((name) => withCheck(name, partOf));
  fields.forEach((field) => satisfyCheckDigit(field));
  fields.filter((field) => passes(textOf(field))).forEach(creditCheckDigit);
  if (grammar.isVisa || !fields.every((field) => passes(textOf(field)))) return;
  const all = [...compositeParts(grammar), 'compositeCheck'].flatMap(partOf);
  satisfyCheckDigit(
    all,
    all.filter((choice) => !fields.some((field) => field.includes(choice))),
  );
}

/** Other evenly spaced text has neither the check digits nor, where they are wrong, the dates and padding. */
function isZone(partOf) {
  const checked = CHECKED.map((name) => withCheck(name, partOf));
  const isClear = (choices) => mean(choices.map(({ confidence }) => confidence)) >= LEAST_CONFIDENCE;
  if (!isClear(checked.flat()) || !isClear(partOf('name'))) return false;

  const passed = checked.filter((field) => passes(textOf(field))).length;
  const hasDates = ['birth', 'expiry'].every((name) => /^\d{6}$/.test(textOf(partOf(name))));
  const name = textOf(partOf('name'));
  if (!/[A-Z]{2}/.test(name)) return false;
  return name.includes('<<') ? hasDates || passed >= 2 : name.includes(FILLER) && passed === CHECKED.length;
}

/**
 * Any 36 columns of a passport's zone look like a card's. With one sign of that, a card must pass every
 * check digit. With more it is refused, since a digit passes by chance one time in ten.
 */
function isCutPassport(grammar, partOf, { runsOff, hasSpares, isRagged }) {
  const signs = [partOf('code')[0].char === 'P', runsOff, hasSpares, hasSpares && isRagged].filter(Boolean);
  if (grammar.width === WIDEST_ZONE || signs.length === 0) return false;
  const fields = CHECKED.map((name) => withCheck(name, partOf));
  if (!grammar.isVisa) fields.push([...compositeParts(grammar), 'compositeCheck'].flatMap(partOf));
  return signs.length > 1 || !fields.every((field) => passes(textOf(field)));
}

/**
 * `{lines, confidences}`, or null if the cells hold no zone. An illegible character is a question mark.
 * `rowEnds` says whether the rows run off the photo, have characters to spare, or start at different columns.
 */
export function decode(grammar, cells, rowEnds = {}) {
  const choices = cells.map((row, line) =>
    row.map((cell, column) => choose(grammar.rules[line][column], cell)),
  );
  function partOf(name) {
    const [line, start, end] = grammar.spans[name] ?? [0, 0, 0];
    return choices[line].slice(start, end);
  }
  if (!isZone(partOf) || isCutPassport(grammar, partOf, rowEnds)) return null;

  clearPadding(partOf('name'));
  preferListedState(partOf('issuer'));
  preferListedState(partOf('citizenship'));
  satisfyCheckDigits(grammar, partOf);
  return {
    lines: choices.map(textOf),
    confidences: choices.map((row) => row.map(({ confidence }) => confidence)),
  };
}
