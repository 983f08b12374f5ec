import { UNREADABLE } from '../../../domain/passport/characters.js';
import { applyRule } from './grammar.js';
import { ALPHABET, NONE } from './network.js';
import { highest, range, sum } from './numbers.js';

// A choice is {char, confidence, odds} for one cell. `odds` holds each character's chance at that place.

export const CHARACTERS = range(0, NONE);
// Below this chance of any allowed character, a guess would be noise.
const LEGIBLE = 0.002;
// A character that the image did not favour always stays doubtful.
export const OVERRULED_CONFIDENCE = 0.5;

export function choose(rule, { chances, isInside }) {
  const weighed = applyRule(rule, chances);
  const total = sum(weighed);
  if (!isInside || total < LEGIBLE) return { char: UNREADABLE, confidence: 0, odds: weighed.fill(0) };
  const best = highest(CHARACTERS, (char) => weighed[char]);
  return {
    char: ALPHABET[best],
    confidence: weighed[best] / (total + chances[NONE]),
    odds: weighed.map((chance) => chance / total),
  };
}

export const oddsOf = (choice, char) => choice.odds[ALPHABET.indexOf(char)] ?? 0;

export function overrule(choice, char) {
  if (char === choice.char) return;
  choice.char = char;
  choice.confidence = Math.min(oddsOf(choice, char), OVERRULED_CONFIDENCE);
}

export const textOf = (choices) => choices.map(({ char }) => char).join('');
