import { LAYOUTS } from '../../../domain/passport/layouts.js';
import { ALPHABET, NONE } from './network.js';

// What may stand at each place of a zone. A rule is a weight for each character. None is zero,
// because issuers do break the standard: a Russian visa spells names with digits.

const DIGITS = ALPHABET.slice(0, 10);
const LETTERS = ALPHABET.slice(10, -1);
const OUT_OF_PLACE = 0.004;
export const FILLER = ALPHABET.indexOf('<');

// Where only one of a pair can stand, this share of the other's chance counts for it.
const TWINS = [
  ['0', 'O', 0.5],
  ['1', 'I', 0.03],
];

function ruleOf(usual, rare = '', rareWeight = 0.2) {
  const weights = Float64Array.from(ALPHABET, (char) =>
    usual.includes(char) ? 1 : rare.includes(char) ? rareWeight : OUT_OF_PLACE,
  );
  const loans = TWINS.flatMap(([a, b, share]) => [
    { from: ALPHABET.indexOf(a), to: ALPHABET.indexOf(b), share },
    { from: ALPHABET.indexOf(b), to: ALPHABET.indexOf(a), share },
  ]).filter(({ from, to }) => weights[from] === OUT_OF_PLACE && weights[to] === 1);
  return { weights, loans };
}

const WORDS = ruleOf(`${LETTERS}<`);
const NUMERALS = ruleOf(DIGITS, '<X');
const CHECK = ruleOf(`${DIGITS}<`);
const MIXED = ruleOf(`${DIGITS}<`, LETTERS, 0.3);
const [PASSPORT, VISA, CARD] = [ruleOf('P'), ruleOf('V'), ruleOf('IAC', LETTERS.replace(/[PV]/g, ''))];
const RULES = {
  issuer: WORDS,
  name: WORDS,
  citizenship: WORDS,
  birth: NUMERALS,
  expiry: NUMERALS,
  sex: ruleOf('MF<', 'X'),
};
// Some cards have a digit as their code's second character.
const SUBTYPE = ruleOf(`${LETTERS}<`, '123456789');

function rulesOf({ format, isVisa, lineCount, width, spans }) {
  const rules = Array.from({ length: lineCount }, () => new Array(width));
  for (const [name, [line, start, end]] of Object.entries(spans)) {
    rules[line].fill(RULES[name] ?? (name.endsWith('Check') ? CHECK : MIXED), start, end);
  }
  rules[0].splice(0, 2, isVisa ? VISA : format === 'TD3' ? PASSPORT : CARD, SUBTYPE);
  return rules;
}

/** The parser's layouts, each with `rules[line][column]`. */
export const GRAMMARS = LAYOUTS.map((layout) => ({ ...layout, rules: rulesOf(layout) }));

/** The network's chances for each character, weighed by the rule. They no longer add up to one. */
export function applyRule({ weights, loans }, chances) {
  const weighed = new Float64Array(NONE);
  for (let char = 0; char < NONE; char += 1) weighed[char] = chances[char] * weights[char];
  for (const { from, to, share } of loans) weighed[to] += chances[from] * share;
  return weighed;
}
